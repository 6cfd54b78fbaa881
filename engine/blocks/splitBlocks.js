import { countBits } from '../bits.js';
import { KEYS_ONWARD } from '../geometry/blockOffsets.js';
import { asPart, overEntries } from '../jobs.js';
import { createChunk, forEachBit, NO_ROWS, noteCellsChanged, openChunk } from '../project/chunk.js';
import { CHUNK_ROWS, tileCellIndex } from '../project/lattice.js';
import { chunkForWriting, createVolume, putChunk } from '../project/volume.js';
import { cornerUse } from '../sculpt/removeBlocks.js';

// The jobs of this folder work on volumes that are no part of a project, such as a fork of an
// object's. commitVolume.js then makes the result an edit.

/** The keys of the chunks that hold any corner of the cells in these. */
export function cornerKeys(keys) {
    const reached = new Set();
    for (const key of keys) for (const step of KEYS_ONWARD) reached.add(key + step);
    return reached;
}

/** Removes one chunk's blocks, with their tiles, where `rows ^ invert` has a bit. */
function clearCells(volume, key, rows, invert) {
    const old = volume.chunks.get(key);
    if (!old?.count) return;
    const removed = new Int32Array(openChunk(old).rows);
    let count = 0;
    for (let row = 0; row < CHUNK_ROWS; row++) {
        if ((removed[row] &= rows[row] ^ invert) !== 0) count += countBits(removed[row]);
    }
    if (count === 0) return;
    if (count === old.count) {
        putChunk(volume, key, { ...createChunk(key), offsets: new Map(old.offsets) });
        return;
    }
    const chunk = chunkForWriting(volume, key);
    const { slots, tiles } = chunk;
    forEachBit(removed, (index) => (slots[index] = 0));
    for (let row = 0; row < CHUNK_ROWS; row++) chunk.rows[row] ^= removed[row];
    tiles.forEach((_, tile) => slots[tileCellIndex(tile)] === 0 && tiles.delete(tile));
    chunk.count -= count;
    noteCellsChanged(chunk);
}

function dropUnusedCorners(volume, key) {
    const offsets = volume.chunks.get(key)?.offsets;
    if (!offsets?.size) return;
    const isUsed = cornerUse(volume.chunks, key);
    let chunk = null;
    offsets.forEach((_, index) => {
        if (!isUsed(index)) (chunk ??= chunkForWriting(volume, key)).offsets.delete(index);
    });
    if (chunk !== null) putChunk(volume, key, chunk);
}

const dropAllUnusedCorners = (volume, keys) =>
    overEntries(keys, (key) => dropUnusedCorners(volume, key));

/** A job that removes a mask's blocks from a volume, and the corners that only they used. */
export function* deleteBlocks(volume, mask) {
    yield* asPart(
        overEntries(mask, (rows, key) => clearCells(volume, key, rows, 0)),
        0,
        0.8,
    );
    yield* asPart(dropAllUnusedCorners(volume, cornerKeys(mask.keys())), 0.8, 1);
}

/** A job that gives a volume of just a mask's blocks, with their corners and paint. */
export function* extractBlocks(source, mask) {
    const volume = createVolume();
    const keys = cornerKeys(mask.keys());
    const take = (key) => {
        const chunk = source.chunks.get(key);
        if (chunk === undefined) return;
        chunk.isShared = true;
        putChunk(volume, key, chunk);
        clearCells(volume, key, mask.get(key) ?? NO_ROWS, -1);
    };
    yield* asPart(overEntries(keys, take), 0, 0.8);
    yield* asPart(dropAllUnusedCorners(volume, keys), 0.8, 1);
    return volume;
}
