import { inBatches } from '../../jobs.js';
import { createShaper } from '../../mesh/meshChunk.js';
import { PART_WORDS } from '../../mesh/meshFormat.js';

const QUAD_WORDS = PART_WORDS[0];

/** An effect takes milliseconds over a face of a new shape, and pushes make most faces new. */
export const shapesSlowly = ({ effects, corners }) => effects.length > 0 && corners.length > 0;

function facesAStep(job) {
    if (job.effects.length === 0) return 64;
    return shapesSlowly(job) ? 1 : 6;
}

/**
 * A job that shapes a list of a MeshJob's single faces, as `findFaces` gives them. It calls
 * `visit(words, quad, colour)` with the `shapeWords` of each, and its quad's two words.
 */
export function overSingleFaces(job, faces, visit) {
    const shapeOf = createShaper(job);
    const shapeSome = (from, to) => {
        for (let at = from; at < to; at += QUAD_WORDS) {
            const words = shapeOf(faces[at]);
            if (words.length > 0) visit(words, faces[at], faces[at + 1]);
        }
    };
    return inBatches(faces.length, shapeSome, facesAStep(job) * QUAD_WORDS);
}
