/** Repeatable choices, so that a sample is the same on every device. */
export function createRandom(seed) {
    let state = Math.imul(seed + 1, 0x9e3779b1);
    function next() {
        state = (Math.imul(state ^ (state >>> 15), 1664525) + 1013904223) | 0;
        return (state >>> 8) / 2 ** 24;
    }
    const between = (low, high) => low + Math.floor(next() * (high - low + 1));
    return {
        between,
        chance: (share) => next() < share,
        pick: (items) => items[between(0, items.length - 1)],
    };
}
