/**
 * For a worklet runtime. Hermes is not told the size of the copies that cross between runtimes, so
 * it feels no need to collect, and a large project would leave hundreds of megabytes of them.
 */
export function collectGarbage() {
    'worklet';
    globalThis.gc?.();
}

const ballast = new WeakMap();

/**
 * For the JavaScript thread, which a forced collection would hold up. The worklets library caches its
 * copies in a WeakMap, whose values only a full collection frees. This buffer lasts as long and is
 * counted, so it brings that collection forward, in the background. Unwritten, it takes no pages.
 */
export function addMemoryPressure(bytes) {
    ballast.set({}, new ArrayBuffer(bytes));
}

/** Gives a function that counts things sent, and calls `collect` after every `most` of them. */
export function collectEvery(most, collect) {
    let sent = 0;
    return (count) => {
        sent += count;
        if (sent < most) return;
        sent = 0;
        collect();
    };
}
