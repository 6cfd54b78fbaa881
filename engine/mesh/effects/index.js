'worklet';

import { BEVEL } from './bevel.js';
import { ROUGHEN } from './roughen.js';

/**
 * A kind of effect. The mesher, the tree and the Effects sheet read these, and know none by name.
 * It has `edgeRadius`, `createWarp` or both.
 *
 * @typedef {object} EffectType
 * @property {string} id - The `type` that projects store.
 * @property {string} name - The key of its name in constants/strings.
 * @property {Object<string, { name, initial, most, whole? }>} params - Each runs from 0 to `most`.
 * @property {string} strength - The parameter at whose 0 the effect does nothing.
 * @property {(params) => number} [edgeRadius] - How far it rounds every edge, in blocks.
 * @property {(params, origin) => (point) => void} [createWarp] - The warp moves a point, given in
 *   whole steps from a chunk's `origin`, in place. It must depend on the object's space alone.
 */

export const EFFECT_TYPES = [BEVEL, ROUGHEN];

/**
 * How many cells past its chunk a shaper reads. A face can be stretched one block out, to a point
 * that a block two further on has been stretched to.
 */
export const EFFECT_MARGIN = 3;

export function effectType(id) {
    const type = EFFECT_TYPES.find((known) => known.id === id);
    if (type === undefined) throw new Error(`Unknown effect type: ${id}`);
    return type;
}

/** The effects of a layer that change its mesh. */
export const activeEffects = (effects) =>
    effects.filter(({ type, enabled, params }) => params[effectType(type).strength] > 0 && enabled);
