import { cellIndex, chunkKeyAt } from '../project/lattice.js';

/** From a chunk's key to its own and those of the seven chunks that meet its high corner. */
export const KEYS_ONWARD = [0, 1, 2, 3, 4, 5, 6, 7].map((at) =>
    chunkKeyAt((at & 1) << 5, (at & 2) << 4, (at & 4) << 3),
);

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
            pushed |= out[at] = offsetAt(chunks, x + (at & 1), y + ((at >> 1) & 1), z + (at >> 2));
        }
        return pushed !== 0;
    }
    const offsets = chunks.get(chunkKeyAt(x, y, z))?.offsets;
    if (offsets === undefined || offsets.size === 0) return false;
    const low = cellIndex(x, y, z);
    for (let at = 0; at < 8; at++) {
        pushed |= out[at] = offsets.get(low + (at & 1) + (at & 2) * 16 + (at & 4) * 256) ?? 0;
    }
    return pushed !== 0;
}

/** Calls `visit(x, y, z)` for the eight cells round a lattice corner, until it gives true. */
export function someCellAround(x, y, z, visit) {
    for (let at = 0; at < 8; at++) {
        if (visit(x - (at & 1), y - ((at >> 1) & 1), z - (at >> 2))) return true;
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
