import { inBatches } from '../../engine/jobs.js';
import { PALETTE_PAGE } from '../../engine/project/palette.js';
import { chunkEntryKey, deletedKey, extraKey, paletteKey, recordKey } from './format/entries.js';
import { createPackIndex, markPackForRewrite, outdate } from './packIndex.js';
import { createSharedEntries } from './sharedEntries.js';

/**
 * How an open project stands against its folder.
 *
 * @typedef {object} SaveContext
 * @property {object} folder - See folder.js.
 * @property {import('../../engine/project/project.js').Project} project
 * @property {import('../../engine/history/document.js').History} history
 * @property {number} step - The number of the last step, written or not.
 * @property {WeakMap<object, { number: number, size?: number }>} stepOf - The step that holds each
 *   patch or stub of the history. It has a size once it is written.
 * @property {Map<string, { step: number } | { upTo: number }>} deleted - For each deleted object
 *   whose blocks are kept: the step that can bring it back, or the latest that may.
 * @property {number} loggedColours - How much of the palette the steps hold.
 * @property {number} packedColours - How much of it the packs hold, or are about to.
 * @property {Set<string>} dirty - The keys of the entries that changed since they were captured.
 * @property {Array} changed - Entries whose keys have yet to join those, as flat triples of the
 *   function that makes the key and its two arguments. A large step has no time to make them.
 * @property {Map<string, object>} captured - Entries that wait for the next checkpoint.
 * @property {string[]} displaced - Shared entries that wait for it, as their pack was retired.
 * @property {object} packIndex - See packIndex.js.
 * @property {object} shared - See sharedEntries.js.
 * @property {object[]} manifests - Those that are kept, newest first.
 * @property {Function} [onUnloadable] - Set by the session; see storedHistory.js.
 */

function nothingStored(folder, leastPack = 1) {
    const packIndex = createPackIndex(Math.max(leastPack, folder.newest('pack') + 1));
    return {
        packedColours: 0,
        dirty: new Set(),
        changed: [],
        captured: new Map(),
        displaced: [],
        packIndex,
        shared: createSharedEntries((key) => outdate(packIndex, key)),
        manifests: [],
    };
}

/** @returns {SaveContext} */
export const createSaveContext = (folder, project, history) => ({
    folder,
    project,
    history,
    step: 0,
    stepOf: new WeakMap(),
    deleted: new Map(),
    loggedColours: project.palette.entries.length,
    ...nothingStored(folder),
});

function markVolumeDirty({ project, changed }, objectId) {
    project.volumes
        .get(objectId)
        ?.chunks.forEach((_, key) => changed.push(chunkEntryKey, objectId, key));
}

/** Takes note of a patch that has been applied to the project, in either direction. */
export function markPatchDirty(context, patch) {
    const { project, dirty, changed, deleted } = context;
    const step = context.stepOf.get(patch).number;
    for (const { table, id, before, after } of patch.records) {
        changed.push(recordKey, table, id);
        if ((before !== null && after !== null) || table !== 'objects') continue;
        if (!project.objects.has(id)) deleted.set(id, { step });
        if (!project.objects.has(id) || deleted.delete(id)) changed.push(deletedKey, id, null);
    }
    for (const { objectId, key } of patch.chunks) changed.push(chunkEntryKey, objectId, key);
    for (const { objectId, sourceId } of patch.copies ?? []) {
        // The source is stored again too, so that it comes back sharing its chunks.
        project.volumes.get(sourceId)?.chunks.forEach((_, key) => {
            changed.push(chunkEntryKey, objectId, key, chunkEntryKey, sourceId, key);
        });
        markVolumeDirty(context, objectId);
    }
    for (let at = 0; at < patch.colours?.length; at += 3) dirty.add(paletteKey(patch.colours[at]));
}

/** A job that empties `changed` into `dirty`. */
export function* markChangedDirty(context) {
    const { changed, dirty } = context;
    context.changed = [];
    yield* inBatches(
        changed.length / 3,
        (from, to) => {
            for (let at = 3 * from; at < 3 * to; at += 3)
                dirty.add(changed[at](changed[at + 1], changed[at + 2]));
        },
        512,
    );
}

export function markNewColoursDirty(context) {
    const { length } = context.project.palette.entries;
    if (context.packedColours === length) return;
    const from = context.packedColours - (context.packedColours % PALETTE_PAGE);
    for (let at = from; at < length; at += PALETTE_PAGE) context.dirty.add(paletteKey(at));
    context.packedColours = length;
}

/** A job that forgets what is stored, so that the next checkpoint writes the whole project. */
export function* markAllDirty(context) {
    Object.assign(context, nothingStored(context.folder, context.packIndex.nextPack));
    const { project, dirty, deleted } = context;
    dirty.add(recordKey('layerOrder', ''));
    for (const id of project.layers.keys()) dirty.add(recordKey('layers', id));
    for (const name of Object.keys(project.extras)) dirty.add(extraKey(name));
    for (const id of [...project.objects.keys(), ...deleted.keys()]) {
        dirty.add(deleted.has(id) ? deletedKey(id) : recordKey('objects', id));
        markVolumeDirty(context, id);
        yield 0;
    }
}

export const historySteps = ({ history, stepOf }) =>
    history.patches.map((patch) => stepOf.get(patch).number);

/** A job that drops the blocks of the deleted objects that no undo or redo can bring back. */
export function* releaseDeleted(context) {
    const { project, deleted, dirty, packIndex } = context;
    if (deleted.size === 0) return;
    const steps = historySteps(context);
    const kept = new Set(steps);
    const known = context.step;
    for (const [id, { step, upTo }] of deleted) {
        if (step > known || kept.has(step) || steps[0] <= upTo) continue;
        markVolumeDirty(context, id);
        project.volumes
            .get(id)
            ?.chunks.forEach((_, key) => markPackForRewrite(packIndex, chunkEntryKey(id, key)));
        project.volumes.delete(id);
        deleted.delete(id);
        dirty.add(deletedKey(id));
        yield 0;
    }
}
