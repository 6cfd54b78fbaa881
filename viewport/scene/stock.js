import { CHUNK_SIZE, chunkOrigin } from '../../engine/project/lattice.js';
import { toWorld } from '../../engine/project/transform.js';

// Hidden things come after all that can be seen.
const HIDDEN_RANGE = 2 ** 40;

/**
 * All that the scene holds, from which any renderer can be filled again. It has a model for each
 * object, and a piece for each of a model's chunks.
 */
export function createStock(project) {
    const slots = [];
    const freeSlots = [];

    function addPiece(model, key) {
        const piece = {
            model,
            key,
            slot: freeSlots.pop() ?? slots.length,
            origin: chunkOrigin(key),
            // The box round its blocks; null until it has any mesh.
            bounds: null,
            // Level 0, or null while it is evicted or not yet made; and the other levels.
            fine: null,
            far: null,
            fineBytes: 0,
            effectBytes: 0,
            cachePath: null,
            // Whether it has had more than a sketch.
            isMeshed: false,
            paint: null,
            // Tile key to the texels for which it holds a place in the atlas.
            held: new Map(),
            cut: { signature: '', rows: null },
            centre: null,
            range: 0,
            isDropped: false,
        };
        slots[piece.slot] = piece;
        model.pieces.set(key, piece);
        return piece;
    }

    return {
        project,
        models: new Map(),
        // A tile's texels to `{ place, users }`.
        atlas: new Map(),
        overlays: new Map(),
        display: {
            grid: true,
            blockLines: true,
            texelGrid: false,
            cutters: true,
            background: null,
        },
        // Where the camera was at the last frame.
        eye: [0, 0, 0],
        addPiece,
        removePiece(piece) {
            piece.isDropped = true;
            piece.model.pieces.delete(piece.key);
            slots[piece.slot] = null;
            freeSlots.push(piece.slot);
        },
        atSlot: (slot) => slots[slot],
        all: () => slots.filter((piece) => piece !== null),
        chunkOf: ({ model, key }) => project.volumes.get(model.id)?.chunks.get(key),
    };
}

/** Sorts pieces nearest first, setting each one's `range` from the eye in its own blocks. */
export function byNearness({ eye }, pieces) {
    for (const piece of pieces) {
        const { transform, isShown } = piece.model;
        piece.centre ??= toWorld(
            transform,
            piece.origin.map((low) => low + CHUNK_SIZE / 2),
        );
        const { centre } = piece;
        const range = Math.hypot(centre[0] - eye[0], centre[1] - eye[1], centre[2] - eye[2]);
        piece.range = range / transform.scale + (isShown ? 0 : HIDDEN_RANGE);
    }
    return pieces.sort((a, b) => a.range - b.range);
}
