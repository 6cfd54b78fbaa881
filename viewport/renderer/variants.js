'worklet';

import { release } from './heap.js';
import { levelsAt, NO_MESH, upload } from './pieces.js';

// The push preview: for each depth that is ready, stand-in meshes for the pieces that it changes.

export const createVariants = () => ({ ready: new Map(), shown: null, isHeld: false });

/** `meshes` are `{ slot, fine }`, where a null mesh hides the piece. */
export function addVariant(renderer, { number, meshes }) {
    const standIns = meshes.map(({ slot, fine }) => {
        const span = fine && upload(renderer, fine);
        const mesh = fine === null ? NO_MESH : (levelsAt(span, fine)[0] ?? null);
        return { piece: renderer.pieces[slot], span, mesh };
    });
    renderer.variants.ready.set(number, standIns);
}

function show(variants, standIns) {
    for (const { piece } of variants.shown ?? []) if (piece) piece.preview = null;
    for (const { piece, mesh } of standIns ?? []) if (piece) piece.preview = mesh;
    variants.shown = standIns;
}

export function showNearestVariant({ variants }, wanted) {
    if (variants.isHeld || variants.ready.size === 0) return;
    const nearest = Array.from(variants.ready.keys()).reduce((best, number) =>
        Math.abs(number - wanted) < Math.abs(best - wanted) ? number : best,
    );
    show(variants, variants.ready.get(nearest));
}

export function dropVariants(renderer) {
    show(renderer.variants, null);
    renderer.variants.ready.forEach((standIns) => {
        for (const { span } of standIns) release(renderer.heap, span);
    });
    renderer.variants = createVariants();
}
