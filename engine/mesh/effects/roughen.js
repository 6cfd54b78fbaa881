'worklet';

import { POSITION_STEPS } from '../meshFormat.js';

// Roughen warps space itself, so that surfaces which meet go on meeting. The warp is value noise:
// hashed at nodes half a block apart, and interpolated trilinearly.

const NODE_STEPS = POSITION_STEPS / 2;
const NODE_SHIFT = Math.log2(NODE_STEPS);

// Only the middle of a face rises and sinks by the whole amplitude. If edges and corners slid
// that far, they could pass one another.
const EDGE_SHARE = 0.55;

function stir(hash, value) {
    const mixed = Math.imul(hash ^ value, 0x2c1b3c6d);
    const spread = Math.imul(mixed ^ (mixed >>> 15), 0x297a2d39);
    return spread ^ (spread >>> 14);
}

/** From -1 to 1: the move along one axis of a node that lies in one of that axis's lattice planes. */
function planeMove(seed, plane, a, b) {
    const hash = stir(stir(stir(seed, plane), a), b);
    return (hash / 2 ** 31) * (a & b & 1 ? 1 : EDGE_SHARE);
}

const nodeMove = (seed, along, a, b) =>
    along & 1
        ? (planeMove(seed, along - 1, a, b) + planeMove(seed, along + 1, a, b)) / 2
        : planeMove(seed, along, a, b);

function createWarp({ amplitude, seed }, origin) {
    const size = amplitude * POSITION_STEPS;
    const seeds = [0, 1, 2].map((axis) => stir(stir(0x51ed27, seed), axis));
    const moves = new Map();

    function addNode(key) {
        const x = (key & 255) - 64 + 2 * origin[0];
        const y = ((key >> 8) & 255) - 64 + 2 * origin[1];
        const z = (key >> 16) - 64 + 2 * origin[2];
        const move = [
            nodeMove(seeds[0], x, y, z),
            nodeMove(seeds[1], y, z, x),
            nodeMove(seeds[2], z, x, y),
        ];
        moves.set(key, move);
        return move;
    }

    return (point) => {
        const x = point[0];
        const y = point[1];
        const z = point[2];
        const first =
            (x >> NODE_SHIFT) + ((y >> NODE_SHIFT) << 8) + ((z >> NODE_SHIFT) << 16) + 0x404040;
        const fractionX = (x & (NODE_STEPS - 1)) / NODE_STEPS;
        const fractionY = (y & (NODE_STEPS - 1)) / NODE_STEPS;
        const fractionZ = (z & (NODE_STEPS - 1)) / NODE_STEPS;
        let moveX = 0;
        let moveY = 0;
        let moveZ = 0;
        for (let k = fractionZ > 0 ? 1 : 0; k >= 0; k--) {
            for (let j = fractionY > 0 ? 1 : 0; j >= 0; j--) {
                const share = (k ? fractionZ : 1 - fractionZ) * (j ? fractionY : 1 - fractionY);
                for (let i = fractionX > 0 ? 1 : 0; i >= 0; i--) {
                    const key = first + i + (j << 8) + (k << 16);
                    const move = moves.get(key) ?? addNode(key);
                    const weight = share * (i ? fractionX : 1 - fractionX);
                    moveX += move[0] * weight;
                    moveY += move[1] * weight;
                    moveZ += move[2] * weight;
                }
            }
        }
        point[0] = x + Math.round(moveX * size);
        point[1] = y + Math.round(moveY * size);
        point[2] = z + Math.round(moveZ * size);
    };
}

/** @type {import('./index.js').EffectType} */
export const ROUGHEN = {
    id: 'roughen',
    name: 'effects.roughen',
    params: {
        amplitude: { name: 'effects.amplitude', initial: 0.08, most: 0.25 },
        seed: { name: 'effects.seed', initial: 1, most: 999999, whole: true },
    },
    strength: 'amplitude',
    createWarp,
};
