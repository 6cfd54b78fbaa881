import { useState } from 'react';
import { Animated, Platform } from 'react-native';

const PRESSED_SCALE = 0.9;

function createSpring() {
    const scale = new Animated.Value(1);
    const springTo = (toValue) => () =>
        Animated.spring(scale, {
            toValue,
            speed: 40,
            useNativeDriver: Platform.OS !== 'web',
        }).start();
    return {
        style: { transform: [{ scale }] },
        handlers: { onPressIn: springTo(PRESSED_SCALE), onPressOut: springTo(1) },
    };
}

/** `handlers` for a Pressable, and the `style` of an Animated view that shrinks under a press. */
export function usePressSpring() {
    return useState(createSpring)[0];
}
