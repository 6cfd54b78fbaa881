import { create } from 'zustand';

import { isInView } from '../../engine/project/project.js';
import { activateObject, selectObjects, useEditorStore } from './editorStore.js';

/** The kind of the steps that act on selected blocks. */
export const BLOCKS_STEP = 'blocks';

const MOST_REMEMBERED = 16;

/** The Select tool's settings, and what it holds beside the editor store's selected objects. */
export const useSelectStore = create(() => ({
    mode: null,
    // What a tap or a box does to the selection: 'replace', 'add' or 'take'.
    combine: 'replace',
    // Whether a tap takes the blocks of one colour, rather than a joined part.
    byColour: false,
    // A BlockSelection (engine/blocks/blockSelection.js), or null. After Duplicate it also has
    // `copiedFrom`, the middle of its original's base.
    blocks: null,
    // The last duplicated objects, `{ ids, copiedFrom }`.
    lastCopy: null,
    // How far a drag has taken the selection, in the world, while its box has yet to follow.
    shift: null,
    // How many parts of the screen give the selected objects their yellow boxes.
    outlines: 0,
}));

/** Selects objects in place of the others, adds them or takes them away, as `combine` says. */
export function combineObjects(ids, combine = useSelectStore.getState().combine) {
    const given = new Set(ids);
    const { selection } = useEditorStore.getState();
    const others = combine === 'replace' ? [] : selection.filter((id) => !given.has(id));
    selectObjects(combine === 'take' ? others : [...others, ...ids]);
}

/** For a tap on an object or on its row. While adding, a second tap drops it again. */
export function tapObject(id) {
    const { combine } = useSelectStore.getState();
    const drops = combine === 'add' && useEditorStore.getState().selection.includes(id);
    combineObjects([id], drops ? 'take' : combine);
}

// Only while they are followed can selected blocks be kept true.
let areBlocksFollowed = false;

/** A long job may end after Blocks has been left, and its selection is then dropped. */
export function setBlocks(blocks) {
    if (!areBlocksFollowed) return;
    useSelectStore.setState({ blocks });
    if (blocks !== null) activateObject(blocks.objectId);
}

/**
 * Keeps the selected blocks true to the document until the returned function is called: undo and
 * redo take them along, and any other change to blocks or to the active object drops them.
 */
export function followBlockSteps(document) {
    const { project } = document;
    let [earlier, later] = [[], []];
    areBlocksFollowed = true;

    function isReachable(blocks) {
        const object = project.objects.get(blocks?.objectId);
        return object !== undefined && isInView(project, object);
    }

    function afterStep(type, patch, blocks) {
        if (type === 'edit') later = [];
        if (patch.kind !== BLOCKS_STEP) {
            if (patch.chunks.length === 0) return blocks;
            [earlier, later] = [[], []];
            return null;
        }
        if (type === 'undo') {
            later.push(blocks);
            return earlier.pop();
        }
        earlier = [...earlier, blocks].slice(-MOST_REMEMBERED);
        // The command that made a new step then sets its own.
        return later.pop();
    }

    const stopFollowing = document.subscribe(({ type, patch }) => {
        if (type === 'draft' || type === 'cancel') return;
        const { blocks } = useSelectStore.getState();
        const next = afterStep(type, patch, blocks);
        const wanted = isReachable(next) ? next : null;
        if (wanted !== blocks) setBlocks(wanted);
    });
    const stopWatching = useEditorStore.subscribe(({ activeObjectId }) => {
        const { blocks } = useSelectStore.getState();
        if (blocks !== null && blocks.objectId !== activeObjectId) setBlocks(null);
    });
    return () => {
        stopFollowing();
        stopWatching();
        setBlocks(null);
        areBlocksFollowed = false;
    };
}
