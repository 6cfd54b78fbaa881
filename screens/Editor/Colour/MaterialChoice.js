import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import { GAP } from '../../../constants/index.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { MATERIALS } from '../../../engine/project/palette.js';
import GlowSlider from './GlowSlider.js';

export default function MaterialChoice({ withGlow = true }) {
    const { t } = useTranslation();
    const current = useToolStore((state) => state.material);
    return (
        <>
            <View style={styles.grid}>
                {MATERIALS.map((material) => (
                    <LabelButton
                        key={material}
                        style={styles.button}
                        label={t(`editor.colour.materials.${material}`)}
                        selected={material === current}
                        onPress={() => useToolStore.setState({ material })}
                    />
                ))}
            </View>
            {withGlow && current === 'emissive' && <GlowSlider />}
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.tiny },
    button: { flexBasis: '45%', flexGrow: 1 },
});
