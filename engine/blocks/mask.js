import { countBits } from '../bits.js';
import { listBits } from '../geometry/chunkLists.js';
import { overEntries } from '../jobs.js';
import { boundsOfRows, boxRows, joinBoxes } from '../project/bounds.js';
import { readCells } from '../project/chunk.js';
import { CHUNK_ROWS, chunkOrigin } from '../project/lattice.js';
import { Refusal } from '../Refusal.js';

/**
 * A set of cells in one volume: by chunk key, rows of a bit a cell, none of them all empty.
 * It is never written to once it is made.
 *
 * @typedef {Map<number, Int32Array>} Mask
 */

/** The most blocks that are selected, flipped or merged at once. */
export const BLOCK_LIMIT = 2 ** 24;

export function checkBlockCount(count) {
    if (count > BLOCK_LIMIT) throw new Refusal('select.tooManyBlocks', { limit: BLOCK_LIMIT });
}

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
export const boxMask = ({ chunks }, box) =>
    buildMask(chunks, (chunk) => {
        if (chunk.count === 0) return null;
        const { rows } = readCells(chunk);
        return boxRows(box, chunk.origin).map((bits, row) => bits & rows[row]);
    });

/** A job that gives the mask of a volume's blocks of one palette index. */
export const colourMask = ({ chunks }, colour) =>
    buildMask(chunks, (chunk) => {
        const slot = chunk.table.indexOf(colour);
        if (slot < 0 || chunk.count === 0) return null;
        const { rows, slots } = readCells(chunk);
        const alike = new Int32Array(CHUNK_ROWS);
        for (let row = 0; row < CHUNK_ROWS; row++) {
            for (let bit = rows[row] === 0 ? 32 : 0; bit < 32; bit++) {
                if (slots[(row << 5) | bit] === slot) alike[row] |= 1 << bit;
            }
        }
        return alike;
    });

export const maskUnion = (a, b) =>
    buildMask(new Map([...a, ...b]), (rows, key) => {
        const others = a.get(key);
        return others === undefined ? rows : others.map((bits, row) => bits | rows[row]);
    });

export const maskDifference = (a, b) =>
    buildMask(a, (rows, key) => b.get(key)?.map((bits, row) => rows[row] & ~bits) ?? rows);

/** A job that gives a mask's cells listed by chunk, as in geometry/chunkLists.js. */
export function* listMask(mask) {
    const lists = new Map();
    yield* overEntries(mask, (rows, key) =>
        rows.forEach((bits, row) => listBits(lists, key, row << 5, bits)),
    );
    return lists;
}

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
