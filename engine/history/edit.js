import { runToEnd } from '../jobs.js';
import { cellIndex, chunkKeyAt, tileKey } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { shareTile } from '../project/tiles.js';
import { chunkForWriting, shareChunks } from '../project/volume.js';
import { Refusal } from '../Refusal.js';
import { replacement } from './chunkChange.js';
import {
    changeCells,
    changeOffsets,
    changeTile,
    closeChunkLog,
    createChunkLog,
    draftTile,
    netChunkLog,
    replaceChunk,
} from './chunkLog.js';
import { createColourSlots } from './colourSlots.js';
import { checkBlocksLock, checkRecordLock } from './locks.js';
import { readRecord, writeRecord } from './patch.js';
import { recordChange } from './recordChange.js';

/** Comparing a replaced chunk with its original takes a millisecond or two. */
const MOST_COMPARED = 8;

/**
 * The only way to change an open project. Writes take effect at once, so a command reads its own
 * work, and `close` turns them into a patch. A write to something locked throws a Refusal, and so
 * does any write after `close`, which no undo step or file would hold.
 */
export function createEdit(project, kind) {
    // By table and id: `{ table, id, original, change }`.
    const records = new Map();
    const copies = [];
    const logsByObject = new Map();
    const replacedLogs = new Set();
    // `chunks` has, for each log whose chunk was replaced, the chunk that was last shown.
    const unshown = { records: new Set(), drafts: new Set(), chunks: new Map() };
    let isClosed = false;

    function refuseIfClosed() {
        if (isClosed) throw new Refusal('common.cancelled');
    }

    function claim(objectId) {
        if (!logsByObject.has(objectId)) {
            refuseIfClosed();
            checkBlocksLock(project, project.objects.get(objectId));
            logsByObject.set(objectId, new Map());
        }
        return logsByObject.get(objectId);
    }

    function logOf(objectId, key) {
        const logs = claim(objectId);
        if (!logs.has(key))
            logs.set(key, createChunkLog(objectId, volumeOf(project, objectId), key));
        project.revision++;
        const log = logs.get(key);
        log.netChange = null;
        return log;
    }

    function logIn(objectId, key) {
        const log = logOf(objectId, key);
        log.chunk = chunkForWriting(log.volume, key);
        return log;
    }

    const logAt = (objectId, x, y, z) => logIn(objectId, chunkKeyAt(x, y, z));

    const currentChunk = ({ volume, key }) => volume.chunks.get(key) ?? null;

    const setTile = (objectId, x, y, z, face, texels) =>
        changeTile(
            logAt(objectId, x, y, z),
            tileKey(cellIndex(x, y, z), face),
            texels && shareTile(texels),
        );

    const colours = createColourSlots(project, setTile);

    function colourIndex(colour) {
        refuseIfClosed();
        return colours.indexOf(colour);
    }

    function setRecord(table, id, after, { ignoresLock = false } = {}) {
        refuseIfClosed();
        const current = readRecord(project, table, id);
        if (!ignoresLock) checkRecordLock(project, table, current, after);
        const key = `${table}/${id}`;
        if (!records.has(key)) records.set(key, { table, id, original: current, change: null });
        const entry = records.get(key);
        entry.change = recordChange(table, id, entry.original, after);
        unshown.records.add(entry);
        writeRecord(project, table, id, after);
    }

    /** A job that leaves `close` little to do. */
    function* prepareToClose() {
        for (const logs of logsByObject.values()) {
            for (const log of logs.values()) {
                yield* netChunkLog(log);
                yield 1;
            }
        }
    }

    function close() {
        const chunks = [];
        const compares = replacedLogs.size <= MOST_COMPARED;
        logsByObject.forEach((logs) =>
            logs.forEach((log) => {
                const change = closeChunkLog(log, compares);
                if (change !== null) chunks.push(change);
            }),
        );
        logsByObject.clear();
        isClosed = true;
        project.revision++;
        const changes = [];
        records.forEach(({ change }) => change !== null && changes.push(change));
        const patch = { kind, at: Date.now(), records: changes, copies, chunks };
        return colours.rewrites.length > 0 ? { ...patch, colours: colours.rewrites } : patch;
    }

    /** The `records` (each a table and id), `drafts` and replaced `chunks` since the last call. */
    function takeUnshown() {
        const taken = {
            records: [...unshown.records],
            drafts: [...unshown.drafts].map(({ log, key, texels }) => ({
                objectId: log.objectId,
                chunkKey: log.key,
                key,
                texels,
            })),
            chunks: [...unshown.chunks].map(([log, shown]) =>
                replacement(log.objectId, log.key, shown, currentChunk(log)),
            ),
        };
        Object.values(unshown).forEach((collection) => collection.clear());
        return taken;
    }

    return {
        project,
        /** Refuses now if the object's blocks are locked, rather than at the first write. */
        claim,
        /** The palette index of exactly this colour, good until the edit closes. */
        colourIndex,
        /** For an edit that will mix many colours: call it before the first `colourIndex`. */
        reserveColours: (count) => runToEnd(colours.reserving(count)),
        /** The same as a job. */
        reservingColours: colours.reserving,
        setOffset: (objectId, x, y, z, offset) =>
            changeOffsets(logAt(objectId, x, y, z), [cellIndex(x, y, z)], [offset]),
        /** Sets cells of one chunk to a palette index. 0 removes the blocks and their tiles. */
        setBlocks: (objectId, chunkKey, indexes, colour) =>
            changeCells(logIn(objectId, chunkKey), indexes, colour),
        setOffsets: (objectId, chunkKey, indexes, offsets) =>
            changeOffsets(logIn(objectId, chunkKey), indexes, offsets),
        /** Gives a face finished texels, which must not be written to again, or null. */
        setTile,
        /** A face's `{ texels, before }` for a stroke to write in until the edit closes. */
        draftTile: (objectId, x, y, z, face) =>
            draftTile(logAt(objectId, x, y, z), tileKey(cellIndex(x, y, z), face)),
        /** Notes that a draft's texels changed, so that it is shown. */
        touchDraft(draft) {
            draft.finished = undefined;
            unshown.drafts.add(draft);
        },
        /** Puts a whole chunk, or null, in place of one. Undoing that costs no time a block. */
        replaceChunk(objectId, key, chunk) {
            const log = logOf(objectId, key);
            if (!unshown.chunks.has(log)) unshown.chunks.set(log, currentChunk(log));
            replacedLogs.add(log);
            // It may show colours that the last census found unused.
            project.palette.unused = null;
            if (chunk !== null) chunk.isShared = true;
            replaceChunk(log, chunk);
        },
        /** Shares all of an object's chunks with a new one. The edit must not have changed them. */
        copyBlocks(objectId, sourceId) {
            refuseIfClosed();
            if (logsByObject.get(sourceId)?.size) throw new Error('The source has been changed');
            copies.push({ objectId, sourceId });
            shareChunks(volumeOf(project, objectId), volumeOf(project, sourceId));
            project.revision++;
        },
        /** null deletes. `ignoresLock` is for mending a link to something deleted. */
        setObject: (id, object, options) => setRecord('objects', id, object, options),
        setLayer: (id, layer) => setRecord('layers', id, layer),
        setLayerOrder: (order) => setRecord('layerOrder', '', order),
        /** What has been written so far: by object id, then by chunk key, a log of chunkLog.js. */
        changes: () => logsByObject,
        takeUnshown,
        prepareToClose,
        close,
    };
}
