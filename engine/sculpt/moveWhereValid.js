import { readOffsets, someCellAround } from '../geometry/blockOffsets.js';
import { blockValidity, INVALID, VALID } from '../geometry/blockValidity.js';
import { listCell } from '../geometry/chunkLists.js';
import { createLatticeMap } from '../geometry/latticeMap.js';
import { overItems } from '../jobs.js';
import { CORNER_STEPS } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { add } from '../vector.js';
import { removingBlocks } from './removeBlocks.js';

/**
 * A lattice corner, its new offset, and any plainer one to try if that spoils a block.
 *
 * @typedef {{ corner: number[], offset: number, fallback?: number }} Move
 */

const offsets = new Int32Array(8);

/**
 * Whether moving a corner along `axis` would bend a face that is to be left alone: an exposed face
 * square to that axis, on a block for which `isSpared`. It works in any lattice coordinates.
 */
export function bendsSparedFace(has, isSpared, [x, y, z], axis) {
    return CORNER_STEPS.some((step) => {
        const cell = [x - step[0], y - step[1], z - step[2]];
        if (!isSpared(cell[0], cell[1], cell[2]) || !has(cell[0], cell[1], cell[2])) return false;
        cell[axis] += 2 * step[axis] - 1;
        return !has(cell[0], cell[1], cell[2]);
    });
}

/**
 * A job that makes the moves and then backtracks: the moved corners of each invalid block take their
 * fallbacks, or else go back, until none is left. It ends, since the blocks were valid before. Blocks
 * left flat are removed, as are any of the `added` cells that no backtracking makes valid.
 */
export function* moveWhereValid(edit, objectId, moves, added = []) {
    const { chunks } = volumeOf(edit.project, objectId);
    const shape = storedShape(edit.project, objectId);
    const originals = createLatticeMap();
    const fallbacks = createLatticeMap();
    const unsound = [];
    let suspects = [...added];
    let listed = createLatticeMap();

    function suspect(x, y, z) {
        if (!shape.has(x, y, z) || listed.get(x, y, z)) return;
        listed.set(x, y, z, true);
        suspects.push([x, y, z]);
    }

    function move({ corner: [x, y, z], offset, fallback }) {
        if ((fallback ?? offset) !== offset) fallbacks.set(x, y, z, fallback);
        const before = shape.offset(x, y, z);
        if (before === offset || !someCellAround(x, y, z, shape.has)) return;
        originals.set(x, y, z, originals.get(x, y, z) ?? before);
        someCellAround(x, y, z, suspect);
        edit.setOffset(objectId, x, y, z, offset);
    }

    function retreatsOf(cell) {
        const movesTo = (known) =>
            CORNER_STEPS.map((step) => add(cell, step))
                .map((corner) => ({ corner, offset: known.get(...corner) ?? null }))
                .filter(({ offset }) => offset !== null);
        const plainer = movesTo(fallbacks);
        return plainer.length > 0 ? plainer : movesTo(originals);
    }

    function retreat(back) {
        fallbacks.set(...back.corner, null);
        move(back);
    }

    const validityOf = (cell) =>
        readOffsets(chunks, cell[0], cell[1], cell[2], offsets) ? blockValidity(offsets) : VALID;

    yield* overItems(moves, move);
    while (suspects.length > 0) {
        const retreats = [];
        yield* overItems(suspects, (cell) => {
            const validity = validityOf(cell);
            if (validity !== VALID) unsound.push(cell);
            if (validity === INVALID) retreats.push(...retreatsOf(cell));
        });
        suspects = [];
        listed = createLatticeMap();
        yield* overItems(retreats, retreat);
    }
    const gone = new Map();
    yield* overItems(unsound, (cell) => {
        if (validityOf(cell) === VALID || listed.get(...cell)) return;
        listed.set(...cell, true);
        listCell(gone, ...cell);
    });
    yield* removingBlocks(edit, objectId, gone);
}
