import { Platform, ScrollView, StyleSheet } from 'react-native';

import { GAP } from '../constants/index.js';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight.js';

/** A scrolling column that keeps the focused input above the keyboard. */
export default function FormScroll({ style, contentStyle, ...rest }) {
    const keyboardHeight = useKeyboardHeight();
    // iOS insets the content itself. Android follows the focus when the view gets smaller.
    const clearance = Platform.OS === 'android' && { marginBottom: keyboardHeight };
    return (
        <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            style={[style, clearance]}
            contentContainerStyle={[styles.content, contentStyle]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    content: { gap: GAP.medium },
});
