import { lowestBit } from '../../bits.js';
import { POSITION_STEPS } from '../../mesh/meshFormat.js';
import { FACE_NORMALS, STEPS } from '../../project/lattice.js';
import { createTriples, shareTriple } from './triples.js';

/** Points are fixed-point, in the mesher's own units, so equal ones are found exactly. */
export const UNITS = POSITION_STEPS;
export const UNIT_BITS = lowestBit(UNITS);
export const UNITS_PER_STEP = UNITS / STEPS;
export const STEP_BITS = lowestBit(UNITS_PER_STEP);

export const NORMAL_SCALE = 2 ** 20;

/** One object's surface while it is built, in the object's own coordinates. */
export function createMeshBuilder(atlas, scratch, onlyPlain) {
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
        // Painted and pushed triangles. See unmergedTriangles.js.
        unmerged: createTriples(),
        // By material and shell, with gaps.
        submeshes: [],
    };
}

/** The triangles gathered so far: a rectangle is two triples, and a unmerged triangle three. */
export const triangleCount = ({ rectangles, unmerged }) =>
    rectangles.reduce((sum, { count }) => sum + count, unmerged.count / 3);

/** Faces merge only if their material keys are equal: an atlas region, and a shell. It is never 0. */
export const materialKey = (region, glassShell) => region.id * 2 + (glassShell ? 1 : 0);

export const regionOf = (builder, key) => builder.atlas.regions[key >> 1];

/** The triangles of one material and shell. A vertex is the ids of its point, normal and uv. */
export function submeshOf(builder, key) {
    const { material } = regionOf(builder, key);
    const slot = material.id * 2 + (key & 1);
    let submesh = builder.submeshes[slot];
    if (submesh === undefined) {
        const glassShell = (key & 1) === 1;
        submesh = { material, glassShell, vertices: createTriples(), triangles: createTriples() };
        builder.submeshes[slot] = submesh;
    }
    return submesh;
}
