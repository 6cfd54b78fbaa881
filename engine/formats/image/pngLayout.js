import { forEachRun } from './pixelRuns.js';
import { COLOUR_TYPES, INDEXED_LIMIT } from './pngChunks.js';

// Compression costs the same for every byte, however plain, so a picture is stored in the fewest
// bytes that hold it exactly.

const INDEX_DEPTHS = [1, 2, 4, 8];

function packIndexes(words, pixels, indexByPixel, depth) {
    const bytes = new Uint8Array(words.buffer);
    let last = pixels[0];
    let index = indexByPixel.get(last);
    for (let at = 0, to = 0, width = pixels.length; at < width; to++) {
        let byte = 0;
        for (let shift = 8 - depth; shift >= 0 && at < width; shift -= depth) {
            if (pixels[at++] !== last) index = indexByPixel.get((last = pixels[at - 1]));
            byte |= index << shift;
        }
        bytes[to] = byte;
    }
}

/** Four pixels make three words. Those past the row's end read as zero, and are not used. */
function dropAlpha(words, pixels) {
    for (let at = 0, to = 0, width = pixels.length; at < width; at += 4) {
        const second = pixels[at + 1];
        const third = pixels[at + 2];
        words[to++] = (pixels[at] & 0xffffff) | (second << 24);
        words[to++] = ((second >> 8) & 0xffff) | (third << 16);
        words[to++] = ((third >> 16) & 0xff) | (pixels[at + 3] << 8);
    }
}

/**
 * A job giving a picture's PNG `colourType`, `depth`, `bitsAPixel` and RGBA `palette`, if it
 * has one, with `packRow(words, pixels)`, which writes one row in that form.
 */
export function* chooseLayout(rgba) {
    const indexByPixel = new Map();
    let common = -1;
    yield* forEachRun(rgba, (pixel) => {
        common &= pixel;
        if (indexByPixel.size <= INDEXED_LIMIT && !indexByPixel.has(pixel)) {
            indexByPixel.set(pixel, indexByPixel.size);
        }
    });
    const depth = INDEX_DEPTHS.find((bits) => indexByPixel.size <= 2 ** bits);
    if (depth !== undefined) {
        return {
            colourType: COLOUR_TYPES.indexed,
            depth,
            bitsAPixel: depth,
            palette: new Uint8Array(new Int32Array([...indexByPixel.keys()]).buffer),
            packRow: (words, pixels) => packIndexes(words, pixels, indexByPixel, depth),
        };
    }
    if (common >>> 24 === 255) {
        return { colourType: COLOUR_TYPES.rgb, depth: 8, bitsAPixel: 24, packRow: dropAlpha };
    }
    const copy = (words, pixels) => words.set(pixels);
    return { colourType: COLOUR_TYPES.rgba, depth: 8, bitsAPixel: 32, packRow: copy };
}
