'worklet';

import { CHUNK_ROWS } from '../project/lattice.js';
import { createEffectShaper } from './effects/shaper.js';
import { exposeFaces } from './exposedFaces.js';
import { mergeFaces, takeSingleFaces } from './mergeFaces.js';
import { packMesh } from './meshFormat.js';
import { FACING_NEIGHBOURS, MIDDLE, pushedFaceRows, regionOf, shellRows } from './neighbourhood.js';
import { createPushShaper } from './pushedFaces.js';

/** Row masks for the exposed faces of one direction, with the chunk's colours and rows in use. */
function createFaceMasks({ rows, slots, table }) {
    let firstRow = 0;
    let endRow = CHUNK_ROWS;
    const own = rows[MIDDLE];
    while (firstRow < endRow && own[firstRow] === 0) firstRow++;
    while (firstRow < endRow && own[endRow - 1] === 0) endRow--;
    return { masks: new Int32Array(CHUNK_ROWS), slots, table, firstRow, endRow };
}

/**
 * Every exposed face of a job as lists of quads, in the order of a mesh's parts: for the solid
 * shell and then the glass one, those that are merged and those that still have to be shaped.
 */
export function findFaces(job) {
    const lists = [[], [], [], []];
    const exposed = createFaceMasks(job);
    const hasEffects = job.effects.length > 0;
    const pushed = hasEffects ? null : pushedFaceRows(job);
    for (let shell = 0; shell < 2; shell++) {
        const rows = shellRows(job, MIDDLE, shell === 1);
        if (rows === null) continue;
        for (let face = 0; face < 6; face++) {
            exposeFaces(exposed, rows, shellRows(job, FACING_NEIGHBOURS[face], shell === 1), face);
            if (hasEffects || pushed !== null) {
                takeSingleFaces(exposed, pushed && pushed[face], face, lists[2 * shell + 1]);
            }
            mergeFaces(exposed, face, lists[2 * shell]);
        }
    }
    return lists;
}

/** Gives the function from a single face, as a quad's first word, to its `shapeWords`. */
export function createShaper(job) {
    const region = regionOf(job);
    const { effects } = job;
    return effects.length > 0 ? createEffectShaper(region, effects) : createPushShaper(region);
}

/** The LOD 0 mesh of a MeshJob. Read it through meshFormat.js. */
export function meshChunk(job, faces) {
    const lists = faces ?? findFaces(job);
    return packMesh(lists, lists[1].length + lists[3].length > 0 ? createShaper(job) : null);
}
