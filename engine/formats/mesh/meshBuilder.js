import { lowestBit } from '../../bits.js';
import { POSITION_STEPS } from '../../mesh/meshFormat.js';
import { FACE_NORMALS, STEPS } from '../../project/lattice.js';
import { createTriples, retireTriples, shareTriple } from './triples.js';

/** Points are fixed-point, in the mesher's own units, so equal ones are found exactly. */
export const UNITS = POSITION_STEPS;
export const UNIT_BITS = lowestBit(UNITS);
export const UNITS_PER_STEP = UNITS / STEPS;
export const STEP_BITS = lowestBit(UNITS_PER_STEP);

export const NORMAL_SCALE = 2 ** 20;

// The flags of a material key.
export const GLASS_SHELL = 1;
/** An opaque face whose back can be seen through the glass of its own shell. */
export const TWO_SIDED = 2;

/** So that 16-bit indexes serve. */
const SUBMESH_VERTICES = 65535;

/**
 * Triangles of one material, shell and sidedness.
 *
 * @typedef {object} Submesh
 * @property {object} material - One of the atlas's.
 * @property {number} flags
 * @property {import('./triples.js').Triples} vertices - Each is the ids of a point, a normal and a uv.
 * @property {import('./triples.js').Triples} triangles - Three vertices, anticlockwise from outside.
 * @property {?import('./triples.js').Triples} ownPoints - Those of its first `effectVertices`.
 * @property {number} effectVertices
 */

/** One object's surface while it is built, in the object's own coordinates. */
export function createMeshBuilder({ atlas, scratch, onlyPlain, hasEffects, hasNormals }) {
    const normals = createTriples();
    // So a plain face's number is also the id of its normal.
    for (const [x, y, z] of FACE_NORMALS) {
        shareTriple(normals, x * NORMAL_SCALE, y * NORMAL_SCALE, z * NORMAL_SCALE);
    }
    return {
        atlas,
        hasEffects,
        hasNormals,
        // Both are for chunkCorners.js.
        scratch,
        onlyPlain,
        points: createTriples(),
        normals,
        // By face direction: plain rectangles of one colour. See rectangles.js.
        rectangles: FACE_NORMALS.map(createTriples),
        // Painted and pushed triangles. See unmergedTriangles.js.
        unmerged: createTriples(),
        // These three are for effectFaces.js.
        effectPoints: 0,
        pinned: [],
        templates: FACE_NORMALS.map(() => new Map()),
        // Triangles that are in neither `rectangles` nor `unmerged`, or not yet.
        effectTriangles: 0,
        glassTriangles: 0,
        submeshes: [],
        // Those being filled, by material and flags.
        open: [],
    };
}

/** Faces merge only if their material keys are equal: an atlas region, and flags. It is never 0. */
export const materialKey = (region, flags) =>
    region.id * 4 + (region.material.kind === 'glass' ? flags & GLASS_SHELL : flags);

export const flagsOf = (key) => key & 3;

export const regionOf = (builder, key) => builder.atlas.regions[key >> 2];

export const isPartGlass = ({ material }) => material.kind === 'partGlass';

/** Trims a full submesh, and gives the lists for the next. */
const retireLists = ({ vertices, triangles, ownPoints }) => ({
    vertices: retireTriples(vertices),
    triangles: retireTriples(
        triangles,
        vertices.count <= SUBMESH_VERTICES ? Uint16Array : Int32Array,
    ),
    ownPoints: ownPoints && retireTriples(ownPoints),
});

/** The submesh to add to. If it could not take `room` more vertices, a new one is begun. */
export function submeshOf(builder, key, room = 0) {
    const { material } = regionOf(builder, key);
    const flags = flagsOf(key);
    const slot = material.id * 4 + flags;
    const open = builder.open[slot];
    if (open && (room === 0 || open.vertices.count + room <= SUBMESH_VERTICES)) return open;
    const lists = open
        ? retireLists(open)
        : { vertices: createTriples(), triangles: createTriples(), ownPoints: null };
    const submesh = { material, flags, ...lists, effectVertices: 0 };
    builder.submeshes.push(submesh);
    return (builder.open[slot] = submesh);
}

/** The id of the normal of the triangle whose x, y and z start at `a`, `b` and `c`; -1 if it has no area. */
export function normalOf({ normals, hasNormals }, values, a, b, c) {
    const abX = values[b] - values[a];
    const abY = values[b + 1] - values[a + 1];
    const abZ = values[b + 2] - values[a + 2];
    const acX = values[c] - values[a];
    const acY = values[c + 1] - values[a + 1];
    const acZ = values[c + 2] - values[a + 2];
    const x = abY * acZ - abZ * acY;
    const y = abZ * acX - abX * acZ;
    const z = abX * acY - abY * acX;
    if (x === 0 && y === 0 && z === 0) return -1;
    if (!hasNormals) return 0;
    const scale = NORMAL_SCALE / Math.sqrt(x * x + y * y + z * z);
    return shareTriple(
        normals,
        Math.round(x * scale),
        Math.round(y * scale),
        Math.round(z * scale),
    );
}
