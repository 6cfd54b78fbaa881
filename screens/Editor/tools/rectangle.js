import { i18n } from '../../../constants/index.js';
import { useFeedbackStore } from '../../../data/store/feedbackStore.js';
import { boxBetween } from '../../../engine/project/bounds.js';
import { rayToLocal, toLocal, toWorld, transformOf } from '../../../engine/project/transform.js';
import { add, times } from '../../../engine/vector.js';
import { boxLines, clearHighlight, highlight } from './highlight.js';

/** Where a ray meets the plane on which `axis` equals `level`, or null. */
export function meetPlane({ origin, direction }, axis, level) {
    const distance = (level - origin[axis]) / direction[axis];
    return distance > 0 && distance < Infinity ? add(origin, times(direction, distance)) : null;
}

export const cellsBetween = (a, b) => {
    const { min, max } = boxBetween(a, b);
    return { min, max: add(max, [1, 1, 1]) };
};

export const highlightCell = (stage, { objectId, cell }, colour) =>
    highlight(stage, { objectId, lines: boxLines(cellsBetween(cell, cell)), colour });

/**
 * Where a rectangle of cells begins. The pointer is followed on the surface that was touched: the
 * plane where the object's `axis` equals `level`.
 *
 * @typedef {object} RectangleStart
 * @property {string} objectId
 * @property {object} transform
 * @property {number[]} cell
 * @property {number} axis
 * @property {number} level
 * @property {number} sign - The way along the axis in which a box would grow from it.
 * @property {number} [lowest] - A height in the world that it stays above.
 */

/** The RectangleStart at the block of a hit. */
export const startOnFace = (project, { objectId, cell, face, local }) => ({
    objectId,
    transform: transformOf(project.objects.get(objectId)),
    cell,
    axis: face >> 1,
    level: local[face >> 1],
    sign: face & 1 ? 1 : -1,
});

/** The cell under the pointer in the plane of a RectangleStart, or null. */
export function cellUnder(stage, { transform, cell, axis, level, lowest = -Infinity }, pointer) {
    const point = meetPlane(rayToLocal(transform, stage.ray(pointer)), axis, level);
    if (point === null) return null;
    const [x, y, z] = toWorld(transform, point);
    return (y < lowest ? toLocal(transform, [x, lowest, z]) : point).map((value, at) =>
        at === axis ? cell[at] : Math.floor(value),
    );
}

/** A tap covers the `start` cell, and a held drag a flat rectangle of cells from it. */
export function rectangleGesture(stage, start, colour, commit) {
    const { objectId, cell, axis } = start;
    let isHeld = false;
    let box = cellsBetween(cell, cell);

    function show() {
        isHeld = true;
        const sides = [0, 1, 2].filter((at) => at !== axis).map((at) => box.max[at] - box.min[at]);
        highlight(stage, { objectId, lines: boxLines(box), colour, width: 3, onTop: true });
        useFeedbackStore.setState({ readout: i18n.t('editor.readouts.area', { sides }) });
    }

    highlightCell(stage, start, colour);
    return {
        drags: 'held',
        hold: show,
        move(pointer) {
            const reached = cellUnder(stage, start, pointer);
            if (reached === null) return;
            box = cellsBetween(cell, reached);
            show();
        },
        release() {
            clearHighlight(stage);
            commit(box, isHeld);
        },
        cancel: () => clearHighlight(stage),
    };
}
