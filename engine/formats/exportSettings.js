import { DEFAULT_VOXEL_SIZE_M, isShown, objectsInOrder, volumeOf } from '../project/project.js';

export const SCOPES = {
    project: () => true,
    visible: (object, project) => isShown(project, object),
    selection: (object, project, selected) => selected.has(object.id) && isShown(project, object),
};

export const UP_AXES = ['y', 'z'];

export const VOXEL_SIZE_RANGE = { least: 0.0001, most: 1000 };

export const EXPORT_DEFAULTS = {
    format: 'glb',
    scope: 'project',
    voxelSizeM: DEFAULT_VOXEL_SIZE_M,
    upAxis: 'y',
};

export const isVoxelSize = (metres) =>
    Number.isFinite(metres) && metres >= VOXEL_SIZE_RANGE.least && metres <= VOXEL_SIZE_RANGE.most;

function hasBlocks(project, { id }) {
    for (const { count } of volumeOf(project, id).chunks.values()) if (count > 0) return true;
    return false;
}

/** The objects that a scope exports. `selection` is a list of object ids. Cutters are never in it. */
export function scopedObjects(project, scope, selection = []) {
    const selected = new Set(selection);
    return objectsInOrder(project).filter(
        (object) =>
            !object.isCutter &&
            SCOPES[scope](object, project, selected) &&
            hasBlocks(project, object),
    );
}
