import { pngSize } from '../../pngSize.js';
import { MATERIALS, MAX_EMISSIVE_STRENGTH } from '../../project/palette.js';
import { Refusal } from '../../Refusal.js';

/**
 * What a stamp paints. It refers to no project.
 *
 * @typedef {object} Picture
 * @property {number} width
 * @property {number} height
 * @property {import('../../project/palette.js').Colour[]} colours
 * @property {Uint16Array} cells - From the top left: 0 is clear, and n is `colours[n - 1]`.
 * @property {number[]} [origin] - The column and row that land on the anchor, if not the middle.
 */

/** The most texels to a picture's side. */
export const PICTURE_LIMIT = 256;
/** An imported picture with more colours than this is posterised. */
export const PICTURE_COLOURS = 4096;

/** Refuses, from its header alone, a file that is no PNG or is too large to be a stamp. */
export function checkPng(bytes) {
    const size = pngSize(bytes);
    if (size === null) throw new Refusal('painting.notPng');
    if (Math.max(size.width, size.height) > PICTURE_LIMIT) throw tooLarge();
}

export const tooLarge = () => new Refusal('painting.pictureTooLarge', { limit: PICTURE_LIMIT });

/** Gives null if that leaves too many colours. */
function posterised(rgba, width, height, levels) {
    const rounded = Uint8Array.from({ length: 256 }, (_, value) =>
        Math.round((Math.round((value * (levels - 1)) / 255) * 255) / (levels - 1)),
    );
    const slots = new Map();
    const cells = new Uint16Array(width * height);
    for (let cell = 0, at = 0; cell < cells.length; cell++, at += 4) {
        if (rgba[at + 3] < 128) continue;
        const rgb =
            (rounded[rgba[at]] << 16) | (rounded[rgba[at + 1]] << 8) | rounded[rgba[at + 2]];
        cells[cell] = slots.get(rgb) ?? slots.set(rgb, slots.size + 1).size;
        if (slots.size > PICTURE_COLOURS) return null;
    }
    const colours = [...slots.keys()].map((rgb) => ({
        rgb,
        material: 'matte',
        emissiveStrength: 0,
    }));
    return { width, height, colours, cells };
}

/** The Picture of straight-alpha RGBA bytes. A pixel that is under half opaque is clear. */
export function pictureOfPixels(rgba, width, height, warn) {
    const exact = posterised(rgba, width, height, 256);
    if (exact?.colours.length === 0) throw new Refusal('painting.pictureEmpty');
    if (exact !== null) return exact;
    warn('painting.posterised');
    // The cube of the last is PICTURE_COLOURS.
    return posterised(rgba, width, height, 32) ?? posterised(rgba, width, height, 16);
}

/** The picture flipped left for right, within its own box. */
export function flipPicture(picture) {
    const cells = new Uint16Array(picture.cells);
    for (let at = 0; at < cells.length; at += picture.width) {
        cells.subarray(at, at + picture.width).reverse();
    }
    return { ...picture, cells };
}

/** A picked tile as a Picture. */
export const pictureOfTile = ({ colours, texels }) => ({
    width: 16,
    height: 16,
    colours,
    cells: Uint16Array.from(texels, (_, cell) => {
        const slot = texels[cell ^ 0xf0];
        return colours[slot] === null ? 0 : slot + 1;
    }),
});

/** RGBA bytes of a square that the picture is scaled to fit, by nearest neighbour. */
export function thumbnailOf({ width, height, colours, cells }, side) {
    const pixels = new Uint8Array(side * side * 4);
    const scale = Math.max(width, height) / side;
    for (let pixel = 0; pixel < side * side; pixel++) {
        const column = Math.floor(((pixel % side) + 0.5 - side / 2) * scale + width / 2);
        const row = Math.floor((Math.floor(pixel / side) + 0.5 - side / 2) * scale + height / 2);
        const slot = column >= 0 && column < width ? cells[column + row * width] : 0;
        if (!slot) continue;
        const { rgb } = colours[slot - 1];
        pixels[pixel * 4] = rgb >> 16;
        pixels[pixel * 4 + 1] = rgb >> 8;
        pixels[pixel * 4 + 2] = rgb;
        pixels[pixel * 4 + 3] = 255;
    }
    return pixels;
}

const isWithin = (value, most) => Number.isInteger(value) && value >= 0 && value <= most;

const isColour = (colour) =>
    isWithin(colour?.rgb, 0xffffff) &&
    MATERIALS.includes(colour.material) &&
    colour.emissiveStrength >= 0 &&
    colour.emissiveStrength <= MAX_EMISSIVE_STRENGTH;

// These two check what comes from a file.

export const isPicture = ({ width, height, colours, cells, origin = [0, 0] }) =>
    isWithin(width - 1, PICTURE_LIMIT - 1) &&
    isWithin(height - 1, PICTURE_LIMIT - 1) &&
    isWithin(origin?.[0], width - 1) &&
    isWithin(origin[1], height - 1) &&
    Array.isArray(colours) &&
    colours.every(isColour) &&
    cells instanceof Uint16Array &&
    cells.length === width * height &&
    cells.every((slot) => slot <= colours.length);

export const isTile = ({ kind, colours, texels }) =>
    kind === 'tile' &&
    Array.isArray(colours) &&
    colours.every((colour) => colour === null || isColour(colour)) &&
    Array.isArray(texels) &&
    texels.length === 256 &&
    texels.every((slot) => isWithin(slot, colours.length - 1));
