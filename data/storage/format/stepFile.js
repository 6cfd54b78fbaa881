import { strFromU8, strToU8 } from 'fflate';

import { shareTile } from '../../../engine/project/tiles.js';
import { createTileSet } from '../../../engine/project/tileSet.js';
import { remembered } from '../../../engine/remembered.js';
import {
    chunkArrays,
    readChunkArrays,
    restoreChunk,
    restoreTiles,
    snapshotChunk,
} from '../../../engine/serialise/chunkCodec.js';
import { restoreArrays, splitArrays } from '../../../engine/serialise/typedJson.js';
import { encodeFile } from './storedFile.js';

/**
 * One entry of the journal, which is a write-ahead log.
 *
 * @typedef {object} Step
 * @property {number} number
 * @property {'edit' | 'undo' | 'redo' | 'details' | 'extra'} type
 * @property {string} name - The project's, so that listing it needs only its last file.
 * @property {number} updatedAt - Likewise.
 * @property {import('../../../engine/history/patch.js').Patch} [patch] - Of an edit.
 * @property {{ from: number, entries: object[] }} [newColours] - Of an edit: the palette entries
 *   that the journal does not have yet.
 * @property {number} [target] - Of an undo or a redo: the step of its edit. Only salvage reads it.
 * @property {object} [details] - The project's fields that changed.
 * @property {{ name: string, value: * }} [extra]
 */

const NO_TILE = -1;
// JSON is written and parsed in one go, so many records are split into pages.
const PAGE_RECORDS = 512;
// These jobs yield only after much work, so that a small step is written at once.
const SLICE_ITEMS = 256;

function* encodeChunkChanges(changes, arrays) {
    const stored = createTileSet();
    const placeOf = (texels) => {
        if (texels === null) return NO_TILE;
        return (stored.find(texels) ?? stored.add({ texels, at: arrays.push(texels) - 1 })).at;
    };
    const wholeChunks = [];
    const indexes = new Map([[null, null]]);
    const chunks = [];
    let items = 0;
    for (const { objectId, key, cells, offsets, tiles, replaced } of changes) {
        const triples = new Int32Array(tiles.length * 3);
        for (let at = 0; at < tiles.length; at++) {
            triples[at * 3] = tiles[at].key;
            triples[at * 3 + 1] = placeOf(tiles[at].before);
            triples[at * 3 + 2] = placeOf(tiles[at].after);
            if (++items % SLICE_ITEMS === 0) yield 0;
        }
        const part = [objectId, key, arrays.push(cells, offsets, triples) - 3];
        for (const chunk of replaced ? [replaced.before, replaced.after] : []) {
            if (!indexes.has(chunk)) {
                const snapshot = snapshotChunk(chunk);
                const three = yield* chunkArrays(snapshot, placeOf);
                const first = arrays.push(...three) - 3;
                indexes.set(chunk, wholeChunks.push([chunk.key, snapshot.value, first]) - 1);
                if (wholeChunks.length > 8) yield 0;
            }
            part.push(indexes.get(chunk));
        }
        chunks.push(part);
        if (++items % SLICE_ITEMS === 0) yield 0;
    }
    return { chunks, wholeChunks };
}

/** A job that gives a step's file. */
export function* encodeStep({ patch, extra, ...step }) {
    const arrays = [];
    if (extra) step.extra = splitArrays(extra, arrays);
    if (patch) {
        const { chunks, wholeChunks } = yield* encodeChunkChanges(patch.chunks, arrays);
        step.patch = { ...patch, records: patch.records.slice(0, PAGE_RECORDS), chunks };
        if (wholeChunks.length > 0) step.wholeChunks = wholeChunks;
        step.recordPages = [];
        for (let from = PAGE_RECORDS; from < patch.records.length; from += PAGE_RECORDS) {
            const text = JSON.stringify(patch.records.slice(from, from + PAGE_RECORDS));
            step.recordPages.push(arrays.push(strToU8(text)) - 1);
            yield 0;
        }
    }
    return (yield* encodeFile(step, arrays)).bytes;
}

function* decodeChunkChanges({ patch, wholeChunks = [] }, arrayAt) {
    const decoded = new Map([[NO_TILE, null]]);
    const tileAt = (place) =>
        remembered(decoded, place, () => shareTile(arrayAt(place, Uint16Array)));
    const restored = [];
    for (const [key, value, first] of wholeChunks) {
        const arrays = readChunkArrays(arrayAt, first);
        const chunk = restoreChunk(key, value, arrays);
        yield* restoreTiles(chunk, arrays, tileAt);
        chunk.isShared = true;
        restored.push(chunk);
        yield 0;
    }
    const changes = [];
    for (const [objectId, key, first, before, after] of patch.chunks) {
        const triples = arrayAt(first + 2, Int32Array);
        const tiles = [];
        for (let at = 0; at < triples.length; at += 3) {
            const was = tileAt(triples[at + 1]);
            tiles.push({ key: triples[at], before: was, after: tileAt(triples[at + 2]) });
            if (tiles.length % SLICE_ITEMS === 0) yield 0;
        }
        const cells = arrayAt(first, Uint16Array);
        const change = { objectId, key, cells, offsets: arrayAt(first + 1, Int32Array), tiles };
        if (before !== undefined)
            change.replaced = { before: restored[before] ?? null, after: restored[after] ?? null };
        if (changes.push(change) > 8) yield 0;
    }
    return changes;
}

/** A job that gives the Step of a stored file, with the file's `size`. */
export function* decodeStep({ value, arrayAt, size }) {
    const step = { ...value, size };
    if (value.extra) step.extra = restoreArrays(value.extra, arrayAt);
    if (!value.patch) return step;
    const { records } = value.patch;
    for (const page of value.recordPages) {
        records.push(...JSON.parse(strFromU8(arrayAt(page, Uint8Array))));
        yield 0;
    }
    step.patch = { ...value.patch, chunks: yield* decodeChunkChanges(value, arrayAt) };
    return step;
}
