import { chunkBounds } from '../project/bounds.js';
import {
    copyChunk,
    isBlank,
    openChunk,
    writeCellTriples,
    writeOffsetTriples,
    writeTile,
} from '../project/chunk.js';
import { CHUNK_ROWS, TILE_TEXELS, tileCellIndex } from '../project/lattice.js';
import { sameTile, shareTile } from '../project/tiles.js';
import { putChunk } from '../project/volume.js';
import { replacement, writeChunkChange } from './chunkChange.js';

// What an open edit has done to one chunk. Writes go straight to the chunk, and what was there is
// logged: `cells` and `offsets` list every write as a triple, and `tiles` has a patch's entry for
// each face.

// Finished tiles are shared, so a stroke that outlives its edit is left to write in this.
const SCRAP_TEXELS = new Uint16Array(TILE_TEXELS);

export const createChunkLog = (objectId, volume, key) => ({
    objectId,
    volume,
    key,
    chunk: null,
    // Once the chunk has been replaced whole: the one that the edit began with, or null.
    original: undefined,
    // What the lists below come to, if that has been worked out since the last write.
    netChange: null,
    cells: [],
    offsets: [],
    tiles: new Map(),
});

export function changeTile({ chunk, tiles }, key, texels) {
    // The entry is made now, so that closing a large fill has little left to do.
    const known = tiles.get(key);
    const before = known === undefined ? (chunk.tiles.get(key) ?? null) : known.before;
    tiles.set(key, { key, before, after: texels });
    writeTile(chunk, key, texels);
}

export function changeCells(log, indexes, colour) {
    const { chunk, cells } = log;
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
        if ((rows[index >> 5] & (1 << (index & 31))) === 0) changeTile(log, key, null);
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

export function draftTile(log, key) {
    const { chunk } = log;
    chunk.drafts ??= new Map();
    if (!chunk.drafts.has(key)) {
        const before = chunk.tiles.get(key) ?? null;
        const texels = new Uint16Array(before ?? TILE_TEXELS);
        chunk.drafts.set(key, { log, key, before, texels, finished: undefined });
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
    const lasts = new Map();
    for (let at = 0; at < writes.length; at += 3) {
        if (!firsts.has(writes[at])) firsts.set(writes[at], at);
        lasts.set(writes[at], writes[at + 2]);
    }
    const net = [];
    firsts.forEach((at, index) => {
        if (writes[at + 1] !== lasts.get(index)) net.push(index, writes[at + 1], lasts.get(index));
    });
    return new Triples(net);
}

function finishDrafts(log) {
    log.chunk?.drafts?.forEach((draft, key) => {
        changeTile(
            log,
            key,
            draft.finished === undefined ? shareTile(draft.texels) : draft.finished,
        );
        draft.texels = SCRAP_TEXELS;
    });
    if (log.chunk !== null) log.chunk.drafts = null;
}

/** The net change of a log whose chunk has not been replaced, in the shape of a patch's. */
export function loggedChange(log) {
    const { objectId, key } = log;
    const cells = netChanges(log.cells, Uint16Array);
    const offsets = netChanges(log.offsets, Int32Array);
    const tiles = [...log.tiles.values()].filter(({ before, after }) =>
        before === null ? after !== null : !sameTile(before, after),
    );
    return { objectId, key, cells, offsets, tiles };
}

function chunkBefore(log) {
    if (log.chunk === null) return log.volume.chunks.get(log.key) ?? null;
    finishDrafts(log);
    const chunk = writeChunkChange(copyChunk(log.chunk), loggedChange(log), 'before');
    return isBlank(chunk) ? null : chunk;
}

/** A job that does the slow part of closing a log ahead of time. Its drafts can still be written. */
export function* netChunkLog(log) {
    for (const draft of log.chunk?.drafts?.values() ?? []) {
        draft.finished = shareTile(new Uint16Array(draft.texels));
        yield 1;
    }
    if (log.original !== undefined || log.chunk.drafts !== null) return;
    log.netChange ??= loggedChange(log);
    // Whatever hears of the edit asks for its object's bounds at once.
    chunkBounds(log.chunk);
}

export function replaceChunk(log, chunk) {
    const original = log.original === undefined ? chunkBefore(log) : log.original;
    if (original !== null) original.isShared = true;
    Object.assign(log, createChunkLog(log.objectId, log.volume, log.key), { original });
    putChunk(log.volume, log.key, chunk);
}

/**
 * Finishes the drafts and gives this chunk's part of the patch, or null if it is as it was.
 * With `compares`, a replaced chunk is searched for the few places in which it may differ.
 */
export function closeChunkLog(log, compares) {
    const { objectId, volume, key, original } = log;
    finishDrafts(log);
    putChunk(volume, key, volume.chunks.get(key) ?? null);
    const change =
        original === undefined
            ? (log.netChange ?? loggedChange(log))
            : replacement(objectId, key, original, volume.chunks.get(key) ?? null, compares);
    const size = change.cells.length + change.offsets.length + change.tiles.length;
    return size > 0 || change.replaced ? change : null;
}
