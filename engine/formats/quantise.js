// Variance-based median cut, splitting at the mean.
// A sample is `{ rgb, weight }`, with whatever else its owner needs.

const CHANNELS = [
    { shift: 16, importance: 2 },
    { shift: 8, importance: 4 },
    { shift: 0, importance: 3 },
];

function cluster(samples) {
    const channels = CHANNELS.map(({ shift, importance }) => {
        let total = 0;
        let sum = 0;
        let squares = 0;
        let varies = false;
        const first = (samples[0].rgb >> shift) & 255;
        for (let at = 0; at < samples.length; at++) {
            const weight = samples[at].weight;
            const value = (samples[at].rgb >> shift) & 255;
            total += weight;
            sum += weight * value;
            squares += weight * value * value;
            if (value !== first) varies = true;
        }
        const error = varies ? importance * (squares - (sum * sum) / total) : -1;
        return { shift, mean: sum / total, error };
    });
    return {
        samples,
        rgb: channels.reduce((rgb, { shift, mean }) => rgb | (Math.round(mean) << shift), 0),
        ...channels.reduce((a, b) => (b.error > a.error ? b : a)),
    };
}

/**
 * A job that splits `groups` of samples into at most `limit` clusters `{ rgb, samples }`, always
 * halving the one that fits worst. Samples from different groups never share a cluster.
 */
export function* quantise(groups, limit) {
    const clusters = groups.filter((samples) => samples.length > 0).map(cluster);
    while (clusters.length > 0 && clusters.length < limit) {
        const worst = clusters.reduce((a, b) => (b.error > a.error ? b : a));
        if (worst.error < 0) break;
        const isLow = ({ rgb }) => ((rgb >> worst.shift) & 255) < worst.mean;
        clusters[clusters.indexOf(worst)] = cluster(worst.samples.filter(isLow));
        clusters.push(cluster(worst.samples.filter((sample) => !isLow(sample))));
        yield clusters.length / limit;
    }
    return clusters;
}
