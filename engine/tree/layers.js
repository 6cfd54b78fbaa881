import { refuseIfLocked } from '../history/locks.js';
import { createLayer } from '../project/project.js';
import { checkedName } from './names.js';
import { deleteObjects } from './objects.js';
import { shifted, without } from './order.js';
import { changeLayer } from './records.js';

/** Adds an empty layer on top and gives its id. */
export function addLayer(edit, name) {
    const layer = createLayer(checkedName(name));
    edit.setLayer(layer.id, layer);
    edit.setLayerOrder([layer.id, ...edit.project.layerOrder]);
    return layer.id;
}

export const renameLayer = (edit, id, name) => changeLayer(edit, id, { name: checkedName(name) });

/** Moves a layer `steps` down the list, or up if negative. */
export function reorderLayer(edit, id, steps) {
    refuseIfLocked(edit.project.layers.get(id));
    edit.setLayerOrder(shifted(edit.project.layerOrder, id, steps));
}

/** A job that deletes a layer with its objects. A lock on any of them refuses it. */
export function* deleteLayer(edit, id) {
    yield* deleteObjects(edit, edit.project.layers.get(id).objectOrder);
    edit.setLayer(id, null);
    edit.setLayerOrder(without(edit.project.layerOrder, id));
}
