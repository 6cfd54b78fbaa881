'worklet';

import { breakTies } from './breakTies.js';
import { pageListsOf } from './chunkGroups.js';
import { affordablePeels, drawGlass, peelGlass } from './drawGlass.js';
import { drawGrid, drawOverlays } from './drawGuides.js';
import { beginBlending, drawCutters, drawFullScreen, drawOpaque } from './drawSurfaces.js';
import { chooseLevels, missingDetail, TRIANGLE_BUDGET } from './levelOfDetail.js';
import { drawLight } from './lightPasses.js';
import { uploadPageLists } from './pageList.js';
import { showNearestPreview } from './previews.js';
import { gpuBytes } from './renderer.js';
import { bindSurfaces, createShot, lightShot } from './shot.js';
import { backgroundUniform, readFrom } from './target.js';
import { inView } from './view.js';

const MOST_MISSING = 16;
const CHEQUER_POINTS = 8;

// Shares of the screen's resolution and of the triangle budget, and the occlusion's texel in points.
const FULL = { name: 'screen', resolution: 1, budget: 1, cellPoints: 3, taps: 5, peels: 2 };
const REDUCED = { name: 'reduced', resolution: 0.5, budget: 0.5, cellPoints: 8, taps: 5, peels: 1 };
function drawLoupe(renderer, { width, height, density }, { focus, centre, radius, zoom }) {
    const { gl } = renderer;
    const reach = radius / zoom;
    const [x, y, side] = [centre.x - radius, height - centre.y - radius, 2 * radius].map((points) =>
        Math.round(points * density),
    );
    gl.viewport(x, y, side, side);
    gl.enable(gl.BLEND);
    drawFullScreen(renderer, 'loupe', {
        uBackground: backgroundUniform(renderer.display.background),
        uFocus: [focus.x / width, 1 - focus.y / height, reach / width, reach / height],
        uRadius: radius,
    });
}

/** A blit would be refused by iOS's multisampled screen. */
function present(renderer, { target }, size, isReduced) {
    const { gl } = renderer;
    const [width, height] = [size.width, size.height].map((side) =>
        Math.round(side * size.density),
    );
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    gl.viewport(0, 0, width, height);
    gl.disable(gl.BLEND);
    readFrom(renderer, target, 'picture', 'uFrame');
    const { background, chequerboard, hardAlpha } = renderer.display;
    drawFullScreen(renderer, chequerboard ? 'chequer' : isReduced ? 'enlarge' : 'present', {
        uBackground: backgroundUniform(background),
        uChequer: CHEQUER_POINTS * size.density,
        uHardAlpha: hardAlpha,
        uTexel: [1 / width, 1 / height],
    });
}

/** The groups in view, each with its level set. */
function chooseGroups(renderer, { view, selection }, tier) {
    const { display, lodBias } = renderer;
    const { solids, cutters } = selection;
    const seen = inView(view, display.cutters ? solids.concat(cutters) : solids);
    if (display.fullDetail && tier === FULL) for (const group of seen) group.level = 0;
    else
        lodBias[tier.name] = chooseLevels(
            view,
            seen,
            TRIANGLE_BUDGET * tier.budget,
            lodBias[tier.name] ?? 0,
        );
    return seen;
}

/**
 * Draws one frame on a screen of `size`, `{ width, height, density }` in points, and gives the
 * report that the scene steers by. `isReduced` trades quality for speed. A frame that reports
 * `isRough` would have more of its glass in order if it were drawn again with `isFinal`.
 */
export function drawFrame(renderer, size, options) {
    const { camera, previewStep, loupe, isReduced = false, isFinal = false } = options;
    const { gl, display } = renderer;
    const tier = isReduced ? REDUCED : FULL;
    const density = size.density * tier.resolution;
    const cell = Math.max(1, Math.round(tier.cellPoints * density));
    const quality = { cell, taps: tier.taps };
    renderer.draws = renderer.triangles = renderer.shadowTexels = 0;
    showNearestPreview(renderer, previewStep);
    const part = { x: 0, y: 0, ...size };
    const shot = createShot(renderer, tier.name, { camera, size, part, density, display, quality });
    const { view, target, uniforms } = shot;
    lightShot(renderer, shot, renderer.shadowMaps);
    const shadowTriangles = renderer.triangles;
    const seen = chooseGroups(renderer, shot, tier);
    const ranges = uploadPageLists(
        renderer,
        seen.map((group) => pageListsOf(group, group.level)),
    );

    bindSurfaces(renderer, shot, true);
    drawOpaque(renderer, ranges, uniforms);
    breakTies(renderer, shot, ranges);
    if (shot.light !== null) drawLight(renderer, shot, null);
    const finalPeels = Math.max(tier.peels, affordablePeels(ranges));
    const peels = isFinal ? finalPeels : tier.peels;
    peelGlass(renderer, shot, ranges, peels);
    beginBlending(renderer, target);
    if (display.grid) drawGrid(renderer, view);
    drawGlass(renderer, shot, ranges);
    drawCutters(renderer, view, ranges);
    drawOverlays(renderer, view);
    present(renderer, shot, size, isReduced);
    if (loupe) drawLoupe(renderer, size, loupe);
    gl.endFrameEXP();

    return {
        type: 'frame',
        eye: view.eye,
        previewStep,
        isReduced,
        isFinal,
        isRough: peels < finalPeels,
        missing: missingDetail(view, seen, MOST_MISSING),
        draws: renderer.draws,
        triangles: renderer.triangles - shadowTriangles,
        shadowTexels: renderer.shadowTexels,
        bytes: gpuBytes(renderer),
    };
}
