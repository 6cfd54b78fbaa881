/** A repeatable source of random choices. */
export function seededRandom(seed) {
    let state = seed >>> 0;
    const next = () => {
        state = (state + 0x9e3779b9) >>> 0;
        let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
        mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
        return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
    };
    const between = (low, high) => low + Math.floor(next() * (high - low + 1));
    return { next, between, pick: (items) => items[between(0, items.length - 1)] };
}
