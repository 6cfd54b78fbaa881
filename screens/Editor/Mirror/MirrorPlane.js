import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import PixelText from '../../../components/PixelText.js';
import { AXIS_NAMES, INK } from '../../../constants/index.js';
import { planeFrame, planeSection } from '../../../engine/mirror/planeOutline.js';
import { planeHandle } from './planeHandle.js';

const PLANE_INK = [0.4, 0.85, 1, 1];
const KNOB_SIZE = 30;

/** One plane: a frame round the model, a line where it cuts the surface, and its handle. */
export default function MirrorPlane({ stage, plane: { object, axis, span, frame, outline } }) {
    const { scene, document, shared } = stage;
    const { project } = document;
    const { revision } = project;

    useEffect(() => {
        const corners = planeFrame(project, object.id, axis, span);
        const lines = [0, 1, 1, 2, 2, 3, 3, 0].flatMap((corner) => corners[corner]);
        scene.setOverlay(`mirror ${axis}`, {
            objectId: object.id,
            lines: lines.concat(planeSection(project, object.id, axis, span)),
            colour: PLANE_INK,
            width: 2,
        });
    }, [scene, project, revision, object.id, axis, span]);

    useEffect(() => () => scene.setOverlay(`mirror ${axis}`, null), [scene, axis]);

    const { camera, size } = shared;
    const placement = useAnimatedStyle(() => {
        const handle = planeHandle(camera.get(), size.get(), frame, outline);
        if (handle === null) return { opacity: 0 };
        return { opacity: 1, transform: [{ translateX: handle.x }, { translateY: handle.y }] };
    }, [camera, size, frame, outline]);

    return (
        <Animated.View
            testID={`mirror-handle-${'xyz'[axis]}`}
            aria-hidden
            style={[styles.knob, placement]}
        >
            <PixelText ink="black">{AXIS_NAMES[axis]}</PixelText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    knob: {
        position: 'absolute',
        left: -KNOB_SIZE / 2,
        top: -KNOB_SIZE / 2,
        width: KNOB_SIZE,
        height: KNOB_SIZE,
        borderRadius: KNOB_SIZE / 2,
        borderColor: INK.black,
        borderWidth: 2,
        backgroundColor: `rgb(${PLANE_INK.slice(0, 3).map((share) => Math.round(share * 255))})`,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
});
