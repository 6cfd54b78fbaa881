'worklet';

const edgeRadius = ({ radius }) => radius;

/** @type {import('./index.js').EffectType} */
export const BEVEL = {
    id: 'bevel',
    name: 'effects.bevel',
    params: { radius: { name: 'effects.radius', initial: 0.15, most: 0.5 } },
    strength: 'radius',
    edgeRadius,
};
