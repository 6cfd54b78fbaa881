import { Refusal } from './Refusal.js';

// Long work is a generator that yields its progress, 0 to 1, every few milliseconds.

const SLICE_MS = 12;

export function runToEnd(job) {
    for (;;) {
        const { done, value } = job.next();
        if (done) return value;
    }
}

/** Runs a job between frames. An aborted `signal` ends it with the refusal `common.cancelled`. */
export async function runInSlices(job, { onProgress, signal } = {}) {
    for (;;) {
        if (signal?.aborted) {
            job.return();
            throw new Refusal('common.cancelled');
        }
        const deadline = Date.now() + SLICE_MS;
        let step = job.next();
        while (!step.done && Date.now() < deadline) step = job.next();
        if (step.done) return step.value;
        onProgress?.(step.value);
        await new Promise((resolve) => setTimeout(resolve));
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
