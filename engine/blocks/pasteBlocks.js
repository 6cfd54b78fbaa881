import { someCellAround } from '../geometry/blockOffsets.js';
import { fitCorners, hasBlock } from '../geometry/fitCorners.js';
import { asPart, overEntries, overItems } from '../jobs.js';
import { noteCellsChanged, openChunk, readCells, slotFor, writeOffset } from '../project/chunk.js';
import { cellAt, cellIndex, CHUNK_ROWS, chunkKeyAt } from '../project/lattice.js';
import { chunkForWriting, putChunk } from '../project/volume.js';
import { cornerUse } from '../sculpt/removeBlocks.js';
import { buildMask } from './mask.js';
import { cornerKeys, deleteBlocks } from './splitBlocks.js';

const NO_OFFSETS = new Map();

/** Adds the corners under one key that are new, and calls `onClash(x, y, z)` where two differ. */
function addCorners(volume, blocks, key, onClash) {
    const old = volume.chunks.get(key);
    const added = blocks.chunks.get(key);
    const [oldOffsets, newOffsets] = [old?.offsets ?? NO_OFFSETS, added?.offsets ?? NO_OFFSETS];
    if (oldOffsets.size + newOffsets.size === 0) return;
    const isOld = cornerUse(volume.chunks, key);
    const isNew = cornerUse(blocks.chunks, key);
    const clash = (index) => onClash(...cellAt((old ?? added).origin, index));
    oldOffsets.forEach((_, index) => !newOffsets.has(index) && isNew(index) && clash(index));
    let chunk = null;
    newOffsets.forEach((offset, index) => {
        if (!isOld(index)) (chunk ??= chunkForWriting(volume, key)).offsets.set(index, offset);
        else if (oldOffsets.get(index) !== offset) clash(index);
    });
}

/** Adds a chunk's blocks and tiles, whose cells are empty in the volume. */
function addCells(volume, added) {
    const { key, count, table, tiles } = added;
    if (count === 0) return;
    const old = volume.chunks.get(key);
    if (!old?.count) {
        const offsets = old?.offsets ?? NO_OFFSETS;
        putChunk(volume, key, { ...added, offsets, isShared: true });
        added.isShared = true;
        if (old !== undefined) old.isShared = true;
        return;
    }
    const chunk = openChunk(chunkForWriting(volume, key));
    const { rows, slots } = readCells(added);
    for (let row = 0, known = 0, slot = 0; row < CHUNK_ROWS; row++) {
        if (rows[row] === 0) continue;
        chunk.rows[row] |= rows[row];
        for (let index = row << 5, end = index + 32; index < end; index++) {
            if (slots[index] === 0) continue;
            if (slots[index] !== known) slot = slotFor(chunk, table[(known = slots[index])]);
            chunk.slots[index] = slot;
        }
    }
    chunk.count += count;
    tiles.forEach((texels, tile) => chunk.tiles.set(tile, texels));
    noteCellsChanged(chunk);
}

/**
 * A job that adds `blocks`, a volume, to another, in place of those in their way. Where they touch
 * blocks whose corners differ they take those corners, by Place's rule. Gives whether any did.
 */
export function* pasteBlocks(volume, blocks) {
    const inTheWay = (chunk, key) =>
        chunk.count > 0 && volume.chunks.get(key)?.count ? readCells(chunk).rows : null;
    const covered = yield* asPart(buildMask(blocks.chunks, inTheWay), 0, 0.1);
    yield* asPart(deleteBlocks(volume, covered), 0.1, 0.3);

    const isNew = (x, y, z) => hasBlock(blocks.chunks, x, y, z);
    const clashes = [];
    const addAt = (key) => addCorners(volume, blocks, key, (x, y, z) => clashes.push([x, y, z]));
    yield* asPart(overEntries(cornerKeys(blocks.chunks.keys()), addAt), 0.3, 0.45);
    const suspects = [];
    const noteCell = (x, y, z) => {
        if (isNew(x, y, z)) suspects.push(x, y, z);
    };
    const noteCells = (corner) => someCellAround(...corner, noteCell);
    yield* asPart(overItems(clashes, noteCells), 0.45, 0.5);
    const reset = (x, y, z) =>
        writeOffset(chunkForWriting(volume, chunkKeyAt(x, y, z)), cellIndex(x, y, z), 0);
    yield* asPart(fitCorners(volume.chunks, suspects, isNew, reset), 0.5, 0.6);

    yield* asPart(
        overEntries(blocks.chunks, (chunk) => addCells(volume, chunk)),
        0.6,
        1,
    );
    return clashes.length > 0;
}
