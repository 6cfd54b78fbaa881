import { cameraBasis } from '../../../../viewport/camera.js';

// The standard view looks along a diagonal, where X wins.
const X_BIAS = 0.05;

/** The level axis that runs most nearly across the screen, with the `sign` that goes right. */
export function axisAcross(camera) {
    const { right } = cameraBasis(camera);
    const axis = Math.abs(right[0]) + X_BIAS >= Math.abs(right[2]) ? 0 : 2;
    return { axis, sign: Math.sign(right[axis]) };
}
