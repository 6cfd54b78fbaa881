import { createPackIndex, markPackForRewrite, outdate } from './packIndex.js';
import { chunkEntryKey, paletteKeys, recordKey } from './format/entries.js';
import { createTileStore } from './tileStore.js';

/** How an open project stands against its folder. */
export function createSaveContext(folder, project, history) {
    const packIndex = createPackIndex((folder.newestFirst('pack')[0] ?? 0) + 1);
    return {
        folder,
        project,
        history,
        packIndex,
        tiles: createTileStore((key) => outdate(packIndex, key)),
        // The number of the last step, written or not.
        step: 0,
        // The step that holds each patch of the history, and each that has lately left it.
        stepOf: new Map(),
        // The keys of the entries changed since the last checkpoint.
        dirty: new Set(),
        // How much of the palette the steps hold, and how much the packs do.
        loggedColours: project.palette.entries.length,
        packedColours: 0,
        // The last manifest and the one before it, where there are such.
        manifests: [],
    };
}

/** Takes note of the next step, which has been applied to the project. */
export function noteStep(context, type, patch) {
    context.step++;
    if (type === 'edit') context.stepOf.set(patch, context.step);
    for (const { table, id } of patch.records) context.dirty.add(recordKey(table, id));
    for (const { objectId, key } of patch.chunks) context.dirty.add(chunkEntryKey(objectId, key));
    for (let at = 0; at < patch.colours?.length; at += 3) {
        const index = patch.colours[at];
        paletteKeys(index, index + 1).forEach((key) => context.dirty.add(key));
    }
}

export function markAllDirty({ project, dirty }) {
    dirty.add(recordKey('layerOrder', ''));
    for (const id of project.layers.keys()) dirty.add(recordKey('layers', id));
    for (const id of project.objects.keys()) {
        dirty.add(recordKey('objects', id));
        project.volumes.get(id)?.chunks.forEach((chunk, key) => dirty.add(chunkEntryKey(id, key)));
    }
}

function forEachObjectId({ records, chunks }, visit) {
    records.forEach(({ table, id }) => table === 'objects' && visit(id));
    chunks.forEach(({ objectId }) => visit(objectId));
}

/** Forgets the patches that have left the history, and the volumes that only they could restore. */
export function releaseLostSteps({ project, history, stepOf, dirty, packIndex }) {
    if (stepOf.size === history.patches.length) return;
    const kept = new Set(history.patches);
    const deleted = new Set();
    stepOf.forEach((step, patch) => {
        if (kept.has(patch)) return;
        stepOf.delete(patch);
        forEachObjectId(patch, (id) => project.objects.has(id) || deleted.add(id));
    });
    if (deleted.size === 0) return;
    for (const patch of history.patches) forEachObjectId(patch, (id) => deleted.delete(id));
    for (const id of deleted) {
        project.volumes.get(id)?.chunks.forEach((chunk, key) => {
            dirty.add(chunkEntryKey(id, key));
            markPackForRewrite(packIndex, chunkEntryKey(id, key));
        });
        project.volumes.delete(id);
    }
}
