import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { CORNER, GAP, INK, TOUCH_SIZE } from '../constants/index.js';
import Caption from './Caption.js';
import PixelText from './PixelText.js';
import { pixelType } from './pixelType.js';

/**
 * `caption` shortens the visible label. `invalid` marks a field whose error is shown elsewhere.
 * Other props go to the TextInput.
 */
export default function TextField({
    label,
    caption = label,
    error,
    invalid = Boolean(error),
    style,
    onFocus,
    onBlur,
    ...input
}) {
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.field, style]}>
            <Caption label={caption} />
            <TextInput
                aria-label={label}
                aria-invalid={invalid}
                autoCorrect={false}
                disableFullscreenUI
                keyboardAppearance="dark"
                returnKeyType="done"
                placeholderTextColor={INK.track}
                selectionColor={INK.yellow}
                style={[styles.input, focused && styles.focused, invalid && styles.wrong]}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                {...input}
            />
            {Boolean(error) && (
                <PixelText ink="error" role="alert">
                    {error}
                </PixelText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: GAP.tiny },
    input: {
        minHeight: TOUCH_SIZE,
        paddingHorizontal: GAP.small,
        paddingVertical: 0,
        ...pixelType('small'),
        color: INK.white,
        backgroundColor: INK.field,
        borderColor: INK.white,
        borderRadius: CORNER.control,
        borderWidth: 2,
        ...Platform.select({ web: { outlineStyle: 'none' } }),
    },
    focused: { borderColor: INK.yellow },
    wrong: { borderColor: INK.error },
});
