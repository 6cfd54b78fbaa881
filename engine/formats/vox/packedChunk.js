import { countBits } from '../../bits.js';
import { boundsOfBits } from '../../project/bounds.js';
import { createChunk } from '../../project/chunk.js';
import { CHUNK_CELLS, CHUNK_ROWS, CHUNK_SIZE, chunkOrigin } from '../../project/lattice.js';

// Packs chunks out of a workspace (see modelChunks.js), whose cells hold the file's colour indexes.

const WORDS_A_ROW = CHUNK_SIZE / 4;

/** Adds a chunk's blocks to `tally`: the places in use along x, y and z, then their number. */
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

/**
 * Writes the runs that end within some rows, four cells at a time where it can, and gives their
 * length. Each run is the place of its end and its colour.
 */
function findRuns(runs, cells, words, rows, firstRow, endRow) {
    let length = 0;
    let current = cells[firstRow * CHUNK_SIZE];
    let fourOfCurrent = Math.imul(current, 0x01010101);
    for (let row = firstRow; row < endRow; row++) {
        if (rows[row] === 0 && current === 0) continue;
        for (let word = row * WORDS_A_ROW, end = word + WORDS_A_ROW; word < end; word++) {
            if (words[word] === fourOfCurrent) continue;
            for (let at = word << 2, stop = at + 4; at < stop; at++) {
                if (cells[at] === current) continue;
                runs[length++] = at & 0x7fff;
                runs[length++] = current;
                current = cells[at];
            }
            fourOfCurrent = Math.imul(current, 0x01010101);
        }
    }
    return length;
}

/** Turns the runs' ends into lengths, and their colours into slots. */
function finishRuns(runs, slotByColour, addSlot) {
    for (let at = 0, start = 0; at < runs.length; at += 2) {
        const end = runs[at];
        const colour = runs[at + 1];
        runs[at] = end - start;
        if (colour !== 0) runs[at + 1] = slotByColour[colour] || addSlot(colour);
        start = end;
    }
}

/** Takes one chunk out of the workspace, ready for `chunkFrom`; null if it has no blocks. */
export function takeChunk({ cells, words, rows, scratch }, number, key, paletteIndexOf) {
    const firstRow = number * CHUNK_ROWS;
    const endRow = firstRow + CHUNK_ROWS;
    const tally = new Int32Array(4);
    measure(tally, rows, firstRow);
    const [xs, ys, zs, count] = tally;
    if (count === 0) return null;

    const length = findRuns(scratch, cells, words, rows, firstRow, endRow);
    scratch.set([CHUNK_CELLS, cells[endRow * CHUNK_SIZE - 1]], length);
    const runs = new Uint16Array(scratch.subarray(0, length + 2));
    const table = [0];
    const slotByColour = new Uint8Array(256);
    finishRuns(runs, slotByColour, (colour) => {
        const index = paletteIndexOf(colour);
        if (!table.includes(index)) table.push(index);
        return (slotByColour[colour] = table.indexOf(index));
    });
    cells.fill(0, firstRow * CHUNK_SIZE, endRow * CHUNK_SIZE);
    rows.fill(0, firstRow, endRow);
    return { key, runs, table, count, bounds: boundsOfBits(chunkOrigin(key), [xs, ys, zs]) };
}

/** Instances share their runs, which an edit replaces and never writes to. */
export const chunkFrom = (packed) => ({
    ...createChunk(packed.key),
    ...packed,
    table: [...packed.table],
});
