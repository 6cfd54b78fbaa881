import { Refusal } from '../Refusal.js';
import { EXPORT_DEFAULTS, isVoxelSize, scopedObjects, VOXEL_SIZE_RANGE } from './exportSettings.js';
import { fileName } from './fileName.js';
import { formatById } from './index.js';

/**
 * A job giving a file, `{ name, mimeType, bytes, warnings }`. `settings` holds the app's `version`,
 * the `selection` of object ids if that is the scope, and any of EXPORT_DEFAULTS to change.
 */
export function* exportProject(project, settings) {
    const { format, scope, selection, version, ...units } = { ...EXPORT_DEFAULTS, ...settings };
    const { extension, mimeType, holds, write } = formatById(format);
    if (holds === 'mesh' && !isVoxelSize(units.voxelSizeM)) {
        throw new Refusal('exporting.voxelSizeRange', VOXEL_SIZE_RANGE);
    }
    const objects = scopedObjects(project, scope, selection);
    if (objects.length === 0 && holds !== 'project') {
        throw new Refusal(`exporting.emptyScope.${scope}`);
    }
    const options = {
        ...units,
        scope,
        name: project.name,
        generator: `Voxel 3D Model Editor ${version}`,
    };
    const result = yield* write(project, objects, options);
    return { name: fileName(project.name, extension), mimeType, ...result };
}
