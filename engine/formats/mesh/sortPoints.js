import { inBatches } from './batches.js';

const DIGIT_BITS = 11;
const DIGITS = 1 << DIGIT_BITS;

function* sortByDigit(order, values, axis, low, shift, digits) {
    const starts = new Int32Array(digits + 1);
    const sorted = new Int32Array(order.length);
    yield* inBatches(order.length, (from, to) => {
        for (let at = from; at < to; at++) {
            starts[(((values[order[at] * 3 + axis] - low) >>> shift) & (DIGITS - 1)) + 1]++;
        }
    });
    for (let digit = 1; digit < digits; digit++) starts[digit] += starts[digit - 1];
    yield* inBatches(order.length, (from, to) => {
        for (let at = from; at < to; at++) {
            const point = order[at];
            sorted[starts[((values[point * 3 + axis] - low) >>> shift) & (DIGITS - 1)]++] = point;
        }
    });
    return sorted;
}

/** A job giving each axis's `low` and `high` over these points, and the `bits` that any sets. */
export function* rangesOf(order, values) {
    const ranges = [0, 1, 2].map(() => ({ low: Infinity, high: -Infinity, bits: 0 }));
    yield* inBatches(order.length, (from, to) => {
        for (let axis = 0; axis < 3; axis++) {
            let { low, high, bits } = ranges[axis];
            for (let at = from; at < to; at++) {
                const value = values[order[at] * 3 + axis];
                if (value < low) low = value;
                if (value > high) high = value;
                bits |= value;
            }
            ranges[axis] = { low, high, bits };
        }
    });
    return ranges;
}

/** A job that sorts point ids along one axis, keeping the order of equals: a radix sort. */
export function* sortAlong(order, values, axis, { low, high, bits }) {
    let sorted = order;
    const lowestBit = Math.max(0, 31 - Math.clz32(bits & -bits));
    for (let shift = lowestBit; high - low >= 2 ** shift; shift += DIGIT_BITS) {
        const digits = Math.min(DIGITS, ((high - low) >>> shift) + 1);
        sorted = yield* sortByDigit(sorted, values, axis, low, shift, digits);
    }
    return sorted;
}
