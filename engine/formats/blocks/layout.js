import { CHUNK_CELLS } from '../../project/lattice.js';
import { toWorld } from '../../project/transform.js';
import { add, dot, subtract } from '../../vector.js';

const TO_CENTRE = [0.5, 0.5, 0.5];

function offsetTable([alongX, alongY, alongZ]) {
    const offsets = new Int32Array(CHUNK_CELLS);
    for (let index = 0; index < CHUNK_CELLS; index++) {
        offsets[index] =
            (index & 31) * alongX + ((index >> 5) & 31) * alongY + (index >> 10) * alongZ;
    }
    return offsets;
}

/**
 * Numbers world cells by `strides`, counting from a `corner` cell. The returned function gives
 * `{ base, offsets }` for a block model's chunk: its cell `index` has the number `base + offsets[index]`.
 */
export function createLayout(strides) {
    const tables = new Map();
    return ({ transform }, chunk, corner) => {
        const steps = transform.axes.map((axis) => dot(axis, strides));
        const key = steps.join();
        if (!tables.has(key)) tables.set(key, offsetTable(steps));
        const firstCell = toWorld(transform, add(chunk.origin, TO_CENTRE)).map(Math.floor);
        return { base: dot(subtract(firstCell, corner), strides), offsets: tables.get(key) };
    };
}
