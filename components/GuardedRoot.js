import { StyleSheet, View } from 'react-native';

import { touchGuard } from '../hooks/gestures/touchGuard.js';

// Touches are stamped with the time since boot, and the gestures' events with the date. The stamp
// matters, since a second tap may wait while JavaScript deals with the first.
let bootedAt = 0;

const contactOf = ({ pageX, pageY, target, timestamp }) => ({
    x: pageX,
    y: pageY,
    target,
    time: bootedAt + timestamp,
});

const HANDLERS = {
    onStartShouldSetResponderCapture: ({ nativeEvent }) =>
        touchGuard.down(nativeEvent.identifier, contactOf(nativeEvent)),
    onTouchEnd({ nativeEvent }) {
        bootedAt = Date.now() - nativeEvent.timestamp;
        touchGuard.up(nativeEvent.identifier, contactOf(nativeEvent));
    },
};

/** Takes stray touches (see touchGuard.js) before any control inside it does, in dialogs too. */
export default function GuardedRoot({ children }) {
    return (
        <View testID="root" style={styles.root} {...HANDLERS}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
