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

/** The texel under a point of the polygon. */
export function uvAt({ points: [a, b, c], uvs, normal }, point) {
    const whole = dot(cross(subtract(b, a), subtract(c, a)), normal);
    const towardB = dot(cross(subtract(point, a), subtract(c, a)), normal) / whole;
    const towardC = dot(cross(subtract(b, a), subtract(point, a)), normal) / whole;
    return uvs[0].map(
        (at, axis) => at + towardB * (uvs[1][axis] - at) + towardC * (uvs[2][axis] - at),
    );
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
        uvAt(quad, points[3]).every((value, axis) => Math.abs(value - uvs[3][axis]) < 1e-6)
    );
}

function facePolygons(offsets, cell, face, kind, inner) {
    const { points, uvs, triangles } = faceShapeOfOffsets(face, offsets);
    const low = times(cell, STEPS);
    const polygon = (indexes, normal, half) => ({
        cell,
        face,
        half,
        kind,
        inner,
        normal,
        unitNormal: normalise(normal),
        points: indexes.map((index) => add(low, points[index])),
        uvs: indexes.map((index) => uvs[index]),
    });
    if (triangles.length === 2) {
        const quad = polygon([0, 1, 2, 3], triangles[0].normal, 0);
        if (isOneQuad(quad)) return [quad];
    }
    return triangles.map((triangle, half) => polygon(triangle.corners, triangle.normal, half));
}

function blockPolygons(region, x, y, z) {
    const kind = region.kindAt(x, y, z);
    const polygons = [];
    if (kind === 0) return polygons;

    for (let face = 0; face < 6; face++) {
        const normal = FACE_NORMALS[face];
        const facing = region.kindAt(x + normal[0], y + normal[1], z + normal[2]);
        if (facing === kind) continue;
        const offsets = FACE_CORNERS[face].map((corner) =>
            region.offsetAt(...add([x, y, z], CORNER_STEPS[corner])),
        );
        polygons.push(...facePolygons(offsets, [x, y, z], face, kind, facing !== 0));
    }
    return polygons;
}

/**
 * Gives `polygonsOf(x, y, z)`, a block's exposed polygons. Those that are `inner` lie where glass
 * meets solid; the others make up the outside of the whole.
 */
export function createPolygonReader(region) {
    const known = new Map();
    return (x, y, z) => {
        const key = cornerKey(x, y, z);
        if (!known.has(key)) known.set(key, blockPolygons(region, x, y, z));
        return known.get(key);
    };
}
