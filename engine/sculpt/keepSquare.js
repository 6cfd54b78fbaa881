import { mayBePushed, readOffsets } from '../geometry/blockOffsets.js';
import { tripleColumn } from '../history/chunkChange.js';
import { boundsOfBits, joinBoxes } from '../project/bounds.js';
import { cellAt, chunkOrigin } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { remembered } from '../remembered.js';

// Blocks of one object share their corners, so one that must stay square needs an object of its own.

/** A larger Place is not looked into: that would hold up the edit itself. */
const MOST_BLOCKS = 4096;

/** The box round the blocks that a Place's patch added, or null if there are too many. */
export function placedBox({ chunks }) {
    if (chunks.reduce((count, { cells }) => count + cells.length / 3, 0) > MOST_BLOCKS) return null;
    return chunks.reduce((box, { key, cells }) => {
        const used = [0, 0, 0];
        for (let at = 0; at < cells.length; at += 3) {
            for (let axis = 0; axis < 3; axis++) used[axis] |= 1 << (cells[at] >> (5 * axis));
        }
        return cells.length > 0 ? joinBoxes(box, boundsOfBits(chunkOrigin(key), used)) : box;
    }, null);
}

/** Whether the Place that has just made this patch bent a new block or straightened an old one. */
export function hasMisshapen(project, { chunks }) {
    const corners = new Int32Array(8);
    return chunks.some(({ objectId, key, cells, offsets }) => {
        const stored = volumeOf(project, objectId).chunks;
        const origin = chunkOrigin(key);
        const isBent = (index, at) =>
            at % 3 === 0 && readOffsets(stored, ...cellAt(origin, index), corners);
        return offsets.length > 0 || (mayBePushed(stored, key) && cells.some(isBent));
    });
}

/** A job that takes the latest Places, given as their patches, back out of their object, and makes them in its twin. */
export function* keepSquare(edit, objectId, patches) {
    const source = patches[0].chunks[0].objectId;
    for (const { key, cells, offsets } of patches.flatMap(({ chunks }) => chunks).reverse()) {
        const byColour = new Map();
        for (let at = 0; at < cells.length; at += 3)
            remembered(byColour, cells[at + 2], () => []).push(cells[at]);
        byColour.forEach((indexes, colour) => edit.setBlocks(objectId, key, indexes, colour));
        edit.setBlocks(source, key, tripleColumn(cells, 0), 0);
        edit.setOffsets(source, key, tripleColumn(offsets, 0), tripleColumn(offsets, 1));
        yield 0;
    }
}
