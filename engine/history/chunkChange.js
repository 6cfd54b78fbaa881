import { openChunk, writeCellTriples, writeOffsetTriples, writeTile } from '../project/chunk.js';
import { CHUNK_ROWS, TILE_TEXELS, tileCellIndex } from '../project/lattice.js';
import { sameTile, shareTile } from '../project/tiles.js';

// What one edit does to one chunk. Writes go straight to the chunk, and what was there is kept:
// `cells` and `offsets` list every change as a patch's triple, and `tiles` has each first `before`.

// Finished tiles are shared, so a stroke that outlives its edit is left to write in this.
const SCRAP_TEXELS = new Uint16Array(TILE_TEXELS);

export const createChunkChange = (objectId, volume, chunk) => ({
    objectId,
    volume,
    chunk,
    cells: [],
    offsets: [],
    tiles: new Map(),
});

export function changeTile({ chunk, tiles }, key, texels) {
    if (!tiles.has(key)) tiles.set(key, chunk.tiles.get(key) ?? null);
    writeTile(chunk, key, texels);
}

export function changeCells(change, indexes, colour) {
    const { chunk, cells } = change;
    const { rows, slots, table } = openChunk(chunk);
    const from = cells.length;
    for (let at = 0, end = indexes.length; at < end; at++) {
        const before = table[slots[indexes[at]]];
        if (before !== colour) cells.push(indexes[at], before, colour);
    }
    writeCellTriples(chunk, cells, 2, from);
    if (colour !== 0) return;
    chunk.tiles.forEach((_, key) => {
        const index = tileCellIndex(key);
        if ((rows[index >> 5] & (1 << (index & 31))) === 0) changeTile(change, key, null);
    });
}

export function changeOffsets({ chunk, offsets }, indexes, values) {
    const known = chunk.offsets.size > 0 ? chunk.offsets : null;
    const from = offsets.length;
    for (let at = 0, end = indexes.length; at < end; at++) {
        const before = known?.get(indexes[at]) ?? 0;
        if (before !== values[at]) offsets.push(indexes[at], before, values[at]);
    }
    writeOffsetTriples(chunk, offsets, 2, from);
}

export function draftTile(change, key) {
    const { chunk } = change;
    chunk.drafts ??= new Map();
    if (!chunk.drafts.has(key)) {
        const before = chunk.tiles.get(key) ?? null;
        const texels = new Uint16Array(before ?? TILE_TEXELS);
        chunk.drafts.set(key, { change, key, before, texels });
    }
    return chunk.drafts.get(key);
}

/** One triple for each place that differs from its first `before`, from a list of writes. */
function netChanges(writes, Triples) {
    if (writes.length === 0) return new Triples(0);
    const seen = new Int32Array(CHUNK_ROWS);
    let isNet = true;
    for (let at = 0, end = writes.length; at < end && isNet; at += 3) {
        const index = writes[at];
        isNet = (seen[index >> 5] & (1 << (index & 31))) === 0;
        seen[index >> 5] |= 1 << (index & 31);
    }
    if (isNet) return new Triples(writes);
    const firsts = new Map();
    for (let at = 0; at < writes.length; at += 3) {
        if (firsts.has(writes[at])) writes[firsts.get(writes[at]) + 2] = writes[at + 2];
        else firsts.set(writes[at], at);
    }
    const net = [];
    firsts.forEach((at, index) => {
        if (writes[at + 1] !== writes[at + 2]) net.push(index, writes[at + 1], writes[at + 2]);
    });
    return new Triples(net);
}

/** Finishes the drafts and gives this chunk's part of the patch, or null if it is as it was. */
export function closeChunkChange(change) {
    const { objectId, chunk } = change;
    chunk.drafts?.forEach((draft, key) => {
        changeTile(change, key, shareTile(draft.texels));
        draft.texels = SCRAP_TEXELS;
    });
    chunk.drafts = null;
    const cells = netChanges(change.cells, Uint16Array);
    const offsets = netChanges(change.offsets, Int32Array);
    const tiles = [];
    change.tiles.forEach((before, key) => {
        const after = chunk.tiles.get(key) ?? null;
        if (!sameTile(before, after)) tiles.push({ key, before, after });
    });
    if (cells.length + offsets.length + tiles.length === 0) return null;
    return { objectId, key: chunk.key, cells, offsets, tiles };
}
