'worklet';

import { drawOpaque } from './drawSurfaces.js';
import { bindSurfaces } from './shot.js';
import { readFrom } from './target.js';

export const hasTies = (ranges) => ranges.some(({ tied }) => tied > 0);

/**
 * Where faces of tied ranks coincide, any one of them has won the depth test. This draws them again,
 * keeps only what lies at that depth, and lets a depth test on their ranks choose.
 */
export function breakTies(renderer, shot, ranges) {
    if (!hasTies(ranges)) return;
    const { gl } = renderer;
    readFrom(renderer, shot.target, 'sceneDepth', 'uSurfaceDepth');
    bindSurfaces(renderer, shot, false, 'rankDepth');
    gl.clear(gl.DEPTH_BUFFER_BIT);
    const tiedRanges = ranges.map(({ first, tied }) => ({ first, count: tied }));
    drawOpaque(renderer, tiedRanges, shot.uniforms, 'tie', 'tie');
}
