import { asPart, overEntries } from '../jobs.js';
import { boxToWorld } from '../project/bounds.js';
import { createChunk, readCells } from '../project/chunk.js';
import { volumeOf } from '../project/project.js';
import { packRuns } from '../project/runs.js';
import { transformOf } from '../project/transform.js';
import { createVolume, forkVolume, putChunk } from '../project/volume.js';
import { addObjectLike } from '../tree/duplicate.js';
import { commitVolume } from './commitVolume.js';
import { checkBlockCount, measureMask, wholeMask } from './mask.js';
import { pasteBlocks } from './pasteBlocks.js';
import { deleteBlocks, extractBlocks } from './splitBlocks.js';
import { transformBlocks } from './transformBlocks.js';

/**
 * Some of one object's blocks. It holds until something else changes that object.
 *
 * @typedef {object} BlockSelection
 * @property {string} objectId
 * @property {import('./mask.js').Mask} mask
 * @property {number} count
 * @property {import('../project/bounds.js').Box} bounds - In the object's own coordinates.
 * @property {?{ blocks, rest, edition }} floating - Once they have been moved: two volumes,
 *   of the blocks as they were lifted and of the object without them. So moving on brings back
 *   what they covered, and any corners that they had to change.
 * @property {boolean} [cornersChanged] - Whether they took other corners where they now lie.
 */

/** The box round a selection in the world, or null for none. */
export function blocksBox({ objects }, selection) {
    const object = objects.get(selection?.objectId);
    return object === undefined ? null : boxToWorld(transformOf(object), selection.bounds);
}

// Each of these is a job that gives the selection afterwards, or null if it is empty.

export function* selectBlocks(objectId, mask) {
    const { count, bounds } = yield* measureMask(mask);
    checkBlockCount(count);
    return count === 0 ? null : { objectId, mask, count, bounds, floating: null };
}

function* lift({ project }, { objectId, mask, floating }) {
    // A full palette may since have reused the colours of what was covered.
    if (floating?.edition === project.palette.edition) return floating;
    const rest = forkVolume(volumeOf(project, objectId));
    const blocks = yield* asPart(extractBlocks(rest, mask), 0, 0.5);
    yield* asPart(deleteBlocks(rest, mask), 0.5, 1);
    return { blocks, rest, edition: project.palette.edition };
}

function* drop(edit, objectId, floating) {
    const volume = forkVolume(floating.rest);
    const cornersChanged = yield* asPart(pasteBlocks(volume, floating.blocks), 0, 0.6);
    const mask = yield* asPart(wholeMask(floating.blocks), 0.6, 0.7);
    const selection = yield* asPart(selectBlocks(objectId, mask), 0.7, 0.75);
    yield* asPart(commitVolume(edit, objectId, volume), 0.75, 1);
    return { ...selection, floating, cornersChanged };
}

/** Lifts the blocks, runs the job `change(floating)` for what to replace in that, and drops them. */
function* rework(edit, selection, change) {
    edit.claim(selection.objectId);
    const floating = yield* asPart(lift(edit, selection), 0, 0.2);
    const changed = yield* asPart(change(floating), 0.2, 0.6);
    return yield* asPart(drop(edit, selection.objectId, { ...floating, ...changed }), 0.6, 1);
}

/** Moves, turns or flips the blocks by a grid transform, in the object's own coordinates. */
export const moveBlocks = (edit, selection, transform) =>
    rework(edit, selection, function* ({ blocks }) {
        return { blocks: yield* transformBlocks(blocks, transform) };
    });

/** The same for a copy of them, which is then the selection. */
export const duplicateBlocks = (edit, selection, transform) =>
    rework(edit, selection, function* ({ blocks }) {
        const rest = forkVolume(volumeOf(edit.project, selection.objectId));
        return { rest, blocks: yield* transformBlocks(blocks, transform) };
    });

/** Gives the blocks one colour. Their paint stays. */
export function recolourBlocks(edit, selection, colour) {
    const table = [0, edit.colourIndex(colour)];
    return rework(edit, selection, function* ({ blocks }) {
        const recoloured = createVolume();
        yield* overEntries(blocks.chunks, (chunk, key) => {
            const { count, offsets, tiles } = chunk;
            const { rows, slots } = readCells(chunk);
            const filled = new Uint8Array(slots.length);
            for (let index = 0; index < filled.length; index++)
                if (slots[index] !== 0) filled[index] = 1;
            const runs = packRuns(rows, filled);
            chunk.isShared = true;
            putChunk(recoloured, key, {
                ...createChunk(key),
                count,
                table,
                runs,
                offsets,
                tiles,
                isShared: true,
            });
        });
        return { blocks: recoloured };
    });
}

export function* removeSelectedBlocks(edit, selection) {
    edit.claim(selection.objectId);
    const { rest } = yield* asPart(lift(edit, selection), 0, 0.7);
    yield* asPart(commitVolume(edit, selection.objectId, rest), 0.7, 1);
    return null;
}

/** Moves the blocks to a new object that stands in the same place, and gives that one's id. */
export function* splitOffBlocks(edit, selection, name) {
    edit.claim(selection.objectId);
    const { blocks, rest } = yield* asPart(lift(edit, selection), 0, 0.6);
    const id = addObjectLike(edit, selection.objectId, name);
    yield* asPart(commitVolume(edit, selection.objectId, rest), 0.6, 0.8);
    yield* asPart(commitVolume(edit, id, blocks), 0.8, 1);
    return id;
}
