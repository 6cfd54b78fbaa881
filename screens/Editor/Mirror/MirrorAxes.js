import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../components/Caption.js';
import LabelButton from '../../../components/LabelButton.js';
import { AXIS_NAMES, GAP } from '../../../constants/index.js';
import {
    axesInUse,
    switchMirror,
    toggleMirrorAxis,
    useMirrorStore,
} from '../../../data/store/mirrorStore.js';

/** Off, or any mix of X, Y and Z. */
export default function MirrorAxes() {
    const { t } = useTranslation();
    const axes = useMirrorStore(axesInUse);
    return (
        <View style={styles.group}>
            <Caption label={t('mirror.along')} />
            <View style={styles.row}>
                <LabelButton
                    label={t('mirror.off')}
                    selected={axes.length === 0}
                    onPress={() => switchMirror(false)}
                />
                {AXIS_NAMES.map((name, axis) => (
                    <LabelButton
                        key={name}
                        text={name}
                        label={t('mirror.axis', { axis: name })}
                        selected={axes.includes(axis)}
                        onPress={() => toggleMirrorAxis(axis)}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: GAP.tiny },
    row: { flexDirection: 'row', gap: GAP.tiny },
});
