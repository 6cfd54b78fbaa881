import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Panel from '../../components/Panel.js';
import PixelText from '../../components/PixelText.js';
import { GAP } from '../../constants/index.js';
import { isStorageKept } from '../../data/storage/platform';

/** Says if work is at risk: because it could not be saved, or the browser may clear it. */
export default function SafetyWarnings({ index }) {
    const { t } = useTranslation();
    const [isKept, setKept] = useState(true);
    useFocusEffect(useCallback(() => void isStorageKept().then(setKept), []));
    const unsaved = index.filter(({ isUnsaved }) => isUnsaved).map(({ name }) => `"${name}"`);
    if (isKept && unsaved.length === 0) return null;
    return (
        <Panel style={styles.panel}>
            {unsaved.length > 0 ? (
                <PixelText role="alert" ink="error">
                    {t('projects.unsavedWarning', { names: unsaved.join(', ') })}
                </PixelText>
            ) : (
                <PixelText ink="muted">{t('projects.storageWarning')}</PixelText>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingVertical: GAP.small },
});
