import { openChunk } from '../project/chunk.js';
import { glassRows } from '../project/glass.js';
import { CHUNK_SIZE, chunkKeyAt, chunkOrigin } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { rowsAfterCuts } from '../cuts/cuts.js';
import { activeEffects, EFFECT_MARGIN } from './effects/index.js';
import { cornerKey } from './neighbourhood.js';

/** Copies of the effects that shape an object. */
export const effectsOn = ({ layers, objects }, objectId) =>
    activeEffects(layers.get(objects.get(objectId).layerId).effects).map(({ type, params }) => ({
        type,
        params: { ...params },
    }));

function collectCorners(chunk, dx, dy, dz, margin, corners) {
    const last = CHUNK_SIZE + margin;
    // With no margin, a later chunk has only its first layer to give.
    const beyond = margin > 0 ? 0 : (dx * 31) | (dy * (31 << 5)) | (dz * (31 << 10));
    chunk.offsets.forEach((offset, index) => {
        if ((index & beyond) !== 0) return;
        const x = (index & 31) + (dx << 5);
        const y = ((index >> 5) & 31) + (dy << 5);
        const z = (index >> 10) + (dz << 5);
        if (x < -margin || y < -margin || z < -margin || x > last || y > last || z > last) return;
        corners.push(cornerKey(x, y, z), offset);
    });
}

/**
 * A copy of all that meshing one chunk needs, as plain data that any thread can take.
 *
 * @typedef {object} MeshJob
 * @property {number[]} origin - The chunk's lowest cell, in its object.
 * @property {(Int32Array|null)[]} rows - Occupancy after cuts for the 27 chunks of
 *   neighbourhood.js; null where one is empty or not needed.
 * @property {(Int32Array|null)[]} glass - The same for the blocks that have glass on them.
 * @property {Uint8Array|Uint16Array} slots - Each cell's index into `table`.
 * @property {Uint16Array} table - The chunk's palette indexes.
 * @property {Int32Array} corners - Pairs of `cornerKey` and packed offset.
 * @property {{ type: string, params: object }[]} effects - The active ones, in order.
 */

/**
 * A chunk's MeshJob, or null if it has no blocks. `effects` stand in for the layer's active ones.
 * With `plain`, every block is a solid cube, as a cutter's are. With `borrows`, the job has the
 * chunks' own arrays, so it is for this thread, and for a project that is not being edited.
 */
export function chunkJob(project, objectId, chunkKey, options = {}) {
    const { effects, plain = false, borrows = false } = options;
    const take = (array) => (borrows ? array : new array.constructor(array));
    const { chunks } = volumeOf(project, objectId);
    const chunk = chunks.get(chunkKey);
    if (chunk === undefined || chunk.count === 0) return null;
    const active = plain ? [] : (effects ?? effectsOn(project, objectId));
    const margin = active.length > 0 ? EFFECT_MARGIN : 0;
    const origin = chunkOrigin(chunkKey);
    const rows = new Array(27).fill(null);
    const glass = new Array(27).fill(null);
    const corners = [];
    for (let neighbour = 0; neighbour < 27; neighbour++) {
        const dx = (neighbour % 3) - 1;
        const dy = (((neighbour / 3) | 0) % 3) - 1;
        const dz = ((neighbour / 9) | 0) - 1;
        const needsCells = margin > 0 || dx * dx + dy * dy + dz * dz <= 1;
        const needsCorners = !plain && (margin > 0 || (dx | dy | dz) >= 0);
        if (!needsCells && !needsCorners) continue;
        const near = chunks.get(chunkKey + chunkKeyAt(dx << 5, dy << 5, dz << 5));
        if (near === undefined) continue;
        if (needsCorners) collectCorners(near, dx, dy, dz, margin, corners);
        if (!needsCells || near.count === 0) continue;
        rows[neighbour] = take(rowsAfterCuts(project, objectId, near));
        const glazed = plain ? null : glassRows(project.palette, near);
        if (glazed !== null) glass[neighbour] = take(glazed);
    }
    const { slots, table } = openChunk(chunk);
    return {
        origin,
        rows,
        glass,
        slots: take(slots),
        table: new Uint16Array(table),
        corners: new Int32Array(corners),
        effects: active,
    };
}
