'worklet';

import { cornerPosition, FACE_CORNERS, FACE_U, FACE_V, STEPS } from '../project/lattice.js';
import { cross, dot, subtract } from '../vector.js';

// The one rule for a pushed face's triangles and texture coordinates. Drawing, picking, painting
// and export all come here.

const FOLD_02 = [
    [0, 1, 2],
    [0, 2, 3],
];
const FOLD_13 = [
    [0, 1, 3],
    [1, 2, 3],
];
const WHOLE_TILE = [
    [0, 0],
    [STEPS, 0],
    [STEPS, STEPS],
    [0, STEPS],
];

function foldOutward(points) {
    const withArea = (fold) =>
        fold
            .map((corners) => {
                const [a, b, c] = corners.map((corner) => points[corner]);
                return { corners, normal: cross(subtract(b, a), subtract(c, a)) };
            })
            .filter(({ normal }) => dot(normal, normal) > 0);
    const [first, second, third, fourth] = points;
    const normal = cross(subtract(second, first), subtract(third, first));
    const height = dot(normal, subtract(fourth, first));
    if (height !== 0) return withArea(height < 0 ? FOLD_02 : FOLD_13);
    // In one plane, prefer the fold that keeps both triangles: it leaves no corner in mid-edge.
    const usual = withArea(FOLD_02);
    const other = withArea(FOLD_13);
    return other.length > usual.length ? other : usual;
}

function fitIntoTile(points, direction) {
    const start = direction[0] + direction[1] + direction[2] < 0 ? STEPS : 0;
    const values = points.map((point) => start + dot(point, direction));
    const low = Math.min(...values);
    const high = Math.max(...values);
    if (high - low > STEPS) return values.map((value) => ((value - low) * STEPS) / (high - low));
    const slide = low < 0 ? -low : Math.min(0, STEPS - high);
    return values.map((value) => value + slide);
}

/**
 * @typedef {object} FaceShape
 * @property {number[][]} points - Its four corners, in sixteenths from the cell's low corner.
 * @property {number[][]} uvs - Their texture coordinates, in texels.
 * @property {{ corners: number[], normal: number[] }[]} triangles - Those with area: three indexes
 *   into both lists, anticlockwise from outside, and a normal as long as twice the area.
 */

function shapeOfPoints(points, face) {
    const triangles = foldOutward(points);
    const steep = triangles.some(({ normal }) => {
        const outward = face & 1 ? -normal[face >> 1] : normal[face >> 1];
        return outward <= 0 || 4 * outward * outward < dot(normal, normal);
    });
    if (steep) return { points, uvs: WHOLE_TILE, triangles };
    const us = fitIntoTile(points, FACE_U[face]);
    const vs = fitIntoTile(points, FACE_V[face]);
    return { points, uvs: us.map((u, corner) => [u, vs[corner]]), triangles };
}

/** One FaceShape of the block whose `corners` a shape reader wrote. */
export const faceShape = (corners, face) =>
    shapeOfPoints(
        FACE_CORNERS[face].map((at) => [corners[at * 3], corners[at * 3 + 1], corners[at * 3 + 2]]),
        face,
    );

/** The same from the packed offsets of the face's own four corners, in the order of FACE_CORNERS. */
export const faceShapeOfOffsets = (face, offsets) =>
    shapeOfPoints(
        FACE_CORNERS[face].map((corner, at) => cornerPosition(corner, offsets[at])),
        face,
    );
