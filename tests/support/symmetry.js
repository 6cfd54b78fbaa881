import assert from 'node:assert/strict';

import { faceShape } from '../../engine/geometry/faceShape.js';
import { runToEnd } from '../../engine/jobs.js';
import { mirrorEdit } from '../../engine/mirror/mirrorEdit.js';
import { FACE_NORMALS, FACE_U, FACE_V } from '../../engine/project/lattice.js';
import { storedShape } from '../../engine/project/shape.js';
import { add, times } from '../../engine/vector.js';
import { storedCells } from './projects.js';

/** The same model, with every edit mirrored along `axes`. Its `notice` is that of the last. */
export function withMirror(model, axes) {
    const mirrored = { ...model, notice: null };
    function* job(edit, command) {
        yield command(edit);
    }
    const run = (kind, command) =>
        model.document.run(kind, (edit) => {
            mirrored.notice = runToEnd(
                mirrorEdit(edit, model.objectId, axes, () => job(edit, command)),
            );
        });
    return Object.assign(mirrored, { document: { ...model.document, run } });
}

/** Every block's colour and corners, and every painted texel, as a point in sixteenths and a value. */
function samplesOf(model) {
    const shape = storedShape(model.project, model.objectId);
    const samples = [];
    const corners = [];
    for (const cell of storedCells(model)) {
        const low = times(cell, 16);
        const middle = add(low, [8, 8, 8]);
        samples.push([shape.colour(...cell), middle]);
        shape.corners(...cell, corners);
        FACE_NORMALS.forEach((normal, face) => {
            const centre = add(middle, times(normal, 7.75));
            for (const point of faceShape(corners, face).points)
                samples.push([0, centre, add(low, point)]);
            shape.tile(...cell, face)?.forEach((texel, at) => {
                const across = add(
                    times(FACE_U[face], (at & 15) - 7.5),
                    times(FACE_V[face], (at >> 4) - 7.5),
                );
                if (texel !== 0) samples.push([texel, add(centre, across)]);
            });
        });
    }
    return samples;
}

/** Asserts that a model's blocks, corners and paint are their own image in the plane at `span / 2`. */
export function assertSymmetric(model, axis, span, message = '') {
    const samples = samplesOf(model);
    const own = new Set(samples.map(String));
    const flip = (point) => point.map((at, along) => (along === axis ? 16 * span - at : at));
    const lone = samples.find(
        ([value, ...points]) => !own.has(String([value, ...points.map(flip)])),
    );
    assert.equal(lone, undefined, `no image along ${'xyz'[axis]} for ${lone} ${message}`);
}
