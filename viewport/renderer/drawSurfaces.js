'worklet';

import { PAGE_SIZE } from '../../engine/mesh/meshFormat.js';
import { PANES } from '../shaders/surfaceFragment.js';
import { CUTTER_LIST } from './pageList.js';
import { chooseProgram, setUniforms } from './programs.js';
import { drawInto, readFrom } from './target.js';

// As many quads as 16-bit indexes reach; 65535 itself would restart the primitive.
const QUADS_A_DRAW = 16380;
const OVERLAP_PIXELS = 0.12;
const BLOCK_LINE_STRENGTH = 0.2;
const TEXEL_GRID_STRENGTH = 0.11;

/** Binds, for good, the indexes that make two triangles of every four vertices. */
export function bindQuadIndexes(gl) {
    const corners = [0, 1, 2, 2, 1, 3];
    const indexes = new Uint16Array(6 * QUADS_A_DRAW);
    for (let at = 0; at < indexes.length; at++) indexes[at] = 4 * ((at / 6) | 0) + corners[at % 6];
    gl.bindVertexArray(gl.createVertexArray());
    gl.bindBuffer(gl.ELEMENT_ARRAY_BUFFER, gl.createBuffer());
    gl.bufferData(gl.ELEMENT_ARRAY_BUFFER, indexes, gl.STATIC_DRAW);
}

export function drawVertices(renderer, mode, count) {
    renderer.gl.drawArrays(mode, 0, count);
    renderer.draws++;
    renderer.triangles += Math.ceil(count / 3);
}

function drawQuads(renderer, name, { first, count }, uniforms) {
    if (count === 0) return;
    const { gl } = renderer;
    chooseProgram(renderer, name, uniforms);
    for (let done = 0; done < count; done += QUADS_A_DRAW / PAGE_SIZE) {
        const quads = Math.min(QUADS_A_DRAW, (count - done) * PAGE_SIZE);
        setUniforms(renderer, { uFirstPage: first + done });
        gl.drawElements(gl.TRIANGLES, 6 * quads, gl.UNSIGNED_SHORT, 0);
        renderer.draws++;
        renderer.triangles += 2 * quads;
    }
}

function drawShell(renderer, pass, quads, triangles, uniforms) {
    drawQuads(renderer, `${pass}Quads`, quads, uniforms);
    if (triangles.count === 0) return;
    chooseProgram(renderer, `${pass}Triangles`, { ...uniforms, uFirstPage: triangles.first });
    drawVertices(renderer, renderer.gl.TRIANGLES, 3 * PAGE_SIZE * triangles.count);
}

/** Draws a program over the whole of what is bound. */
export function drawFullScreen(renderer, name, uniforms) {
    chooseProgram(renderer, name, uniforms);
    drawVertices(renderer, renderer.gl.TRIANGLES, 3);
}

const PLAIN = { uOverlap: 0, uLift: 0, uSide: 1 };

export const lineUniforms = ({ blockLines, texelGrid }) => ({
    uLines: [blockLines ? BLOCK_LINE_STRENGTH : 0, texelGrid ? TEXEL_GRID_STRENGTH : 0],
});

/** Sets up for surfaces that hide what is behind them, and with `clears` empties what is bound. */
export function beginOpaque({ gl }, clears) {
    gl.depthMask(true);
    gl.enable(gl.DEPTH_TEST);
    gl.disable(gl.BLEND);
    if (clears) gl.clear(gl.COLOR_BUFFER_BIT | gl.DEPTH_BUFFER_BIT);
}

export function drawOpaque(renderer, ranges, shared) {
    const { gl } = renderer;
    const uniforms = { ...shared, ...PLAIN, uOverlap: OVERLAP_PIXELS };
    gl.enable(gl.CULL_FACE);
    drawShell(renderer, 'solid', ranges[0], ranges[1], uniforms);
    drawShell(renderer, 'cutout', ranges[2], ranges[3], uniforms);
    // Through glass, the far side's opaque texels are seen from behind.
    gl.cullFace(gl.FRONT);
    drawShell(renderer, 'cutout', ranges[2], ranges[3], { ...uniforms, uSide: -1 });
    gl.cullFace(gl.BACK);
    gl.disable(gl.CULL_FACE);
}

/** Both sides of every face are drawn, so that no light comes through a crack in one. */
export function drawCasters(renderer, ranges, shared) {
    const uniforms = { ...shared, ...PLAIN };
    drawShell(renderer, 'solidShadow', ranges[0], ranges[1], uniforms);
    drawShell(renderer, 'cutoutShadow', ranges[2], ranges[3], uniforms);
}

const hasGlass = (ranges) => ranges[2].count + ranges[3].count > 0;

function drawPanes(renderer, ranges, shared, uPanes) {
    const { gl } = renderer;
    gl.enable(gl.CULL_FACE);
    drawShell(renderer, 'glass', ranges[2], ranges[3], { ...shared, ...PLAIN, uPanes });
    gl.disable(gl.CULL_FACE);
}

/**
 * Finds the nearest few panes at each pixel of a Shot, for `drawGlass`. This is depth peeling, which
 * needs no sorting and so keeps the page lists as they are.
 */
export function peelGlass(renderer, { target, quality, uniforms }, ranges) {
    if (!hasGlass(ranges)) return;
    for (let peel = 0; peel < quality.peels; peel++) {
        // A program may not read the texture that it draws into, even to ignore it.
        readFrom(renderer, target, peel === 0 ? 'sceneDepth' : `pane${peel - 1}Depth`, 'uDepth');
        drawInto(renderer, target, null, `pane${peel}Depth`);
        beginOpaque(renderer, true);
        drawPanes(renderer, ranges, uniforms, peel === 0 ? PANES.all : PANES.behind);
    }
}

/** Sets up for all that is blended over the lit picture. */
export function beginBlending(renderer, target) {
    const { gl } = renderer;
    drawInto(renderer, target, 'picture', 'sceneDepth');
    gl.depthMask(false);
    gl.enable(gl.DEPTH_TEST);
    gl.enable(gl.BLEND);
}

/** The peeled panes go on last, far to near. Faces do not overlap here, as that would blend twice. */
export function drawGlass(renderer, { target, quality, uniforms }, ranges) {
    if (!hasGlass(ranges)) return;
    for (let peel = quality.peels - 1; peel >= 0; peel--) {
        readFrom(renderer, target, `pane${peel}Depth`, 'uDepth');
        if (peel === quality.peels - 1) drawPanes(renderer, ranges, uniforms, PANES.behind);
        drawPanes(renderer, ranges, uniforms, PANES.at);
    }
}

/** Wireframes: faint through everything, and strong where nothing is in front. */
export function drawCutters(renderer, view, ranges) {
    const { gl } = renderer;
    const uniforms = { ...view.uniforms, uOverlap: 1, uLift: 1, uSide: 1 };
    gl.disable(gl.DEPTH_TEST);
    drawQuads(renderer, 'cutterQuads', ranges[CUTTER_LIST], { ...uniforms, uOpacity: 0.22 });
    gl.enable(gl.DEPTH_TEST);
    drawQuads(renderer, 'cutterQuads', ranges[CUTTER_LIST], { ...uniforms, uOpacity: 0.85 });
}
