import { offsetAlong, STEPS } from '../project/lattice.js';
import { storedShape } from '../project/shape.js';
import { latticePlane, ROW } from './plane.js';
import { cellsInReach, cornersOfPart, REACH_LIMIT } from './reach.js';

// For each side of a square: the step to the cell beyond it, then its two corners.
const BORDERS = [
    [-1, 0, ROW],
    [1, 1, ROW + 1],
    [-ROW, 0, 1],
    [ROW, ROW, ROW + 1],
];

// A hovering pointer asks about the same plane again and again, so the last answer is kept.
const lastByProject = new WeakMap();

function traceOutline(project, part, axis, cells) {
    const shape = storedShape(project, part.objectId);
    const { locate } = latticePlane(part.cell, axis);
    const { level, steps } = cornersOfPart(part, axis);
    const outline = { lines: [], points: [] };

    function addCorner(list, key) {
        const at = locate(key, level);
        const offset = shape.offset(at[0], at[1], at[2]);
        at.forEach((value, along) => list.push(value + offsetAlong(offset, along) / STEPS));
    }

    if (cells.size > REACH_LIMIT) return outline;
    cells.forEach((key) => {
        if (part.kind !== 'face') {
            const list = part.kind === 'edge' ? outline.lines : outline.points;
            steps.forEach((step) => addCorner(list, key + step));
            return;
        }
        for (let side = 0; side < 4; side++) {
            if (cells.has(key + BORDERS[side][0])) continue;
            addCorner(outline.lines, key + BORDERS[side][1]);
            addCorner(outline.lines, key + BORDERS[side][2]);
        }
    });
    return outline;
}

/**
 * What a push of `part` will move, as flat x, y, z lists in its object's coordinates: `lines`
 * (pairs of points) round the faces or along the edges, and `points` on a corner. A push past the
 * limit will move nothing.
 */
export function partOutline(project, part, reach) {
    const { objectId, cell, sides } = part;
    const axis = part.face >> 1;
    const question = `${project.revision} ${objectId} ${reach} ${sides} ${axis} ${cell[axis]}`;
    const last = lastByProject.get(project);
    if (last?.question === question && last.cells.has(last.keyOf(cell))) return last.outline;
    const cells = cellsInReach(project, part, reach, axis);
    const outline = traceOutline(project, part, axis, cells);
    lastByProject.set(project, { question, cells, outline, keyOf: latticePlane(cell, axis).keyOf });
    return outline;
}
