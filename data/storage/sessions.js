import { createDocument } from '../../engine/history/document.js';
import { startAutosave } from './autosave.js';
import { cutHistoryAt } from './storedHistory.js';

/**
 * Keeps a loaded project (see loadProject.js) saved. The session outlives its last user until all
 * is written, so that work which could not be saved is still there, and still being retried.
 */
export function startSession(loaded, { onChange, onNotice, onEnd }) {
    const { context } = loaded;
    const document = createDocument(context.project, context.history);
    const listeners = new Set();
    let wasLeft = false;
    let isEnded = false;
    let untoldLosses = loaded.losses;

    const autosave = startAutosave(document, loaded, {
        onNotice,
        onChange() {
            if (isEnded) return;
            onChange(autosave.state());
            listeners.forEach((listener) => listener(autosave.state()));
            if (wasLeft && listeners.size === 0 && autosave.isIdle()) end();
        },
    });

    if (loaded.recovery) {
        document.begin('recovery', { edit: { close: () => loaded.recovery } }).finish();
    }

    context.onUnloadable = (stub, error) => {
        if (error) onNotice(error.code ?? 'projects.unreadable');
        else if (cutHistoryAt(document, (item) => item === stub))
            onNotice('projects.historyDamaged');
    };

    function end() {
        if (isEnded) return;
        isEnded = true;
        autosave.stop();
        onEnd();
    }

    function join(onSaveState) {
        const listener = (state) => onSaveState?.(state);
        const handle = {
            document,
            /** What opening found to be missing, as `{ code, values }`. */
            losses: untoldLosses,
            saveState: autosave.state,
            flush: autosave.flush,
            /** The same without resting, for when the app goes to the background. */
            flushAtOnce: autosave.flushAtOnce,
            verify: autosave.verify,
            /** Leaves the project. Gives whether all is written; if not, saving goes on. */
            close() {
                document.flush();
                listeners.delete(listener);
                wasLeft = true;
                return autosave.flush();
            },
        };
        listeners.add(listener);
        // What was recovered is then committed soon.
        if (untoldLosses.length > 0) autosave.logIndependents();
        untoldLosses = [];
        return handle;
    }

    return { project: context.project, autosave, join, end, isInUse: () => listeners.size > 0 };
}
