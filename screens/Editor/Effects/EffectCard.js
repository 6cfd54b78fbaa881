import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import Panel from '../../../components/Panel.js';
import Toggle from '../../../components/Toggle.js';
import { GAP, INK } from '../../../constants/index.js';
import { effectType } from '../../../engine/mesh/effects/index.js';
import { removeEffect, reorderEffect, setEffectEnabled } from '../../../engine/tree/effects.js';
import { tryTreeEdit } from '../treeEdits.js';
import ParamField from './ParamField.js';
import ParamSlider from './ParamSlider.js';

export default function EffectCard({ layer, effect }) {
    const { t } = useTranslation();
    const type = effectType(effect.type);
    const name = t(type.name);
    const place = layer.effects.indexOf(effect);
    const run = (command, ...args) => tryTreeEdit(command, layer.id, effect.id, ...args);

    return (
        <Panel style={styles.card}>
            <View style={styles.header}>
                <Toggle
                    label={name}
                    value={effect.enabled}
                    style={styles.toggle}
                    onChange={(enabled) => run(setEffectEnabled, enabled)}
                />
                <IconButton
                    small
                    icon="up"
                    label={t('effects.moveUp', { name })}
                    disabled={place === 0}
                    onPress={() => run(reorderEffect, -1)}
                />
                <IconButton
                    small
                    icon="down"
                    label={t('effects.moveDown', { name })}
                    disabled={place === layer.effects.length - 1}
                    onPress={() => run(reorderEffect, 1)}
                />
                <IconButton
                    small
                    icon="delete"
                    label={t('effects.remove', { name })}
                    onPress={() => run(removeEffect)}
                />
            </View>
            {Object.entries(type.params).map(([param, { name: label, whole, most }]) => {
                const Control = whole ? ParamField : ParamSlider;
                return (
                    <Control
                        key={param}
                        layerId={layer.id}
                        effect={effect}
                        param={param}
                        label={t(label)}
                        most={most}
                    />
                );
            })}
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { backgroundColor: INK.band, padding: GAP.small, paddingTop: GAP.tiny, gap: GAP.tiny },
    header: { flexDirection: 'row', alignItems: 'center' },
    toggle: { flex: 1 },
});
