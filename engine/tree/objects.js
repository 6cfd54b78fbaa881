import { checkObjectLock } from '../history/locks.js';
import { overItems, runToEnd } from '../jobs.js';
import { createObject } from '../project/project.js';
import { checkedName } from './names.js';
import { shifted, without } from './order.js';
import { changeLayer, changeObject } from './records.js';

export function changeOrder(edit, layerId, change) {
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

/** A job that deletes objects and every cut link to them. */
export function* deleteObjects(edit, ids) {
    const { objects } = edit.project;
    const layerIds = new Set();
    function discard(id) {
        layerIds.add(objects.get(id).layerId);
        edit.setObject(id, null);
    }
    yield* overItems(ids, discard);
    const isLeft = (id) => objects.has(id);
    objects.forEach(({ id, cutTargets }) => {
        if (cutTargets.every(isLeft)) return;
        changeObject(edit, id, { cutTargets: cutTargets.filter(isLeft) }, { ignoresLock: true });
    });
    for (const layerId of layerIds) changeOrder(edit, layerId, (order) => order.filter(isLeft));
}

export const deleteObject = (edit, id) => runToEnd(deleteObjects(edit, [id]));
