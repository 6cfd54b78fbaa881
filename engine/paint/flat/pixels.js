import { mixColours } from '../../project/colour.js';
import { TILE_TEXELS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { blockColourOf, tileOf } from '../surface/surface.js';

const GLASS_ALPHA = 150;
// Across a band of sheen: the colour that each texel leans to, and how far.
const SHEEN = [
    0.1, 0.24, 0.32, 0.24, 0.1, 0, -0.05, -0.1, -0.14, -0.16, -0.16, -0.16, -0.14, -0.1, -0.05, 0,
].map((light) => [light > 0 ? 0xffffff : 0, Math.abs(light)]);
const SPARK = 0xfff6b0;

const BARE = new Uint16Array(TILE_TEXELS);
const WORDS = TILE_TEXELS / 2;

/** R, G, B and A as the bytes of one little-endian word. */
const pixelOf = (rgb, alpha = 255) =>
    (rgb >> 16) | (rgb & 0xff00) | ((rgb & 255) << 16) | (alpha << 24);

/** Matte paint shows true. Metal has a slanting sheen, and emissive paint is lifted, with sparks. */
function looksOf(entry) {
    if (entry === null) return [0];
    const { rgb, material } = entry;
    if (material === 'metal') return SHEEN.map((lean) => pixelOf(mixColours(rgb, ...lean)));
    if (material !== 'emissive') return [pixelOf(rgb, material === 'glass' ? GLASS_ALPHA : 255)];
    return [pixelOf(mixColours(rgb, 0xffffff, 0.22)), pixelOf(mixColours(rgb, SPARK, 0.6))];
}

/** Brings `copy` up to date with a tile, and gives whether it was behind. */
function catchUp(copy, tile) {
    const words = new Int32Array(tile.buffer, tile.byteOffset, WORDS);
    let at = 0;
    while (at < WORDS && copy[at] === words[at]) at++;
    if (at < WORDS) copy.set(words);
    return at < WORDS;
}

/**
 * Gives the function that reads a layout's pixels as they are now. It works out only the faces
 * that have changed since the last time, so that a dab costs little on a full screen.
 */
export function createPixelReader(palette, { texels }, cellsByFace) {
    const pixels = new Int32Array(texels.length);
    const drawn = new Map();
    const looksByEntry = new Map();
    let { edition } = palette;

    function draw(cells, tile, block) {
        for (let at = 0, count = cells.length, last = -1, looks; at < count; at++) {
            const cell = cells[at];
            const index = tile[texels[cell]] || block;
            if (index !== last) {
                const entry = palette.entries[(last = index)];
                looks = looksByEntry.get(entry);
                if (looks === undefined) looksByEntry.set(entry, (looks = looksOf(entry)));
            }
            if (looks.length === 1) {
                pixels[cell] = looks[0];
                continue;
            }
            // Patterns go by the tile, so that they stay put while the canvas pans.
            const row = texels[cell] >> 4;
            const slant = (texels[cell] - row) & 15;
            const isSpark = (row & 1) === 0 && (slant & 3) === 0;
            pixels[cell] = looks[looks.length > 2 ? slant : Number(isSpark)];
        }
    }

    return () => {
        if (edition !== palette.edition) drawn.clear();
        edition = palette.edition;
        cellsByFace.forEach((cells, face) => {
            const [tile, block] = [tileOf(face) ?? BARE, blockColourOf(face)];
            const last = remembered(drawn, face, () => ({
                block: -1,
                words: new Int32Array(WORDS),
            }));
            if (catchUp(last.words, tile) || block !== last.block) draw(cells, tile, block);
            last.block = block;
        });
        return new Uint8Array(new Int32Array(pixels).buffer);
    };
}
