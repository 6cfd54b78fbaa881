import { asPart, inTurn } from '../../jobs.js';
import { drawMaps } from '../mesh/atlasImage.js';
import {
    colourPixel,
    emissionPixel,
    hasMixedSurfaces,
    materialName,
    pbrOf,
    toByte,
} from '../mesh/pbr.js';

const grey = (share, alpha = 1) => [share, share, share, alpha].map(toByte);

// Each map, and which materials need it.
const MAPS = [
    { key: 'map_Kd', kind: 'colour', pixelOf: colourPixel, neededBy: () => true },
    {
        key: 'map_d',
        kind: 'opacity',
        // Some readers take a map's brightness and some its alpha.
        pixelOf: (entry) => grey(pbrOf(entry).opacity, pbrOf(entry).opacity),
        neededBy: (entries) => entries.some((entry) => pbrOf(entry).opacity < 1),
    },
    {
        key: 'map_Ke',
        kind: 'emission',
        pixelOf: (entry) => emissionPixel(entry, 1),
        neededBy: (entries) => entries.some((entry) => entry.emissiveStrength > 0),
    },
    {
        key: 'map_Pm',
        kind: 'metallic',
        pixelOf: (entry) => grey(pbrOf(entry).metallic),
        neededBy: hasMixedSurfaces,
    },
    {
        key: 'map_Pr',
        kind: 'roughness',
        pixelOf: (entry) => grey(pbrOf(entry).roughness),
        neededBy: hasMixedSurfaces,
    },
];

const chooseMaps = ({ opaque, glass }) =>
    MAPS.filter(({ neededBy }) => neededBy(opaque) || neededBy(glass));

/** Values multiply their maps, so a value that has a map is 1. */
function describe(material, entries, imageName) {
    const maps = MAPS.filter(({ neededBy }) => neededBy(entries));
    const has = (key) => maps.some((map) => map.key === key);
    const { metallic, roughness } = pbrOf(entries[0]);
    return [
        `newmtl ${materialName(material)}`,
        'Kd 1 1 1',
        'Ks 0 0 0',
        has('map_Ke') ? 'Ke 1 1 1' : 'Ke 0 0 0',
        `Pm ${has('map_Pm') ? 1 : metallic}`,
        `Pr ${has('map_Pr') ? 1 : roughness}`,
        'd 1',
        'illum 2',
        ...maps.map(({ key, kind }) => `${key} ${imageName(kind)}`),
        '',
    ].join('\n');
}

/** A job that stores the atlas's images in `zip`, and gives the text of the MTL file. */
export function* writeMaterials(zip, { atlas, budget }, stem) {
    const pages = yield* inTurn(atlas.pages, function* (page) {
        const imageName = (kind) => `${stem}-${kind}${page.id === 0 ? '' : `-${page.id + 1}`}.png`;
        const { entries, images } = yield* asPart(
            drawMaps(atlas, page, chooseMaps, budget),
            0,
            0.9,
        );
        const storing = inTurn(images, ({ kind, bytes }) => zip.add(imageName(kind), bytes, 0));
        yield* asPart(storing, 0.9, 1);
        return page.materials
            .filter(({ kind }) => kind in entries)
            .map((material) => describe(material, entries[material.kind], imageName));
    });
    return pages.flat().join('\n');
}
