import { createHistory } from '../../engine/history/document.js';
import { createProject } from '../../engine/project/project.js';
import { Refusal } from '../../engine/Refusal.js';
import { damaged } from './format/container.js';
import { findJournalEnd, readStep, replayStep } from './journal.js';
import { createSaveContext } from './saveContext.js';
import { loadPacks } from './loadPacks.js';

// How the progress bar is divided: the rest is for the steps.
const PACK_SHARE = 0.8;

/** Gives null where the files are at fault, and passes on any other refusal. */
function unlessDamaged(error) {
    if (error instanceof Refusal && error.code !== damaged().code) throw error;
    return null;
}

/** The manifests that can be read, newest first. */
async function readManifests(folder) {
    const manifests = [];
    for (const number of folder.newestFirst('manifest')) {
        const file = await folder.read('manifest', number).catch(unlessDamaged);
        if (file?.value.step === number) manifests.push(file.value);
    }
    return manifests;
}

/** Restores the undo steps, as far as they can be read on each side of the cursor. */
async function loadHistory({ history, stepOf }, manifest, read) {
    const patches = [];
    for (const number of manifest.history) {
        const patch = (await read(number).catch(unlessDamaged))?.patch ?? null;
        if (patch !== null) stepOf.set(patch, number);
        patches.push(patch);
    }
    const first = patches.slice(0, manifest.undoCursor).lastIndexOf(null) + 1;
    const end = [...patches, null].indexOf(null, manifest.undoCursor);
    history.patches = patches.slice(first, end);
    history.cursor = manifest.undoCursor - first;
    return { isWhole: history.patches.length === patches.length };
}

async function loadFrom(folder, manifest, lastStep, pacer) {
    const project = { ...createProject(''), ...manifest.details, id: folder.id };
    const context = createSaveContext(folder, project, createHistory());
    await loadPacks(context, manifest, pacer, PACK_SHARE);
    context.step = manifest.step;
    context.loggedColours = manifest.loggedColours;

    const total = manifest.history.length + lastStep - manifest.step;
    let done = 0;
    async function read(number) {
        if (pacer.isDue()) await pacer.rest(PACK_SHARE + ((1 - PACK_SHARE) * done) / total);
        done++;
        return readStep(folder, number, pacer);
    }
    const { isWhole } = await loadHistory(context, manifest, read);
    while (context.step < lastStep) replayStep(context, await read(context.step + 1));
    return { context, notice: isWhole ? null : 'projects.historyDamaged' };
}

/**
 * Gives the `context` of a project as it was after its last finished step, and a `notice` (a string
 * key, or null) of anything lost. An older manifest is used only if the steps lead to that point.
 */
export async function loadProject(folder, pacer) {
    const manifests = await readManifests(folder);
    const { last, wasInterrupted } = await findJournalEnd(folder);
    for (const [age, manifest] of manifests.entries()) {
        const loaded = await loadFrom(folder, manifest, last, pacer).catch(unlessDamaged);
        if (loaded === null) continue;
        loaded.context.manifests = manifests.slice(age, age + 2);
        if (!wasInterrupted) return loaded;
        await folder.remove('step', last + 1).catch(() => null);
        return { ...loaded, notice: 'projects.interrupted' };
    }
    throw damaged();
}

/** A project's `name`, `updatedAt` and `lastStep`, without reading its blocks. */
export async function readSummary(folder) {
    const [manifest] = await readManifests(folder);
    const { last } = await findJournalEnd(folder);
    const latest =
        manifest?.step === last ? manifest.details : (await folder.read('step', last))?.value;
    if (typeof latest?.name !== 'string') throw damaged();
    return { name: latest.name, updatedAt: latest.updatedAt, lastStep: last };
}
