import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { INK } from '../../../constants/index.js';
import { ARM_LENGTH, armAt } from '../tools/arms.js';

const HEAD = 26;

/** An arrow from a `point` of the world along `step`. It follows the camera on the UI thread. */
export default function Arrow({ stage, point, step, ink, hidesHeadOn, testID }) {
    const { camera, size } = stage.shared;
    const placement = useAnimatedStyle(() => {
        const arm = armAt(camera.get(), size.get(), point, step);
        if (arm === null || (hidesHeadOn && arm.direction.headOn)) return { opacity: 0 };
        const { base, direction } = arm;
        return {
            opacity: 1,
            transform: [
                { translateX: base.x },
                { translateY: base.y },
                { rotate: `${Math.atan2(direction.y, direction.x)}rad` },
            ],
        };
    }, [camera, size, point, step, hidesHeadOn]);
    return (
        <Animated.View style={[styles.arm, placement]}>
            <View style={[styles.shaft, { backgroundColor: ink }]} />
            <View testID={testID} style={[styles.head, { borderLeftColor: ink }]} />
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
