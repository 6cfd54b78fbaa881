'worklet';

import { FACE_CORNERS, offsetAlong, STEPS } from '../project/lattice.js';
import { faceShape } from '../sculpt/faceShape.js';
import { POSITION_BIAS, POSITION_STEPS, UV_STEPS } from './meshFormat.js';
import { cornerKey } from './neighbourhood.js';

// Both functions turn single faces, given as quads, into the words of triangles.

function pushVertex(words, x, y, z, u, v, colour, cellAndFace) {
    words.push(
        Math.round((x + POSITION_BIAS) * POSITION_STEPS) |
            (Math.round((y + POSITION_BIAS) * POSITION_STEPS) << 16),
        Math.round((z + POSITION_BIAS) * POSITION_STEPS) | (colour << 16),
        Math.round(u * UV_STEPS) | (Math.round(v * UV_STEPS) << 16),
        cellAndFace,
    );
}

/** The words of a face with these four offsets, on the cell 0,0,0. */
function pushedTemplate(face, offsets) {
    const corners = new Array(24).fill(0);
    FACE_CORNERS[face].forEach((corner, at) => {
        for (let axis = 0; axis < 3; axis++) {
            corners[corner * 3 + axis] =
                ((corner >> axis) & 1) * STEPS + offsetAlong(offsets[at], axis);
        }
    });
    const { points, uvs, triangles } = faceShape(corners, face);
    const words = [];
    for (const triangle of triangles) {
        for (const corner of triangle.corners) {
            const [x, y, z] = points[corner];
            pushVertex(
                words,
                x / STEPS,
                y / STEPS,
                z / STEPS,
                uvs[corner][0],
                uvs[corner][1],
                0,
                0,
            );
        }
    }
    return words;
}

export function pushedTriangles(faces, { offsets }) {
    const zero = cornerKey(0, 0, 0);
    const steps = FACE_CORNERS.map((corners) =>
        corners.map((corner) => cornerKey(corner & 1, (corner >> 1) & 1, corner >> 2) - zero),
    );
    // A roof repeats a few shapes many times.
    const templates = new Map();
    const words = [];
    for (let at = 0; at < faces.length; at += 2) {
        const word = faces[at];
        const face = word >> 25;
        const x = word & 31;
        const y = (word >> 5) & 31;
        const z = (word >> 10) & 31;
        const low = cornerKey(x, y, z);
        const step = steps[face];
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

export function effectTriangles(faces, shapeFace) {
    const words = [];
    let word = 0;
    let colour = 0;
    const emit = (a, b, c) => {
        pushVertex(words, a[0], a[1], a[2], a[3], a[4], colour, word);
        pushVertex(words, b[0], b[1], b[2], b[3], b[4], colour, word);
        pushVertex(words, c[0], c[1], c[2], c[3], c[4], colour, word);
    };
    for (let at = 0; at < faces.length; at += 2) {
        word = faces[at];
        colour = faces[at + 1];
        shapeFace(word & 31, (word >> 5) & 31, (word >> 10) & 31, word >> 25, emit);
    }
    return words;
}
