'worklet';

import { packMesh } from '../meshFormat.js';
import { boundsOfBits, exposeCells } from './coarseGrid.js';
import { mergeCoarseFaces } from './coarseQuads.js';

/**
 * A first level-3 mesh of a chunk, straight from its packed runs. It knows nothing of neighbours,
 * cuts or paint, and each row of cells takes the colour of the longest run that meets it.
 */
export function sketchChunk({ runs, tints }) {
    const rows = new Int32Array(16);
    const longest = new Int32Array(16);
    const cellTints = new Int32Array(64);
    let xs = 0;
    let ys = 0;
    let zs = 0;
    const bitsByRow = new Int32Array(16);
    for (let at = 0, start = 0; at < runs.length; start += runs[at], at += 2) {
        if (runs[at + 1] === 0) continue;
        const length = runs[at];
        const end = start + length - 1;
        const firstRow = start >> 5;
        const lastRow = end >> 5;
        for (let row = firstRow; row <= lastRow; row++) {
            let bits = row === firstRow ? -1 << (start & 31) : -1;
            if (row === lastRow) bits &= -1 >>> (31 - (end & 31));
            const coarse = ((row >> 3) & 3) | ((row >> 8) << 2);
            bitsByRow[coarse] |= bits;
            ys |= 1 << (row & 31);
            zs |= 1 << (row >> 5);
            if (length <= longest[coarse]) continue;
            longest[coarse] = length;
            cellTints[coarse << 2] = tints[runs[at + 1]];
        }
    }
    for (let cell = 0; cell < 64; cell++) {
        const bits = bitsByRow[cell >> 2];
        if (((bits >> (8 * (cell & 3))) & 255) !== 0) rows[cell >> 2] |= 1 << (cell & 3);
        cellTints[cell] = cellTints[cell & ~3];
        xs |= bits;
    }
    const open = [null, null, null, null, null, null];
    const grid = { level: 3, rows, bounds: boundsOfBits([xs, ys, zs]), open };
    const masks = new Int32Array(16);
    const quads = [];
    for (let face = 0; face < 6; face++) {
        exposeCells(masks, grid, face);
        mergeCoarseFaces(grid, masks, cellTints, face, quads);
    }
    return packMesh([quads, [], [], []]);
}
