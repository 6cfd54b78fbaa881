'worklet';

import { add, clamp, times } from '../../../engine/vector.js';
import { pointsPerBlock, toScreen } from '../../../viewport/camera.js';

// A drag constraint turns a drag into whole steps along a direction in the world.

// An axis that shows less of its length than this points at the viewer.
const HEAD_ON = 0.3;
const PROBE = 1e-3;
const LEAST_POINTS_PER_BLOCK = 3;

/** A drag of this many points shows which way it is going. */
export const CLEAR_DRAG = 10;
export const MOST_BLOCKS_DRAGGED = 1024;

/** A drag by whole blocks keeps pace with the pointer, unless they are too small to aim at. */
export const pointsPerBlockStep = (points) => Math.max(LEAST_POINTS_PER_BLOCK, points);

/** How `step`, a vector at `point`, runs on screen: unit `x` and `y`, and its length in `points`. */
export function screenDirection(camera, size, point, step) {
    const from = toScreen(camera, size, point);
    const to = toScreen(camera, size, add(point, times(step, PROBE)));
    const dx = (to.x - from.x) / PROBE;
    const dy = (to.y - from.y) / PROBE;
    const points = Math.hypot(dx, dy);
    const sideOn = pointsPerBlock(size, from.depth) * Math.hypot(step[0], step[1], step[2]);
    if (points < sideOn * HEAD_ON) return { x: 0, y: 1, points: sideOn, headOn: true };
    return { x: dx / points, y: dy / points, points, headOn: false };
}

/** A drag constraint whose dead zone keeps the first step for when the drag has become clear. */
export const constrain = (origin, direction, pointsPerStep, { start, least, most }) => ({
    origin,
    direction,
    pointsPerStep,
    start,
    least,
    most,
    deadZone: Math.max(0, CLEAR_DRAG - pointsPerStep / 2),
});

/** How far a pointer has gone along a drag constraint, in points. */
export const travelAlong = ({ origin, direction }, pointer) =>
    (pointer.x - origin.x) * direction.x + (pointer.y - origin.y) * direction.y;

/** A drag constraint is `{ origin, direction, pointsPerStep, start, least, most, deadZone? }`. */
export function stepAlong(constraint, pointer) {
    const { pointsPerStep, start, least, most, deadZone = 0 } = constraint;
    const travel = travelAlong(constraint, pointer);
    const steps = Math.round(Math.max(0, Math.abs(travel) - deadZone) / pointsPerStep);
    return clamp(start + Math.sign(travel) * steps, least, most);
}
