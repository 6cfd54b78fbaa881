import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../../constants/index.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { blockColours } from '../../../engine/project/colour.js';
import Popover from '../Controls/Popover.js';
import { usePaintPanel } from '../Paint/usePaintPanel.js';
import ColourMixer from './ColourMixer.js';
import HexField from './HexField.js';
import MaterialChoice from './MaterialChoice.js';
import SwatchGrid from './SwatchGrid.js';

const MODEL_COLOUR_LIMIT = 256;

export default function ColourPicker({ stage }) {
    const { project } = stage.document;
    // A tall paint panel already shows them.
    const withMaterials = !usePaintPanel().isTall;
    const recentColours = useToolStore((state) => state.recentColours);
    const [modelColours] = useState(() => blockColours(project).slice(0, MODEL_COLOUR_LIMIT));
    const recent = <SwatchGrid name="recent" colours={recentColours} />;
    return (
        <Popover width={516}>
            <View style={styles.row}>
                <ColourMixer />
                <View style={styles.fields}>
                    <HexField style={styles.hex} />
                    {withMaterials ? <MaterialChoice /> : recent}
                </View>
            </View>
            {withMaterials && recent}
            <SwatchGrid name="model" colours={modelColours} />
        </Popover>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.medium },
    fields: { flex: 1, gap: GAP.small },
    // Clear of the Close button.
    hex: { marginRight: 52 },
});
