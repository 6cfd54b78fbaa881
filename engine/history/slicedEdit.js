import { END_OF_SLICE, runInSlices, startSlice } from '../jobs.js';
import { Refusal } from '../Refusal.js';

const endings = new WeakMap();

/** Resolves once the document's sliced edit, if it has one, is over. */
export const slicedEditEnded = async (document) => endings.get(document);

/**
 * Runs the job `command(edit)` between frames, as one undo step, and gives its patch or null. Undo
 * takes it back meanwhile. Another edit is refused, unless one more slice finishes this one. A
 * flush, which cannot wait, has it run to its end at once. Unless it is taken back, `onDone` is given
 * the job's result before any other edit can begin.
 */
export function runSlicedEdit(document, kind, command, { onProgress, onDone } = {}) {
    let job;
    let hurried = null;
    let isLong = false;

    function runUntil(isOver) {
        try {
            let step = job.next();
            while (!step.done && !isOver()) step = job.next();
            if (step.done) hurried = { patch: step.value };
        } catch (error) {
            hurried = { error };
        }
    }

    function onOvertake() {
        runUntil(startSlice());
        if (hurried === null) throw new Refusal('common.busy');
    }

    function* work(handle) {
        try {
            const result = yield* command(handle.edit);
            yield* handle.edit.prepareToClose();
            // All who hear of a large step have much to do at once.
            if (isLong) yield END_OF_SLICE;
            const patch = handle.finish();
            onDone?.(result);
            return patch;
        } finally {
            handle.cancel();
        }
    }

    async function run() {
        const onFlush = () => runUntil(() => false);
        const handle = document.begin(kind, { tentative: true, onFlush, onOvertake });
        job = work(handle);
        const signal = {
            get aborted() {
                return !handle.isOpen();
            },
        };
        try {
            const sliced = runInSlices(job, { signal, onProgress });
            isLong = true;
            return await sliced;
        } catch (error) {
            if (hurried === null || hurried.error) throw hurried?.error ?? error;
            return hurried.patch;
        }
    }

    const done = run();
    if (job !== undefined)
        endings.set(
            document,
            done.then(
                () => null,
                () => null,
            ),
        );
    return done;
}
