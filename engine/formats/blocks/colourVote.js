import { perceptualDistance, toOklab } from '../oklab.js';

// Colours this near are shades of one, and from twice as far they have nothing in common.
const SHADE_DISTANCE = 0.05;

// A noisy tile has hundreds of colours. Only its largest stand, and only so many are heard.
const CANDIDATES = 5;
const VOTERS = 24;

/**
 * A weighted vote among palette indexes, in which shades of one colour back each other: the mode
 * of a kernel density estimate. `add` the votes, then `takeWinner`, which starts afresh.
 */
export function createColourVote({ entries }) {
    const weights = new Float64Array(entries.length);
    const oklabs = [];
    const oklabOf = (colour) => (oklabs[colour] ??= toOklab(entries[colour].rgb));
    let colours = [];
    let total = 0;

    function add(colour, weight) {
        if (weight === 0) return;
        if (weights[colour] === 0) colours.push(colour);
        weights[colour] += weight;
        total += weight;
    }

    function supportFor(candidate, voters) {
        let support = 0;
        for (const voter of voters) {
            if (entries[voter].material !== entries[candidate].material) continue;
            const shades = perceptualDistance(oklabOf(candidate), oklabOf(voter)) / SHADE_DISTANCE;
            if (shades < 2) support += weights[voter] * (shades < 1 ? 1 : 2 - shades);
        }
        return support;
    }

    function bestSupported() {
        const majority = colours.find((colour) => 2 * weights[colour] > total);
        if (majority !== undefined) return majority;
        const voters = colours.sort((a, b) => weights[b] - weights[a] || a - b).slice(0, VOTERS);
        const supports = voters.slice(0, CANDIDATES).map((colour) => supportFor(colour, voters));
        return voters[supports.indexOf(Math.max(...supports))];
    }

    /** Gives 0 if there was no vote. */
    function takeWinner() {
        const winner = colours.length === 0 ? 0 : bestSupported();
        for (const colour of colours) weights[colour] = 0;
        colours = [];
        total = 0;
        return winner;
    }

    return { add, takeWinner };
}
