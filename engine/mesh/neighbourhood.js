'worklet';

import { CHUNK_ROWS, CHUNK_SIZE, CORNER_STEPS, FACE_CORNERS } from '../project/lattice.js';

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

const cornerAlong = (key, axis) => ((key >> (6 * axis)) & 63) - CORNER_BIAS;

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

/** The job's cells and corners as the effects read them. */
export function regionOf(job) {
    const { rows, glass, corners } = job;
    const offsets = new Map();
    for (let at = 0; at < corners.length; at += 2) offsets.set(corners[at], corners[at + 1]);
    return {
        origin: job.origin,
        offsets,
        offsetAt: (x, y, z) => offsets.get(cornerKey(x, y, z)) ?? 0,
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
    for (let at = 0; at < corners.length; at += 2) {
        const x = cornerAlong(corners[at], 0);
        const y = cornerAlong(corners[at], 1);
        const z = cornerAlong(corners[at], 2);
        const cellAfter = x >= 0 && x < CHUNK_SIZE ? 1 << x : 0;
        const cellBefore = x > 0 && x <= CHUNK_SIZE ? 1 << (x - 1) : 0;
        for (let side = 0; side < 4; side++) {
            const cellY = y - (side & 1);
            const cellZ = z - (side >> 1);
            if (((cellY | cellZ) & ~31) !== 0) continue;
            const row = cellY | (cellZ << 5);
            faces[0][row] |= cellBefore;
            faces[1][row] |= cellAfter;
            faces[3 - (side & 1)][row] |= cellBefore | cellAfter;
            faces[5 - (side >> 1)][row] |= cellBefore | cellAfter;
        }
    }
    return faces;
}
