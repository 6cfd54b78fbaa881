import { useEffect } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { useViewStore } from '../../../data/store/viewStore.js';

function applyViewSettings({ document, scene, shared }) {
    const { orthographic, flatLight, solo } = useViewStore.getState();
    const soloId = solo ? useEditorStore.getState().activeObjectId : null;
    document.project.soloId = soloId;
    scene.setDisplay({ flatLight, solo: soloId });
    shared.camera.set({ ...shared.camera.get(), orthographic });
}

/** Keeps the camera, the scene and picking in step with the switches under Views. */
export function useViewSettings(stage) {
    const { orthographic, flatLight, solo } = useViewStore();
    const soloId = useEditorStore((state) => solo && state.activeObjectId);
    useEffect(() => applyViewSettings(stage), [stage, orthographic, flatLight, soloId]);
    useEffect(
        () => () => {
            useViewStore.setState({ solo: false });
            applyViewSettings(stage);
        },
        [stage],
    );
}
