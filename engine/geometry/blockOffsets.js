import { cellIndex, chunkKeyAt, CORNER_STEPS } from '../project/lattice.js';

/** From a chunk's key to its own and those of the seven chunks that meet its high corner. */
export const KEYS_ONWARD = CORNER_STEPS.map(([x, y, z]) => chunkKeyAt(x << 5, y << 5, z << 5));

const INDEXES_ONWARD = CORNER_STEPS.map((step) => cellIndex(...step));

const offsetAt = (chunks, x, y, z) =>
    chunks.get(chunkKeyAt(x, y, z))?.offsets.get(cellIndex(x, y, z)) ?? 0;

/**
 * Whether any corner of a cell is pushed. If one is, `out` holds all eight packed offsets.
 * It is the quick test for loops over many cells, most of them plain.
 */
export function readOffsets(chunks, x, y, z, out) {
    let pushed = 0;
    if ((x & 31) === 31 || (y & 31) === 31 || (z & 31) === 31) {
        for (let at = 0; at < 8; at++) {
            const step = CORNER_STEPS[at];
            pushed |= out[at] = offsetAt(chunks, x + step[0], y + step[1], z + step[2]);
        }
        return pushed !== 0;
    }
    const offsets = chunks.get(chunkKeyAt(x, y, z))?.offsets;
    if (offsets === undefined || offsets.size === 0) return false;
    const low = cellIndex(x, y, z);
    for (let at = 0; at < 8; at++) {
        pushed |= out[at] = offsets.get(low + INDEXES_ONWARD[at]) ?? 0;
    }
    return pushed !== 0;
}

/** Calls `visit(x, y, z)` for the eight cells round a lattice corner, until it gives true. */
export function someCellAround(x, y, z, visit) {
    for (let at = 0; at < 8; at++) {
        const step = CORNER_STEPS[at];
        if (visit(x - step[0], y - step[1], z - step[2])) return true;
    }
    return false;
}

/** Whether any block of a chunk may have a pushed corner. The next chunks store some of them. */
export function mayBePushed(chunks, key) {
    for (let at = 0; at < 8; at++) {
        if (chunks.get(key + KEYS_ONWARD[at])?.offsets.size > 0) return true;
    }
    return false;
}
