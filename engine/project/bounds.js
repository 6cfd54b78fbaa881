import { lowestBit } from '../bits.js';
import { openChunk } from './chunk.js';
import { CHUNK_ROWS } from './lattice.js';
import { volumeOf } from './project.js';
import { toWorld, transformOf } from './transform.js';

/**
 * An axis-aligned bounding box round whole cells, so one block at the origin is 0,0,0 to 1,1,1.
 * The box of nothing is null. Pushed corners can stand up to a block outside it.
 *
 * @typedef {{ min: number[], max: number[] }} Box
 */

export const boxBetween = (a, b) => ({
    min: a.map((value, axis) => Math.min(value, b[axis])),
    max: a.map((value, axis) => Math.max(value, b[axis])),
});

export const boxToWorld = (transform, { min, max }) =>
    boxBetween(toWorld(transform, min), toWorld(transform, max));

export const boxCentre = ({ min, max }) => min.map((value, axis) => (value + max[axis]) / 2);

/** Numbered as a block's corners are. */
export const boxCorners = ({ min, max }) =>
    Array.from({ length: 8 }, (_, corner) =>
        min.map((low, axis) => ((corner >> axis) & 1 ? max[axis] : low)),
    );

export function joinBoxes(a, b) {
    if (a === null || b === null) return a ?? b;
    return { min: boxBetween(a.min, b.min).min, max: boxBetween(a.max, b.max).max };
}

/** The box round a chunk's blocks, given a mask of the places in use along each axis. */
export const boundsOfBits = (origin, used) => ({
    min: used.map((bits, axis) => origin[axis] + lowestBit(bits)),
    max: used.map((bits, axis) => origin[axis] + 32 - Math.clz32(bits)),
});

export function chunkBounds(chunk) {
    if (chunk.count === 0 || chunk.bounds !== null) return chunk.bounds;
    const { rows, origin } = openChunk(chunk);
    const used = [0, 0, 0];
    for (let row = 0; row < CHUNK_ROWS; row++) {
        if (rows[row] === 0) continue;
        used[0] |= rows[row];
        used[1] |= 1 << (row & 31);
        used[2] |= 1 << (row >> 5);
    }
    chunk.bounds = boundsOfBits(origin, used);
    return chunk.bounds;
}

/** An object's stored blocks: their `count`, and their `bounds` in its own coordinates. */
export function volumeSummary(volume) {
    if (volume.summary?.revision === volume.revision) return volume.summary;
    const min = [Infinity, Infinity, Infinity];
    const max = [-Infinity, -Infinity, -Infinity];
    let count = 0;
    volume.chunks.forEach((chunk) => {
        if (chunk.count === 0) return;
        count += chunk.count;
        const box = chunk.bounds ?? chunkBounds(chunk);
        for (let axis = 0; axis < 3; axis++) {
            if (box.min[axis] < min[axis]) min[axis] = box.min[axis];
            if (box.max[axis] > max[axis]) max[axis] = box.max[axis];
        }
    });
    volume.summary = { revision: volume.revision, count, bounds: count > 0 ? { min, max } : null };
    return volume.summary;
}

export const objectSummary = (project, objectId) => volumeSummary(volumeOf(project, objectId));

export function worldBounds(project, objects) {
    let all = null;
    for (const object of objects) {
        const { bounds } = objectSummary(project, object.id);
        if (bounds === null) continue;
        all = joinBoxes(all, boxToWorld(transformOf(object), bounds));
    }
    return all;
}

export function blockCount(project) {
    let count = 0;
    for (const id of project.objects.keys()) count += objectSummary(project, id).count;
    return count;
}
