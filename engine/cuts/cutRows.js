import { openChunk } from '../project/chunk.js';
import { CHUNK_ROWS, CHUNK_SIZE } from '../project/lattice.js';

// Takes one cutter chunk out of one target chunk, a row of 32 cells at a time.

const SWAP_MASKS = [0x55555555, 0x33333333, 0x0f0f0f0f, 0x00ff00ff, 0x0000ffff];

const turnedByRows = new WeakMap();

/** Bit-matrix transpose by delta swaps: the bit number trades with the row's bits from `shift`. */
function transpose(rows, shift) {
    const turned = new Int32Array(rows);
    for (let level = 0; level < SWAP_MASKS.length; level++) {
        const mask = SWAP_MASKS[level];
        const width = 1 << level;
        const gap = width << shift;
        for (let row = 0; row < CHUNK_ROWS; row = (row + gap + 1) & ~gap) {
            const moved = ((turned[row] >>> width) ^ turned[row + gap]) & mask;
            turned[row] ^= moved << width;
            turned[row + gap] ^= moved;
        }
    }
    return turned;
}

const rowShift = (axis) => (axis === 1 ? 0 : 5);

/** A chunk's occupancy with the bits running along `axis`, whose place in the row number x takes. */
function rowsAlong(chunk, axis) {
    const { rows, revision } = openChunk(chunk);
    if (axis === 0) return rows;
    let turned = turnedByRows.get(rows);
    if (turned?.axis !== axis || turned.revision !== revision) {
        turned = { axis, revision, rows: transpose(rows, rowShift(axis)) };
        turnedByRows.set(rows, turned);
    }
    return turned.rows;
}

/** For each of the cutter's bits, the target's bits that fall on it or on a higher one. */
function bitsFrom({ first, cells }) {
    const masks = new Int32Array(CHUNK_SIZE);
    for (let at = 0; at < cells.length; at++) masks[cells[at]] |= 1 << (first + at);
    for (let bit = CHUNK_SIZE - 2; bit >= 0; bit--) masks[bit] |= masks[bit + 1];
    return masks;
}

/**
 * Clears the cells of `rows` that lie in the cutter's `chunk`. There is a span for each of the
 * target's axes: from its cell `first` on, the `cells` of that chunk met along the cutter's `axis`.
 */
export function subtractOverlap(rows, { chunk, spans: [alongX, alongY, alongZ] }) {
    const source = rowsAlong(chunk, alongX.axis);
    const masks = bitsFrom(alongX);
    const shiftY = rowShift(alongY.axis || alongX.axis);
    const shiftZ = rowShift(alongZ.axis || alongX.axis);
    const cellsY = alongY.cells;
    let last = 0;
    let kept = -1;
    for (let z = 0; z < alongZ.cells.length; z++) {
        const sourceRow = alongZ.cells[z] << shiftZ;
        const firstRow = alongY.first | ((alongZ.first + z) << 5);
        for (let y = 0, count = cellsY.length; y < count; y++) {
            const bits = source[sourceRow | (cellsY[y] << shiftY)];
            if (bits !== last) {
                last = bits;
                kept = -1;
                // Each end of a run flips all that lies past it, which serves any shift or scale.
                for (let ends = bits ^ (bits << 1); ends !== 0; ends &= ends - 1) {
                    // lowestBit, inlined for speed.
                    kept ^= masks[31 - Math.clz32(ends & -ends)];
                }
            }
            rows[firstRow + y] &= kept;
        }
    }
}
