import { inBatches } from '../batches.js';

const PIXELS_A_STEP = 8192;

/** A pixel is four RGBA bytes read as one little-endian integer. */
export const pixelsOf = (rgba) => new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);

function visitRuns(pixels, from, to, visit) {
    for (let at = from; at < to;) {
        const start = at;
        const pixel = pixels[at++];
        // Renders are mostly flat colour, so four pixels to a test pays.
        while (
            at + 4 <= to &&
            pixels[at] === pixel &&
            pixels[at + 1] === pixel &&
            pixels[at + 2] === pixel &&
            pixels[at + 3] === pixel
        ) {
            at += 4;
        }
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
