import { inBatches } from '../../jobs.js';

const PIXELS_A_STEP = 8192;

/** A pixel is four RGBA bytes read as one little-endian integer. */
export const pixelsOf = (rgba) => new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);

function visitRuns(pixels, from, to, visit) {
    const lastEight = to - 8;
    for (let start = from, at = from; start < to; start = at) {
        const pixel = pixels[at];
        // With no JIT, a loop's own steps cost as much as its comparisons.
        // prettier-ignore
        while (
            at < lastEight &&
            pixels[++at] === pixel && pixels[++at] === pixel && pixels[++at] === pixel &&
            pixels[++at] === pixel && pixels[++at] === pixel && pixels[++at] === pixel &&
            pixels[++at] === pixel && pixels[++at] === pixel
        );
        while (at < to && pixels[at] === pixel) at++;
        visit(pixel, at - start);
    }
}

/** A job that calls `visit(pixel, count)` for each run of equal pixels in a picture. */
export function forEachRun(rgba, visit) {
    const pixels = pixelsOf(rgba);
    const visitSome = (from, to) => visitRuns(pixels, from, to, visit);
    return inBatches(pixels.length, visitSome, PIXELS_A_STEP);
}
