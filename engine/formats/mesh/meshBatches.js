import { inTurn } from '../../jobs.js';
import { findFaces, meshChunk } from '../../mesh/meshChunk.js';
import { PART_WORDS } from '../../mesh/meshFormat.js';

const FACES_AT_ONCE = { pushed: 256, withEffects: 96 };

/**
 * A job that meshes a chunk and runs `jobOf(mesh)` for each batch of its faces. Shaping all of a
 * chunk's faces at once could hold the interface up for seconds.
 */
export function* overMeshBatches(job, jobOf) {
    const [solidQuads, solidSingles, glassQuads, glassSingles] = findFaces(job);
    const batches = [[solidQuads, [], glassQuads, []]];
    const words = PART_WORDS[0] * FACES_AT_ONCE[job.effects.length > 0 ? 'withEffects' : 'pushed'];
    for (let at = 0; at < solidSingles.length; at += words) {
        batches.push([[], solidSingles.slice(at, at + words), [], []]);
    }
    for (let at = 0; at < glassSingles.length; at += words) {
        batches.push([[], [], [], glassSingles.slice(at, at + words)]);
    }
    yield 0;
    yield* inTurn(batches, (faces) => jobOf(meshChunk(job, faces)));
}
