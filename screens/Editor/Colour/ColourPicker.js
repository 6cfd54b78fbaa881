import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, TOUCH_SIZE } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { usedColours } from '../../../engine/project/usedColours.js';
import { useJobResult } from '../../../hooks/useJobResult.js';
import { useSafePadding } from '../../../hooks/useSafePadding.js';
import { useToastClearance } from '../../../hooks/useToastClearance.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';
import Popover from '../Controls/Popover.js';
import { usePaintPanel } from '../Paint/usePaintPanel.js';
import ColourMixer from './ColourMixer.js';
import HexField, { useHexEntry } from './HexField.js';
import KeepColourButtons from './KeepColourButtons.js';
import MaterialChoice from './MaterialChoice.js';
import PaletteEditor from './PaletteEditor.js';
import { COLUMNS } from './PaletteGrid.js';
import SwatchGrid from './SwatchGrid.js';

const MODEL_COLOUR_LIMIT = 256;
const WIDTH = COLUMNS * TOUCH_SIZE;
// On a phone, low enough that the palette shows beneath, as a sign that there is more.
const MIXER_HEIGHT = { phone: 84, tablet: 140 };

function HexRow({ document }) {
    const { field, rgb } = useHexEntry();
    return (
        <View style={styles.row}>
            <HexField field={field} style={styles.hex} />
            <KeepColourButtons document={document} rgb={rgb} />
        </View>
    );
}

/** A narrow column at the side, so that the model stays in sight. */
export default function ColourPicker({ stage: { document } }) {
    const { isPhone, icon } = useWindowSize();
    const { paddingRight } = useSafePadding(GAP.small);
    // A tall paint panel already shows them.
    const withMaterials = !usePaintPanel().isTall;
    const recentColours = useToolStore((state) => state.recentColours);
    const revision = useEditorStore(() => document.project.revision);
    const modelColours = useJobResult(
        // eslint-disable-next-line react-hooks/exhaustive-deps -- The project changes in place.
        useCallback(() => usedColours(document.project, MODEL_COLOUR_LIMIT), [document, revision]),
    );
    useToastClearance(isPhone ? WIDTH + 2 * GAP.medium + paddingRight + icon.cell : 0);
    return (
        <Popover aside width={WIDTH + 2 * GAP.medium}>
            <View style={styles.top}>
                <HexRow document={document} />
                <ColourMixer width={WIDTH} height={MIXER_HEIGHT[isPhone ? 'phone' : 'tablet']} />
                {withMaterials && <MaterialChoice />}
            </View>
            <PaletteEditor document={document} />
            <SwatchGrid name="recent" colours={recentColours} />
            <SwatchGrid name="model" colours={modelColours ?? []} />
        </Popover>
    );
}

const styles = StyleSheet.create({
    top: { gap: GAP.small },
    // Clear of the Close button.
    row: { flexDirection: 'row', alignItems: 'flex-end', marginRight: 40 },
    hex: { flex: 1, marginRight: GAP.tiny },
});
