import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import { GAP } from '../../../constants/index.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { SHADES } from '../../../engine/paint/index.js';
import ShareSlider from './ShareSlider.js';

/** Darken, Lighten and opacity. `onShade` hears of a press on either of the first two. */
export default function InkControls({ onShade }) {
    const { t } = useTranslation();
    const current = usePaintStore((state) => state.shade);
    function toggle(shade) {
        usePaintStore.setState({ shade: shade === current ? null : shade });
        onShade?.();
    }
    return (
        <>
            <View style={styles.row}>
                {SHADES.map((shade) => (
                    <LabelButton
                        key={shade}
                        style={styles.button}
                        label={t(`paint.shades.${shade}`)}
                        selected={shade === current}
                        onPress={() => toggle(shade)}
                    />
                ))}
            </View>
            <ShareSlider name="opacity" min={0.05} />
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.tiny, marginBottom: GAP.tiny },
    button: { flex: 1 },
});
