import { asPart, inTurn } from '../../jobs.js';
import { pageUvs } from '../mesh/atlasImage.js';
import { exportMeshes } from '../mesh/exportMesh.js';
import { createContainer } from './container.js';
import { glbMaterials } from './materials.js';
import { addPrimitive } from './primitives.js';

const NEAREST = 9728;
const CLAMP_TO_EDGE = 33071;
const SAMPLER = {
    magFilter: NEAREST,
    minFilter: NEAREST,
    wrapS: CLAMP_TO_EDGE,
    wrapT: CLAMP_TO_EDGE,
};

function addImage(container, { name, bytes }) {
    const bufferView = container.addView(bytes.length, function* (buffer, offset) {
        new Uint8Array(buffer).set(bytes, offset);
        yield 1;
    });
    return { name, mimeType: 'image/png', bufferView };
}

/** A job giving a binary glTF file, with a named node for each object. */
export function* writeGlb(project, objects, options) {
    const { atlas, meshes } = yield* asPart(exportMeshes(project, objects, options), 0, 0.65);
    const { materials, images } = yield* asPart(glbMaterials(atlas), 0.65, 0.85);
    const uvs = yield* asPart(pageUvs(atlas), 0.85, 0.85);
    const container = createContainer();
    const layOut = (mesh) =>
        inTurn(mesh.submeshes, (submesh) => addPrimitive(container, mesh, submesh, uvs));
    const primitives = yield* asPart(inTurn(meshes, layOut), 0.85, 0.88);
    const extensionsUsed = [
        ...new Set(materials.flatMap(({ extensions = {} }) => Object.keys(extensions))),
    ];
    const gltf = {
        asset: { version: '2.0', generator: options.generator },
        ...(extensionsUsed.length > 0 && { extensionsUsed }),
        scene: 0,
        scenes: [{ name: options.name, nodes: meshes.map((_, index) => index) }],
        nodes: meshes.map(({ name, origin }, mesh) => ({ name, mesh, translation: origin })),
        meshes: meshes.map(({ name }, index) => ({ name, primitives: primitives[index] })),
        materials,
        samplers: [SAMPLER],
        textures: images.map((_, source) => ({ sampler: 0, source })),
        images: images.map((image) => addImage(container, image)),
    };
    return { bytes: yield* asPart(container.write(gltf), 0.88, 1), warnings: [] };
}
