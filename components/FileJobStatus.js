import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../constants/index.js';
import LabelButton from './LabelButton.js';
import Panel from './Panel.js';
import PixelText from './PixelText.js';
import ProgressBar from './ProgressBar.js';

/** How a `useFileJob` is going or how it ended, for a screen's footer. */
export default function FileJobStatus({ job }) {
    const { t } = useTranslation();
    if (job.state === 'idle') return null;
    if (job.state === 'running') {
        return (
            <View style={styles.row}>
                <ProgressBar
                    label={t('fileJob.progress')}
                    progress={job.progress}
                    style={styles.fill}
                />
                <LabelButton label={t('common.cancel')} onPress={job.cancel} />
            </View>
        );
    }
    const { code, values } = job.problem ?? {
        code: job.state === 'done' ? 'fileJob.done' : 'common.cancelled',
        values: { name: job.fileName },
    };
    return (
        <View style={styles.row}>
            <Panel style={[styles.fill, styles.outcome]}>
                <PixelText
                    role={job.problem ? 'alert' : 'status'}
                    ink={job.problem ? 'error' : 'white'}
                >
                    {t(code, values)}
                </PixelText>
            </Panel>
            {job.retry && <LabelButton label={t('fileJob.retry')} onPress={job.retry} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
    fill: { flex: 1 },
    outcome: { paddingVertical: GAP.small },
});
