import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { askToKeepStorage } from '../data/storage/platform';
import { projects } from '../data/storage/projects.js';
import { showDocument, useEditorStore } from '../data/store/editorStore.js';
import { showToast } from '../data/store/toastStore.js';
import { Refusal } from '../engine/Refusal.js';

const OPENING = { status: 'opening', progress: 0, problem: null };

const setSaveState = (saveState) => useEditorStore.setState({ saveState });

/** Shows an opened project in the editor store, until the returned function is called. */
function present(handle) {
    const hide = showDocument(handle.document);
    setSaveState(handle.saveState());
    if (handle.notice !== null) showToast(handle.notice);
    askToKeepStorage();
    const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') handle.flush();
    });
    return () => {
        subscription.remove();
        handle.close();
        hide();
    };
}

/**
 * Keeps a project open and saved while the caller is mounted. `status` is 'opening', 'open' or
 * 'failed', with a `problem` of `{ code, values }`. `save()` saves now, and gives whether all is
 * written; work that is not stays in memory and is retried, even after unmounting.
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
            return setState({ status: 'open', progress: 1, problem: null });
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

    const saveThumbnail = useCallback((png) => projects.saveThumbnail(projectId, png), [projectId]);
    const save = useCallback(async () => (await opened.current?.flush()) ?? true, []);
    return { ...state, saveThumbnail, save };
}
