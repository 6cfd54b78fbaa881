import { createHistory } from '../../../engine/history/document.js';
import { objectSummary } from '../../../engine/project/bounds.js';
import { createProject, objectsInOrder } from '../../../engine/project/project.js';
import { Refusal } from '../../../engine/Refusal.js';
import { FILE_KINDS } from '../folder.js';
import { replayStep, restoreColours } from '../journal.js';
import { createPackLoader } from '../loadPacks.js';
import { runPaced } from '../pacing.js';
import { createSaveContext, historySteps, markAllDirty } from '../saveContext.js';
import { readStep, restoreHistory } from '../storedHistory.js';
import { addedOrDeleted, applyWhatFits } from './applyWhatFits.js';
import { mendProject } from './mendProject.js';
import { soundEntries } from './soundEntries.js';

// The last resort, when no checkpoint is whole. It takes every entry that any pack still has, then
// every step on top: a step sets values outright, so one that the packs had taken in does no harm.

const MOST_NAMED = 5;

/** Gives whether the packs seem whole. */
async function loadRemains(context, manifest, pacer) {
    const { folder } = context;
    const loader = createPackLoader(context);
    let isWhole = true;
    for (const number of folder.numbers('pack').reverse()) {
        let file = await folder.read('pack', number, pacer);
        if (file === null) {
            isWhole = false;
            const remains = await folder.readRemains('pack', number);
            const sifting = remains && soundEntries(remains, manifest?.loggedColours);
            file = remains && { ...remains, value: await runPaced(sifting, pacer) };
        }
        if (file !== null) await runPaced(loader.add(number, file), pacer);
    }
    await runPaced(loader.finish(), pacer);
    return isWhole && context.project.layerOrder.length > 0;
}

/** A step that the packs have taken in: the last one that is gone, as only such steps are deleted. */
function packedStep(folder) {
    const steps = folder.numbers('step');
    return (steps.findLast((number, at) => number - 1 !== steps[at - 1]) ?? 1) - 1;
}

/** With steps missing the cursor is a guess, so an undo or a redo goes by the step that it names. */
function moveCursorFor(context, { type, target }) {
    const at = historySteps(context).indexOf(target);
    if (at >= 0) context.history.cursor = type === 'undo' ? at + 1 : at;
}

/** Steps up to `packed` only rebuild the history: nothing says which of them were undone. */
async function replayAll(context, manifest, packed, pacer) {
    const { folder, project } = context;
    const { history = [], undoCursor = 0, step: last = 0 } = manifest ?? {};
    const undone = history.slice(undoCursor).reverse();
    for (const number of [...undone, ...history.slice(0, undoCursor)]) {
        const step = await readStep(folder, number, pacer);
        if (pacer.isDue()) await pacer.rest();
        if (!step?.patch) continue;
        restoreColours(project.palette, step.newColours);
        applyWhatFits(project, step.patch, undone.includes(number) ? 'before' : 'after');
        for (const id of addedOrDeleted(step.patch)) context.deleted.set(id, { step: number });
    }
    restoreHistory(context, { history, undoCursor });
    for (const number of folder.numbers('step').filter((at) => at > last)) {
        const step = await readStep(folder, number, pacer);
        const apply = number > packed ? applyWhatFits : () => {};
        if (step?.target) moveCursorFor(context, step);
        if (step !== null) await replayStep(context, step, pacer, apply);
        if (pacer.isDue()) await pacer.rest();
    }
}

function describeLosses(project, renamed) {
    const empty = objectsInOrder(project)
        .filter(({ id }) => objectSummary(project, id).count === 0)
        .map(({ name }) => name);
    const names = [...empty.slice(0, MOST_NAMED), ...(empty.length > MOST_NAMED ? ['…'] : [])];
    return [
        { code: 'projects.salvaged' },
        renamed > 0 && { code: 'projects.salvagedNameless', values: { count: renamed } },
        empty.length > 0 && { code: 'projects.salvagedEmpty', values: { names: names.join(', ') } },
    ].filter(Boolean);
}

/**
 * Gives a save `context` with no history and nothing stored, and the `losses` to tell of.
 * `manifest` is the newest that can be read, if any. Whatever has lost its name gets `name`.
 */
export async function salvageProject(folder, manifest, name, pacer) {
    const project = { ...createProject(name), ...manifest?.details, id: folder.id };
    const remains = createSaveContext(folder, project, createHistory());
    const arePacksWhole = await loadRemains(remains, manifest, pacer);
    await replayAll(remains, manifest, arePacksWhole && !manifest ? packedStep(folder) : 0, pacer);
    if (!manifest && project.volumes.size + project.objects.size === 0) {
        throw new Refusal('projects.damaged');
    }
    const renamed = await runPaced(mendProject(project, remains.deleted, name), pacer);

    for (const kind of FILE_KINDS)
        folder.numbers(kind).forEach((at) => folder.markDamaged(kind, at));
    const context = createSaveContext(folder, project, createHistory());
    await runPaced(markAllDirty(context), pacer);
    return { context, losses: describeLosses(project, renamed) };
}
