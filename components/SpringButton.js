import { useRef } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY } from '../constants/index.js';
import { touchGuard } from '../hooks/gestures/touchGuard.js';
import { commitTypedText, keepTyping } from '../hooks/useCommittedText.js';
import { usePressSpring } from '../hooks/usePressSpring.js';

// Browsers announce a chosen button as pressed, and devices as selected.
const CHOSEN_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/**
 * What every button is made of. `style` shapes the touch area, and `faceStyle` what springs.
 * `naming` holds Pressable handlers that work while it is disabled too.
 */
export default function SpringButton({
    label,
    selected,
    disabled,
    naming,
    style,
    faceStyle,
    onPress,
    children,
    ...rest
}) {
    const spring = usePressSpring();
    // A device does not tell a button what kind of pointer is on it, but the pen is elsewhere.
    const isPalm = useRef(false);

    function pressIn() {
        isPalm.current = Platform.OS !== 'web' && touchGuard.isPenDown();
        naming?.onPressIn();
        spring.handlers.onPressIn();
    }

    function pressOut() {
        naming?.onPressOut();
        spring.handlers.onPressOut();
    }

    function press(event) {
        const wasPalm = isPalm.current;
        isPalm.current = false;
        if (wasPalm) return;
        commitTypedText();
        onPress?.(event);
    }

    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            style={[style, disabled && styles.disabled]}
            {...{ [CHOSEN_STATE]: selected }}
            {...naming}
            onMouseDown={keepTyping}
            onPressIn={pressIn}
            onPressOut={pressOut}
            onPress={press}
            {...rest}
        >
            {Platform.OS === 'android' && <View style={styles.cover} />}
            <Animated.View style={[styles.face, faceStyle, spring.style]}>{children}</Animated.View>
            {disabled && (
                <Pressable
                    accessible={false}
                    focusable={false}
                    tabIndex={-1}
                    style={[styles.cover, styles.inert]}
                    {...naming}
                />
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    // A touch goes through a disabled Pressable. On Android it also reaches the gestures behind a
    // view that has no background, and a clear one counts as none.
    cover: { ...StyleSheet.absoluteFill, backgroundColor: '#00000001' },
    inert: Platform.select({ web: { cursor: 'default', outlineStyle: 'none' } }),
    face: { pointerEvents: 'none', userSelect: 'none' },
    disabled: { opacity: DISABLED_OPACITY },
});
