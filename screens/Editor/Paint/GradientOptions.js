import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PixelText from '../../../components/PixelText.js';
import Swatch from '../../../components/Swatch.js';
import { INK } from '../../../constants/index.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { chooseColour, currentColour, useToolStore } from '../../../data/store/toolStore.js';
import { toHex } from '../../../engine/project/colour.js';
import FillOptions from './FillOptions.js';

// Enough for the three modes and four swatches.
const ROOM_FOR_MODES = 660;

function swapColours() {
    const { endColour } = usePaintStore.getState();
    usePaintStore.setState({ endColour: currentColour() });
    chooseColour(endColour);
}

/** The swatch shows both colours: the one in hand on the left, and the end on the right. */
export default function GradientOptions({ tool }) {
    const { t } = useTranslation();
    const start = useToolStore((state) => state.rgb);
    const end = usePaintStore((state) => state.endColour.rgb);
    return (
        <FillOptions tool={tool} foldsUnder={ROOM_FOR_MODES}>
            <Swatch label={t('paint.swapColours')} colour={toHex(end)} onPress={swapColours}>
                <View style={[styles.half, { backgroundColor: toHex(start) }]} />
                <PixelText style={styles.mark}>{'<>'}</PixelText>
            </Swatch>
        </FillOptions>
    );
}

const styles = StyleSheet.create({
    half: { ...StyleSheet.absoluteFill, right: '50%' },
    mark: { paddingLeft: 1, backgroundColor: INK.black },
});
