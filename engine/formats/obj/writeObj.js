import { strToU8 } from 'fflate';

import { asPart } from '../../jobs.js';
import { safeName } from '../fileName.js';
import { exportMeshes } from '../mesh/exportMesh.js';
import { writeMaterials } from './mtl.js';
import { writeGeometry } from './objText.js';
import { createZip } from './zip.js';

const TRAITS = {
    // An OBJ cannot turn mipmaps off. With this padding a cell is 32 pixels, so a tile meets no
    // other until it is under a pixel across.
    padding: 8,
    hasInstances: false,
    weldsPoints: true,
    // The zip is held twice while its parts are joined.
    fileBytes: { plain: 70, unmerged: 90, effect: 100, bare: 38, barePoint: 24 },
};

/** An OBJ has no pivots, but a lone object can have its own at the file's origin. */
export const standsOnPivot = (objects, scope) =>
    scope === 'selection' && objects.length === 1 && objects[0].pivot !== undefined;

/** A job giving a zip of an OBJ file, its MTL and their PNG images. */
export function* writeObj(project, objects, options) {
    const scene = yield* asPart(exportMeshes(project, objects, options, TRAITS), 0, 0.45);
    if (standsOnPivot(objects, options.scope)) scene.nodes[0].origin = scene.nodes[0].fromPivot;
    const stem = safeName(options.name);
    const heading = `# ${options.generator}\n`;
    const zip = createZip();

    const obj = zip.openObj(`${stem}.obj`);
    obj.write(`${heading}# Metres, ${options.upAxis.toUpperCase()} up\nmtllib ${stem}.mtl\n`);
    yield* asPart(writeGeometry(obj, scene), 0.45, 0.8);
    obj.end();

    const materials = yield* asPart(writeMaterials(zip, scene, stem), 0.8, 0.98);
    yield* asPart(zip.add(`${stem}.mtl`, strToU8(`${heading}\n${materials}`), 1), 0.98, 0.98);
    return { bytes: yield* asPart(zip.finish(), 0.98, 1), warnings: scene.warnings };
}
