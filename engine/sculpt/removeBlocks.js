import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { readOffsets, someCellAround } from './blockOffsets.js';

/** Removes the blocks of a flat x, y, z list, and drops the offsets that no block uses now. */
export function removeBlocks(edit, objectId, cells) {
    for (let at = 0; at < cells.length; at += 3) {
        edit.setBlock(objectId, cells[at], cells[at + 1], cells[at + 2], 0);
    }
    const { has } = storedShape(edit.project, objectId);
    const { chunks } = volumeOf(edit.project, objectId);
    const offsets = new Int32Array(8);
    for (let at = 0; at < cells.length; at += 3) {
        if (!readOffsets(chunks, cells[at], cells[at + 1], cells[at + 2], offsets)) continue;
        for (let corner = 0; corner < 8; corner++) {
            if (offsets[corner] === 0) continue;
            const x = cells[at] + (corner & 1);
            const y = cells[at + 1] + ((corner >> 1) & 1);
            const z = cells[at + 2] + (corner >> 2);
            if (!someCellAround(x, y, z, has)) edit.setOffset(objectId, x, y, z, 0);
        }
    }
}
