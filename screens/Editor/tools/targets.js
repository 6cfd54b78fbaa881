import { useEditorStore } from '../../../data/store/editorStore.js';
import { shownObjects } from '../../../engine/project/project.js';

// Which objects each tool can touch. A cutter is only a wireframe, so most tools pass through it.

export const solidObjects = (project) => shownObjects(project).filter(({ isCutter }) => !isCutter);

export function buildableObjects(project) {
    const { activeObjectId } = useEditorStore.getState();
    return shownObjects(project).filter(({ id, isCutter }) => !isCutter || id === activeObjectId);
}
