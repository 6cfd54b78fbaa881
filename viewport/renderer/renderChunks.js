'worklet';

import { enlarged } from '../../engine/arrays.js';
import { toWorld } from '../../engine/project/transform.js';
import { subtract } from '../../engine/vector.js';
import { leaveGroup, regroup } from './chunkGroups.js';
import { release } from './heap.js';
import { meshesAt, NO_MESH, upload } from './meshMemory.js';
import { writeWords } from './wordTexture.js';

/**
 * What the shaders know of a render chunk: three texels of the records texture, at its slot.
 *
 * @typedef {object} RenderRecord
 * @property {number[]} cell - Words 0 to 2: the whole part of its origin in the world.
 * @property {number} rank - Word 3: see scene/depthRanks.js.
 * @property {number[]} rest - Words 4 to 6, floats: the fraction of that origin.
 * @property {number} scale - Word 7, a float.
 * @property {number[]} axes - Words 8 and 9: the world faces that its x and y axes point at.
 * @property {number[]} paint - Words 10 and 11: its paint table's first texel and index mask.
 */

const RECORD_WORDS = 12;
// Pushes and effects reach this many blocks outside the cells.
const MARGIN = 2;

const faceOf = ([x, y, z]) => (x ? 0 : y ? 2 : 4) + (x + y + z < 0 ? 1 : 0);

function writeRecord(renderer, { slot, object, origin, paint }) {
    const { transform, depthRank } = object;
    const { axes, scale } = transform;
    const at = slot * RECORD_WORDS;
    if (at >= renderer.recordWords.length) {
        renderer.recordWords = enlarged(renderer.recordWords, 2 * (at + RECORD_WORDS));
        renderer.recordFloats = new Float32Array(renderer.recordWords.buffer);
    }
    const { recordWords, recordFloats, staleRecords } = renderer;
    const inWorld = toWorld(transform, origin);
    const cell = inWorld.map(Math.floor);
    recordWords.set([...cell, depthRank], at);
    recordFloats.set([...subtract(inWorld, cell), scale], at + 4);
    const table = paint === null ? [0, 0] : [paint.start, paint.size - 1];
    recordWords.set([faceOf(axes[0]), faceOf(axes[1]), ...table], at + 8);
    staleRecords[0] = Math.min(staleRecords[0], at);
    staleRecords[1] = Math.max(staleRecords[1], at + RECORD_WORDS);
}

export function uploadRecords(renderer) {
    const [from, to] = renderer.staleRecords;
    if (from >= to) return;
    writeWords(renderer.gl, renderer.records, from / 4, renderer.recordWords.subarray(from, to));
    renderer.staleRecords = [Infinity, 0];
}

/** To be called whenever a render chunk's meshes or its object change. */
export function positionRenderChunk(renderer, renderChunk) {
    const { transform } = renderChunk.object;
    const bounds = renderChunk.preview?.bounds ?? renderChunk.bounds;
    const [from, to] = [toWorld(transform, bounds.min), toWorld(transform, bounds.max)];
    leaveGroup(renderer, renderChunk);
    renderChunk.box = {
        min: from.map((value, axis) => Math.min(value, to[axis])),
        max: from.map((value, axis) => Math.max(value, to[axis])),
    };
    renderChunk.margin = MARGIN * transform.scale;
    regroup(renderer, renderChunk);
    writeRecord(renderer, renderChunk);
}

export function dropRenderChunk(renderer, slot) {
    const renderChunk = renderer.renderChunks[slot];
    if (!renderChunk) return;
    for (const field of ['lod0', 'coarseLods', 'paint']) release(renderer.heap, renderChunk[field]);
    leaveGroup(renderer, renderChunk);
    renderChunk.object.renderChunks.delete(renderChunk);
    renderer.renderChunks[slot] = null;
}

function addRenderChunk(renderer, { slot, object, origin }) {
    const renderChunk = {
        slot,
        object: renderer.objects.get(object),
        origin,
        // Round its blocks, in its object and in the world.
        bounds: null,
        box: null,
        margin: 0,
        group: null,
        // Spans of the mesh memory.
        lod0: null,
        coarseLods: null,
        paint: null,
        // An UploadedMesh for each LOD. The first is null while it is evicted or not yet made.
        levels: [null, NO_MESH, NO_MESH, NO_MESH],
        lacksEffects: false,
        // `{ mesh, bounds }` that stand in for its own during a push.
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
    const { levels } = renderChunk;
    for (const field of ['coarseLods', 'paint', 'lod0']) {
        if (message[field] === undefined) continue;
        release(renderer.heap, renderChunk[field]);
        renderChunk[field] = message[field] && upload(renderer, message[field]);
    }
    if (message.lod0 !== undefined) levels[0] = meshesAt(renderChunk.lod0, message.lod0)[0] ?? null;
    if (message.coarseLods !== undefined) {
        const meshes = meshesAt(renderChunk.coarseLods, message.coarseLods);
        for (let level = 1; level < 4; level++)
            levels[level] = meshes[level - 1] ?? meshes[0] ?? NO_MESH;
    }
    const isOnlyPaint = message.lod0 === undefined && message.coarseLods === undefined;
    if (isOnlyPaint && renderChunk.bounds !== null) return writeRecord(renderer, renderChunk);
    renderChunk.bounds = message.bounds;
    renderChunk.lacksEffects = message.lacksEffects;
    return positionRenderChunk(renderer, renderChunk);
}
