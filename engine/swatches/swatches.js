import { Refusal } from '../Refusal.js';

// Swatches are what the interface calls the project's palette: a list of different colours, each
// 0xRRGGBB, kept as the extra `swatches`. They are only offered; no block or texel refers to them.

export const SWATCH_LIMIT = 256;

export const isSwatches = (swatches) =>
    Array.isArray(swatches) &&
    swatches.length <= SWATCH_LIMIT &&
    new Set(swatches).size === swatches.length &&
    swatches.every((rgb) => Number.isInteger(rgb) && rgb >= 0 && rgb <= 0xffffff);

/** Adds, at the end, those of `colours` that are new. */
export function withSwatches(swatches, colours) {
    const joined = [...new Set([...swatches, ...colours])];
    if (joined.length > SWATCH_LIMIT) throw new Refusal('colours.full', { limit: SWATCH_LIMIT });
    return joined;
}

export const withoutSwatch = (swatches, rgb) => swatches.filter((other) => other !== rgb);

export const replaceSwatch = (swatches, old, rgb) => [
    ...new Set(swatches.map((other) => (other === old ? rgb : other))),
];

/** A `place` past either end is that end. */
export function moveSwatch(swatches, rgb, place) {
    const moved = withoutSwatch(swatches, rgb);
    moved.splice(Math.max(0, place), 0, rgb);
    return moved;
}
