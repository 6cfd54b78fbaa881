import { cellIndex, chunkKeyAt, HEIGHT_AXES, WIDTH_AXES } from '../project/lattice.js';
import { ROW, wordRow, wordStart } from './planeBitset.js';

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

    /**
     * Gives the function from a word's key to which of its cells are filled at `level`. It asks
     * `rowsOf(chunk)` for each chunk's rows once, so it holds only until the blocks change.
     */
    function filledReader(chunks, rowsOf, level) {
        const rowStep = second === 1 ? 1 : 32;
        const slices = new Map();

        function sliceAt(firstKey) {
            const { chunkKey, index } = wordAt(firstKey, level);
            const chunk = chunks.get(chunkKey);
            const slice = chunk?.count > 0 ? { rows: rowsOf(chunk), start: index >> 5 } : null;
            slices.set(firstKey, slice);
            return slice;
        }

        return (key) => {
            const within = wordRow(key) & 31;
            let slice = slices.get(key - within * ROW);
            if (slice === undefined) slice = sliceAt(key - within * ROW);
            if (slice === null) return 0;
            const { rows } = slice;
            const row = slice.start + within * rowStep;
            if (first === 0) return rows[row];
            let bits = 0;
            for (let y = 0, x = level & 31; y < 32; y++) bits |= ((rows[row + y] >>> x) & 1) << y;
            return bits;
        };
    }

    // `indexShift` turns a bit's number into a step in a chunk's indexes.
    return { axis, first, second, indexShift: 5 * first, locate, wordAt, filledReader };
}
