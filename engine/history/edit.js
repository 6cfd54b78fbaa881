import { cellIndex, chunkKeyAt, tileKey } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { shareTile } from '../project/tiles.js';
import { chunkForWriting } from '../project/volume.js';
import { Refusal } from '../Refusal.js';
import {
    changeCells,
    changeOffsets,
    changeTile,
    closeChunkChange,
    createChunkChange,
    draftTile,
} from './chunkChange.js';
import { createColourSlots } from './colourSlots.js';
import { checkObjectLock, checkRecordLock } from './locks.js';
import { dropIfBlank, readRecord, writeRecord } from './patch.js';

const sameRecord = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/**
 * The only way to change an open project. Writes take effect at once, so a command reads its own
 * work, and `close` turns them into a patch. A write to something locked throws a Refusal, and so
 * does any write after `close`, which no undo step or file would hold.
 */
export function createEdit(project, kind) {
    const records = new Map();
    const changesByObject = new Map();
    const fresh = { records: new Set(), drafts: new Set() };
    let isClosed = false;

    function refuseIfClosed() {
        if (isClosed) throw new Refusal('common.cancelled');
    }

    function claim(objectId) {
        if (!changesByObject.has(objectId)) {
            refuseIfClosed();
            checkObjectLock(project, project.objects.get(objectId));
            changesByObject.set(objectId, new Map());
        }
        return changesByObject.get(objectId);
    }

    function changeIn(objectId, key) {
        const changes = claim(objectId);
        let change = changes.get(key);
        if (change === undefined) {
            const volume = volumeOf(project, objectId);
            change = createChunkChange(objectId, volume, chunkForWriting(volume, key));
            changes.set(key, change);
        }
        change.volume.revision++;
        project.revision++;
        return change;
    }

    const changeAt = (objectId, x, y, z) => changeIn(objectId, chunkKeyAt(x, y, z));

    const setTile = (objectId, x, y, z, face, texels) =>
        changeTile(
            changeAt(objectId, x, y, z),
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
        if (!records.has(key)) records.set(key, { table, id, before: current, after });
        records.get(key).after = after;
        fresh.records.add(records.get(key));
        writeRecord(project, table, id, after);
    }

    function close() {
        const chunks = [];
        for (const changes of changesByObject.values()) {
            for (const change of changes.values()) {
                const part = closeChunkChange(change);
                if (part !== null) chunks.push(part);
                dropIfBlank(change.volume, change.chunk);
            }
        }
        changesByObject.clear();
        isClosed = true;
        project.revision++;
        const changed = [...records.values()].filter((at) => !sameRecord(at.before, at.after));
        const patch = { kind, at: Date.now(), records: changed, chunks };
        return colours.rewrites.length > 0 ? { ...patch, colours: colours.rewrites } : patch;
    }

    /** The records and drafts written since the last call. */
    function takeFresh() {
        const taken = {
            records: [...fresh.records],
            drafts: [...fresh.drafts].map(({ change, key, texels }) => ({
                objectId: change.objectId,
                chunkKey: change.chunk.key,
                key,
                texels,
            })),
        };
        fresh.records.clear();
        fresh.drafts.clear();
        return taken;
    }

    return {
        project,
        /** Refuses now if the object is locked, rather than at the first write. */
        claim,
        /** The palette index of exactly this colour, good until the edit closes. */
        colourIndex,
        /** For an edit that will mix many colours: call it before the first `colourIndex`. */
        reserveColours: colours.reserve,
        setOffset: (objectId, x, y, z, offset) =>
            changeOffsets(changeAt(objectId, x, y, z), [cellIndex(x, y, z)], [offset]),
        /** Sets cells of one chunk to a palette index. 0 removes the blocks and their tiles. */
        setBlocks: (objectId, chunkKey, indexes, colour) =>
            changeCells(changeIn(objectId, chunkKey), indexes, colour),
        setOffsets: (objectId, chunkKey, indexes, offsets) =>
            changeOffsets(changeIn(objectId, chunkKey), indexes, offsets),
        /** Gives a face finished texels, which must not be written to again, or null. */
        setTile,
        /** A face's `{ texels, before }` for a stroke to write in until the edit closes. */
        draftTile: (objectId, x, y, z, face) =>
            draftTile(changeAt(objectId, x, y, z), tileKey(cellIndex(x, y, z), face)),
        /** Notes that a draft's texels changed, so that it is shown. */
        touchDraft: (draft) => fresh.drafts.add(draft),
        /** null deletes. `ignoresLock` is for mending a link to something deleted. */
        setObject: (id, object, options) => setRecord('objects', id, object, options),
        setLayer: (id, layer) => setRecord('layers', id, layer),
        setLayerOrder: (order) => setRecord('layerOrder', '', order),
        takeFresh,
        close,
    };
}
