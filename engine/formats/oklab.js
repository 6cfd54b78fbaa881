import { channelsOf } from '../project/colour.js';

// Björn Ottosson's Oklab, in which distance follows how different two colours look.

export const toLinear = (share) =>
    share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;

/** Lightness from 0 to 1, then the green-red and blue-yellow axes. */
export function toOklab(rgb) {
    const [red, green, blue] = channelsOf(rgb).map((byte) => toLinear(byte / 255));
    const long = Math.cbrt(0.4122214708 * red + 0.5363325363 * green + 0.0514459929 * blue);
    const medium = Math.cbrt(0.2119034982 * red + 0.6806995451 * green + 0.1073969566 * blue);
    const short = Math.cbrt(0.0883024619 * red + 0.2817188376 * green + 0.6299787005 * blue);
    return [
        0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
        1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
        0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
    ];
}

// A lighter or darker colour still reads as the same one, where another hue does not.
const LIGHTNESS_WEIGHT = 0.4;
const HUE_WEIGHT = 1.75;

/** The distance between two Oklab colours, with lightness, chroma and hue weighted as in CIE94. */
export function perceptualDistance(first, second) {
    const lightness = first[0] - second[0];
    const chroma =
        Math.sqrt(first[1] * first[1] + first[2] * first[2]) -
        Math.sqrt(second[1] * second[1] + second[2] * second[2]);
    const hueSquared = (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2 - chroma * chroma;
    return Math.sqrt(
        (LIGHTNESS_WEIGHT * lightness) ** 2 +
            chroma * chroma +
            HUE_WEIGHT * HUE_WEIGHT * Math.max(0, hueSquared),
    );
}
