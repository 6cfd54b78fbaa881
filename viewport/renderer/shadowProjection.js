'worklet';

import { eyeUniforms } from './view.js';

// A shadow map is an oblique projection: a point lands where its shadow would on the plane y = 0,
// and its depth is its height. So level edges along x and z cast shadows that follow the map's rows
// and columns, with no stair steps, and a level face has one depth all over, and so no acne.

/**
 * Where a shadow map lies.
 *
 * @typedef {object} ShadowFit
 * @property {number[]} sun - The unit vector towards it.
 * @property {number[]} middle - Its x and z on the plane y = 0.
 * @property {number} texel - In the world.
 * @property {number} texels - Along its side.
 * @property {number} bottom - The heights that it spans.
 * @property {number} top
 */

const MOST_TEXELS = 2048;
// A map is made this much larger than it has to be, and kept until it is this many times too large.
const ROOM_TO_GROW = 1.25;
const MOST_SPARE = 3;

export const sideOf = ({ texel, texels }) => texel * texels;

export const onGround = (sun, [x, y, z]) => [x - (y * sun[0]) / sun[1], z - (y * sun[2]) / sun[1]];

/** The rectangle, as `{ min, max }` on the plane y = 0, that holds the shadow of a box. */
export function footprint(sun, { min, max }, margin) {
    const [low, high] = [min[1] - margin, max[1] + margin].map((y) => onGround(sun, [0, y, 0]));
    return {
        min: [0, 1].map((at) => min[2 * at] - margin + Math.min(low[at], high[at])),
        max: [0, 1].map((at) => max[2 * at] + margin + Math.max(low[at], high[at])),
    };
}

/**
 * A square of at least this side. Texels grow with the root of the side, so a prop's shadows are
 * soft and cheap and a city's are still sharp. They are powers of two, and the middle lies on their
 * grid, so that no shadow shifts when a map is fitted again.
 */
export function fitSquare(sun, middle, side, { bottom, top }) {
    const wanted = 2 ** Math.round(Math.log2(Math.sqrt(side) / 64));
    const texel = Math.max(wanted, 2 ** Math.ceil(Math.log2(side / MOST_TEXELS)));
    const texels = 64 * Math.ceil(side / texel / 64);
    const snapped = middle.map((value) => 2 * texel * Math.round(value / (2 * texel)));
    return { sun, middle: snapped, texel, texels, bottom, top };
}

/** The fit for a whole scene: `last`, if that still serves. */
export function fitScene(last, sun, box, margin) {
    const { min, max } = footprint(sun, box, margin);
    const side = Math.max(max[0] - min[0], max[1] - min[1]);
    const [bottom, top] = [box.min[1] - margin, box.max[1] + margin];
    if (last !== null && last.sun.every((value, axis) => value === sun[axis])) {
        const half = 0.48 * sideOf(last);
        const holds = last.middle.every(
            (at, axis) => at - half <= min[axis] && max[axis] <= at + half,
        );
        const isSnug = sideOf(last) < MOST_SPARE * side;
        if (holds && isSnug && last.bottom <= bottom && top <= last.top) return last;
    }
    const middle = [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2];
    const heights = { bottom: bottom - side / 4, top: top + side / 4 };
    return fitSquare(sun, middle, ROOM_TO_GROW * side, heights);
}

/** The texels `[x, y, width, height]` of a map that a box shades, or null for none. */
export function texelsUnder(fit, box) {
    const { min, max } = footprint(fit.sun, box, 2 * fit.texel);
    const toTexel = (blocks) =>
        Math.min(fit.texels, Math.max(0, Math.round(blocks / fit.texel + fit.texels / 2)));
    const [left, right] = [min[0], max[0]].map((x) => toTexel(x - fit.middle[0]));
    const [low, high] = [max[1], min[1]].map((z) => toTexel(fit.middle[1] - z));
    return left < right && low < high ? [left, low, right - left, high - low] : null;
}

/** The View that draws a map, with its sides round these texels. */
export function shadowView(fit, [x, y, width, height]) {
    const { sun, middle, texel, texels, bottom, top } = fit;
    const level = (bottom + top) / 2;
    const [slantX, slantZ] = [sun[0] / sun[1], sun[2] / sun[1]];
    const eye = [middle[0] + level * slantX, level, middle[1] + level * slantZ];
    const [right, up] = [
        [1, -slantX, 0],
        [0, slantZ, -1],
    ];
    const side = (axis, at, sign) => [
        ...axis.map((value) => value * sign),
        -sign * (at - texels / 2) * texel,
    ];
    const lens = 2 / sideOf(fit);
    return {
        eye,
        sides: [
            side(right, x, 1),
            side(right, x + width, -1),
            side(up, y, 1),
            side(up, y + height, -1),
        ],
        uniforms: {
            ...eyeUniforms(eye, right, up, [0, 1, 0]),
            uLens: [lens, lens, 0, 0],
            uDepthMap: [2 / (top - bottom), 0, 0, 1],
            uPixel: 0,
        },
    };
}

/** The scale and shift with which shaders/sunlight.js finds offsets from `eye` in a map. */
export function lookUp(fit, standOut, eye) {
    const side = sideOf(fit);
    const height = fit.top - fit.bottom;
    const [x, z] = onGround(fit.sun, eye);
    return {
        scale: [1 / side, -1 / height, fit.texel, standOut],
        shift: [
            0.5 + (x - fit.middle[0]) / side,
            0.5 + (fit.middle[1] - z) / side,
            (fit.top - eye[1]) / height,
        ],
    };
}
