import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { INK } from '../../../constants/index.js';
import { clamp } from '../../../engine/vector.js';

const MARK = 14;

/** An area to drag in. `x` and `y`, in `mark` and for `onPick`, run 0 to 1 from its top left. */
export default function ColourPad({ label, width, height, mark, onPick, children }) {
    const corner = useRef(null);

    const follow = ({ nativeEvent: { pageX, pageY } }) =>
        onPick({
            x: clamp((pageX - corner.current.x) / width, 0, 1),
            y: clamp((pageY - corner.current.y) / height, 0, 1),
        });

    function grab(event) {
        const { pageX, pageY, locationX, locationY } = event.nativeEvent;
        corner.current = { x: pageX - locationX, y: pageY - locationY };
        follow(event);
        // Keeps an Android scroll view from taking the drag.
        return true;
    }

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={[styles.pad, { width, height }]}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={grab}
            onResponderMove={follow}
        >
            <View style={styles.picture}>
                {children}
                <View style={[styles.mark, { left: mark.x * width, top: mark.y * height }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pad: Platform.select({ web: { touchAction: 'none', userSelect: 'none' }, default: {} }),
    picture: { flex: 1, pointerEvents: 'none' },
    mark: {
        position: 'absolute',
        width: MARK,
        height: MARK,
        margin: -MARK / 2,
        borderColor: INK.white,
        borderWidth: 2,
        outlineColor: INK.black,
        outlineStyle: 'solid',
        outlineWidth: 2,
    },
});
