import { asPart, inBatches } from '../jobs.js';
import { openChunk } from '../project/chunk.js';
import { cellIndex, chunkKeyAt, CORNER_STEPS } from '../project/lattice.js';
import { Refusal } from '../Refusal.js';
import { readOffsets, someCellAround } from './blockOffsets.js';
import { blockValidity, VALID } from './blockValidity.js';

const CELLS_A_STEP = 256;

const offsets = new Int32Array(8);

// Blocks along a slope are mostly alike, so the last verdict is kept.
const judged = { offsets: new Int32Array(8), verdict: VALID };

/** The `blockValidity` of the block that is in a cell, or would be. */
export function validityAt(chunks, x, y, z) {
    if (!readOffsets(chunks, x, y, z, offsets)) return VALID;
    for (let at = 0; at < 8; at++) {
        if (offsets[at] === judged.offsets[at]) continue;
        judged.offsets.set(offsets);
        judged.verdict = blockValidity(offsets);
    }
    return judged.verdict;
}

const isValid = (chunks, x, y, z) => validityAt(chunks, x, y, z) === VALID;

export function hasBlock(chunks, x, y, z) {
    const chunk = chunks.get(chunkKeyAt(x, y, z));
    if (chunk === undefined || chunk.count === 0) return false;
    return (openChunk(chunk).rows[cellIndex(x, y, z) >> 5] & (1 << (x & 31))) !== 0;
}

/** A job that calls `visit(x, y, z)` for each cell of a flat list. */
function overCells(cells, visit) {
    const visitSome = (from, to) => {
        for (let at = 3 * from; at < 3 * to; at += 3)
            visit(cells[at], cells[at + 1], cells[at + 2]);
    };
    return inBatches(cells.length / 3, visitSome, CELLS_A_STEP);
}

/**
 * Place's rule, as a job, for blocks that are about to fill the empty cells where `isNew(x, y, z)`.
 * If one of the `suspects`, a flat x, y, z list, would not be valid, it calls `reset(x, y, z)` to
 * unpush its corners. That can spoil the next new block, so it goes on until none is left. It
 * refuses if that spoils a block that is there already.
 */
export function* fitCorners(chunks, suspects, isNew, reset) {
    const reshaped = [];
    let next = suspects;

    function noteCell(x, y, z) {
        if (hasBlock(chunks, x, y, z)) reshaped.push(x, y, z);
        else if (isNew(x, y, z)) next.push(x, y, z);
    }

    function resetCell(x, y, z) {
        if (!readOffsets(chunks, x, y, z, offsets)) return;
        CORNER_STEPS.forEach(([dx, dy, dz], corner) => {
            if (offsets[corner] === 0) return;
            reset(x + dx, y + dy, z + dz);
            someCellAround(x + dx, y + dy, z + dz, noteCell);
        });
    }

    for (let done = 0; next.length > 0; done = 1) {
        const spoilt = [];
        const judge = (x, y, z) => isValid(chunks, x, y, z) || spoilt.push(x, y, z);
        yield* asPart(overCells(next, judge), done, 1);
        next = [];
        yield* asPart(overCells(spoilt, resetCell), 1, 1);
    }
    const check = (x, y, z) => {
        if (!isValid(chunks, x, y, z)) throw new Refusal('sculpt.noRoom');
    };
    yield* asPart(overCells(reshaped, check), 1, 1);
}
