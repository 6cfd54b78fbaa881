import { checkObjectLock } from '../history/locks.js';
import { createObject } from '../project/project.js';
import { checkedName } from './names.js';
import { shifted, without } from './order.js';
import { changeLayer, changeObject } from './records.js';

function changeOrder(edit, layerId, change) {
    const objectOrder = change(edit.project.layers.get(layerId).objectOrder);
    changeLayer(edit, layerId, { objectOrder });
}

/** Adds an empty object at the top of a layer and gives its id. */
export function addObject(edit, layerId, name) {
    const object = createObject(checkedName(name), layerId);
    edit.setObject(object.id, object);
    changeOrder(edit, layerId, (order) => [object.id, ...order]);
    return object.id;
}

export const renameObject = (edit, id, name) => changeObject(edit, id, { name: checkedName(name) });

/** Moves an object `steps` down its layer's list, or up if negative. */
export function reorderObject(edit, id, steps) {
    checkObjectLock(edit.project, edit.project.objects.get(id));
    changeOrder(edit, edit.project.objects.get(id).layerId, (order) => shifted(order, id, steps));
}

export function moveObjectToLayer(edit, id, layerId) {
    const oldLayerId = edit.project.objects.get(id).layerId;
    if (layerId === oldLayerId) return;
    changeObject(edit, id, { layerId });
    changeOrder(edit, oldLayerId, (order) => without(order, id));
    changeOrder(edit, layerId, (order) => [id, ...order]);
}

/** Deletes these objects' records and every cut link to them. Their layer's list is the caller's. */
export function discardObjects(edit, ids) {
    for (const id of ids) edit.setObject(id, null);
    const { objects } = edit.project;
    for (const { id, cutTargets } of objects.values()) {
        const kept = cutTargets.filter((targetId) => objects.has(targetId));
        if (kept.length < cutTargets.length) {
            changeObject(edit, id, { cutTargets: kept }, { ignoresLock: true });
        }
    }
}

export function deleteObject(edit, id) {
    const { layerId } = edit.project.objects.get(id);
    discardObjects(edit, [id]);
    changeOrder(edit, layerId, (order) => without(order, id));
}
