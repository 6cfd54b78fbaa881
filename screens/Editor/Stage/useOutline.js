import { useEffect } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { worldBounds } from '../../../engine/project/bounds.js';
import { boxLines } from '../tools/highlight.js';
import { shownSelection } from '../tools/select/gesture.js';

/** Draws a box round each of the objects, in the overlay's `look`, and follows their edits. */
export function useOutline({ scene, document: { project } }, ids, look) {
    const treeRevision = useEditorStore((state) => state.treeRevision);
    const undoCursor = useEditorStore((state) => state.undoCursor);
    const blockCount = useEditorStore((state) => state.blockCount);
    useEffect(() => {
        const lines = shownSelection(project, ids)
            .map((object) => worldBounds(project, [object]))
            .flatMap((box) => (box === null ? [] : boxLines(box)));
        scene.setOverlay('outline', { lines, ...look });
        return () => scene.setOverlay('outline', null);
    }, [scene, project, ids, look, treeRevision, undoCursor, blockCount]);
}
