import { spanMask } from '../bits.js';
import { rowsAfterCuts } from '../cuts/cuts.js';
import { AROUND, SIDE_STEPS, SQUARE } from '../geometry/plane.js';
import {
    addBits,
    addPoint,
    bitsBeside,
    bitsetOf,
    dilate,
    floodFill,
    masked,
    ROW,
    wordKey,
} from '../geometry/planeBitset.js';
import { volumeOf } from '../project/project.js';
import { cutShape } from '../project/shape.js';
import { Refusal } from '../Refusal.js';
import { add, alongAxis } from '../vector.js';

/**
 * How far a push extends from the element touched: to it alone, its whole face or crease, the rim
 * of its face, or the like elements in a marked box of cells. It is read from the blocks that show,
 * whatever their offsets.
 *
 * @typedef {'one' | 'all' | 'ring' | { min: number[], max: number[] }} Reach
 */

/** The most faces or edges that one push moves. */
export const REACH_LIMIT = 2 ** 17;

function withinLimit(found) {
    if (found === null) throw new Refusal('sculpt.pushTooLarge', { limit: REACH_LIMIT });
    return found;
}

/** For a word's key: its cells that are `filled` in the element's plane, and those `exposed`. */
function wordReader(project, { objectId, cell, sides }, { axis, filledReader }) {
    const { chunks } = volumeOf(project, objectId);
    const rowsOf = (chunk) => rowsAfterCuts(project, objectId, chunk);
    const filled = filledReader(chunks, rowsOf, cell[axis]);
    const covered = filledReader(chunks, rowsOf, cell[axis] + sides[axis]);
    return { filled, exposed: (key) => filled(key) & ~covered(key) };
}

/** The cells of the flat face that holds the element and lies in `plane`, or null past the limit. */
export function exposedFaces(project, element, plane) {
    const [a, b] = [element.cell[plane.first], element.cell[plane.second]];
    const { exposed } = wordReader(project, element, plane);
    const start = wordKey(a, b);
    const roomAt = (key) => exposed(key) | (key === start ? 1 << (a & 31) : 0);
    return floodFill([a, b], roomAt, REACH_LIMIT);
}

/** The same for the eave of a slope, whose cells touch only by their corners where it runs aslant. */
function eaveFaces(project, element, plane) {
    const { exposed, filled } = wordReader(project, element, plane);
    const beside = (key, a, b) =>
        bitsBeside({ get: exposed }, key, [a, b]) | bitsBeside({ get: exposed }, key, [-a, -b]);
    const roomAt = (key) => exposed(key) | (filled(key) & beside(key, 1, 0) & beside(key, 0, 1));
    const start = [element.cell[plane.first], element.cell[plane.second]];
    const found = floodFill(start, roomAt, REACH_LIMIT);
    return found && masked(found, exposed);
}

function markedFaces(project, element, { min, max }, plane) {
    const { first, second } = plane;
    if ((max[first] - min[first]) * (max[second] - min[second]) > REACH_LIMIT) return null;
    const { exposed } = wordReader(project, element, plane);
    const found = new Map();
    for (let b = min[second]; b < max[second]; b++) {
        for (let a = min[first]; a < max[first]; a = (a | 31) + 1) {
            const span = spanMask(a & 31, Math.min(32, max[first] - (a & ~31)));
            addBits(found, wordKey(a, b), exposed(wordKey(a, b)) & span);
        }
    }
    return found;
}

function unbrokenCrease(project, { objectId, cell, sides }, mark, { first, second }) {
    const { has } = cutShape(project, objectId);
    const [one, other] = sides.flatMap((side, across) => (side ? [alongAxis(across, side)] : []));
    const diagonal = add(one, other);
    const along = sides.indexOf(0);

    // Which of the four cells round the edge are filled.
    function pattern(at) {
        const filled = (step) => (has(at[0] + step[0], at[1] + step[1], at[2] + step[2]) ? 1 : 0);
        if (mark !== null && (at[along] < mark.min[along] || at[along] >= mark.max[along]))
            return -1;
        if (!has(at[0], at[1], at[2])) return -1;
        const beside = filled(one) + 2 * filled(other);
        // A block that only touches an outer edge does not break its crease.
        return beside === 0 ? 0 : beside + 4 * filled(diagonal);
    }

    const touched = pattern(cell);
    const found = bitsetOf(cell[first], cell[second]);
    let count = 1;
    for (const step of touched === -1 ? [] : [1, -1]) {
        const at = [...cell];
        for (at[along] += step; pattern(at) === touched; at[along] += step) {
            if (++count > REACH_LIMIT) return null;
            addPoint(found, at[first], at[second]);
        }
    }
    return found;
}

/**
 * The rim of the flat face through which the element was touched, in that face's `plane`: its
 * `cells`, the empty `gaps` round them, and for each of SIDE_STEPS the cells with an outer edge on
 * that side. The foot of something that stands on the face is no rim.
 */
export function rimOf(project, element, plane) {
    const isEave = element.eaveAxis === plane.axis;
    const cells = withinLimit((isEave ? eaveFaces : exposedFaces)(project, element, plane));
    const { filled } = wordReader(project, element, plane);
    // Most words of a wide face are far from its rim.
    const isInner = (key) => {
        for (let at = 0; at < AROUND.length; at++) {
            if (cells.get(key + AROUND[at][0] + AROUND[at][1] * ROW) !== -1) return false;
        }
        return true;
    };
    const outer = masked(cells, (key) => (cells.get(key) === -1 && isInner(key) ? 0 : -1));
    const border = masked(dilate(outer, AROUND), (key) => ~cells.get(key));
    const gaps = masked(border, (key) => ~filled(key));
    const sides = SIDE_STEPS.map((step) => masked(outer, (key) => bitsBeside(gaps, key, step)));
    return { cells, gaps, sides };
}

/** The bitset of cells whose `element` is in reach. A ring of faces is the cells along the rim. */
export function reachedCells(project, element, reach, plane) {
    if (reach === 'one' || element.kind === 'corner') {
        return bitsetOf(element.cell[plane.first], element.cell[plane.second]);
    }
    if (reach === 'ring') {
        const { cells, gaps } = rimOf(project, element, plane);
        return masked(dilate(gaps, AROUND), (key) => cells.get(key));
    }
    const mark = reach === 'all' ? null : reach;
    if (element.kind === 'edge') return withinLimit(unbrokenCrease(project, element, mark, plane));
    return withinLimit(
        mark ? markedFaces(project, element, mark, plane) : exposedFaces(project, element, plane),
    );
}

/** Whether the reach is all the outer edges of a face. */
export const isRingOfEdges = ({ kind }, reach) => reach === 'ring' && kind === 'edge';

/** The element's 4, 2 or 1 corners: their `level` along the axis, and `steps` from its cell. */
export function cornersOfElement({ cell, sides }, { axis, first, second }) {
    const isOn = (side, step) => side === 0 || side > 0 === step > 0;
    return {
        level: cell[axis] + (sides[axis] > 0 ? 1 : 0),
        steps: SQUARE.filter(([da, db]) => isOn(sides[first], da) && isOn(sides[second], db)),
    };
}
