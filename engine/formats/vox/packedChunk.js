import { countBits } from '../../bits.js';
import { boundsOfBits } from '../../project/bounds.js';
import { createChunk } from '../../project/chunk.js';
import { CHUNK_ROWS, CHUNK_SIZE, chunkOrigin } from '../../project/lattice.js';
import { packRuns } from '../../project/runs.js';

// Packs chunks out of a workspace (see modelChunks.js), whose cells hold the file's colour indexes.

/** Adds a chunk's blocks to `tally`: the coordinates in use along x, y and z, then their number. */
function measure(tally, rows, firstRow) {
    for (let row = 0; row < CHUNK_ROWS; row++) {
        const bits = rows[firstRow + row];
        if (bits === 0) continue;
        tally[0] |= bits;
        tally[1] |= 1 << row;
        tally[2] |= 1 << (row >> 5);
        tally[3] += bits === -1 ? CHUNK_SIZE : countBits(bits);
    }
}

/** Takes one chunk out of the workspace, ready for `chunkFrom`; null if it has no blocks. */
export function takeChunk({ cells, rows }, number, key, paletteIndexOf) {
    const firstRow = number * CHUNK_ROWS;
    const endRow = firstRow + CHUNK_ROWS;
    const tally = new Int32Array(4);
    measure(tally, rows, firstRow);
    const [xs, ys, zs, count] = tally;
    if (count === 0) return null;

    const ownRows = rows.subarray(firstRow, endRow);
    const ownCells = cells.subarray(firstRow * CHUNK_SIZE, endRow * CHUNK_SIZE);
    const runs = packRuns(ownRows, ownCells);
    const table = [0];
    const slotByColour = new Uint8Array(256);
    const addSlot = (colour) => {
        const index = paletteIndexOf(colour);
        if (!table.includes(index)) table.push(index);
        return (slotByColour[colour] = table.indexOf(index));
    };
    for (let at = 1; at < runs.length; at += 2) {
        if (runs[at] !== 0) runs[at] = slotByColour[runs[at]] || addSlot(runs[at]);
    }
    ownCells.fill(0);
    ownRows.fill(0);
    return { key, runs, table, count, bounds: boundsOfBits(chunkOrigin(key), [xs, ys, zs]) };
}

/** Instances share their runs, which an edit replaces and never writes to. */
export const chunkFrom = (packed) => ({
    ...createChunk(packed.key),
    ...packed,
    table: [...packed.table],
});
