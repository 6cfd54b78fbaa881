import { selectObjects, useEditorStore } from '../../../data/store/editorStore.js';
import { showToast } from '../../../data/store/toastStore.js';
import { shownObjects, shownSolids } from '../../../engine/project/project.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import SelectionOutline from '../Stage/SelectionOutline.js';

// The chosen cutter is the selection, so that Select can move it straight afterwards.

const chosenCutter = ({ selection }) => (selection.length === 1 ? selection[0] : null);

function cut({ document }, cutterId, targetId) {
    const isCut = document.run('cut', (edit) => toggleCutTarget(edit, cutterId, targetId));
    const { objects } = document.project;
    showToast(isCut ? 'editor.cutMade' : 'editor.cutRemoved', {
        cutter: objects.get(cutterId).name,
        target: objects.get(targetId).name,
    });
}

export default {
    id: 'cut',
    name: 'editor.tools.cut',
    icon: 'cut',
    hint({ objects }) {
        const cutter = objects.get(chosenCutter(useEditorStore.getState()));
        return cutter ? ['editor.hints.cutTargets', { name: cutter.name }] : ['editor.hints.cut'];
    },
    enter: () => selectObjects([]),
    targets(project) {
        const cutterId = chosenCutter(useEditorStore.getState());
        if (cutterId === null) return shownObjects(project);
        return shownSolids(project).filter(({ id }) => id !== cutterId);
    },
    gesture: (stage, pointer, hit) => ({
        drags: 'never',
        release() {
            const cutterId = chosenCutter(useEditorStore.getState());
            if (hit && cutterId) cut(stage, cutterId, hit.objectId);
            else selectObjects(hit ? [hit.objectId] : []);
        },
    }),
    Overlay: SelectionOutline,
};
