'worklet';

import { joinArrays } from '../../engine/arrays.js';
import { lodMeshes } from '../../engine/mesh/lod/lodMeshes.js';
import { proxyMesh } from '../../engine/mesh/lod/proxyMesh.js';
import { findFaces, meshChunk } from '../../engine/mesh/meshChunk.js';

/**
 * All that the mesh worker does. A task is `{ proxy }`, or `{ job, wantsLod0, outline }` where
 * `outline` asks for the coarse LODs. Its result is `{ lod0, coarseLods }`, each null unless asked
 * for; `coarseLods` holds its meshes end to end, the coarsest last.
 */
export function runMeshTasks(tasks) {
    return tasks.map(({ proxy, job, wantsLod0, outline }) => {
        if (proxy) return { lod0: null, coarseLods: proxyMesh(proxy) };
        const faces = findFaces(job);
        return {
            lod0: wantsLod0 ? meshChunk(job, faces) : null,
            coarseLods: outline ? joinArrays(Int32Array, lodMeshes(job, faces, outline)) : null,
        };
    });
}
