import { objectSummary } from '../project/bounds.js';
import { offsetAlong, STEPS } from '../project/lattice.js';
import { cutShape } from '../project/shape.js';
import { boundsForPlanes } from './planes.js';

const EMPTY_BOUNDS = { min: [-3, 0, -3], max: [3, 3, 3] };
// A larger section is left undrawn, since it is traced again after every edit.
const SECTION_CELL_LIMIT = 64 * 64;

// Round a square: each corner, and the step to the cell across the side that starts there.
const ROUND = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
];
const ACROSS = [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
];

/** The point at `level` along `axis`, and at `a` and `b` along the next two axes. */
function pointAt(axis, level, a, b) {
    const point = [level, level, level];
    point[(axis + 1) % 3] = a;
    point[(axis + 2) % 3] = b;
    return point;
}

/** The four corners, in order, of a frame that lies in a mirror plane round its object. */
export function planeFrame(project, objectId, axis, span) {
    const { min, max } = boundsForPlanes(project, objectId) ?? EMPTY_BOUNDS;
    const margin = 0.5 + Math.max(...max.map((high, at) => high - min[at])) / 12;
    const side = (along, isHigh) => (isHigh ? max[along] + margin : min[along] - margin);
    return ROUND.map(([a, b]) =>
        pointAt(axis, span / 2, side((axis + 1) % 3, a), side((axis + 2) % 3, b)),
    );
}

/** Where a mirror plane meets its object's surface, as a flat list of line ends. */
export function planeSection(project, objectId, axis, span) {
    const { bounds } = objectSummary(project, objectId);
    if (bounds === null) return [];
    const [first, second] = [(axis + 1) % 3, (axis + 2) % 3];
    const { min, max } = bounds;
    if ((max[first] - min[first]) * (max[second] - min[second]) > SECTION_CELL_LIMIT) return [];
    const shape = cutShape(project, objectId);
    const isFilled = (a, b) => shape.has(...pointAt(axis, span >> 1, a, b));

    // In mid-block the plane passes halfway between two corners.
    function cornerAt(a, b) {
        const [low, high] = [span >> 1, (span + 1) >> 1].map((level) =>
            shape.offset(...pointAt(axis, level, a, b)),
        );
        const shift = (along) => (offsetAlong(low, along) + offsetAlong(high, along)) / (2 * STEPS);
        return pointAt(axis, span / 2, a + shift(first), b + shift(second));
    }

    const lines = [];
    for (let b = min[second]; b < max[second]; b++) {
        for (let a = min[first]; a < max[first]; a++) {
            if (!isFilled(a, b)) continue;
            for (let side = 0; side < 4; side++) {
                if (isFilled(a + ACROSS[side][0], b + ACROSS[side][1])) continue;
                for (const [da, db] of [ROUND[side], ROUND[(side + 1) & 3]]) {
                    lines.push(...cornerAt(a + da, b + db));
                }
            }
        }
    }
    return lines;
}
