import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GAP, SIDE_PANEL_WIDTH } from '../../../../constants/index.js';
import { STEPS } from '../../../../engine/project/lattice.js';
import { clamp } from '../../../../engine/vector.js';
import { useSafePadding } from '../../../../hooks/useSafePadding.js';
import { useWindowSize } from '../../../../hooks/useWindowSize.js';
import FlatButtons, { ZOOM_IN, ZOOM_OUT } from './FlatButtons.js';
import FlatCanvas from './FlatCanvas.js';
import { useFlatCanvas } from './useFlatCanvas.js';

const SIDE = SIDE_PANEL_WIDTH - 2 * GAP.medium;
const SCALE = SIDE / (3 * STEPS);
// The two bars, and the panel's controls down to Opacity. In a low window the canvas gives way.
const HEIGHT_OF_THE_REST = 460;

/** The flat canvas in a tablet's side panel, which has room for one zoom button. */
export default function PanelCanvas({ stage }) {
    const { t } = useTranslation();
    const { paddingTop, paddingBottom } = useSafePadding(GAP.medium);
    const room = useWindowSize().height - paddingTop - paddingBottom - HEIGHT_OF_THE_REST;
    const canvas = useFlatCanvas(stage.document, SIDE, clamp(room, SIDE / 3, SIDE), SCALE);
    const zoom = canvas.frame?.scale > SCALE ? ZOOM_OUT : ZOOM_IN;
    return (
        <View style={styles.column}>
            <FlatCanvas stage={stage} canvas={canvas} note={t('paint.canvasEmpty')} />
            <View style={styles.row}>
                <FlatButtons stage={stage} canvas={canvas} zooms={[zoom]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: GAP.tiny },
    row: { flexDirection: 'row' },
});
