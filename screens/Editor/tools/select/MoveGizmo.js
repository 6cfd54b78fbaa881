import { useEditorStore } from '../../../../data/store/editorStore.js';
import { boxCentre, worldBounds } from '../../../../engine/project/bounds.js';
import GizmoArm from '../../Stage/GizmoArm.js';
import SelectionOutline from '../../Stage/SelectionOutline.js';
import { shownSelection } from './gesture.js';

/** The selection, with the arrows that move it. */
export default function MoveGizmo({ stage }) {
    const { selection } = useEditorStore();
    const { project } = stage.document;
    const box = worldBounds(project, shownSelection(project, selection));
    return (
        <>
            <SelectionOutline stage={stage} />
            {box !== null &&
                [0, 1, 2].map((axis) => (
                    <GizmoArm key={axis} stage={stage} centre={boxCentre(box)} axis={axis} />
                ))}
        </>
    );
}
