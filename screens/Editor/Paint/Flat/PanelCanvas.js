import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GAP, SIDE_PANEL_WIDTH } from '../../../../constants/index.js';
import { STEPS } from '../../../../engine/project/lattice.js';
import FlatButtons, { ZOOM_IN, ZOOM_OUT } from './FlatButtons.js';
import FlatCanvas from './FlatCanvas.js';
import { useFlatCanvas } from './useFlatCanvas.js';

const SIDE = SIDE_PANEL_WIDTH - 2 * GAP.medium;
const SCALE = SIDE / (3 * STEPS);

/** The flat canvas in a tablet's side panel, which has room for one zoom button. */
export default function PanelCanvas({ stage }) {
    const { t } = useTranslation();
    const canvas = useFlatCanvas(stage.document, SIDE, SIDE, SCALE);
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
