import { lowestBit } from '../../bits.js';
import { POSITION_STEPS } from '../../mesh/meshFormat.js';
import { FACE_NORMALS, STEPS } from '../../project/lattice.js';
import { createTriples, shareTriple } from './triples.js';

/** Export meshes count in the mesher's whole fine steps, so equal points are found exactly. */
export const FINE = POSITION_STEPS;
export const FINE_BITS = lowestBit(FINE);
export const FINE_PER_STEP = FINE / STEPS;
export const STEP_BITS = lowestBit(FINE_PER_STEP);

export const NORMAL_SCALE = 2 ** 20;

/** One object's surface while it is built, in the object's own coordinates. */
export function createExportSurface(atlas, scratch, onlyPlain) {
    const normals = createTriples();
    // So a plain face's number is also the id of its normal.
    for (const [x, y, z] of FACE_NORMALS) {
        shareTriple(normals, x * NORMAL_SCALE, y * NORMAL_SCALE, z * NORMAL_SCALE);
    }
    return {
        atlas,
        // Both are for chunkCorners.js.
        scratch,
        onlyPlain,
        points: createTriples(),
        normals,
        // By face direction: plain rectangles of one colour. See rectangles.js.
        rectangles: FACE_NORMALS.map(createTriples),
        // Painted and pushed triangles. See looseFaces.js.
        loose: createTriples(),
        // By material and shell, with gaps.
        parts: [],
    };
}

/** The triangles gathered so far: a rectangle is two triples, and a loose triangle three. */
export const triangleCount = ({ rectangles, loose }) =>
    rectangles.reduce((sum, { count }) => sum + count, loose.count / 3);

/** A finish is what a face wears, an atlas spot, with the shell it belongs to. It is never 0. */
export const finishOf = (spot, glassShell) => spot.id * 2 + (glassShell ? 1 : 0);

export const spotOf = (surface, finish) => surface.atlas.spots[finish >> 1];

/** The triangles of one material and shell. A vertex is the ids of its point, normal and uv. */
export function partOf(surface, finish) {
    const { material } = spotOf(surface, finish);
    const key = material.id * 2 + (finish & 1);
    let part = surface.parts[key];
    if (part === undefined) {
        const glassShell = (finish & 1) === 1;
        part = { material, glassShell, vertices: createTriples(), triangles: createTriples() };
        surface.parts[key] = part;
    }
    return part;
}
