import { pushPatch } from '../../engine/history/document.js';
import { applyPatch } from '../../engine/history/patch.js';
import { writeExtra } from '../../engine/project/extras.js';
import { appendEntry } from '../../engine/project/palette.js';
import { extraKey } from './format/entries.js';
import { markPatchDirty } from './saveContext.js';
import { evictPatches, loadPatch } from './storedHistory.js';

// Makes the steps of the journal (see format/stepFile.js), and replays them.

/** Stands in for a palette entry that damage has taken. */
const LOST_COLOUR = { rgb: 0x808080, material: 'matte', emissiveStrength: 0 };

function nextStep(context, type, fields) {
    const { name, updatedAt } = context.project;
    return { number: ++context.step, type, name, updatedAt, ...fields };
}

/** The step for a document event that has just happened. */
export function recordStep(context, { type, patch }) {
    const step = nextStep(context, type);
    if (type === 'edit') context.stepOf.set(patch, { number: step.number });
    markPatchDirty(context, patch);
    if (type !== 'edit') return { ...step, target: context.stepOf.get(patch).number };
    const { entries } = context.project.palette;
    const from = context.loggedColours;
    context.loggedColours = entries.length;
    return { ...step, patch, newColours: { from, entries: entries.slice(from) } };
}

/** The step for a change to the project's own `details`, such as its name. */
export function recordDetails(context, details) {
    Object.assign(context.project, details);
    return nextStep(context, 'details', { details });
}

export function recordExtra(context, name) {
    context.dirty.add(extraKey(name));
    return nextStep(context, 'extra', { extra: { name, value: context.project.extras[name] } });
}

/** Gives a palette those of the `entries` from index `from` on that it lacks. */
export function restoreColours(palette, { from, entries }) {
    while (palette.entries.length < from) appendEntry(palette, LOST_COLOUR);
    entries.forEach((entry, at) => {
        if (from + at === palette.entries.length) appendEntry(palette, entry);
        else if (palette.entries[from + at] === LOST_COLOUR) palette.entries[from + at] = entry;
    });
}

/** Replays a step if it is one of details or an extra, which depend on no other. Gives whether. */
export function replayIndependent({ project, dirty }, { details, extra }) {
    Object.assign(project, details);
    if (extra) {
        writeExtra(project, extra.name, extra.value);
        dirty.add(extraKey(extra.name));
    }
    return Boolean(details ?? extra);
}

/** Does again what a stored step did. Gives false, with no change, if its patch is lost. */
export async function replayStep(context, step, pacer, apply = applyPatch) {
    const { project, history } = context;
    const { number, type, name, updatedAt, size } = step;
    if (!replayIndependent(context, step)) {
        const at = history.cursor - (type === 'undo' ? 1 : 0);
        const patch = step.patch ?? (await loadPatch(context, history.patches[at], pacer));
        if (patch === null) return false;
        if (type === 'edit') {
            restoreColours(project.palette, step.newColours);
            context.loggedColours = step.newColours.from + step.newColours.entries.length;
            context.stepOf.set(patch, { number, size });
            pushPatch(history, patch);
        } else {
            history.cursor += type === 'undo' ? -1 : 1;
        }
        apply(project, patch, type === 'undo' ? 'before' : 'after');
        markPatchDirty(context, patch);
        evictPatches(context);
    }
    Object.assign(project, { name, updatedAt });
    context.step = number;
    return true;
}
