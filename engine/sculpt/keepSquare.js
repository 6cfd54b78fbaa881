import { mayBePushed, readOffsets } from '../geometry/blockOffsets.js';
import { cellAt, chunkOrigin } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { remembered } from '../remembered.js';
import { changeObject } from '../tree/records.js';

// Blocks of one object share their corners, so one that must stay square needs an object of its own.

// Judging more than this would hold up the edit itself.
const MOST_JUDGED = 4096;

/** Whether the Place that made this patch, just now, bent a new block or straightened an old one. */
export function hasMisshapen(project, { chunks }) {
    const offsets = new Int32Array(8);
    let judged = 0;
    return chunks.some((change) => {
        const { objectId, key, cells } = change;
        if (change.offsets.length > 0) return true;
        const stored = volumeOf(project, objectId).chunks;
        if (!mayBePushed(stored, key)) return false;
        const origin = chunkOrigin(key);
        for (let at = 0; at < cells.length && judged++ < MOST_JUDGED; at += 3) {
            if (readOffsets(stored, ...cellAt(origin, cells[at]), offsets)) return true;
        }
        return false;
    });
}

/** A job that gives an empty object the blocks that a patch added to `source`, in the same places. */
export function* placeApart(edit, objectId, source, { chunks }) {
    const { position, rotation, scale, mirrorPlanes = null } = source;
    changeObject(edit, objectId, { position, rotation, scale, mirrorPlanes });
    for (const [done, { key, cells }] of chunks.entries()) {
        const byColour = new Map();
        for (let at = 0; at < cells.length; at += 3) {
            if (cells[at + 1] === 0) remembered(byColour, cells[at + 2], () => []).push(cells[at]);
        }
        byColour.forEach((indexes, colour) => edit.setBlocks(objectId, key, indexes, colour));
        yield done / chunks.length;
    }
}
