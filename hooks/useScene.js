import { AppState } from 'react-native';

import { cacheFiles } from '../data/storage/files';
import { lockProject } from '../data/storage/platform';
import { useEditorStore } from '../data/store/editorStore.js';
import { showToast } from '../data/store/toastStore.js';
import { createScene } from '../viewport/scene/createScene.js';
import { meshInBackground } from '../viewport/worker/meshWorker';

const scenes = new WeakMap();

export const createAppScene = (document, onNotice = () => null) =>
    createScene(document, {
        mesh: meshInBackground,
        files: cacheFiles,
        lock: lockProject,
        onNotice,
    });

function openScene(document) {
    const scene = createAppScene(document, showToast);
    // A browser has no such event, and gives no subscription.
    const warnings = AppState.addEventListener('memoryWarning', scene.shedMemory);
    const unsubscribe = useEditorStore.subscribe((state) => {
        if (state.document === document) return;
        unsubscribe();
        warnings?.remove();
        scenes.delete(document);
        scene.dispose();
    });
    return scene;
}

function sceneOf(document) {
    if (!scenes.has(document)) scenes.set(document, openScene(document));
    return scenes.get(document);
}

/** The open document's scene, made on first use and disposed when the document closes. */
export const useScene = () => useEditorStore(({ document }) => document && sceneOf(document));
