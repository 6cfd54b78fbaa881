import { forEachBit, openChunk } from './chunk.js';
import { CHUNK_ROWS, tileCellIndex } from './lattice.js';
import { colourOfKey } from './palette.js';

const glassByTile = new WeakMap();

export const isGlassColour = (palette, index) => palette.entries[index]?.material === 'glass';

/** Whether a patch reused a palette entry that was glass on either side of it. */
export const rewritesGlass = ({ colours = [] }) =>
    colours.some((key, at) => at % 3 > 0 && colourOfKey(key).material === 'glass');

export function tileHasGlass(palette, texels) {
    if (texels === null || !palette.hasGlass) return false;
    // Equal tiles are shared between projects, and outlive a rewrite of the palette.
    if (!glassByTile.has(palette.edition)) glassByTile.set(palette.edition, new WeakMap());
    const known = glassByTile.get(palette.edition);
    if (!known.has(texels)) {
        known.set(
            texels,
            texels.some((index) => isGlassColour(palette, index)),
        );
    }
    return known.get(texels);
}

function findGlass(palette, chunk) {
    let rows = null;
    const mark = (index) => {
        rows ??= new Int32Array(CHUNK_ROWS);
        rows[index >> 5] |= 1 << (index & 31);
    };
    const glassSlots = chunk.table.map((colour) => isGlassColour(palette, colour));
    if (glassSlots.includes(true)) {
        const { rows: occupied, slots } = openChunk(chunk);
        forEachBit(occupied, (index) => glassSlots[slots[index]] && mark(index));
    }
    chunk.tiles.forEach((texels, key) => tileHasGlass(palette, texels) && mark(tileCellIndex(key)));
    return rows;
}

/**
 * Row masks of the blocks that have any glass on them, or null if none has. Drafts do not count.
 */
export function glassRows(palette, chunk) {
    if (!palette.hasGlass) return null;
    if (chunk.glass === undefined) chunk.glass = findGlass(palette, chunk);
    return chunk.glass;
}
