import { isBlank, writeCellTriples, writeOffsetTriples, writeTile } from '../project/chunk.js';
import { volumeOf } from '../project/project.js';
import { chunkForWriting } from '../project/volume.js';

/*
 * A patch is one undo step, with the values before and after it:
 *
 *   { kind, at,
 *     records: [{ table: 'layers' | 'objects' | 'layerOrder', id, before, after }],
 *     chunks: [{ objectId, key, cells, offsets, tiles: [{ key, before, after }] }] }
 *
 * A record or tile that does not exist is null. `cells` (Uint16Array) and `offsets` (Int32Array)
 * are flat triples of index, before and after.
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
