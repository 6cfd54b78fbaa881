import { chunkBounds } from '../project/bounds.js';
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

const MOST_WRITES_AT_ONCE = 2 ** 17;
const WRITES_A_CHUNK = 16;
const WRITES_A_TILE = 2;
const WRITES_A_RECORD = 16;
const RECORDS_A_TURN = 512;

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

/** The record that a change gives on its `side`. */
function changedRecord(project, change, side) {
    const { table, id, orderAt } = change;
    const wanted = change[side];
    const other = side === 'before' ? change.after : change.before;
    if (table === 'layerOrder' || wanted === null || other === null) return wanted;
    const current = project[table].get(id);
    const record = { ...current, ...wanted };
    for (const field in other) if (wanted[field] === undefined) delete record[field];
    if (orderAt !== undefined) {
        const rest = current.objectOrder.slice(orderAt + other.objectOrder.length);
        record.objectOrder = current.objectOrder.slice(0, orderAt).concat(wanted.objectOrder, rest);
    }
    return record;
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
    for (const change of records) {
        writeRecord(project, change.table, change.id, changedRecord(project, change, side));
    }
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

/** The same as a job, for a patch with no copies. Its records all change in the last step. */
export function* applyingPatch(project, patch, side) {
    for (const change of patch.chunks) {
        applyPatch(project, { records: [], chunks: [change] }, side);
        // Whatever hears of the step asks for its object's bounds at once.
        const chunk = volumeOf(project, change.objectId).chunks.get(change.key);
        if (chunk !== undefined) chunkBounds(chunk);
        yield 0;
    }
    const records = [];
    for (const change of patch.records) {
        if (records.push(changedRecord(project, change, side)) % RECORDS_A_TURN === 0) yield 0;
    }
    patch.records.forEach(({ table, id }, at) => writeRecord(project, table, id, records[at]));
    applyPatch(project, { ...patch, records: [], chunks: [] }, side);
}

/** Whether applying a patch in one go would be a long hold, and it can be done a part at a time. */
export function needsSlices({ records, chunks, copies = [] }) {
    let writes = WRITES_A_RECORD * records.length;
    for (let at = 0; at < chunks.length && writes <= MOST_WRITES_AT_ONCE; at++) {
        const { cells, offsets, tiles } = chunks[at];
        writes +=
            WRITES_A_CHUNK + (cells.length + offsets.length) / 3 + WRITES_A_TILE * tiles.length;
    }
    return writes > MOST_WRITES_AT_ONCE && copies.length === 0;
}
