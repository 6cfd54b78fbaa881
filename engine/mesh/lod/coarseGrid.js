'worklet';

import { spanMask } from '../../bits.js';
import { HEIGHT_AXES, WIDTH_AXES } from '../../project/lattice.js';

// A grid is `{ level, rows, bounds, open }`: a chunk in cells of 2^level blocks, where a cell is
// full if any of its blocks is. Cut back to the blocks' `bounds`, it still encloses them, so a
// chunk at any level covers all that its neighbours' faces leave to it.
//
// For each face, `open` has rows of the border cells that the next chunk's solid blocks do not
// wholly cover, by height with a bit along the width; or null where all are open. `touched`
// is alike, and has the cells that those blocks cover in any part.

function halveBits(bits) {
    let half = (bits | (bits >>> 1)) & 0x55555555;
    half = (half | (half >>> 1)) & 0x33333333;
    half = (half | (half >>> 2)) & 0x0f0f0f0f;
    half = (half | (half >>> 4)) & 0x00ff00ff;
    return (half | (half >>> 8)) & 0xffff;
}

/** `firstRow` and `endRow` enclose the rows that are not empty. */
export const createGrid = (level, rows, bounds, open, touched = open) => ({
    level,
    rows,
    bounds,
    open,
    touched,
    firstRow: (bounds.min[2] >> level) << (5 - level),
    endRow: (((bounds.max[2] - 1) >> level) + 1) << (5 - level),
});

function borderOf({ min, max }, beyond, face) {
    const axis = face >> 1;
    if (beyond === null || (face & 1 ? min[axis] > 0 : max[axis] < 32)) return null;
    const depth = face & 1 ? 31 : 0;
    const inside = spanMask(min[WIDTH_AXES[axis]], max[WIDTH_AXES[axis]]);
    const open = new Int32Array(32);
    const touched = new Int32Array(32);
    for (let height = min[HEIGHT_AXES[axis]]; height < max[HEIGHT_AXES[axis]]; height++) {
        let covered = 0;
        if (axis === 1) covered = beyond[depth | (height << 5)];
        else if (axis === 2) covered = beyond[height | (depth << 5)];
        else
            for (let y = 0; y < 32; y++)
                covered |= ((beyond[y | (height << 5)] >>> depth) & 1) << y;
        open[height] = inside & ~covered;
        touched[height] = covered;
    }
    return { open, touched };
}

/** LOD 0, from a chunk's rows and the solid rows of the chunk beyond each face. */
export function blockGrid(rows, bounds, beyondFaces) {
    const borders = beyondFaces.map((beyond, face) => borderOf(bounds, beyond, face));
    const open = borders.map((border) => border && border.open);
    const touched = borders.map((border) => border && border.touched);
    return createGrid(0, rows, bounds, open, touched);
}

/** The rows of the next level from those of `level`: a cell is set if any within it is. */
export function halveRows(detailed, level) {
    const side = 16 >> level;
    const rows = new Int32Array(side * side);
    for (let z = 0; z < side; z++) {
        for (let y = 0; y < side; y++) {
            const at = 2 * y + 4 * side * z;
            const bits =
                detailed[at] |
                detailed[at + 1] |
                detailed[at + 2 * side] |
                detailed[at + 2 * side + 1];
            if (bits !== 0) rows[y + side * z] = halveBits(bits);
        }
    }
    return rows;
}

function halveBorder(border) {
    if (border === null) return null;
    const half = new Int32Array(border.length / 2);
    for (let at = 0; at < half.length; at++) {
        half[at] = halveBits(border[2 * at] | border[2 * at + 1]);
    }
    return half;
}

export const halveGrid = ({ level, rows, bounds, open, touched }) =>
    createGrid(
        level + 1,
        halveRows(rows, level),
        bounds,
        open.map(halveBorder),
        touched.map(halveBorder),
    );

/** Row masks of the cells on a face's border that the next chunk's blocks touch, or null. */
export function touchedCells({ level, touched }, face) {
    const border = touched[face];
    if (border === null) return null;
    const side = 32 >> level;
    const edge = face & 1 ? 0 : side - 1;
    const rows = new Int32Array(side * side);
    for (let height = 0; height < side; height++) {
        const bits = border[height];
        if (face >= 4) rows[height + side * edge] = bits;
        else if (face >= 2) rows[edge + side * height] = bits;
        else for (let y = 0; y < side; y++) rows[y + side * height] = ((bits >> y) & 1) << edge;
    }
    return rows;
}

/** Row masks of a grid's cells that show a face, written to `masks`, which must be zero. */
export function exposeCells(masks, grid, face) {
    const { rows } = grid;
    const shift = 5 - grid.level;
    const last = (1 << shift) - 1;
    const open = grid.open[face];
    const edge = face & 1 ? 0 : last;
    const step = (face < 4 ? 1 : last + 1) * (face & 1 ? -1 : 1);
    for (let row = grid.firstRow; row < grid.endRow; row++) {
        const cells = rows[row];
        if (cells === 0) continue;
        let front = 0;
        const y = row & last;
        const z = row >> shift;
        if (face < 2) {
            front = face === 0 ? cells >>> 1 : cells << 1;
            if (open !== null && ((open[z] >> y) & 1) === 0) front |= 1 << edge;
        } else if ((face < 4 ? y : z) !== edge) {
            front = rows[row + step];
        } else if (open !== null) {
            front = ~open[face < 4 ? z : y];
        }
        masks[row] = cells & ~front;
    }
}
