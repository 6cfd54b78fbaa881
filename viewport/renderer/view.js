'worklet';

import { add, normalise, times } from '../../engine/vector.js';
import { cameraBasis, HALF_VIEW } from '../camera.js';

const NEAR_SHARE = 1 / 48;

/**
 * What one pass sees: the `part` (`{ x, y, width, height }`, from the top left) of a picture of
 * `size`, both in points, drawn with `density` pixels to a point.
 */
export function createView(camera, size, part, density) {
    const { eye, right, up, back } = cameraBasis(camera);
    const perPoint = (2 * HALF_VIEW) / size.height;
    const left = (part.x - size.width / 2) * perPoint;
    const top = (size.height / 2 - part.y) * perPoint;
    const halfWidth = (part.width * perPoint) / 2;
    const halfHeight = (part.height * perPoint) / 2;
    const middleX = left + halfWidth;
    const middleY = top - halfHeight;
    // The inward normal of the side at this tangent along an axis of the screen.
    const side = (axis, tangent, sign) => normalise(times(add(axis, times(back, tangent)), sign));
    const eyeCell = eye.map(Math.floor);
    // The key light turns with the camera, so two walls in view never look the same.
    const keyAngle = camera.yaw - 0.7;
    return {
        camera,
        eye,
        perPoint,
        density,
        sides: [
            side(right, left, 1),
            side(right, middleX + halfWidth, -1),
            side(up, middleY - halfHeight, 1),
            side(up, top, -1),
        ],
        uniforms: {
            uToCamera: [0, 1, 2].flatMap((axis) => [right[axis], up[axis], back[axis]]),
            uLens: [1 / halfWidth, 1 / halfHeight, -middleX / halfWidth, -middleY / halfHeight],
            uNear: camera.distance * NEAR_SHARE,
            uPixel: perPoint / density,
            uDensity: density,
            uHalfTarget: [(part.width * density) / 2, (part.height * density) / 2],
            uEyeCell: eyeCell,
            uEyeRest: eye.map((value, axis) => value - eyeCell[axis]),
            uKeyLight: [Math.sin(keyAngle), 0, Math.cos(keyAngle)],
        },
    };
}
