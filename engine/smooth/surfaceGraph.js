import { createLatticeMap } from '../geometry/latticeMap.js';
import {
    CORNER_STEPS,
    FACE_CORNERS,
    FACE_NORMALS,
    offsetAlong,
    STEPS,
} from '../project/lattice.js';
import { createStairFinder } from './stairs.js';

/** Smooth works in whole numbers, so that a symmetric model comes out exactly symmetric. */
export const UNIT = 4096;

const HALF = UNIT / 2;
// How far each side of a part one block thick may come in.
const THIN_PART_ROOM = UNIT / 4;
// How far the corners of a lone step may move, so that an arm or an eye does not melt into its body.
const FEATURE_ROOM = (3 * UNIT) / 16;

/**
 * @typedef {object} SurfaceFace - An exposed face that is not part of a wall.
 * @property {?object} slope - See `slopeOf` in stairs.js.
 * @property {number[]} centre - Twice its middle, in the object's blocks.
 * @property {number[][]} normals - One for each round of filtering so far.
 * @property {number[]} levels - Its plane along the last normal, for each round of fitting so far.
 *
 * @typedef {object} SurfaceVertex - A lattice corner.
 * @property {SurfaceFace[]} faces
 * @property {boolean} isFree - Whether Smooth may move it.
 * @property {number[]} least - The range of its offset along each axis, up to `most`.
 * @property {number[]} path - Its offset, x, y and z, after each round of fitting so far.
 */

/** Smooth never pushes past half a block, so such a corner is on a slope made by hand. */
function isBesideSlope(offsetAt, x, y, z) {
    for (let at = 0; at < 27; at++) {
        const offset = offsetAt(
            x - 1 + (at % 3),
            y - 1 + (((at / 3) | 0) % 3),
            z - 1 + ((at / 9) | 0),
        );
        for (let axis = 0; offset !== 0 && axis < 3; axis++) {
            if (Math.abs(offsetAlong(offset, axis)) > STEPS / 2) return true;
        }
    }
    return false;
}

/** The faces and vertices of a shape's unpushed surface, each made when it is first asked for. */
export function createSurfaceGraph({ has, offset, colour }) {
    const { isWall, slopeOf } = createStairFinder({ has });
    const vertices = createLatticeMap();
    const faces = FACE_NORMALS.map(createLatticeMap);

    /** Gives null for a wall. */
    function faceAt(x, y, z, face) {
        let found = faces[face].get(x, y, z);
        if (found !== undefined) return found;
        const out = FACE_NORMALS[face];
        found = isWall(x, y, z, face)
            ? null
            : {
                  x,
                  y,
                  z,
                  face,
                  centre: [2 * x + 1 + out[0], 2 * y + 1 + out[1], 2 * z + 1 + out[2]],
                  slope: slopeOf(x, y, z, face),
                  isThin: !has(x - out[0], y - out[1], z - out[2]),
                  corners: null,
                  normals: [],
                  levels: [],
              };
        faces[face].set(x, y, z, found);
        return found;
    }

    const coloursAt = (x, y, z) =>
        new Set(
            CORNER_STEPS.map((step) => colour(x - step[0], y - step[1], z - step[2])).filter(
                Boolean,
            ),
        ).size;

    function createVertex(x, y, z) {
        const filled = CORNER_STEPS.map((step) => has(x - step[0], y - step[1], z - step[2]));
        const { length: blocks } = filled.filter(Boolean);
        // A tip that moved outward would grow into a spike.
        const outward = blocks === 1 ? 0 : HALF;
        const least = [-HALF, -HALF, -HALF];
        const most = [HALF, HALF, HALF];
        const around = [];
        let walls = 0;
        for (let cell = 0; cell < 8; cell++) {
            const step = CORNER_STEPS[cell];
            for (let axis = 0; filled[cell] && axis < 3; axis++) {
                if (filled[cell ^ (1 << axis)]) continue;
                const face = faceAt(
                    x - step[0],
                    y - step[1],
                    z - step[2],
                    2 * axis + 1 - step[axis],
                );
                if (face === null) walls |= 1 << axis;
                else around.push(face);
                const inward = face?.isThin ? THIN_PART_ROOM : HALF;
                const [down, up] =
                    face === null ? [0, 0] : step[axis] ? [inward, outward] : [outward, inward];
                least[axis] = Math.max(least[axis], -down);
                most[axis] = Math.min(most[axis], up);
            }
        }
        if (around.some(({ slope }) => slope?.isLone)) {
            for (let axis = 0; axis < 3; axis++) {
                least[axis] = Math.max(least[axis], -FEATURE_ROOM);
                most[axis] = Math.min(most[axis], FEATURE_ROOM);
            }
        }
        // A corner slides within one wall. It stays where two meet, and at the foot of a part of
        // another colour, so that a beard does not ride up over the eyes.
        const isFree =
            (walls & (walls - 1)) === 0 &&
            !(walls !== 0 && blocks > 4 && coloursAt(x, y, z) > 1) &&
            around.some((face) => face.slope !== null) &&
            !isBesideSlope(offset, x, y, z);
        return { x, y, z, faces: around, isFree, least, most, path: [0, 0, 0] };
    }

    function vertexAt(x, y, z) {
        let vertex = vertices.get(x, y, z);
        if (vertex === undefined) vertices.set(x, y, z, (vertex = createVertex(x, y, z)));
        return vertex;
    }

    const cornersOf = (face) =>
        (face.corners ??= FACE_CORNERS[face.face].map((corner) => {
            const step = CORNER_STEPS[corner];
            return vertexAt(face.x + step[0], face.y + step[1], face.z + step[2]);
        }));

    return { vertexAt, cornersOf };
}
