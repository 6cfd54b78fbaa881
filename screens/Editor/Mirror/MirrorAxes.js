import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../components/Caption.js';
import LabelButton from '../../../components/LabelButton.js';
import { GAP } from '../../../constants/index.js';
import { switchMirror, useMirrorStore } from '../../../data/store/mirrorStore.js';
import AxisButtons from './AxisButtons.js';

/** Mirror's row in Paint's brush settings. */
export default function MirrorAxes() {
    const { t } = useTranslation();
    const isOn = useMirrorStore((state) => state.isOn);
    return (
        <View style={styles.group}>
            <Caption label={t('mirror.along')} />
            <View style={styles.row}>
                <LabelButton
                    label={t('mirror.off')}
                    selected={!isOn}
                    onPress={() => switchMirror(false)}
                />
                <AxisButtons />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: GAP.tiny },
    row: { flexDirection: 'row', gap: GAP.tiny },
});
