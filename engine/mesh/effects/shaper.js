'worklet';

import { POSITION_STEPS } from '../meshFormat.js';
import { VERTEX_SIZE } from './patch.js';
import { createPatchFinder } from './patchFinder.js';
import { createRoughener } from './roughen.js';

/**
 * How many cells past its chunk a shaper reads. A face can be stretched one block out, to a point
 * that a block two further on has been stretched to.
 */
export const EFFECT_REACH = 3;

const strengthOf = ({ type, params }) => (type === 'bevel' ? params.radius : params.amplitude);

/** The effects of a layer that change its mesh. */
export const activeEffects = (effects) =>
    effects.filter((effect) => effect.enabled && strengthOf(effect) > 0);

/**
 * Gives `shapeFace(x, y, z, face, points)`, which applies these active effects to one exposed face
 * of a chunk. It gives the face's patch (see `buildPatch`), and writes to `points` where each of
 * its vertices has come to: x, y and z in whole steps from the chunk's origin.
 *
 * `region` is `{ origin, kindAt(x, y, z), offsetAt(x, y, z) }` in the chunk's coordinates.
 */
export function createEffectShaper(region, effects) {
    // An edge that is already rounder is left alone by a bevel, so the widest one decides.
    const radii = effects.map((effect) => (effect.type === 'bevel' ? strengthOf(effect) : 0));
    const radius = Math.max(...radii);
    const bevelAt = radii.indexOf(radius);
    const rougheners = (list) =>
        list
            .filter(({ type }) => type === 'roughen')
            .map(({ params }) => createRoughener(params, region.origin));
    const before = rougheners(effects.slice(0, bevelAt));
    const after = rougheners(effects.slice(bevelAt));
    const patchAt = createPatchFinder(region, radius, before.length + after.length > 0);
    const roughFirst = before.length > 0;
    const stepsAfter = after.length;
    const point = [0, 0, 0];

    /** A bevel softens the bumps, so a vertex takes them from halfway back to the sharp edge. */
    function roughenBefore(vertices, at) {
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
        const patch = patchAt(x, y, z, face);
        const { vertices } = patch;
        const lowX = x * POSITION_STEPS;
        const lowY = y * POSITION_STEPS;
        const lowZ = z * POSITION_STEPS;
        for (let at = 0, to = 0, end = vertices.length; at < end; at += VERTEX_SIZE) {
            point[0] = vertices[at] + lowX;
            point[1] = vertices[at + 1] + lowY;
            point[2] = vertices[at + 2] + lowZ;
            if (roughFirst) roughenBefore(vertices, at);
            for (let step = 0; step < stepsAfter; step++) after[step](point);
            points[to++] = point[0];
            points[to++] = point[1];
            points[to++] = point[2];
        }
        return patch;
    };
}
