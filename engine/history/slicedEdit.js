import { runInSlices, runToEnd } from '../jobs.js';

/**
 * Runs the job `command(edit)` between frames, as one undo step, and gives its patch or null.
 * Undo takes it back meanwhile. Anything else that cannot wait has it run to its end at once.
 */
export async function runSlicedEdit(document, kind, command, onProgress) {
    let flushed = null;

    function onFlush() {
        try {
            flushed = { patch: runToEnd(job) };
        } catch (error) {
            flushed = { error };
        }
    }

    function* work() {
        try {
            yield* command(handle.edit);
            return handle.finish();
        } finally {
            handle.cancel();
        }
    }

    const handle = document.begin(kind, { tentative: true, onFlush });
    const job = work();
    const signal = {
        get aborted() {
            return !handle.isOpen();
        },
    };
    try {
        return await runInSlices(job, { signal, onProgress });
    } catch (error) {
        if (flushed === null || flushed.error) throw flushed?.error ?? error;
        return flushed.patch;
    }
}
