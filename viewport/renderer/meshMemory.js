'worklet';

import { HEADER_WORDS, PAGE_SIZE, pageCount, partStart } from '../../engine/mesh/meshFormat.js';
import { allocate } from './heap.js';
import { writeWords } from './wordTexture.js';

/**
 * A mesh in the mesh memory.
 *
 * @typedef {object} UploadedMesh
 * @property {number} start - The texel of its first page.
 * @property {number[]} pages - How many each of its four parts has.
 * @property {number} triangles - What drawing it costs.
 */

export const NO_MESH = { start: 0, pages: [0, 0, 0, 0], triangles: 0 };

// Blocks with glass are drawn five times: two sides of their opaque texels, and three for the rest.
const TRIANGLES_BY_PART = [2, 1, 10, 5];

/** Copies words to the mesh memory and gives their span, or null if there is no room. */
export function upload(renderer, words) {
    const span = allocate(renderer.heap, words.length / 4);
    if (span !== null) writeWords(renderer.gl, renderer.memory, span.start, words);
    return span;
}

/** The meshes that lie end to end in `words`, uploaded at `span`. */
export function meshesAt(span, words) {
    const meshes = [];
    for (let at = 0; span !== null && at < words.length;) {
        const counts = [words[at], words[at + 1], words[at + 2], words[at + 3]];
        const pages = counts.map(pageCount);
        const cost = pages.reduce((sum, count, part) => sum + count * TRIANGLES_BY_PART[part], 0);
        const start = span.start + (at + HEADER_WORDS) / 4;
        meshes.push(cost === 0 ? NO_MESH : { start, pages, triangles: PAGE_SIZE * cost });
        at += partStart(counts, 4);
    }
    return meshes;
}
