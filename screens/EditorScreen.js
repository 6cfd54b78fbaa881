import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MessageDialog from '../components/MessageDialog.js';
import Panel from '../components/Panel.js';
import PixelText from '../components/PixelText.js';
import ProgressBar from '../components/ProgressBar.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { useEditorStore } from '../data/store/editorStore.js';
import { useOpenProject } from '../hooks/useOpenProject.js';
import Workspace from './Editor/Workspace.js';

export default function EditorScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { status, progress, problem, losses, dismissLosses, saveThumbnail, save } =
        useOpenProject(route.params.projectId);
    const document = useEditorStore((state) => state.document);

    if (status === 'open' && document !== null) {
        return (
            <>
                <Workspace document={document} saveThumbnail={saveThumbnail} save={save} />
                <MessageDialog
                    title={t('projects.damageTitle')}
                    messages={losses}
                    onClose={dismissLosses}
                />
            </>
        );
    }
    return (
        <ScreenFrame onBack={navigation.goBack}>
            <View style={styles.centre}>
                <Panel style={styles.panel}>
                    {problem ? (
                        <PixelText role="alert">{t(problem.code, problem.values)}</PixelText>
                    ) : (
                        <ProgressBar label={t('editor.opening')} progress={progress} />
                    )}
                </Panel>
            </View>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    panel: { width: '100%', maxWidth: 520 },
});
