import { create } from 'zustand';

import { isLocked } from '../../engine/history/locks.js';
import { blockCount } from '../../engine/project/bounds.js';
import { isShown, objectsInOrder } from '../../engine/project/project.js';

const CLOSED = {
    // The open project; see engine/history/document.js. Blocks and texels stay inside it.
    document: null,
    // The descriptor of the tool in hand, or null for the rail's first.
    tool: null,
    // The tool that a phone returns to from one that takes over its rail.
    toolBefore: null,
    // The component that is open over the options bar, or null.
    popover: null,
    activeLayerId: null,
    activeObjectId: null,
    // Object ids.
    selection: [],
    // Grows when a layer or object record changes; read the records from `document.project`.
    treeRevision: 0,
    blockCount: 0,
    undoCursor: 0,
    undoLength: 0,
    // 'saved', 'saving' or 'failed'.
    saveState: 'saved',
};

export const useEditorStore = create(() => CLOSED);

/** Keeps the active and selected things among those that exist. */
function survivingChoices(project, { activeLayerId, activeObjectId, selection }) {
    const object =
        project.objects.get(activeObjectId) ??
        (project.layers.has(activeLayerId)
            ? project.objects.get(project.layers.get(activeLayerId).objectOrder[0])
            : firstEditable(project));
    const keptLayerId = project.layers.has(activeLayerId) ? activeLayerId : project.layerOrder[0];
    return {
        activeObjectId: object?.id ?? null,
        activeLayerId: object?.layerId ?? keptLayerId ?? null,
        selection: selection.filter((id) => project.objects.has(id)),
    };
}

function firstEditable(project) {
    const objects = objectsInOrder(project);
    const isEditable = (object) => isShown(project, object) && !isLocked(project, object);
    return objects.find(isEditable) ?? objects[0];
}

function syncStore({ project, history }, treeChanged) {
    useEditorStore.setState((state) => ({
        blockCount: blockCount(project),
        undoCursor: history.cursor,
        undoLength: history.patches.length,
        ...(treeChanged && {
            treeRevision: state.treeRevision + 1,
            ...survivingChoices(project, state),
        }),
    }));
}

/** Makes `document` the open project, until the returned function is called. */
export function showDocument(document) {
    useEditorStore.setState({ ...CLOSED, document });
    syncStore(document, true);
    const unsubscribe = document.subscribe(({ patch, records = patch.records }) => {
        if (patch || records.length > 0) syncStore(document, records.length > 0);
    });
    return () => {
        unsubscribe();
        useEditorStore.setState(CLOSED);
    };
}

export function activateObject(id) {
    const { layerId } = useEditorStore.getState().document.project.objects.get(id);
    useEditorStore.setState({ activeObjectId: id, activeLayerId: layerId });
}

export function activateLayer(id) {
    const { objectOrder } = useEditorStore.getState().document.project.layers.get(id);
    useEditorStore.setState({ activeObjectId: objectOrder[0] ?? null, activeLayerId: id });
}

export const togglePopover = (Popover) =>
    useEditorStore.setState(({ popover }) => ({ popover: popover === Popover ? null : Popover }));

export const closePopover = () => useEditorStore.setState({ popover: null });
