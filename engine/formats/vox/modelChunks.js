import { CHUNK_CELLS, CHUNK_ROWS, CHUNK_SIZE, chunkKeyAt } from '../../project/lattice.js';
import { MODEL_SIDE } from './limits.js';
import { measured } from './packedChunk.js';

const RECORDS_A_STEP = 32768;
const OUTSIDE = -(2 ** 28);
const WORDS_A_ROW = CHUNK_SIZE / 4;

/** Widens `ranges` to hold some records. Those that are no blocks widen nothing. */
function widenRanges(ranges, records, from, to, size) {
    let [[x0, x1], [y0, y1], [z0, z1]] = ranges;
    for (let at = from; at < to; at++) {
        const record = records[at];
        const x = record & 255;
        const y = (record >> 8) & 255;
        const z = (record >> 16) & 255;
        if (x >= x0 && x <= x1 && y >= y0 && y <= y1 && z >= z0 && z <= z1) continue;
        if (record >> 24 === 0 || x >= size[0] || y >= size[1] || z >= size[2]) continue;
        if (x < x0) x0 = x;
        if (x > x1) x1 = x;
        if (y < y0) y0 = y;
        if (y > y1) y1 = y;
        if (z < z0) z0 = z;
        if (z > z1) z1 = z;
    }
    return [
        [x0, x1],
        [y0, y1],
        [z0, z1],
    ];
}

/** A job that gives the first and last coordinate in use on each of a model's axes, or null. */
export function* usedRanges({ records, size }) {
    let ranges = size.map(() => [MODEL_SIDE, -1]);
    for (let at = 0; at < records.length; at += RECORDS_A_STEP) {
        const to = Math.min(records.length, at + RECORDS_A_STEP);
        ranges = widenRanges(ranges, records, at, to, size);
        yield at / records.length;
    }
    return ranges[0][1] < 0 ? null : ranges;
}

/** For each of the model's axes, what a coordinate adds to a cell's place among the chunks. */
function placeTables(ranges, { columns, signs }, counts) {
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

function scatter(records, from, to, cells, usedRows, xs, ys, zs) {
    for (let at = from; at < to; at++) {
        const record = records[at];
        const place = xs[record & 255] + ys[(record >> 8) & 255] + zs[(record >> 16) & 255];
        if (place < 0) continue;
        cells[place] = record >> 24;
        usedRows[place >> 5] = 1;
    }
}

/** Packs one chunk of the workspace into `runs`, four cells at a time, and gives their length. */
function packCells({ cells, words, usedRows, runs }, firstRow, rowCount) {
    const firstCell = firstRow * CHUNK_SIZE;
    const endRow = firstRow + rowCount;
    let length = 0;
    let start = firstCell;
    let current = cells[firstCell];
    let fourOfCurrent = Math.imul(current, 0x01010101);
    for (let row = firstRow; row < endRow; row++) {
        if (current === 0 && usedRows[row] === 0) continue;
        for (let word = row * WORDS_A_ROW, end = word + WORDS_A_ROW; word < end; word++) {
            if (words[word] === fourOfCurrent) continue;
            for (let at = word << 2, stop = at + 4; at < stop; at++) {
                if (cells[at] === current) continue;
                runs[length++] = at - start;
                runs[length++] = current;
                start = at;
                current = cells[at];
            }
            fourOfCurrent = current | (current << 8) | (current << 16) | (current << 24);
        }
    }
    const endCell = current === 0 ? firstCell + CHUNK_CELLS : endRow * CHUNK_SIZE;
    runs[length++] = endCell - start;
    runs[length++] = current;
    if (endCell < firstCell + CHUNK_CELLS) {
        runs[length++] = firstCell + CHUNK_CELLS - endCell;
        runs[length++] = 0;
    }
    cells.fill(0, firstCell, endRow * CHUNK_SIZE);
    usedRows.fill(0, firstRow, endRow);
    return length;
}

/** Swaps the file's colour indexes in `runs` for slots, and gives the table of those slots. */
function assignSlots(runs, paletteIndexOf) {
    const table = [0];
    const slotByColour = new Uint8Array(256);
    for (let at = 1; at < runs.length; at += 2) {
        const colour = runs[at];
        if (colour === 0) continue;
        if (slotByColour[colour] === 0) {
            const index = paletteIndexOf(colour);
            if (!table.includes(index)) table.push(index);
            slotByColour[colour] = table.indexOf(index);
        }
        runs[at] = slotByColour[colour];
    }
    return table;
}

/** Room to unpack models in. It is all zeros between uses, and grows to the largest. */
export const createWorkspace = () => ({
    cells: new Uint8Array(0),
    runs: new Uint16Array(2 * CHUNK_CELLS),
});

function makeRoom(workspace, chunkCount) {
    if (workspace.cells.length >= chunkCount * CHUNK_CELLS) return;
    workspace.cells = new Uint8Array(chunkCount * CHUNK_CELLS);
    workspace.words = new Int32Array(workspace.cells.buffer);
    workspace.usedRows = new Uint8Array(chunkCount * CHUNK_ROWS);
}

/**
 * A job that turns or mirrors a model as `placement` does, with the low corner of its `ranges` at
 * the origin, and gives its packed chunks ready for `chunkFrom`.
 */
export function* modelChunks({ records }, ranges, placement, workspace, paletteIndexOf) {
    const sides = placement.columns.map((column) => ranges[column][1] - ranges[column][0] + 1);
    const counts = sides.map((side) => Math.ceil(side / CHUNK_SIZE));
    const chunkCount = counts[0] * counts[1] * counts[2];
    const tables = placeTables(ranges, placement, counts);
    makeRoom(workspace, chunkCount);
    for (let at = 0; at < records.length; at += RECORDS_A_STEP) {
        const to = Math.min(records.length, at + RECORDS_A_STEP);
        scatter(records, at, to, workspace.cells, workspace.usedRows, ...tables);
        yield to / records.length / 2;
    }
    const chunks = [];
    for (let number = 0; number < chunkCount; number++) {
        const x = CHUNK_SIZE * (number % counts[0]);
        const y = CHUNK_SIZE * (Math.floor(number / counts[0]) % counts[1]);
        const z = CHUNK_SIZE * Math.floor(number / counts[0] / counts[1]);
        const rowCount = CHUNK_SIZE * Math.min(CHUNK_SIZE, sides[2] - z);
        const length = packCells(workspace, number * CHUNK_ROWS, rowCount);
        const runs = new Uint16Array(workspace.runs.subarray(0, length));
        const table = assignSlots(runs, paletteIndexOf);
        if (table.length > 1) chunks.push(measured({ key: chunkKeyAt(x, y, z), runs, table }));
        yield (1 + number / chunkCount) / 2;
    }
    return chunks;
}
