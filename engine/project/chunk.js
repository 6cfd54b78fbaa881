import { countBits, spanMask } from '../bits.js';
import { CHUNK_CELLS, CHUNK_ROWS, chunkOrigin } from './lattice.js';
import { packRuns, unpackRuns } from './runs.js';

/** The rows of an empty chunk. Never written to. */
export const NO_ROWS = new Int32Array(CHUNK_ROWS);
const NO_RUNS = new Uint16Array([CHUNK_CELLS, 0]);

/**
 * 32x32x32 cells of one object, palette-compressed: a cell holds a slot in the chunk's own table.
 * The cells are open (`rows` and `slots`), packed (`runs`) or both.
 *
 * @typedef {object} Chunk
 * @property {number} key - See lattice.js.
 * @property {number[]} origin - Its lowest cell.
 * @property {number} count - Its blocks.
 * @property {?Int32Array} rows - Occupancy, a bit a cell.
 * @property {?(Uint8Array | Uint16Array)} slots - Two bytes a cell once `table` outgrows 256.
 * @property {number[]} table - Palette indexes. Slot 0 is the empty cell.
 * @property {?Uint16Array} runs - See runs.js. It is replaced whole, never written to.
 * @property {Map<number, number>} offsets - Corner index to packed offset, for pushed corners.
 * @property {Map<number, Uint16Array>} tiles - Tile key to texels, which are never written to.
 * @property {?Map<number, object>} drafts - The tiles that an unfinished stroke is writing.
 * @property {boolean} isShared - Whether other volumes or undo steps may hold it too. If so, it
 *   never changes again: a write goes to a copy (copy-on-write, see volume.js).
 * @property {number} revision - Grows whenever a cell changes.
 * @property {?import('./bounds.js').Box} bounds - Cached by bounds.js.
 * @property {?Int32Array} [glass] - Cached by glass.js.
 */

/** @returns {Chunk} */
export const createChunk = (key) => ({
    key,
    origin: chunkOrigin(key),
    count: 0,
    rows: null,
    slots: null,
    table: [0],
    runs: NO_RUNS,
    offsets: new Map(),
    tiles: new Map(),
    drafts: null,
    isShared: false,
    revision: 0,
    bounds: null,
    glass: undefined,
});

export function openChunk(chunk) {
    if (chunk.rows === null) {
        const { rows, slots } = unpackRuns(chunk.runs, chunk.table.length);
        chunk.rows = rows;
        chunk.slots = slots;
    }
    return chunk;
}

/** A chunk's `{ rows, slots }`, for one reading: a packed chunk stays packed. */
export const readCells = (chunk) =>
    chunk.rows === null ? unpackRuns(chunk.runs, chunk.table.length) : chunk;

/** An equal chunk that may be written to. */
export const copyChunk = (chunk) => ({
    ...chunk,
    rows: chunk.rows && new Int32Array(chunk.rows),
    slots: chunk.slots && new chunk.slots.constructor(chunk.slots),
    table: [...chunk.table],
    offsets: new Map(chunk.offsets),
    tiles: new Map(chunk.tiles),
    drafts: null,
    isShared: false,
});

export function chunkRuns(chunk) {
    chunk.runs ??= packRuns(chunk.rows, chunk.slots);
    return chunk.runs;
}

/** Frees an idle chunk's open arrays. */
export function packChunk(chunk) {
    chunkRuns(chunk);
    chunk.rows = null;
    chunk.slots = null;
    chunk.glass = undefined;
}

export const isBlank = (chunk) =>
    chunk.count === 0 && chunk.offsets.size === 0 && chunk.tiles.size === 0;

export const readCell = (chunk, index) => chunk.table[openChunk(chunk).slots[index]];

/** Drops the colours that no cell has any more, and leaves room in the slots for one more. */
function compactTable(chunk) {
    const { slots, table } = chunk;
    const moved = new Uint16Array(table.length);
    const kept = [0];
    for (let index = 0; index < CHUNK_CELLS; index++) moved[slots[index]] = 1;
    moved[0] = 0;
    for (let slot = 1; slot < table.length; slot++) {
        if (moved[slot] !== 0) moved[slot] = kept.push(table[slot]) - 1;
    }
    const compact = kept.length < 256 ? new Uint8Array(CHUNK_CELLS) : new Uint16Array(CHUNK_CELLS);
    for (let index = 0; index < CHUNK_CELLS; index++) compact[index] = moved[slots[index]];
    chunk.slots = compact;
    chunk.table = kept;
}

/** A colour's slot, added if need be. That may replace the open chunk's `slots` and `table`. */
export function slotFor(chunk, colour) {
    const known = chunk.table.indexOf(colour);
    if (known >= 0) return known;
    if (chunk.table.length % 256 === 0) compactTable(chunk);
    return chunk.table.push(colour) - 1;
}

export function noteCellsChanged(chunk) {
    chunk.runs = null;
    chunk.bounds = null;
    chunk.glass = undefined;
    chunk.revision++;
}

/** Sets `length` cells along x, within one row, to a palette index; 0 empties them. */
export function writeCells(chunk, index, length, colour) {
    const slot = slotFor(openChunk(chunk), colour);
    const row = index >> 5;
    const mask = spanMask(index & 31, (index & 31) + length);
    const before = chunk.rows[row];
    const after = colour === 0 ? before & ~mask : before | mask;
    chunk.rows[row] = after;
    chunk.count += countBits(after) - countBits(before);
    if (length === 1) chunk.slots[index] = slot;
    else chunk.slots.fill(slot, index, index + length);
    noteCellsChanged(chunk);
}

/** Sets cells from a patch's triples, starting at `from`, to the colours in `column` 1 or 2. */
export function writeCellTriples(chunk, triples, column, from = 0) {
    const end = triples.length;
    if (from === end) return;
    const { rows } = openChunk(chunk);
    let { slots, count } = chunk;
    for (let at = from, colour = -1, slot = 0; at < end; at += 3) {
        if (triples[at + column] !== colour) {
            colour = triples[at + column];
            slot = slotFor(chunk, colour);
            slots = chunk.slots;
        }
        const index = triples[at];
        if ((slots[index] === 0) !== (slot === 0)) {
            rows[index >> 5] ^= 1 << (index & 31);
            count += slot === 0 ? -1 : 1;
        }
        slots[index] = slot;
    }
    chunk.count = count;
    noteCellsChanged(chunk);
}

export function writeOffset(chunk, index, offset) {
    if (offset === 0) chunk.offsets.delete(index);
    else chunk.offsets.set(index, offset);
}

/** The same as writeCellTriples, for corners. */
export function writeOffsetTriples({ offsets }, triples, column, from = 0) {
    for (let at = from, end = triples.length; at < end; at += 3) {
        if (triples[at + column] === 0) offsets.delete(triples[at]);
        else offsets.set(triples[at], triples[at + column]);
    }
}

export function writeTile(chunk, key, texels) {
    if (texels === null) chunk.tiles.delete(key);
    else chunk.tiles.set(key, texels);
    chunk.glass = undefined;
}

/** Calls `visit(index)` for each set bit of a chunk's rows. */
export function forEachBit(rows, visit) {
    for (let row = 0; row < CHUNK_ROWS; row++) {
        for (let bits = rows[row]; bits !== 0; bits &= bits - 1) {
            // lowestBit, inlined for speed.
            visit((row << 5) | (31 - Math.clz32(bits & -bits)));
        }
    }
}
