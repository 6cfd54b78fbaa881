// Every corner that one push moves lies in a single lattice plane, square to its axis. So cells
// and corners are known by one number: their two steps across that plane from the touched cell.

/** What a step along the plane's second axis adds to a key. A step along its first adds 1. */
export const ROW = 2 ** 20;

export const KEY_STEPS = [1, -1, ROW, -ROW];

/** The keys of a cell's four corners in the plane, less its own. */
export const SQUARE = [0, 1, ROW, ROW + 1];

export function latticePlane(cell, axis) {
    const first = (axis + 1) % 3;
    const second = (axis + 2) % 3;
    const firstStart = cell[first];
    const secondStart = cell[second];
    const point = [0, 0, 0];
    return {
        first,
        second,
        keyOf: (other) => other[first] - firstStart + (other[second] - secondStart) * ROW,
        /** The x, y, z of a key at a `level` along the axis, in an array that each call reuses. */
        locate(key, level) {
            const rows = Math.round(key / ROW) | 0;
            point[axis] = level;
            point[first] = firstStart + key - rows * ROW;
            point[second] = secondStart + rows;
            return point;
        },
    };
}
