import { FontEdging, FontHinting, Skia } from '@shopify/react-native-skia';

import { rgbaFormat } from '../../../components/skiaPixels.js';

// Every letter of the pixel font fills a square as wide as the font's size.

/** The different characters of `words` that the typeface cannot draw. */
export function missingLetters(typeface, words) {
    const font = Skia.Font(typeface, 8);
    const missing = [...new Set(words)].filter((letter) => font.getGlyphIDs(letter).includes(0));
    font.dispose();
    return missing;
}

function drawLetters(typeface, words, size, { width, height }) {
    const surface = Skia.Surface.Make(width, height);
    const font = Skia.Font(typeface, size);
    font.setEdging(FontEdging.Alias);
    font.setHinting(FontHinting.None);
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.drawText(words, 0, size * 1.5, paint, font);
    const rgba = canvas.readPixels(0, 0, rgbaFormat(width, height));
    for (const resource of [paint, font, surface]) resource.dispose();
    return rgba;
}

/** `words` as a mask for engine/paint, cropped to the ink, or null if they leave none. */
export function letterMask(typeface, words, size) {
    if (words === '') return null;
    const bitmap = { width: words.length * size, height: 2 * size };
    const rgba = drawLetters(typeface, words, size, bitmap);
    const xs = [];
    const ys = [];
    for (let pixel = 0; pixel < bitmap.width * bitmap.height; pixel++) {
        if (rgba[pixel * 4 + 3] < 128) continue;
        xs.push(pixel % bitmap.width);
        ys.push(Math.floor(pixel / bitmap.width));
    }
    if (xs.length === 0) return null;
    const left = xs.reduce((least, x) => Math.min(least, x));
    const width = xs.reduce((most, x) => Math.max(most, x)) - left + 1;
    const height = ys[ys.length - 1] - ys[0] + 1;
    const bits = new Uint8Array(width * height);
    xs.forEach((x, at) => (bits[x - left + (ys[at] - ys[0]) * width] = 1));
    return { width, height, bits };
}
