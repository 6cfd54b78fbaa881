'worklet';

import { CORNER_STEPS, FACE_CORNERS } from '../../project/lattice.js';
import { FACE_SHIFT } from '../meshFormat.js';
import { buildFaceMesh } from './faceMesh.js';
import { createOutlineReader, describeOutline } from './outlines.js';
import { FACE_CELL_BITS, patternOf, plainFaceMesh } from './plainFaces.js';
import { findSlivers } from './untangle.js';

// Models repeat a few hundred shapes of face, so their meshes are remembered from chunk to chunk,
// for the few settings in use. A full cache is dropped whole.
const SETTINGS_KEPT = 4;
const SHAPES_KEPT = 4000;

const caches = new Map();

function cacheFor(radius, subdivide) {
    const settings = `${radius} ${subdivide}`;
    const known = caches.get(settings);
    if (known !== undefined && known.junctions.size + known.faceMeshes.size < SHAPES_KEPT)
        return known;
    caches.delete(settings);
    if (caches.size === SETTINGS_KEPT) caches.delete(caches.keys().next().value);
    caches.set(settings, {
        radius,
        subdivide,
        junctions: new Map(),
        // By a pattern of plainFaces.js, or by the description of a pushed face's outlines.
        faceMeshes: new Map(),
        // For faces with no glass or push near them: a short cut, by the cells round the block.
        bySurroundings: FACE_CORNERS.map(() => new Map()),
    });
    return caches.get(settings);
}

/** Gives the function from an exposed face of a Region, as a quad's first word, to its FaceMesh. */
export function createFaceMeshCache(region, radius, subdivide) {
    const cache = cacheFor(radius, subdivide);
    const { faceMeshes, bySurroundings } = cache;
    const { blocksAround, glassAround } = region;
    const { outlinesOf, isPlainCorner } = createOutlineReader(region, radius, cache.junctions);
    const hasPushes = region.offsets.size > 0;

    function isPlain(x, y, z, face) {
        for (let at = 0; at < 4; at++) {
            const step = CORNER_STEPS[FACE_CORNERS[face][at]];
            if (!isPlainCorner(x + step[0], y + step[1], z + step[2])) return false;
        }
        return true;
    }

    function pushedFaceMesh(x, y, z, face) {
        const outlines = outlinesOf(x, y, z, face);
        const name = outlines.map(describeOutline).join();
        if (!faceMeshes.has(name)) {
            const mesh = buildFaceMesh(outlines, subdivide);
            faceMeshes.set(name, subdivide ? { ...mesh, slivers: findSlivers(mesh) } : mesh);
        }
        return faceMeshes.get(name);
    }

    return (word) => {
        const x = word & 31;
        const y = (word >> 5) & 31;
        const z = (word >> 10) & 31;
        const face = word >> FACE_SHIFT;
        if (hasPushes && !isPlain(x, y, z, face)) return pushedFaceMesh(x, y, z, face);
        const blocks = blocksAround(x, y, z) & FACE_CELL_BITS[face];
        const glass = glassAround === null ? 0 : glassAround(x, y, z) & blocks;
        if (glass !== 0)
            return plainFaceMesh(cache, patternOf(face, blocks), patternOf(face, glass));
        let mesh = bySurroundings[face].get(blocks);
        if (mesh === undefined) {
            mesh = plainFaceMesh(cache, patternOf(face, blocks), 0);
            bySurroundings[face].set(blocks, mesh);
        }
        return mesh;
    };
}
