import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import PointerSurface from '../../../components/PointerSurface';
import { closePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { mayUseTools } from '../../../data/store/toolStore.js';
import { useGestures } from '../../../hooks/gestures/useGestures.js';
import Viewport from '../../../viewport/Viewport.js';
import { dragPlane } from '../Mirror/dragPlane.js';
import MirrorPlanes from '../Mirror/MirrorPlanes.js';
import { clearHighlight } from '../tools/highlight.js';
import { useToolInHand } from '../tools/index.js';
import Marquee from './Marquee.js';
import { useStageActions } from './useStageActions.js';

/** The viewport, with the active tool and the camera under the pointer. */
export default function ModelView({ stage }) {
    const tool = useToolInHand();
    const { size, camera, touched, previewStep, loupe } = stage.shared;
    const onAction = useStageActions(stage);

    const touch = useCallback(
        (pointer) => {
            const hit = stage.pick(pointer, tool.targets(stage.document.project));
            if (hit) touched.set(hit.world);
            return hit;
        },
        [stage, tool, touched],
    );

    const startGesture = useCallback(
        (pointer) => {
            clearHighlight(stage);
            // After a tool's own popover the touch is meant for the tool; after others, to close them.
            const onlyCloses = useEditorStore.getState().popover?.keepsClosingTouch;
            closePopover();
            const hit = touch(pointer);
            if (onlyCloses || pointer.button || !mayUseTools(pointer)) return null;
            return (tool.mirrors && dragPlane(stage, pointer)) || tool.gesture(stage, pointer, hit);
        },
        [stage, tool, touch],
    );

    const onHover = useCallback(
        (pointer) => {
            clearHighlight(stage);
            if (pointer === null || !tool.hover) return;
            tool.hover(stage, pointer, stage.pick(pointer, tool.targets(stage.document.project)));
        },
        [stage, tool],
    );

    const onWheel = useCallback(
        (focus, factor) => {
            touch(focus);
            onAction({ type: 'panZoom', dx: 0, dy: 0, focus, factor });
        },
        [touch, onAction],
    );

    useEffect(() => () => clearHighlight(stage), [stage, tool]);

    return (
        <PointerSurface
            testID="viewport"
            style={styles.fill}
            onLayout={({ nativeEvent: { layout } }) =>
                size.set({ width: layout.width, height: layout.height })
            }
            onPointer={useGestures(startGesture, onAction)}
            onHover={onHover}
            onWheel={onWheel}
        >
            <Viewport
                scene={stage.scene}
                camera={camera}
                previewStep={previewStep}
                loupe={loupe}
                style={[styles.fill, styles.inert]}
            />
            {tool.levels.map(({ id, Overlay }) => Overlay && <Overlay key={id} stage={stage} />)}
            {tool.mirrors && <MirrorPlanes stage={stage} toolId={tool.levels[0].id} />}
            <Marquee />
        </PointerSurface>
    );
}

const styles = StyleSheet.create({
    fill: StyleSheet.absoluteFill,
    inert: { pointerEvents: 'none' },
});
