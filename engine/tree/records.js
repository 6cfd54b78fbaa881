// Replace some fields of a record. Hiding and locking need no more than this.

export const changeLayer = (edit, id, fields) =>
    edit.setLayer(id, { ...edit.project.layers.get(id), ...fields });

export const changeObject = (edit, id, fields, options) =>
    edit.setObject(id, { ...edit.project.objects.get(id), ...fields }, options);
