import { useEffect } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { AWAY_FROM_MODEL, usePaintStore } from '../../../data/store/paintStore.js';
import { anchorAt, mirrorPlane } from '../../../engine/paint/index.js';
import { viewportTarget } from '../tools/paint/target.js';

const MIRROR_INK = [0.4, 0.85, 1];

/** What the viewport adds in Paint: the texel grid and the mirror's plane. It draws no view. */
export default function PaintGuides({ stage }) {
    const {
        scene,
        document: { project },
    } = stage;
    const axis = usePaintStore((state) => (state.mirrorOn ? state.mirrorAxis : null));
    const paintedId = usePaintStore((state) => state.anchor?.objectId);
    const { activeObjectId, undoCursor } = useEditorStore();
    const objectId = project.objects.has(paintedId) ? paintedId : activeObjectId;

    useEffect(() => {
        const { width, height } = stage.size();
        const middle = { x: width / 2, y: height / 2 };
        usePaintStore.setState({ anchor: anchorAt(viewportTarget(stage).view, middle) });
        scene.setDisplay({ texelGrid: true });
        return () => {
            scene.setDisplay({ texelGrid: false });
            usePaintStore.setState(AWAY_FROM_MODEL);
        };
    }, [stage, scene]);

    useEffect(() => {
        const plane = axis !== null && objectId !== null && mirrorPlane(project, objectId, axis);
        if (!plane) return undefined;
        const through = (...corners) => corners.flatMap((corner) => plane[corner]);
        scene.setOverlay('mirror', {
            objectId,
            triangles: through(0, 1, 2, 0, 2, 3),
            colour: [...MIRROR_INK, 0.18],
        });
        scene.setOverlay('mirrorEdge', {
            objectId,
            lines: through(0, 1, 1, 2, 2, 3, 3, 0),
            colour: [...MIRROR_INK, 1],
            width: 2,
        });
        return () => ['mirror', 'mirrorEdge'].forEach((name) => scene.setOverlay(name, null));
    }, [scene, project, objectId, axis, undoCursor]);

    return null;
}
