import { COORDINATE_LIMIT } from '../project/lattice.js';
import { Refusal } from '../Refusal.js';

/** The most cells that one Place or Erase covers. */
export const BOX_CELL_LIMIT = 512 * 512;

const isCoordinate = (value) => Number.isInteger(value) && Math.abs(value) <= COORDINATE_LIMIT;

/** The cells of a box for which `wanted(x, y, z)` holds, as a flat x, y, z list. */
export function boxCells({ min, max }, wanted) {
    if (!min.every(isCoordinate) || !max.every(isCoordinate)) {
        throw new Refusal('sculpt.outOfRange', { limit: COORDINATE_LIMIT });
    }
    const size = min.reduce((product, low, axis) => product * Math.max(0, max[axis] - low), 1);
    if (size > BOX_CELL_LIMIT) throw new Refusal('sculpt.boxTooLarge', { limit: BOX_CELL_LIMIT });
    const cells = [];
    if (size === 0) return cells;
    for (let z = min[2]; z < max[2]; z++) {
        for (let y = min[1]; y < max[1]; y++) {
            for (let x = min[0]; x < max[0]; x++) if (wanted(x, y, z)) cells.push(x, y, z);
        }
    }
    return cells;
}
