import { captureCheckpoint, detailsOf, writeCheckpoint } from './checkpoint.js';
import { encodeStep } from './format/stepFile.js';
import { collectGarbage } from './garbage.js';
import { recordDetails, recordExtra, recordStep } from './journal.js';
import { createSavePacers, runPaced } from './pacing.js';
import { createRetrier } from './retrier.js';
import { markAllDirty } from './saveContext.js';
import { cutHistoryAt, evictPatches } from './storedHistory.js';

const QUIET_MS = 2000;

// Someone who never pauses still gets checkpoints, so that the journal stays short.
const STEPS_PER_CHECKPOINT = 200;

const hasHadLongTurn = ({ patch }) =>
    patch?.chunks.reduce((sum, { tiles }) => sum + 1 + tiles.length, patch.records.length) > 2048;

/**
 * Writes each step of a document as it is made, and a checkpoint once the edits pause. First, the
 * `abandoned` files (see loadProject.js) are moved out of the way.
 *
 *   onChange()      what `state`, `hasUnwrittenWork` or `isIdle` gives may have changed
 *   onNotice(code)  something was lost, or had to be put right
 */
export function startAutosave(document, { context, abandoned }, { onChange, onNotice }) {
    const { folder } = context;
    const pacers = createSavePacers();
    const retrier = createRetrier(onChange);
    const write = (...file) => retrier.untilDone(() => folder.write(...file));
    const quarantine = (pacer) => retrier.untilDone(() => folder.quarantine(pacer));
    let writtenStep = context.step;
    let journal = clearAbandoned();
    let checkpoints = Promise.resolve();
    let queuedCheckpoints = 0;
    let quietTimer = null;
    let isPutOff = false;
    let isStopped = false;

    const isCommitted = () => context.manifests[0]?.step === context.step;
    const hasUnwrittenWork = () => writtenStep < context.step || context.manifests.length === 0;

    async function clearAbandoned() {
        abandoned.forEach((file) => folder.markDamaged(...file));
        await quarantine(pacers.create());
        // Newest first, so that stopping half-way leaves no step that seems to follow another.
        for (const file of [...abandoned].reverse()) {
            await retrier.untilDone(() => folder.remove(...file));
        }
    }

    function enqueueStep(step) {
        journal = journal.then(async () => {
            let size;
            await retrier.untilDone(async () => {
                const pacer = pacers.create({ isSpent: hasHadLongTurn(step) });
                const bytes = await runPaced(encodeStep(step), pacer);
                await folder.write('step', step.number, bytes, pacer);
                size = bytes.length;
            });
            if (step.patch) context.stepOf.get(step.patch).size = size;
            writtenStep = Math.max(writtenStep, step.number);
            evictPatches(context);
            onChange();
        });
    }

    /** If the last checkpoint is gone from storage, has all that is in memory written again. */
    async function restartIfVanished(pacer) {
        await retrier.untilDone(folder.refresh);
        const [{ step, packs }] = context.manifests;
        const isThere = ([number]) => folder.has('pack', number);
        if (folder.has('manifest', step) && packs.every(isThere)) return false;

        const numberOf = (item) => context.stepOf.get(item).number;
        const isGone = (item) =>
            numberOf(item) <= writtenStep && !folder.has('step', numberOf(item));
        const isCut = cutHistoryAt(document, (item) => Boolean(item.load) && isGone(item));
        const { name, updatedAt } = context.project;
        for (const patch of context.history.patches.filter(isGone)) {
            const number = numberOf(patch);
            const newColours = { from: 0, entries: [] };
            enqueueStep({ number, type: 'edit', name, updatedAt, patch, newColours });
        }
        await runPaced(markAllDirty(context), pacer);
        onChange();
        onNotice(isCut ? 'projects.rewrittenShorter' : 'projects.rewritten');
        return true;
    }

    async function checkpoint() {
        if (isStopped) return;
        const pacer = pacers.create();
        do {
            if (isCommitted()) continue;
            const plan = await captureCheckpoint(
                context,
                pacer,
                () => document.openEdit() !== null,
            );
            isPutOff = plan === null;
            if (isPutOff) return;
            await journal;
            await writeCheckpoint(context, plan, write, pacer);
        } while (await restartIfVanished(pacer));
        await quarantine(pacer);
        await collectGarbage(context, pacer);
    }

    // One that throws has left the pack index half changed, so the chain rightly stays broken. The
    // journal goes on, and the next opening replays it.
    function queueCheckpoint() {
        queuedCheckpoints++;
        checkpoints = checkpoints.then(checkpoint).then(() => {
            queuedCheckpoints--;
            onChange();
        });
        return checkpoints;
    }

    function saveNow() {
        clearTimeout(quietTimer);
        quietTimer = null;
        const done = queueCheckpoint();
        onChange();
        return done;
    }

    function append(step) {
        enqueueStep(step);
        if (step.number % STEPS_PER_CHECKPOINT === 0) isPutOff = true;
        clearTimeout(quietTimer);
        quietTimer = setTimeout(saveNow, QUIET_MS);
        onChange();
    }

    const unsubscribers = [
        document.subscribe((event) => {
            if (event.type === 'draft') return;
            if (event.type !== 'cancel') append(recordStep(context, event));
            if (isPutOff) queueCheckpoint();
            isPutOff = false;
        }),
        document.subscribeExtras((name) => append(recordExtra(context, name))),
    ];

    /** Finishes any open edit and saves. Gives false as soon as a write fails, but goes on. */
    const flush = () =>
        retrier.succeeds(() => {
            document.flush();
            retrier.retryNow();
            return saveNow().then(() => journal);
        });

    return {
        flush,
        flushAtOnce: () => pacers.withoutRests(flush),
        /** Checks that the files are still there, unless a checkpoint is about to. */
        verify: () => queuedCheckpoints === 0 && quietTimer === null && queueCheckpoint(),
        setDetails: (details) => append(recordDetails(context, details)),
        /** Writes the details and the extras again, since steps that held them may be abandoned. */
        logIndependents() {
            append(recordDetails(context, detailsOf(context.project)));
            Object.keys(context.project.extras).forEach((name) =>
                append(recordExtra(context, name)),
            );
        },
        isIdle: () => isCommitted() && queuedCheckpoints === 0,
        hasUnwrittenWork,
        state() {
            if (retrier.isFailing()) return 'failed';
            return quietTimer !== null || hasUnwrittenWork() ? 'saving' : 'saved';
        },
        /** Writes nothing more, whatever is outstanding. */
        stop() {
            isStopped = true;
            unsubscribers.forEach((unsubscribe) => unsubscribe());
            clearTimeout(quietTimer);
            retrier.stop();
        },
    };
}
