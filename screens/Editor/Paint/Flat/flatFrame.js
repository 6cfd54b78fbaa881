import { unfold } from '../../../../engine/paint/index.js';
import { STEPS } from '../../../../engine/project/lattice.js';
import { clamp } from '../../../../engine/vector.js';

/**
 * The part of the flat canvas's plane that has been unfolded for a camera.
 *
 * @typedef {object} FlatFrame
 * @property {{ anchor: object, x: number, y: number }} pin - The face that the rest is unfolded
 *   round, and the point of the plane at its middle.
 * @property {object} unfolding
 * @property {number} left - With `top`, where its first cell lies in the plane.
 * @property {number} scale - The camera's.
 */

// The surface tears more with distance from the pin, so that stays this near the view's middle.
const PIN_REACH = 0.6;

/** The nearest camera to this one that has the pin within reach. */
export function cameraNear(pin, camera, { width, height }) {
    const near = (at, pinned, side) => {
        const reach = Math.max(STEPS / 2 + 1, (PIN_REACH * side) / 2 / camera.scale);
        return clamp(at, pinned - reach, pinned + reach);
    };
    const [x, y] = [near(camera.x, pin.x, width), near(camera.y, pin.y, height)];
    return x === camera.x && y === camera.y ? camera : { ...camera, x, y };
}

/** The frame's face that is nearest a point of the plane: its own pin, unless another is nearer. */
export function nearestPin({ pin, unfolding, left, top }, point) {
    const distanceTo = ({ x, y }) => Math.hypot(x - point.x, y - point.y);
    return unfolding
        .pins()
        .map(({ anchor, x, y }) => ({ anchor, x: x + left, y: y + top }))
        .reduce((best, other) => (distanceTo(other) < distanceTo(best) - 0.5 ? other : best), pin);
}

/** Gives a FlatFrame that covers the view, or null if the pin's face is gone. */
export function frameFor(project, pin, camera, size) {
    const spanOf = (middle, pinned, side) => [
        Math.floor(Math.min(pinned - STEPS / 2, middle - side / 2 / camera.scale)),
        Math.ceil(Math.max(pinned + STEPS / 2, middle + side / 2 / camera.scale)),
    ];
    const [left, right] = spanOf(camera.x, pin.x, size.width);
    const [top, bottom] = spanOf(camera.y, pin.y, size.height);
    const grid = { width: right - left, height: bottom - top, x: pin.x - left, y: pin.y - top };
    const unfolding = unfold(project, pin.anchor, grid);
    return unfolding && { pin, unfolding, left, top, scale: camera.scale };
}
