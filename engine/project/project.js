import { createPalette } from './palette.js';
import { createVolume } from './volume.js';

export const NAME_LIMIT = 60;
export const DEFAULT_VOXEL_SIZE_M = 0.1;

export const createId = () =>
    Date.now().toString(36) + Math.random().toString(36).slice(2, 10).padEnd(8, '0');

// Layer and object records, and `layerOrder`, are plain data. An edit replaces them whole and
// never changes one in place, so comparing identity tells what changed.

export function createProject(name) {
    const now = Date.now();
    return {
        id: createId(),
        name,
        createdAt: now,
        updatedAt: now,
        voxelSizeM: DEFAULT_VOXEL_SIZE_M,
        // Top layer first.
        layerOrder: [],
        layers: new Map(),
        objects: new Map(),
        // By object id. A deleted object's volume stays here while undo can bring it back.
        volumes: new Map(),
        palette: createPalette(),
        // Grows with every change, finished or not.
        revision: 0,
        // The same for layer and object records alone.
        recordRevision: 0,
    };
}

/** An effect is `{ id, type: 'bevel' | 'roughen', enabled, params }`. */
export const createLayer = (name, fields) => ({
    id: createId(),
    name,
    visible: true,
    locked: false,
    effects: [],
    objectOrder: [],
    ...fields,
});

export const createObject = (name, layerId, fields) => ({
    id: createId(),
    layerId,
    name,
    visible: true,
    locked: false,
    position: [0, 0, 0],
    rotation: [0, 0, 0],
    scale: 1,
    isCutter: false,
    cutTargets: [],
    ...fields,
});

/** Adds a bottom layer with its objects, and no undo step, to a project that is not yet open. */
export function seedLayer(project, layer, objects) {
    project.layerOrder = [...project.layerOrder, layer.id];
    project.layers.set(layer.id, { ...layer, objectOrder: objects.map(({ id }) => id) });
    for (const object of objects) project.objects.set(object.id, object);
    project.recordRevision++;
}

export function createStarterProject(name, layerName, objectName) {
    const project = createProject(name);
    const layer = createLayer(layerName);
    seedLayer(project, layer, [createObject(objectName, layer.id)]);
    return project;
}

export function volumeOf(project, objectId) {
    if (!project.volumes.has(objectId)) project.volumes.set(objectId, createVolume());
    return project.volumes.get(objectId);
}

export const objectsInOrder = (project) =>
    project.layerOrder.flatMap((layerId) =>
        project.layers.get(layerId).objectOrder.map((id) => project.objects.get(id)),
    );

export const isShown = (project, object) =>
    object.visible && project.layers.get(object.layerId).visible;

/** A cutter is only a wireframe: it is not painted, pushed or rendered. */
export const isShownSolid = (project, object) => !object.isCutter && isShown(project, object);

export const shownSolids = (project) =>
    objectsInOrder(project).filter((object) => isShownSolid(project, object));

export const shownObjects = (project) =>
    objectsInOrder(project).filter((object) => isShown(project, object));
