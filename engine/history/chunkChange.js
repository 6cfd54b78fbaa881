import { readCells, writeCellTriples, writeOffsetTriples, writeTile } from '../project/chunk.js';
import { CHUNK_ROWS } from '../project/lattice.js';
import { sameTile } from '../project/tiles.js';

/**
 * A patch's change to one chunk: either lists of what differs, or the chunk `replaced` whole.
 *
 * @typedef {object} ChunkChange
 * @property {string} objectId
 * @property {number} key
 * @property {Uint16Array} cells - Flat triples of cell index, colour before and colour after.
 * @property {Int32Array} offsets - The same, for corners.
 * @property {{ key: number, before: ?Uint16Array, after: ?Uint16Array }[]} tiles
 * @property {{ before: ?object, after: ?object }} [replaced] - Shared chunks. The lists are empty.
 */

/** Past this many differing cells, two whole chunks are about as small and far quicker to apply. */
const MOST_LISTED_CELLS = 1024;

const NO_LISTS = { cells: new Uint16Array(0), offsets: new Int32Array(0), tiles: [] };

/** Writes one `side` of a change's lists to a chunk, and gives the chunk. */
export function writeChunkChange(chunk, { cells, offsets, tiles }, side) {
    const column = side === 'before' ? 1 : 2;
    writeCellTriples(chunk, cells, column);
    writeOffsetTriples(chunk, offsets, column);
    for (const change of tiles) writeTile(chunk, change.key, change[side]);
    return chunk;
}

/** The triples of the cells that differ, or null if there are too many. */
function differingCells(before, after) {
    const { rows: oldRows, slots: oldSlots } = readCells(before);
    const { rows: newRows, slots: newSlots } = readCells(after);
    const [oldTable, newTable] = [before.table, after.table];
    const triples = [];
    for (let row = 0; row < CHUNK_ROWS; row++) {
        if ((oldRows[row] | newRows[row]) === 0) continue;
        for (let index = row << 5, end = index + 32; index < end; index++) {
            if (oldTable[oldSlots[index]] === newTable[newSlots[index]]) continue;
            triples.push(index, oldTable[oldSlots[index]], newTable[newSlots[index]]);
        }
        if (triples.length > 3 * MOST_LISTED_CELLS) return null;
    }
    return new Uint16Array(triples);
}

function forEachDifference(before, after, absent, visit) {
    before.forEach(
        (old, key) => old !== after.get(key) && visit(key, old, after.get(key) ?? absent),
    );
    after.forEach((value, key) => before.has(key) || visit(key, absent, value));
}

function differences(before, after) {
    const cells = differingCells(before, after);
    if (cells === null) return null;
    const offsets = [];
    const tiles = [];
    forEachDifference(before.offsets, after.offsets, 0, (...triple) => offsets.push(...triple));
    forEachDifference(before.tiles, after.tiles, null, (key, old, texels) => {
        if (!sameTile(old, texels)) tiles.push({ key, before: old, after: texels });
    });
    return { cells, offsets: new Int32Array(offsets), tiles };
}

/** @returns {ChunkChange} From one chunk to another: as lists if it `compares` and few differ. */
export function replacement(objectId, key, before, after, compares = false) {
    if (before === after) return { objectId, key, ...NO_LISTS };
    const lists = compares && before !== null && after !== null && differences(before, after);
    if (lists) return { objectId, key, ...lists };
    if (after !== null) after.isShared = true;
    return { objectId, key, ...NO_LISTS, replaced: { before, after } };
}

/** One column of a change's triples: 0 for the indexes, 1 for the values before and 2 for those after. */
export const tripleColumn = (triples, column) => triples.filter((_, at) => at % 3 === column);
