import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import PixelText from '../../../../components/PixelText.js';
import PointerSurface from '../../../../components/PointerSurface';
import { GAP, INK } from '../../../../constants/index.js';
import { closePopover } from '../../../../data/store/editorStore.js';
import { mayUseTools } from '../../../../data/store/toolStore.js';
import { flatView } from '../../../../engine/paint/index.js';
import { useGestures } from '../../../../hooks/gestures/useGestures.js';
import { activePaintTool } from '../../tools/paint/paintTools.js';
import { moveFlatCamera, planePoint } from './flatCamera.js';
import FlatPicture from './FlatPicture.js';

/** A PaintTarget (tools/paint/target.js) on a frame, under a camera that holds still. */
function flatTarget(stage, { unfolding, left, top }, camera, size, showGuide) {
    function sample(pointer) {
        const { x, y } = planePoint(camera, size, pointer);
        return { x: x - left, y: y - top, pressure: pointer.pressure };
    }
    return { stage, view: flatView(unfolding), sample, showGuide };
}

/** Draws a `useFlatCanvas`, or else the `note`. Any drag that no tool takes pans it. */
export default function FlatCanvas({ stage, canvas: { camera, size, frame, follower }, note }) {
    const [guide, setGuide] = useState(null);
    const { followSoon } = follower;

    const startGesture = useCallback(
        (pointer) => {
            closePopover();
            if (follower.frame() === null || pointer.button || !mayUseTools(pointer)) return null;
            const target = flatTarget(stage, follower.frame(), camera.get(), size, setGuide);
            return activePaintTool().gesture(target, pointer);
        },
        [stage, follower, camera, size],
    );

    const onAction = useCallback(
        (action) => {
            'worklet';
            if (action.type !== 'orbit' && action.type !== 'panZoom') return;
            camera.set(moveFlatCamera(camera.get(), size, action));
            scheduleOnRN(followSoon);
        },
        [camera, size, followSoon],
    );

    const onWheel = useCallback(
        (focus, factor) => onAction({ type: 'panZoom', focus, factor }),
        [onAction],
    );

    const underCamera = useAnimatedStyle(() => {
        const { x, y, scale } = camera.get();
        return { transform: [{ translateX: -x * scale }, { translateY: -y * scale }, { scale }] };
    }, [camera]);

    return (
        <PointerSurface
            testID="flat-canvas"
            style={[styles.canvas, size]}
            onPointer={useGestures(startGesture, onAction)}
            onWheel={onWheel}
        >
            <View style={styles.content}>
                {frame === null && (
                    <PixelText ink="muted" style={styles.note}>
                        {note}
                    </PixelText>
                )}
                <Animated.View style={[styles.plane, underCamera]}>
                    {frame && <FlatPicture document={stage.document} frame={frame} guide={guide} />}
                </Animated.View>
            </View>
        </PointerSurface>
    );
}

const styles = StyleSheet.create({
    canvas: { overflow: 'hidden', backgroundColor: INK.night },
    content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    note: { maxWidth: 360, padding: GAP.large, textAlign: 'center' },
    // A point to a texel, from the middle of the view.
    plane: {
        position: 'absolute',
        left: '50%',
        top: '50%',
        width: 1,
        height: 1,
        transformOrigin: 'top left',
    },
});
