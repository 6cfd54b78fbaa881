import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import PixelText from '../../../components/PixelText.js';
import IconButton from '../../../components/IconButton.js';
import Swatch from '../../../components/Swatch.js';
import { STARTER_COLOURS } from '../../../constants/colours.js';
import { INK, TOUCH_SIZE } from '../../../constants/index.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { chooseColour, useToolStore } from '../../../data/store/toolStore.js';
import { toHex } from '../../../engine/project/colour.js';
import { clamp } from '../../../engine/vector.js';
import OptionPanel from '../Controls/OptionPanel.js';
import ColourPicker from './ColourPicker.js';

const STARTERS = Object.entries(STARTER_COLOURS);

/** The starter colours, led by the current one when it is not among them. */
export default function SwatchBar() {
    const { t } = useTranslation();
    const current = useToolStore((state) => state.rgb);
    const material = useToolStore((state) => state.material);
    const isPicking = useEditorStore((state) => state.popover === ColourPicker);
    const place = STARTERS.findIndex(([, rgb]) => rgb === current);
    const strip = useRef(null);
    const scrolled = useRef(0);
    const [width, setWidth] = useState(0);

    // Keeps the current colour in sight, when the eyedropper changes it or the strip gets shorter.
    useEffect(() => {
        if (width === 0) return;
        const left = Math.max(0, place) * TOUCH_SIZE;
        const x = clamp(scrolled.current, left + TOUCH_SIZE - width, left);
        strip.current.scrollTo({ x, animated: false });
    }, [current, place, width]);

    return (
        <OptionPanel style={styles.panel}>
            <IconButton
                small
                icon="palette"
                label={t('editor.colour.picker')}
                selected={isPicking}
                onPress={() => togglePopover(ColourPicker)}
            />
            <ScrollView
                ref={strip}
                horizontal
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={16}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
                // A mouse has no sideways wheel.
                onWheel={({ currentTarget, deltaY }) => currentTarget.scrollBy(deltaY, 0)}
            >
                {(place >= 0 ? STARTERS : [['mixed', current], ...STARTERS]).map(([name, rgb]) => (
                    <Swatch
                        key={name}
                        label={t(`editor.colour.names.${name}`)}
                        colour={toHex(rgb)}
                        selected={rgb === current}
                        onPress={() => chooseColour({ rgb })}
                    >
                        {rgb === current && material !== 'matte' && (
                            <PixelText style={styles.mark}>
                                {t(`editor.colour.materialMarks.${material}`)}
                            </PixelText>
                        )}
                    </Swatch>
                ))}
            </ScrollView>
        </OptionPanel>
    );
}

const styles = StyleSheet.create({
    mark: { paddingLeft: 3, paddingRight: 2, backgroundColor: INK.black },
    panel: { flexShrink: 1 },
});
