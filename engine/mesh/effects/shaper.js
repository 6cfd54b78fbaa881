'worklet';

import { POSITION_STEPS } from '../meshFormat.js';
import { VERTEX_SIZE } from './faceMesh.js';
import { createFaceMeshCache } from './faceMeshCache.js';
import { effectType } from './index.js';

/**
 * How many cells past its chunk a shaper reads. A face can be stretched one block out, to a point
 * that a block two further on has been stretched to.
 */
export const EFFECT_MARGIN = 3;

/**
 * Gives `shapeFace(x, y, z, face, points)`, which applies these active effects to one exposed face
 * of a chunk. It gives the face's FaceMesh, and writes to `points` where each of
 * its vertices has come to: x, y and z in whole steps from the chunk's origin.
 *
 * `region` is `{ origin, kindAt(x, y, z), offsetAt(x, y, z) }` in the chunk's coordinates.
 */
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
    const warpsFirst = before.length > 0;
    const stepsAfter = after.length;
    const point = [0, 0, 0];

    /** A bevel softens the bumps, so a vertex takes them from halfway back to the sharp edge. */
    function warpBefore(vertices, at) {
        const backX = (vertices[at + 3] - vertices[at]) >> 1;
        const backY = (vertices[at + 4] - vertices[at + 1]) >> 1;
        const backZ = (vertices[at + 5] - vertices[at + 2]) >> 1;
        point[0] += backX;
        point[1] += backY;
        point[2] += backZ;
        for (let step = 0; step < before.length; step++) before[step](point);
        point[0] -= backX;
        point[1] -= backY;
        point[2] -= backZ;
    }

    return (x, y, z, face, points) => {
        const faceMesh = faceMeshAt(x, y, z, face);
        const { vertices } = faceMesh;
        const lowX = x * POSITION_STEPS;
        const lowY = y * POSITION_STEPS;
        const lowZ = z * POSITION_STEPS;
        for (let at = 0, to = 0, end = vertices.length; at < end; at += VERTEX_SIZE) {
            point[0] = vertices[at] + lowX;
            point[1] = vertices[at + 1] + lowY;
            point[2] = vertices[at + 2] + lowZ;
            if (warpsFirst) warpBefore(vertices, at);
            for (let step = 0; step < stepsAfter; step++) after[step](point);
            points[to++] = point[0];
            points[to++] = point[1];
            points[to++] = point[2];
        }
        return faceMesh;
    };
}
