'worklet';

import { CORNER_STEPS, FACE_CORNERS, FACE_NORMALS, STEPS } from '../../project/lattice.js';
import { faceShapeOfOffsets } from '../../geometry/faceShape.js';
import { add, cross, dot, length, normalise, subtract, times } from '../../vector.js';
import { cornerKey } from '../neighbourhood.js';

// The surface before any effect, as flat convex polygons. Points are whole sixteenths from the
// chunk's origin, so every test on them is exact.

export const samePoint = (a, b) => a[0] === b[0] && a[1] === b[1] && a[2] === b[2];

const parallel = (a, b) =>
    a[1] * b[2] === a[2] * b[1] && a[2] * b[0] === a[0] * b[2] && a[0] * b[1] === a[1] * b[0];

export const sameDirection = (a, b) => parallel(a, b) && dot(a, b) > 0;

export const oppositeDirection = (a, b) => parallel(a, b) && dot(a, b) < 0;

export const liesBetween = (point, a, b) =>
    (a[0] - point[0]) * (b[0] - point[0]) +
        (a[1] - point[1]) * (b[1] - point[1]) +
        (a[2] - point[2]) * (b[2] - point[2]) <
        0 && parallel(subtract(a, point), subtract(b, point));

/** Gives the function from a point of a polygon to the texel under it. */
export function uvMapOf({ points: [a, b, c], uvs: [uvA, uvB, uvC], normal }) {
    const [toB, toC] = [subtract(b, a), subtract(c, a)];
    const whole = dot(cross(toB, toC), normal);
    const [bX, bY, bZ] = cross(toC, normal);
    const [cX, cY, cZ] = cross(normal, toB);
    return (x, y, z) => {
        const towardB = ((x - a[0]) * bX + (y - a[1]) * bY + (z - a[2]) * bZ) / whole;
        const towardC = ((x - a[0]) * cX + (y - a[1]) * cY + (z - a[2]) * cZ) / whole;
        return [
            uvA[0] + towardB * (uvB[0] - uvA[0]) + towardC * (uvC[0] - uvA[0]),
            uvA[1] + towardB * (uvB[1] - uvA[1]) + towardC * (uvC[1] - uvA[1]),
        ];
    };
}

/** The way from `origin` to a polygon's middle: in a triangle, the point furthest from its edges. */
export function centreFrom(origin, { points }) {
    let sum = [0, 0, 0];
    let total = 0;
    points.forEach((point, at) => {
        const weight =
            points.length === 3 ? length(subtract(points[(at + 1) % 3], points[(at + 2) % 3])) : 1;
        sum = add(sum, times(subtract(point, origin), weight));
        total += weight;
    });
    return times(sum, 1 / total);
}

/** Two triangles act as one polygon if together they are flat, convex and evenly painted. */
function isOneQuad(quad) {
    const { points, uvs, normal } = quad;
    const convex = points.every((point, at) => {
        const turn = cross(
            subtract(points[(at + 1) % 4], point),
            subtract(points[(at + 3) % 4], point),
        );
        return sameDirection(turn, normal);
    });
    return (
        convex &&
        uvMapOf(quad)(...points[3]).every((value, axis) => Math.abs(value - uvs[3][axis]) < 1e-6)
    );
}

/** A face's polygons on the cell 0,0,0. */
function localPolygons(face, offsets) {
    const { points, uvs, triangles } = faceShapeOfOffsets(face, offsets);
    const polygon = (indexes, normal, half) => ({
        half,
        normal,
        unitNormal: normalise(normal),
        points: indexes.map((index) => points[index]),
        uvs: indexes.map((index) => uvs[index]),
    });
    if (triangles.length === 2) {
        const quad = polygon([0, 1, 2, 3], triangles[0].normal, 0);
        if (isOneQuad(quad)) return [quad];
    }
    return triangles.map((triangle, half) => polygon(triangle.corners, triangle.normal, half));
}

const SQUARES = FACE_NORMALS.map((_, face) => localPolygons(face, [0, 0, 0, 0]));
const NONE = [];

/**
 * Gives `polygonsOf(x, y, z, face)`, the polygons of a face if it is exposed. Those that are `inner` lie
 * where glass meets solid; the others make up the outside of the whole.
 */
export function createPolygonReader({ kindAt, offsetAt, offsets: pushed }) {
    const known = new Map();
    return (x, y, z, face) => {
        const kind = kindAt(x, y, z);
        const out = FACE_NORMALS[face];
        const facing = kind && kindAt(x + out[0], y + out[1], z + out[2]);
        if (facing === kind) return NONE;
        const key = cornerKey(x, y, z) * 6 + face;
        if (known.has(key)) return known.get(key);
        const cell = [x, y, z];
        const low = times(cell, STEPS);
        const offsets =
            pushed.size === 0
                ? NONE
                : FACE_CORNERS[face].map((corner) => offsetAt(...add(cell, CORNER_STEPS[corner])));
        const local = offsets.some(Boolean) ? localPolygons(face, offsets) : SQUARES[face];
        const polygons = local.map(({ half, normal, unitNormal, points, uvs }) => ({
            cell,
            face,
            half,
            kind,
            inner: facing !== 0,
            normal,
            unitNormal,
            points: points.map((point) => add(low, point)),
            uvs,
        }));
        known.set(key, polygons);
        return polygons;
    };
}
