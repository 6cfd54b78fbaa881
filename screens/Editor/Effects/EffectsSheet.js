import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormScroll from '../../../components/FormScroll.js';
import LabelButton from '../../../components/LabelButton.js';
import PixelText from '../../../components/PixelText.js';
import Sheet from '../../../components/Sheet.js';
import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { addEffect, EFFECT_PARAMS } from '../../../engine/tree/effects.js';
import { useProjectTree } from '../../../hooks/useProjectTree.js';
import { tryTreeEdit } from '../treeEdits.js';
import EffectCard from './EffectCard.js';

export default function EffectsSheet({ onClose }) {
    const { t } = useTranslation();
    const project = useProjectTree();
    const activeLayerId = useEditorStore((state) => state.activeLayerId);
    const layer = project?.layers.get(activeLayerId);
    const effects = layer?.effects ?? [];
    const title = layer
        ? t('layers.effects.title', { name: layer.name })
        : t('layers.effects.noLayer');

    return (
        <Sheet title={title} onClose={onClose}>
            <FormScroll contentStyle={styles.cards}>
                {effects.length === 0 && (
                    <PixelText ink="muted" style={styles.empty}>
                        {t(layer ? 'layers.effects.empty' : 'layers.effects.needLayer')}
                    </PixelText>
                )}
                {effects.map((effect) => (
                    <EffectCard key={effect.id} layer={layer} effect={effect} />
                ))}
            </FormScroll>
            <View style={styles.buttons}>
                {Object.keys(EFFECT_PARAMS).map((type) => (
                    <LabelButton
                        key={type}
                        label={t('layers.effects.add', { name: t(`layers.effects.${type}`) })}
                        disabled={layer === undefined}
                        style={styles.button}
                        onPress={() => tryTreeEdit(addEffect, layer.id, type)}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    cards: { gap: GAP.small },
    empty: { padding: GAP.tiny },
    buttons: { flexDirection: 'row', gap: GAP.small },
    button: { flex: 1 },
});
