import { Refusal } from '../Refusal.js';
import {
    EXPORT_DEFAULTS,
    FORMATS,
    isVoxelSize,
    scopedObjects,
    VOXEL_SIZE_RANGE,
} from './exportSettings.js';
import { fileName } from './fileName.js';

/** `exportProject` for a caller that loads only the writers that it needs. They are by format. */
export function* exportWith(writers, project, settings) {
    const { format, scope, selection, ...options } = { ...EXPORT_DEFAULTS, ...settings };
    const { extension, mimeType, isMesh } = FORMATS[format];
    if (isMesh && !isVoxelSize(options.voxelSizeM)) {
        throw new Refusal('exporting.voxelSizeRange', VOXEL_SIZE_RANGE);
    }
    const objects = scopedObjects(project, scope, selection);
    if (objects.length === 0) throw new Refusal(`exporting.emptyScope.${scope}`);
    const result = yield* writers[format](project, objects, { ...options, name: project.name });
    return { name: fileName(project.name, extension), mimeType, ...result };
}
