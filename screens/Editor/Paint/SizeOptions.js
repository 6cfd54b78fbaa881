import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Slider from '../../../components/Slider.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { LARGEST_SIZE } from '../../../engine/paint/index.js';
import OptionPanel from '../Controls/OptionPanel.js';
import { useBarWidth } from '../Controls/useBarWidth.js';

// Enough for the whole track, Line's switches, Mirror's axes and four swatches.
const ROOM_FOR_TRACK = 660;

/** The tip's size, and any `children` beside it. */
export default function SizeOptions({ children }) {
    const { t } = useTranslation();
    const size = usePaintStore((state) => state.size);
    const isShort = useBarWidth() < ROOM_FOR_TRACK && children !== undefined;
    return (
        <OptionPanel>
            <Slider
                inline
                label={t('paint.size')}
                value={size}
                min={1}
                max={LARGEST_SIZE}
                style={isShort && styles.short}
                onChange={(next) => usePaintStore.setState({ size: next })}
            />
            {children}
        </OptionPanel>
    );
}

const styles = StyleSheet.create({
    short: { width: 196 },
});
