import { quantise } from '../quantise.js';

// Colours are binned at six bits a channel. A bin maps to one palette index for the whole
// animation, so a colour that holds still cannot flicker.

const BINS = 2 ** 18;
const PIXELS_A_STEP = 32768;

/** GIF has no partial transparency. The bar is low so that glass stays in the picture. */
const LEAST_ALPHA = 48;

/** Kept for transparent pixels, and unused in an opaque animation. */
export const CLEAR_INDEX = 0;

// A pixel is four RGBA bytes read as one little-endian integer.
const pixelsOf = (rgba) => new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
const swapRedAndBlue = (value) => ((value & 255) << 16) | (value & 0xff00) | ((value >> 16) & 255);
const binOf = (pixel) => ((pixel >> 2) & 63) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);

export const createCensus = () => ({ counts: new Uint32Array(BINS), samples: [] });

function countPixels({ counts, samples }, pixels, from, to) {
    for (let at = from; at < to;) {
        const start = at;
        const pixel = pixels[at++];
        while (at < to && pixels[at] === pixel) at++;
        if (pixel >>> 24 < LEAST_ALPHA) continue;
        const bin = binOf(pixel);
        if (counts[bin] === 0) samples.push({ bin, rgb: swapRedAndBlue(pixel), weight: 0 });
        counts[bin] += at - start;
    }
}

/** A job that adds a picture's colours to a census. */
export function* takeCensus(census, rgba) {
    const pixels = pixelsOf(rgba);
    for (let at = 0; at < pixels.length; at += PIXELS_A_STEP) {
        countPixels(census, pixels, at, Math.min(pixels.length, at + PIXELS_A_STEP));
        yield at / pixels.length;
    }
}

/** A job that gives the palette for a census. A `background` colour is kept exactly. */
export function* choosePalette({ counts, samples }, background) {
    const backgroundBin = background === null ? -1 : binOf(swapRedAndBlue(background));
    const others = samples.filter(({ bin }) => bin !== backgroundBin);
    // The root gives small details a say against large walls.
    for (const sample of others) sample.weight = Math.sqrt(counts[sample.bin]);
    const clusters = yield* quantise([others], 254);
    const colours = [0, background ?? 0, ...clusters.map(({ rgb }) => rgb)];
    const indexByBin = new Uint8Array(BINS);
    if (background !== null) indexByBin[backgroundBin] = 1;
    const byGreen = colours
        .map((rgb, index) => ({ index, red: rgb >> 16, green: (rgb >> 8) & 255, blue: rgb & 255 }))
        .slice(1)
        .sort((a, b) => a.green - b.green);
    const firstByGreen = new Uint8Array(256).map(
        (_, green) => byGreen.filter((entry) => entry.green < green).length,
    );
    return { colours, indexByBin, byGreen, firstByGreen };
}

/** Searches outward from the pixel's green, until green alone is further off than the best. */
function nearestIndex({ byGreen, firstByGreen }, pixel) {
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    let nearest = 1;
    let least = Infinity;
    for (let step = -1; step <= 1; step += 2) {
        let at = step < 0 ? firstByGreen[green] - 1 : firstByGreen[green];
        for (; at >= 0 && at < byGreen.length; at += step) {
            const entry = byGreen[at];
            const greenCost = 4 * (entry.green - green) * (entry.green - green);
            if (greenCost >= least) break;
            const redGap = entry.red - red;
            const blueGap = entry.blue - blue;
            const cost = greenCost + 2 * redGap * redGap + 3 * blueGap * blueGap;
            if (cost < least) {
                least = cost;
                nearest = entry.index;
            }
        }
    }
    return nearest;
}

/** Writes the palette index of each pixel of `rgba` to `indexes`. */
export function mapPixels(palette, rgba, indexes) {
    const pixels = pixelsOf(rgba);
    const indexByBin = palette.indexByBin;
    let last = 0;
    let index = CLEAR_INDEX;
    for (let at = 0, end = pixels.length; at < end; at++) {
        if (pixels[at] !== last) {
            last = pixels[at];
            if (last >>> 24 < LEAST_ALPHA) index = CLEAR_INDEX;
            else index = indexByBin[binOf(last)] ||= nearestIndex(palette, last);
        }
        indexes[at] = index;
    }
}
