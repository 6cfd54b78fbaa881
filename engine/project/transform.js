'worklet';

import { add, dot, subtract, times } from '../vector.js';

function quarterTurn(vector, axis) {
    const turned = [vector[0], vector[1], vector[2]];
    turned[(axis + 1) % 3] = 0 - vector[(axis + 2) % 3];
    turned[(axis + 2) % 3] = vector[(axis + 1) % 3];
    return turned;
}

/**
 * A scale, then a turn, then a move, all about the origin of the coordinates that it takes.
 *
 * @typedef {object} Transform
 * @property {number[][]} axes - Where x, y and z point afterwards. Never written to.
 * @property {number} scale
 * @property {number[]} position - Where the origin goes.
 */

// A rotation is Euler angles in quarter turns: anticlockwise about x, then y, then z.
const ROTATIONS = Array.from({ length: 64 }, (_, at) => [at & 3, (at >> 2) & 3, at >> 4]);

const AXES_BY_ROTATION = ROTATIONS.map((rotation) => {
    let axes = [
        [1, 0, 0],
        [0, 1, 0],
        [0, 0, 1],
    ];
    for (let axis = 0; axis < 3; axis++) {
        for (let turn = 0; turn < rotation[axis]; turn++) {
            axes = axes.map((vector) => quarterTurn(vector, axis));
        }
    }
    return axes;
});

/** @returns {Transform} From an object's own coordinates to the world's. */
export const transformOf = ({ position, rotation, scale }) => ({
    axes: AXES_BY_ROTATION[rotation[0] | (rotation[1] << 2) | (rotation[2] << 4)],
    scale,
    position,
});

/** The rotation that gives these axes, which must not reflect, by turns about the fewest axes. */
export function rotationOf(axes) {
    const axesUsed = (rotation) => rotation.filter((turns) => turns > 0).length;
    return ROTATIONS.filter((_, at) =>
        AXES_BY_ROTATION[at].every((axis, own) => dot(axis, axes[own]) > 0),
    ).sort((a, b) => axesUsed(a) - axesUsed(b))[0];
}

export const directionToWorld = ({ axes }, direction) => [
    axes[0][0] * direction[0] + axes[1][0] * direction[1] + axes[2][0] * direction[2],
    axes[0][1] * direction[0] + axes[1][1] * direction[1] + axes[2][1] * direction[2],
    axes[0][2] * direction[0] + axes[1][2] * direction[1] + axes[2][2] * direction[2],
];

export const directionToLocal = ({ axes }, direction) => axes.map((axis) => dot(axis, direction));

/** The object's own `axis` that runs along one of the world's, with the `sign` 1 if the same way. */
export function ownAxis({ axes }, worldAxis) {
    const axis = axes.findIndex((direction) => direction[worldAxis] !== 0);
    return { axis, sign: axes[axis][worldAxis] };
}

export const toWorld = (transform, point) =>
    add(transform.position, times(directionToWorld(transform, point), transform.scale));

export const toLocal = (transform, point) =>
    directionToLocal(transform, subtract(point, transform.position)).map(
        (value) => value / transform.scale,
    );

/** Distances along the new ray are in the object's own blocks. */
export const rayToLocal = (transform, { origin, direction }) => ({
    origin: toLocal(transform, origin),
    direction: directionToLocal(transform, direction),
});
