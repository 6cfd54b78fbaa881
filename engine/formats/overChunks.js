import { inTurn } from '../jobs.js';
import { effectsOn } from '../mesh/chunkJob.js';
import { packChunk } from '../project/chunk.js';
import { volumeOf } from '../project/project.js';

const CHUNKS_BETWEEN_PACKING = 256;

export const filledChunks = (project, { id }) =>
    [...volumeOf(project, id).chunks.values()].filter(({ count }) => count > 0);

/**
 * A job that runs `jobOf(chunk)` for each of an object's chunks that has blocks, and gives their
 * results. Those that were packed are packed again, or a city would stay unpacked after its export.
 */
export function* overChunks(project, object, jobOf) {
    const chunks = filledChunks(project, object);
    const packed = chunks.filter(({ rows }) => rows === null);
    try {
        return yield* inTurn(chunks, (chunk, index) => {
            if (index % CHUNKS_BETWEEN_PACKING === 0) packed.forEach(packChunk);
            return jobOf(chunk);
        });
    } finally {
        packed.forEach(packChunk);
    }
}

/** `map` is 'offsets' or 'tiles'. */
export const someChunkHas = (project, { id }, map) =>
    [...volumeOf(project, id).chunks.values()].some((chunk) => chunk[map].size > 0);

/** Whether all of an object's blocks are cubes: no push, and no effect on its layer. */
export const isUnshaped = (project, object) =>
    effectsOn(project, object.id).length === 0 && !someChunkHas(project, object, 'offsets');
