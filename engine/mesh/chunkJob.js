import { openChunk } from '../project/chunk.js';
import { glassRows } from '../project/glass.js';
import { CHUNK_SIZE, chunkKeyAt, chunkOrigin } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { rowsAfterCuts } from '../cuts/cuts.js';
import { activeEffects, EFFECT_REACH } from './effects/shaper.js';
import { cornerKey } from './neighbourhood.js';

/** Copies of the effects that shape an object. */
export const effectsOn = ({ layers, objects }, objectId) =>
    activeEffects(layers.get(objects.get(objectId).layerId).effects).map(({ type, params }) => ({
        type,
        params: { ...params },
    }));

function collectCorners(chunk, dx, dy, dz, reach, corners) {
    const last = CHUNK_SIZE + reach;
    chunk.offsets.forEach((offset, index) => {
        const x = (index & 31) + (dx << 5);
        const y = ((index >> 5) & 31) + (dy << 5);
        const z = (index >> 10) + (dz << 5);
        if (x < -reach || y < -reach || z < -reach || x > last || y > last || z > last) return;
        corners.push(cornerKey(x, y, z), offset);
    });
}

/**
 * Copies all that meshing one chunk needs into plain data, which any thread can take; null if the
 * chunk has no blocks. `effects` stand in for the layer's active ones. With `plain`, every block
 * is a solid cube, as a cutter's are.
 */
export function chunkJob(project, objectId, chunkKey, { effects, plain = false } = {}) {
    const { chunks } = volumeOf(project, objectId);
    const chunk = chunks.get(chunkKey);
    if (chunk === undefined || chunk.count === 0) return null;
    const active = plain ? [] : (effects ?? effectsOn(project, objectId));
    const reach = active.length > 0 ? EFFECT_REACH : 0;
    const origin = chunkOrigin(chunkKey);
    const rows = new Array(27).fill(null);
    const glass = new Array(27).fill(null);
    const corners = [];
    for (let place = 0; place < 27; place++) {
        const dx = (place % 3) - 1;
        const dy = (((place / 3) | 0) % 3) - 1;
        const dz = ((place / 9) | 0) - 1;
        const needsCells = reach > 0 || dx * dx + dy * dy + dz * dz <= 1;
        const needsCorners = !plain && (reach > 0 || (dx | dy | dz) >= 0);
        if (!needsCells && !needsCorners) continue;
        const near = chunks.get(chunkKey + chunkKeyAt(dx << 5, dy << 5, dz << 5));
        if (near === undefined) continue;
        if (needsCorners) collectCorners(near, dx, dy, dz, reach, corners);
        if (!needsCells || near.count === 0) continue;
        rows[place] = new Int32Array(rowsAfterCuts(project, objectId, near));
        const glazed = plain ? null : glassRows(project.palette, near);
        if (glazed !== null) glass[place] = new Int32Array(glazed);
    }
    const { slots, table } = openChunk(chunk);
    return {
        origin,
        rows,
        glass,
        slots: new slots.constructor(slots),
        table: new Uint16Array(table),
        corners: new Int32Array(corners),
        effects: active,
    };
}
