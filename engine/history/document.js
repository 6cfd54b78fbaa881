import { createEdit } from './edit.js';
import { applyPatch, isEmptyPatch } from './patch.js';

export const UNDO_LIMIT = 500;

/** `patches` are oldest first, and the first `cursor` of them are applied. */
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
 *   { type: 'draft', records, drafts }          progress of an open edit
 *   { type: 'cancel', patch }                   an open edit was taken back, or came to nothing
 */
export function createDocument(project, history = createHistory()) {
    const listeners = new Set();
    let open = null;

    const announce = (event) => listeners.forEach((listener) => listener(event));

    function announceStep(type, patch) {
        project.updatedAt = Date.now();
        announce({ type, patch });
    }

    /** Ends the open edit for something that cannot wait, and any that a listener then begins. */
    function flush() {
        while (open !== null) open.flush();
    }

    /**
     * Starts an edit that lasts for a gesture. `show` draws its drafts and records so far; `finish`
     * makes it one undo step and `cancel` takes it back. Flushing finishes it, but cancels a
     * `tentative` one such as a preview, unless that has a `onFlush()` to bring it to its end.
     */
    function begin(kind, { tentative = false, onFlush } = {}) {
        flush();
        const edit = createEdit(project, kind);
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
            flush: onFlush ?? (() => (tentative ? handle.cancel() : handle.finish())),
            isOpen: () => open === handle,
            show: () => open === handle && announce({ type: 'draft', ...edit.takeFresh() }),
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

    /** Runs `command(edit)` as one undo step and gives its result. If it throws, nothing changes. */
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

    function travel(type, side, step) {
        // Undo takes back a preview or an unfinished job, and leaves the step before it.
        if (type === 'undo' && open?.tentative) {
            open.cancel();
            return true;
        }
        flush();
        const patch = history.patches[Math.min(history.cursor, history.cursor + step)];
        if (patch === undefined) return false;
        history.cursor += step;
        applyPatch(project, patch, side);
        announceStep(type, patch);
        return true;
    }

    return {
        project,
        history,
        begin,
        run,
        dryRun,
        flush,
        undo: () => travel('undo', 'before', -1),
        redo: () => travel('redo', 'after', 1),
        /** The edit in progress, or null. While there is one, the project holds unfinished work. */
        openEdit: () => open,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
