import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { askToKeepStorage } from '../data/storage/platform';
import { projects } from '../data/storage/projects.js';
import { showDocument, useEditorStore } from '../data/store/editorStore.js';
import { showToast } from '../data/store/toastStore.js';
import { Refusal } from '../engine/Refusal.js';

const OPENING = { status: 'opening', progress: 0, problem: null, losses: [] };
const VERIFY_MS = 3000;

const setSaveState = (saveState) => useEditorStore.setState({ saveState });

/** Shows an opened project in the editor store, until the returned function is called. */
function present(handle) {
    const hide = showDocument(handle.document);
    setSaveState(handle.saveState());
    // Storage can be cleared at any moment, and tells no one.
    const watch = setInterval(handle.verify, VERIFY_MS);
    askToKeepStorage();
    const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') handle.flushAtOnce();
    });
    return () => {
        clearInterval(watch);
        subscription.remove();
        handle.close();
        hide();
    };
}

/**
 * Keeps a project open and saved while the caller is mounted. `status` is 'opening', 'open' or
 * 'failed', with a `problem` of `{ code, values }`; `losses` lists what damage has taken, likewise.
 * `save()` saves now, and gives whether all is written; work that is not stays in memory and is
 * retried, even after unmounting.
 */
export function useOpenProject(projectId) {
    const [state, setState] = useState(OPENING);
    const opened = useRef(null);

    useEffect(() => {
        const leaving = new AbortController();
        const { signal } = leaving;
        let dismiss = null;
        const onOpen = (handle) => {
            if (signal.aborted) return handle.close();
            opened.current = handle;
            dismiss = present(handle);
            // A force quit can cut the last step short, which is too slight to stop the artist for.
            const isSlight = handle.losses[0]?.code === 'projects.interrupted';
            if (isSlight) showToast(handle.losses[0].code);
            return setState({ ...OPENING, status: 'open', losses: isSlight ? [] : handle.losses });
        };
        const onFailure = (error) => {
            const { code, values } =
                error instanceof Refusal ? error : new Refusal('projects.unreadable');
            if (!signal.aborted)
                setState({ ...OPENING, status: 'failed', problem: { code, values } });
        };
        const onProgress = (progress) => setState({ ...OPENING, progress });
        const onSaveState = (saveState) => opened.current && setSaveState(saveState);
        projects.open(projectId, { signal, onProgress, onSaveState }).then(onOpen, onFailure);
        return () => {
            leaving.abort();
            opened.current = null;
            dismiss?.();
            setState(OPENING);
        };
    }, [projectId]);

    const saveThumbnail = useCallback(
        (thumbnail) => projects.saveThumbnail(projectId, thumbnail),
        [projectId],
    );
    const save = useCallback(async () => (await opened.current?.flush()) ?? true, []);
    const dismissLosses = () => setState({ ...state, losses: [] });
    return { ...state, dismissLosses, saveThumbnail, save };
}
