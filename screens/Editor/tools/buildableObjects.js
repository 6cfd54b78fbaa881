import { useEditorStore } from '../../../data/store/editorStore.js';
import { shownObjects } from '../../../engine/project/project.js';

/** What Place and Erase can touch: they pass through a cutter unless it is the active object. */
export function buildableObjects(project) {
    const { activeObjectId } = useEditorStore.getState();
    return shownObjects(project).filter(({ id, isCutter }) => !isCutter || id === activeObjectId);
}
