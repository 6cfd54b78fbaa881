import { STEPS } from '../../project/lattice.js';

// A set of one face's texels is sixteen row masks: bit u of row v stands for texel (u, v).

export const WHOLE_ROW = 0xffff;

export const noRows = () => [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];

export const hasTexel = (rows, texel) => ((rows[texel >> 4] >> (texel & 15)) & 1) === 1;

export function addTexel(rows, texel) {
    rows[texel >> 4] |= 1 << (texel & 15);
}

export const isWhole = (rows) => rows.every((bits) => bits === WHOLE_ROW);

export const joinRows = (a, b) => a.map((bits, row) => bits | b[row]);

// `BIT_NUMBERS[bit % 19]` is a lone bit's number: the 17 lowest leave different remainders.
export const BIT_NUMBERS = new Array(19).fill(0);
for (let bit = 0; bit <= 16; bit++) BIT_NUMBERS[(1 << bit) % 19] = bit;

export function forEachTexel(rows, visit) {
    for (let row = 0; row < STEPS; row++) {
        for (let bits = rows[row]; bits !== 0; bits &= bits - 1) {
            visit((row << 4) | BIT_NUMBERS[(bits & -bits) % 19]);
        }
    }
}

/** Sets some texels of one row of a tile to a palette index. */
export function fillTexels(texels, row, bits, index) {
    while (bits !== 0) {
        // Adding a run's lowest bit carries to the bit just past that run.
        const lowest = bits & -bits;
        const carried = bits + lowest;
        const end = (row << 4) + BIT_NUMBERS[(carried & -carried) % 19];
        for (let at = (row << 4) + BIT_NUMBERS[lowest % 19]; at < end; at++) texels[at] = index;
        bits &= carried;
    }
}

const wholePart = (value) => (value <= 0 ? 0 : value >= STEPS ? STEPS - 1 : value | 0);

/** The texel at, or nearest, a point of a tile. */
export const texelAt = (u, v) => wholePart(u) | (wholePart(v) << 4);

/** The texels of a row whose numbers lie from `low` to `high`. */
export function bitsBetween(low, high) {
    if (low > 15 || high < 0) return 0;
    const above = low <= 0 ? WHOLE_ROW : WHOLE_ROW << (16 - ((16 - low) | 0));
    return above & (high >= 15 ? WHOLE_ROW : (2 << high) - 1);
}

/** The texels u of a row for which `atFirst + u * perTexel` is not negative. */
export function bitsAhead(atFirst, perTexel) {
    if (perTexel > 0) return bitsBetween(-atFirst / perTexel, 15);
    if (perTexel < 0) return bitsBetween(0, -atFirst / perTexel);
    return atFirst >= 0 ? WHOLE_ROW : 0;
}
