'worklet';

import { joinArrays } from '../../engine/arrays.js';
import { farLevels } from '../../engine/mesh/far/farLevels.js';
import { sketchChunk } from '../../engine/mesh/far/sketch.js';
import { findFaces, meshChunk } from '../../engine/mesh/meshChunk.js';

/**
 * All that the mesh worker does. A task is `{ proxy }`, or `{ job, wantsLod0, outline }` where
 * `outline` asks for the coarse LODs. Its result is `{ lod0, coarseLods }`, each null unless asked for;
 * `coarseLods` holds its meshes end to end, the coarsest last.
 */
export function runMeshTasks(tasks) {
    return tasks.map(({ proxy, job, wantsLod0, outline }) => {
        if (proxy) return { lod0: null, coarseLods: sketchChunk(proxy) };
        const faces = findFaces(job);
        return {
            lod0: wantsLod0 ? meshChunk(job, faces) : null,
            coarseLods: outline ? joinArrays(Int32Array, farLevels(job, faces, outline)) : null,
        };
    });
}
