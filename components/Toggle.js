import { StyleSheet, View } from 'react-native';

import { GAP, INK, TOUCH_SIZE } from '../constants/index.js';
import PixelText from './PixelText.js';
import SpringButton from './SpringButton.js';

export default function Toggle({ label, value, onChange, ...button }) {
    return (
        <SpringButton
            role="switch"
            label={label}
            aria-checked={value}
            faceStyle={styles.row}
            onPress={() => onChange(!value)}
            {...button}
        >
            <View style={[styles.track, value && styles.trackOn]}>
                <View style={[styles.knob, value && styles.knobOn]} />
            </View>
            <PixelText style={styles.text} numberOfLines={2}>
                {label}
            </PixelText>
        </SpringButton>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.small },
    track: {
        width: 40,
        padding: 2,
        backgroundColor: INK.black,
        borderColor: INK.white,
        borderWidth: 2,
    },
    trackOn: { borderColor: INK.yellow, alignItems: 'flex-end' },
    knob: { width: 16, height: 16, backgroundColor: INK.track },
    knobOn: { backgroundColor: INK.yellow },
    text: { flexShrink: 1 },
});
