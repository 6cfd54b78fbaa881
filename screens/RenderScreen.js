import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import FileJobStatus from '../components/FileJobStatus.js';
import LabelButton from '../components/LabelButton.js';
import Panel from '../components/Panel.js';
import PixelText from '../components/PixelText.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { GAP } from '../constants/index.js';
import { useEditorStore } from '../data/store/editorStore.js';
import { fileName } from '../engine/formats/fileName.js';
import { useFileJob } from '../hooks/useFileJob.js';
import { useScene } from '../hooks/useScene.js';
import { EMPTY_VIEW } from '../viewport/camera.js';
import { createCompositor } from './Render/compositor.js';
import { frameShot } from './Render/framing.js';
import { renderStill, renderTurntable, shotOf } from './Render/pictures.js';
import Preview from './Render/Preview.js';
import Settings from './Render/Settings.js';
import { subjectOf } from './Render/subject.js';
import { useTypedSettings } from './Render/useTypedSettings.js';

export default function RenderScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { yaw, pitch } = { ...EMPTY_VIEW, ...route.params };
    const project = useEditorStore((state) => state.document?.project);
    const subject = useMemo(() => (project ? subjectOf(project) : null), [project]);
    const scene = useScene();
    const view = useSharedValue({ yaw, pitch });
    const job = useFileJob();
    const form = useTypedSettings(job.reset);
    const shot = shotOf(form.settings);
    const isRunning = job.state === 'running';

    async function makeFile(task) {
        const start = view.get();
        const cameraAt = (turn) => frameShot(subject, { ...start, yaw: start.yaw - turn }, shot);
        const type = shot.turns ? 'gif' : 'png';
        const bytes = shot.turns
            ? await renderTurntable(scene, cameraAt, shot, task, createCompositor)
            : await renderStill(scene, cameraAt(0), shot, task);
        return { name: fileName(project.name, type), mimeType: `image/${type}`, bytes };
    }

    return (
        <ScreenFrame
            title={t('render.title')}
            onBack={navigation.goBack}
            footer={<FileJobStatus job={job} />}
            action={
                <LabelButton
                    main
                    label={t('fileJob.save')}
                    disabled={subject === null || !job.canSave || !form.isSound}
                    onPress={() => job.save(makeFile)}
                />
            }
        >
            {subject === null ? (
                <Panel style={styles.empty}>
                    <PixelText role="alert">{t('render.empty')}</PixelText>
                </Panel>
            ) : (
                <View style={styles.row}>
                    <Preview
                        scene={scene}
                        subject={subject}
                        view={view}
                        shot={shot}
                        disabled={isRunning}
                    />
                    <Settings form={form} disabled={isRunning} />
                </View>
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', gap: GAP.large },
    empty: { margin: 'auto', maxWidth: 520 },
});
