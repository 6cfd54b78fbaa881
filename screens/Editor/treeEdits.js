import { i18n } from '../../constants/index.js';
import { useEditorStore } from '../../data/store/editorStore.js';
import { attempt } from '../../data/store/toastStore.js';
import { addLayer } from '../../engine/tree/layers.js';
import { unusedName } from '../../engine/tree/names.js';
import { addObject } from '../../engine/tree/objects.js';

/** Runs an engine/tree command, with the arguments after its edit, as one undo step. */
const runTreeEdit = (command, ...args) =>
    useEditorStore.getState().document.run('tree', (edit) => command(edit, ...args));

/** The same, with a refusal shown as a toast. */
export const tryTreeEdit = (command, ...args) => attempt(() => runTreeEdit(command, ...args));

/** For text that is committed as its field goes away, perhaps because its record has gone. */
export function runOnRecord(command, id, ...args) {
    const project = useEditorStore.getState().document?.project;
    if (project?.objects.has(id) || project?.layers.has(id)) runTreeEdit(command, id, ...args);
}

const nextName = (table, code) => unusedName(table, (number) => i18n.t(code, { number }));

export const nextObjectName = (project) => nextName(project.objects, 'layers.objectName');

export const addNumberedLayer = (edit) =>
    addLayer(edit, nextName(edit.project.layers, 'layers.layerName'));

/** Adds an object to a layer, or for null to a new one, and gives its id. */
export const addNumberedObject = (edit, layerId) =>
    addObject(edit, layerId ?? addNumberedLayer(edit), nextObjectName(edit.project));
