import { inBatches } from '../../jobs.js';

const PIXELS_A_STEP = 8192;

/** A pixel is four RGBA bytes read as one little-endian integer. */
export const pixelsOf = (rgba) => new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);

function visitRuns(pixels, from, to, visit) {
    let start = from;
    let pixel = pixels[from];
    for (let at = from + 1; at < to; at++) {
        if (pixels[at] === pixel) continue;
        visit(pixel, at - start);
        start = at;
        pixel = pixels[at];
    }
    visit(pixel, to - start);
}

/** A job that calls `visit(pixel, count)` for each run of equal pixels in a picture. */
export function forEachRun(rgba, visit) {
    const pixels = pixelsOf(rgba);
    const visitSome = (from, to) => visitRuns(pixels, from, to, visit);
    return inBatches(pixels.length, visitSome, PIXELS_A_STEP);
}
