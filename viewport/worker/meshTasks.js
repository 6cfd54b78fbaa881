'worklet';

import { joinArrays } from '../../engine/arrays.js';
import { farLevels } from '../../engine/mesh/far/farLevels.js';
import { sketchChunk } from '../../engine/mesh/far/sketch.js';
import { findFaces, meshChunk } from '../../engine/mesh/meshChunk.js';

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
            far: outline ? joinArrays(Int32Array, farLevels(job, faces, outline)) : null,
        };
    });
}
