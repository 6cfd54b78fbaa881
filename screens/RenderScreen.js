import { useMemo, useState } from 'react';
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
import { cameraFor } from './Render/framing.js';
import { refuseEmpty, renderStill, renderTurntable, shotOf } from './Render/pictures.js';
import Preview from './Render/Preview.js';
import Settings from './Render/Settings.js';
import { subjectOf, withShadow } from './Render/subject.js';
import { useTypedSettings } from './Render/useTypedSettings.js';

export default function RenderScreen({ navigation, route }) {
    const { t } = useTranslation();
    const editorCamera = route.params?.camera ?? EMPTY_VIEW;
    const project = useEditorStore((state) => state.document?.project);
    const model = useMemo(() => (project ? subjectOf(project) : null), [project]);
    const scene = useScene();
    const view = useSharedValue({ ...editorCamera, fits: true });
    const [orthographic, setOrthographic] = useState(Boolean(editorCamera.orthographic));
    const job = useFileJob();
    const form = useTypedSettings(job.reset);
    const shot = shotOf(form.settings, orthographic, model?.groundHeight);
    const isRunning = job.state === 'running';
    const { transparent, groundShadow, sunTurn } = form.settings;
    const subject = useMemo(
        () => (model && transparent && groundShadow ? withShadow(model, sunTurn) : model),
        [model, transparent, groundShadow, sunTurn],
    );

    function changeView(camera, fits, isOrthographic) {
        job.reset();
        view.set({ ...camera, fits });
        setOrthographic(isOrthographic);
    }

    async function makeFile(task) {
        const start = view.get();
        const cameraAt = (turn) => cameraFor(subject, start, shot, turn);
        if (!start.fits) await refuseEmpty(scene, cameraAt(0), shot, task);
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
                        onFit={() => changeView(view.get(), true, orthographic)}
                        onEditorView={() =>
                            changeView(editorCamera, false, Boolean(editorCamera.orthographic))
                        }
                    />
                    <Settings
                        form={form}
                        orthographic={orthographic}
                        onOrthographic={(isOn) => changeView(view.get(), view.get().fits, isOn)}
                        disabled={isRunning}
                    />
                </View>
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', gap: GAP.large },
    empty: { margin: 'auto', maxWidth: 520 },
});
