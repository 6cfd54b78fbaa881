import { asPart } from '../../jobs.js';
import { safeName } from '../fileName.js';
import { exportMeshes } from '../mesh/exportMesh.js';
import { writeMaterials } from './mtl.js';
import { writeGeometry } from './objText.js';
import { createZip } from './zip.js';

/** A job giving a zip of an OBJ file, its MTL and their PNG images. */
export function* writeObj(project, objects, options) {
    const { atlas, meshes } = yield* asPart(exportMeshes(project, objects, options), 0, 0.3);
    const stem = safeName(options.name);
    const heading = `# ${options.generator}\n`;
    const zip = createZip();

    const obj = zip.openText(`${stem}.obj`);
    obj.write(`${heading}# Metres, ${options.upAxis.toUpperCase()} up\nmtllib ${stem}.mtl\n`);
    yield* asPart(writeGeometry(obj, atlas, meshes), 0.3, 0.85);
    obj.end();

    const materials = yield* asPart(writeMaterials(zip, atlas, stem), 0.85, 1);
    const mtl = zip.openText(`${stem}.mtl`);
    mtl.write(`${heading}\n${materials}`);
    mtl.end();
    return { bytes: zip.finish(), warnings: [] };
}
