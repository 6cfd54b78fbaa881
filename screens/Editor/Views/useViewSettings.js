import { useEffect } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { showToast } from '../../../data/store/toastStore.js';
import { useViewStore } from '../../../data/store/viewStore.js';
import { volumeOf } from '../../../engine/project/project.js';

/** Whether a step made an object with blocks, such as a copy, which Solo would show alone. */
const addsBlocks = (project, { records }) =>
    records.some(
        ({ table, id, before }) =>
            table === 'objects' && before === null && volumeOf(project, id).chunks.size > 0,
    );

function followViewSettings({ document, scene, shared }) {
    const { project } = document;

    function apply() {
        const { orthographic, flatLight, solo } = useViewStore.getState();
        project.soloId = solo ? useEditorStore.getState().activeObjectId : null;
        scene.setDisplay({ flatLight, solo: project.soloId });
        shared.camera.set({ ...shared.camera.get(), orthographic });
    }

    apply();
    // Not an effect of rendering: the outlines that render with it ask what is in view.
    const stops = [
        useViewStore.subscribe(apply),
        useEditorStore.subscribe(({ activeObjectId }) => {
            if (useViewStore.getState().solo && activeObjectId !== project.soloId) apply();
        }),
        document.subscribe(({ type, patch }) => {
            if (type !== 'edit' || project.soloId === null || !addsBlocks(project, patch)) return;
            useViewStore.setState({ solo: false });
            showToast('views.soloEnded');
        }),
    ];
    return () => {
        useViewStore.setState({ solo: false });
        stops.forEach((stop) => stop());
    };
}

/** Keeps the camera, the scene and picking in step with the switches under Views. */
export const useViewSettings = (stage) => useEffect(() => followViewSettings(stage), [stage]);
