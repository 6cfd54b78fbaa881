'worklet';

import { FACE_CORNERS, FACE_U, FACE_V, offsetAlong, STEPS } from '../project/lattice.js';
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
 * One face of the block whose `corners` a shape reader wrote, as `{ points, uvs, triangles }`.
 * The four points are in sixteenths from the cell's low corner and the four uvs in texels. Each
 * triangle is `{ corners, normal }`: three indexes into both, anticlockwise from outside, and a
 * normal as long as twice its area. Triangles with no area are left out.
 */
export function faceShape(corners, face) {
    const points = FACE_CORNERS[face].map((corner) => [
        corners[corner * 3],
        corners[corner * 3 + 1],
        corners[corner * 3 + 2],
    ]);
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

/** The same from the packed offsets of the face's own four corners, in the order of FACE_CORNERS. */
export function faceShapeOfOffsets(face, offsets) {
    const corners = new Array(24).fill(0);
    FACE_CORNERS[face].forEach((corner, at) => {
        for (let axis = 0; axis < 3; axis++) {
            corners[corner * 3 + axis] =
                ((corner >> axis) & 1) * STEPS + offsetAlong(offsets[at], axis);
        }
    });
    return faceShape(corners, face);
}
