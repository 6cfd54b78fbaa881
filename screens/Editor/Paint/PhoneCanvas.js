import { StyleSheet, View } from 'react-native';

import { INK } from '../../../constants/index.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';
import FlatCanvas from './FlatCanvas.js';
import { CELLS } from './useUnfolding.js';

// The options bar, with the home bar under it.
const BAR_ROOM = 90;
// Both rails and the arrows, which matter in an upright window.
const SIDE_ROOM = 200;

/** On a phone the flat canvas covers the viewport. */
export default function PhoneCanvas({ stage }) {
    const { width, height } = useWindowSize();
    const room = Math.min(height - BAR_ROOM, width - SIDE_ROOM);
    const side = Math.floor(room / CELLS.whole) * CELLS.whole;
    return (
        <View style={styles.cover}>
            <FlatCanvas row stage={stage} side={side} />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        paddingBottom: BAR_ROOM - 24,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: INK.densePanel,
    },
});
