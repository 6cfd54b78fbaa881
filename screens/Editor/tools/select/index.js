import { useEditorStore } from '../../../../data/store/editorStore.js';
import { shownObjects } from '../../../../engine/project/project.js';
import { selectGesture } from './gesture.js';
import MoveGizmo from './MoveGizmo.js';

export default {
    id: 'select',
    name: 'editor.tools.select',
    icon: 'select',
    hint: () => [
        useEditorStore.getState().selection.length > 0
            ? 'editor.hints.move'
            : 'editor.hints.select',
    ],
    targets: shownObjects,
    gesture: selectGesture,
    Overlay: MoveGizmo,
};
