import { asPart, overEntries } from '../../jobs.js';
import { chunkBounds } from '../../project/bounds.js';
import { forEachBit, openChunk, packChunk, readCell } from '../../project/chunk.js';
import { cellAt, FACE_NORMALS } from '../../project/lattice.js';
import { createVolume, fillBox } from '../../project/volume.js';
import { isFaceVisible } from './exposure.js';

const ROWS_A_STEP = 1024;

/** About 70 MB. */
const OPEN_CHUNK_LIMIT = 2048;

/** Frees the open cells of a chunk that the export has made. */
export function packed(chunk) {
    chunkBounds(chunk);
    packChunk(chunk);
    return chunk;
}

// Both jobs take an object's chunks and give chunks of unit blocks, on the same axes.

/** Each cell takes the block that holds its centre. */
export function* enlarge(chunks, scale) {
    const volume = createVolume();
    const scaled = (value) => Math.ceil(value * scale - 0.5);
    let rowsWritten = 0;
    let packedCount = 0;
    for (const [done, chunk] of chunks.entries()) {
        if (volume.chunks.size > packedCount + OPEN_CHUNK_LIMIT) {
            packedCount = volume.chunks.size;
            yield* asPart(
                overEntries(volume.chunks, packed),
                done / chunks.length,
                done / chunks.length,
            );
        }
        const { slots, table, origin } = openChunk(chunk);
        for (let start = 0, end = 1; start < slots.length; start = end++) {
            while ((end & 31) !== 0 && slots[end] === slots[start]) end++;
            if (slots[start] === 0) continue;
            const [x, y, z] = cellAt(origin, start);
            const min = [scaled(x), scaled(y), 0];
            const max = [scaled(x + end - start), scaled(y + 1), 0];
            for (min[2] = scaled(z); min[2] < scaled(z + 1); min[2]++) {
                max[2] = min[2] + 1;
                fillBox(volume, min, max, table[slots[start]]);
                rowsWritten += max[1] - min[1];
                if (rowsWritten < ROWS_A_STEP) continue;
                rowsWritten = 0;
                yield (done + start / slots.length) / chunks.length;
            }
        }
    }
    return [...volume.chunks.values()];
}

/**
 * Each block goes to the cell that holds its centre, so that no thin part is lost. Blocks that
 * could be seen go last, so that the surface keeps its colours.
 */
export function* shrink(chunks, scale, shape) {
    const volume = createVolume();
    const scaled = (value) => Math.floor((value + 0.5) * scale);
    const slice = new Int32Array(32 * 32);
    for (const pass of [0, 1]) {
        for (const [done, chunk] of chunks.entries()) {
            const copy = (index) => {
                const [x, y, z] = cellAt(chunk.origin, index);
                const isVisible = (_, face) => isFaceVisible(shape, x, y, z, face);
                if (pass === 1 && !FACE_NORMALS.some(isVisible)) return;
                const min = [scaled(x), scaled(y), scaled(z)];
                fillBox(volume, min, [min[0] + 1, min[1] + 1, min[2] + 1], readCell(chunk, index));
            };
            for (let row = 0; row < slice.length; row += 32) {
                slice.fill(0).set(openChunk(chunk).rows.subarray(row, row + 32), row);
                forEachBit(slice, copy);
                yield (pass + done / chunks.length) / 2;
            }
        }
    }
    return [...volume.chunks.values()];
}
