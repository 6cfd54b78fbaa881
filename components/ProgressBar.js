import { StyleSheet, View } from 'react-native';

import { INK } from '../constants/index.js';
import { clamp } from '../engine/vector.js';

/** `progress` runs from 0 to 1; `label` is its accessible name. */
export default function ProgressBar({ label, progress, style }) {
    const percent = Math.round(100 * clamp(progress, 0, 1));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            <View style={[styles.filled, { width: `${percent}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        height: 20,
        padding: 2,
        backgroundColor: INK.black,
        borderColor: INK.white,
        borderWidth: 2,
    },
    filled: { flex: 1, backgroundColor: INK.yellow },
});
