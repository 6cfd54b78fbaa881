'worklet';

import { clamp } from '../../engine/vector.js';
import { BLOOM_REACH } from '../shaders/lighting.js';
import { drawFullScreen } from './drawSurfaces.js';
import { footprint } from './shadowProjection.js';
import { drawInto, readFrom, targetOf } from './target.js';

// Occlusion and bloom are sized by the picture, so they look alike at any scale and resolution.
const OCCLUSION_SHARE = 0.1;
const BLOOM_CELLS_HIGH = 85;

/** The side of a texel of the bloom, in the units of a picture's height. */
export const bloomCell = (height) => Math.max(1, Math.round(height / BLOOM_CELLS_HIGH));

/** How far round a pixel these passes read, in the units of a picture's height. */
export const lightReach = (height) =>
    Math.max(OCCLUSION_SHARE * height + 6, (BLOOM_REACH + 2) * bloomCell(height));

/** The pixels `[left, bottom, right, top]` that the model, its shadow and their surroundings cover. */
function litRectangle(view, { solidBounds, margin }, { sun, ground }) {
    const { min, max } = solidBounds;
    const points = [];
    const lifted = {
        min: [min[0], min[1] - ground, min[2]],
        max: [max[0], max[1] - ground, max[2]],
    };
    const shadow = ground === null ? null : footprint(sun, lifted, 0);
    for (let corner = 0; corner < 8; corner++) {
        points.push(
            [0, 1, 2].map((axis) =>
                (corner >> axis) & 1 ? max[axis] + margin / 2 : min[axis] - margin / 2,
            ),
        );
        if (shadow === null || corner > 3) continue;
        points.push([
            (corner & 1 ? shadow.max : shadow.min)[0],
            ground,
            (corner & 2 ? shadow.max : shadow.min)[1],
        ]);
    }
    const pixels = points.map(view.pixelOf);
    if (pixels.includes(null)) return [0, 0, view.width, view.height];
    const reach = lightReach(view.pictureHeight);
    const [xs, ys] = [0, 1].map((axis) => pixels.map((pixel) => pixel[axis]));
    return [
        Math.min(...xs) - reach,
        Math.min(...ys) - reach,
        Math.max(...xs) + reach,
        Math.max(...ys) + reach,
    ];
}

/** Draws into a cleared texture, only over a rectangle of pixels and a `spare` rim of its texels. */
function drawOver(renderer, [target, texture], cell, rectangle, spare, program, uniforms) {
    const { gl } = renderer;
    const [left, bottom, right, top] = rectangle.map((pixels, at) =>
        clamp(
            Math.round(pixels / cell) + (at < 2 ? -spare : spare),
            0,
            at & 1 ? target.height : target.width,
        ),
    );
    drawInto(renderer, target, texture, null);
    gl.clear(gl.COLOR_BUFFER_BIT);
    gl.enable(gl.SCISSOR_TEST);
    gl.scissor(left, bottom, right - left, top - bottom);
    drawFullScreen(renderer, program, uniforms);
    gl.disable(gl.SCISSOR_TEST);
}

const smallerTarget = (renderer, name, { width, height }, cell) =>
    targetOf(renderer, name, Math.ceil(width / cell), Math.ceil(height / cell));

/** Gives the scale from pixels to the result's coordinates. */
function drawOcclusion(renderer, { name, view, quality }, rectangle, uniforms) {
    const { cell, taps } = quality;
    const target = smallerTarget(renderer, `${name}Occlusion`, view, cell);
    const own = { ...uniforms, uTaps: taps, uRadius: OCCLUSION_SHARE * view.pictureHeight };
    drawOver(renderer, [target, 'noisy'], cell, rectangle, 4, 'occlusion', own);
    readFrom(renderer, target, 'noisy', 'uOcclusion');
    drawOver(renderer, [target, 'smooth'], cell, rectangle, 2, 'shade', own);
    readFrom(renderer, target, 'smooth', 'uOcclusion');
    return [1 / (cell * target.width), 1 / (cell * target.height)];
}

/** Gives the scale from pixels to the result's coordinates. */
function drawBloom(renderer, { name, view, bloomPixels: cell }, rectangle) {
    const target = smallerTarget(renderer, `${name}Bloom`, view, cell);
    drawOver(renderer, [target, 'first'], cell, rectangle, BLOOM_REACH, 'bloomGather', {
        uCell: cell,
    });
    for (const [from, to, uStride] of [
        ['first', 'second', [1, 0]],
        ['second', 'first', [0, 1]],
    ]) {
        readFrom(renderer, target, from, 'uBloom');
        drawOver(renderer, [target, to], cell, rectangle, BLOOM_REACH, 'bloomBlur', { uStride });
    }
    readFrom(renderer, target, 'first', 'uBloom');
    return [1 / (cell * target.width), 1 / (cell * target.height)];
}

/** Makes a Shot's picture from its surfaces. `within` may narrow the pixels that are wanted. */
export function drawLight(renderer, shot, within) {
    const { gl } = renderer;
    const { view, target, selection, light, quality } = shot;
    const rectangle = litRectangle(view, selection, light).map((pixels, at) =>
        within === null ? pixels : clamp(pixels, within[at & 1], within[2 + (at & 1)]),
    );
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
    const toOcclusion = drawOcclusion(renderer, shot, rectangle, uniforms);
    const toBloom = renderer.hasGlow ? drawBloom(renderer, shot, rectangle) : [0, 0];
    // Every sampler of a program needs a texture, read or not.
    if (!renderer.hasGlow) readFrom(renderer, target, 'surfaces', 'uBloom');
    drawOver(renderer, [target, 'picture'], 1, rectangle, 0, 'light', {
        ...uniforms,
        uToTexture: [...toOcclusion, ...toBloom],
        uHalo: light.hardAlpha ? 0 : 0.8,
    });
}
