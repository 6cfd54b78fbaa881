import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import PixelText from '../../../components/PixelText.js';
import { CORNER, GAP, INK } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { useFeedbackStore } from '../../../data/store/feedbackStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { chosenCutter } from '../tools/cut.js';

const NAME_LENGTH = 16;

function paintHint({ paintTool, wrap, fillMode }) {
    if (paintTool === 'fill') return `paint.hints.${fillMode}`;
    return `paint.hints.${paintTool === 'line' && wrap ? 'wrap' : paintTool}`;
}

function hintFor(project, editor) {
    const naming = (id) => {
        const letters = [...project.objects.get(id).name];
        const fits = letters.length <= NAME_LENGTH;
        return { name: (fits ? letters : [...letters.slice(0, NAME_LENGTH - 1), '…']).join('') };
    };
    const { tool, activeObjectId, selection } = editor;
    if (tool === 'place' && project.objects.size > 1 && activeObjectId !== null) {
        return ['editor.hints.placeInto', naming(activeObjectId)];
    }
    if (tool === 'cut' && chosenCutter(editor)) {
        return ['editor.hints.cutTargets', naming(chosenCutter(editor))];
    }
    if (tool === 'select' && selection.length > 0) return ['editor.hints.move'];
    return [`editor.hints.${tool}`];
}

/** The tool's name and how it is used, unless `quiet`, or the figure that a drag has reached. */
export default function Hint({ stage, quiet }) {
    const { t } = useTranslation();
    const editor = useEditorStore();
    const paintKey = usePaintStore(paintHint);
    const paintTool = usePaintStore((state) => state.paintTool);
    const readout = useFeedbackStore((state) => state.readout);
    const { loupe } = stage.shared;
    // The loupe is part of the viewport, so the hint would lie over it.
    const clearOfLoupe = useAnimatedStyle(() => ({ opacity: loupe.get() ? 0 : 1 }), [loupe]);
    if (quiet && readout === null) return null;

    const words =
        editor.tool === 'paint'
            ? { tool: t(`paint.tools.${paintTool}`), how: t(paintKey) }
            : {
                  tool: t(`editor.tools.${editor.tool}`),
                  how: t(...hintFor(stage.document.project, editor)),
              };
    return (
        <Animated.View style={[styles.plate, clearOfLoupe]}>
            {readout === null ? (
                <PixelText style={styles.text}>{t('editor.hint', words)}</PixelText>
            ) : (
                <PixelText size="heading" ink="yellow">
                    {readout}
                </PixelText>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    plate: {
        maxWidth: '100%',
        marginTop: GAP.tiny,
        paddingHorizontal: GAP.small,
        paddingVertical: GAP.tiny,
        backgroundColor: INK.panel,
        borderRadius: CORNER.panel,
        pointerEvents: 'none',
    },
    text: { textAlign: 'center' },
});
