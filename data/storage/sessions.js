import { createDocument } from '../../engine/history/document.js';
import { startAutosave } from './autosave.js';
import { openFolder } from './folder.js';
import { loadProject } from './loadProject.js';

/**
 * Loads a project and keeps it saved. The session outlives its last user until all is written, so
 * that work which could not be saved is still there, and still being retried, after leaving it.
 */
export async function startSession(files, id, pacer, { onChange, onEnd }) {
    const { context, notice } = await loadProject(await openFolder(files, id), pacer);
    const document = createDocument(context.project, context.history);
    const listeners = new Set();
    let users = 0;
    let isEnded = false;
    let untoldNotice = notice;

    const autosave = startAutosave(document, context, () => {
        if (isEnded) return;
        onChange();
        listeners.forEach((listener) => listener(autosave.state()));
    });

    function end() {
        if (isEnded) return;
        isEnded = true;
        autosave.stop();
        onEnd();
    }

    function endIfDone() {
        if (users === 0 && autosave.isCommitted()) end();
    }

    function join(onSaveState) {
        const listener = (state) => onSaveState?.(state);
        const handle = {
            document,
            /** The string key of anything that opening found to be lost, or null. */
            notice: untoldNotice,
            saveState: autosave.state,
            flush: autosave.flush,
            /** Leaves the project. Gives whether all is written; if not, saving goes on. */
            close() {
                if (listeners.delete(listener)) users--;
                autosave.save().then(endIfDone);
                return autosave.flush();
            },
        };
        users++;
        untoldNotice = null;
        listeners.add(listener);
        return handle;
    }

    return { project: context.project, autosave, join, end, isInUse: () => users > 0 };
}
