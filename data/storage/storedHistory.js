import { createPacer } from '../../engine/jobs.js';
import { decodeStep } from './format/stepFile.js';
import { runPaced } from './pacing.js';

// The undo history lives in the step files. Only the patches near the cursor are in memory; a stub
// stands for each of the others (see History in engine/history/document.js).

// Counted in the bytes of their files.
const RESIDENT_BYTES = 2 ** 21;
const LARGE_STEP_BYTES = 2 ** 19;

/** Gives a Step, or null if its file is missing or damaged. */
export async function readStep(folder, number, pacer) {
    const file = await folder.read('step', number, pacer);
    return file && runPaced(decodeStep(file), pacer);
}

/** `context.onUnloadable(stub, error)` hears of a failure, with no error if the file is damaged. */
export function createStub(context, number) {
    const giveUp = (error) => {
        context.onUnloadable(stub, error);
        return null;
    };
    const stub = {
        load: () => loadPatch(context, stub, createPacer()).then((at) => at ?? giveUp(), giveUp),
    };
    context.stepOf.set(stub, { number });
    return stub;
}

/** Swaps the written patches that are furthest from the cursor for stubs. */
export function evictPatches(context) {
    const { patches, cursor } = context.history;
    let resident = 0;
    const keepOrEvict = (at, distance) => {
        if (patches[at] === undefined || patches[at].load) return;
        const { number, size } = context.stepOf.get(patches[at]);
        if (size === undefined) return;
        resident += size;
        if (distance > 0 && resident > RESIDENT_BYTES) patches[at] = createStub(context, number);
    };
    for (let distance = 0; distance < Math.max(cursor, patches.length - cursor); distance++) {
        keepOrEvict(cursor - 1 - distance, distance);
        keepOrEvict(cursor + distance, distance);
    }
}

/** Gives the patch for an item of the history, reading it if it is a stub; or null. */
export async function loadPatch(context, item, pacer) {
    if (!item?.load) return item ?? null;
    const { number } = context.stepOf.get(item);
    const step = await readStep(context.folder, number, pacer);
    if (!step?.patch) return null;
    // Applying it cannot be sliced, so that gets a turn of its own.
    if (step.size > LARGE_STEP_BYTES) await pacer.rest();
    context.stepOf.set(step.patch, { number, size: step.size });
    const { patches } = context.history;
    if (patches.includes(item)) patches[patches.indexOf(item)] = step.patch;
    return step.patch;
}

export function restoreHistory(context, { history, undoCursor }) {
    context.history.patches = history.map((number) => createStub(context, number));
    context.history.cursor = undoCursor;
}

/** Ends the history at the nearest lost item on each side of the cursor. Gives whether any was. */
export function cutHistoryAt(document, isLost) {
    const { patches, cursor } = document.history;
    const lost = patches.map(isLost);
    const from = lost.slice(0, cursor).lastIndexOf(true) + 1;
    const to = [...lost, true].indexOf(true, cursor);
    if (to - from === patches.length) return false;
    document.trimHistory(from, to);
    return true;
}
