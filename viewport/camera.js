'worklet';

import { add, clamp, cross, dot, length, normalise, subtract, times } from '../engine/vector.js';

/**
 * Plain data, in world blocks and radians.
 *
 * @typedef {object} Camera
 * @property {number[]} target
 * @property {number} yaw - 0 looks from +z, and a quarter turn from +x.
 * @property {number} pitch - From -π/2, straight below, to π/2.
 * @property {number} distance - From the target to the eye.
 * @property {boolean} [orthographic] - Shows everything, behind the eye too, at the scale that the
 *   target has in perspective.
 */

// A `size` is the viewport's `{ width, height }`, and screen points run from its top left.

/** The tangent of half the vertical field of view. */
export const HALF_VIEW = Math.tan(Math.PI / 12);

const MAX_PITCH = Math.PI / 2;
// An orthographic ray starts this far back, outside any model.
const ORTHOGRAPHIC_STANDOFF = 2 ** 24;
const DISTANCE_RANGE = [0.25, 2 ** 24];
const ORBIT_RADIANS_PER_POINT = 0.008;
const FRAMED_SHARE = { height: 2 / 3, width: 0.55 };
const LEAST_FRAMED_DISTANCE = 9;

export const EMPTY_VIEW = {
    target: [0.5, 0, 0.5],
    yaw: Math.PI / 4,
    pitch: Math.PI / 6,
    distance: 22,
};

// The cosine of a quarter turn is not quite 0, and a side view should run exactly along an axis.
const exact = (vector) => vector.map((value) => (Math.abs(value) < 1e-12 ? 0 : value));

export function cameraBasis({ target, yaw, pitch, distance }) {
    const level = Math.cos(pitch);
    const back = exact([Math.sin(yaw) * level, Math.sin(pitch), Math.cos(yaw) * level]);
    const right = exact([Math.cos(yaw), 0, -Math.sin(yaw)]);
    return { eye: add(target, times(back, distance)), right, up: exact(cross(back, right)), back };
}

/** Screen points to a block, at a depth in front of the eye. */
export const pointsPerBlock = (size, depth) => size.height / (2 * HALF_VIEW * depth);

/** `depth` is the one that sets its scale, so it is the same for all points if orthographic. */
export function toScreen(camera, size, point) {
    const { eye, right, up, back } = cameraBasis(camera);
    const offset = subtract(point, eye);
    const depth = camera.orthographic ? camera.distance : -dot(offset, back);
    const zoom = pointsPerBlock(size, depth);
    return {
        x: size.width / 2 + dot(offset, right) * zoom,
        y: size.height / 2 - dot(offset, up) * zoom,
        depth,
    };
}

export function rayThrough(camera, size, { x, y }) {
    const { eye, right, up, back } = cameraBasis(camera);
    const zoom = pointsPerBlock(size, camera.orthographic ? camera.distance : 1);
    const across = times(right, (x - size.width / 2) / zoom);
    const upward = times(up, (size.height / 2 - y) / zoom);
    const aside = add(across, upward);
    if (!camera.orthographic) return { origin: eye, direction: normalise(subtract(aside, back)) };
    const origin = add(add(eye, aside), times(back, ORTHOGRAPHIC_STANDOFF));
    return { origin, direction: subtract([0, 0, 0], back) };
}

/** Turns the camera to these angles about `pivot`, which keeps its place on screen. */
export function turnAbout(camera, pivot, yaw, pitch) {
    const turned = { ...camera, yaw, pitch };
    const from = cameraBasis(camera);
    const to = cameraBasis(turned);
    const arm = subtract(camera.target, pivot);
    const target = ['right', 'up', 'back'].reduce(
        (sum, axis) => add(sum, times(to[axis], dot(arm, from[axis]))),
        pivot,
    );
    return { ...turned, target };
}

/** The turn for a drag of `dx`, `dy`. */
export function orbit(camera, pivot, dx, dy) {
    const pitch = clamp(camera.pitch + dy * ORBIT_RADIANS_PER_POINT, -MAX_PITCH, MAX_PITCH);
    return turnAbout(camera, pivot, camera.yaw - dx * ORBIT_RADIANS_PER_POINT, pitch);
}

export function pan(camera, size, dx, dy) {
    const { right, up } = cameraBasis(camera);
    const zoom = pointsPerBlock(size, camera.distance);
    const shift = add(times(right, -dx / zoom), times(up, dy / zoom));
    return { ...camera, target: add(camera.target, shift) };
}

/** Magnifies by `factor`, keeping what is under the screen point `focus` there. */
export function zoom(camera, size, focus, factor) {
    const dx = focus.x - size.width / 2;
    const dy = focus.y - size.height / 2;
    const distance = clamp(camera.distance / factor, DISTANCE_RANGE[0], DISTANCE_RANGE[1]);
    return pan({ ...pan(camera, size, -dx, -dy), distance }, size, dx, dy);
}

/** The same view with its target as deep as `point`, so that pans and zooms keep pace with it. */
export function focusAt(camera, point) {
    const { eye, back } = cameraBasis(camera);
    const depth = dot(subtract(eye, point), back);
    if (camera.orthographic) return { ...camera, target: subtract(eye, times(back, depth)) };
    const distance = Math.max(DISTANCE_RANGE[0], depth);
    return { ...camera, distance, target: subtract(eye, times(back, distance)) };
}

/**
 * The view of a box, or of an empty ground cell for null. `from` may give any of a camera's `yaw`,
 * `pitch` and `orthographic`, in place of the standard view's. It comes no nearer than suits a
 * block of `blockSize`.
 */
export function frame(box, size, from, blockSize = 1) {
    const view = { ...EMPTY_VIEW, ...from, target: EMPTY_VIEW.target };
    if (box === null) return { ...view, distance: EMPTY_VIEW.distance };
    const half = times(subtract(box.max, box.min), 0.5);
    const { right, up } = cameraBasis(view);
    const reach = (direction) => dot(half, direction.map(Math.abs));
    const halfHeight = Math.max(
        reach(up) / FRAMED_SHARE.height,
        (reach(right) * size.height) / size.width / FRAMED_SHARE.width,
    );
    const clearance = view.orthographic ? 0 : length(half) * 1.5;
    const distance = Math.max(halfHeight / HALF_VIEW, clearance, LEAST_FRAMED_DISTANCE * blockSize);
    return { ...view, target: add(box.min, half), distance };
}
