import { inTurn } from '../../jobs.js';
import { drawMaps } from '../mesh/atlasImage.js';
import { TWO_SIDED } from '../mesh/meshBuilder.js';
import {
    colourPixel,
    emissionPixel,
    hasMixedSurfaces,
    materialName,
    pbrOf,
    toByte,
} from '../mesh/pbr.js';

// glTF reads roughness from green and metalness from blue.
const surfacePixel = (entry) => [
    0,
    toByte(pbrOf(entry).roughness),
    toByte(pbrOf(entry).metallic),
    255,
];

const strongest = (entries) =>
    entries.reduce((most, entry) => Math.max(most, entry.emissiveStrength), 0);

function chooseMaps({ opaque }) {
    const strength = strongest(opaque);
    return [
        { kind: 'colour', pixelOf: colourPixel },
        hasMixedSurfaces(opaque) && { kind: 'surface', pixelOf: surfacePixel },
        strength > 0 && {
            kind: 'emission',
            pixelOf: (entry) => emissionPixel(entry, Math.max(1, strength)),
        },
    ].filter(Boolean);
}

/** `maps` holds the page's textures. Factors stand in for a map that would be one value. */
function describe(material, entries, maps) {
    const isGlass = material.kind === 'glass';
    const mixed = hasMixedSurfaces(entries);
    const { transmission, roughness, metallic } = pbrOf(entries[0]);
    const strength = strongest(entries);
    const extensions = {
        ...(isGlass && { KHR_materials_transmission: { transmissionFactor: transmission } }),
        ...(strength > 1 && { KHR_materials_emissive_strength: { emissiveStrength: strength } }),
    };
    return {
        name: materialName(material),
        pbrMetallicRoughness: {
            baseColorTexture: maps.colour,
            metallicFactor: mixed ? 1 : metallic,
            roughnessFactor: mixed ? 1 : roughness,
            ...(mixed && { metallicRoughnessTexture: maps.surface }),
        },
        ...(strength > 0 && { emissiveTexture: maps.emission, emissiveFactor: [1, 1, 1] }),
        // Godot ignores transmission, so glass is blended as well.
        ...(isGlass && { alphaMode: 'BLEND' }),
        ...(Object.keys(extensions).length > 0 && { extensions }),
    };
}

/**
 * A job giving the atlas's `images`, and `materialOf(submesh)`, which gives an index into the glTF
 * `materials` and adds to them as needed.
 */
export function* glbMaterials({ atlas, budget }) {
    const images = [];
    const pages = yield* inTurn(
        atlas.pages,
        function* (page) {
            const { entries, images: drawn } = yield* drawMaps(atlas, page, chooseMaps, budget);
            const maps = {};
            for (const { kind, bytes } of drawn) {
                maps[kind] = { index: images.push({ name: `${kind}-${page.id + 1}`, bytes }) - 1 };
            }
            return { entries, maps };
        },
        ({ size }) => size * size,
    );
    const materials = [];
    const indexes = [];
    function addMaterial(material, doubleSided) {
        const { entries, maps } = pages[material.page.id];
        const plain = describe(material, entries[material.kind], maps);
        return (
            materials.push(
                doubleSided ? { ...plain, name: `${plain.name}-two-sided`, doubleSided } : plain,
            ) - 1
        );
    }
    function materialOf({ material, flags }) {
        const doubleSided = (flags & TWO_SIDED) !== 0;
        return (indexes[2 * material.id + Number(doubleSided)] ??= addMaterial(
            material,
            doubleSided,
        ));
    }
    return { images, materials, materialOf };
}
