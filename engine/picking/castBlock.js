import { CORNER_STEPS, FACE_NORMALS, FACE_U, FACE_V, STEPS } from '../project/lattice.js';
import { readOffsets } from '../geometry/blockOffsets.js';
import { faceShape } from '../geometry/faceShape.js';
import { clamp, cross, dot, subtract } from '../vector.js';
import { rayBox } from './rayBox.js';

// A cast is `{ ray, shape, chunks, nearest }` in one object's coordinates. `nearest` is the best hit so
// far, `{ distance, cell, face, uv, normal }`, or only the distance to beat.

/** Faces overlap by this much, so that no ray slips through a seam. */
export const SEAM = 1e-7;

const offsets = new Int32Array(8);
const corners = new Int8Array(24);
const hullMin = [0, 0, 0];
const hullMax = [0, 0, 0];

function isExposed(shape, x, y, z, face) {
    const step = FACE_NORMALS[face];
    return shape.kind(x + step[0], y + step[1], z + step[2]) !== shape.kind(x, y, z);
}

function texelAlong(point, direction) {
    const start = direction[0] + direction[1] + direction[2] < 0 ? 1 : 0;
    return clamp(start + dot(point, direction), 0, 1) * STEPS;
}

export function castCube(cast, x, y, z) {
    const { origin, direction } = cast.ray;
    const fromX = origin[0] - x;
    const fromY = origin[1] - y;
    const fromZ = origin[2] - z;
    for (let axis = 0; axis < 3; axis++) {
        const speed = direction[axis];
        const from = axis === 0 ? fromX : axis === 1 ? fromY : fromZ;
        const distance = ((speed < 0 ? 1 : 0) - from) / speed;
        if (!(distance >= 0 && distance < cast.nearest.distance)) continue;
        const atX = fromX + direction[0] * distance;
        const atY = fromY + direction[1] * distance;
        const atZ = fromZ + direction[2] * distance;
        if (atX < -SEAM || atY < -SEAM || atZ < -SEAM) continue;
        if (atX > 1 + SEAM || atY > 1 + SEAM || atZ > 1 + SEAM) continue;
        const face = axis * 2 + (speed < 0 ? 0 : 1);
        if (!isExposed(cast.shape, x, y, z, face)) continue;
        const point = [atX, atY, atZ];
        const uv = [texelAlong(point, FACE_U[face]), texelAlong(point, FACE_V[face])];
        cast.nearest = { distance, cell: [x, y, z], face, uv, normal: FACE_NORMALS[face] };
    }
}

/** Möller–Trumbore intersection with each of a face's triangles that faces the ray. */
function castFace(cast, from, cell, face) {
    const { direction } = cast.ray;
    const { points, uvs, triangles } = faceShape(corners, face);
    for (let at = 0; at < triangles.length; at++) {
        const { corners: used, normal } = triangles[at];
        const facing = dot(normal, direction);
        if (facing >= 0) continue;
        const first = points[used[0]];
        const toFirst = subtract(first, from);
        const distance = dot(normal, toFirst) / facing / STEPS;
        if (distance < 0 || distance >= cast.nearest.distance) continue;
        const across = cross(toFirst, direction);
        const second = dot(across, subtract(points[used[2]], first)) / facing;
        const third = -dot(across, subtract(points[used[1]], first)) / facing;
        if (second < -SEAM || third < -SEAM || second + third > 1 + SEAM) continue;
        const blend = (part) =>
            uvs[used[0]][part] * (1 - second - third) +
            uvs[used[1]][part] * second +
            uvs[used[2]][part] * third;
        const uv = [clamp(blend(0), 0, STEPS), clamp(blend(1), 0, STEPS)];
        cast.nearest = { distance, cell, face, uv, normal };
    }
}

/** Casts at a block that may have pushed corners. */
export function castBlock(cast, x, y, z) {
    const { shape, ray } = cast;
    if (!readOffsets(cast.chunks, x, y, z, offsets)) {
        castCube(cast, x, y, z);
        return;
    }
    const cell = [x, y, z];
    for (let axis = 0; axis < 3; axis++) {
        let low = STEPS;
        let high = 0;
        for (let at = 0; at < 8; at++) {
            // cornerPosition, inlined for speed.
            const value = CORNER_STEPS[at][axis] * STEPS + ((offsets[at] << (24 - 8 * axis)) >> 24);
            if (value < low) low = value;
            if (value > high) high = value;
        }
        hullMin[axis] = cell[axis] + low / STEPS;
        hullMax[axis] = cell[axis] + high / STEPS;
    }
    const span = rayBox(ray, hullMin, hullMax, SEAM);
    if (span === null || span.enter >= cast.nearest.distance) return;
    shape.corners(x, y, z, corners);
    const from = cell.map((start, axis) => (ray.origin[axis] - start) * STEPS);
    for (let face = 0; face < 6; face++) {
        if (isExposed(shape, x, y, z, face)) castFace(cast, from, cell, face);
    }
}
