import { readRecord } from '../../../engine/history/patch.js';
import { PALETTE_PAGE } from '../../../engine/project/palette.js';
import { snapshotChunk } from '../../../engine/serialise/chunkCodec.js';
import { splitArrays } from '../../../engine/serialise/typedJson.js';

// A project is stored as entries, each with a key, a JSON value and perhaps typed arrays.
// The value null is a tombstone: what older packs hold under the key is gone.

export const recordKey = (table, id) => `${table}/${id}`;
export const chunkEntryKey = (objectId, key) => `chunk/${objectId}/${key}`;
export const sharedChunkKey = (id, key) => `shared/${id}/${key}`;
export const tileEntryKey = (id) => `tile/${id}`;
export const extraKey = (name) => `extra/${name}`;
export const deletedKey = (objectId) => `deleted/${objectId}`;

/** The key of the page that holds a palette index. */
export const paletteKey = (index) => `palette/${Math.floor(index / PALETTE_PAGE)}`;

/**
 * What a save context now holds under a key, in a form that later edits leave alone: a
 * `{ value, arrays? }`, a chunk's `{ snapshot }`, or a `{ sharedChunk }`, which never changes.
 */
export function captureEntry({ project, deleted }, key) {
    const [kind, id, chunkKey] = key.split('/');
    if (kind === 'chunk') {
        const chunk = project.volumes.get(id)?.chunks.get(Number(chunkKey));
        if (chunk === undefined) return { value: null };
        return chunk.isShared ? { sharedChunk: chunk } : { snapshot: snapshotChunk(chunk) };
    }
    if (kind === 'palette') {
        const start = Number(id) * PALETTE_PAGE;
        return { value: project.palette.entries.slice(start, start + PALETTE_PAGE) };
    }
    if (kind === 'extra') {
        const arrays = [];
        return { value: splitArrays(project.extras[id] ?? null, arrays), arrays };
    }
    if (kind === 'deleted') return { value: deleted.get(id) ?? null };
    return { value: readRecord(project, kind, id) };
}
