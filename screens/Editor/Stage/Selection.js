import { useEditorStore } from '../../../data/store/editorStore.js';
import { boxCentre, worldBounds } from '../../../engine/project/bounds.js';
import { YELLOW } from '../tools/highlight.js';
import { shownSelection } from '../tools/select.js';
import GizmoArm from './GizmoArm.js';
import { useOutline } from './useOutline.js';

const LOOK = { colour: YELLOW, width: 2, onTop: true };

/** A yellow box round each selected object, and the gizmo that moves them. */
export default function Selection({ stage, movable }) {
    const { selection } = useEditorStore();
    const { project } = stage.document;
    useOutline(stage, selection, LOOK);

    const box = worldBounds(project, shownSelection(project, selection));
    if (!movable || box === null) return null;
    const centre = boxCentre(box);
    return [0, 1, 2].map((axis) => (
        <GizmoArm key={axis} stage={stage} centre={centre} axis={axis} />
    ));
}
