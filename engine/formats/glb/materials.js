import { inTurn } from '../../jobs.js';
import { drawMaps } from '../mesh/atlasImage.js';
import { colourPixel, emissionPixel, materialName, pbrOf, toByte } from '../mesh/pbr.js';

// glTF reads transmission from red, roughness from green and metalness from blue.
function surfacePixel(entry) {
    const { transmission, roughness, metallic } = pbrOf(entry);
    return [toByte(transmission), toByte(roughness), toByte(metallic), 255];
}

const hasMixedSurfaces = (entries) =>
    entries.some((entry) => surfacePixel(entry).join() !== surfacePixel(entries[0]).join());

const strongest = (entries) =>
    entries.reduce((most, entry) => Math.max(most, entry.emissiveStrength), 0);

/** What the page's emission map is multiplied by. */
const pageStrength = (entries) => Math.max(1, strongest(entries.flat()));

function chooseMaps(entries) {
    const strength = pageStrength(entries);
    return [
        { kind: 'colour', pixelOf: colourPixel },
        entries.some(hasMixedSurfaces) && { kind: 'surface', pixelOf: surfacePixel },
        strongest(entries.flat()) > 0 && {
            kind: 'emission',
            pixelOf: (entry) => emissionPixel(entry, strength),
        },
    ].filter(Boolean);
}

/** `maps` holds the page's textures. Factors stand in for a map that would be one value. */
function describe(material, entries, maps, strength) {
    const mixed = hasMixedSurfaces(entries);
    const { transmission, roughness, metallic } = pbrOf(entries[0]);
    const glows = strongest(entries) > 0;
    const extensions = {
        ...(material.glass && {
            KHR_materials_transmission: mixed
                ? { transmissionFactor: 1, transmissionTexture: maps.surface }
                : { transmissionFactor: transmission },
        }),
        ...(glows &&
            strength > 1 && { KHR_materials_emissive_strength: { emissiveStrength: strength } }),
    };
    const anyMetal = entries.some((entry) => pbrOf(entry).metallic > 0);
    return {
        name: materialName(material),
        pbrMetallicRoughness: {
            baseColorTexture: maps.colour,
            metallicFactor: mixed ? Number(anyMetal) : metallic,
            roughnessFactor: mixed ? 1 : roughness,
            ...(mixed && { metallicRoughnessTexture: maps.surface }),
        },
        ...(glows && { emissiveTexture: maps.emission, emissiveFactor: [1, 1, 1] }),
        // Godot ignores transmission, so glass is blended as well.
        ...(material.glass && { alphaMode: 'BLEND' }),
        ...(Object.keys(extensions).length > 0 && { extensions }),
    };
}

/** A job giving glTF `materials`, in the atlas's order, and the `images` that they index. */
export function* glbMaterials(atlas) {
    const materials = [];
    const images = [];
    yield* inTurn(atlas.pages, function* (page) {
        const { entries, images: drawn } = yield* drawMaps(atlas, page, chooseMaps);
        const strength = pageStrength(entries);
        const maps = {};
        for (const { kind, bytes } of drawn) {
            maps[kind] = { index: images.push({ name: `${kind}-${page.id + 1}`, bytes }) - 1 };
        }
        page.materials.forEach((material, at) => {
            materials[material.id] = describe(material, entries[at], maps, strength);
        });
    });
    return { materials, images };
}
