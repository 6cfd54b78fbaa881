import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormScroll from '../../../components/FormScroll.js';
import LabelButton from '../../../components/LabelButton.js';
import PixelText from '../../../components/PixelText.js';
import Sheet from '../../../components/Sheet.js';
import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { EFFECT_TYPES } from '../../../engine/mesh/effects/index.js';
import { addEffect } from '../../../engine/tree/effects.js';
import { useProjectTree } from '../../../hooks/useProjectTree.js';
import { tryTreeEdit } from '../treeEdits.js';
import EffectCard from './EffectCard.js';

export default function EffectsSheet({ onClose }) {
    const { t } = useTranslation();
    const project = useProjectTree();
    const activeLayerId = useEditorStore((state) => state.activeLayerId);
    const layer = project?.layers.get(activeLayerId);
    const effects = layer?.effects ?? [];
    const title = layer ? t('effects.title', { name: layer.name }) : t('effects.noLayer');
    const list = useRef(null);
    const hasNewEffect = useRef(false);

    function add(type) {
        hasNewEffect.current = tryTreeEdit(addEffect, layer.id, type) !== undefined;
    }

    function showNewEffect() {
        if (hasNewEffect.current) list.current.scrollToEnd({ animated: false });
        hasNewEffect.current = false;
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <FormScroll ref={list} contentStyle={styles.cards} onContentSizeChange={showNewEffect}>
                {effects.length === 0 && (
                    <PixelText ink="muted" style={styles.empty}>
                        {t(layer ? 'effects.empty' : 'effects.needLayer')}
                    </PixelText>
                )}
                {effects.map((effect) => (
                    <EffectCard key={effect.id} layer={layer} effect={effect} />
                ))}
            </FormScroll>
            <View style={styles.buttons}>
                {EFFECT_TYPES.map(({ id, name }) => (
                    <LabelButton
                        key={id}
                        label={t('effects.add', { name: t(name) })}
                        disabled={layer === undefined}
                        style={styles.button}
                        onPress={() => add(id)}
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
