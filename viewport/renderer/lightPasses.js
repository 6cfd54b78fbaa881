'worklet';

import { BLOOM_REACH } from '../shaders/lighting.js';
import { drawVertices } from './drawSurfaces.js';
import { litRegion, regionCorners } from './litRegion.js';
import { chooseProgram } from './programs.js';
import { drawInto, readFrom, targetOf } from './target.js';

// Occlusion and bloom are sized by the picture, so they look alike at any scale and resolution.
const OCCLUSION_SHARE = 0.1;
const BLOOM_CELLS_HIGH = 85;
// The lit region allows for the bloom already, so its rim needs only the occlusion blur's texels.
const MOST_RIM = 3;

/** The side of a texel of the bloom, in the units of a picture's height. */
export const bloomCell = (height) => Math.max(1, Math.round(height / BLOOM_CELLS_HIGH));

/** How far round a pixel these passes read, in the units of a picture's height. */
export const lightReach = (height) =>
    Math.max(OCCLUSION_SHARE * height + 6, (BLOOM_REACH + 2) * bloomCell(height));

/**
 * Draws into a cleared texture whose texels are `cell` pixels wide, over the lit `region` and a
 * `spare` rim of texels. `within` may narrow that to the pixels `[left, bottom, right, top]`.
 */
function drawOver(renderer, [target, texture], cell, { region, within }, spare, program, uniforms) {
    const { gl } = renderer;
    drawInto(renderer, target, texture, null);
    gl.clear(gl.COLOR_BUFFER_BIT);
    if (within !== null) {
        const [left, bottom, right, top] = within.map(
            (pixels, at) => Math.round(pixels / cell) + (at < 2 ? -spare : spare),
        );
        gl.enable(gl.SCISSOR_TEST);
        gl.scissor(left, bottom, right - left, top - bottom);
    }
    const uCorners = regionCorners(
        region,
        Math.min(spare + 1, MOST_RIM) * cell,
        target.width * cell,
        target.height * cell,
    );
    chooseProgram(renderer, program, { ...uniforms, uCorners });
    drawVertices(renderer, gl.TRIANGLE_FAN, 8);
    gl.disable(gl.SCISSOR_TEST);
}

const smallerTarget = (renderer, name, { width, height }, cell) =>
    targetOf(renderer, name, Math.ceil(width / cell), Math.ceil(height / cell));

/** Gives the scale from pixels to the result's coordinates. */
function drawOcclusion(renderer, { name, view, quality }, area, uniforms) {
    const { cell, taps } = quality;
    const target = smallerTarget(renderer, `${name}Occlusion`, view, cell);
    const own = { ...uniforms, uTaps: taps, uRadius: OCCLUSION_SHARE * view.pictureHeight };
    drawOver(renderer, [target, 'noisy'], cell, area, 2, 'occlusion', own);
    readFrom(renderer, target, 'noisy', 'uOcclusion');
    drawOver(renderer, [target, 'smooth'], cell, area, 1, 'shade', own);
    readFrom(renderer, target, 'smooth', 'uOcclusion');
    return [1 / (cell * target.width), 1 / (cell * target.height)];
}

/** Gives the scale from pixels to the result's coordinates. */
function drawBloom(renderer, { name, view, bloomPixels: cell }, area) {
    const target = smallerTarget(renderer, `${name}Bloom`, view, cell);
    drawOver(renderer, [target, 'first'], cell, area, BLOOM_REACH + 1, 'bloomGather', {
        uCell: cell,
    });
    for (const [from, to, uStride] of [
        ['first', 'second', [1, 0]],
        ['second', 'first', [0, 1]],
    ]) {
        readFrom(renderer, target, from, 'uBloom');
        drawOver(renderer, [target, to], cell, area, BLOOM_REACH + 1, 'bloomBlur', { uStride });
    }
    readFrom(renderer, target, 'first', 'uBloom');
    return [1 / (cell * target.width), 1 / (cell * target.height)];
}

/** Makes a Shot's picture from its surfaces. `within` may narrow the pixels that are wanted. */
export function drawLight(renderer, shot, within) {
    const { gl } = renderer;
    const { view, target, selection, light, quality } = shot;
    const region = litRegion(view, selection, light, {
        halo: renderer.hasGlow ? (BLOOM_REACH - 1) * shot.bloomPixels : 0,
        // Its outer part is too faint to see.
        occlusion: 0.6 * OCCLUSION_SHARE * view.pictureHeight,
    });
    const area = { region, within };
    // From under the ground there is nothing to shade.
    const isAbove =
        light.ground !== null && (view.camera.orthographic || view.eye[1] > light.ground);
    const uniforms = {
        ...shot.uniforms,
        uGround: isAbove ? [light.ground - view.eye[1], 1] : [0, 0],
        uCell: quality.cell,
    };
    gl.disable(gl.DEPTH_TEST);
    readFrom(renderer, target, 'surfaces', 'uFrame');
    readFrom(renderer, target, 'sceneDepth', 'uDepth');
    const toOcclusion = drawOcclusion(renderer, shot, area, uniforms);
    const toBloom = renderer.hasGlow ? drawBloom(renderer, shot, area) : [0, 0];
    // Every sampler of a program needs a texture, read or not.
    if (!renderer.hasGlow) readFrom(renderer, target, 'surfaces', 'uBloom');
    drawOver(renderer, [target, 'picture'], 1, area, 0, 'light', {
        ...uniforms,
        uToTexture: [...toOcclusion, ...toBloom],
        uHalo: light.hardAlpha ? 0 : 0.8,
    });
}
