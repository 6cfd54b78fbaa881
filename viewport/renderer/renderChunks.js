'worklet';

import { enlarged } from '../../engine/arrays.js';
import { PAGE_SIZE, pageCount, PART_WORDS, partStart } from '../../engine/mesh/meshFormat.js';
import { toWorld } from '../../engine/project/transform.js';
import { add, length, subtract, times } from '../../engine/vector.js';
import { allocate, release } from './heap.js';
import { writeWords } from './wordTexture.js';

// A render chunk is one chunk of one object as the renderer holds it, found by its slot. Its `levels`
// are four `{ parts, triangles }`, where each part that is not empty says where its pages lie.

/**
 * What the shaders know of a render chunk: three texels of the records texture, at its slot.
 *
 * @typedef {object} RenderRecord
 * @property {number[]} cell - Words 0 to 2: the whole part of its origin in the world.
 * @property {number[]} rest - Words 4 to 6, floats: the fraction of that origin.
 * @property {number} scale - Word 7, a float.
 * @property {number[]} axes - Words 8 and 9: the world faces that its x and y axes point at.
 * @property {number[]} paint - Words 10 and 11: its paint table's first texel and index mask.
 */

const RECORD_WORDS = 12;
export const NO_MESH = { parts: [], triangles: 0 };

// Glass is drawn twice: its opaque texels, and then the rest.
const TRIANGLES_BY_PART = [2, 1, 4, 2];

/** Copies words to the mesh memory and gives their span, or null if there is no room. */
export function upload(renderer, words) {
    const span = allocate(renderer.heap, words.length / 4);
    if (span !== null) writeWords(renderer.gl, renderer.memory, span.start, words);
    return span;
}

/** The levels of the meshes that lie end to end in `words`, uploaded at `span`. */
export function levelsAt(span, words) {
    const levels = [];
    for (let at = 0; span !== null && at < words.length;) {
        const counts = [words[at], words[at + 1], words[at + 2], words[at + 3]];
        const level = { parts: [], triangles: 0 };
        for (let kind = 0; kind < 4; kind++) {
            const pages = pageCount(counts[kind]);
            if (pages === 0) continue;
            const start = span.start + (at + partStart(counts, kind)) / 4;
            const pageTexels = (PAGE_SIZE * PART_WORDS[kind]) / 4;
            level.parts.push({ kind, start, pages, pageTexels, words: null });
            level.triangles += PAGE_SIZE * pages * TRIANGLES_BY_PART[kind];
        }
        levels.push(level);
        at += partStart(counts, 4);
    }
    return levels;
}

const faceOf = ([x, y, z]) => (x ? 0 : y ? 2 : 4) + (x + y + z < 0 ? 1 : 0);

/** Works out a render chunk's position in the world, and its RenderRecord. */
export function positionRenderChunk(renderer, renderChunk) {
    const { transform } = renderChunk.object;
    const { min, max } = renderChunk.bounds;
    const centre = toWorld(transform, times(add(min, max), 0.5));
    renderChunk.x = centre[0];
    renderChunk.y = centre[1];
    renderChunk.z = centre[2];
    // Pushes and effects reach a little outside the cells.
    renderChunk.radius = (length(subtract(max, min)) / 2 + 2) * transform.scale;

    const at = renderChunk.slot * RECORD_WORDS;
    if (at >= renderer.recordWords.length) {
        renderer.recordWords = enlarged(renderer.recordWords, 2 * (at + RECORD_WORDS));
    }
    const origin = toWorld(transform, renderChunk.origin);
    const cell = origin.map(Math.floor);
    const paintMask = renderChunk.paint === null ? 0 : renderChunk.paint.size - 1;
    renderer.recordWords.set(cell, at);
    new Float32Array(renderer.recordWords.buffer, 4 * (at + 4), 4).set([
        ...subtract(origin, cell),
        transform.scale,
    ]);
    renderer.recordWords.set(
        [
            faceOf(transform.axes[0]),
            faceOf(transform.axes[1]),
            renderChunk.paint?.start ?? 0,
            paintMask,
        ],
        at + 8,
    );
    renderer.staleRecords[0] = Math.min(renderer.staleRecords[0], at);
    renderer.staleRecords[1] = Math.max(renderer.staleRecords[1], at + RECORD_WORDS);
}

export function uploadRecords(renderer) {
    const [from, to] = renderer.staleRecords;
    if (from >= to) return;
    writeWords(renderer.gl, renderer.records, from / 4, renderer.recordWords.subarray(from, to));
    renderer.staleRecords = [Infinity, 0];
}

export function dropRenderChunk(renderer, slot) {
    const renderChunk = renderer.renderChunks[slot];
    if (!renderChunk) return;
    for (const span of [renderChunk.lod0, renderChunk.coarseLods, renderChunk.paint])
        release(renderer.heap, span);
    renderChunk.object.renderChunks.delete(renderChunk);
    renderer.renderChunks[slot] = null;
}

function addRenderChunk(renderer, { slot, object, origin }) {
    const renderChunk = {
        slot,
        object: renderer.objects.get(object),
        origin,
        bounds: null,
        x: 0,
        y: 0,
        z: 0,
        radius: 0,
        lod0: null,
        coarseLods: null,
        paint: null,
        levels: [null, NO_MESH, NO_MESH, NO_MESH],
        // The level last chosen, which it keeps near a threshold.
        level: 0,
        // Blocks to a point on screen, in this frame.
        blocksPerPoint: 0,
        // A LOD 0 that stands in for the render chunk's own during a push.
        preview: null,
    };
    while (renderer.renderChunks.length < slot) renderer.renderChunks.push(null);
    renderer.renderChunks[slot] = renderChunk;
    renderChunk.object.renderChunks.add(renderChunk);
    return renderChunk;
}

/** `lod0`, `coarseLods` and `paint` are new words, null for none, or absent if unchanged. */
export function updateRenderChunk(renderer, message) {
    const renderChunk = renderer.renderChunks[message.slot] ?? addRenderChunk(renderer, message);
    for (const field of ['coarseLods', 'paint', 'lod0']) {
        if (message[field] === undefined) continue;
        release(renderer.heap, renderChunk[field]);
        renderChunk[field] = message[field] && upload(renderer, message[field]);
    }
    if (message.lod0 !== undefined)
        renderChunk.levels[0] = levelsAt(renderChunk.lod0, message.lod0)[0] ?? null;
    if (message.coarseLods !== undefined) {
        const coarseLods = levelsAt(renderChunk.coarseLods, message.coarseLods);
        for (let level = 1; level < 4; level++)
            renderChunk.levels[level] = coarseLods[level - 1] ?? coarseLods[0] ?? NO_MESH;
    }
    renderChunk.bounds = message.bounds;
    positionRenderChunk(renderer, renderChunk);
}
