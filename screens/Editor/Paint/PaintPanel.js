import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import Panel from '../../../components/Panel.js';
import { GAP } from '../../../constants/index.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import MaterialChoice from '../Colour/MaterialChoice.js';
import FlatCanvas from './FlatCanvas.js';
import HardnessSlider from './HardnessSlider.js';
import PaintExtras from './PaintExtras.js';
import PaintToolButtons from './PaintToolButtons.js';

const CANVAS_SIDE = 240;

/** The tablet's side panel in Paint. */
export default function PaintPanel({ stage }) {
    const { t } = useTranslation();
    const mirrorOn = usePaintStore((state) => state.mirrorOn);
    return (
        <Panel style={styles.panel}>
            <FlatCanvas stage={stage} side={CANVAS_SIDE} />
            <ScrollView contentContainerStyle={styles.settings}>
                <View style={styles.tools}>
                    <PaintToolButtons />
                    <IconButton
                        small
                        icon="mirror"
                        label={t('paint.mirror')}
                        selected={mirrorOn}
                        onPress={() => usePaintStore.setState({ mirrorOn: !mirrorOn })}
                    />
                    <PaintExtras />
                </View>
                <MaterialChoice />
                <HardnessSlider />
            </ScrollView>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: {
        width: CANVAS_SIDE + 2 * GAP.medium,
        alignSelf: 'flex-start',
        maxHeight: '100%',
        paddingBottom: GAP.tiny,
    },
    settings: { gap: GAP.tiny },
    tools: { flexDirection: 'row', flexWrap: 'wrap' },
});
