import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { Refusal } from '../Refusal.js';
import { blockForm, SOUND } from './blockForm.js';
import { readOffsets, someCellAround } from './blockOffsets.js';
import { boxCells } from './boxCells.js';

const offsets = new Int32Array(8);

const isSound = (chunks, x, y, z) =>
    !readOffsets(chunks, x, y, z, offsets) || blockForm(offsets) === SOUND;

/**
 * Resets the corners of each empty cell of the box whose block would not be sound. A reset can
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
            if (isSound(chunks, suspects[at], suspects[at + 1], suspects[at + 2])) continue;
            spoilt.push(suspects.slice(at, at + 3));
        }
        suspects = [];
        for (const cell of spoilt) {
            for (let corner = 0; corner < 8; corner++) {
                const [x, y, z] = cell.map((low, axis) => low + ((corner >> axis) & 1));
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
    const { has } = storedShape(edit.project, objectId);
    const { chunks } = volumeOf(edit.project, objectId);
    const cells = boxCells(box, (x, y, z) => !has(x, y, z));
    const reshaped = resetCorners(edit, objectId, box, cells);
    if (!reshaped.every((cell) => isSound(chunks, ...cell))) throw new Refusal('sculpt.noRoom');
    for (let at = 0; at < cells.length; at += 3) {
        edit.setBlock(objectId, cells[at], cells[at + 1], cells[at + 2], colour);
    }
    return cells.length / 3;
}
