import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import { GAP } from '../../../constants/index.js';
import { showToast } from '../../../data/store/toastStore.js';
import { writeGpl } from '../../../engine/swatches/writeGpl.js';
import { useFileJob } from '../../../hooks/useFileJob.js';
import { importPalette } from './paletteActions.js';

export default function PaletteFileButtons({ document, swatches }) {
    const { t } = useTranslation();
    const { save, canSave, state, fileName, problem } = useFileJob();

    useEffect(() => {
        if (problem !== null) showToast(problem.code, problem.values);
        else if (state === 'done') showToast('fileJob.done', { name: fileName });
    }, [state, fileName, problem]);

    return (
        <View style={styles.row}>
            <LabelButton
                label={t('colours.import')}
                text={t('colours.importText')}
                style={styles.button}
                onPress={() => importPalette(document)}
            />
            <LabelButton
                label={t('colours.export')}
                text={t('colours.exportText')}
                style={styles.button}
                disabled={!canSave || swatches.length === 0}
                onPress={() => save(() => writeGpl(document.project.name, swatches))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.tiny },
    button: { flex: 1 },
});
