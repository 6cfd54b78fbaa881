import { FACE_NORMALS, STEPS } from '../../project/lattice.js';
import { createTriples, shareTriple } from './triples.js';

/** Export meshes count in whole 1/1024 blocks, so equal points are found exactly. */
export const FINE_BITS = 10;
export const FINE = 1 << FINE_BITS;
export const FINE_PER_STEP = FINE / STEPS;

export const NORMAL_SCALE = 2 ** 20;

/** One object's surface while it is built, in the object's own coordinates. */
export function createSurface(atlas) {
    const normals = createTriples();
    // So a plain face's number is also the id of its normal.
    for (const [x, y, z] of FACE_NORMALS) {
        shareTriple(normals, x * NORMAL_SCALE, y * NORMAL_SCALE, z * NORMAL_SCALE);
    }
    return {
        atlas,
        points: createTriples(),
        normals,
        // By face direction: plain rectangles of one colour. See flatFaces.js.
        rectangles: FACE_NORMALS.map(createTriples),
        // Painted and pushed triangles. See looseFaces.js.
        loose: createTriples(),
        parts: new Map(),
    };
}

/** A finish is what a face wears, an atlas spot, with the shell it belongs to. It is never 0. */
export const finishOf = (spot, glassShell) => spot.id * 2 + (glassShell ? 1 : 0);

export const spotOf = (surface, finish) => surface.atlas.spots[finish >> 1];

/** The triangles of one material and shell. A vertex is the ids of its point, normal and uv. */
export function partOf(surface, finish) {
    const { material } = spotOf(surface, finish);
    const key = material.id * 2 + (finish & 1);
    let part = surface.parts.get(key);
    if (part === undefined) {
        const glassShell = (finish & 1) === 1;
        part = { material, glassShell, vertices: createTriples(), triangles: createTriples() };
        surface.parts.set(key, part);
    }
    return part;
}
