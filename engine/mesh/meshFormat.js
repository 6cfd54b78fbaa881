'worklet';

import { cellAt } from '../project/lattice.js';

/*
 * A mesh is one Int32Array, laid out as the GPU reads it. Four counts come first, then the four
 * parts that they count: solid quads, solid triangles, glass quads and glass triangles. Each part
 * is padded with zeros to a whole number of pages.
 *
 * A quad is two words. The first is its lowest cell's index, its width and height less one, and its
 * face, at the shifts below; the second is a palette index.
 * Width runs along the lower of the two axes in the face's plane, and height along the higher.
 * A quad of LOD 1 to 3 has LOD_QUAD set in its first word, and a tint (see tint.js) as its second.
 *
 * A triangle is three vertices of four words:
 *   x | y << 16,   z | palette index << 16,   u | v << 16,   a quad's first word for that face
 */

export const PAGE_SIZE = 4;
export const HEADER_WORDS = 4;
export const PART_WORDS = [2, 12, 2, 12];

export const CELL_MASK = 0x7fff;
export const WIDTH_SHIFT = 15;
export const HEIGHT_SHIFT = 20;
export const SIZE_MASK = 31;
export const FACE_SHIFT = 25;
export const FACE_MASK = 7;

export const LOD_QUAD = 1 << 28;
/** An LOD quad on a chunk's border, buried unless the next chunk is drawn in more detail. */
export const SKIRT_QUAD = 1 << 29;
/** An LOD quad that is one step of a slope, and is lit as that slope is. */
export const SLOPE_QUAD = 1 << 30;

export const quadCell = (word) => word & CELL_MASK;
export const quadFace = (word) => (word >> FACE_SHIFT) & FACE_MASK;
export const quadWidth = (word) => ((word >> WIDTH_SHIFT) & SIZE_MASK) + 1;
export const quadHeight = (word) => ((word >> HEIGHT_SHIFT) & SIZE_MASK) + 1;

/** A stored coordinate is `(blocks + POSITION_BIAS) * POSITION_STEPS`. */
export const POSITION_BIAS = 16;
export const POSITION_STEPS = 1024;
export const UV_STEPS = 2048;

export const VERTEX_WORDS = 4;

// Readers of the vertex that starts at the word `at`. Its coordinates are as stored.
export const vertexX = (mesh, at) => mesh[at] & 0xffff;
export const vertexY = (mesh, at) => mesh[at] >>> 16;
export const vertexZ = (mesh, at) => mesh[at + 1] & 0xffff;
export const vertexColour = (mesh, at) => mesh[at + 1] >>> 16;
export const vertexUv = (mesh, at) => mesh[at + 2];
export const vertexQuad = (mesh, at) => mesh[at + 3];

/** Whether the vertices in the words `from` to `to` are `words` moved elsewhere, in any one colour. */
export function isTranslationOf(mesh, from, to, words) {
    if (to - from !== words.length) return false;
    const first = (mesh[from] - words[0]) | 0;
    const second = (mesh[from + 1] - words[1]) | 0;
    for (let at = from, known = 0; at < to; at += VERTEX_WORDS, known += VERTEX_WORDS) {
        if (((mesh[at] - words[known]) | 0) !== first || mesh[at + 2] !== words[known + 2])
            return false;
        if (((mesh[at + 1] - words[known + 1]) | 0) !== second) return false;
    }
    return true;
}

export const packUv = (u, v) => Math.round(u * UV_STEPS) | (Math.round(v * UV_STEPS) << 16);

export const WIDTH_AXES = [1, 0, 0];
export const HEIGHT_AXES = [2, 2, 1];

export const pageCount = (count) => Math.ceil(count / PAGE_SIZE);

/** The word at which a part starts; part 4 gives the mesh's length. */
export function partStart(counts, part) {
    let start = HEADER_WORDS;
    for (let earlier = 0; earlier < part; earlier++) {
        start += pageCount(counts[earlier]) * PAGE_SIZE * PART_WORDS[earlier];
    }
    return start;
}

/** Joins four lists of words. */
export function packMesh(parts) {
    const counts = parts.map((words, part) => words.length / PART_WORDS[part]);
    const mesh = new Int32Array(partStart(counts, 4));
    mesh.set(counts);
    for (let part = 0; part < 4; part++) mesh.set(parts[part], partStart(counts, part));
    return mesh;
}

function forEachItem(mesh, parts, visit) {
    for (const part of parts) {
        const start = partStart(mesh, part);
        for (let item = 0; item < mesh[part]; item++) {
            visit(start + item * PART_WORDS[part], part >= 2);
        }
    }
}

/**
 * Calls `visit({ cell, size, face, colour, glass })` for each merged quad: that face of the box of
 * cells whose lowest is `cell`, counted from the chunk's origin. `size` is in blocks along x, y
 * and z, and is 1 along the face's own axis. `glass` tells which shell the quad belongs to.
 */
export function forEachQuad(mesh, visit) {
    forEachItem(mesh, [0, 2], (at, glass) => {
        const word = mesh[at];
        const face = quadFace(word);
        const size = [1, 1, 1];
        size[WIDTH_AXES[face >> 1]] = quadWidth(word);
        size[HEIGHT_AXES[face >> 1]] = quadHeight(word);
        visit({ cell: cellAt([0, 0, 0], quadCell(word)), size, face, colour: mesh[at + 1], glass });
    });
}

/**
 * Calls `visit({ points, uvs, cell, face, colour, glass })` for each triangle of a pushed face or
 * an effect. The three points are in blocks from the chunk's origin, anticlockwise from outside,
 * and the three uvs in texels of the tile on that `face` of `cell`.
 */
export function forEachTriangle(mesh, visit) {
    const blocks = (stored) => stored / POSITION_STEPS - POSITION_BIAS;
    forEachItem(mesh, [1, 3], (start, glass) => {
        const vertices = [start, start + VERTEX_WORDS, start + 2 * VERTEX_WORDS];
        visit({
            points: vertices.map((at) =>
                [vertexX, vertexY, vertexZ].map((read) => blocks(read(mesh, at))),
            ),
            uvs: vertices.map((at) => [
                (vertexUv(mesh, at) & 0xffff) / UV_STEPS,
                (vertexUv(mesh, at) >>> 16) / UV_STEPS,
            ]),
            cell: cellAt([0, 0, 0], quadCell(vertexQuad(mesh, start))),
            face: quadFace(vertexQuad(mesh, start)),
            colour: vertexColour(mesh, start),
            glass,
        });
    });
}
