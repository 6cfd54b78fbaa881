'worklet';

import { clamp, dot } from '../../../engine/vector.js';
import { cameraBasis, toScreen } from '../../../viewport/camera.js';
import { screenDirection } from './dragConstraint.js';

// An arm is an arrow that can be dragged: its `base` and `direction` on screen, at a constant size.

export const ARM_LENGTH = 76;
export const GRAB_RADIUS = 24;

/**
 * The arm along `step` from a point of the world, or null behind the eye. If it points at the viewer
 * it is drawn upward, and if straight away, downward.
 */
export function armAt(camera, size, point, step) {
    const base = toScreen(camera, size, point);
    if (base.depth <= 0) return null;
    const direction = screenDirection(camera, size, point, step);
    const isToward = direction.headOn && dot(step, cameraBasis(camera).back) > 0;
    return { base, direction: isToward ? { ...direction, y: -1 } : direction };
}

export function distanceToArm({ base, direction }, pointer) {
    const dx = pointer.x - base.x;
    const dy = pointer.y - base.y;
    const along = clamp(dx * direction.x + dy * direction.y, GRAB_RADIUS, ARM_LENGTH);
    return Math.hypot(dx - direction.x * along, dy - direction.y * along);
}
