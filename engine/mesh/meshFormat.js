'worklet';

import {
    cellAt,
    FACE_NORMALS,
    FACE_U,
    FACE_V,
    HEIGHT_AXES,
    WIDTH_AXES,
} from '../project/lattice.js';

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
 *   across | up << 16,   out,   u | v << 16,   tag
 * Its position is counted from the middle of its cell, along its face's u, v and normal, so faces of
 * one shape differ only in their tags: the first vertex has a quad's first word for that face, and
 * the second the palette index. A face's triangles stand together.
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

export const POSITION_STEPS = 1024;
/** Added to a coordinate, in steps, as it is stored. */
export const POSITION_BIAS = 16 * POSITION_STEPS;
export const UV_STEPS = 2048;

export const VERTEX_WORDS = 4;

const TRIANGLE_WORDS = PART_WORDS[1];
const HALF_CELL = POSITION_STEPS / 2;

/** For each face, the axis and then the sign of its u, its v and its normal. */
const FACE_FRAMES = FACE_NORMALS.map((normal, face) =>
    [FACE_U[face], FACE_V[face], normal].flatMap((direction) => {
        const axis = direction.findIndex((value) => value !== 0);
        return [axis, direction[axis]];
    }),
);

/** Appends to `into` the face's own coordinates of a point, given in steps from its cell's low corner. */
export function toFaceFrame(face, point, from, into) {
    const frame = FACE_FRAMES[face];
    into.push(
        ((point[from + frame[0]] - HALF_CELL) * frame[1]) | 0,
        ((point[from + frame[2]] - HALF_CELL) * frame[3]) | 0,
        ((point[from + frame[4]] - HALF_CELL) * frame[5]) | 0,
    );
}

/** The reverse, written to `point`. */
export function fromFaceFrame(face, across, up, out, point) {
    const frame = FACE_FRAMES[face];
    point[frame[0]] = HALF_CELL + across * frame[1];
    point[frame[2]] = HALF_CELL + up * frame[3];
    point[frame[4]] = HALF_CELL + out * frame[5];
    return point;
}

// Readers of the triangle, or the vertex, that starts at the word `at`.
export const triangleQuad = (mesh, at) => mesh[at + 3];
export const triangleColour = (mesh, at) => mesh[at + VERTEX_WORDS + 3];
export const vertexUv = (mesh, at) => mesh[at + 2];

/** Writes to `point` where a vertex of `face` is, in steps from its cell's low corner. */
export const vertexPoint = (mesh, at, face, point) =>
    fromFaceFrame(
        face,
        (mesh[at] & 0xffff) - POSITION_BIAS,
        (mesh[at] >>> 16) - POSITION_BIAS,
        mesh[at + 1] - POSITION_BIAS,
        point,
    );

/**
 * The untagged words of one face's indexed triangles. Each vertex has a packed uv, and `stride`
 * numbers in `points`, of which the first three are its position in the face's frame.
 */
export function shapeWords(points, stride, uvs, triangles) {
    const words = new Int32Array(triangles.length * VERTEX_WORDS);
    const flats = uvs.map(
        (_, at) =>
            (points[at * stride] + POSITION_BIAS) |
            ((points[at * stride + 1] + POSITION_BIAS) << 16),
    );
    const outs = uvs.map((_, at) => points[at * stride + 2] + POSITION_BIAS);
    let to = 0;
    for (let from = 0, end = triangles.length; from < end; from += 3) {
        const a = triangles[from];
        const b = triangles[from + 1];
        const c = triangles[from + 2];
        const flatA = (words[to] = flats[a]);
        const outA = (words[to + 1] = outs[a]);
        const flatB = (words[to + 4] = flats[b]);
        const outB = (words[to + 5] = outs[b]);
        const flatC = (words[to + 8] = flats[c]);
        const outC = (words[to + 9] = outs[c]);
        // Rounding to whole steps can bring two vertices together.
        if (flatA === flatB && outA === outB) continue;
        if ((flatC === flatA && outC === outA) || (flatC === flatB && outC === outB)) continue;
        words[to + 2] = uvs[a];
        words[to + 6] = uvs[b];
        words[to + 10] = uvs[c];
        to += TRIANGLE_WORDS;
    }
    return to === words.length ? words : words.subarray(0, to);
}

export const packUv = (u, v) => Math.round(u * UV_STEPS) | (Math.round(v * UV_STEPS) << 16);

export const pageCount = (count) => Math.ceil(count / PAGE_SIZE);

/** The word at which a part starts; part 4 gives the mesh's length. */
export function partStart(counts, part) {
    let start = HEADER_WORDS;
    for (let earlier = 0; earlier < part; earlier++) {
        start += pageCount(counts[earlier]) * PAGE_SIZE * PART_WORDS[earlier];
    }
    return start;
}

function writeShapes(mesh, start, faces, shapes) {
    // With no JIT, a local is quicker to read than a module's constant.
    const [stride, second] = [TRIANGLE_WORDS, VERTEX_WORDS];
    for (let at = 0, to = start + 3; at < shapes.length; at++) {
        const words = shapes[at];
        const quad = faces[2 * at];
        const colour = faces[2 * at + 1];
        mesh.set(words, to - 3);
        for (const end = to + words.length; to < end; to += stride) {
            mesh[to] = quad;
            mesh[to + second] = colour;
        }
    }
}

/**
 * A mesh of four lists of quads. Those of the second and fourth are single faces, and become the
 * triangles that `shapeOf(first word)` gives as `shapeWords`.
 */
export function packMesh(lists, shapeOf) {
    const shapes = [null, [], null, []];
    const counts = lists.map((quads, part) => {
        if (shapes[part] === null) return quads.length / PART_WORDS[part];
        let length = 0;
        for (let at = 0, list = shapes[part]; at < quads.length; at += 2) {
            length += (list[at >> 1] = shapeOf(quads[at])).length;
        }
        return length / TRIANGLE_WORDS;
    });
    const mesh = new Int32Array(partStart(counts, 4));
    mesh.set(counts);
    lists.forEach((quads, part) => {
        if (shapes[part] === null) mesh.set(quads, partStart(counts, part));
        else writeShapes(mesh, partStart(counts, part), quads, shapes[part]);
    });
    return mesh;
}

/** Calls `visit(start, isGlass)` for each quad or triangle of these parts. */
export function forEachItem(mesh, parts, visit) {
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
