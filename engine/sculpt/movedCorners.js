import { offsetAlong, packOffset, STEPS } from '../project/lattice.js';
import { storedShape } from '../project/shape.js';
import { Refusal } from '../Refusal.js';
import { alongAxis } from '../vector.js';
import { someCellAround } from '../geometry/blockOffsets.js';
import { SIDE_STEPS } from '../geometry/plane.js';
import { cellsInReach, cornersOfElement, REACH_LIMIT } from './reach.js';
import { addPoint, bitsBeside, forEachPoint, hasPoint, dilate } from '../geometry/planeBitset.js';

/** The offset that puts the corner one step along `axis` at the same point as this one. */
function meetingOffset(offset, axis, step) {
    const [x, y, z] = alongAxis(axis, step * STEPS);
    return packOffset(
        offsetAlong(offset, 0) - x,
        offsetAlong(offset, 1) - y,
        offsetAlong(offset, 2) - z,
    );
}

/** A flat a, b list of the points that have a neighbour outside the bitset. */
function boundaryOf(bitset) {
    const boundary = [];
    bitset.forEach((bits, key) => {
        let inner = bits;
        for (let side = 0; side < 4; side++) inner &= bitsBeside(bitset, key, SIDE_STEPS[side]);
        forEachPoint(key, bits & ~inner, (a, b) => boundary.push(a, b));
    });
    return boundary;
}

/**
 * The corners that a push moves: the `level` of their plane, and their `bitset` in it.
 * Neighbours at the same point come too. Those joined along the axis are in another plane, so
 * they stay, which is what lets a collapsed face be opened again.
 */
export function movedCorners(project, element, reach, plane) {
    const cells = cellsInReach(project, element, reach, plane);
    if (cells === null) throw new Refusal('sculpt.pushTooLarge', { limit: REACH_LIMIT });
    const shape = storedShape(project, element.objectId);
    const { first, second, locate } = plane;
    const { level, steps } = cornersOfElement(element, plane);
    const bitset = dilate(cells, steps);
    const boundary = boundaryOf(bitset);
    for (let next = 0; next < boundary.length; next += 2) {
        const from = locate(boundary[next], boundary[next + 1], level);
        const offset = shape.offset(from[0], from[1], from[2]);
        for (let side = 0; side < 4; side++) {
            const a = boundary[next] + SIDE_STEPS[side][0];
            const b = boundary[next + 1] + SIDE_STEPS[side][1];
            if (hasPoint(bitset, a, b)) continue;
            const at = locate(a, b, level);
            const found = shape.offset(at[0], at[1], at[2]);
            if ((found | offset) === 0) continue;
            const meets =
                found === meetingOffset(offset, side < 2 ? first : second, side & 1 ? 1 : -1);
            if (!meets || !someCellAround(at[0], at[1], at[2], shape.has)) continue;
            addPoint(bitset, a, b);
            boundary.push(a, b);
        }
    }
    return { level, bitset };
}
