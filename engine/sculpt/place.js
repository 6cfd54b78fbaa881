import { chunkOrigin, CORNER_STEPS } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { Refusal } from '../Refusal.js';
import { add } from '../vector.js';
import { blockValidity, VALID } from '../geometry/blockValidity.js';
import { mayBePushed, readOffsets, someCellAround } from '../geometry/blockOffsets.js';
import { boxCells } from './boxCells.js';
import { countListed } from '../geometry/chunkLists.js';

const offsets = new Int32Array(8);

// Blocks along a slope are mostly alike, so the last verdict is kept.
const judged = { offsets: new Int32Array(8), isValid: true };

function isValid(chunks, x, y, z) {
    if (!readOffsets(chunks, x, y, z, offsets)) return true;
    for (let at = 0; at < 8; at++) {
        if (offsets[at] === judged.offsets[at]) continue;
        judged.offsets.set(offsets);
        judged.isValid = blockValidity(offsets) === VALID;
    }
    return judged.isValid;
}

/** A flat x, y, z list of the listed cells, less those in chunks that touch no pushed corner. */
function cellsNearPushes(chunks, lists) {
    const cells = [];
    lists.forEach((indexes, key) => {
        if (!mayBePushed(chunks, key)) return;
        const [x, y, z] = chunkOrigin(key);
        for (let at = 0; at < indexes.length; at++) {
            const index = indexes[at];
            cells.push(x + (index & 31), y + ((index >> 5) & 31), z + (index >> 10));
        }
    });
    return cells;
}

/**
 * Resets the corners of each empty cell of the box whose block would not be valid. A reset can
 * spoil the next cell, so it goes on until none is left. Gives the stored blocks that it reshaped.
 */
function resetCorners(edit, objectId, { min, max }, cells) {
    const { chunks } = volumeOf(edit.project, objectId);
    const shape = storedShape(edit.project, objectId);
    const reshaped = [];
    let suspects = cells;

    function noteCell(x, y, z) {
        const inBox = [x, y, z].every((value, axis) => value >= min[axis] && value < max[axis]);
        if (shape.has(x, y, z)) reshaped.push([x, y, z]);
        else if (inBox) suspects.push(x, y, z);
    }

    while (suspects.length > 0) {
        const spoilt = [];
        for (let at = 0; at < suspects.length; at += 3) {
            if (isValid(chunks, suspects[at], suspects[at + 1], suspects[at + 2])) continue;
            spoilt.push(suspects.slice(at, at + 3));
        }
        suspects = [];
        for (const cell of spoilt) {
            for (const step of CORNER_STEPS) {
                const [x, y, z] = add(cell, step);
                if (shape.offset(x, y, z) === 0) continue;
                edit.setOffset(objectId, x, y, z, 0);
                someCellAround(x, y, z, noteCell);
            }
        }
    }
    return reshaped;
}

/**
 * Fills the empty cells of a box `{ min, max }`, max exclusive, with a palette index, and gives
 * how many there were. New blocks share the pushed corners that they touch, where they can.
 */
export function placeBlocks(edit, objectId, box, colour) {
    edit.claim(objectId);
    const { chunks } = volumeOf(edit.project, objectId);
    const lists = boxCells(chunks, box, false);
    const reshaped = resetCorners(edit, objectId, box, cellsNearPushes(chunks, lists));
    if (!reshaped.every((cell) => isValid(chunks, ...cell))) throw new Refusal('sculpt.noRoom');
    lists.forEach((indexes, key) => edit.setBlocks(objectId, key, indexes, colour));
    return countListed(lists);
}
