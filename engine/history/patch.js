import { volumeOf } from '../project/project.js';
import { chunkForWriting, putChunk, shareChunks } from '../project/volume.js';
import { writeChunkChange } from './chunkChange.js';
import { applyColours } from './colourSlots.js';

/**
 * One undo step's changes, with the values before and after. What does not exist is null.
 *
 * @typedef {object} Patch
 * @property {string} kind - The tool or command that made it.
 * @property {number} at
 * @property {import('./recordChange.js').RecordChange[]} records
 * @property {{ objectId: string, sourceId: string }[]} [copies] - New objects that start with the
 *   chunks that another had before the step. No blocks need be stored for them.
 * @property {import('./chunkChange.js').ChunkChange[]} chunks
 * @property {number[]} [colours] - Flat triples of palette index, colour key before and after.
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

function applyRecordChange(project, change, side) {
    const { table, id, orderAt } = change;
    const wanted = change[side];
    const other = side === 'before' ? change.after : change.before;
    if (table === 'layerOrder' || wanted === null || other === null) {
        writeRecord(project, table, id, wanted);
        return;
    }
    const current = project[table].get(id);
    const record = { ...current, ...wanted };
    for (const field in other) if (wanted[field] === undefined) delete record[field];
    if (orderAt !== undefined) {
        const rest = current.objectOrder.slice(orderAt + other.objectOrder.length);
        record.objectOrder = current.objectOrder.slice(0, orderAt).concat(wanted.objectOrder, rest);
    }
    writeRecord(project, table, id, record);
}

function applyChunkChange(project, change, side) {
    const volume = volumeOf(project, change.objectId);
    const chunk = change.replaced
        ? change.replaced[side]
        : writeChunkChange(chunkForWriting(volume, change.key), change, side);
    putChunk(volume, change.key, chunk);
}

/** Puts the project in the patch's `side`: 'after' redoes it and 'before' undoes it. */
export function applyPatch(project, patch, side) {
    const { records, copies = [], chunks } = patch;
    applyColours(project.palette, patch, side);
    for (const change of records) applyRecordChange(project, change, side);
    for (const { objectId, sourceId } of side === 'after' ? copies : []) {
        shareChunks(volumeOf(project, objectId), volumeOf(project, sourceId));
    }
    for (const change of chunks) applyChunkChange(project, change, side);
    for (const { objectId } of side === 'before' ? copies : []) {
        const volume = volumeOf(project, objectId);
        volume.chunks.clear();
        volume.revision++;
    }
    project.revision++;
}
