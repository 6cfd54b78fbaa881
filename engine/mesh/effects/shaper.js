'worklet';

import { POSITION_STEPS } from '../meshFormat.js';
import { createPatchFinder } from './patchFinder.js';
import { samePoint } from './polygons.js';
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
 * Gives `shapeFace(x, y, z, face, emit)`, which turns one exposed face of a chunk into triangles
 * with these active effects applied.
 *
 * `region` is `{ origin, kindAt(x, y, z), offsetAt(x, y, z) }` in the chunk's coordinates.
 * `emit(a, b, c)` gets vertices `[x, y, z, u, v]`, in blocks from the chunk's origin and in texels
 * of the face's tile. Triangles share these arrays, so it must not change them.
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
    const point = [0, 0, 0];

    return (x, y, z, face, emit) => {
        const { vertices, triangles } = patchAt(x, y, z, face);
        const placed = [];
        for (let at = 0, end = vertices.length; at < end; at += 8) {
            const from = roughFirst ? at + 3 : at;
            point[0] = vertices[from] + x * POSITION_STEPS;
            point[1] = vertices[from + 1] + y * POSITION_STEPS;
            point[2] = vertices[from + 2] + z * POSITION_STEPS;
            if (roughFirst) {
                for (let step = 0; step < before.length; step++) before[step](point);
                for (let axis = 0; axis < 3; axis++)
                    point[axis] += vertices[at + axis] - vertices[from + axis];
            }
            for (let step = 0; step < after.length; step++) after[step](point);
            placed.push([
                point[0] / POSITION_STEPS,
                point[1] / POSITION_STEPS,
                point[2] / POSITION_STEPS,
                vertices[at + 6],
                vertices[at + 7],
            ]);
        }
        for (let at = 0, end = triangles.length; at < end; at += 3) {
            const a = placed[triangles[at]];
            const b = placed[triangles[at + 1]];
            const c = placed[triangles[at + 2]];
            // Rounding to whole steps can bring two vertices together.
            if (!samePoint(a, b) && !samePoint(b, c) && !samePoint(c, a)) emit(a, b, c);
        }
    };
}
