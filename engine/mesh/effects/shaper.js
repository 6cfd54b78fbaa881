'worklet';

import { fromFaceFrame, POSITION_STEPS, quadFace, shapeWords, toFaceFrame } from '../meshFormat.js';
import { VERTEX_SIZE } from './faceMesh.js';
import { createFaceMeshCache } from './faceMeshCache.js';
import { effectType } from './index.js';
import { untangle } from './untangle.js';

/** Gives `shapeOf` for `packMesh`, which applies these active effects to the faces of a Region. */
export function createEffectShaper(region, effects) {
    // An edge that is already rounder is left alone by a bevel, so the widest one decides.
    const radii = effects.map(({ type, params }) => effectType(type).edgeRadius?.(params) ?? 0);
    const radius = Math.max(...radii);
    const bevelAt = radii.indexOf(radius);
    const warps = (list) =>
        list.flatMap(
            ({ type, params }) => effectType(type).createWarp?.(params, region.origin) ?? [],
        );
    const before = warps(effects.slice(0, bevelAt));
    const after = warps(effects.slice(bevelAt));
    const faceMeshAt = createFaceMeshCache(region, radius, before.length + after.length > 0);
    if (before.length + after.length === 0) {
        return (word) => {
            const mesh = faceMeshAt(word);
            return (mesh.words ??= shapeWords(
                mesh.vertices,
                VERTEX_SIZE,
                mesh.uvs,
                mesh.triangles,
            ));
        };
    }
    const point = [0, 0, 0];
    const rest = [0, 0, 0];

    /** A bevel softens the bumps, so a vertex takes them from halfway back to the sharp edge. */
    function warpBefore(lowX, lowY, lowZ) {
        const backX = (rest[0] + lowX - point[0]) >> 1;
        const backY = (rest[1] + lowY - point[1]) >> 1;
        const backZ = (rest[2] + lowZ - point[2]) >> 1;
        point[0] += backX;
        point[1] += backY;
        point[2] += backZ;
        for (let step = 0; step < before.length; step++) before[step](point);
        point[0] -= backX;
        point[1] -= backY;
        point[2] -= backZ;
    }

    return (word) => {
        const mesh = faceMeshAt(word);
        const { vertices, uvs, triangles } = mesh;
        const face = quadFace(word);
        const lowX = (word & 31) * POSITION_STEPS;
        const lowY = ((word >> 5) & 31) * POSITION_STEPS;
        const lowZ = ((word >> 10) & 31) * POSITION_STEPS;
        const warped = [];
        for (let at = 0, end = vertices.length; at < end; at += VERTEX_SIZE) {
            fromFaceFrame(face, vertices[at], vertices[at + 1], vertices[at + 2], point);
            point[0] += lowX;
            point[1] += lowY;
            point[2] += lowZ;
            if (before.length > 0) {
                fromFaceFrame(face, vertices[at + 3], vertices[at + 4], vertices[at + 5], rest);
                warpBefore(lowX, lowY, lowZ);
            }
            for (let step = 0; step < after.length; step++) after[step](point);
            point[0] -= lowX;
            point[1] -= lowY;
            point[2] -= lowZ;
            toFaceFrame(face, point, 0, warped);
        }
        const mended = mesh.slivers && untangle(mesh, warped);
        return shapeWords(mended?.points ?? warped, 3, uvs, mended?.triangles ?? triangles);
    };
}
