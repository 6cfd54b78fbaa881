import { alongAxis } from '../../../../engine/vector.js';
import { armAt, distanceToArm, GRAB_RADIUS } from '../arms.js';

/** The arm of the move gizmo under the pointer, with its `axis`, or null. */
export function grabbedArm(camera, size, centre, pointer) {
    const near = [0, 1, 2].flatMap((axis) => {
        const arm = armAt(camera, size, centre, alongAxis(axis, 1));
        const isNear = arm && !arm.direction.headOn && distanceToArm(arm, pointer) <= GRAB_RADIUS;
        return isNear ? { ...arm, axis } : [];
    });
    return near.sort((a, b) => distanceToArm(a, pointer) - distanceToArm(b, pointer))[0] ?? null;
}
