import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import { GAP, TOUCH_SIZE } from '../../../constants/index.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { clamp } from '../../../engine/vector.js';
import OptionPanel from '../Controls/OptionPanel.js';
import ColourPicker from './ColourPicker.js';
import { chooseSwatch, useChosenSwatch, useSwatches } from './paletteActions.js';
import SwatchRow from './SwatchRow.js';

const widthFor = (swatchCount) => (swatchCount + 1) * TOUCH_SIZE + 3 * GAP.tiny;

/** The colour picker's button, and the strip of the project's palette. */
export default function SwatchBar({ stage }) {
    const { t } = useTranslation();
    const swatches = useSwatches(stage.document);
    const chosen = useChosenSwatch(swatches);
    const current = useToolStore((state) => state.rgb);
    const isPicking = useEditorStore((state) => state.popover === ColourPicker);
    const place = swatches.indexOf(current);
    // A colour that is not in the palette leads the strip.
    const maxWidth = widthFor(swatches.length + (place < 0 ? 1 : 0));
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
        <OptionPanel style={[styles.panel, { maxWidth }]}>
            <IconButton
                small
                icon="palette"
                label={t('editor.colour.picker')}
                selected={isPicking}
                onPress={() => togglePopover(ColourPicker)}
            />
            <ScrollView
                ref={strip}
                testID="swatches"
                horizontal
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={16}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
                // A mouse has no sideways wheel.
                onWheel={({ currentTarget, deltaY }) => currentTarget.scrollBy(deltaY, 0)}
            >
                <SwatchRow
                    swatches={swatches}
                    marked={isPicking ? chosen : null}
                    onChoose={chooseSwatch}
                />
            </ScrollView>
        </OptionPanel>
    );
}

const styles = StyleSheet.create({
    // It takes what the bar has left, and in one that wraps, a new row rather than under three.
    panel: { flexGrow: 1, flexShrink: 1, flexBasis: widthFor(3), flexWrap: 'nowrap' },
});
