import { createHistory } from '../../engine/history/document.js';
import { createProject } from '../../engine/project/project.js';
import { Refusal } from '../../engine/Refusal.js';
import { damaged } from './format/sealedFile.js';
import { findJournalEnd, readStep, replayStep } from './journal.js';
import { createLedger } from './ledger.js';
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

async function loadFrom(folder, manifest, lastStep, pacer) {
    const project = { ...createProject(''), ...manifest.details, id: folder.id };
    const history = createHistory();
    const ledger = createLedger(folder, project, history);
    await loadPacks(ledger, manifest, pacer, PACK_SHARE);
    ledger.step = manifest.step;
    ledger.loggedColours = manifest.loggedColours;

    const total = manifest.history.length + lastStep - manifest.step;
    let done = 0;
    async function read(number) {
        if (pacer.isDue()) await pacer.rest(PACK_SHARE + ((1 - PACK_SHARE) * done) / total);
        done++;
        return readStep(folder, number, pacer);
    }
    for (const number of manifest.history) {
        const { patch } = await read(number);
        history.patches.push(patch);
        ledger.stepOf.set(patch, number);
    }
    history.cursor = manifest.undoCursor;
    while (ledger.step < lastStep) replayStep(ledger, await read(ledger.step + 1));
    return ledger;
}

/**
 * Gives the `ledger` of a project as it was after its last finished step, and `wasInterrupted` if a
 * later one was cut short. An older manifest is used only if the steps lead from it to that point.
 */
export async function loadProject(folder, pacer) {
    const manifests = await readManifests(folder);
    const { last, wasInterrupted } = await findJournalEnd(folder);
    for (const [age, manifest] of manifests.entries()) {
        const ledger = await loadFrom(folder, manifest, last, pacer).catch(unlessDamaged);
        if (ledger === null) continue;
        ledger.manifests = manifests.slice(age, age + 2);
        if (wasInterrupted) await folder.remove('step', last + 1).catch(() => null);
        return { ledger, wasInterrupted };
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
