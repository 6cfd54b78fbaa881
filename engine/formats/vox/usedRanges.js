import { inBatches } from '../../jobs.js';
import { MODEL_SIDE } from './limits.js';

export const RECORDS_A_STEP = 32768;

/** Widens the box from `low` to `high` to hold a record, unless that is no block. */
function widen(low, high, size, record) {
    const point = [record & 255, (record >> 8) & 255, (record >> 16) & 255];
    if (record >> 24 === 0 || point[0] >= size[0] || point[1] >= size[1] || point[2] >= size[2]) {
        return;
    }
    for (let axis = 0; axis < 3; axis++) {
        if (point[axis] < low[axis]) low[axis] = point[axis];
        if (point[axis] > high[axis]) high[axis] = point[axis];
    }
}

/** The index of the first record outside the box, or `to`. */
function firstOutside(records, from, to, low, high) {
    // x and z are tested together, and y by itself. A borrow in any of them sets a spare bit.
    const lowXZ = low[0] | (low[2] << 16);
    const highXZ = high[0] | (high[2] << 16);
    const lowY = low[1] << 8;
    const highY = high[1] << 8;
    let at = from;
    for (; at < to; at++) {
        const xz = records[at] & 0xff00ff;
        const y = records[at] & 0xff00;
        if ((((xz - lowXZ) | (highXZ - xz)) & 0x1000100) !== 0 || y < lowY || y > highY) break;
    }
    return at;
}

/** A job that gives the first and last coordinate in use on each of a model's axes, or null. */
export function* usedRanges({ records, size }) {
    const low = size.map(() => MODEL_SIDE - 1);
    const high = [0, 0, 0];
    const widenToAll = (from, to) => {
        for (let at = from; (at = firstOutside(records, at, to, low, high)) < to; at++) {
            widen(low, high, size, records[at]);
        }
    };
    yield* inBatches(records.length, widenToAll, RECORDS_A_STEP);
    return low[0] > high[0] ? null : low.map((first, axis) => [first, high[axis]]);
}
