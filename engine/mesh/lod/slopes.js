'worklet';

import { CHUNK_ROWS, cornerPosition, FACE_CORNERS } from '../../project/lattice.js';
import { cross, dot, subtract } from '../../vector.js';
import { byFaceShape, regionOf } from '../neighbourhood.js';

// A face is a slope when it tilts at least 20° from both level and upright: this sine, squared.
const LEAST_TILT = 0.117;
const TOP = 2;

/** The faces that a coarse LOD shows in place of one whose corners have these offsets. */
function stepsFor(face, offsets) {
    const [a, b, c, d] = FACE_CORNERS[face].map((corner, at) =>
        cornerPosition(corner, offsets[at]),
    );
    const normal = cross(subtract(c, a), subtract(d, b));
    const [x, y, z] = normal;
    const least = LEAST_TILT * dot(normal, normal);
    if (y <= 0 || y * y < least || x * x + z * z < least) return [];
    const steps = [TOP];
    if (2 * x * x >= least) steps.push(x > 0 ? 0 : 1);
    if (2 * z * z >= least) steps.push(z > 0 ? 4 : 5);
    return steps;
}

/**
 * For each face, rows of the blocks with an upward slope that a coarse LOD shows as steps of that
 * face; or null where there are none. `faces` are the job's, from `findFaces`.
 */
export function slopeRows(job, faces) {
    const rows = [null, null, null, null, null, null];
    if (job.corners.length === 0) return rows;
    const stepsOf = byFaceShape(regionOf(job).offsets, stepsFor);
    for (const singles of [faces[1], faces[3]]) {
        for (let at = 0; at < singles.length; at += 2) {
            const word = singles[at];
            const steps = stepsOf(word);
            for (let step = 0; step < steps.length; step++) {
                if (rows[steps[step]] === null) rows[steps[step]] = new Int32Array(CHUNK_ROWS);
                rows[steps[step]][(word >> 5) & 1023] |= 1 << (word & 31);
            }
        }
    }
    return rows;
}
