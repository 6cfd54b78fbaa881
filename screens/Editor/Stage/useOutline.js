import { useCallback, useEffect, useId } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { useViewStore } from '../../../data/store/viewStore.js';
import { overItems } from '../../../engine/jobs.js';
import { worldBounds, worldBox } from '../../../engine/project/bounds.js';
import { objectsInView } from '../../../engine/project/project.js';
import { useJobResult } from '../../../hooks/useJobResult.js';
import { boxLines, shiftPoints } from '../tools/highlight.js';

/** More objects than this have one box round them all. */
const MOST_BOXES = 256;

function* boxesOf(project, ids) {
    const objects = objectsInView(project, ids);
    yield* overItems(objects, (object) => worldBox(project, object));
    const all = worldBounds(project, objects);
    const each = objects.length > MOST_BOXES ? [all] : objects.map((at) => worldBox(project, at));
    return { all, each: each.filter((box) => box !== null) };
}

/** The boxes round `each` of these objects that is in view, and round them `all`; at first null. */
export function useBoxes({ document: { project } }, ids) {
    const solo = useViewStore((state) => state.solo);
    const version = useEditorStore(({ treeRevision, undoCursor, blockCount, activeObjectId }) =>
        [treeRevision, undoCursor, blockCount, solo && activeObjectId].join(),
    );
    return useJobResult(
        useCallback(() => version && boxesOf(project, ids), [project, ids, version]),
    );
}

/** Draws a box round each of the objects, in the overlay's `look`, and follows their edits. */
export function useOutline(stage, ids, look, shift = null) {
    const { scene } = stage;
    const name = useId();
    const boxes = useBoxes(stage, ids);
    useEffect(() => {
        const lines = shiftPoints(boxes?.each.flatMap(boxLines) ?? [], shift);
        scene.setOverlay(name, { lines, ...look });
        return () => scene.setOverlay(name, null);
    }, [scene, name, boxes, look, shift]);
}
