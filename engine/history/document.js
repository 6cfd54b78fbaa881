import { runInSlices, runToEnd } from '../jobs.js';
import { writeExtra } from '../project/extras.js';
import { createEdit } from './edit.js';
import { applyingPatch, applyPatch, isEmptyPatch, needsSlices } from './patch.js';

export const UNDO_LIMIT = 500;

const UNDO = { type: 'undo', side: 'before', step: -1 };
const REDO = { type: 'redo', side: 'after', step: 1 };

/**
 * @typedef {object} History
 * @property {Array<object | { load: () => Promise<object | null> }>} patches Oldest first. Storage
 *   may swap one for a stub, whose `load` gives the patch, or null if it cannot be read.
 * @property {number} cursor How many of them are applied.
 */

/** @returns {History} */
export const createHistory = () => ({ patches: [], cursor: 0 });

/** Records a patch that has been applied, in place of whatever could be redone. */
export function pushPatch(history, patch) {
    history.patches.splice(history.cursor, Infinity, patch);
    if (history.patches.length > UNDO_LIMIT) history.patches.shift();
    history.cursor = history.patches.length;
}

/**
 * An open project with its history. Every change passes through here, and listeners (saving,
 * meshing, the interface) hear of it after it is made:
 *
 *   { type: 'edit' | 'undo' | 'redo', patch }   a finished step
 *   { type: 'draft', records, drafts, chunks }  progress of an open edit
 *   { type: 'cancel', patch }                   an open edit was taken back, or came to nothing
 */
export function createDocument(project, history = createHistory()) {
    const listeners = new Set();
    const extrasListeners = new Set();
    let open = null;
    // The undos and redos that wait for a step to be read, as `{ last }`, a promise of the last.
    let queue = null;

    const announce = (event) => listeners.forEach((listener) => listener(event));

    function announceStep(type, patch) {
        project.updatedAt = Date.now();
        announce({ type, patch });
    }

    // A listener may begin another.
    function flushEdits() {
        while (open !== null) open.flush();
    }

    /** Ends the open edit, and drops queued undos and redos, for something that cannot wait. */
    function flush() {
        queue = null;
        flushEdits();
    }

    /** The same, but a long job may refuse. Call it before reading what the next edit builds on. */
    function overtake() {
        open?.onOvertake?.();
        flush();
    }

    /**
     * Starts an edit that lasts for a gesture. `show` draws its drafts and records so far; `finish`
     * makes it one undo step and `cancel` takes it back. Flushing finishes it, but cancels a
     * `tentative` one such as a preview, unless that has a `onFlush()` to bring it to its end.
     * `onOvertake()` runs before another edit begins, and may refuse it. An `edit` may be given,
     * which needs only `close` and `takeUnshown`: see liveEdit.js.
     */
    function begin(kind, { tentative = false, onFlush, onOvertake, edit: given } = {}) {
        overtake();
        const edit = given ?? createEdit(project, kind);
        const ending = (end) => () => {
            if (open !== handle) return null;
            open = null;
            return end(edit.close());
        };
        const takeBack = (patch) => {
            applyPatch(project, patch, 'before');
            announce({ type: 'cancel', patch });
            return null;
        };
        const handle = {
            edit,
            tentative,
            onOvertake,
            flush: onFlush ?? (() => (tentative ? handle.cancel() : handle.finish())),
            isOpen: () => open === handle,
            show: () => open === handle && announce({ type: 'draft', ...edit.takeUnshown() }),
            cancel: ending(takeBack),
            finish: ending((patch) => {
                if (isEmptyPatch(patch)) return takeBack(patch);
                pushPatch(history, patch);
                announceStep('edit', patch);
                return patch;
            }),
        };
        open = handle;
        return handle;
    }

    /**
     * Runs `command(edit)` as one undo step and gives its result. If it throws, nothing changes.
     */
    function run(kind, command) {
        const handle = begin(kind);
        try {
            const result = command(handle.edit);
            handle.finish();
            return result;
        } finally {
            handle.cancel();
        }
    }

    /** Gives `inspect(patch)` as it would be after `command(edit)`, unheard and with no change. */
    function dryRun(command, inspect) {
        const edit = createEdit(project, 'dryRun');
        let patch = null;
        try {
            command(edit);
            patch = edit.close();
            return inspect(patch);
        } finally {
            applyPatch(project, patch ?? edit.close(), 'before');
        }
    }

    const nextPatch = ({ step }) => history.patches[history.cursor + Math.min(0, step)];

    /** Meanwhile it stands as the open edit, so that nothing saves it or builds on it half done. */
    async function applyInSlices({ type, side, step }, patch) {
        function* work() {
            try {
                yield* applyingPatch(project, patch, side);
            } finally {
                open = null;
            }
            history.cursor += step;
            announceStep(type, patch);
        }
        const job = work();
        open = { tentative: false, flush: () => runToEnd(job) };
        await runInSlices(job);
        return true;
    }

    function apply(direction, patch) {
        if (!patch) return false;
        if (needsSlices(patch)) return applyInSlices(direction, patch);
        const { type, side, step } = direction;
        history.cursor += step;
        applyPatch(project, patch, side);
        announceStep(type, patch);
        return true;
    }

    function enqueue(direction) {
        const joined = (queue ??= { last: Promise.resolve() });
        const result = joined.last.then(async () => {
            const next = queue === joined ? nextPatch(direction) : null;
            const patch = next?.load ? await next.load() : next;
            if (queue !== joined) return false;
            if (joined.last === result) queue = null;
            return apply(direction, patch);
        });
        joined.last = result;
        return result;
    }

    /** Gives whether there was a step to take: as a promise, if it must be read first or is very large. */
    function travel(direction) {
        // Undo takes back a preview or an unfinished job, and leaves the step before it.
        if (direction === UNDO && open?.tentative) {
            open.cancel();
            return true;
        }
        // The job that is running will leave nothing to redo.
        if (open?.onOvertake) return false;
        flushEdits();
        const next = nextPatch(direction);
        return queue === null && !next?.load ? apply(direction, next) : enqueue(direction);
    }

    /** Keeps only the steps from `from` up to `to`, which lie either side of the cursor. */
    function trimHistory(from, to) {
        history.patches = history.patches.slice(from, to);
        history.cursor -= from;
        announce({ type: 'cancel', patch: createEdit(project, 'trim').close() });
    }

    /**
     * Replaces one of the project's extras (project/extras.js). It is saved, but is no undo step.
     */
    function setExtra(name, value) {
        if (project.extras[name] === value) return;
        writeExtra(project, name, value);
        extrasListeners.forEach((listener) => listener(name));
    }

    const subscribeTo = (set) => (listener) => {
        set.add(listener);
        return () => set.delete(listener);
    };

    return {
        project,
        history,
        begin,
        run,
        dryRun,
        flush,
        overtake,
        undo: () => travel(UNDO),
        redo: () => travel(REDO),
        trimHistory,
        setExtra,
        /** The edit in progress, or null. While there is one, the project holds unfinished work. */
        openEdit: () => open,
        subscribe: subscribeTo(listeners),
        /** The listener is given the name of each extra that is set. */
        subscribeExtras: subscribeTo(extrasListeners),
    };
}
