import { cutShape } from '../project/shape.js';
import { add, alongAxis } from '../vector.js';
import { KEY_STEPS, latticePlane, ROW, SQUARE } from './plane.js';

/** The most faces or edges that one push moves. */
export const REACH_LIMIT = 2 ** 17;

function exposedFaces({ has }, { cell, sides }, axis) {
    const { locate } = latticePlane(cell, axis);
    const level = cell[axis];
    const [outX, outY, outZ] = sides;
    const found = new Set([0]);
    const waiting = [0];
    while (waiting.length > 0 && found.size <= REACH_LIMIT) {
        const from = waiting.pop();
        for (let step = 0; step < 4; step++) {
            const key = from + KEY_STEPS[step];
            if (found.has(key)) continue;
            const at = locate(key, level);
            if (!has(at[0], at[1], at[2]) || has(at[0] + outX, at[1] + outY, at[2] + outZ))
                continue;
            found.add(key);
            waiting.push(key);
        }
    }
    return found;
}

function unbrokenCrease({ has }, { cell, sides }, axis) {
    const { first, locate } = latticePlane(cell, axis);
    const [one, other] = sides.flatMap((side, across) => (side ? [alongAxis(across, side)] : []));
    const diagonal = add(one, other);

    // Which of the four cells round the edge are filled.
    function pattern(key) {
        const at = locate(key, cell[axis]);
        const filled = (step) => (has(at[0] + step[0], at[1] + step[1], at[2] + step[2]) ? 1 : 0);
        if (!has(at[0], at[1], at[2])) return -1;
        const beside = filled(one) + 2 * filled(other);
        // A block that only touches an outer edge does not break its crease.
        return beside === 0 ? 0 : beside + 4 * filled(diagonal);
    }

    const touched = pattern(0);
    const found = new Set([0]);
    for (const step of sides[first] === 0 ? [1, -1] : [ROW, -ROW]) {
        for (let key = step; found.size <= REACH_LIMIT && pattern(key) === touched; key += step) {
            found.add(key);
        }
    }
    return found;
}

/**
 * The cells whose `part` a push moves, as keys in the plane square to `axis`. They are read from
 * the blocks that show, whatever their offsets. The search ends just past the limit.
 */
export function cellsInReach(project, part, reach, axis) {
    if (reach === 'one' || part.kind === 'corner') return new Set([0]);
    const find = part.kind === 'face' ? exposedFaces : unbrokenCrease;
    return find(cutShape(project, part.objectId), part, axis);
}

/** The part's 4, 2 or 1 corners: their `level` along the axis, and `steps` from a cell's key. */
export function cornersOfPart({ cell, sides }, axis) {
    const { first, second } = latticePlane(cell, axis);
    const isOn = (side, high) => side === 0 || side > 0 === high;
    return {
        level: cell[axis] + (sides[axis] > 0 ? 1 : 0),
        steps: SQUARE.filter(
            (_, at) => isOn(sides[first], at % 2 === 1) && isOn(sides[second], at > 1),
        ),
    };
}
