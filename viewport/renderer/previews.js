'worklet';

import { release } from './heap.js';
import { meshesAt, NO_MESH, upload } from './meshMemory.js';
import { positionRenderChunk } from './renderChunks.js';

// The push preview: for each depth that is ready, meshes for the render chunks that it changes.

export const createPreviews = () => ({ ready: new Map(), shown: null, isHeld: false });

/** `meshes` are `{ slot, lod0, bounds? }`, where a null mesh hides the render chunk. */
export function addPreview(renderer, { number, meshes }) {
    const previewMeshes = meshes.map(({ slot, lod0, bounds }) => {
        const span = lod0 && upload(renderer, lod0);
        const mesh = lod0 === null ? NO_MESH : (meshesAt(span, lod0)[0] ?? null);
        return { renderChunk: renderer.renderChunks[slot], span, mesh, bounds };
    });
    renderer.previews.ready.set(number, previewMeshes);
}

function setPreview(renderer, renderChunk, preview) {
    // It may have been dropped since.
    if (!renderChunk || renderer.renderChunks[renderChunk.slot] !== renderChunk) return;
    renderChunk.preview = preview;
    positionRenderChunk(renderer, renderChunk);
}

function show(renderer, previewMeshes) {
    const { previews } = renderer;
    if (previews.shown === previewMeshes) return;
    for (const { renderChunk } of previews.shown ?? []) setPreview(renderer, renderChunk, null);
    for (const preview of previewMeshes ?? []) setPreview(renderer, preview.renderChunk, preview);
    previews.shown = previewMeshes;
}

export function showNearestPreview(renderer, wanted) {
    const { previews } = renderer;
    if (previews.isHeld || previews.ready.size === 0) return;
    const nearest = Array.from(previews.ready.keys()).reduce((best, number) =>
        Math.abs(number - wanted) < Math.abs(best - wanted) ? number : best,
    );
    show(renderer, previews.ready.get(nearest));
}

/** Runs `draw` on the model as it really is. */
export function withoutPreview(renderer, draw) {
    const { shown } = renderer.previews;
    show(renderer, null);
    const result = draw();
    show(renderer, shown);
    return result;
}

export function dropPreviews(renderer) {
    show(renderer, null);
    renderer.previews.ready.forEach((previewMeshes) => {
        for (const { span } of previewMeshes) release(renderer.heap, span);
    });
    renderer.previews = createPreviews();
}
