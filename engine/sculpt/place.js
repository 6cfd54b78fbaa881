import { mayBePushed } from '../geometry/blockOffsets.js';
import { countListed } from '../geometry/chunkLists.js';
import { fitCorners } from '../geometry/fitCorners.js';
import { runToEnd } from '../jobs.js';
import { chunkOrigin } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { boxCells } from './boxCells.js';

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
 * Fills the empty cells of a box `{ min, max }`, max exclusive, with a palette index, and gives
 * how many there were. New blocks share the pushed corners that they touch, where they can.
 */
export function placeBlocks(edit, objectId, box, colour) {
    edit.claim(objectId);
    const { chunks } = volumeOf(edit.project, objectId);
    const lists = boxCells(chunks, box, false);
    const inBox = (...cell) => cell.every((at, axis) => at >= box.min[axis] && at < box.max[axis]);
    const reset = (x, y, z) => edit.setOffset(objectId, x, y, z, 0);
    runToEnd(fitCorners(chunks, cellsNearPushes(chunks, lists), inBox, reset));
    lists.forEach((indexes, key) => edit.setBlocks(objectId, key, indexes, colour));
    return countListed(lists);
}
