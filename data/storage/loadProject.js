import { createHistory } from '../../engine/history/document.js';
import { createProject } from '../../engine/project/project.js';
import { Refusal } from '../../engine/Refusal.js';
import { replayIndependent, replayStep } from './journal.js';
import { createPackLoader } from './loadPacks.js';
import { runPaced } from './pacing.js';
import { recoverLaterEdits } from './salvage/recoverLaterEdits.js';
import { salvageProject } from './salvage/salvageProject.js';
import { createSaveContext } from './saveContext.js';
import { readStep, restoreHistory } from './storedHistory.js';

// How the progress bar is divided: the rest is for the steps.
const PACK_SHARE = 0.8;

/**
 * @typedef {object} Loaded
 * @property {import('./saveContext.js').SaveContext} context
 * @property {{ code: string, values?: object }[]} losses - What is missing, as messages.
 * @property {[string, number][]} abandoned - The kinds and numbers of files that lead nowhere.
 *   They must go before another step is written.
 * @property {import('../../engine/history/patch.js').Patch} [recovery] - The edits after a lost
 *   step. It is applied to the project, but is no step yet.
 */

/** The number of the last step that any file speaks of. */
export const lastStepIn = (folder) => Math.max(folder.newest('step'), folder.newest('manifest'));

/** The manifests that can be read, newest first. */
async function readManifests(folder, pacer) {
    const manifests = [];
    for (const number of folder.numbers('manifest').reverse()) {
        const file = await folder.read('manifest', number, pacer);
        if (file !== null) manifests.push(file.value);
        if (pacer.isDue()) await pacer.rest();
    }
    return manifests;
}

/** Gives the save context of a checkpoint, or null after adding to the set of `lostPacks`. */
async function loadCheckpoint(folder, manifest, lostPacks, pacer) {
    if (manifest.packs.some((pack) => lostPacks.has(pack.join()))) return null;
    const project = { ...createProject(''), ...manifest.details, id: folder.id };
    const context = createSaveContext(folder, project, createHistory());
    const loader = createPackLoader(context);
    const packs = [...manifest.packs].sort((a, b) => b[0] - a[0]);
    for (const [done, [number, checksum]] of packs.entries()) {
        const file = await folder.read('pack', number, pacer);
        if (file?.checksum !== checksum) {
            lostPacks.add(packs[done].join());
            folder.markDamaged('pack', number);
            return null;
        }
        await runPaced(loader.add(number, file), pacer, (PACK_SHARE * done) / packs.length);
    }
    await runPaced(loader.finish(), pacer);
    // Version 1 did not say which step can bring a deleted object back.
    for (const id of project.volumes.keys()) {
        if (project.objects.has(id) || context.deleted.has(id)) continue;
        context.deleted.set(id, { upTo: manifest.step });
    }
    restoreHistory(context, manifest);
    return Object.assign(context, { step: manifest.step, loggedColours: manifest.loggedColours });
}

/** Replays the steps after a checkpoint up to the first that is lost. Gives the rest, or nulls. */
async function replayJournal(context, pacer) {
    const { folder, step: start } = context;
    const last = lastStepIn(folder);
    const rest = [];
    for (let number = start + 1; number <= last; number++) {
        const step = await readStep(folder, number, pacer);
        const isNext = number === context.step + 1;
        const replay = isNext ? replayStep : replayIndependent;
        if (step === null || !(await replay(context, step, pacer))) rest.push(step);
        const share = (number - start) / (last - start);
        if (pacer.isDue()) await pacer.rest(PACK_SHARE + (1 - PACK_SHARE) * share);
    }
    return rest;
}

function describeLoss({ length: count }, recovered) {
    if (recovered)
        return [{ code: 'projects.laterRecovered', values: { count: recovered.missing } }];
    const code = count === 1 ? 'projects.interrupted' : 'projects.changesLost';
    return count === 0 ? [] : [{ code, values: { count } }];
}

/**
 * Loads the latest state that the files lead to: the newest whole checkpoint, and the steps after
 * it. With no whole checkpoint, it salvages what it can. It writes nothing.
 *
 * @returns {Promise<Loaded>}
 */
export async function loadProject(folder, pacer, recoveredName) {
    const manifests = await readManifests(folder, pacer);
    const lostPacks = new Set();
    for (const [age, manifest] of manifests.entries()) {
        const context = await loadCheckpoint(folder, manifest, lostPacks, pacer);
        if (context === null) continue;
        context.manifests = manifests.slice(age);
        const rest = await replayJournal(context, pacer);
        const recovered = await runPaced(recoverLaterEdits(context, rest, recoveredName), pacer);
        const filesAfter = (kind, last) =>
            folder.numbers(kind).flatMap((number) => (number > last ? [[kind, number]] : []));
        const abandoned = [
            ...filesAfter('step', context.step),
            ...filesAfter('manifest', manifest.step),
        ];
        const losses = describeLoss(rest, recovered);
        return { context, losses, abandoned, recovery: recovered?.patch };
    }
    const { context, losses } = await salvageProject(folder, manifests[0], recoveredName, pacer);
    return { context: Object.assign(context, { step: lastStepIn(folder) }), losses, abandoned: [] };
}

/** A project's `name` and `updatedAt`, from its newest good file, without reading its blocks. */
export async function readSummary(folder, pacer) {
    const newestFirst = ['manifest', 'step']
        .flatMap((kind) => folder.numbers(kind).map((number) => ({ kind, number })))
        .sort((a, b) => b.number - a.number || (a.kind === 'manifest' ? -1 : 1));
    for (const { kind, number } of newestFirst) {
        const file = await folder.read(kind, number, pacer);
        if (file === null) continue;
        const { name, updatedAt } = kind === 'manifest' ? file.value.details : file.value;
        return { name, updatedAt };
    }
    throw new Refusal('projects.damaged');
}
