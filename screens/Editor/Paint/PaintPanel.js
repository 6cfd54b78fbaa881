import { ScrollView, StyleSheet, View } from 'react-native';

import Panel from '../../../components/Panel.js';
import { GAP, SIDE_PANEL_WIDTH } from '../../../constants/index.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import MaterialChoice from '../Colour/MaterialChoice.js';
import { PAINT_TOOLS } from '../tools/paint/paintTools.js';
import CanvasSwitch from './Flat/CanvasSwitch.js';
import PanelCanvas from './Flat/PanelCanvas.js';
import InkControls from './InkControls.js';
import PaintExtras from './PaintExtras.js';
import PaintToolButtons from './PaintToolButtons.js';
import { usePaintPanel } from './usePaintPanel.js';

/** The tablet's side panel in Paint. */
export default function PaintPanel({ stage }) {
    const { isTall } = usePaintPanel();
    const canvasShown = usePaintStore((state) => state.canvasShown);
    return (
        <Panel style={[styles.panel, canvasShown && styles.low]}>
            {!canvasShown && <PanelCanvas stage={stage} />}
            <ScrollView>
                <View style={styles.tools}>
                    <PaintToolButtons tools={PAINT_TOOLS} />
                    <PaintExtras />
                    <CanvasSwitch />
                </View>
                <InkControls />
                {isTall && <MaterialChoice withGlow={false} />}
            </ScrollView>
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
    // Without its canvas, the tools stay about where they were.
    low: { alignSelf: 'flex-end' },
    tools: { flexDirection: 'row', flexWrap: 'wrap' },
});
