import { cellIndex, chunkKeyAt, HEIGHT_AXES, WIDTH_AXES } from '../project/lattice.js';
import { wordRow, wordStart } from './planeBitset.js';

// Coordinates in the lattice planes that lie square to one axis. A point in such a plane
// is `a` along its first axis, `b` along its second, and a `level` along the axis itself.

export const SIDE_STEPS = [
    [-1, 0],
    [1, 0],
    [0, -1],
    [0, 1],
];

/** From a cell to its four corners in the plane. */
export const SQUARE = [
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1],
];

/** The two corners of a cell's side, in the order of SIDE_STEPS. */
export const SIDE_ENDS = [
    [0, 2],
    [1, 3],
    [0, 1],
    [2, 3],
].map((ends) => ends.map((corner) => SQUARE[corner]));

/** To a cell's eight neighbours, the diagonal ones last. */
export const AROUND = [...SIDE_STEPS, ...SQUARE.map(([a, b]) => [2 * a - 1, 2 * b - 1])];

export function latticePlane(axis) {
    const first = WIDTH_AXES[axis];
    const second = HEIGHT_AXES[axis];
    const point = [0, 0, 0];

    /** The x, y, z of a point, in an array that each call reuses. */
    function locate(a, b, level) {
        point[axis] = level;
        point[first] = a;
        point[second] = b;
        return point;
    }

    /** A word's `chunkKey`, and the `index` in that chunk of its first point. */
    function wordAt(key, level) {
        locate(wordStart(key), wordRow(key), level);
        return {
            chunkKey: chunkKeyAt(point[0], point[1], point[2]),
            index: cellIndex(point[0], point[1], point[2]),
        };
    }

    /** Which of a word's cells are filled, where `rowsOf(chunk)` gives a chunk's rows. */
    function filledBits(chunks, rowsOf, key, level) {
        const { chunkKey, index } = wordAt(key, level);
        const chunk = chunks.get(chunkKey);
        if (chunk === undefined || chunk.count === 0) return 0;
        const rows = rowsOf(chunk);
        const row = index >> 5;
        if (first === 0) return rows[row];
        let bits = 0;
        for (let y = 0, x = index & 31; y < 32; y++) bits |= ((rows[row + y] >>> x) & 1) << y;
        return bits;
    }

    // `indexShift` turns a bit's number into a step in a chunk's indexes.
    return { axis, first, second, indexShift: 5 * first, locate, wordAt, filledBits };
}
