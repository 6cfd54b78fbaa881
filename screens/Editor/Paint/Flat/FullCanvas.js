import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLAT_SCALE, GAP, SIDE_PANEL_WIDTH } from '../../../../constants/index.js';
import { useToolStore } from '../../../../data/store/toolStore.js';
import { useSafePadding } from '../../../../hooks/useSafePadding.js';
import { useWindowSize } from '../../../../hooks/useWindowSize.js';
import Stack from '../../Controls/Stack.js';
import FlatButtons, { ZOOM_IN, ZOOM_OUT } from './FlatButtons.js';
import FlatCanvas from './FlatCanvas.js';
import { useFlatCanvas } from './useFlatCanvas.js';

/** The flat canvas in the viewport's place, with its buttons beside the controls at the right. */
export default function FullCanvas({ stage }) {
    const { t } = useTranslation();
    const { width, height, isPhone, icon } = useWindowSize();
    const { paddingTop, paddingRight } = useSafePadding(isPhone ? GAP.tiny : GAP.medium);
    const rails = useToolStore((state) => (state.stylusSeen ? 2 : 1));
    const scale = FLAT_SCALE[isPhone ? 'phone' : 'tablet'];
    const canvas = useFlatCanvas(stage.document, width, height, scale);
    const rail = icon.cell + GAP.tiny;
    const corner = isPhone
        ? { top: paddingTop, right: paddingRight + rails * rail }
        : { top: paddingTop + rail, right: paddingRight + SIDE_PANEL_WIDTH + GAP.tiny };
    return (
        <View style={StyleSheet.absoluteFill}>
            <FlatCanvas stage={stage} canvas={canvas} note={t('paint.canvasCovers')} />
            <Stack style={[styles.buttons, corner]}>
                <FlatButtons stage={stage} canvas={canvas} zooms={[ZOOM_IN, ZOOM_OUT]} />
            </Stack>
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { position: 'absolute' },
});
