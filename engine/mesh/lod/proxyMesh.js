'worklet';

import { packMesh } from '../meshFormat.js';
import { createGrid, exposeCells } from './coarseGrid.js';
import { mergeCoarseFaces } from './coarseQuads.js';

/**
 * A quick stand-in for a chunk at LOD 3, straight from its packed runs. It knows nothing of neighbours,
 * cuts or paint, and each row of cells takes the colour of the longest run that meets it.
 */
export function proxyMesh({ runs, tints, bounds }) {
    const blocks = new Int32Array(16);
    const longest = new Int32Array(16);
    const cellTints = new Int32Array(64);
    for (let at = 0, start = 0; at < runs.length; start += runs[at], at += 2) {
        if (runs[at + 1] === 0) continue;
        const length = runs[at];
        const end = start + length - 1;
        // Eight rows at a time: those that lie in one row of cells.
        for (let from = start; from <= end; from = (from | 255) + 1) {
            const to = end < (from | 255) ? end : from | 255;
            const row = ((from >> 8) & 3) | ((from >> 13) << 2);
            const head = -1 << (from & 31);
            const tail = -1 >>> (31 - (to & 31));
            const crossed = (to >> 5) - (from >> 5);
            blocks[row] |= crossed === 0 ? head & tail : crossed === 1 ? head | tail : -1;
            if (length <= longest[row]) continue;
            longest[row] = length;
            cellTints[row << 2] = tints[runs[at + 1]];
        }
    }
    const rows = new Int32Array(16);
    for (let cell = 0; cell < 64; cell++) {
        if (((blocks[cell >> 2] >> (8 * (cell & 3))) & 255) !== 0)
            rows[cell >> 2] |= 1 << (cell & 3);
        cellTints[cell] = cellTints[cell & ~3];
    }
    const open = [null, null, null, null, null, null];
    const grid = createGrid(3, rows, bounds, open);
    const masks = new Int32Array(16);
    const quads = [];
    for (let face = 0; face < 6; face++) {
        exposeCells(masks, grid, face);
        mergeCoarseFaces(grid, masks, cellTints, face, quads);
    }
    return packMesh([quads, [], [], []]);
}
