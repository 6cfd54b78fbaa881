import { FACE_NORMALS, FACE_U, FACE_V } from '../../project/lattice.js';
import { EMPTY, GLASS, SOLID } from '../../project/shape.js';
import { times } from '../../vector.js';

/** A ray that gets this far has left any room. */
const RAY_CELLS = 96;

/** What a face counts for when it can be seen only from inside. */
const INDOORS = 0.02;

// Each ray steps along the face's normal, then by one of these.
const TILTS = FACE_NORMALS.map((_, face) => [
    [0, 0, 0],
    ...[FACE_U[face], FACE_V[face]].flatMap((side) => [side, times(side, -1)]),
]);

/** Whether a block's face meets air, or is solid and meets glass. */
export function isFaceVisible(shape, x, y, z, face) {
    const normal = FACE_NORMALS[face];
    const beyond = shape.kind(x + normal[0], y + normal[1], z + normal[2]);
    return beyond === EMPTY || (beyond === GLASS && shape.kind(x, y, z) === SOLID);
}

function escapes(shape, { min, max }, fromX, fromY, fromZ, normal, tilt) {
    let x = fromX;
    let y = fromY;
    let z = fromZ;
    // One axis at a time, so that no ray slips between two blocks that meet at an edge.
    for (let step = 0; step < 2 * RAY_CELLS; step++) {
        const move = step & 1 ? tilt : normal;
        x += move[0];
        y += move[1];
        z += move[2];
        if (x < min[0] || y < min[1] || z < min[2]) return true;
        if (x >= max[0] || y >= max[1] || z >= max[2]) return true;
        if (shape.has(x, y, z)) return false;
    }
    return true;
}

/**
 * How well a face is seen from outside its object, whose `bounds` are given: ambient occlusion by
 * five rays, from near 0 in a closed room to 1 in the open.
 */
export function exposure(shape, bounds, x, y, z, face) {
    let open = 0;
    for (const tilt of TILTS[face]) {
        if (escapes(shape, bounds, x, y, z, FACE_NORMALS[face], tilt)) open += 1 / TILTS[0].length;
    }
    // Squared, so that a glimpse through a doorway counts for little.
    return Math.max(INDOORS, open * open);
}
