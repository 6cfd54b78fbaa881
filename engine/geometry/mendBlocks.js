import { asPart } from '../jobs.js';
import { NO_ROWS, readCells, writeOffset, writeTile } from '../project/chunk.js';
import { cellAt, cellIndex, chunkKeyAt, CORNER_STEPS, tileCellIndex } from '../project/lattice.js';
import { chunkForWriting, putChunk } from '../project/volume.js';
import { remembered } from '../remembered.js';
import { someCellAround } from './blockOffsets.js';
import { VALID } from './blockValidity.js';
import { validityAt } from './fitCorners.js';

// Every edit leaves each block valid, and no offset or tile without a block; the tools count on it.
// Blocks that come from a damaged folder or someone else's file are brought to the same state here.

const ITEMS_A_STEP = 128;

/** Tells whether a cell has a block, and leaves packed chunks packed. */
function occupancyOf(chunks) {
    const read = new Map();
    let [lastKey, rows] = [null, null];
    const rowsAt = (key) =>
        remembered(read, key, () => (chunks.has(key) ? readCells(chunks.get(key)).rows : NO_ROWS));
    return (x, y, z) => {
        const key = chunkKeyAt(x, y, z);
        if (key !== lastKey) rows = rowsAt((lastKey = key));
        return (rows[cellIndex(x, y, z) >> 5] & (1 << (x & 31))) !== 0;
    };
}

function change(volume, key, write) {
    const chunk = chunkForWriting(volume, key);
    write(chunk);
    putChunk(volume, key, chunk);
}

/** Gives whether the corner was pushed. */
function resetCorner(volume, x, y, z) {
    const [key, index] = [chunkKeyAt(x, y, z), cellIndex(x, y, z)];
    if (!volume.chunks.get(key)?.offsets.has(index)) return false;
    change(volume, key, (chunk) => writeOffset(chunk, index, 0));
    return true;
}

/** Gives how many blocks it squared up. That can spoil the next block, which is then judged again. */
function* mendChunk(volume, { key, origin, offsets, tiles }) {
    const hasBlock = occupancyOf(volume.chunks);
    const suspects = [];
    const noted = new Set();
    let items = 0;
    let isUsed;

    function noteOnce(x, y, z) {
        if (!hasBlock(x, y, z)) return;
        isUsed = true;
        const place = x - origin[0] + 64 * (y - origin[1]) + 4096 * (z - origin[2]);
        if (!noted.has(place)) suspects.push([x, y, z]);
        noted.add(place);
    }
    const noteAgain = (x, y, z) => void (hasBlock(x, y, z) && suspects.push([x, y, z]));

    for (const tile of [...tiles.keys()]) {
        const [x, y, z] = cellAt(origin, tileCellIndex(tile));
        if (!hasBlock(x, y, z)) change(volume, key, (chunk) => writeTile(chunk, tile, null));
        if (++items % ITEMS_A_STEP === 0) yield 0;
    }
    for (const index of [...offsets.keys()]) {
        const [x, y, z] = cellAt(origin, index);
        isUsed = false;
        someCellAround(x, y, z, noteOnce);
        if (!isUsed) resetCorner(volume, x, y, z);
        if (++items % ITEMS_A_STEP === 0) yield 0;
    }
    let squared = 0;
    while (suspects.length > 0) {
        const [x, y, z] = suspects.pop();
        if (++items % ITEMS_A_STEP === 0) yield 0;
        if (validityAt(volume.chunks, x, y, z) === VALID) continue;
        squared++;
        for (const [dx, dy, dz] of CORNER_STEPS) {
            if (resetCorner(volume, x + dx, y + dy, z + dz))
                someCellAround(x + dx, y + dy, z + dz, noteAgain);
        }
    }
    return squared;
}

const isCopy = ({ chunks }, other) =>
    chunks.size === other?.chunks.size &&
    [...chunks].every(([key, chunk]) => other.chunks.get(key) === chunk);

/** A job that mends a list of volumes in place, and gives how many blocks it had to square up. */
export function* mendBlocks(volumes) {
    // Sound volumes by their first chunk, so that their copies need no second look.
    const sound = new Map();
    let squared = 0;
    for (const [done, volume] of volumes.entries()) {
        const { chunks, revision } = volume;
        const [first] = chunks.values();
        const share = done / volumes.length;
        yield share;
        if (isCopy(volume, sound.get(first))) continue;
        for (const chunk of [...chunks.values()]) {
            if (chunk.offsets.size + chunk.tiles.size === 0) continue;
            squared += yield* asPart(mendChunk(volume, chunk), share, share);
            yield share;
        }
        if (volume.revision === revision) sound.set(first, volume);
    }
    return squared;
}
