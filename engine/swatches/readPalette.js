import { strFromU8 } from 'fflate';

import { pngSize } from '../pngSize.js';
import { Refusal } from '../Refusal.js';
import { SWATCH_LIMIT } from './swatches.js';
import { readTextPalette } from './textPalettes.js';

/** Many times the size of any palette. Text has a lower limit, as it is read at one go. */
export const PALETTE_BYTE_LIMIT = 2 ** 22;
export const TEXT_BYTE_LIMIT = 2 ** 15;
/** A strip of 256 colours at 64 times their size. */
export const STRIP_PIXEL_LIMIT = 2 ** 20;

const PIXELS_A_TURN = 2 ** 14;
const RIFF_HEADER_BYTES = 24;

const tooLarge = () => new Refusal('colours.tooLarge');
const tooManyColours = () => new Refusal('colours.tooMany', { limit: SWATCH_LIMIT });

const isRiffPalette = (bytes) =>
    /^RIFF[^]{4}PAL data$/.test(strFromU8(bytes.subarray(0, 16), true));

/** Microsoft's binary .pal: a count, then red, green, blue and a byte of flags for each colour. */
function readRiff(bytes) {
    const count = bytes[22] | (bytes[23] << 8);
    if (bytes.length < RIFF_HEADER_BYTES + 4 * count) throw new Refusal('colours.cutShort');
    const view = new DataView(bytes.buffer, bytes.byteOffset + RIFF_HEADER_BYTES);
    return Array.from({ length: count }, (_, at) => view.getUint32(4 * at) >>> 8);
}

/** A job that gives the colours of RGBA pixels in reading order, leaving out clear ones. */
function* readStrip(rgba) {
    const colours = new Set();
    for (let at = 0, last = -1; at < rgba.length; at += 4) {
        if (at % (4 * PIXELS_A_TURN) === 0) yield at / rgba.length;
        const rgb = (rgba[at] << 16) | (rgba[at + 1] << 8) | rgba[at + 2];
        if (rgb === last || rgba[at + 3] === 0) continue;
        if (colours.add((last = rgb)).size > SWATCH_LIMIT) throw tooManyColours();
    }
    return colours;
}

function* coloursIn({ name, bytes }, decodePng) {
    const size = pngSize(bytes);
    if (size !== null) {
        if (size.width * size.height > STRIP_PIXEL_LIMIT) throw tooLarge();
        const picture = decodePng(bytes);
        if (picture === null) throw new Refusal('painting.notPng');
        return yield* readStrip(picture.rgba);
    }
    if (isRiffPalette(bytes)) return readRiff(bytes);
    if (bytes.length > TEXT_BYTE_LIMIT) throw tooLarge();
    return readTextPalette(strFromU8(bytes), name);
}

/**
 * A job that gives the different colours of a palette file, `{ name, bytes }`, in its order.
 * `decodePng(bytes)` gives `{ rgba }`, or null for a damaged picture.
 */
export function* readPalette(file, decodePng) {
    const swatches = [...new Set(yield* coloursIn(file, decodePng))];
    if (swatches.length === 0) throw new Refusal('colours.noColours');
    if (swatches.length > SWATCH_LIMIT) throw tooManyColours();
    return swatches;
}
