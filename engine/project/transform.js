'worklet';

import { add, dot, subtract, times } from '../vector.js';

function quarterTurn(vector, axis) {
    const turned = [vector[0], vector[1], vector[2]];
    turned[(axis + 1) % 3] = 0 - vector[(axis + 2) % 3];
    turned[(axis + 2) % 3] = vector[(axis + 1) % 3];
    return turned;
}

/**
 * Where an object's own x, y and z `axes` point in the world. It is scaled, then turned
 * anticlockwise about x, y and z in that order, all about its own origin, then moved.
 */
export function transformOf({ position, rotation, scale }) {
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
    return { axes, scale, position };
}

export const directionToWorld = ({ axes }, [x, y, z]) =>
    add(add(times(axes[0], x), times(axes[1], y)), times(axes[2], z));

export const directionToLocal = ({ axes }, direction) => axes.map((axis) => dot(axis, direction));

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
