import { Platform, StyleSheet, Text } from 'react-native';

import { INK } from '../constants/index.js';
import { pixelType } from './pixelType.js';

// Every character is as wide as it is high, so larger system text is followed only so far.
export const LARGEST_SYSTEM_SCALE = 1.3;

/** `size` is a key of TYPE_SCALE and `ink` one of INK. `shadow` is for text over a picture. */
export default function PixelText({ size = 'small', ink = 'white', shadow, style, ...rest }) {
    const font = pixelType(size);
    const type = { ...font, lineHeight: Math.round(font.fontSize * 1.5), color: INK[ink] };
    return (
        <Text
            maxFontSizeMultiplier={LARGEST_SYSTEM_SCALE}
            style={[styles.text, type, shadow && styles.shadow, style]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    text: { includeFontPadding: false },
    shadow: Platform.select({
        web: { textShadow: `2px 2px 0 ${INK.black}` },
        default: {
            textShadowColor: INK.black,
            textShadowOffset: { width: 2, height: 2 },
            // Android draws no shadow at radius 0.
            textShadowRadius: 0.1,
        },
    }),
});
