import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Panel from '../../../components/Panel.js';
import PixelText from '../../../components/PixelText.js';
import ProgressBar from '../../../components/ProgressBar.js';
import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { useViewStore } from '../../../data/store/viewStore.js';

// An edit's own remesh is over sooner than this, and should not flash a bar.
const SLOW_MS = 400;

/** How far the meshes have come, once they have kept the user waiting; else null. */
function useSlowProgress(scene) {
    const [progress, setProgress] = useState(null);
    useEffect(() => {
        let since = null;
        return scene.onProgress((share) => {
            since = share < 1 ? (since ?? Date.now()) : null;
            const isSlow = since !== null && Date.now() - since > SLOW_MS;
            setProgress(isSlow ? Math.floor(share * 50) / 50 : null);
        });
    }, [scene]);
    return progress;
}

/** A `narrow` one leaves out the project's name, and may take two lines. */
export default function StatusLine({ stage, narrow }) {
    const { t, i18n } = useTranslation();
    const count = useEditorStore((state) => state.blockCount);
    const saveState = useEditorStore((state) => state.saveState);
    const solo = useViewStore((state) => state.solo);
    const progress = useSlowProgress(stage.scene);
    const shown =
        count < 1e7
            ? count.toLocaleString(i18n.language)
            : t('editor.millions', { count: Math.floor(count / 1e5) / 10 });
    const fact = !narrow && styles.unbroken;
    return (
        <Panel style={styles.panel}>
            <View style={[styles.row, narrow && styles.wrapped]}>
                {!narrow && (
                    <PixelText numberOfLines={1} style={styles.name}>
                        {stage.document.project.name}
                    </PixelText>
                )}
                {solo && (
                    <PixelText ink="yellow" style={fact}>
                        {t('views.soloOn')}
                    </PixelText>
                )}
                <PixelText ink="yellow" style={fact}>
                    {t('editor.blocks', { count, shown })}
                </PixelText>
                <PixelText
                    ink={saveState === 'failed' ? 'error' : 'muted'}
                    style={[styles.saveState, fact]}
                >
                    {t(`editor.saveStates.${saveState}`)}
                </PixelText>
            </View>
            {progress !== null && (
                <ProgressBar label={t('editor.loadingDetail')} progress={progress} />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { maxWidth: '100%', paddingVertical: GAP.small },
    row: { flexDirection: 'row', columnGap: GAP.large },
    wrapped: { flexWrap: 'wrap', justifyContent: 'center' },
    name: { flexShrink: 1 },
    unbroken: { flexShrink: 0 },
    // As wide as "Saving…", so that the line holds still.
    saveState: { minWidth: 84, textAlign: 'center' },
});
