'worklet';

import { CHUNK_ROWS, FACE_CORNERS, STEPS } from '../../project/lattice.js';
import { cornerKey, regionOf } from '../neighbourhood.js';

// A face is a slope when it tilts at least 20° from both level and upright, as sines squared.
const LEAST_TILT = 0.117;
const TOP = 2;

/**
 * For each face, rows of the blocks with an upward slope that a far level shows as steps of that
 * face; or null where there are none. `faces` are the job's, from `findFaces`.
 */
export function slopeRows(job, faces) {
    const rows = [null, null, null, null, null, null];
    if (job.corners.length === 0) return rows;
    const { offsets } = regionOf(job);
    const points = new Int32Array(12);

    const mark = (face, index) => {
        if (rows[face] === null) rows[face] = new Int32Array(CHUNK_ROWS);
        rows[face][index >> 5] |= 1 << (index & 31);
    };

    for (const singles of [faces[1], faces[3]]) {
        for (let at = 0; at < singles.length; at += 2) {
            const index = singles[at] & 0x7fff;
            const ring = FACE_CORNERS[singles[at] >> 25];
            const key = cornerKey(index & 31, (index >> 5) & 31, index >> 10);
            for (let side = 0; side < 4; side++) {
                const corner = ring[side];
                const offset =
                    offsets.get(key + (corner & 1) + (corner & 2) * 32 + (corner & 4) * 1024) ?? 0;
                points[3 * side] = (corner & 1) * STEPS + ((offset << 24) >> 24);
                points[3 * side + 1] = ((corner >> 1) & 1) * STEPS + ((offset << 16) >> 24);
                points[3 * side + 2] = (corner >> 2) * STEPS + ((offset << 8) >> 24);
            }
            // The face's normal, from its diagonals.
            const ax = points[6] - points[0];
            const ay = points[7] - points[1];
            const az = points[8] - points[2];
            const bx = points[9] - points[3];
            const by = points[10] - points[4];
            const bz = points[11] - points[5];
            const x = ay * bz - az * by;
            const y = az * bx - ax * bz;
            const z = ax * by - ay * bx;
            const least = LEAST_TILT * (x * x + y * y + z * z);
            if (y <= 0 || y * y < least || x * x + z * z < least) continue;
            mark(TOP, index);
            if (2 * x * x >= least) mark(x > 0 ? 0 : 1, index);
            if (2 * z * z >= least) mark(z > 0 ? 4 : 5, index);
        }
    }
    return rows;
}
