import { pushPatch } from '../../engine/history/document.js';
import { applyPatch } from '../../engine/history/patch.js';
import { appendEntry } from '../../engine/project/palette.js';
import { damaged } from './format/container.js';
import { decodeStep } from './format/stepFile.js';
import { noteStep } from './saveContext.js';

/** The step for a document event that has just happened. */
export function recordStep(context, { type, patch }) {
    const { name, updatedAt, palette } = context.project;
    noteStep(context, type, patch);
    const step = { number: context.step, type, name, updatedAt };
    if (type !== 'edit') return step;
    const from = context.loggedColours;
    context.loggedColours = palette.entries.length;
    return { ...step, patch, colours: { from, entries: palette.entries.slice(from) } };
}

/** The step for a change to the project's own `details`, which is no undo step. */
export function recordDetails(context, details) {
    const { name, updatedAt } = Object.assign(context.project, details);
    return { number: ++context.step, type: 'details', name, updatedAt, details };
}

/** Does again what a stored step did. */
export function replayStep(context, step) {
    const { project, history } = context;
    project.name = step.name;
    project.updatedAt = step.updatedAt;
    if (step.type === 'details') {
        Object.assign(project, step.details);
        context.step++;
        return;
    }
    if (step.type === 'edit') {
        const { from, entries } = step.colours;
        const unseen = entries.slice(project.palette.entries.length - from);
        for (const entry of unseen) appendEntry(project.palette, entry);
        context.loggedColours = from + entries.length;
        pushPatch(history, step.patch);
    } else {
        history.cursor += step.type === 'undo' ? -1 : 1;
    }
    const patch = history.patches[history.cursor - (step.type === 'undo' ? 0 : 1)];
    applyPatch(project, patch, step.type === 'undo' ? 'before' : 'after');
    noteStep(context, step.type, patch);
}

export async function readStep(folder, number, pacer) {
    const file = await folder.read('step', number);
    if (file === null) throw damaged();
    return decodeStep(file, number, pacer);
}

/**
 * The number of the last finished step, and whether an unfinished one follows it. Steps are written
 * in turn, and a manifest only after its steps, so only the very last file can be unfinished.
 */
export async function findJournalEnd(folder) {
    const committed = folder.newestFirst('manifest')[0];
    if (committed === undefined) throw damaged();
    const newest = folder.newestFirst('step')[0] ?? 0;
    if (newest <= committed) return { last: committed, wasInterrupted: false };
    const wasInterrupted = (await folder.read('step', newest)) === null;
    return { last: wasInterrupted ? newest - 1 : newest, wasInterrupted };
}
