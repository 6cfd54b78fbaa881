import { useEffect } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { boxCentre, worldBounds } from '../../../engine/project/bounds.js';
import { boxLines, YELLOW } from '../tools/highlight.js';
import { shownSelection } from '../tools/select.js';
import GizmoArm from './GizmoArm.js';

/** A yellow box round each selected object, and the gizmo that moves them. */
export default function Selection({ stage, movable }) {
    const { selection, treeRevision, undoCursor } = useEditorStore();
    const {
        scene,
        document: { project },
    } = stage;

    useEffect(() => {
        const lines = shownSelection(project, selection)
            .map((object) => worldBounds(project, [object]))
            .flatMap((box) => (box === null ? [] : boxLines(box)));
        scene.setOverlay('selection', { lines, colour: YELLOW, width: 2, onTop: true });
        return () => scene.setOverlay('selection', null);
    }, [scene, project, selection, treeRevision, undoCursor]);

    const box = worldBounds(project, shownSelection(project, selection));
    if (!movable || box === null) return null;
    const centre = boxCentre(box);
    return [0, 1, 2].map((axis) => (
        <GizmoArm key={axis} stage={stage} centre={centre} axis={axis} />
    ));
}
