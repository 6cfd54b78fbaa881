'worklet';

import { release } from './heap.js';
import { levelsAt, NO_MESH, upload } from './renderChunks.js';

// The push preview: for each depth that is ready, stand-in meshes for the render chunks that it changes.

export const createPreviews = () => ({ ready: new Map(), shown: null, isHeld: false });

/** `meshes` are `{ slot, lod0 }`, where a null mesh hides the render chunk. */
export function addPreview(renderer, { number, meshes }) {
    const previewMeshes = meshes.map(({ slot, lod0 }) => {
        const span = lod0 && upload(renderer, lod0);
        const mesh = lod0 === null ? NO_MESH : (levelsAt(span, lod0)[0] ?? null);
        return { renderChunk: renderer.renderChunks[slot], span, mesh };
    });
    renderer.previews.ready.set(number, previewMeshes);
}

function show(previews, previewMeshes) {
    for (const { renderChunk } of previews.shown ?? []) if (renderChunk) renderChunk.preview = null;
    for (const { renderChunk, mesh } of previewMeshes ?? [])
        if (renderChunk) renderChunk.preview = mesh;
    previews.shown = previewMeshes;
}

export function showNearestPreview({ previews }, wanted) {
    if (previews.isHeld || previews.ready.size === 0) return;
    const nearest = Array.from(previews.ready.keys()).reduce((best, number) =>
        Math.abs(number - wanted) < Math.abs(best - wanted) ? number : best,
    );
    show(previews, previews.ready.get(nearest));
}

export function dropPreviews(renderer) {
    show(renderer.previews, null);
    renderer.previews.ready.forEach((previewMeshes) => {
        for (const { span } of previewMeshes) release(renderer.heap, span);
    });
    renderer.previews = createPreviews();
}
