import { volumeOf } from '../project/project.js';
import { boxCells } from './boxCells.js';
import { countListed } from '../geometry/chunkLists.js';
import { removeBlocks } from './removeBlocks.js';

/** Removes the blocks in a box `{ min, max }`, max exclusive, and gives how many there were. */
export function eraseBlocks(edit, objectId, box) {
    edit.claim(objectId);
    const lists = boxCells(volumeOf(edit.project, objectId).chunks, box, true);
    removeBlocks(edit, objectId, lists);
    return countListed(lists);
}
