import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { INK } from '../../../constants/index.js';
import { ARM_LENGTH, gizmoArm } from '../tools/select/gizmo.js';

const AXIS_INKS = ['#ff6b5e', '#7be36a', '#6aa8ff'];
const HEAD = 26;

/** One arrow of the move gizmo. It follows the camera on the UI thread, at a constant size. */
export default function GizmoArm({ stage, centre, axis }) {
    const { camera, size } = stage.shared;
    const placement = useAnimatedStyle(() => {
        const arm = gizmoArm(camera.get(), size.get(), centre, axis);
        if (arm === null) return { opacity: 0 };
        const { base, direction } = arm;
        return {
            opacity: 1,
            transform: [
                { translateX: base.x },
                { translateY: base.y },
                { rotate: `${Math.atan2(direction.y, direction.x)}rad` },
            ],
        };
    }, [camera, size, centre, axis]);
    return (
        <Animated.View style={[styles.arm, placement]}>
            <View style={[styles.shaft, { backgroundColor: AXIS_INKS[axis] }]} />
            <View
                testID={`gizmo-${'xyz'[axis]}`}
                style={[styles.head, { borderLeftColor: AXIS_INKS[axis] }]}
            />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    // Twice the arm's length and centred on the corner, so that it turns about the arm's base.
    arm: {
        position: 'absolute',
        left: -ARM_LENGTH,
        top: -HEAD / 2,
        width: 2 * ARM_LENGTH,
        height: HEAD,
        paddingLeft: ARM_LENGTH,
        flexDirection: 'row',
        alignItems: 'center',
        pointerEvents: 'none',
    },
    shaft: { flex: 1, height: 8, borderColor: INK.black, borderWidth: 1, borderRightWidth: 0 },
    head: {
        borderLeftWidth: HEAD,
        borderTopWidth: HEAD / 2,
        borderBottomWidth: HEAD / 2,
        borderTopColor: INK.clear,
        borderBottomColor: INK.clear,
    },
});
