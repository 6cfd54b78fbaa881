'worklet';

import { alongAxis, clamp } from '../../../../engine/vector.js';
import { toScreen } from '../../../../viewport/camera.js';
import { screenDirection } from '../dragConstraint.js';

export const ARM_LENGTH = 76;
const GRAB_RADIUS = 24;

/** One arm of the move gizmo on screen, or null while it is behind the eye or points at it. */
export function gizmoArm(camera, size, centre, axis) {
    const base = toScreen(camera, size, centre);
    const direction = screenDirection(camera, size, centre, alongAxis(axis, 1));
    return base.depth <= 0 || direction.headOn ? null : { axis, base, direction };
}

function distanceToArm({ base, direction }, pointer) {
    const dx = pointer.x - base.x;
    const dy = pointer.y - base.y;
    const along = clamp(dx * direction.x + dy * direction.y, GRAB_RADIUS, ARM_LENGTH);
    return Math.hypot(dx - direction.x * along, dy - direction.y * along);
}

export function grabbedArm(camera, size, centre, pointer) {
    const near = [0, 1, 2]
        .map((axis) => gizmoArm(camera, size, centre, axis))
        .filter((arm) => arm !== null && distanceToArm(arm, pointer) <= GRAB_RADIUS);
    return near.sort((a, b) => distanceToArm(a, pointer) - distanceToArm(b, pointer))[0] ?? null;
}
