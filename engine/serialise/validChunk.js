import { spanMask } from '../bits.js';
import { boundsOfBits } from '../project/bounds.js';
import {
    CHUNK_CELLS,
    CHUNK_SIZE,
    chunkKeyAt,
    chunkOrigin,
    COORDINATE_LIMIT,
    offsetAlong,
    STEPS,
    tileCellIndex,
    tileFace,
} from '../project/lattice.js';
import { PALETTE_LIMIT } from '../project/palette.js';

// Checks a stored chunk (chunkCodec.js) that no checksum of our own vouches for.

function isValidKey(key) {
    const origin = chunkOrigin(key);
    const isNear = (value) => Math.abs(value) <= COORDINATE_LIMIT + CHUNK_SIZE;
    return chunkKeyAt(...origin) === key && origin.every(isNear);
}

const isValidTable = (table) =>
    Array.isArray(table) &&
    table[0] === 0 &&
    table.length <= PALETTE_LIMIT &&
    table.every((index, slot) => slot === 0 || (index > 0 && index === (index & 0xffff)));

/** The `[count, bounds]` that these runs amount to, or null if they do not fill a chunk. */
function measureRuns(key, runs, slots) {
    const used = [0, 0, 0];
    let count = 0;
    let start = 0;
    for (let at = 0; at < runs.length; at += 2) {
        const end = start + runs[at];
        if (end === start || end > CHUNK_CELLS || !(runs[at + 1] < slots)) return null;
        for (let from = start; from < end && runs[at + 1] !== 0; from = (from | 31) + 1) {
            if (used[0] !== -1)
                used[0] |= spanMask(from & 31, Math.min(CHUNK_SIZE, end - (from & ~31)));
            used[1] |= 1 << (from >> 5);
            used[2] |= 1 << (from >> 10);
        }
        if (runs[at + 1] !== 0) count += runs[at];
        start = end;
    }
    if (start !== CHUNK_CELLS) return null;
    const { min, max } = boundsOfBits(chunkOrigin(key), used);
    return [count, count === 0 ? null : [min, max]];
}

function everyPair(pairs, isValid) {
    for (let at = 0; at < pairs.length; at += 2) {
        if (!isValid(pairs[at], pairs[at + 1])) return false;
    }
    return pairs.length % 2 === 0;
}

const isValidOffset = (index, offset) =>
    index >>> 0 < CHUNK_CELLS &&
    offset > 0 &&
    offset >> 24 === 0 &&
    Math.abs(offsetAlong(offset, 0)) <= STEPS &&
    Math.abs(offsetAlong(offset, 1)) <= STEPS &&
    Math.abs(offsetAlong(offset, 2)) <= STEPS;

const isValidTile = (key) => tileCellIndex(key) >>> 0 < CHUNK_CELLS && tileFace(key) < 6;

export const isValidChunk = (key, [count, bounds, table], { runs, offsets, tilePairs }) =>
    isValidKey(key) &&
    isValidTable(table) &&
    JSON.stringify(measureRuns(key, runs, table.length)) === JSON.stringify([count, bounds]) &&
    offsets.length <= 2 * CHUNK_CELLS &&
    everyPair(offsets, isValidOffset) &&
    tilePairs.length <= 2 * 6 * CHUNK_CELLS &&
    everyPair(tilePairs, isValidTile);
