import { mendBlocks } from '../../../engine/geometry/mendBlocks.js';
import { createPalette } from '../../../engine/project/palette.js';
import { createLayer, createObject } from '../../../engine/project/project.js';
import { remembered } from '../../../engine/remembered.js';
import { LAYER_FIELDS, OBJECT_FIELDS } from '../../../engine/serialise/validRecords.js';
import { restoreColours } from '../journal.js';

/** A record with a default in place of each field that is lost or makes no sense. */
function mendRecord(record, defaults, fields) {
    const valid = Object.entries(record ?? {}).filter(
        ([name, value]) => Object.hasOwn(fields, name) && fields[name](value),
    );
    return { ...defaults, ...Object.fromEntries(valid), id: defaults.id };
}

/** Each of the `members` once: those that `order` lists in that order, then the rest. */
function mendOrder(order, members) {
    const known = new Set(members);
    return [...new Set([...order.filter((id) => known.has(id)), ...members])];
}

function mendObjects({ objects, layers, volumes }, deleted, name) {
    const layerOf = new Map();
    layers.forEach(({ objectOrder }, id) => objectOrder.forEach((at) => layerOf.set(at, id)));
    for (const [id, { chunks }] of volumes) {
        if (objects.has(id)) continue;
        if (deleted.has(id) || chunks.size === 0) volumes.delete(id);
        else objects.set(id, null);
    }
    const spareLayerId = createLayer(name).id;
    let renamed = 0;
    objects.forEach((record, id) => {
        const ownName = OBJECT_FIELDS.name(record?.name) ? record.name : `${name} ${++renamed}`;
        const defaults = createObject(ownName, layerOf.get(id) ?? spareLayerId, { id });
        const object = mendRecord(record, defaults, OBJECT_FIELDS);
        const cutTargets = object.cutTargets.filter((at) => at !== id && objects.has(at));
        objects.set(id, { ...object, cutTargets });
    });
    return renamed;
}

/** Gives all blocks an object and every object a layer. Gives how many had lost their record. */
export function mendTree(project, deleted, name) {
    const { layers, objects } = project;
    layers.forEach((record, id) =>
        layers.set(id, mendRecord(record, createLayer(name, { id }), LAYER_FIELDS)),
    );
    const renamed = mendObjects(project, deleted, name);
    if (objects.size === 0) {
        const object = createObject(name, [...layers.keys()][0] ?? createLayer(name).id);
        objects.set(object.id, object);
    }
    const members = new Map([...layers.keys()].map((id) => [id, []]));
    objects.forEach(({ layerId }, id) => remembered(members, layerId, () => []).push(id));
    members.forEach((ids, id) => {
        const layer = layers.get(id) ?? createLayer(name, { id });
        layers.set(id, { ...layer, objectOrder: mendOrder(layer.objectOrder, ids) });
    });
    project.layerOrder = mendOrder(project.layerOrder, [...layers.keys()]);
    return renamed;
}

function* mendPalette(project) {
    let highest = 0;
    const see = (index) => (highest = Math.max(highest, index));
    const seen = new Set();
    for (const { chunks } of project.volumes.values()) {
        for (const { table, tiles } of chunks.values()) {
            for (const indexes of [table, ...tiles.values()]) {
                if (seen.has(indexes)) continue;
                seen.add(indexes);
                indexes.forEach(see);
                yield 0;
            }
        }
    }
    // Made anew, since lost entries were filled in behind the back of its look-up table.
    const { entries } = project.palette;
    project.palette = createPalette();
    restoreColours(project.palette, { from: 0, entries });
    restoreColours(project.palette, { from: highest + 1, entries: [] });
}

/** A job that makes a salvaged project consistent, and gives how many objects had lost their record. */
export function* mendProject(project, deleted, name) {
    const renamed = mendTree(project, deleted, name);
    yield* mendBlocks([...project.volumes.values()]);
    yield* mendPalette(project);
    return renamed;
}
