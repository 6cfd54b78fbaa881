import { Refusal } from './Refusal.js';

// Time slicing. A job is a generator that yields its progress, 0 to 1, every few milliseconds.

export const SLICE_MS = 12;
/** Yielded in place of progress, so that a long step to come has a slice to itself. */
export const END_OF_SLICE = Symbol('end of slice');
const MOST_SHARING = 4;

let waiting = 0;

/** Resolves once timers, input and drawing have had their turn. */
export function nextTurn() {
    waiting++;
    return new Promise((resolve) => setTimeout(() => resolve(void waiting--)));
}

/**
 * Starts a time slice, and gives the function that tells whether it is over. Timers that fall due
 * together run with no break between them, so all the work that waits for a turn shares one slice.
 */
export function startSlice(ms = SLICE_MS) {
    const deadline = Date.now() + ms / (1 + Math.min(waiting, MOST_SHARING - 1));
    return () => Date.now() >= deadline;
}

/**
 * Slices work that also awaits other things, such as files, and so cannot be a job. Call as
 * `if (pacer.isDue()) await pacer.rest(progress)`. An aborted `signal` makes `rest` throw the
 * refusal `common.cancelled`.
 */
export function createPacer({ signal, onProgress } = {}) {
    let isOver = startSlice();
    return {
        isDue: () => isOver() || signal?.aborted === true,
        async rest(progress) {
            if (progress !== undefined) onProgress?.(progress);
            await nextTurn();
            if (signal?.aborted) throw new Refusal('common.cancelled');
            isOver = startSlice();
        },
    };
}

export function runToEnd(job) {
    for (;;) {
        const { done, value } = job.next();
        if (done) return value;
    }
}

/** The function that runs `jobOf(...values)` to its end. */
export const atOnce =
    (jobOf) =>
    (...values) =>
        runToEnd(jobOf(...values));

/** Runs a job between frames. An aborted `signal` ends it with the refusal `common.cancelled`. */
export async function runInSlices(job, { onProgress, signal } = {}) {
    for (;;) {
        if (signal?.aborted) {
            job.return();
            throw new Refusal('common.cancelled');
        }
        const isOver = startSlice();
        let step = job.next();
        while (!step.done && step.value !== END_OF_SLICE && !isOver()) step = job.next();
        if (step.done) return step.value;
        if (step.value !== END_OF_SLICE) onProgress?.(step.value);
        await nextTurn();
    }
}

/** Runs `job` as the part of a larger one that spans `from` to `to` of its progress. */
export function* asPart(job, from, to) {
    for (;;) {
        const { done, value } = job.next();
        if (done) return value;
        yield from + (to - from) * value;
    }
}

/** A job that calls `work(from, to)` over `count` items, a few milliseconds' worth at a time. */
export function* inBatches(count, work, size = 4096) {
    for (let from = 0; from < count; from += size) {
        work(from, Math.min(count, from + size));
        yield from / count;
    }
}

/** A job that calls `visit(item)` for each item of an array, `size` at a time. */
export const overItems = (items, visit, size = 64) =>
    inBatches(
        items.length,
        (from, to) => items.slice(from, to).forEach((item) => visit(item)),
        size,
    );

/** A job that calls `visit(value, key)` for each entry of a Map or Set, `size` at a time. */
export function* overEntries(collection, visit, size = 1) {
    let done = 0;
    for (const entry of collection.entries()) {
        visit(entry[1], entry[0]);
        if (++done % size === 0) yield done / collection.size;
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

/** The `{ signal, onProgress }` for the part of a task that spans `from` to `to` of its progress. */
export const partOfTask = ({ signal, onProgress }, from, to) => ({
    signal,
    onProgress: (done) => onProgress(from + (to - from) * done),
});

/** Passes progress on only when it reaches a new whole per cent, which is all that a bar shows. */
export function everyPercent(onProgress) {
    let percent = -1;
    return (progress) => {
        if (Math.floor(progress * 100) <= percent) return;
        percent = Math.floor(progress * 100);
        onProgress(progress);
    };
}
