'worklet';

import { FACE_NORMALS, FACE_U, FACE_V, STEPS } from '../../project/lattice.js';
import { dot } from '../../vector.js';
import { POSITION_STEPS, UV_STEPS } from '../meshFormat.js';
import { buildFaceMesh, VERTEX_SIZE } from './faceMesh.js';
import { createOutlineReader } from './outlines.js';

// The mesh of a face with no push near it depends only on its pattern: a bit for each of the 3x3
// cells in its own layer, and then for the 3x3 in front. A ball has over a thousand kinds of face, but
// about thirty up to symmetry. Only those are built, each on the +z face of a block of its own.

const FRONT = 4;
const PATTERN_CELLS = Array.from({ length: 18 }, (_, bit) => [
    (bit % 3) - 1,
    (((bit / 3) | 0) % 3) - 1,
    (bit / 9) | 0,
]);

/** For each face, where each cell of its pattern is among the 3x3x3 round its block. */
const CELL_PLACES = FACE_NORMALS.map((normal, face) => {
    const strides = [FACE_U[face], FACE_V[face], normal].map((direction) =>
        dot(direction, [1, 3, 9]),
    );
    return PATTERN_CELLS.map((cell) => 13 + dot(cell, strides));
});

export const FACE_CELL_BITS = CELL_PLACES.map((places) =>
    places.reduce((bits, place) => bits | (1 << place), 0),
);

/** A square's symmetries. Each may swap u and v, and then reverse either. */
const SYMMETRIES = [0, 1, 2, 3, 4, 5, 6, 7].map((bits) => {
    const [swap, signU, signV] = [bits & 1, bits & 2 ? -1 : 1, bits & 4 ? -1 : 1];
    const places = PATTERN_CELLS.map(
        (cell) => 4 + signU * cell[swap] + 3 * signV * cell[1 - swap] + 9 * cell[2],
    );
    return { swap, signU, signV, places };
});

function gatherBits(bits, places) {
    let gathered = 0;
    for (let at = 0; at < 18; at++) gathered |= ((bits >> places[at]) & 1) << at;
    return gathered;
}

/** A face's pattern, from a bit for each of the 3x3x3 cells round its block. */
export const patternOf = (face, around) => gatherBits(around, CELL_PLACES[face]);

const NO_OFFSETS = new Map();

function buildPattern({ radius, subdivide, junctions }, blocks, glass) {
    const region = {
        offsets: NO_OFFSETS,
        offsetAt: () => 0,
        kindAt(x, y, z) {
            if (x < -1 || x > 1 || y < -1 || y > 1 || z < 0 || z > 1) return 0;
            const bit = 4 + x + 3 * y + 9 * z;
            return ((blocks >> bit) & 1) + ((glass >> bit) & 1);
        },
    };
    return buildFaceMesh(
        createOutlineReader(region, radius, junctions).outlinesOf(0, 0, 0, FRONT),
        subdivide,
    );
}

function transformed(mesh, { swap, signU, signV }) {
    const source = mesh.vertices;
    const vertices = source.slice();
    const uvs = [];
    const uvScale = (STEPS * UV_STEPS) / POSITION_STEPS;
    for (let at = 0, end = source.length; at < end; at += VERTEX_SIZE) {
        vertices[at] = (signU * source[at + swap]) | 0;
        vertices[at + 1] = (signV * source[at + 1 - swap]) | 0;
        const u = (vertices[at + 3] = (signU * source[at + 3 + swap]) | 0) + POSITION_STEPS / 2;
        const v = (vertices[at + 4] = (signV * source[at + 4 - swap]) | 0) + POSITION_STEPS / 2;
        uvs.push((u * uvScale) | ((v * uvScale) << 16));
    }
    const reflects = signU * signV * (swap ? -1 : 1) < 0;
    return {
        vertices,
        uvs,
        triangles: reflects ? mesh.triangles.slice().reverse() : mesh.triangles,
        words: null,
    };
}

const nameOf = (blocks, glass) => (glass === 0 ? blocks : blocks + glass * 2 ** 18);

/** The FaceMesh of a pattern of `blocks`, of which some may be `glass`. */
export function plainFaceMesh(cache, blocks, glass) {
    const { faceMeshes } = cache;
    const name = nameOf(blocks, glass);
    if (faceMeshes.has(name)) return faceMeshes.get(name);
    // The one that is built is the least of its images, so that no mesh depends on the cache's past.
    let least = { name, blocks, glass, symmetry: null };
    for (let at = 1; at < 8; at++) {
        const symmetry = SYMMETRIES[at];
        const image = gatherBits(blocks, symmetry.places);
        const glazed = glass && gatherBits(glass, symmetry.places);
        if (nameOf(image, glazed) < least.name)
            least = { name: nameOf(image, glazed), blocks: image, glass: glazed, symmetry };
    }
    if (!faceMeshes.has(least.name))
        faceMeshes.set(least.name, buildPattern(cache, least.blocks, least.glass));
    if (least.symmetry !== null)
        faceMeshes.set(name, transformed(faceMeshes.get(least.name), least.symmetry));
    return faceMeshes.get(name);
}
