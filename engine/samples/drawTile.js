import { STEPS, TILE_TEXELS } from '../project/lattice.js';
import { paletteIndex } from '../project/palette.js';
import { shareTile } from '../project/tiles.js';

export const metal = (rgb) => ({ rgb, material: 'metal' });
export const glass = (rgb) => ({ rgb, material: 'glass' });
export const glowing = (rgb, emissiveStrength) => ({ rgb, material: 'emissive', emissiveStrength });

/** The palette index of a colour given as 0xRRGGBB, for matte, or as a palette entry. */
export const indexOfColour = (palette, colour) =>
    paletteIndex(palette, typeof colour === 'number' ? { rgb: colour } : colour);

/** A finished tile from `colourAt(u, v)`, which gives null to leave a texel as in `under`. */
export function drawTile(palette, colourAt, under = null) {
    const texels = new Uint16Array(under ?? TILE_TEXELS);
    const indexes = new Map();
    for (let at = 0; at < TILE_TEXELS; at++) {
        const colour = colourAt(at % STEPS, Math.floor(at / STEPS));
        if (colour === null) continue;
        if (!indexes.has(colour)) indexes.set(colour, indexOfColour(palette, colour));
        texels[at] = indexes.get(colour);
    }
    return shareTile(texels);
}
