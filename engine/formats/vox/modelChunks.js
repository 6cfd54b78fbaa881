import { asPart, inBatches } from '../../jobs.js';
import { CHUNK_CELLS, CHUNK_ROWS, CHUNK_SIZE, chunkKeyAt } from '../../project/lattice.js';
import { createRunScratch } from '../../project/runs.js';
import { MODEL_SIDE } from './limits.js';
import { takeChunk } from './takeChunk.js';
import { RECORDS_A_STEP } from './usedRanges.js';

const OUTSIDE = -(2 ** 28);

/** For each of the model's axes, what a coordinate adds to a cell's index among the chunks. */
function indexTables(ranges, { columns, signs }, counts) {
    const chunkStrides = [1, counts[0], counts[0] * counts[1]];
    const tables = [];
    columns.forEach((column, axis) => {
        const [first, last] = ranges[column];
        tables[column] = new Int32Array(MODEL_SIDE).fill(OUTSIDE);
        for (let value = first; value <= last; value++) {
            const cell = signs[axis] > 0 ? value - first : last - value;
            tables[column][value] =
                (cell >> 5) * chunkStrides[axis] * CHUNK_CELLS + ((cell & 31) << (5 * axis));
        }
    });
    return tables;
}

/** Writes records up to the first whose colour has no slot yet, and gives its index, or `to`. */
function scatter(records, from, to, cells, rows, xs, ys, zs, known) {
    for (let at = from; at < to; at++) {
        const record = records[at];
        const colour = record >>> 24;
        const index = xs[record & 255] + ys[(record >> 8) & 255] + zs[(record >> 16) & 255];
        if (index < 0) continue;
        if ((cells[index] = known[colour]) !== 0) rows[index >> 5] |= 1 << index;
        else if (colour === 0) rows[index >> 5] &= ~(1 << index);
        else return at;
    }
    return to;
}

/** Room to unpack models in. It is all zeros between uses, and grows to the largest. */
export const createWorkspace = () => ({
    cells: new Uint8Array(0),
    rows: new Int32Array(0),
    runs: createRunScratch(),
});

function makeRoom(workspace, chunkCount) {
    if (workspace.cells.length >= chunkCount * CHUNK_CELLS) return;
    workspace.cells = new Uint8Array(chunkCount * CHUNK_CELLS);
    workspace.rows = new Int32Array(chunkCount * CHUNK_ROWS);
}

/**
 * A job that turns or mirrors a model as `transform` does, with the low corner of its `ranges` at
 * the origin, and gives its chunks.
 */
export function* modelChunks({ records }, ranges, transform, workspace, paletteIndexOf) {
    const sides = transform.columns.map((column) => ranges[column][1] - ranges[column][0] + 1);
    const counts = sides.map((side) => Math.ceil(side / CHUNK_SIZE));
    const chunkCount = counts[0] * counts[1] * counts[2];
    const tables = indexTables(ranges, transform, counts);
    makeRoom(workspace, chunkCount);
    const { cells, rows } = workspace;
    // The model's palette indexes, and the slot among them of each of the file's colour indexes.
    const table = [0];
    const known = new Uint8Array(256);
    function addSlot(colour) {
        const index = paletteIndexOf(colour);
        if (!table.includes(index)) table.push(index);
        known[colour] = table.indexOf(index);
    }
    const scatterSome = (from, to) => {
        for (let at = from; (at = scatter(records, at, to, cells, rows, ...tables, known)) < to;) {
            addSlot(records[at] >>> 24);
        }
    };
    yield* asPart(inBatches(records.length, scatterSome, RECORDS_A_STEP), 0, 0.5);
    const chunks = [];
    for (let number = 0; number < chunkCount; number++) {
        const x = CHUNK_SIZE * (number % counts[0]);
        const y = CHUNK_SIZE * (Math.floor(number / counts[0]) % counts[1]);
        const z = CHUNK_SIZE * Math.floor(number / counts[0] / counts[1]);
        const chunk = takeChunk(workspace, number, chunkKeyAt(x, y, z), table);
        if (chunk !== null) chunks.push(chunk);
        yield (1 + number / chunkCount) / 2;
    }
    return chunks;
}
