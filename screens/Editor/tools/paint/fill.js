import { i18n } from '../../../../constants/index.js';
import { useFeedbackStore } from '../../../../data/store/feedbackStore.js';
import { paintSettings, usePaintStore } from '../../../../data/store/paintStore.js';
import { explain } from '../../../../data/store/toastStore.js';
import { noteColourUsed } from '../../../../data/store/toolStore.js';
import { runSlicedEdit } from '../../../../engine/history/slicedEdit.js';
import { fill, FILL_MODES } from '../../../../engine/paint/index.js';
import ModeChoice from '../../Controls/ModeChoice.js';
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

export default {
    id: 'fill',
    name: 'paint.tools.fill',
    icon: 'fill',
    settings: usePaintStore,
    modes: FILL_MODES.map((id) => ({
        id,
        name: `paint.fillModes.${id}`,
        hint: `paint.hints.${id}`,
    })),
    modeKey: 'fillMode',
    gesture: (target, pointer) => ({
        drags: 'never',
        release: () => fillAt(target, target.sample(pointer)),
    }),
    Options: ModeChoice,
};
