import { CHUNK_SIZE, chunkOrigin } from '../../engine/project/lattice.js';
import { toWorld } from '../../engine/project/transform.js';
import { add } from '../../engine/vector.js';
import { EDITOR_DISPLAY } from './display.js';

// Hidden things come after all that can be seen.
const HIDDEN_RANGE = 2 ** 40;
const HALF_CHUNK = [CHUNK_SIZE / 2, CHUNK_SIZE / 2, CHUNK_SIZE / 2];

/**
 * The scene's view of one object of the project.
 *
 * @typedef {object} RenderObject
 * @property {string} id
 * @property {Map<number, RenderChunk>} renderChunks - By chunk key.
 * @property {string} meshSettings - All that its meshes depend on besides blocks and cuts.
 * @property {object} transform
 * @property {boolean} isShown
 * @property {boolean} isCutter
 * @property {boolean} hasEffects
 */

/**
 * The meshes and paint of one chunk of one object.
 *
 * @typedef {object} RenderChunk
 * @property {RenderObject} renderObject
 * @property {number} slot - Its number in messages, and that of its render record.
 * @property {?{min: number[], max: number[]}} bounds - Of its blocks; null until it has any mesh.
 * @property {?Int32Array} lod0 - Null while it is evicted or not yet made.
 * @property {?Int32Array} coarseLods - LODs 1 to 3 end to end, or at first the proxy mesh alone.
 * @property {?string} cachePath - Where LOD 0 was written when it was evicted.
 * @property {boolean} isMeshed - Whether it has had more than a proxy mesh.
 * @property {boolean} followsPaint - Whether its paint is loaded, or on its way.
 * @property {boolean} lacksEffects - Whether its LOD 0 was made without them, to save memory.
 * @property {?object} paint - See paintTable.js.
 * @property {Map<number, Uint16Array>} held - Tile key to the texels that it keeps in the atlas.
 */

/** All that the scene holds, from which any renderer can be filled again. */
export function createSceneState(project) {
    const slots = [];
    const freeSlots = [];

    function addRenderChunk(renderObject, key) {
        const renderChunk = {
            renderObject,
            key,
            slot: freeSlots.pop() ?? slots.length,
            origin: chunkOrigin(key),
            bounds: null,
            lod0: null,
            coarseLods: null,
            lod0Bytes: 0,
            effectBytes: 0,
            cachePath: null,
            isMeshed: false,
            followsPaint: false,
            lacksEffects: false,
            paint: null,
            held: new Map(),
            cut: { signature: '', rows: null },
            centre: null,
            range: 0,
            isDropped: false,
        };
        slots[renderChunk.slot] = renderChunk;
        renderObject.renderChunks.set(key, renderChunk);
        return renderChunk;
    }

    return {
        project,
        renderObjects: new Map(),
        // A tile's texels to `{ atlasSlot, users }`.
        atlas: new Map(),
        overlays: new Map(),
        display: EDITOR_DISPLAY,
        // By object id, where it is not 0: see depthRanks.js.
        depthRanks: new Map(),
        // Where the camera was at the last frame.
        eye: [0, 0, 0],
        addRenderChunk,
        removeRenderChunk(renderChunk) {
            renderChunk.isDropped = true;
            renderChunk.renderObject.renderChunks.delete(renderChunk.key);
            slots[renderChunk.slot] = null;
            freeSlots.push(renderChunk.slot);
        },
        atSlot: (slot) => slots[slot],
        all: () => slots.filter((renderChunk) => renderChunk !== null),
        chunkOf: ({ renderObject, key }) => project.volumes.get(renderObject.id)?.chunks.get(key),
    };
}

/** Sets and gives a render chunk's `centre` in the world. */
export const locate = (renderChunk, transform) =>
    (renderChunk.centre = toWorld(transform, add(renderChunk.origin, HALF_CHUNK)));

/** Sorts render chunks nearest first, setting each one's `range` from the eye in its own blocks. */
export function byNearness({ eye }, renderChunks) {
    for (const renderChunk of renderChunks) {
        const { transform, isShown } = renderChunk.renderObject;
        const centre = renderChunk.centre ?? locate(renderChunk, transform);
        const x = centre[0] - eye[0];
        const y = centre[1] - eye[1];
        const z = centre[2] - eye[2];
        const range = Math.sqrt(x * x + y * y + z * z);
        renderChunk.range = range / transform.scale + (isShown ? 0 : HIDDEN_RANGE);
    }
    return renderChunks.sort((a, b) => a.range - b.range);
}
