import { ScrollView, StyleSheet, View } from 'react-native';

import Panel from '../../../components/Panel.js';
import { GAP, SIDE_PANEL_WIDTH } from '../../../constants/index.js';
import MaterialChoice from '../Colour/MaterialChoice.js';
import { PAINT_TOOLS } from '../tools/paint/paintTools.js';
import FlatCanvas from './FlatCanvas.js';
import InkControls from './InkControls.js';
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
            <ScrollView>
                <View style={styles.tools}>
                    <PaintToolButtons tools={PAINT_TOOLS} />
                    <PaintExtras />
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
    tools: { flexDirection: 'row', flexWrap: 'wrap' },
});
