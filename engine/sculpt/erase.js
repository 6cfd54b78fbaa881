import { storedShape } from '../project/shape.js';
import { boxCells } from './boxCells.js';
import { removeBlocks } from './removeBlocks.js';

/** Removes the blocks in a box `{ min, max }`, max exclusive, and gives how many there were. */
export function eraseBlocks(edit, objectId, box) {
    edit.claim(objectId);
    const cells = boxCells(box, storedShape(edit.project, objectId).has);
    removeBlocks(edit, objectId, cells);
    return cells.length / 3;
}
