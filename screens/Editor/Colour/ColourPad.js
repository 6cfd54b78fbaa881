import { StyleSheet, View } from 'react-native';

import { INK } from '../../../constants/index.js';
import { clamp } from '../../../engine/vector.js';
import { DRAG_STYLE, useDragResponder } from '../../../hooks/useDragResponder.js';

const MARK = 14;

/** An area to drag in. `x` and `y`, in `mark` and for `onPick`, run 0 to 1 from its top left. */
export default function ColourPad({ label, width, height, mark, onPick, children }) {
    const responder = useDragResponder({
        onMove: ({ x, y }) => onPick({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) }),
    });

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={[DRAG_STYLE, { width, height }]}
            {...responder}
        >
            <View style={styles.picture}>
                {children}
                <View style={[styles.mark, { left: mark.x * width, top: mark.y * height }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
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
