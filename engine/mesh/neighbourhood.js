'worklet';

import { CHUNK_ROWS, CHUNK_SIZE, CORNER_STEPS, FACE_CORNERS } from '../project/lattice.js';
import { FACE_SHIFT } from './meshFormat.js';

// A job sees its chunk in the middle of 3x3x3 chunks, and pushed corners a little way into them.

/** A neighbour's number is `MIDDLE + dx + 3 * dy + 9 * dz`. */
export const MIDDLE = 13;

/** The neighbour that each face looks at. */
export const FACING_NEIGHBOURS = [14, 12, 16, 10, 22, 4];

const CORNER_BIAS = 8;

/** Names a corner within a few cells of the chunk. Keys add up as their coordinates do. */
export const cornerKey = (x, y, z) =>
    x + CORNER_BIAS + ((y + CORNER_BIAS) << 6) + ((z + CORNER_BIAS) << 12);

/** For each face, what its four corners add to the key of its cell's low corner. */
export const FACE_CORNER_KEYS = FACE_CORNERS.map((corners) =>
    corners.map((corner) => cornerKey(...CORNER_STEPS[corner]) - cornerKey(0, 0, 0)),
);

/**
 * Gives the function from a single face's first word to `make(face, its four offsets)`, which is
 * called once for each shape. A roof repeats a few shapes, mostly one after another.
 */
export function byFaceShape(offsets, make) {
    const known = new Map();
    const firstKey = cornerKey(0, 0, 0);
    let [lastFace, lastA, lastB, lastC, lastD, last] = [-1, 0, 0, 0, 0, null];
    return (word) => {
        const face = word >> FACE_SHIFT;
        // cornerKey, inlined for speed.
        const low = firstKey + ((word & 31) | ((word & 0x3e0) << 1) | ((word & 0x7c00) << 2));
        const step = FACE_CORNER_KEYS[face];
        const a = offsets.get(low + step[0]) ?? 0;
        const b = offsets.get(low + step[1]) ?? 0;
        const c = offsets.get(low + step[2]) ?? 0;
        const d = offsets.get(low + step[3]) ?? 0;
        if (face === lastFace && a === lastA && b === lastB && c === lastC && d === lastD)
            return last;
        lastFace = face;
        lastA = a;
        lastB = b;
        lastC = c;
        lastD = d;
        const name = `${face} ${a} ${b} ${c} ${d}`;
        if (!known.has(name)) known.set(name, make(face, [a, b, c, d]));
        return (last = known.get(name));
    };
}

/** The rows of one neighbour's glass blocks, or of its solid ones; null if it has none. */
export function shellRows(job, neighbour, isGlass) {
    const rows = job.rows[neighbour];
    const glass = job.glass[neighbour];
    if (glass === null) return isGlass ? null : rows;
    const shell = new Int32Array(CHUNK_ROWS);
    const flip = isGlass ? 0 : -1;
    for (let row = 0; row < 1024; row++) shell[row] = rows[row] & (glass[row] ^ flip);
    return shell;
}

/** Of the 3x3x3 cells round one, those that are set in some of 27 chunks' rows, a bit each with x lowest. */
function bitsAround(chunks, x, y, z) {
    const own = chunks[MIDDLE];
    if (own !== null && x > 0 && x < 31 && y > 0 && y < 31 && z > 0 && z < 31) {
        const row = y | (z << 5);
        const low = x - 1;
        // prettier-ignore
        return (
            ((own[row - 33] >> low) & 7) | (((own[row - 32] >> low) & 7) << 3) | (((own[row - 31] >> low) & 7) << 6) |
            (((own[row - 1] >> low) & 7) << 9) | (((own[row] >> low) & 7) << 12) | (((own[row + 1] >> low) & 7) << 15) |
            (((own[row + 31] >> low) & 7) << 18) | (((own[row + 32] >> low) & 7) << 21) | (((own[row + 33] >> low) & 7) << 24)
        );
    }
    let bits = 0;
    for (let atZ = z - 1, shift = 0; atZ <= z + 1; atZ++) {
        for (let atY = y - 1; atY <= y + 1; atY++, shift += 3) {
            const middle = MIDDLE + 3 * (atY >> 5) + 9 * (atZ >> 5);
            const row = (atY & 31) | ((atZ & 31) << 5);
            const cells = chunks[middle]?.[row] ?? 0;
            let three =
                x === 0 ? (cells << 1) | (chunks[middle - 1]?.[row] >>> 31) : cells >>> (x - 1);
            if (x === 31) three |= chunks[middle + 1]?.[row] << 2;
            bits |= (three & 7) << shift;
        }
    }
    return bits;
}

/**
 * A job's cells and corners, in its chunk's coordinates.
 *
 * @typedef {object} Region
 * @property {number[]} origin
 * @property {Map<number, number>} offsets - By `cornerKey`.
 * @property {(x, y, z) => number} offsetAt
 * @property {(x, y, z) => number} kindAt - 0 for an empty cell, 1 for solid and 2 for glass.
 * @property {(x, y, z) => number} blocksAround - See `bitsAround`.
 * @property {?(x, y, z) => number} glassAround - The same for glass, or null if there is none.
 */
export function regionOf(job) {
    const { rows, glass, corners } = job;
    const offsets = new Map();
    for (let at = 0; at < corners.length; at += 2) offsets.set(corners[at], corners[at + 1]);
    return {
        origin: job.origin,
        offsets,
        offsetAt: (x, y, z) => offsets.get(cornerKey(x, y, z)) ?? 0,
        blocksAround: (x, y, z) => bitsAround(rows, x, y, z),
        glassAround: glass.some(Boolean) ? (x, y, z) => bitsAround(glass, x, y, z) : null,
        kindAt(x, y, z) {
            const neighbour = 13 + (x >> 5) + 3 * (y >> 5) + 9 * (z >> 5);
            const row = (y & 31) | ((z & 31) << 5);
            const bit = 1 << (x & 31);
            if (rows[neighbour] === null || (rows[neighbour][row] & bit) === 0) return 0;
            return glass[neighbour] !== null && (glass[neighbour][row] & bit) !== 0 ? 2 : 1;
        },
    };
}

/**
 * For each face, the rows of the cells that have a pushed corner on that face; null if no corner
 * is pushed.
 */
export function pushedFaceRows({ corners }) {
    if (corners.length === 0) return null;
    const faces = [0, 1, 2, 3, 4, 5].map(() => new Int32Array(CHUNK_ROWS));
    // Corners come along rows, so each run of them is marked at once.
    for (let at = 0, end = corners.length; at < end;) {
        const line = corners[at] >> 6;
        let cellsAfter = 0;
        let cellsBefore = 0;
        for (; at < end && corners[at] >> 6 === line; at += 2) {
            const x = (corners[at] & 63) - CORNER_BIAS;
            if (x >= 0 && x < CHUNK_SIZE) cellsAfter |= 1 << x;
            if (x > 0 && x <= CHUNK_SIZE) cellsBefore |= 1 << (x - 1);
        }
        for (let side = 0; side < 4; side++) {
            const cellY = (line & 63) - CORNER_BIAS - (side & 1);
            const cellZ = (line >> 6) - CORNER_BIAS - (side >> 1);
            if (((cellY | cellZ) & ~31) !== 0) continue;
            const row = cellY | (cellZ << 5);
            faces[0][row] |= cellsBefore;
            faces[1][row] |= cellsAfter;
            faces[3 - (side & 1)][row] |= cellsBefore | cellsAfter;
            faces[5 - (side >> 1)][row] |= cellsBefore | cellsAfter;
        }
    }
    return faces;
}
