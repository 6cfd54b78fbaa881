import { FACE_CORNERS } from '../../project/lattice.js';
import { faceShapeOfOffsets } from '../../geometry/faceShape.js';
import { length, subtract } from '../../vector.js';
import { createPlate, platePoint, turnOf } from './plate.js';
import { coverPlates } from './texelCover.js';

/*
 * A form is all that paint needs to know of a face's shape, shared by the faces that have it:
 * its four `points`, its `plates`, its `visible` texels, and the `parts` that it is made of. A part
 * is `{ corners, plate }`: anticlockwise indexes into the points, and an index into the plates, or
 * -1 if the part has no area.
 */

const QUAD = [0, 1, 2, 3];
const REMEMBERED_FORMS = 4096;

const spareCorner = (corners) => QUAD.find((corner) => !corners.includes(corner));

function platesOf({ points, uvs, triangles }) {
    const plateOf = ({ corners }, outline) =>
        createPlate(
            corners.map((corner) => points[corner]),
            corners.map((corner) => uvs[corner]),
            outline,
        );
    const plates = triangles.map((triangle) => plateOf(triangle));
    if (plates.length < 2) return plates;
    const spare = spareCorner(triangles[0].corners);
    const even = length(subtract(platePoint(plates[0], ...uvs[spare]), points[spare])) < 1e-9;
    const convex = QUAD.every((at) => turnOf(uvs[at], uvs[(at + 1) & 3], uvs[(at + 2) & 3]) >= 0);
    return even && convex ? [plateOf(triangles[0], uvs)] : plates;
}

function partsOf(triangles, plates) {
    if (plates.length === 0) return [{ corners: QUAD, plate: -1 }];
    if (plates.length < triangles.length) return [{ corners: QUAD, plate: 0 }];
    const parts = triangles.map(({ corners }, plate) => ({ corners, plate }));
    if (parts.length === 2) return parts;
    const spare = spareCorner(parts[0].corners);
    return [parts[0], { corners: [(spare + 3) & 3, spare, (spare + 1) & 3], plate: -1 }];
}

function createForm(direction, offsets) {
    const shape = faceShapeOfOffsets(direction, offsets);
    const plates = platesOf(shape);
    return {
        plain: offsets.every((offset) => offset === 0),
        points: shape.points,
        plates,
        parts: partsOf(shape.triangles, plates),
        visible: coverPlates(plates),
    };
}

export const PLAIN_FORMS = FACE_CORNERS.map((_, direction) => createForm(direction, [0, 0, 0, 0]));
const pushedForms = new Map();

/** The form of a face whose four corners have these packed offsets. */
export function formOf(direction, a, b, c, d) {
    if ((a | b | c | d) === 0) return PLAIN_FORMS[direction];
    const key = `${direction} ${a} ${b} ${c} ${d}`;
    if (!pushedForms.has(key)) {
        if (pushedForms.size >= REMEMBERED_FORMS) pushedForms.clear();
        pushedForms.set(key, createForm(direction, [a, b, c, d]));
    }
    return pushedForms.get(key);
}
