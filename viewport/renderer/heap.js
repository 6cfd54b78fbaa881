'worklet';

// A first-fit allocator for the mesh memory. A span is `{ start, size }` in texels.

export const createHeap = (size) => ({ free: [{ start: 0, size }] });

/** Gives null when no gap is large enough. */
export function allocate({ free }, size) {
    for (let at = 0; at < free.length; at++) {
        const gap = free[at];
        if (gap.size < size) continue;
        const span = { start: gap.start, size };
        gap.start += size;
        gap.size -= size;
        if (gap.size === 0) free.splice(at, 1);
        return span;
    }
    return null;
}

export function release({ free }, span) {
    if (span === null || span.size === 0) return;
    let low = 0;
    for (let high = free.length; low < high;) {
        const middle = (low + high) >> 1;
        if (free[middle].start < span.start) low = middle + 1;
        else high = middle;
    }
    const gap = { start: span.start, size: span.size };
    if (low < free.length && free[low].start === gap.start + gap.size) {
        gap.size += free.splice(low, 1)[0].size;
    }
    if (low > 0 && free[low - 1].start + free[low - 1].size === gap.start) {
        free[low - 1].size += gap.size;
    } else {
        free.splice(low, 0, gap);
    }
}
