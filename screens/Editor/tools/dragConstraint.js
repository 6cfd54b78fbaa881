'worklet';

import { add, clamp, times } from '../../../engine/vector.js';
import { pointsPerBlock, toScreen } from '../../../viewport/camera.js';

// A drag constraint turns a drag into whole steps along a direction in the world.

// An axis that shows less of its length than this points at the viewer.
const HEAD_ON = 0.3;
const PROBE = 1e-3;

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

/** A drag constraint is `{ origin, direction, pointsPerStep, start, least, most }`. */
export function stepAlong({ origin, direction, pointsPerStep, start, least, most }, pointer) {
    const travel = (pointer.x - origin.x) * direction.x + (pointer.y - origin.y) * direction.y;
    return clamp(start + Math.round(travel / pointsPerStep), least, most);
}
