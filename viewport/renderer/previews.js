'worklet';

import { release } from './heap.js';
import { levelsAt, NO_MESH, upload } from './pieces.js';

// The push preview: for each depth that is ready, stand-in meshes for the pieces that it changes.

export const createPreviews = () => ({ ready: new Map(), shown: null, isHeld: false });

/** `meshes` are `{ slot, fine }`, where a null mesh hides the piece. */
export function addPreview(renderer, { number, meshes }) {
    const standIns = meshes.map(({ slot, fine }) => {
        const span = fine && upload(renderer, fine);
        const mesh = fine === null ? NO_MESH : (levelsAt(span, fine)[0] ?? null);
        return { piece: renderer.pieces[slot], span, mesh };
    });
    renderer.previews.ready.set(number, standIns);
}

function show(previews, standIns) {
    for (const { piece } of previews.shown ?? []) if (piece) piece.preview = null;
    for (const { piece, mesh } of standIns ?? []) if (piece) piece.preview = mesh;
    previews.shown = standIns;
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
    renderer.previews.ready.forEach((standIns) => {
        for (const { span } of standIns) release(renderer.heap, span);
    });
    renderer.previews = createPreviews();
}
