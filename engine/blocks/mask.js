import { countBits, spanMask } from '../bits.js';
import { overEntries } from '../jobs.js';
import { boundsOfRows, joinBoxes } from '../project/bounds.js';
import { readCells } from '../project/chunk.js';
import { CHUNK_ROWS, CHUNK_SIZE, chunkOrigin } from '../project/lattice.js';
import { clamp } from '../vector.js';

/**
 * A set of cells in one volume: by chunk key, rows of a bit a cell, none of them all empty.
 * It is never written to once it is made.
 *
 * @typedef {Map<number, Int32Array>} Mask
 */

/** A job that gives the mask of the rows, or null, that `rowsOf(value, key)` makes of each entry. */
export function* buildMask(map, rowsOf) {
    const mask = new Map();
    yield* overEntries(map, (value, key) => {
        const rows = rowsOf(value, key);
        if (rows?.some((bits) => bits !== 0)) mask.set(key, rows);
    });
    return mask;
}

/** A job that gives the mask of all of a volume's blocks. */
export const wholeMask = ({ chunks }) =>
    buildMask(chunks, (chunk) => (chunk.count > 0 ? new Int32Array(readCells(chunk).rows) : null));

/** A job that gives the mask of a volume's blocks within a box. */
export const boxMask = ({ chunks }, { min, max }) =>
    buildMask(chunks, (chunk) => {
        const within = (point) =>
            point.map((at, axis) => clamp(at - chunk.origin[axis], 0, CHUNK_SIZE));
        const [low, high] = [within(min), within(max)];
        if (chunk.count === 0 || low.some((at, axis) => at >= high[axis])) return null;
        const { rows } = readCells(chunk);
        const inside = new Int32Array(CHUNK_ROWS);
        const span = spanMask(low[0], high[0]);
        for (let z = low[2]; z < high[2]; z++) {
            for (let row = low[1] | (z << 5); row < high[1] + (z << 5); row++) {
                inside[row] = rows[row] & span;
            }
        }
        return inside;
    });

export const maskUnion = (a, b) =>
    buildMask(new Map([...a, ...b]), (rows, key) => {
        const others = a.get(key);
        return others === undefined ? rows : others.map((bits, row) => bits | rows[row]);
    });

export const maskDifference = (a, b) =>
    buildMask(a, (rows, key) => b.get(key)?.map((bits, row) => rows[row] & ~bits) ?? rows);

/** A job that gives a mask's `count` of cells and their `bounds`. */
export function* measureMask(mask) {
    let count = 0;
    let bounds = null;
    yield* overEntries(mask, (rows, key) => {
        for (let row = 0; row < CHUNK_ROWS; row++)
            if (rows[row] !== 0) count += countBits(rows[row]);
        bounds = joinBoxes(bounds, boundsOfRows(chunkOrigin(key), rows));
    });
    return { count, bounds };
}
