import { countListed } from '../geometry/chunkLists.js';
import { runToEnd } from '../jobs.js';
import { volumeOf } from '../project/project.js';
import { boxCells } from './boxCells.js';
import { removingBlocks } from './removeBlocks.js';

/** A job that removes the blocks in a box `{ min, max }`, max exclusive, and gives their number. */
export function* erasing(edit, objectId, box) {
    edit.claim(objectId);
    const lists = boxCells(volumeOf(edit.project, objectId).chunks, box, true);
    yield* removingBlocks(edit, objectId, lists);
    return countListed(lists);
}

/** The same at once. */
export const eraseBlocks = (edit, objectId, box) => runToEnd(erasing(edit, objectId, box));
