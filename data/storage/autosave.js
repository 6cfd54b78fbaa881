import {
    captureCheckpoint,
    prepareCheckpoint,
    collectGarbage,
    writeCheckpoint,
} from './checkpoint.js';
import { encodeStep } from './format/stepFile.js';
import { recordDetails, recordStep } from './journal.js';
import { createPacer } from './pacer.js';
import { createRetrier } from './retrier.js';

const QUIET_MS = 2000;

// Someone who never pauses still gets checkpoints, so that the journal stays short.
const STEPS_PER_CHECKPOINT = 200;

/**
 * Writes each step of a document as it is made, and a checkpoint once the edits pause.
 * `onChange` is called when `state()` or `hasUnwrittenSteps()` may have changed.
 */
export function startAutosave(document, context, onChange) {
    const { folder } = context;
    const retrier = createRetrier(onChange);
    const write = (kind, number, bytes) =>
        retrier.untilDone(() => folder.write(kind, number, bytes));
    let writtenStep = context.step;
    let journal = Promise.resolve();
    let checkpoints = Promise.resolve();
    let quietTimer = null;
    let isPutOff = false;

    const isCommitted = () => context.manifests[0].step === context.step;

    async function checkpoint() {
        if (isCommitted()) return;
        const pacer = createPacer();
        await prepareCheckpoint(context, pacer);
        isPutOff = document.openEdit() !== null;
        if (isPutOff) return;
        const captured = captureCheckpoint(context);
        await journal;
        await writeCheckpoint(context, captured, write, pacer);
        await collectGarbage(context, pacer);
    }

    // One that throws has left the packIndex half changed, so the chain rightly stays broken. The
    // journal goes on, and the next opening replays it.
    const queueCheckpoint = () => (checkpoints = checkpoints.then(checkpoint));

    function saveNow() {
        clearTimeout(quietTimer);
        quietTimer = null;
        onChange();
        return queueCheckpoint();
    }

    function append(step) {
        journal = journal.then(async () => {
            await retrier.untilDone(() => folder.write('step', step.number, encodeStep(step)));
            writtenStep = step.number;
            onChange();
        });
        if (step.number % STEPS_PER_CHECKPOINT === 0) isPutOff = true;
        clearTimeout(quietTimer);
        quietTimer = setTimeout(saveNow, QUIET_MS);
        onChange();
    }

    const unsubscribe = document.subscribe((event) => {
        if (event.type === 'draft') return;
        if (event.type !== 'cancel') append(recordStep(context, event));
        if (isPutOff) queueCheckpoint();
        isPutOff = false;
    });

    /** Finishes any open edit and saves. It resolves when that is done, however long it takes. */
    function save() {
        document.flush();
        retrier.retryNow();
        return saveNow().then(() => journal);
    }

    const hasUnwrittenSteps = () => writtenStep < context.step;

    return {
        save,
        /** The same, but gives false as soon as a write fails, and true otherwise. */
        flush: () => retrier.succeeds(save),
        setDetails: (details) => append(recordDetails(context, details)),
        isCommitted,
        hasUnwrittenSteps,
        state() {
            if (retrier.isFailing()) return 'failed';
            return quietTimer !== null || hasUnwrittenSteps() ? 'saving' : 'saved';
        },
        /** Writes nothing more, whatever is outstanding. */
        stop() {
            unsubscribe();
            clearTimeout(quietTimer);
            retrier.stop();
        },
    };
}
