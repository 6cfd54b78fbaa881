import { lowestBit, spanMask } from '../bits.js';
import { emptyBox, growBox } from '../growBox.js';
import { clamp, subtract } from '../vector.js';
import { openChunk } from './chunk.js';
import { CHUNK_ROWS, CHUNK_SIZE, chunkKeyAt, CORNER_STEPS } from './lattice.js';
import { volumeOf } from './project.js';
import { toWorld, transformOf } from './transform.js';

/**
 * An axis-aligned bounding box round whole cells, so one block at the origin is 0,0,0 to 1,1,1.
 * The box of nothing is null. Pushed corners can stand up to a block outside it.
 *
 * @typedef {{ min: number[], max: number[] }} Box
 */

export const boxBetween = (a, b) => ({
    min: [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.min(a[2], b[2])],
    max: [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.max(a[2], b[2])],
});

export const boxToWorld = (transform, { min, max }) =>
    boxBetween(toWorld(transform, min), toWorld(transform, max));

export const boxCentre = ({ min, max }) => min.map((value, axis) => (value + max[axis]) / 2);

export const boxSize = ({ min, max }) => subtract(max, min);

/** Numbered as a block's corners are. */
export const boxCorners = ({ min, max }) =>
    CORNER_STEPS.map((steps) => steps.map((step, axis) => (step ? max : min)[axis]));

export function joinBoxes(a, b) {
    if (a === null || b === null) return a ?? b;
    return { min: boxBetween(a.min, b.min).min, max: boxBetween(a.max, b.max).max };
}

/** Calls `visit(key)` for each chunk, existing or not, that a box has a cell in. */
export function forEachChunkIn({ min, max }, visit) {
    for (let z = min[2]; z < max[2]; z = (z | 31) + 1) {
        for (let y = min[1]; y < max[1]; y = (y | 31) + 1) {
            for (let x = min[0]; x < max[0]; x = (x | 31) + 1) visit(chunkKeyAt(x, y, z));
        }
    }
}

/** The rows of the chunk at `origin`, with a bit for each of a box's cells. */
export function boxRows({ min, max }, origin) {
    const within = (point) => point.map((at, axis) => clamp(at - origin[axis], 0, CHUNK_SIZE));
    const [low, high] = [within(min), within(max)];
    const rows = new Int32Array(CHUNK_ROWS);
    for (let z = low[2]; z < high[2] && low[0] < high[0]; z++) {
        rows.fill(spanMask(low[0], high[0]), low[1] + (z << 5), high[1] + (z << 5));
    }
    return rows;
}

/** The box round a chunk's blocks, given a mask of the places in use along each axis. */
export const boundsOfBits = (origin, used) => ({
    min: used.map((bits, axis) => origin[axis] + lowestBit(bits)),
    max: used.map((bits, axis) => origin[axis] + 32 - Math.clz32(bits)),
});

export function boundsOfRows(origin, rows) {
    const used = [0, 0, 0];
    for (let row = 0; row < CHUNK_ROWS; row++) {
        if (rows[row] === 0) continue;
        used[0] |= rows[row];
        used[1] |= 1 << (row & 31);
        used[2] |= 1 << (row >> 5);
    }
    return boundsOfBits(origin, used);
}

export function chunkBounds(chunk) {
    if (chunk.count > 0) chunk.bounds ??= boundsOfRows(chunk.origin, openChunk(chunk).rows);
    return chunk.bounds;
}

/** An object's stored blocks: their `count`, and their `bounds` in its own coordinates. */
export function volumeSummary(volume) {
    if (volume.summary?.revision === volume.revision) return volume.summary;
    const all = emptyBox();
    let count = 0;
    volume.chunks.forEach((chunk) => {
        if (chunk.count === 0) return;
        count += chunk.count;
        growBox(all, chunk.bounds ?? chunkBounds(chunk));
    });
    volume.summary = { revision: volume.revision, count, bounds: count > 0 ? all : null };
    return volume.summary;
}

export const objectSummary = (project, objectId) => volumeSummary(volumeOf(project, objectId));

const boxByRecord = new WeakMap();

/** The box round an object's stored blocks in the world. It must not be written to. */
export function worldBox(project, object) {
    const { bounds } = objectSummary(project, object.id);
    let known = boxByRecord.get(object);
    if (known?.bounds !== bounds) {
        known = { bounds, box: bounds && boxToWorld(transformOf(object), bounds) };
        boxByRecord.set(object, known);
    }
    return known.box;
}

export function worldBounds(project, objects) {
    const all = emptyBox();
    for (const object of objects) {
        const box = worldBox(project, object);
        if (box !== null) growBox(all, box);
    }
    return all.min[0] === Infinity ? null : all;
}

/** Gives `update(ids)`: the project's blocks, counting again only those of the objects named. */
export function createBlockCounter(project) {
    const counts = new Map();
    let total = 0;
    return (ids) => {
        for (const id of ids) {
            const count = project.objects.has(id) ? objectSummary(project, id).count : 0;
            total += count - (counts.get(id) ?? 0);
            if (count > 0) counts.set(id, count);
            else counts.delete(id);
        }
        return total;
    };
}

export const blockCount = (project) => createBlockCounter(project)(project.objects.keys());
