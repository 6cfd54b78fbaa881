import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, CORNER, INK, TOUCH_SIZE } from '../constants/index.js';
import SpringButton from './SpringButton.js';

/** A button that shows `colour`, a CSS colour. `marked` borders it in white. Children lie over it. */
export default function Swatch({ colour, selected, marked, children, ...button }) {
    return (
        <SpringButton
            selected={selected}
            faceStyle={[styles.frame, marked && styles.marked, selected && styles.selected]}
            {...button}
        >
            <View style={[styles.colour, { backgroundColor: colour }]}>{children}</View>
        </SpringButton>
    );
}

const styles = StyleSheet.create({
    frame: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderColor: INK.clear,
        borderRadius: CORNER.control,
        borderWidth: BORDER_WIDTH,
    },
    marked: { borderColor: INK.white },
    selected: { borderColor: INK.yellow },
    colour: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderColor: INK.black,
        borderWidth: 2,
    },
});
