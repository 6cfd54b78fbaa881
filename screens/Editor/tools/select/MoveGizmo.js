import { useSelectStore } from '../../../../data/store/selectStore.js';
import { boxCentre } from '../../../../engine/project/bounds.js';
import { add } from '../../../../engine/vector.js';
import GizmoArm from '../../Stage/GizmoArm.js';

/** The arrows that move the selection, at the middle of its `box`. */
export default function MoveGizmo({ stage, box }) {
    const shift = useSelectStore((state) => state.shift);
    if (box === null) return null;
    const centre = add(boxCentre(box), shift ?? [0, 0, 0]);
    return [0, 1, 2].map((axis) => (
        <GizmoArm key={axis} stage={stage} centre={centre} axis={axis} />
    ));
}
