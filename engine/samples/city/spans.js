// A set of coordinates along one axis, none negative, as a 32-bit mask for each chunk on the way.

/** The `width` coordinates from each of `starts`. */
export function spansAt(starts, width) {
    const masks = [];
    for (const start of starts) {
        for (let at = start; at < start + width; at++) {
            while (masks.length <= at >> 5) masks.push(0);
            masks[at >> 5] |= 1 << (at & 31);
        }
    }
    return masks;
}

export const span = (from, to) => spansAt([from], to - from);

/** The starts of as many `width`s, `period` apart, as fit between two ends, centred there. */
export function spaced(from, to, period, width) {
    const count = Math.max(0, Math.floor((to - from - width) / period) + 1);
    const first = from + ((to - from - width - (count - 1) * period) >> 1);
    return Array.from({ length: count }, (_, at) => first + at * period);
}
