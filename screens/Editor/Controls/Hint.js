import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PixelText from '../../../components/PixelText.js';
import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { useFeedbackStore } from '../../../data/store/feedbackStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { chosenCutter } from '../tools/cut.js';

const NAME_LENGTH = 10;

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

/** One line on how the tool is used, or the figure that a drag has reached. */
export default function Hint({ stage }) {
    const { t } = useTranslation();
    const editor = useEditorStore();
    const paintKey = usePaintStore(paintHint);
    const readout = useFeedbackStore((state) => state.readout);
    return (
        <View style={styles.line}>
            {readout === null ? (
                <PixelText shadow style={styles.text}>
                    {editor.tool === 'paint'
                        ? t(paintKey)
                        : t(...hintFor(stage.document.project, editor))}
                </PixelText>
            ) : (
                <PixelText shadow size="heading" ink="yellow">
                    {readout}
                </PixelText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { alignItems: 'center', paddingTop: GAP.tiny, pointerEvents: 'none' },
    text: { textAlign: 'center' },
});
