import { TILE_TEXELS } from '../../project/lattice.js';
import { MAX_EMISSIVE_STRENGTH } from '../../project/palette.js';
import { remembered } from '../../remembered.js';

// How a colour looks, in a form that can be averaged. A tint is `0xRRGGBB | glow << 24`, with
// glow 255 at the greatest emissive strength. Shares are `glass | metal << 8`, each 0 to 255.

export function entryTint(entry) {
    if (entry === null) return 0;
    return entry.rgb | (Math.ceil((entry.emissiveStrength / MAX_EMISSIVE_STRENGTH) * 255) << 24);
}

export const entryShares = (entry) =>
    entry?.material === 'glass' ? 255 : entry?.material === 'metal' ? 255 << 8 : 0;

/** The mean `tint` and `shares` of a tile's painted texels, and how many are `painted`. */
export function meanOfTexels({ entries }, texels) {
    let [red, green, blue, glow, glass, metal, painted] = [0, 0, 0, 0, 0, 0, 0];
    for (let start = 0, end = 1; start < TILE_TEXELS; start = end++) {
        const index = texels[start];
        while (end < TILE_TEXELS && texels[end] === index) end++;
        if (index === 0) continue;
        const count = end - start;
        const { rgb, material, emissiveStrength } = entries[index];
        red += (rgb >> 16) * count;
        green += ((rgb >> 8) & 255) * count;
        blue += (rgb & 255) * count;
        glow += emissiveStrength * count;
        if (material === 'glass') glass += count;
        if (material === 'metal') metal += count;
        painted += count;
    }
    const mean = (sum) => Math.round(sum / painted) | 0;
    const rgb = (mean(red) << 16) | (mean(green) << 8) | mean(blue);
    return {
        tint: entryTint({ rgb, emissiveStrength: painted && glow / painted }),
        shares: mean(glass * 255) | (mean(metal * 255) << 8),
        painted,
    };
}

const meansByPalette = new WeakMap();

/** The same for a finished tile, worked out once. */
export function meanOfTile(palette, texels) {
    const means = remembered(meansByPalette, palette.edition, () => new WeakMap());
    return remembered(means, texels, () => meanOfTexels(palette, texels));
}

/** A tint for each slot of a chunk's table. */
export const slotTints = ({ entries }, { table }) =>
    new Int32Array(table.map((index) => entryTint(entries[index])));

/** Triples of tile key, mean tint and painted texels for a chunk's tiles. */
export function paintTints(palette, { tiles }) {
    const triples = [];
    tiles.forEach((texels, key) => {
        const { tint, painted } = meanOfTile(palette, texels);
        triples.push(key, tint, painted);
    });
    return new Int32Array(triples);
}
