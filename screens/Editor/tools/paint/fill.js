import { i18n } from '../../../../constants/index.js';
import { useFeedbackStore } from '../../../../data/store/feedbackStore.js';
import { paintSettings } from '../../../../data/store/paintStore.js';
import { explain } from '../../../../data/store/toastStore.js';
import { noteColourUsed } from '../../../../data/store/toolStore.js';
import { runInSlices } from '../../../../engine/jobs.js';
import { fill } from '../../../../engine/paint/index.js';
import { clearHighlight } from '../highlight.js';

const onProgress = (share) =>
    useFeedbackStore.setState({
        readout: i18n.t('paint.filling', { percent: Math.floor(share * 100) }),
    });

async function fillAt({ stage, view }, point) {
    const handle = stage.document.begin('fill', { tentative: true });
    // Any other edit, or an undo, takes a long fill back, and the job must not write after that.
    const signal = {
        get aborted() {
            return !handle.isOpen();
        },
    };
    try {
        const job = fill(handle.edit, view, paintSettings(), point);
        await runInSlices(job, { signal, onProgress });
        if (handle.finish()) noteColourUsed();
    } catch (error) {
        handle.cancel();
        explain(error);
    } finally {
        clearHighlight(stage);
    }
}

export const fillGesture = (easel, pointer) => ({
    drags: 'never',
    release: () => fillAt(easel, easel.sample(pointer)),
});
