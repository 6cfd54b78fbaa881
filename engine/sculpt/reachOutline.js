import { latticePlane, SIDE_ENDS, SIDE_STEPS } from '../geometry/plane.js';
import {
    bitsBeside,
    countPoints,
    forEachPoint,
    hasPoint,
    masked,
} from '../geometry/planeBitset.js';
import { offsetAlong, STEPS } from '../project/lattice.js';
import { storedShape } from '../project/shape.js';
import { Refusal } from '../Refusal.js';
import { cornersOfElement, isRingOfEdges, reachedCells, rimOf } from './reach.js';

// A hovering pointer asks about the same plane again and again, so the last answer is kept.
const lastByProject = new WeakMap();

/** The `cells` in reach, and `strokes`: pairs of a bitset and the corners to draw of each cell. */
function strokesOf(project, element, reach, plane) {
    const bySide = (bitsets) => bitsets.map((bitset, side) => [bitset, SIDE_ENDS[side]]);
    if (isRingOfEdges(element, reach)) {
        const { cells, sides } = rimOf(project, element, plane);
        return { cells, strokes: bySide(sides) };
    }
    const cells = reachedCells(project, element, reach, plane);
    if (element.kind !== 'face') {
        return { cells, strokes: [[cells, cornersOfElement(element, plane).steps]] };
    }
    const boundary = (step) => masked(cells, (key) => ~bitsBeside(cells, key, step));
    return { cells, strokes: bySide(SIDE_STEPS.map(boundary)) };
}

function traceOutline(project, element, reach, plane) {
    const shape = storedShape(project, element.objectId);
    const { level } = cornersOfElement(element, plane);
    const outline = { lines: [], points: [], count: 0 };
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

    try {
        const { cells, strokes } = strokesOf(project, element, reach, plane);
        for (const [bitset, corners] of strokes) {
            const trace = tracing(corners);
            bitset.forEach((bits, key) => forEachPoint(key, bits, trace));
        }
        outline.count = isRingOfEdges(element, reach) ? list.length / 6 : countPoints(cells);
        return { cells, outline };
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { cells: new Map(), outline };
    }
}

/**
 * What a push of `element` will move, as flat x, y, z lists in its object's coordinates: `lines`
 * (pairs of points) round the faces or along the edges, and `points` on a corner; with the `count`
 * of those elements. A push past the limit will move nothing.
 */
export function reachOutline(project, element, reach) {
    const { objectId, cell, sides } = element;
    const axis = element.face >> 1;
    const question = JSON.stringify([project.revision, objectId, reach, sides, axis, cell[axis]]);
    const plane = latticePlane(axis);
    let last = lastByProject.get(project);
    if (
        last?.question !== question ||
        !hasPoint(last.cells, cell[plane.first], cell[plane.second])
    ) {
        last = { question, ...traceOutline(project, element, reach, plane) };
        lastByProject.set(project, last);
    }
    return last.outline;
}
