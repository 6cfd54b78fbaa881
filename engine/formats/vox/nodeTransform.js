import { check } from './cursor.js';

// A transform sends a point p to `signs[a] * p[columns[a]] + shift[a]` on each axis a. That covers
// the format's 48 rotations, half of which mirror.

const AXES = [0, 1, 2];

/** From the format's Z-up axes to ours: (x, z, -y). A bare swap would mirror the model. */
export const TO_Y_UP = { columns: [0, 2, 1], signs: [1, 1, -1], shift: [0, 0, 0] };

export const transformPoint = ({ columns, signs, shift }, point) =>
    AXES.map((axis) => signs[axis] * point[columns[axis]] + shift[axis]);

export const compose = (parent, child) => ({
    columns: parent.columns.map((column) => child.columns[column]),
    signs: parent.columns.map((column, axis) => parent.signs[axis] * child.signs[column]),
    shift: transformPoint(parent, child.shift),
});

/** The transform that a transform node's keyframe gives. */
export function keyframeTransform({ _r = '4', _t = '0 0 0' } = {}) {
    const bits = Number(_r);
    const first = bits & 3;
    const second = (bits >> 2) & 3;
    const shift = _t.trim().split(/\s+/).map(Number);
    check(Number.isInteger(bits) && first < 3 && second < 3 && first !== second);
    check(shift.length === 3 && shift.every(Number.isFinite));
    return {
        columns: [first, second, 3 - first - second],
        signs: AXES.map((axis) => (bits & (16 << axis) ? -1 : 1)),
        shift,
    };
}
