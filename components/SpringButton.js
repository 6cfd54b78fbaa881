import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY } from '../constants/index.js';
import { usePressSpring } from '../hooks/usePressSpring.js';

// Browsers announce a chosen button as pressed, and devices as selected.
const CHOSEN_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** What every button is made of. `style` shapes the touch area, and `faceStyle` what springs. */
export default function SpringButton({
    label,
    selected,
    disabled,
    style,
    faceStyle,
    children,
    ...rest
}) {
    const spring = usePressSpring();
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            style={[style, disabled && styles.disabled]}
            {...{ [CHOSEN_STATE]: selected }}
            {...spring.handlers}
            {...rest}
        >
            {Platform.OS === 'android' && <View style={styles.shield} />}
            <Animated.View style={[styles.face, faceStyle, spring.style]}>{children}</Animated.View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    // On Android a touch also reaches the gestures behind a view that is disabled or has no
    // background, and a clear one counts as none.
    shield: { ...StyleSheet.absoluteFill, backgroundColor: '#00000001' },
    face: { pointerEvents: 'none', userSelect: 'none' },
    disabled: { opacity: DISABLED_OPACITY },
});
