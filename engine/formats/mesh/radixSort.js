import { lowestBit } from '../../bits.js';
import { inBatches } from '../../jobs.js';
import { UNITS_PER_STEP } from './meshBuilder.js';

const DIGIT_BITS = 11;
const DIGITS = 1 << DIGIT_BITS;

// These loops do little for each point.
const BATCH = 16384;

/** Adds to the `count` points listed so far, and gives their new number. */
function listOnGrid({ ids, low, high, bits }, listed, values, from, to) {
    let count = listed;
    for (let point = from, at = from * 3; point < to; point++, at += 3) {
        if (((values[at] | values[at + 1] | values[at + 2]) & (UNITS_PER_STEP - 1)) !== 0) continue;
        ids[count++] = point;
        for (let axis = 0; axis < 3; axis++) {
            const value = values[at + axis];
            if (value < low[axis]) low[axis] = value;
            if (value > high[axis]) high[axis] = value;
            bits[axis] |= value;
        }
    }
    return count;
}

/**
 * A job giving the `ids` of the points on the grid of push steps; no other can lie on a plain
 * face's edge. For each axis it also gives their `low`, their `high` and the `bits` that any sets.
 */
export function* gridPoints({ values, count }) {
    const grid = {
        ids: new Int32Array(count),
        low: new Int32Array(3).fill(2 ** 31 - 1),
        high: new Int32Array(3).fill(-(2 ** 31)),
        bits: new Int32Array(3),
    };
    let listed = 0;
    const list = (from, to) => (listed = listOnGrid(grid, listed, values, from, to));
    yield* inBatches(count, list, BATCH);
    return { ...grid, ids: grid.ids.subarray(0, listed) };
}

/** The order does not matter for counting, so it goes through the points as they lie in memory. */
function countDigits(starts, digitOf, ids, values, axis, low, shift, from, to) {
    for (let at = from; at < to; at++) {
        const digit = ((values[ids[at] * 3 + axis] - low) >>> shift) & (DIGITS - 1);
        digitOf[ids[at]] = digit;
        starts[digit + 1]++;
    }
}

function scatterByDigit(starts, digitOf, order, sorted, from, to) {
    for (let at = from; at < to; at++) sorted[starts[digitOf[order[at]]]++] = order[at];
}

/** A job that sorts `order`, the ids of `grid`, along one axis, by a stable LSD radix sort. */
export function* sortAlong(order, { ids, low, high, bits }, { values, count }, axis) {
    const span = high[axis] - low[axis];
    const firstShift = Math.max(0, lowestBit(bits[axis]));
    const digitOf = new Uint16Array(count);
    let sorted = order;
    for (let shift = firstShift; span >= 2 ** shift; shift += DIGIT_BITS) {
        const digits = Math.min(DIGITS, (span >>> shift) + 1);
        const starts = new Int32Array(digits + 1);
        const [before, after] = [sorted, new Int32Array(ids.length)];
        const tally = (from, to) =>
            countDigits(starts, digitOf, ids, values, axis, low[axis], shift, from, to);
        const scatter = (from, to) => scatterByDigit(starts, digitOf, before, after, from, to);
        yield* inBatches(ids.length, tally, BATCH);
        for (let digit = 1; digit < digits; digit++) starts[digit] += starts[digit - 1];
        yield* inBatches(ids.length, scatter, BATCH);
        sorted = after;
    }
    return sorted;
}
