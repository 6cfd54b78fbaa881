import { runInSlices, runToEnd } from '../jobs.js';
import { Refusal } from '../Refusal.js';
import { createEdit } from './edit.js';
import { applyingPatch } from './patch.js';

/**
 * An open edit that follows a drag. For each step that the drag reaches, the last one is taken back
 * and the job `command(edit, step)` is run on the project itself, in time slices, and shown. So the
 * preview is the result, paint and all, and only one step is ever held in memory.
 *
 * At the step `start` nothing is changed. If a step is refused, the last good one is shown again,
 * and `onRefusal(refusal, step, lastGood)` hears of it. Until `commit`, undo or any other edit takes
 * it all back.
 */
export function beginLiveEdit(document, kind, command, { start, onRefusal }) {
    const { project } = document;
    const nothing = createEdit(project, kind).close();
    let edit = null;
    let patch = nothing;
    // Steps that have been taken back since the viewport last heard.
    let outdated = [];
    let [wanted, applied, lastGood] = [start, start, start];
    let isCommitted = false;
    let running = null;

    function closeEdit() {
        patch = edit?.close() ?? patch;
        edit = null;
    }

    function allChanges() {
        closeEdit();
        const joined = (field) => [patch, ...outdated].flatMap((step) => step[field]);
        return { ...patch, records: joined('records'), chunks: joined('chunks') };
    }

    function* takeBack() {
        closeEdit();
        const last = patch;
        outdated.push(last);
        patch = nothing;
        applied = null;
        yield* applyingPatch(project, last, 'before');
    }

    function* goTo(step) {
        yield* takeBack();
        edit = createEdit(project, kind);
        try {
            if (step !== start) yield* command(edit, step);
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            if (step === lastGood) lastGood = start;
            onRefusal(error, step, lastGood);
            if (step === wanted) wanted = lastGood;
            return;
        }
        yield* edit.prepareToClose();
        closeEdit();
        yield 1;
        handle.show();
        outdated = [];
        applied = lastGood = step;
    }

    function* catchUp() {
        try {
            while (applied !== wanted) yield* goTo(wanted);
            if (isCommitted) handle.finish();
        } catch (error) {
            handle.cancel();
            throw error;
        } finally {
            running = null;
        }
    }

    function wake() {
        if (running !== null || !handle.isOpen()) return running?.done;
        const started = (running = { job: catchUp() });
        started.done = runInSlices(started.job, { signal }).catch((error) => {
            if (!(error instanceof Refusal)) throw error;
        });
        return started.done;
    }

    function takeUnshown() {
        const { records, chunks } = allChanges();
        return { records, chunks, drafts: [] };
    }

    const handle = document.begin(kind, {
        tentative: true,
        edit: { close: allChanges, takeUnshown },
        onFlush: () => (isCommitted && running ? runToEnd(running.job) : handle.cancel()),
    });
    const signal = {
        get aborted() {
            return !handle.isOpen();
        },
    };

    return {
        /** Resolves once that step, or a later one, is shown. */
        async show(step) {
            wanted = step;
            await wake();
        },
        /** Makes the last step asked for one undo step. Resolves to whether it changed anything. */
        async commit() {
            isCommitted = true;
            await wake();
            return patch.chunks.length > 0;
        },
        cancel: handle.cancel,
    };
}
