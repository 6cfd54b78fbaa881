import { Refusal } from '../Refusal.js';
import {
    emptyScope,
    EXPORT_DEFAULTS,
    FORMATS,
    isVoxelSize,
    scopedObjects,
    VOXEL_SIZE_RANGE,
} from './exportSettings.js';
import { fileName } from './fileName.js';
import { writeGlb } from './glb/writeGlb.js';
import { writeObj } from './obj/writeObj.js';
import { writeSchem } from './schem/writeSchem.js';
import { writeVox } from './vox/writeVox.js';

const WRITERS = { glb: writeGlb, obj: writeObj, vox: writeVox, schem: writeSchem };

/**
 * A job giving a file, `{ name, mimeType, bytes, warnings }`. `settings` holds the app's `version`,
 * the `selection` of object ids if that is the scope, and any of EXPORT_DEFAULTS to change.
 */
export function* exportProject(project, settings) {
    const { format, scope, selection, ...options } = { ...EXPORT_DEFAULTS, ...settings };
    const { extension, mimeType, isMesh } = FORMATS[format];
    if (isMesh && !isVoxelSize(options.voxelSizeM)) {
        throw new Refusal('exporting.voxelSizeRange', VOXEL_SIZE_RANGE);
    }
    const objects = scopedObjects(project, scope, selection);
    if (objects.length === 0) throw emptyScope(scope);
    const result = yield* WRITERS[format](project, objects, { ...options, name: project.name });
    return { name: fileName(project.name, extension), mimeType, ...result };
}
