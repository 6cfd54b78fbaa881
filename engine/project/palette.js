import { colourDistance } from './colour.js';

// Blocks and texels hold palette indexes; 0 means none. Entries are never changed or removed,
// since undo steps refer to them.

export const MATERIALS = ['matte', 'glass', 'metal', 'emissive'];
export const PALETTE_LIMIT = 65536;
export const MAX_EMISSIVE_STRENGTH = 10;

const entryKey = ({ rgb, material, emissiveStrength }) =>
    rgb + 2 ** 24 * (MATERIALS.indexOf(material) + 4 * Math.round(emissiveStrength * 100));

/** An entry is `{ rgb: 0xRRGGBB in sRGB, material, emissiveStrength }`. */
export function createPalette() {
    return { entries: [null], indexByKey: new Map(), hasGlass: false };
}

export function appendEntry(palette, entry) {
    palette.indexByKey.set(entryKey(entry), palette.entries.length);
    palette.hasGlass ||= entry.material === 'glass';
    return palette.entries.push(entry) - 1;
}

function nearestIndex({ entries }, { rgb, material }) {
    const otherMaterialCost = colourDistance(0, 0xffffff) + 1;
    let nearest = 1;
    let least = Infinity;
    for (let index = 1; index < entries.length; index++) {
        const entry = entries[index];
        const cost =
            colourDistance(entry.rgb, rgb) + (entry.material === material ? 0 : otherMaterialCost);
        if (cost < least) {
            least = cost;
            nearest = index;
        }
    }
    return nearest;
}

/** The index of a colour, added if it is new. A full palette gives its nearest entry. */
export function paletteIndex(palette, { rgb, material = 'matte', emissiveStrength = 1 }) {
    const strength = material === 'emissive' ? Math.round(emissiveStrength * 100) / 100 : 0;
    const entry = { rgb, material, emissiveStrength: strength };
    const key = entryKey(entry);
    if (palette.indexByKey.has(key)) return palette.indexByKey.get(key);
    if (palette.entries.length < PALETTE_LIMIT) return appendEntry(palette, entry);
    const nearest = nearestIndex(palette, entry);
    palette.indexByKey.set(key, nearest);
    return nearest;
}
