import { cutShape } from '../../project/shape.js';
import { localFrame } from '../localFrame.js';
import { isClosedUp, topBeside, W } from './columns.js';

/** Of the two axes across an edge, the one that is not `axis`. */
export const otherAxis = ({ sides }, axis) => 3 - axis - sides.indexOf(0);

/** The frame at an edge whose w runs in along `axis`, u in along the other, and t along the edge. */
export function edgeFrame(shape, element, axis) {
    const { cell, sides } = element;
    const across = otherAxis(element, axis);
    const axes = [across, sides.indexOf(0), axis];
    return localFrame(shape, cell, axes, [-sides[across], 1, -sides[axis]]);
}

/** Whether an edge has been pushed a whole block along `axis`, as each step of a slope has. */
export function isOnSlope(project, element, axis) {
    const frame = edgeFrame(cutShape(project, element.objectId), element, axis);
    return [0, 1].every((t) => isClosedUp(frame, 0, t, 0));
}

/** The lowest edge of the slope that an edge is a step of, with its `eaveAxis`; or else that edge. */
export function eaveOf(project, element) {
    const axis = [0, 1, 2].find((at) => element.sides[at] && isOnSlope(project, element, at));
    if (axis === undefined) return element;
    const frame = edgeFrame(cutShape(project, element.objectId), element, axis);
    const drop = (u, top, t) => frame.shift(u, t, top, W) - frame.shift(u + 1, t, top, W);
    for (let u = 0, top = 0; ; u--) {
        const next = topBeside(frame, { u, t: 0, top }, -1, 0);
        if (next === null || drop(u - 1, next, 0) + drop(u - 1, next, 1) <= 0) {
            return { ...element, cell: frame.cell(u, 0, top), eaveAxis: axis };
        }
        top = next;
    }
}
