import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FileJobStatus from '../components/FileJobStatus.js';
import FormScroll from '../components/FormScroll.js';
import LabelButton from '../components/LabelButton.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { GAP } from '../constants/index.js';
import { useEditorStore } from '../data/store/editorStore.js';
import { exportProject } from '../engine/formats/exportProject.js';
import { runInSlices } from '../engine/jobs.js';
import { useFileJob } from '../hooks/useFileJob.js';
import SettingsPanel from './Export/SettingsPanel.js';
import SummaryPanel from './Export/SummaryPanel.js';
import { useExportForm } from './Export/useExportForm.js';

export default function ExportScreen({ navigation, route }) {
    const { t } = useTranslation();
    // Neither can change while this screen covers the Editor.
    const [{ document, selection }] = useState(useEditorStore.getState);
    const { project } = document;
    const job = useFileJob();
    const form = useExportForm(project, job.reset);
    const settings = { ...form.settings, selection, version: Constants.expoConfig.version };
    const isRunning = job.state === 'running';

    const save = () =>
        job.save((control) => runInSlices(exportProject(project, settings), control));
    const openRender = () => navigation.navigate('Render', route.params);

    const actions = (
        <View style={styles.actions}>
            <LabelButton label={t('exporting.render')} disabled={isRunning} onPress={openRender} />
            <LabelButton main label={t('fileJob.save')} disabled={!job.canSave} onPress={save} />
        </View>
    );
    return (
        <ScreenFrame
            title={t('exporting.title', { name: project.name })}
            onBack={navigation.goBack}
            footer={<FileJobStatus job={job} />}
            action={actions}
        >
            <FormScroll contentStyle={styles.scroll}>
                <View style={styles.columns}>
                    <SettingsPanel form={form} disabled={isRunning} style={styles.settings} />
                    <SummaryPanel
                        project={project}
                        settings={settings}
                        warnings={job.warnings}
                        style={styles.summary}
                    />
                </View>
            </FormScroll>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    scroll: { flexGrow: 1, justifyContent: 'center', alignItems: 'center' },
    columns: { flexDirection: 'row', gap: GAP.small, width: '100%', maxWidth: 980 },
    settings: { flex: 8 },
    summary: { flex: 5 },
    actions: { flexDirection: 'row', gap: GAP.small },
});
