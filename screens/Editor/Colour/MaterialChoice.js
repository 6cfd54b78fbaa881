import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import Slider from '../../../components/Slider.js';
import { GAP } from '../../../constants/index.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { MATERIALS, MAX_EMISSIVE_STRENGTH } from '../../../engine/project/palette.js';

export default function MaterialChoice() {
    const { t } = useTranslation();
    const current = useToolStore((state) => state.material);
    const strength = useToolStore((state) => state.emissiveStrength);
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
            {current === 'emissive' && (
                <Slider
                    label={t('editor.colour.strength')}
                    value={strength}
                    min={0.5}
                    max={MAX_EMISSIVE_STRENGTH}
                    step={0.5}
                    onChange={(emissiveStrength) => useToolStore.setState({ emissiveStrength })}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.tiny },
    button: { flexBasis: '45%', flexGrow: 1 },
});
