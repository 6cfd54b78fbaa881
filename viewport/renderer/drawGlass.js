'worklet';

import { PAGE_SIZE } from '../../engine/mesh/meshFormat.js';
import { PANES } from '../shaders/surfaceFragment.js';
import { hasTies } from './breakTies.js';
import { beginOpaque, drawFullScreen, drawShell, PLAIN } from './drawSurfaces.js';
import { drawInto, readFrom } from './target.js';

// Glass is put in order by depth peeling, which needs no sorting and so keeps the page lists as they
// are. Each peel finds the next pane at every pixel, which is blended under those before it.

/** A pane passes 60% of the light at most, so the order of those behind this many cannot be seen. */
export const ALL_PEELS = 10;
const MOST_PEELED_TRIANGLES = 1e6;

const glassTriangles = (ranges) => PAGE_SIZE * (2 * ranges[2].count + ranges[3].count);

/** As many peels as this glass can have without holding up the next frame, or 0 if there is none. */
export function affordablePeels(ranges) {
    const triangles = glassTriangles(ranges);
    return triangles === 0 ? 0 : Math.min(ALL_PEELS, Math.ceil(MOST_PEELED_TRIANGLES / triangles));
}

const depthOf = (peel) => `pane${peel % 2}Depth`;

/** Draws the panes that lie as `uPanes` says from the depths in the texture named `peeled`. */
function drawPanes(renderer, { target, uniforms }, ranges, uPanes, peeled) {
    const uHasTies = hasTies(ranges);
    readFrom(renderer, target, peeled, 'uDepth');
    // Every sampler of a program needs a texture, read or not.
    readFrom(renderer, target, uHasTies ? 'rankDepth' : peeled, 'uRankDepth');
    drawShell(renderer, 'glass', ranges[2], ranges[3], { ...uniforms, ...PLAIN, uPanes, uHasTies });
}

function findPanes(renderer, shot, ranges, uPanes, peeled) {
    beginOpaque(renderer, false);
    renderer.gl.colorMask(false, false, false, false);
    drawPanes(renderer, shot, ranges, uPanes, peeled);
    renderer.gl.colorMask(true, true, true, true);
}

/** Faces do not overlap here, as that would blend twice. */
function blendPanes(renderer, shot, ranges, uPanes, peeled) {
    renderer.gl.disable(renderer.gl.DEPTH_TEST);
    renderer.gl.enable(renderer.gl.BLEND);
    drawPanes(renderer, shot, ranges, uPanes, peeled);
}

/**
 * Gathers the glass of a lit Shot in its 'surfaces', which are free by now. The nearest `peels` panes
 * at each pixel are in order, and the rest lie behind them in any order.
 */
export function peelGlass(renderer, shot, ranges, peels) {
    if (glassTriangles(ranges) === 0) return;
    const { gl } = renderer;
    const { target } = shot;
    readFrom(renderer, target, 'sceneDepth', 'uSurfaceDepth');
    drawInto(renderer, target, 'surfaces', depthOf(0));
    beginOpaque(renderer, true);
    gl.enable(gl.CULL_FACE);
    gl.blendFunc(gl.ONE_MINUS_DST_ALPHA, gl.ONE);
    findPanes(renderer, shot, ranges, PANES.all, 'sceneDepth');
    for (let peel = 1; peel < peels; peel++) {
        drawInto(renderer, target, 'surfaces', depthOf(peel));
        gl.clear(gl.DEPTH_BUFFER_BIT);
        blendPanes(renderer, shot, ranges, PANES.at, depthOf(peel - 1));
        findPanes(renderer, shot, ranges, PANES.behind, depthOf(peel - 1));
    }
    drawInto(renderer, target, 'surfaces', null);
    blendPanes(renderer, shot, ranges, PANES.at, depthOf(peels - 1));
    blendPanes(renderer, shot, ranges, PANES.behind, depthOf(peels - 1));
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    gl.disable(gl.CULL_FACE);
}

/** Blends what `peelGlass` gathered over the picture. */
export function drawGlass(renderer, { target }, ranges) {
    if (glassTriangles(ranges) === 0) return;
    const { gl } = renderer;
    readFrom(renderer, target, 'surfaces', 'uFrame');
    gl.disable(gl.DEPTH_TEST);
    drawFullScreen(renderer, 'copy', {});
    gl.enable(gl.DEPTH_TEST);
}
