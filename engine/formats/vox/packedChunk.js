import { boundsOfBits } from '../../project/bounds.js';
import { createChunk } from '../../project/chunk.js';
import { chunkOrigin } from '../../project/lattice.js';

/** Adds `count` and `bounds` to a packed chunk, so that nothing needs to open it to learn them. */
export function measured({ key, runs, table }) {
    let count = 0;
    let xs = 0;
    let ys = 0;
    let zs = 0;
    for (let at = 0, first = 0; at < runs.length; first += runs[at], at += 2) {
        if (runs[at + 1] === 0) continue;
        const last = first + runs[at] - 1;
        count += runs[at];
        // Shifts wrap at 32. A run that leaves its row or slice touches both ends of it.
        xs |= first >> 5 === last >> 5 ? (1 << first) | (1 << last) : -1;
        ys |= first >> 10 === last >> 10 ? (1 << (first >> 5)) | (1 << (last >> 5)) : -1;
        zs |= (1 << (first >> 10)) | (1 << (last >> 10));
    }
    return { key, runs, table, count, bounds: boundsOfBits(chunkOrigin(key), [xs, ys, zs]) };
}

/** Instances share their runs, which an edit replaces and never writes to. */
export const chunkFrom = (packed) => ({
    ...createChunk(packed.key),
    ...packed,
    table: [...packed.table],
});
