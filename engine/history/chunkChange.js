import { readCell, writeCells, writeOffset, writeTile } from '../project/chunk.js';
import { TILE_TEXELS, tileKey } from '../project/lattice.js';
import { sameTile, shareTile } from '../project/tiles.js';

// What one edit does to one chunk. Writes go straight to the chunk; the maps keep what was there.

// Finished tiles are shared, so a stroke that outlives its edit is left to write in this.
const SCRAP_TEXELS = new Uint16Array(TILE_TEXELS);

export const createChunkChange = (objectId, volume, chunk) => ({
    objectId,
    volume,
    chunk,
    cells: new Map(),
    offsets: new Map(),
    tiles: new Map(),
});

export function changeTile({ chunk, tiles }, key, texels) {
    if (!tiles.has(key)) tiles.set(key, chunk.tiles.get(key) ?? null);
    writeTile(chunk, key, texels);
}

export function changeCell(change, index, colour) {
    const { chunk, cells } = change;
    if (!cells.has(index)) cells.set(index, readCell(chunk, index));
    writeCells(chunk, index, 1, colour);
    if (colour !== 0 || chunk.tiles.size === 0) return;
    for (let face = 0; face < 6; face++) {
        if (chunk.tiles.has(tileKey(index, face))) changeTile(change, tileKey(index, face), null);
    }
}

export function changeOffset({ chunk, offsets }, index, offset) {
    if (!offsets.has(index)) offsets.set(index, chunk.offsets.get(index) ?? 0);
    writeOffset(chunk, index, offset);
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

function triples(befores, readNow) {
    const values = [];
    befores.forEach((before, index) => {
        const after = readNow(index);
        if (after !== before) values.push(index, before, after);
    });
    return values;
}

/** Finishes the drafts and gives this chunk's part of the patch, or null if it is as it was. */
export function closeChunkChange(change) {
    const { objectId, chunk } = change;
    chunk.drafts?.forEach((draft, key) => {
        changeTile(change, key, shareTile(draft.texels));
        draft.texels = SCRAP_TEXELS;
    });
    chunk.drafts = null;
    const cells = new Uint16Array(triples(change.cells, (index) => readCell(chunk, index)));
    const offsets = new Int32Array(triples(change.offsets, (at) => chunk.offsets.get(at) ?? 0));
    const tiles = [];
    change.tiles.forEach((before, key) => {
        const after = chunk.tiles.get(key) ?? null;
        if (!sameTile(before, after)) tiles.push({ key, before, after });
    });
    if (cells.length + offsets.length + tiles.length === 0) return null;
    return { objectId, key: chunk.key, cells, offsets, tiles };
}
