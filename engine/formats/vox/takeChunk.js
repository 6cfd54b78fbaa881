import { countBits } from '../../bits.js';
import { boundsOfBits } from '../../project/bounds.js';
import { createChunk } from '../../project/chunk.js';
import { CHUNK_CELLS, CHUNK_ROWS, CHUNK_SIZE } from '../../project/lattice.js';
import { packRuns } from '../../project/runs.js';

// Takes chunks out of a workspace (see modelChunks.js), whose cells hold slots in the model's table.

const SAMPLE_STRIDE = 257;

/** Adds a chunk's blocks to `tally`: the coordinates in use along x, y and z, then their number. */
function measure(tally, rows) {
    for (let row = 0; row < CHUNK_ROWS; row++) {
        const bits = rows[row];
        if (bits === 0) continue;
        tally[0] |= bits;
        tally[1] |= 1 << row;
        tally[2] |= 1 << (row >> 5);
        tally[3] += bits === -1 ? CHUNK_SIZE : countBits(bits);
    }
}

/** Renumbers the runs' slots, and gives the table of only the colours that they use. */
function narrowTable(runs, table) {
    const used = [0];
    const known = new Uint8Array(table.length);
    for (let at = 1; at < runs.length; at += 2) {
        const slot = runs[at];
        if (slot !== 0) runs[at] = known[slot] || (known[slot] = used.push(table[slot]) - 1);
    }
    return used;
}

/** Whether runs would be so short that packing would only make the cells larger. */
function isSpeckled(cells) {
    let changes = 0;
    for (let at = 0; at < CHUNK_CELLS - 1; at += SAMPLE_STRIDE)
        if (cells[at] !== cells[at + 1]) changes++;
    return changes * SAMPLE_STRIDE > CHUNK_CELLS / 4;
}

/** Takes one chunk out of the workspace; null if it has no blocks. */
export function takeChunk(workspace, number, key, table) {
    const rows = workspace.rows.subarray(number * CHUNK_ROWS, (number + 1) * CHUNK_ROWS);
    const cells = workspace.cells.subarray(number * CHUNK_CELLS, (number + 1) * CHUNK_CELLS);
    const tally = new Int32Array(4);
    measure(tally, rows);
    const [xs, ys, zs, count] = tally;
    if (count === 0) return null;

    const chunk = createChunk(key);
    chunk.count = count;
    chunk.bounds = boundsOfBits(chunk.origin, [xs, ys, zs]);
    chunk.runs = isSpeckled(cells) ? null : packRuns(rows, cells, workspace.runs);
    if (chunk.runs === null) {
        chunk.rows = new Int32Array(rows);
        chunk.slots = new Uint8Array(cells);
        chunk.table = [...table];
    } else {
        chunk.table = narrowTable(chunk.runs, table);
    }
    cells.fill(0);
    rows.fill(0);
    return chunk;
}
