import { mendBlocks } from '../../../engine/geometry/mendBlocks.js';
import { replacement } from '../../../engine/history/chunkChange.js';
import { applyPatch, isEmptyPatch, readRecord } from '../../../engine/history/patch.js';
import { recordChange } from '../../../engine/history/recordChange.js';
import { volumeOf } from '../../../engine/project/project.js';
import { forkVolume } from '../../../engine/project/volume.js';
import { restoreColours } from '../journal.js';
import { addedOrDeleted, applyWhatFits } from './applyWhatFits.js';
import { mendTree } from './mendProject.js';

// The edits after a lost step were made on a state that is gone, so they cannot join the history
// as they are. They are tried on a fork of the project, which is mended, and the difference becomes
// one patch. Undoing that leads back to the last whole state, with all the history before it.

/** The `patches` that were not undone again, and how many of the steps are `missing` or unclear. */
function survivingEdits(steps) {
    const patches = [];
    let [done, undone] = [[], []];
    let missing = 0;
    for (const step of steps) {
        const [from, to] = step?.type === 'undo' ? [done, undone] : [undone, done];
        // A reused palette entry would change the whole state too, for good.
        if (step === null || step.patch?.colours?.length > 0) {
            patches.push(...done);
            [done, undone] = [[], []];
            missing++;
        } else if (step.patch) {
            done.push(step.patch);
            undone = [];
        } else if (from.length > 0) {
            to.push(from.pop());
        } else {
            missing++;
        }
    }
    return { patches: [...patches, ...done], missing };
}

function* recordChanges(project, fork) {
    const ids = (table) => new Set([...project[table].keys(), ...fork[table].keys()]);
    const changes = [];
    for (const table of ['layerOrder', 'layers', 'objects']) {
        for (const id of table === 'layerOrder' ? [''] : ids(table)) {
            const [from, to] = [project, fork].map((side) => readRecord(side, table, id));
            changes.push(recordChange(table, id, from, to));
            yield 0;
        }
    }
    return changes.filter((change) => change !== null);
}

function chunkChanges(project, fork, objectId) {
    const [from, to] = [project, fork].map((side) => volumeOf(side, objectId).chunks);
    return [...new Set([...from.keys(), ...to.keys()])]
        .filter((key) => from.get(key) !== to.get(key))
        .map((key) => replacement(objectId, key, from.get(key) ?? null, to.get(key) ?? null));
}

/**
 * A job that applies what it can of the `steps` from the first lost one on, each null if it is
 * lost. It gives `{ patch, missing }`, or null if there was nothing to put back. Whatever has lost
 * its name gets `name`.
 */
export function* recoverLaterEdits(context, steps, name) {
    const { project } = context;
    const { patches, missing } = survivingEdits(steps);
    if (patches.length === 0) return null;
    for (const step of steps) if (step?.patch) restoreColours(project.palette, step.newColours);

    const [layers, objects, volumes] = ['layers', 'objects', 'volumes'].map(
        (table) => new Map(project[table]),
    );
    const fork = { ...project, layers, objects, volumes };
    const deleted = new Set([...context.deleted.keys(), ...patches.flatMap(addedOrDeleted)]);
    const written = new Set();
    for (const patch of patches) {
        for (const { objectId } of [...patch.chunks, ...(patch.copies ?? [])]) {
            if (!written.has(objectId)) volumes.set(objectId, forkVolume(volumeOf(fork, objectId)));
            written.add(objectId);
        }
        applyWhatFits(fork, patch, 'after');
        yield 0;
    }
    mendTree(fork, deleted, name);
    const changed = [...written].filter((id) => objects.has(id));
    yield* mendBlocks(changed.map((id) => volumes.get(id)));

    const records = yield* recordChanges(project, fork);
    const chunks = changed.flatMap((id) => chunkChanges(project, fork, id));
    const patch = { kind: 'recovery', at: Date.now(), records, chunks };
    if (isEmptyPatch(patch)) return null;
    applyPatch(project, patch, 'after');
    return { patch, missing };
}
