export const MATERIALS = ['matte', 'glass', 'metal', 'emissive'];
export const PALETTE_LIMIT = 65536;
export const MAX_EMISSIVE_STRENGTH = 10;

/**
 * The entries whose rewrites are counted together, so that a copy can be mended a page at a time.
 */
export const PALETTE_PAGE = 256;

/** @typedef {{ rgb: number, material: string, emissiveStrength: number }} Colour - In sRGB. */

/**
 * Blocks and texels hold indexes into `entries`, where 0 means none. The palette grows until it is
 * full. After that an edit rewrites entries that nothing shows: see history/colourSlots.js.
 *
 * @typedef {object} Palette
 * @property {?Colour[]} entries
 * @property {Map<number, number>} indexByKey
 * @property {boolean} hasGlass - Whether it has ever had any.
 * @property {object} edition - Replaced at each rewrite: the key for whatever is derived from it.
 * @property {Uint32Array} pageRewrites
 * @property {?{ flags: Uint8Array, count: number, next: number }} unused - Entries that are known to
 *   be shown nowhere, of which none lies before `next`.
 */

/** @returns {Palette} */
export const createPalette = () => ({
    entries: [null],
    indexByKey: new Map(),
    hasGlass: false,
    edition: {},
    pageRewrites: new Uint32Array(PALETTE_LIMIT / PALETTE_PAGE),
    unused: null,
});

/** A colour as one whole number. Patches store these. */
export function colourKey({ rgb, material = 'matte', emissiveStrength = 1 }) {
    const strength = material === 'emissive' ? Math.round(emissiveStrength * 100) : 0;
    return rgb + 2 ** 24 * (MATERIALS.indexOf(material) + 4 * strength);
}

export function colourOfKey(key) {
    const rest = Math.floor(key / 2 ** 24);
    return {
        rgb: (key - rest * 2 ** 24) | 0,
        material: MATERIALS[rest & 3],
        emissiveStrength: (rest >> 2) / 100,
    };
}

function setEntry(palette, index, entry) {
    palette.indexByKey.set(colourKey(entry), index);
    palette.hasGlass ||= entry.material === 'glass';
    palette.entries[index] = entry;
    return index;
}

export const appendEntry = (palette, entry) => setEntry(palette, palette.entries.length, entry);

export function rewriteEntry(palette, index, key) {
    const oldKey = colourKey(palette.entries[index]);
    if (palette.indexByKey.get(oldKey) === index) palette.indexByKey.delete(oldKey);
    setEntry(palette, index, colourOfKey(key));
    palette.pageRewrites[Math.floor(index / PALETTE_PAGE)]++;
    palette.edition = {};
}

export function noteUsed({ unused }, index) {
    if (unused === null || unused.flags[index] === 0) return;
    unused.flags[index] = 0;
    unused.count--;
}

/**
 * The index of a colour, added if it is new. This is for a project that is being made, whose
 * palette has room. In an open project, ask `edit.colourIndex`.
 */
export function paletteIndex(palette, colour) {
    const key = colourKey(colour);
    const known = palette.indexByKey.get(key);
    if (known !== undefined) return known;
    if (palette.entries.length === PALETTE_LIMIT) throw new RangeError('The palette is full.');
    return appendEntry(palette, colourOfKey(key));
}
