'worklet';

import { PAGE_SIZE } from '../../engine/mesh/meshFormat.js';
import { CUTTER_LIST } from './pageList.js';
import { chooseProgram, setUniforms } from './programs.js';
import { drawInto } from './target.js';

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

export function drawShell(renderer, pass, quads, triangles, uniforms) {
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

export const PLAIN = { uOverlap: 0, uLift: 0, uSide: 1 };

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

/** `solid` and `cutout` name the programs for the two shells. */
export function drawOpaque(renderer, ranges, shared, solid = 'solid', cutout = 'cutout') {
    const { gl } = renderer;
    const uniforms = { ...shared, ...PLAIN, uOverlap: OVERLAP_PIXELS, uIsCutout: true };
    gl.enable(gl.CULL_FACE);
    drawShell(renderer, solid, ranges[0], ranges[1], { ...uniforms, uIsCutout: false });
    drawShell(renderer, cutout, ranges[2], ranges[3], uniforms);
    // Through glass, the far side's opaque texels are seen from behind.
    gl.cullFace(gl.FRONT);
    drawShell(renderer, cutout, ranges[2], ranges[3], { ...uniforms, uSide: -1 });
    gl.cullFace(gl.BACK);
    gl.disable(gl.CULL_FACE);
}

/** Both sides of every face are drawn, so that no light comes through a crack in one. */
export function drawCasters(renderer, ranges, shared) {
    const uniforms = { ...shared, ...PLAIN };
    drawShell(renderer, 'solidShadow', ranges[0], ranges[1], uniforms);
    drawShell(renderer, 'cutoutShadow', ranges[2], ranges[3], uniforms);
}

/** Sets up for all that is blended over the lit picture. */
export function beginBlending(renderer, target) {
    const { gl } = renderer;
    drawInto(renderer, target, 'picture', 'sceneDepth');
    gl.depthMask(false);
    gl.enable(gl.DEPTH_TEST);
    gl.enable(gl.BLEND);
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
