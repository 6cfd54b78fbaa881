import { isBlank, writeCellTriples, writeOffsetTriples, writeTile } from '../project/chunk.js';
import { volumeOf } from '../project/project.js';
import { chunkForWriting } from '../project/volume.js';
import { applyColours } from './colourSlots.js';

/**
 * One undo step's changes, with the values before and after. What does not exist is null.
 *
 * @typedef {object} Patch
 * @property {string} kind - The tool or command that made it.
 * @property {number} at
 * @property {RecordChange[]} records
 * @property {ChunkChange[]} chunks
 * @property {number[]} [colours] - Flat triples of palette index, colour key before and after.
 */

/**
 * @typedef {object} RecordChange
 * @property {'layers' | 'objects' | 'layerOrder'} table
 * @property {string} id
 * @property {?object} before
 * @property {?object} after
 */

/**
 * @typedef {object} ChunkChange
 * @property {string} objectId
 * @property {number} key
 * @property {Uint16Array} cells - Flat triples of cell index, colour before and colour after.
 * @property {Int32Array} offsets - The same, for corners.
 * @property {{ key: number, before: ?Uint16Array, after: ?Uint16Array }[]} tiles
 */

export const isEmptyPatch = (patch) => patch.records.length === 0 && patch.chunks.length === 0;

export const readRecord = (project, table, id) =>
    table === 'layerOrder' ? project.layerOrder : (project[table].get(id) ?? null);

export function writeRecord(project, table, id, record) {
    if (table === 'layerOrder') project.layerOrder = record;
    else if (record === null) project[table].delete(id);
    else project[table].set(id, record);
    project.revision++;
    project.recordRevision++;
}

export function dropIfBlank(volume, chunk) {
    if (isBlank(chunk)) volume.chunks.delete(chunk.key);
}

/** Puts the project in the patch's `side`: 'after' redoes it and 'before' undoes it. */
export function applyPatch(project, patch, side) {
    applyColours(project.palette, patch, side);
    for (const change of patch.records) writeRecord(project, change.table, change.id, change[side]);
    const column = side === 'before' ? 1 : 2;
    for (const { objectId, key, cells, offsets, tiles } of patch.chunks) {
        const volume = volumeOf(project, objectId);
        const chunk = chunkForWriting(volume, key);
        writeCellTriples(chunk, cells, column);
        writeOffsetTriples(chunk, offsets, column);
        for (const change of tiles) writeTile(chunk, change.key, change[side]);
        dropIfBlank(volume, chunk);
    }
    project.revision++;
}
