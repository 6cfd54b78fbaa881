import { useSelectStore } from '../../../../data/store/selectStore.js';
import { boxCentre } from '../../../../engine/project/bounds.js';
import { add, alongAxis } from '../../../../engine/vector.js';
import Arrow from '../../Stage/Arrow.js';

const AXIS_INKS = ['#ff6b5e', '#7be36a', '#6aa8ff'];

/** The arrows that move the selection, at the middle of its `box`. */
export default function MoveGizmo({ stage, box }) {
    const shift = useSelectStore((state) => state.shift);
    if (box === null) return null;
    const centre = add(boxCentre(box), shift ?? [0, 0, 0]);
    return [0, 1, 2].map((axis) => (
        <Arrow
            hidesHeadOn
            key={axis}
            stage={stage}
            point={centre}
            step={alongAxis(axis, 1)}
            ink={AXIS_INKS[axis]}
            testID={`gizmo-${'xyz'[axis]}`}
        />
    ));
}
