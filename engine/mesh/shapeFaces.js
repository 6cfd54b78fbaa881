'worklet';

import { STEPS } from '../project/lattice.js';
import { faceShapeOfOffsets } from '../geometry/faceShape.js';
import { FACE_SHIFT, packUv, POSITION_BIAS, POSITION_STEPS } from './meshFormat.js';
import { cornerKey, FACE_CORNER_KEYS } from './neighbourhood.js';

// Both functions turn single faces, given as quads, into the words of triangles.

const BIAS = POSITION_BIAS * POSITION_STEPS;

/** The words of a face with these four offsets, on the cell 0,0,0. */
function pushedTemplate(face, offsets) {
    const { points, uvs, triangles } = faceShapeOfOffsets(face, offsets);
    const words = [];
    for (const triangle of triangles) {
        for (const corner of triangle.corners) {
            const [x, y, z] = points[corner].map(
                (value) => (value * POSITION_STEPS) / STEPS + BIAS,
            );
            words.push(x | (y << 16), z, packUv(uvs[corner][0], uvs[corner][1]), 0);
        }
    }
    return words;
}

export function pushedTriangles(faces, { offsets }) {
    // A roof repeats a few shapes many times.
    const templates = new Map();
    const words = [];
    for (let at = 0; at < faces.length; at += 2) {
        const word = faces[at];
        const face = word >> FACE_SHIFT;
        const x = word & 31;
        const y = (word >> 5) & 31;
        const z = (word >> 10) & 31;
        const low = cornerKey(x, y, z);
        const step = FACE_CORNER_KEYS[face];
        const four = [
            offsets.get(low + step[0]) ?? 0,
            offsets.get(low + step[1]) ?? 0,
            offsets.get(low + step[2]) ?? 0,
            offsets.get(low + step[3]) ?? 0,
        ];
        const name = face + ' ' + four.join();
        if (!templates.has(name)) templates.set(name, pushedTemplate(face, four));
        const template = templates.get(name);
        const shiftXY = (x * POSITION_STEPS) | ((y * POSITION_STEPS) << 16);
        const shiftZ = (z * POSITION_STEPS) | (faces[at + 1] << 16);
        for (let from = 0; from < template.length; from += 4) {
            words.push(
                (template[from] + shiftXY) | 0,
                template[from + 1] + shiftZ,
                template[from + 2],
                word,
            );
        }
    }
    return words;
}

/** `shapeFace` comes from `createEffectShaper`. */
export function effectTriangles(faces, shapeFace) {
    const words = [];
    const points = [];
    // The first two words of each of a face's vertices.
    const xys = [];
    const zs = [];
    for (let at = 0; at < faces.length; at += 2) {
        const word = faces[at];
        const colour = faces[at + 1] << 16;
        const faceMesh = shapeFace(
            word & 31,
            (word >> 5) & 31,
            (word >> 10) & 31,
            word >> FACE_SHIFT,
            points,
        );
        const { uvs, triangles } = faceMesh;
        for (let vertex = 0, from = 0, end = uvs.length; vertex < end; vertex++, from += 3) {
            xys[vertex] = (points[from] + BIAS) | ((points[from + 1] + BIAS) << 16);
            zs[vertex] = (points[from + 2] + BIAS) | colour;
        }
        for (let from = 0, end = triangles.length; from < end; from += 3) {
            const a = triangles[from];
            const b = triangles[from + 1];
            const c = triangles[from + 2];
            // Rounding to whole steps can bring two vertices together.
            if (xys[a] === xys[b] && zs[a] === zs[b]) continue;
            if (xys[b] === xys[c] && zs[b] === zs[c]) continue;
            if (xys[c] === xys[a] && zs[c] === zs[a]) continue;
            // prettier-ignore
            words.push(
                xys[a], zs[a], uvs[a], word,
                xys[b], zs[b], uvs[b], word,
                xys[c], zs[c], uvs[c], word,
            );
        }
    }
    return words;
}
