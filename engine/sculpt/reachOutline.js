import { offsetAlong, STEPS } from '../project/lattice.js';
import { storedShape } from '../project/shape.js';
import { latticePlane, SIDE_STEPS, SQUARE } from '../geometry/plane.js';
import { cellsInReach, cornersOfElement } from './reach.js';
import { bitsBeside, forEachPoint, hasPoint } from '../geometry/planeBitset.js';

// The two corners of a square's side, in the order of SIDE_STEPS.
const SIDE_ENDS = [
    [0, 2],
    [1, 3],
    [0, 1],
    [2, 3],
].map((ends) => ends.map((corner) => SQUARE[corner]));

// A hovering pointer asks about the same plane again and again, so the last answer is kept.
const lastByProject = new WeakMap();

function traceOutline(project, element, plane, cells) {
    const shape = storedShape(project, element.objectId);
    const { level, steps } = cornersOfElement(element, plane);
    const outline = { lines: [], points: [] };
    const list = element.kind === 'corner' ? outline.points : outline.lines;

    const tracing = (corners) => (a, b) => {
        for (let corner = 0; corner < corners.length; corner++) {
            const at = plane.locate(a + corners[corner][0], b + corners[corner][1], level);
            const offset = shape.offset(at[0], at[1], at[2]);
            for (let axis = 0; axis < 3; axis++) {
                list.push(at[axis] + offsetAlong(offset, axis) / STEPS);
            }
        }
    };

    if (element.kind === 'face') {
        SIDE_STEPS.forEach((step, side) => {
            const trace = tracing(SIDE_ENDS[side]);
            cells.forEach((bits, key) =>
                forEachPoint(key, bits & ~bitsBeside(cells, key, step), trace),
            );
        });
    } else {
        cells.forEach((bits, key) => forEachPoint(key, bits, tracing(steps)));
    }
    return outline;
}

/**
 * What a push of `element` will move, as flat x, y, z lists in its object's coordinates: `lines`
 * (pairs of points) round the faces or along the edges, and `points` on a corner. A push past the
 * limit will move nothing.
 */
export function reachOutline(project, element, reach) {
    const { objectId, cell, sides } = element;
    const axis = element.face >> 1;
    const question = `${project.revision} ${objectId} ${reach} ${sides} ${axis} ${cell[axis]}`;
    const plane = latticePlane(axis);
    const last = lastByProject.get(project);
    if (
        last?.question === question &&
        hasPoint(last.cells, cell[plane.first], cell[plane.second])
    ) {
        return last.outline;
    }
    const cells = cellsInReach(project, element, reach, plane) ?? new Map();
    const outline = traceOutline(project, element, plane, cells);
    lastByProject.set(project, { question, cells, outline });
    return outline;
}
