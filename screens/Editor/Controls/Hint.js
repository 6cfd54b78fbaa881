import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import PixelText from '../../../components/PixelText.js';
import { CORNER, GAP, INK } from '../../../constants/index.js';
import { useFeedbackStore } from '../../../data/store/feedbackStore.js';
import { shortenMiddle } from '../../../engine/shortenMiddle.js';
import { useToolInHand } from '../tools/index.js';

const NAME_LENGTH = 16;

function hintOf({ name, hint }, project, t) {
    const [key, values] = typeof hint === 'string' ? [hint] : hint(project);
    const how = t(key, { ...values, name: shortenMiddle(values?.name ?? '', NAME_LENGTH) });
    return t('editor.hint', { tool: t(name), how });
}

/** The tool's name and how it is used, unless `quiet`, or the figure that a drag has reached. */
export default function Hint({ stage, quiet }) {
    const { t } = useTranslation();
    const hint = useToolInHand((tool) => hintOf(tool, stage.document.project, t));
    const readout = useFeedbackStore((state) => state.readout);
    const { loupe } = stage.shared;
    // The loupe is part of the viewport, so the hint would lie over it.
    const clearOfLoupe = useAnimatedStyle(() => ({ opacity: loupe.get() ? 0 : 1 }), [loupe]);
    if (quiet && readout === null) return null;

    return (
        <Animated.View style={[styles.box, clearOfLoupe]}>
            {readout === null ? (
                <PixelText style={styles.text}>{hint}</PixelText>
            ) : (
                <PixelText size="heading" ink="yellow">
                    {readout}
                </PixelText>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    box: {
        maxWidth: '100%',
        marginTop: GAP.tiny,
        paddingHorizontal: GAP.small,
        paddingVertical: GAP.tiny,
        backgroundColor: INK.panel,
        borderRadius: CORNER.panel,
    },
    text: { textAlign: 'center' },
});
