'worklet';

import { endCapture } from './captureTile.js';
import { createGroups } from './chunkGroups.js';
import { bindQuadIndexes } from './drawSurfaces.js';
import { createHeap, release } from './heap.js';
import { upload } from './meshMemory.js';
import { createPageBuffer } from './pageList.js';
import { dropRenderChunk, positionRenderChunk, updateRenderChunk } from './renderChunks.js';
import { UNITS } from './programs.js';
import { addPreview, createPreviews, dropPreviews } from './previews.js';
import { createShadowMaps } from './shadowMaps.js';
import { targetBytes } from './target.js';
import { createWordTexture, MOST_TEXELS, textureBytes, writeWords } from './wordTexture.js';

const TILE_WORDS = 128;

const emptyMemory = (gl) => ({
    // Meshes, paint tables and overlays.
    memory: createWordTexture(gl, UNITS.uMemory),
    heap: createHeap(MOST_TEXELS),
    objects: new Map(),
    renderChunks: [],
    groups: createGroups(),
    shadowMaps: createShadowMaps('screen'),
    capture: null,
    overlays: new Map(),
    previews: createPreviews(),
});

/** All that is held for one GL context. It changes only through `receive`. */
export function createRenderer(gl, programs = {}) {
    bindQuadIndexes(gl);
    gl.clearColor(0, 0, 0, 0);
    // It starts on, and a driver that dithers eight bits would spoil the codes kept in colours.
    gl.disable(gl.DITHER);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    return {
        gl,
        programs,
        program: null,
        targets: {},
        ...emptyMemory(gl),
        records: createWordTexture(gl, UNITS.uRecords),
        recordWords: new Int32Array(0),
        recordFloats: null,
        staleRecords: [Infinity, 0],
        pages: createWordTexture(gl, UNITS.uPages),
        pageBuffer: createPageBuffer(),
        palette: createWordTexture(gl, UNITS.uPalette),
        atlas: createWordTexture(gl, UNITS.uAtlas),
        display: null,
        // Whether the palette has any emissive colour.
        hasGlow: false,
        // At each quality.
        lodBias: {},
        draws: 0,
        triangles: 0,
        shadowTexels: 0,
    };
}

export const gpuBytes = ({ memory, records, pages, palette, atlas, targets }) =>
    [memory, records, pages, palette, atlas].reduce((sum, store) => sum + textureBytes(store), 0) +
    Object.values(targets).reduce((sum, target) => sum + targetBytes(target), 0);

/** Forgets all that is in the mesh memory, and gives that memory back. */
function clearMemory(renderer) {
    endCapture(renderer);
    renderer.gl.deleteTexture(renderer.memory.texture);
    Object.assign(renderer, emptyMemory(renderer.gl));
}

function positionObject(renderer, id) {
    const renderChunks = renderer.objects.get(id)?.renderChunks;
    renderChunks?.forEach((renderChunk) => positionRenderChunk(renderer, renderChunk));
}

function updateObject(renderer, { id, transform, isShown, isCutter, depthRank }) {
    if (!renderer.objects.has(id)) renderer.objects.set(id, { id, renderChunks: new Set() });
    const object = renderer.objects.get(id);
    Object.assign(object, { transform, isShown, isCutter, depthRank });
    positionObject(renderer, id);
}

function updateDisplay(renderer, { display }) {
    const lastSolo = renderer.display?.solo;
    renderer.display = display;
    if (display.solo !== lastSolo)
        for (const id of [lastSolo, display.solo]) positionObject(renderer, id);
}

function updatePalette(renderer, { first, words, hasGlow }) {
    writeWords(renderer.gl, renderer.palette, first, words);
    renderer.hasGlow ||= hasGlow;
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
            return updatePalette(renderer, message);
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
            return updateDisplay(renderer, message);
        case 'preview':
            return addPreview(renderer, message);
        case 'holdPreview':
            return (renderer.previews.isHeld = true);
        case 'dropPreviews':
            return dropPreviews(renderer);
        case 'endCapture':
            return endCapture(renderer);
        default:
            throw new Error(`Unknown renderer message: ${message.type}`);
    }
}
