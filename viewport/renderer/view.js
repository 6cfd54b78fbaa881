'worklet';

import { add, dot, length, subtract, times } from '../../engine/vector.js';
import { cameraBasis, HALF_VIEW } from '../camera.js';

/**
 * What one pass sees.
 *
 * @typedef {object} View
 * @property {number[]} eye - Shaders work in offsets from here.
 * @property {number[][]} sides - Four planes `[x, y, z, w]`; an offset is inside where
 *   `x, y, z` dotted with it, plus `w`, is positive.
 * @property {object} uniforms - Those of PROJECTION in shaders/common.js, and their kin.
 */

const NEAR_SHARE = 1 / 48;

/** The uniforms that put the eye at a point, with these rows as its axes. */
export function eyeUniforms(eye, right, up, back) {
    const cell = eye.map(Math.floor);
    return {
        uToCamera: [0, 1, 2].flatMap((axis) => [right[axis], up[axis], back[axis]]),
        uEyeCell: cell,
        uEyeRest: subtract(eye, cell),
    };
}

/** How far an orthographic view reaches each way from its target: past the model and the grid. */
function depthReach({ target, distance }, bounds) {
    if (bounds === null) return 4 * distance;
    const { min, max } = bounds;
    const furthest = target.map((at, axis) => Math.max(at - min[axis], max[axis] - at));
    return 4 * distance + 1.25 * length(furthest);
}

/** Perspective has no far plane. */
function depthMapOf({ orthographic, distance }, reach) {
    if (!orthographic) return [0.999999, -2 * distance * NEAR_SHARE, 1, 0];
    return [distance / reach, (-distance * distance) / reach, 0, distance];
}

/**
 * A camera's view of the `part` (`{ x, y, width, height }`, from the top left) of a picture of
 * `size`, both in points, drawn with `density` pixels to a point. `bounds` are the scene's.
 */
export function createView(camera, bounds, size, part, density) {
    const { eye, right, up, back } = cameraBasis(camera);
    const perPoint = (2 * HALF_VIEW) / size.height;
    const halfWidth = (part.width * perPoint) / 2;
    const halfHeight = (part.height * perPoint) / 2;
    const middleX = (part.x - size.width / 2) * perPoint + halfWidth;
    const middleY = (size.height / 2 - part.y) * perPoint - halfHeight;
    const reach = depthReach(camera, bounds);
    const depthMap = depthMapOf(camera, reach);
    // The side at this tangent along an axis of the screen.
    const side = (axis, tangent, sign) => [
        ...times(add(axis, times(back, tangent * depthMap[2])), sign),
        -sign * tangent * depthMap[3],
    ];
    const [width, height] = [part.width, part.height].map((points) =>
        Math.max(1, Math.round(points * density)),
    );
    return {
        camera,
        eye,
        back,
        reach,
        perPoint,
        density,
        width,
        height,
        pictureHeight: size.height * density,
        sides: [
            side(right, middleX - halfWidth, 1),
            side(right, middleX + halfWidth, -1),
            side(up, middleY - halfHeight, 1),
            side(up, middleY + halfHeight, -1),
        ],
        /** The pixel, from the bottom left, of a point in the world; null if it is behind the eye. */
        pixelOf(point) {
            const offset = subtract(point, eye);
            const w = depthMap[3] - dot(offset, back) * depthMap[2];
            if (w <= 0) return null;
            return [
                ((dot(offset, right) / w - middleX) / halfWidth + 1) * (width / 2),
                ((dot(offset, up) / w - middleY) / halfHeight + 1) * (height / 2),
            ];
        },
        uniforms: {
            ...eyeUniforms(eye, right, up, back),
            uLens: [1 / halfWidth, 1 / halfHeight, -middleX / halfWidth, -middleY / halfHeight],
            uDepthMap: depthMap,
            uNear: camera.distance * NEAR_SHARE,
            uPixel: perPoint / density,
            uDensity: density,
            uHalfTarget: [width / 2, height / 2],
        },
    };
}

/** Frustum culling: those of `items` whose `box`, grown by their `margin`, reaches into the view. */
export function inView({ eye, sides }, items) {
    const [eyeX, eyeY, eyeZ] = eye;
    const seen = [];
    for (let at = 0; at < items.length; at++) {
        const { box, margin } = items[at];
        const { min, max } = box;
        let side = 0;
        for (; side < 4; side++) {
            const plane = sides[side];
            const x = plane[0] * (plane[0] > 0 ? max[0] + margin - eyeX : min[0] - margin - eyeX);
            const y = plane[1] * (plane[1] > 0 ? max[1] + margin - eyeY : min[1] - margin - eyeY);
            const z = plane[2] * (plane[2] > 0 ? max[2] + margin - eyeZ : min[2] - margin - eyeZ);
            if (x + y + z + plane[3] < 0) break;
        }
        if (side === 4) seen.push(items[at]);
    }
    return seen;
}
