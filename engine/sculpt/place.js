import { mayBePushed } from '../geometry/blockOffsets.js';
import { countListed } from '../geometry/chunkLists.js';
import { fitCorners } from '../geometry/fitCorners.js';
import { overEntries, runToEnd } from '../jobs.js';
import { chunkOrigin } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { boxCells } from './boxCells.js';

/** A job that gives a flat x, y, z list of the listed cells in chunks that touch a pushed corner. */
function* cellsNearPushes(chunks, lists) {
    const cells = [];
    yield* overEntries(lists, (indexes, key) => {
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
 * A job that fills the empty cells of a box `{ min, max }`, max exclusive, with a palette index, and
 * gives their number. New blocks share the pushed corners that they touch, where they can.
 */
export function* placing(edit, objectId, box, colour) {
    edit.claim(objectId);
    const { chunks } = volumeOf(edit.project, objectId);
    const lists = boxCells(chunks, box, false);
    const inBox = (...cell) => cell.every((at, axis) => at >= box.min[axis] && at < box.max[axis]);
    const reset = (x, y, z) => edit.setOffset(objectId, x, y, z, 0);
    yield* fitCorners(chunks, yield* cellsNearPushes(chunks, lists), inBox, reset);
    yield* overEntries(lists, (indexes, key) => edit.setBlocks(objectId, key, indexes, colour));
    return countListed(lists);
}

/** The same at once. */
export const placeBlocks = (edit, objectId, box, colour) =>
    runToEnd(placing(edit, objectId, box, colour));
