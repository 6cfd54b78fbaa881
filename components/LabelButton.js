import { StyleSheet } from 'react-native';

import { BORDER_WIDTH, CORNER, GAP, INK, TOUCH_SIZE } from '../constants/index.js';
import PixelText from './PixelText.js';
import SpringButton from './SpringButton.js';

/** A black button with words on it. It shows `label`, its accessible name, unless given `text`. */
export default function LabelButton({ label, text = label, selected, destructive, ...button }) {
    return (
        <SpringButton
            label={label}
            selected={selected}
            faceStyle={[styles.face, selected && styles.selected]}
            {...button}
        >
            <PixelText numberOfLines={1} ink={destructive ? 'error' : 'white'}>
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
    selected: { borderColor: INK.yellow },
});
