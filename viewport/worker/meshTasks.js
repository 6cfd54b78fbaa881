'worklet';

import { farLevels } from '../../engine/mesh/far/farLevels.js';
import { sketchChunk } from '../../engine/mesh/far/sketch.js';
import { findFaces, meshChunk } from '../../engine/mesh/meshChunk.js';

function joinMeshes(meshes) {
    const joined = new Int32Array(meshes.reduce((words, mesh) => words + mesh.length, 0));
    let at = 0;
    for (const mesh of meshes) {
        joined.set(mesh, at);
        at += mesh.length;
    }
    return joined;
}

/**
 * All that the mesh worker does. A task is `{ sketch }`, or `{ job, wantsFine, outline }` where
 * `outline` asks for the far levels. Its result is `{ fine, far }`, each null unless asked for;
 * `far` holds its meshes end to end, the coarsest last.
 */
export function runMeshTasks(tasks) {
    return tasks.map(({ sketch, job, wantsFine, outline }) => {
        if (sketch) return { fine: null, far: sketchChunk(sketch) };
        const faces = findFaces(job);
        return {
            fine: wantsFine ? meshChunk(job, faces) : null,
            far: outline ? joinMeshes(farLevels(job, faces, outline)) : null,
        };
    });
}
