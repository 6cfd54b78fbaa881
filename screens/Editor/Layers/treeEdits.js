import { useEditorStore } from '../../../data/store/editorStore.js';
import { attempt } from '../../../data/store/toastStore.js';

/** Runs an engine/tree command, with the arguments after its edit, as one undo step. */
export const runTreeEdit = (command, ...args) =>
    useEditorStore.getState().document.run('tree', (edit) => command(edit, ...args));

/** The same, with a refusal shown as a toast. */
export const tryTreeEdit = (command, ...args) => attempt(() => runTreeEdit(command, ...args));

/** For text that is committed as its field goes away, perhaps because its record has gone. */
export function runOnRecord(command, id, ...args) {
    const project = useEditorStore.getState().document?.project;
    if (project?.objects.has(id) || project?.layers.has(id)) runTreeEdit(command, id, ...args);
}
