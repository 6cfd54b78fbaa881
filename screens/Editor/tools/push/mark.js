import { i18n } from '../../../../constants/index.js';
import { useFeedbackStore } from '../../../../data/store/feedbackStore.js';
import { latticePlane } from '../../../../engine/geometry/plane.js';
import { boundsOf } from '../../../../engine/geometry/planeBitset.js';
import { reachedCells } from '../../../../engine/sculpt/reach.js';
import { reachOutline } from '../../../../engine/sculpt/reachOutline.js';
import { clearHighlight, highlight } from '../highlight.js';
import { cellsBetween, cellUnder, startOnFace } from '../rectangle.js';
import { usePushSettings } from './settings.js';

// A held drag marks a rectangle of faces or a run of edges. The next drag from it moves just that.

export const MARK_LOOK = { colour: [0.45, 1, 0.4, 1], width: 4, onTop: true };

/** Whether an element is one of those marked. */
export function isMarked({ element: marked, reach: { min, max } }, element) {
    return (
        element?.objectId === marked.objectId &&
        element.sides.every((side, axis) => side === marked.sides[axis]) &&
        element.cell.every((at, axis) => at >= min[axis] && at < max[axis])
    );
}

/** The rest of a gesture that marks from the element of a hit. */
export function markGesture(stage, hit, element) {
    const { project } = stage.document;
    const { objectId, cell, sides } = element;
    const start = { ...startOnFace(project, hit), cell };
    const plane = latticePlane(start.axis);
    const freeAxes = [0, 1, 2].filter((axis) => sides[axis] === 0);
    let reach = null;

    function markTo(far) {
        const along = far.map((at, axis) => (sides[axis] === 0 ? at : cell[axis]));
        const { min, max } = boundsOf(
            reachedCells(project, element, cellsBetween(cell, along), plane),
        );
        reach = cellsBetween(
            [...plane.locate(min[0], min[1], cell[plane.axis])],
            [...plane.locate(max[0] - 1, max[1] - 1, cell[plane.axis])],
        );
        highlight(stage, { objectId, ...reachOutline(project, element, reach), ...MARK_LOOK });
        const lengths = freeAxes.map((axis) => reach.max[axis] - reach.min[axis]);
        const readout = i18n.t(`push.marked.${element.kind}`, {
            sides: lengths,
            count: lengths[0],
        });
        useFeedbackStore.setState({ readout });
    }

    markTo(cell);
    return {
        move(pointer) {
            const far = cellUnder(stage, start, pointer);
            if (far !== null) markTo(far);
        },
        release() {
            clearHighlight(stage);
            usePushSettings.setState({ mark: { element, reach } });
        },
        cancel: () => clearHighlight(stage),
    };
}
