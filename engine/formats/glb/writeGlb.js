import { asPart, inTurn, overItems } from '../../jobs.js';
import { pageUvs } from '../mesh/atlasImage.js';
import { exportMeshes } from '../mesh/exportMesh.js';
import { createContainer } from './container.js';
import { glbMaterials } from './materials.js';
import { nodeRotation } from './nodeRotation.js';
import { addPrimitives, bitsOf } from './primitives.js';

const NEAREST = 9728;
const CLAMP_TO_EDGE = 33071;
const SAMPLER = {
    magFilter: NEAREST,
    minFilter: NEAREST,
    wrapS: CLAMP_TO_EDGE,
    wrapT: CLAMP_TO_EDGE,
};

const TRAITS = {
    padding: 2,
    hasInstances: true,
    weldsPoints: false,
    fileBytes: { plain: 76, unmerged: 90, effect: 102, bare: 6, barePoint: 20 },
};

function addImage(container, { name, bytes }) {
    const bufferView = container.addView(bytes.length, function* (buffer, offset) {
        new Uint8Array(buffer).set(bytes, offset);
        yield 1;
    });
    return { name, mimeType: 'image/png', bufferView };
}

/** A job giving the glTF nodes. Each of `originals` has a mesh, in that order. */
function* describeNodes(nodes, originals) {
    const meshIndexes = new Map(originals.map((node, index) => [node, index]));
    const described = [];
    yield* overItems(nodes, ({ name, origin, placement, original }) =>
        described.push({
            name,
            mesh: meshIndexes.get(original),
            rotation: nodeRotation(original.placement, placement),
            translation: origin,
        }),
    );
    return described;
}

/** A job giving a binary glTF file, with a named node at each object's pivot. */
export function* writeGlb(project, objects, options) {
    const scene = yield* asPart(exportMeshes(project, objects, options, TRAITS), 0, 0.6);
    const { atlas, nodes, warnings } = scene;
    const { materials, images, materialOf } = yield* asPart(glbMaterials(scene), 0.6, 0.85);
    const uvs = bitsOf(yield* asPart(pageUvs(atlas), 0.85, 0.85));
    const container = createContainer();
    const originals = nodes.filter((node) => node.original === node);
    const gltfNodes = yield* asPart(describeNodes(nodes, originals), 0.85, 0.85);
    const layOut = inTurn(originals, (node) => addPrimitives(container, node, uvs, materialOf));
    const primitives = yield* asPart(layOut, 0.85, 0.9);
    const extensionsUsed = [
        ...new Set(materials.flatMap(({ extensions = {} }) => Object.keys(extensions))),
    ];
    const gltf = {
        asset: { version: '2.0', generator: options.generator },
        ...(extensionsUsed.length > 0 && { extensionsUsed }),
        scene: 0,
        scenes: [{ name: options.name, nodes: nodes.map((_, index) => index) }],
        nodes: gltfNodes,
        meshes: originals.map(({ name }, index) => ({ name, primitives: primitives[index] })),
        materials,
        samplers: [SAMPLER],
        textures: images.map((_, source) => ({ sampler: 0, source })),
        images: images.map((image) => addImage(container, image)),
    };
    return { bytes: yield* asPart(container.write(gltf), 0.9, 1), warnings };
}
