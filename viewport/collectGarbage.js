/**
 * For a worklet runtime. Hermes is not told the size of the copies that cross between runtimes, so
 * it feels no need to collect, and a large project would leave hundreds of megabytes of them.
 */
export function collectGarbage() {
    'worklet';
    globalThis.gc?.();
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
