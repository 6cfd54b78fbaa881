import { create } from 'zustand';

import { watchColours } from '../../engine/history/colourWatch.js';
import { isLocked } from '../../engine/history/locks.js';
import { createBlockCounter } from '../../engine/project/bounds.js';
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
    // The object that Place builds on. Change it, and the selection, by the functions below.
    activeObjectId: null,
    // Object ids, with the active one among them. Only Select and Cut can leave it empty.
    selection: [],
    foldedLayerIds: [],
    // Grows when a layer or object record changes; read the records from `document.project`.
    treeRevision: 0,
    blockCount: 0,
    undoCursor: 0,
    undoLength: 0,
    // 'saved', 'saving' or 'failed'.
    saveState: 'saved',
};

// What is saved with the project, as its extras.
const REMEMBERED = ['activeObjectId', 'foldedLayerIds'];

export const useEditorStore = create(() => CLOSED);

/** Of the objects with these ids, the best one to build on: Place should not start on a cutter. */
function bestToBuild(project, ids) {
    const firstThat = (test) => ids.find((id) => test(project.objects.get(id)));
    const isEditable = (object) => isShown(project, object) && !isLocked(project, object);
    const isSolid = ({ isCutter }) => !isCutter;
    const id = firstThat((at) => isSolid(at) && isEditable(at)) ?? firstThat(isSolid) ?? ids[0];
    return project.objects.get(id);
}

function choicesFor(project, selection, activeId) {
    const active = selection.includes(activeId)
        ? project.objects.get(activeId)
        : bestToBuild(project, selection);
    return { selection, activeObjectId: active.id, activeLayerId: active.layerId };
}

function choicesInLayer(project, layerId) {
    const { objectOrder = [] } = project.layers.get(layerId) ?? {};
    const object = bestToBuild(project, objectOrder);
    if (object !== undefined) return choicesFor(project, [object.id], object.id);
    return { selection: [], activeObjectId: null, activeLayerId: layerId ?? null };
}

/** Keeps the active and selected things among those that exist. */
function survivingChoices(project, { activeLayerId, activeObjectId, selection }) {
    const exists = (id) => project.objects.has(id);
    const left = selection.every(exists) ? selection : selection.filter(exists);
    if (left.length > 0) return choicesFor(project, left, activeObjectId);
    if (exists(activeObjectId))
        return { activeLayerId: project.objects.get(activeObjectId).layerId };
    if (project.layers.has(activeLayerId)) return choicesInLayer(project, activeLayerId);
    const object = bestToBuild(
        project,
        objectsInOrder(project).map(({ id }) => id),
    );
    return choicesInLayer(project, object?.layerId ?? project.layerOrder[0]);
}

/** The objects that an undo or a redo has brought back. */
function restoredIds({ type, patch }) {
    if (type !== 'undo' && type !== 'redo') return [];
    const absentSide = type === 'undo' ? 'after' : 'before';
    const isRestored = (change) => change.table === 'objects' && change[absentSide] === null;
    return patch.records.filter(isRestored).map(({ id }) => id);
}

const changesTree = ({ before, after }) => !before || !after || after.layerId !== undefined;

function choicesAfter(project, event) {
    if (!(event.patch ?? event).records.some(changesTree)) return null;
    const restored = restoredIds(event);
    const state = useEditorStore.getState();
    return survivingChoices(project, restored.length > 0 ? { selection: restored } : state);
}

/** The objects whose blocks may differ in number after a patch. */
function recountedIds({ records, chunks }) {
    const ids = new Set();
    for (const { objectId, cells, replaced } of chunks) {
        const differs = replaced
            ? replaced.before?.count !== replaced.after?.count
            : cells.length > 0;
        if (differs) ids.add(objectId);
    }
    for (const { id, before, after } of records) if (before === null || after === null) ids.add(id);
    return ids;
}

/** Makes `document` the open project, until the returned function is called. */
export function showDocument(document) {
    const { project, history } = document;
    const countBlocks = createBlockCounter(project);
    const figures = (changedIds) => ({
        blockCount: countBlocks(changedIds),
        undoCursor: history.cursor,
        undoLength: history.patches.length,
    });
    const { activeObjectId, foldedLayerIds = [] } = project.extras;
    useEditorStore.setState({
        ...CLOSED,
        document,
        foldedLayerIds,
        ...figures(project.objects.keys()),
        ...survivingChoices(project, { selection: [activeObjectId] }),
    });

    const stopFollowing = document.subscribe((event) => {
        const { patch, records = patch.records } = event;
        if (!patch && records.length === 0) return;
        useEditorStore.setState(({ treeRevision }) => ({
            ...(patch && figures(recountedIds(patch))),
            ...(records.length > 0 && {
                treeRevision: treeRevision + 1,
                ...choicesAfter(project, event),
            }),
        }));
    });
    const stopRemembering = useEditorStore.subscribe((state, old) => {
        for (const name of REMEMBERED) {
            if (state.document === document && state[name] !== old[name])
                document.setExtra(name, state[name] ?? undefined);
        }
    });
    const stopCounting = watchColours(document);
    return () => {
        stopCounting();
        stopFollowing();
        stopRemembering();
        useEditorStore.setState(CLOSED);
    };
}

/** The active object stays so if it is among them. With none, it is kept for the next tool. */
export function selectObjects(ids) {
    const { document, activeObjectId } = useEditorStore.getState();
    useEditorStore.setState(
        ids.length > 0 ? choicesFor(document.project, ids, activeObjectId) : { selection: ids },
    );
}

/** Makes one object the active one, and the whole selection. */
export function activateObject(id) {
    const { selection } = useEditorStore.getState();
    if (selection.length !== 1 || selection[0] !== id) selectObjects([id]);
}

export function selectActiveObject() {
    const { activeObjectId } = useEditorStore.getState();
    if (activeObjectId !== null) activateObject(activeObjectId);
}

export const activateLayer = (id) =>
    useEditorStore.setState(({ document }) => choicesInLayer(document.project, id));

export const setFolded = (layerId, isFolded) =>
    useEditorStore.setState(({ document, foldedLayerIds }) => {
        const others = foldedLayerIds.filter(
            (id) => id !== layerId && document.project.layers.has(id),
        );
        return { foldedLayerIds: isFolded ? [...others, layerId] : others };
    });

export const togglePopover = (Popover) =>
    useEditorStore.setState(({ popover }) => ({ popover: popover === Popover ? null : Popover }));

export const closePopover = () => useEditorStore.setState({ popover: null });
