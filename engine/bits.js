'worklet';

// A row of 32 cells is one word, a bit each.

/** The number of a word's lowest set bit. With no JIT a call is dear, so hot loops spell it out. */
export const lowestBit = (bits) => 31 - Math.clz32(bits & -bits);

export function countBits(word) {
    const pairs = word - ((word >>> 1) & 0x55555555);
    const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
    return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Bits `from` up to, but not including, `to` of a row. */
export const spanMask = (from, to) => (-1 >>> (32 - to + from)) << from;

/** The runs of set bits in `room` that `seeds` touch. */
export function runsTouching(seeds, room) {
    let bits = seeds & room;
    for (let reach = 1, up = room, down = room; reach < 32; reach <<= 1) {
        bits |= ((bits << reach) & up) | ((bits >>> reach) & down);
        up &= up << reach;
        down &= down >>> reach;
    }
    return bits;
}
