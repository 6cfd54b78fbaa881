import { i18n } from '../../../constants/index.js';
import { useFeedbackStore } from '../../../data/store/feedbackStore.js';
import { boxBetween } from '../../../engine/project/bounds.js';
import { rayToLocal } from '../../../engine/project/transform.js';
import { add, times } from '../../../engine/vector.js';
import { boxLines, clearHighlight, highlight } from './highlight.js';

/** Where a ray meets the plane on which `axis` equals `level`, or null. */
export function meetPlane({ origin, direction }, axis, level) {
    const distance = (level - origin[axis]) / direction[axis];
    return distance > 0 && distance < Infinity ? add(origin, times(direction, distance)) : null;
}

const cellsBetween = (a, b) => {
    const { min, max } = boxBetween(a, b);
    return { min, max: add(max, [1, 1, 1]) };
};

export const highlightCell = (stage, { objectId, cell }, colour) =>
    highlight(stage, { objectId, lines: boxLines(cellsBetween(cell, cell)), colour });

/**
 * A tap covers the `start` cell, and a held drag a flat rectangle of cells from it. The pointer is
 * followed on the surface that was touched: the plane where the object's `axis` equals `level`.
 */
export function rectangleGesture(stage, start, colour, commit) {
    const { objectId, transform, cell, axis, level } = start;
    let box = cellsBetween(cell, cell);

    function show() {
        const sides = [0, 1, 2].filter((at) => at !== axis).map((at) => box.max[at] - box.min[at]);
        highlight(stage, { objectId, lines: boxLines(box), colour, width: 3, onTop: true });
        useFeedbackStore.setState({ readout: i18n.t('editor.readouts.area', { sides }) });
    }

    highlightCell(stage, start, colour);
    return {
        drags: 'held',
        hold: show,
        move(pointer) {
            const point = meetPlane(rayToLocal(transform, stage.ray(pointer)), axis, level);
            if (point === null) return;
            const reached = point.map((value, at) => (at === axis ? cell[at] : Math.floor(value)));
            box = cellsBetween(cell, reached);
            show();
        },
        release() {
            clearHighlight(stage);
            commit(box);
        },
        cancel: () => clearHighlight(stage),
    };
}
