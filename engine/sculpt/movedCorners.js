import { offsetAlong, packOffset, STEPS } from '../project/lattice.js';
import { storedShape } from '../project/shape.js';
import { Refusal } from '../Refusal.js';
import { alongAxis } from '../vector.js';
import { someCellAround } from './blockOffsets.js';
import { KEY_STEPS, latticePlane } from './plane.js';
import { cellsInReach, cornersOfPart, REACH_LIMIT } from './reach.js';

/** The offset that puts the corner one step along `axis` at the same point as this one. */
function meetingOffset(offset, axis, step) {
    const [x, y, z] = alongAxis(axis, step * STEPS);
    return packOffset(
        offsetAlong(offset, 0) - x,
        offsetAlong(offset, 1) - y,
        offsetAlong(offset, 2) - z,
    );
}

/**
 * The corners that a push moves: the `level` of their plane, and their `offsets` by key in it.
 * Neighbours at the same point come too. Those joined along the axis are in another plane, so
 * they stay, which is what lets a collapsed face be opened again.
 */
export function movedCorners(project, part, reach, axis) {
    const cells = cellsInReach(project, part, reach, axis);
    if (cells.size > REACH_LIMIT) throw new Refusal('sculpt.pushTooLarge', { limit: REACH_LIMIT });
    const shape = storedShape(project, part.objectId);
    const { first, second, locate } = latticePlane(part.cell, axis);
    const { level, steps } = cornersOfPart(part, axis);
    const offsets = new Map();
    cells.forEach((cell) => {
        for (let corner = 0; corner < steps.length; corner++) {
            const key = cell + steps[corner];
            if (offsets.has(key)) continue;
            const at = locate(key, level);
            offsets.set(key, shape.offset(at[0], at[1], at[2]));
        }
    });
    // A Map's forEach also visits the entries added on the way.
    offsets.forEach((offset, from) => {
        for (let step = 0; step < 4; step++) {
            const key = from + KEY_STEPS[step];
            if (offsets.has(key)) continue;
            const at = locate(key, level);
            const found = shape.offset(at[0], at[1], at[2]);
            if ((found | offset) === 0) continue;
            const meets =
                found === meetingOffset(offset, step < 2 ? first : second, step & 1 ? -1 : 1);
            if (meets && someCellAround(at[0], at[1], at[2], shape.has)) offsets.set(key, found);
        }
    });
    return { level, offsets };
}
