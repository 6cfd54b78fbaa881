import { i18n } from '../../../../constants/index.js';
import { useFeedbackStore } from '../../../../data/store/feedbackStore.js';
import { paintSettings } from '../../../../data/store/paintStore.js';
import { explain } from '../../../../data/store/toastStore.js';
import { noteColourUsed } from '../../../../data/store/toolStore.js';
import { runSlicedEdit } from '../../../../engine/history/slicedEdit.js';
import { fill } from '../../../../engine/paint/index.js';
import { clearHighlight } from '../highlight.js';

const onProgress = (share) =>
    useFeedbackStore.setState({
        readout: i18n.t('paint.filling', { percent: Math.floor(share * 100) }),
    });

async function fillAt({ stage, view }, point) {
    const command = (edit) => fill(edit, view, paintSettings(), point);
    try {
        if (await runSlicedEdit(stage.document, 'fill', command, onProgress)) noteColourUsed();
    } catch (error) {
        explain(error);
    } finally {
        clearHighlight(stage);
    }
}

export const fillGesture = (target, pointer) => ({
    drags: 'never',
    release: () => fillAt(target, target.sample(pointer)),
});
