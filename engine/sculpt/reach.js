import { rowsAfterCuts } from '../cuts/cuts.js';
import { volumeOf } from '../project/project.js';
import { cutShape } from '../project/shape.js';
import { add, alongAxis } from '../vector.js';
import { SQUARE } from '../geometry/plane.js';
import { addPoint, floodFill, bitsetOf, wordKey } from '../geometry/planeBitset.js';

/** The most faces or edges that one push moves. */
export const REACH_LIMIT = 2 ** 17;

function exposedFaces(project, { objectId, cell, sides }, { axis, first, second, filledBits }) {
    const { chunks } = volumeOf(project, objectId);
    const rowsOf = (chunk) => rowsAfterCuts(project, objectId, chunk);
    const start = wordKey(cell[first], cell[second]);
    const touched = 1 << (cell[first] & 31);
    const exposed = (key) =>
        (filledBits(chunks, rowsOf, key, cell[axis]) &
            ~filledBits(chunks, rowsOf, key, cell[axis] + sides[axis])) |
        (key === start ? touched : 0);
    return floodFill([cell[first], cell[second]], exposed, REACH_LIMIT);
}

function unbrokenCrease(project, { objectId, cell, sides }, { first, second }) {
    const { has } = cutShape(project, objectId);
    const [one, other] = sides.flatMap((side, across) => (side ? [alongAxis(across, side)] : []));
    const diagonal = add(one, other);

    // Which of the four cells round the edge are filled.
    function pattern(at) {
        const filled = (step) => (has(at[0] + step[0], at[1] + step[1], at[2] + step[2]) ? 1 : 0);
        if (!has(at[0], at[1], at[2])) return -1;
        const beside = filled(one) + 2 * filled(other);
        // A block that only touches an outer edge does not break its crease.
        return beside === 0 ? 0 : beside + 4 * filled(diagonal);
    }

    const touched = pattern(cell);
    const along = sides.indexOf(0);
    const found = bitsetOf(cell[first], cell[second]);
    let count = 1;
    for (const step of [1, -1]) {
        const at = [...cell];
        for (at[along] += step; pattern(at) === touched; at[along] += step) {
            if (++count > REACH_LIMIT) return null;
            addPoint(found, at[first], at[second]);
        }
    }
    return found;
}

/**
 * The bitset of cells whose `element` a push moves, or null past the limit. They are read from the
 * blocks that show, whatever their offsets.
 */
export function cellsInReach(project, element, reach, plane) {
    if (reach === 'one' || element.kind === 'corner') {
        return bitsetOf(element.cell[plane.first], element.cell[plane.second]);
    }
    return (element.kind === 'face' ? exposedFaces : unbrokenCrease)(project, element, plane);
}

/** The element's 4, 2 or 1 corners: their `level` along the axis, and `steps` from its cell. */
export function cornersOfElement({ cell, sides }, { axis, first, second }) {
    const isOn = (side, step) => side === 0 || side > 0 === step > 0;
    return {
        level: cell[axis] + (sides[axis] > 0 ? 1 : 0),
        steps: SQUARE.filter(([da, db]) => isOn(sides[first], da) && isOn(sides[second], db)),
    };
}
