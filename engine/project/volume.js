import { copyChunk, createChunk, isBlank, writeCells } from './chunk.js';
import { cellIndex, chunkKeyAt } from './lattice.js';

/**
 * One object's blocks, in the object's own coordinates: a sparse map of chunks.
 *
 * @typedef {object} Volume
 * @property {Map<number, import('./chunk.js').Chunk>} chunks
 * @property {number} revision - Grows with every change.
 * @property {?object} summary - Cached by bounds.js.
 */

export const createVolume = () => ({ chunks: new Map(), revision: 0, summary: null });

/** The chunk with this key, made or unshared if need be. The caller is about to change it. */
export function chunkForWriting(volume, key) {
    let chunk = volume.chunks.get(key);
    if (chunk === undefined || chunk.isShared) {
        chunk = chunk === undefined ? createChunk(key) : copyChunk(chunk);
        volume.chunks.set(key, chunk);
    }
    volume.revision++;
    return chunk;
}

/** Puts a whole chunk in place. A blank one, or null, leaves none there. */
export function putChunk(volume, key, chunk) {
    if (chunk === null || isBlank(chunk)) volume.chunks.delete(key);
    else volume.chunks.set(key, chunk);
    volume.revision++;
}

/** Gives `volume` the very chunks of `source`. Either copies one only when it writes to it. */
export function shareChunks(volume, source) {
    source.chunks.forEach((chunk, key) => {
        chunk.isShared = true;
        volume.chunks.set(key, chunk);
    });
    volume.revision++;
    return volume;
}

/** A copy-on-write copy of a volume. */
export const forkVolume = (source) => shareChunks(createVolume(), source);

/**
 * Fills the cells from `min` up to, but not including, `max`, with no undo step.
 * It is for building a project before it is opened.
 */
export function fillBox(volume, min, max, colour) {
    for (let z = min[2]; z < max[2]; z++) {
        for (let y = min[1]; y < max[1]; y++) {
            for (let x = min[0]; x < max[0]; x = (x | 31) + 1) {
                const chunk = chunkForWriting(volume, chunkKeyAt(x, y, z));
                writeCells(chunk, cellIndex(x, y, z), Math.min(max[0], (x | 31) + 1) - x, colour);
            }
        }
    }
}
