'worklet';

import { chooseCaptureLevels, chooseLevels, missingDetail, chunksInView } from './levelOfDetail.js';
import { drawGrid, drawOverlays } from './drawGuides.js';
import { drawCutters, drawGlass, drawOpaque, drawVertices } from './drawSurfaces.js';
import { uploadPageLists } from './pageList.js';
import { uploadRecords } from './renderChunks.js';
import { chooseProgram } from './programs.js';
import { gpuBytes } from './renderer.js';
import { backgroundUniform, bindTarget, readFromTarget } from './target.js';
import { showNearestPreview } from './previews.js';
import { createView } from './view.js';

const CAPTURE_DENSITY = 2;
const MOST_MISSING = { frame: 16, capture: 1024 };

function drawLoupe(renderer, { width, height, density }, { focus, centre, radius, zoom }) {
    const { gl } = renderer;
    const reach = radius / zoom;
    const [x, y, side] = [centre.x - radius, height - centre.y - radius, 2 * radius].map((points) =>
        Math.round(points * density),
    );
    gl.viewport(x, y, side, side);
    gl.enable(gl.BLEND);
    chooseProgram(renderer, 'loupe', {
        uBackground: backgroundUniform(renderer.display.background),
        uFocus: [focus.x / width, 1 - focus.y / height, reach / width, reach / height],
        uRadius: radius,
    });
    drawVertices(renderer, gl.TRIANGLES, 3);
}

/**
 * Draws one frame on a screen of `size`, `{ width, height, density }` in points, and gives the
 * report that the scene steers by.
 */
export function drawFrame(renderer, size, { camera, previewStep, loupe }) {
    const { gl, display } = renderer;
    const { density } = size;
    const view = createView(camera, size, { x: 0, y: 0, ...size }, density);
    const [width, height] = [size.width, size.height].map((side) => Math.round(side * density));
    renderer.draws = renderer.triangles = 0;
    uploadRecords(renderer);
    showNearestPreview(renderer, previewStep);
    const seen = chunksInView(renderer, view, true);
    chooseLevels(renderer, seen);
    const lists = uploadPageLists(renderer, seen);

    bindTarget(renderer, 'screen', width, height);
    drawOpaque(renderer, view, lists, display);
    if (display.grid) drawGrid(renderer, view);
    drawGlass(renderer, view, lists, display);
    drawCutters(renderer, view, lists);
    drawOverlays(renderer, view);

    // A blit would be refused by iOS's multisampled screen.
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    readFromTarget(renderer, 'screen');
    chooseProgram(renderer, 'present', {
        uBackground: backgroundUniform(display.background),
        uTexel: [1 / width, 1 / height],
    });
    drawVertices(renderer, gl.TRIANGLES, 3);
    if (loupe) drawLoupe(renderer, size, loupe);
    gl.endFrameEXP();

    return {
        type: 'frame',
        eye: view.eye,
        previewStep,
        missing: missingDetail(seen, MOST_MISSING.frame),
        draws: renderer.draws,
        triangles: renderer.triangles,
        bytes: gpuBytes(renderer),
    };
}

/**
 * Draws the `part` of a picture and leaves it bound, as `unread`, for readTile.js. Unless `acceptsCoarse`,
 * a part that lacks evicted meshes is not drawn, and the report names them.
 */
export function captureTile(renderer, { camera, size, part, background, isDraft, acceptsCoarse }) {
    const { gl } = renderer;
    const view = createView(camera, size, part, CAPTURE_DENSITY);
    uploadRecords(renderer);
    const seen = chunksInView(renderer, view, false);
    chooseCaptureLevels(seen, isDraft);
    const missing = acceptsCoarse ? [] : missingDetail(seen, MOST_MISSING.capture);
    if (missing.length > 0) return { type: 'tile', missing, unread: null, pixels: null };
    const lists = uploadPageLists(renderer, seen);
    const plain = { blockLines: false, texelGrid: false };

    bindTarget(renderer, 'samples', part.width * CAPTURE_DENSITY, part.height * CAPTURE_DENSITY);
    drawOpaque(renderer, view, lists, plain);
    drawGlass(renderer, view, lists, plain);

    bindTarget(renderer, 'tile', part.width, part.height);
    readFromTarget(renderer, 'samples');
    chooseProgram(renderer, 'capture', { uBackground: backgroundUniform(background) });
    drawVertices(renderer, gl.TRIANGLES, 3);
    return { type: 'tile', missing, unread: part };
}
