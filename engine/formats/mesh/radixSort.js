import { lowestBit } from '../../bits.js';
import { inBatches } from '../../jobs.js';

const DIGIT_BITS = 11;
const DIGITS = 1 << DIGIT_BITS;

// These loops do little for each point.
const BATCH = 16384;

function measureAlong(grid, values, axis, from, to) {
    let low = grid.low[axis];
    let high = grid.high[axis];
    let bits = grid.bits[axis];
    for (let at = from * 3 + axis, end = to * 3; at < end; at += 3) {
        const value = values[at];
        if (value < low) low = value;
        if (value > high) high = value;
        bits |= value;
    }
    grid.low[axis] = low;
    grid.high[axis] = high;
    grid.bits[axis] = bits;
}

/**
 * A job giving the `ids` of a list's points, and for each axis their `low`, their `high` and the `bits` that any sets.
 */
export function* gridPoints({ values, count }) {
    const grid = {
        ids: new Int32Array(count),
        low: new Int32Array(3).fill(2 ** 31 - 1),
        high: new Int32Array(3).fill(-(2 ** 31)),
        bits: new Int32Array(3),
    };
    const measure = (from, to) => {
        for (let id = from; id < to; id++) grid.ids[id] = id;
        for (let axis = 0; axis < 3; axis++) measureAlong(grid, values, axis, from, to);
    };
    yield* inBatches(count, measure, BATCH);
    return grid;
}

function countDigits(starts, digitOf, values, axis, low, shift, from, to) {
    for (let at = from; at < to; at++) {
        const digit = ((values[at * 3 + axis] - low) >>> shift) & (DIGITS - 1);
        digitOf[at] = digit;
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
            countDigits(starts, digitOf, values, axis, low[axis], shift, from, to);
        const scatter = (from, to) => scatterByDigit(starts, digitOf, before, after, from, to);
        yield* inBatches(ids.length, tally, BATCH);
        for (let digit = 1; digit < digits; digit++) starts[digit] += starts[digit - 1];
        yield* inBatches(ids.length, scatter, BATCH);
        sorted = after;
    }
    return sorted;
}
