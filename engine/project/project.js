import { createPalette } from './palette.js';
import { createVolume } from './volume.js';

export const NAME_LIMIT = 60;
export const DEFAULT_VOXEL_SIZE_M = 0.1;

export const createId = () =>
    Date.now().toString(36) + Math.random().toString(36).slice(2, 10).padEnd(8, '0');

/**
 * The records, which are layers, objects and `layerOrder`, are immutable: an edit replaces them,
 * so comparing identity tells what changed.
 *
 * @typedef {object} Project
 * @property {string[]} layerOrder - Top layer first.
 * @property {Map<string, Layer>} layers
 * @property {Map<string, VoxelObject>} objects
 * @property {Map<string, import('./volume.js').Volume>} volumes - By object id. A deleted
 *   object's volume stays while undo can bring it back.
 * @property {?string} soloId - The one object that the Editor shows and touches. It is never stored.
 * @property {number} revision - Grows with every change, finished or not.
 * @property {number} recordRevision - The same, for records alone.
 */

/**
 * @typedef {object} Layer
 * @property {string} id
 * @property {string} name
 * @property {boolean} visible
 * @property {boolean} locked
 * @property {{ id: string, type: string, enabled: boolean, params: object }[]} effects
 * @property {string[]} objectOrder - Top object first.
 */

/**
 * @typedef {object} VoxelObject
 * @property {string} id
 * @property {string} layerId
 * @property {string} name
 * @property {boolean} visible
 * @property {boolean} locked
 * @property {number[]} position - Where the origin of its own coordinates is in the world.
 * @property {number[]} rotation - Quarter turns about x, then y, then z.
 * @property {number} scale
 * @property {string} [pivot] - See pivot.js.
 * @property {boolean} isCutter
 * @property {string[]} cutTargets
 */

export function createProject(name) {
    const now = Date.now();
    return {
        id: createId(),
        name,
        createdAt: now,
        updatedAt: now,
        voxelSizeM: DEFAULT_VOXEL_SIZE_M,
        layerOrder: [],
        layers: new Map(),
        objects: new Map(),
        volumes: new Map(),
        palette: createPalette(),
        extras: {},
        soloId: null,
        revision: 0,
        recordRevision: 0,
    };
}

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
    pivot: 'base',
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

/** Shown, and not left out by Solo: what a tool can touch. */
export const isInView = (project, object) =>
    isShown(project, object) && (project.soloId === null || project.soloId === object.id);

/** Those of the objects with these ids that exist and are in view. */
export const objectsInView = (project, ids) =>
    ids
        .map((id) => project.objects.get(id))
        .filter((object) => object && isInView(project, object));

/** A cutter is only a wireframe: it is not painted, pushed or rendered. */
export const isShownSolid = (project, object) => !object.isCutter && isInView(project, object);

export const shownSolids = (project) =>
    objectsInOrder(project).filter((object) => isShownSolid(project, object));

export const shownObjects = (project) =>
    objectsInOrder(project).filter((object) => isInView(project, object));

/** What a thumbnail or a render shows, whatever Solo says. */
export const renderedObjects = (project) =>
    objectsInOrder(project).filter((object) => !object.isCutter && isShown(project, object));
