import { asPart } from '../jobs.js';

/** A job that calls `work(from, to)` over `count` items, a few milliseconds' worth at a time. */
export function* inBatches(count, work, size = 4096) {
    for (let from = 0; from < count; from += size) {
        work(from, Math.min(count, from + size));
        yield from / count;
    }
}

/** A job that runs `jobOf(item, index)` for each item, and gives their results. */
export function* inTurn(items, jobOf, weightOf = () => 1) {
    const weights = items.map(weightOf);
    const total = weights.reduce((sum, weight) => sum + weight, 0) || 1;
    const results = [];
    let done = 0;
    for (let index = 0; index < items.length; index++) {
        const job = jobOf(items[index], index);
        results.push(yield* asPart(job, done / total, (done + weights[index]) / total));
        done += weights[index];
    }
    return results;
}
