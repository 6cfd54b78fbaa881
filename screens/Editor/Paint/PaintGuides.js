import { useEffect } from 'react';

import { useMirrorStore } from '../../../data/store/mirrorStore.js';
import { AWAY_FROM_MODEL, usePaintStore } from '../../../data/store/paintStore.js';
import { explain } from '../../../data/store/toastStore.js';
import { runInSlices } from '../../../engine/jobs.js';
import { anchorAt, outlining } from '../../../engine/paint/index.js';
import { YELLOW } from '../tools/highlight.js';
import { watchPlacement } from '../tools/paint/placement.js';
import { viewportTarget } from '../tools/paint/target.js';

/** What the viewport adds in Paint: the texel grid and a marked area's edge. It draws no view. */
export default function PaintGuides({ stage }) {
    const { scene, document } = stage;
    const paintedId = usePaintStore((state) => state.anchor?.objectId ?? null);
    const outlined = usePaintStore((state) => state.outlined);

    useEffect(() => {
        const { width, height } = stage.size();
        const middle = { x: width / 2, y: height / 2 };
        usePaintStore.setState({ anchor: anchorAt(viewportTarget(stage).view, middle) });
        scene.setDisplay({ texelGrid: true });
        const stopWatching = watchPlacement(document);
        return () => {
            stopWatching();
            scene.setDisplay({ texelGrid: false });
            usePaintStore.setState(AWAY_FROM_MODEL);
        };
    }, [stage, scene, document]);

    useEffect(() => {
        useMirrorStore.setState({ objectId: paintedId });
        return () => useMirrorStore.setState({ objectId: null });
    }, [paintedId]);

    useEffect(() => {
        if (!outlined?.size) return undefined;
        const [{ surface }] = outlined.keys();
        let isShown = true;
        const signal = {
            get aborted() {
                return !isShown || usePaintStore.getState().outlined !== outlined;
            },
        };
        const show = (lines) =>
            isShown &&
            scene.setOverlay('outlined', { objectId: surface.objectId, lines, colour: YELLOW });
        runInSlices(outlining(outlined), { signal }).then(
            show,
            (error) => signal.aborted || explain(error),
        );
        return () => {
            isShown = false;
            scene.setOverlay('outlined', null);
        };
    }, [scene, outlined]);

    return null;
}
