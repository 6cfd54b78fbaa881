import { StyleSheet } from 'react-native';

import { BORDER_WIDTH, CORNER, GAP, INK, TOUCH_SIZE } from '../constants/index.js';
import PixelText from './PixelText.js';
import SpringButton from './SpringButton.js';

/**
 * A black button with words on it, or a white one for the `main` action. It shows `label`, its
 * accessible name, unless given `text`.
 */
export default function LabelButton({
    label,
    text = label,
    selected,
    main,
    destructive,
    ...button
}) {
    const plainInk = main ? 'black' : 'white';
    return (
        <SpringButton
            label={label}
            selected={selected}
            faceStyle={[styles.face, main && styles.main, selected && styles.selected]}
            {...button}
        >
            <PixelText numberOfLines={1} ink={destructive ? 'error' : plainInk}>
                {text}
            </PixelText>
        </SpringButton>
    );
}

const styles = StyleSheet.create({
    face: {
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        paddingHorizontal: GAP.small,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: INK.black,
        borderColor: INK.black,
        borderRadius: CORNER.control,
        borderWidth: BORDER_WIDTH,
    },
    main: { backgroundColor: INK.white, borderColor: INK.white },
    selected: { borderColor: INK.yellow },
});
