import { countBits, lowestBit, runsTouching } from '../bits.js';

/**
 * A sparse set of cells or corners in one lattice plane: a Map from a word's key to 32 points along
 * the plane's first axis, a bit each. Every word lies within one chunk.
 *
 * @typedef {Map<number, number>} PlaneBitset
 */

/** What a step along the plane's second axis adds to a word's key. The next word along adds 1. */
export const ROW = 2 ** 17;

export const wordKey = (a, b) => (a >> 5) + b * ROW;
export const wordRow = (key) => Math.round(key / ROW) | 0;
export const wordStart = (key) => (key - wordRow(key) * ROW) << 5;

export function addBits(bitset, key, bits) {
    if (bits !== 0) bitset.set(key, (bitset.get(key) ?? 0) | bits);
}

export const addPoint = (bitset, a, b) => addBits(bitset, wordKey(a, b), 1 << (a & 31));

export const hasPoint = (bitset, a, b) =>
    ((bitset.get(wordKey(a, b)) ?? 0) & (1 << (a & 31))) !== 0;

export const bitsetOf = (a, b) => new Map([[wordKey(a, b), 1 << (a & 31)]]);

export function countPoints(bitset) {
    let count = 0;
    bitset.forEach((bits) => (count += countBits(bits)));
    return count;
}

/** Those of a bitset's points that are among the bits of `maskAt(key)`. */
export function masked(bitset, maskAt) {
    const kept = new Map();
    bitset.forEach((bits, key) => addBits(kept, key, bits & maskAt(key)));
    return kept;
}

/** The rectangle round a bitset's points: `min` and an exclusive `max`, each an `[a, b]`. */
export function boundsOf(bitset) {
    const min = [Infinity, Infinity];
    const max = [-Infinity, -Infinity];
    bitset.forEach((bits, key) => {
        min[0] = Math.min(min[0], wordStart(key) + lowestBit(bits));
        max[0] = Math.max(max[0], wordStart(key) + 32 - Math.clz32(bits));
        min[1] = Math.min(min[1], wordRow(key));
        max[1] = Math.max(max[1], wordRow(key) + 1);
    });
    return { min, max };
}

/** Of a word's points, those from which a step `[da, db]`, each -1 to 1, lands in the bitset. */
export function bitsBeside(bitset, key, step) {
    const row = key + step[1] * ROW;
    const bits = bitset.get(row) ?? 0;
    if (step[0] === 0) return bits;
    const next = bitset.get(row + step[0]) ?? 0;
    return step[0] > 0 ? (bits >>> 1) | (next << 31) : (bits << 1) | (next >>> 31);
}

/** Morphological dilation: all the points that any of these steps leads to from the bitset. */
export function dilate(bitset, steps, reached = new Map()) {
    for (const [da, db] of steps) {
        bitset.forEach((bits, key) => {
            const row = key + db * ROW;
            addBits(reached, row, da === 0 ? bits : da > 0 ? bits << 1 : bits >>> 1);
            if (da !== 0) addBits(reached, row + da, da > 0 ? bits >>> 31 : bits << 31);
        });
    }
    return reached;
}

/** Calls `visit(a, b)` for each of a word's points. */
export function forEachPoint(key, bits, visit) {
    if (bits === 0) return;
    const start = wordStart(key);
    const b = wordRow(key);
    for (let left = bits; left !== 0; left &= left - 1) visit(start + lowestBit(left), b);
}

export function listPoints(bitset) {
    const points = [];
    bitset.forEach((bits, key) => forEachPoint(key, bits, (a, b) => points.push([a, b])));
    return points;
}

/**
 * A scanline flood fill, a word at a time: the points joined to `[a, b]` among those of
 * `roomAt(key)`, or null as soon as there are more than `limit`. Floods that share an `unfound` map
 * find each point once between them.
 */
export function floodFill([a, b], roomAt, limit, unfound = new Map()) {
    const found = new Map();
    const waiting = [wordKey(a, b), 1 << (a & 31)];
    for (let count = 0; waiting.length > 0;) {
        const seeds = waiting.pop();
        const key = waiting.pop();
        let room = unfound.get(key);
        if (room === undefined) unfound.set(key, (room = roomAt(key)));
        if ((seeds & room) === 0) continue;
        const bits = runsTouching(seeds, room);
        count += countBits(bits);
        if (count > limit) return null;
        unfound.set(key, room & ~bits);
        addBits(found, key, bits);
        waiting.push(key - ROW, bits, key + ROW, bits);
        if (bits & 1) waiting.push(key - 1, 1 << 31);
        if (bits < 0) waiting.push(key + 1, 1);
    }
    return found;
}
