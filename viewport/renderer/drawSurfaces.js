'worklet';

import { PAGE_SIZE } from '../../engine/mesh/meshFormat.js';
import { CUTTER_LIST } from './pageList.js';
import { chooseProgram, setUniforms } from './programs.js';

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

const surfaceUniforms = (view, { blockLines, texelGrid }, overlap) => ({
    ...view.uniforms,
    uLines: [blockLines ? BLOCK_LINE_STRENGTH : 0, texelGrid ? TEXEL_GRID_STRENGTH : 0],
    uOverlap: overlap,
    uLift: 0,
});

/** Clears the bound target and draws all that is opaque, leaving it set up for blending. */
export function drawOpaque(renderer, view, lists, display) {
    const { gl } = renderer;
    gl.depthMask(true);
    gl.clearColor(0, 0, 0, 0);
    gl.clear(gl.COLOR_BUFFER_BIT | gl.DEPTH_BUFFER_BIT);
    gl.enable(gl.DEPTH_TEST);
    gl.enable(gl.CULL_FACE);
    gl.disable(gl.BLEND);
    const uniforms = surfaceUniforms(view, display, OVERLAP_PIXELS);
    drawShell(renderer, 'solid', lists[0], lists[1], uniforms);
    drawShell(renderer, 'frame', lists[2], lists[3], uniforms);
    gl.depthMask(false);
    gl.disable(gl.CULL_FACE);
    gl.enable(gl.BLEND);
}

export function drawGlass(renderer, view, lists, display) {
    const { gl } = renderer;
    gl.enable(gl.CULL_FACE);
    // Overlapping glass would blend twice and show its seams.
    drawShell(renderer, 'glass', lists[2], lists[3], surfaceUniforms(view, display, 0));
    gl.disable(gl.CULL_FACE);
}

/** Wireframes: faint through everything, and strong where nothing is in front. */
export function drawCutters(renderer, view, lists) {
    const { gl } = renderer;
    const uniforms = { ...view.uniforms, uOverlap: 1, uLift: 1 };
    gl.disable(gl.DEPTH_TEST);
    drawQuads(renderer, 'cutterQuads', lists[CUTTER_LIST], { ...uniforms, uOpacity: 0.22 });
    gl.enable(gl.DEPTH_TEST);
    drawQuads(renderer, 'cutterQuads', lists[CUTTER_LIST], { ...uniforms, uOpacity: 0.85 });
}
