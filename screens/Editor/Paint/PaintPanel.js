import { ScrollView, StyleSheet, View } from 'react-native';

import Panel from '../../../components/Panel.js';
import { GAP, SIDE_PANEL_WIDTH } from '../../../constants/index.js';
import MaterialChoice from '../Colour/MaterialChoice.js';
import FlatCanvas from './FlatCanvas.js';
import HardnessSlider from './HardnessSlider.js';
import PaintExtras from './PaintExtras.js';
import PaintToolButtons from './PaintToolButtons.js';
import { usePaintPanel } from './usePaintPanel.js';

const CANVAS_SIDE = SIDE_PANEL_WIDTH - 2 * GAP.medium;

/** The tablet's side panel in Paint. */
export default function PaintPanel({ stage }) {
    const { isTall } = usePaintPanel();
    return (
        <Panel style={styles.panel}>
            <FlatCanvas stage={stage} side={CANVAS_SIDE} />
            <View style={styles.tools}>
                <PaintToolButtons />
                <PaintExtras />
            </View>
            {isTall && (
                <ScrollView contentContainerStyle={styles.settings}>
                    <MaterialChoice />
                    <HardnessSlider />
                </ScrollView>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: {
        width: SIDE_PANEL_WIDTH,
        alignSelf: 'flex-start',
        maxHeight: '100%',
        paddingBottom: GAP.tiny,
    },
    settings: { gap: GAP.tiny },
    tools: { flexDirection: 'row', flexWrap: 'wrap' },
});
