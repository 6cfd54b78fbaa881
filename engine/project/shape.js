import { rowsAfterCuts } from '../cuts/cuts.js';
import { openChunk } from './chunk.js';
import { glassRows } from './glass.js';
import { cellIndex, chunkKeyAt, CORNER_STEPS, offsetAlong, STEPS, tileKey } from './lattice.js';
import { volumeOf } from './project.js';

export const EMPTY = 0;
export const SOLID = 1;
export const GLASS = 2;

function createReader(project, objectId, rowsOf) {
    const { chunks } = volumeOf(project, objectId);
    // Reads cluster, so the last chunk is kept at hand until the project changes.
    let revision = -1;
    let chunkX, chunkY, chunkZ, chunk, rows;

    function seek(x, y, z) {
        const same = x >> 5 === chunkX && y >> 5 === chunkY && z >> 5 === chunkZ;
        if (same && revision === project.revision) return chunk;
        revision = project.revision;
        chunkX = x >> 5;
        chunkY = y >> 5;
        chunkZ = z >> 5;
        chunk = chunks.get(chunkKeyAt(x, y, z));
        rows = null;
        return chunk;
    }

    function has(x, y, z) {
        if (seek(x, y, z) === undefined || chunk.count === 0) return false;
        rows ??= rowsOf(chunk);
        return (rows[(y & 31) | ((z & 31) << 5)] & (1 << (x & 31))) !== 0;
    }

    const offset = (x, y, z) => seek(x, y, z)?.offsets.get(cellIndex(x, y, z)) ?? 0;

    return {
        objectId,
        has,
        /** The packed offset of a lattice corner. */
        offset,
        /** A block's palette index, or 0. */
        colour: (x, y, z) =>
            has(x, y, z) ? chunk.table[openChunk(chunk).slots[cellIndex(x, y, z)]] : 0,
        /** EMPTY, SOLID or GLASS. */
        kind(x, y, z) {
            if (!has(x, y, z)) return EMPTY;
            const glass = glassRows(project.palette, chunk);
            return glass && glass[cellIndex(x, y, z) >> 5] & (1 << (x & 31)) ? GLASS : SOLID;
        },
        /** A face's texels as they show now, unfinished strokes included, or null. */
        tile(x, y, z, face) {
            if (seek(x, y, z) === undefined) return null;
            const key = tileKey(cellIndex(x, y, z), face);
            return chunk.drafts?.get(key)?.texels ?? chunk.tiles.get(key) ?? null;
        },
        /**
         * Writes x, y, z of a block's eight corners to `out`, in sixteenths from its cell's low
         * corner, and tells whether any of them is pushed.
         */
        corners(x, y, z, out) {
            let pushed = 0;
            for (let corner = 0; corner < 8; corner++) {
                const steps = CORNER_STEPS[corner];
                const moved = offset(x + steps[0], y + steps[1], z + steps[2]);
                pushed |= moved;
                for (let axis = 0; axis < 3; axis++) {
                    out[corner * 3 + axis] = steps[axis] * STEPS + offsetAlong(moved, axis);
                }
            }
            return pushed !== 0;
        },
    };
}

/** Reads an object's blocks as stored, in its own coordinates. It stays right across edits. */
export const storedShape = (project, objectId) =>
    createReader(project, objectId, (chunk) => openChunk(chunk).rows);

/** The same with its cuts made: what is drawn, picked, painted and exported. */
export const cutShape = (project, objectId) =>
    createReader(project, objectId, (chunk) => rowsAfterCuts(project, objectId, chunk));
