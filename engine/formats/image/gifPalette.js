import { quantise } from '../quantise.js';
import { forEachRun } from './pixelRuns.js';

// Colours are binned at six bits a channel. A bin maps to one palette index for the whole
// animation, so a colour that holds still cannot flicker.

const BINS = 2 ** 18;

/** GIF has no partial transparency. The bar is low so that glass stays in the picture. */
const LEAST_ALPHA = 48;

/** Kept for transparent pixels, and unused in an opaque animation. */
export const CLEAR_INDEX = 0;

const isClear = (pixel) => pixel >>> 24 < LEAST_ALPHA;
const swapRedAndBlue = (value) => ((value & 255) << 16) | (value & 0xff00) | ((value >> 16) & 255);
const binOf = (pixel) => ((pixel >> 2) & 63) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);

export const createHistogram = () => ({ counts: new Uint32Array(BINS), samples: [] });

/** A job that adds a picture's colours to a histogram. */
export const addToHistogram = ({ counts, samples }, rgba) =>
    forEachRun(rgba, (pixel, count) => {
        if (isClear(pixel)) return;
        const bin = binOf(pixel);
        if (counts[bin] === 0) samples.push({ bin, rgb: swapRedAndBlue(pixel), weight: 0 });
        counts[bin] += count;
    });

/** A job that gives the palette for a histogram. A `background` colour is kept exactly. */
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

export function indexOfPixel(palette, pixel) {
    if (isClear(pixel)) return CLEAR_INDEX;
    return (palette.indexByBin[binOf(pixel)] ||= nearestIndex(palette, pixel));
}
