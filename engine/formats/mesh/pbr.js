import { channelsOf } from '../../project/colour.js';
import { toLinear } from '../oklab.js';

// What each paint material is in a physically based renderer.
const PBR_PARAMETERS = {
    matte: { opacity: 1, transmission: 0, metallic: 0, roughness: 1 },
    // Fully transmissive glass has no colour of its own, and is black in front of a dark room.
    glass: { opacity: 0.5, transmission: 0.5, metallic: 0, roughness: 0.05 },
    metal: { opacity: 1, transmission: 0, metallic: 1, roughness: 0.35 },
    emissive: { opacity: 1, transmission: 0, metallic: 0, roughness: 1 },
};

export const pbrOf = ({ material }) => PBR_PARAMETERS[material];

export const hasMixedSurfaces = (entries) =>
    entries.some((entry) => pbrOf(entry).roughness !== pbrOf(entries[0]).roughness);

export const toByte = (share) => Math.round(share * 255);

const toSrgb = (light) => (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);

// Pixels for the maps, from palette entries. Colour and emission are sRGB; the others are linear.

export const colourPixel = (entry) => [...channelsOf(entry.rgb), toByte(pbrOf(entry).opacity)];

/** The light given off, as a share of the `fullStrength` that multiplies the map. */
export function emissionPixel(entry, fullStrength) {
    const share = Math.min(1, entry.emissiveStrength / fullStrength);
    return [
        ...channelsOf(entry.rgb).map((byte) => toByte(toSrgb(toLinear(byte / 255) * share))),
        255,
    ];
}

/** A name for a material that no other in its atlas has. */
export function materialName({ page, kind }) {
    const name = kind === 'glass' ? 'Glass' : 'Paint';
    return page.id === 0 ? name : `${name}-${page.id + 1}`;
}
