import { StyleSheet } from 'react-native';

import { GAP, ICON_SIZE } from '../../../constants/index.js';
import { useSafePadding } from '../../../hooks/useSafePadding.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';
import Stack from '../Controls/Stack.js';
import FlatCanvas from './FlatCanvas.js';
import { CELLS } from './useUnfolding.js';

// The options bar, with its padding and the gap above it.
const BAR_ROOM = ICON_SIZE.phone.cell + 3 * GAP.tiny;
// The rails, the arrows and the status, which matter in an upright window.
const SIDE_ROOM = 360;
const LEAST_SIDE = 3 * CELLS.whole;

/** The flat canvas, as large as a phone allows with a whole number of points to a texel. */
export default function PhoneCanvas({ stage }) {
    const { width, height } = useWindowSize();
    const { paddingTop, paddingBottom } = useSafePadding(GAP.tiny);
    const room = Math.max(
        LEAST_SIDE,
        Math.min(height - paddingTop - paddingBottom - BAR_ROOM, width - SIDE_ROOM),
    );
    return (
        <Stack style={styles.middle}>
            <FlatCanvas row stage={stage} side={Math.floor(room / CELLS.whole) * CELLS.whole} />
        </Stack>
    );
}

const styles = StyleSheet.create({
    middle: { justifyContent: 'center' },
});
