import { FACE_NORMALS, HEIGHT_AXES, WIDTH_AXES } from '../project/lattice.js';
import { cutShape } from '../project/shape.js';
import { add, alongAxis } from '../vector.js';
import { elementAt } from './pickElement.js';

// In blocks, from the touch.
const FURTHEST = 1024;

/** The outer edge of a face that is met by going straight along it, with its `distance`; or null. */
function edgeToward({ has }, hit, axis, way) {
    const [step, out] = [alongAxis(axis, way), FACE_NORMALS[hit.face]];
    let { cell } = hit;
    for (let walked = 0; walked < FURTHEST; walked++) {
        const next = add(cell, step);
        if (!has(...next)) {
            const distance = Math.abs(cell[axis] + Math.max(0, way) - hit.local[axis]);
            return { element: elementAt({ ...hit, cell }, add(out, step)), distance };
        }
        if (has(...add(next, out))) return null;
        cell = next;
    }
    return null;
}

/** The nearest outer edge of the whole flat face that a hit is on, or null in the floor of a pit. */
export function pickCrease(project, hit) {
    const shape = cutShape(project, hit.objectId);
    const edges = [WIDTH_AXES, HEIGHT_AXES]
        .flatMap((axes) => [1, -1].map((way) => edgeToward(shape, hit, axes[hit.face >> 1], way)))
        .filter((edge) => edge !== null);
    return edges.sort((a, b) => a.distance - b.distance)[0]?.element ?? null;
}
