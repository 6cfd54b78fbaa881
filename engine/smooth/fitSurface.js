import { FACE_NORMALS, packOffset, STEPS } from '../project/lattice.js';
import { roundFromZero } from '../vector.js';
import { UNIT } from './surfaceGraph.js';

// Two-stage mesh denoising. The normals of the steps are filtered, each with those near it that face
// much the same way; then the vertices are moved, by Jacobi iteration, until the faces fit their
// normals. Unlike Laplacian relaxation it keeps the volume and makes flat facets.
//
// Each value is worked out on demand from the round before, so a vertex costs only its
// surroundings and gets the same offset from a brush as from Smooth all.

const FILTER_ROUNDS = 3;
const FIT_ROUNDS = 7;
const NORMAL_LENGTH = 256;
// The cosine of the widest angle between normals that are filtered together.
const LEAST_AGREEMENT = 0.6 * NORMAL_LENGTH ** 2;
const OVER_RELAXATION = 1.3;

function wholeNormal(x, y, z) {
    const scale = NORMAL_LENGTH / Math.sqrt(x * x + y * y + z * z);
    return [Math.trunc(x * scale), Math.trunc(y * scale), Math.trunc(z * scale)];
}

/** Gives the job that goes from a free vertex of a surface graph to its packed offset once smoothed. */
export function createSurfaceFitter({ cornersOf }) {
    function filteredNormal(face, round) {
        if (round === 0) return wholeNormal(...(face.slope?.normal ?? FACE_NORMALS[face.face]));
        const own = normalOf(face, round - 1);
        if (face.slope === null) return own;
        const corners = cornersOf(face);
        let x = 0;
        let y = 0;
        let z = 0;
        for (let corner = 0; corner < 4; corner++) {
            const { faces } = corners[corner];
            for (let at = 0; at < faces.length; at++) {
                const near = faces[at].normals[round - 1] ?? normalOf(faces[at], round - 1);
                if (near[0] * own[0] + near[1] * own[1] + near[2] * own[2] < LEAST_AGREEMENT)
                    continue;
                x += near[0];
                y += near[1];
                z += near[2];
            }
        }
        return wholeNormal(x, y, z);
    }

    const normalOf = (face, round) => (face.normals[round] ??= filteredNormal(face, round));

    /** How far the middle of a face has moved along its normal. */
    function levelOf(face, round) {
        const normal = normalOf(face, FILTER_ROUNDS);
        let sum = 0;
        for (let corner = 0; round > 0 && corner < 4; corner++) {
            const vertex = cornersOf(face)[corner];
            if (!vertex.isFree) continue;
            const { path } = vertex;
            while (path.length <= 3 * round) fitOnce(vertex);
            const at = 3 * round;
            sum += path[at] * normal[0] + path[at + 1] * normal[1] + path[at + 2] * normal[2];
        }
        return (face.levels[round] = sum / 4);
    }

    /** Moves a vertex by the mean of its distances from the planes of its faces. */
    function fitOnce({ x, y, z, faces, least, most, path }) {
        const from = path.length - 3;
        const pull = [0, 0, 0];
        for (let at = 0; at < faces.length; at++) {
            const face = faces[at];
            const level = face.levels[from / 3] ?? levelOf(face, from / 3);
            const normal = face.normals[FILTER_ROUNDS];
            const { centre } = face;
            const distance =
                level +
                ((centre[0] / 2 - x) * UNIT - path[from]) * normal[0] +
                ((centre[1] / 2 - y) * UNIT - path[from + 1]) * normal[1] +
                ((centre[2] / 2 - z) * UNIT - path[from + 2]) * normal[2];
            pull[0] += distance * normal[0];
            pull[1] += distance * normal[1];
            pull[2] += distance * normal[2];
        }
        const scale = OVER_RELAXATION / (faces.length * NORMAL_LENGTH ** 2);
        for (let axis = 0; axis < 3; axis++) {
            const moved = path[from + axis] + Math.trunc(pull[axis] * scale);
            path.push(moved < least[axis] ? least[axis] : moved > most[axis] ? most[axis] : moved);
        }
    }

    return function* (vertex) {
        // Each round reaches one ring further, so the first vertex of a region is slow.
        for (let round = 0; round <= FILTER_ROUNDS && vertex.path.length === 3; round++) {
            vertex.faces.forEach((face) => normalOf(face, round));
            yield 0;
        }
        while (vertex.path.length <= 3 * FIT_ROUNDS) {
            fitOnce(vertex);
            yield 0;
        }
        return packOffset(...vertex.path.slice(-3).map((at) => roundFromZero((at * STEPS) / UNIT)));
    };
}
