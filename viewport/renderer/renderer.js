'worklet';

import { bindQuadIndexes } from './drawSurfaces.js';
import { createHeap, release } from './heap.js';
import { createPageLists } from './pageList.js';
import { dropRenderChunk, positionRenderChunk, updateRenderChunk, upload } from './renderChunks.js';
import { UNITS } from './programs.js';
import { addPreview, createPreviews, dropPreviews } from './previews.js';
import { createWordTexture, MOST_TEXELS, textureBytes, writeWords } from './wordTexture.js';

const TILE_WORDS = 128;

const emptyMemory = (gl) => ({
    // Meshes, paint tables and overlays.
    memory: createWordTexture(gl, UNITS.uMemory),
    heap: createHeap(MOST_TEXELS),
    objects: new Map(),
    renderChunks: [],
    overlays: new Map(),
    previews: createPreviews(),
});

/** All that is held for one GL context. It changes only through `receive`. */
export function createRenderer(gl, programs = {}) {
    bindQuadIndexes(gl);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    return {
        gl,
        programs,
        program: null,
        targets: {},
        ...emptyMemory(gl),
        records: createWordTexture(gl, UNITS.uRecords),
        recordWords: new Int32Array(0),
        staleRecords: [Infinity, 0],
        pages: createWordTexture(gl, UNITS.uPages),
        pageLists: createPageLists(),
        palette: createWordTexture(gl, UNITS.uPalette),
        atlas: createWordTexture(gl, UNITS.uAtlas),
        display: null,
        lodBias: 0,
        draws: 0,
        triangles: 0,
    };
}

export const gpuBytes = ({ memory, records, pages, palette, atlas }) =>
    [memory, records, pages, palette, atlas].reduce((sum, store) => sum + textureBytes(store), 0);

/** Forgets all that is in the mesh memory, and gives that memory back. */
function clearMemory(renderer) {
    renderer.gl.deleteTexture(renderer.memory.texture);
    Object.assign(renderer, emptyMemory(renderer.gl));
}

function updateObject(renderer, { id, transform, isShown, isCutter }) {
    if (!renderer.objects.has(id)) renderer.objects.set(id, { renderChunks: new Set() });
    const object = renderer.objects.get(id);
    Object.assign(object, { transform, scale: transform.scale, isShown, isCutter });
    object.renderChunks.forEach((renderChunk) => positionRenderChunk(renderer, renderChunk));
}

/** Tiles in neighbouring atlas slots go up together. */
function uploadTiles({ gl, atlas }, { atlasSlots, words }) {
    for (let start = 0, end = 1; start < atlasSlots.length; start = end++) {
        while (end < atlasSlots.length && atlasSlots[end] === atlasSlots[end - 1] + 1) end++;
        const run = words.subarray(start * TILE_WORDS, end * TILE_WORDS);
        writeWords(gl, atlas, (atlasSlots[start] * TILE_WORDS) / 4, run);
    }
}

function updatePaintEntries({ gl, memory, renderChunks }, { slot, indexes, words }) {
    const { paint } = renderChunks[slot];
    for (let at = 0; paint !== null && at < indexes.length; at++) {
        writeWords(gl, memory, paint.start + indexes[at], words.subarray(4 * at, 4 * at + 4));
    }
}

function updateOverlay(renderer, { name, overlay, words }) {
    release(renderer.heap, renderer.overlays.get(name)?.span ?? null);
    if (overlay === null) renderer.overlays.delete(name);
    else renderer.overlays.set(name, { ...overlay, span: upload(renderer, words) });
}

/** Applies one plain-data message from the scene; see scene/uploadQueue.js. */
export function receive(renderer, message) {
    switch (message.type) {
        case 'clearMemory':
            return clearMemory(renderer);
        case 'palette':
            return writeWords(renderer.gl, renderer.palette, message.first, message.words);
        case 'tiles':
            return uploadTiles(renderer, message);
        case 'object':
            return updateObject(renderer, message);
        case 'dropObject':
            return renderer.objects.delete(message.id);
        case 'renderChunk':
            return updateRenderChunk(renderer, message);
        case 'dropRenderChunks':
            return message.slots.forEach((slot) => dropRenderChunk(renderer, slot));
        case 'paintEntries':
            return updatePaintEntries(renderer, message);
        case 'overlay':
            return updateOverlay(renderer, message);
        case 'display':
            return (renderer.display = message.display);
        case 'preview':
            return addPreview(renderer, message);
        case 'holdPreview':
            return (renderer.previews.isHeld = true);
        case 'dropPreviews':
            return dropPreviews(renderer);
        default:
            throw new Error(`Unknown renderer message: ${message.type}`);
    }
}
