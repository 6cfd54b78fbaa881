import { i18n } from '../../constants/index.js';
import { useEditorStore } from '../../data/store/editorStore.js';
import { useFeedbackStore } from '../../data/store/feedbackStore.js';
import { explain, retireToast } from '../../data/store/toastStore.js';
import { runSlicedEdit } from '../../engine/history/slicedEdit.js';

const showProgress = (share) =>
    useFeedbackStore.setState({
        readout: i18n.t('select.working', { percent: Math.floor(share * 100) }),
    });

/**
 * Runs the job `command(edit)` as one undo step, with its progress as the readout and a refusal as
 * a toast. `onDone` is given its result as soon as the step is made, before any other can begin.
 */
export async function runJob(kind, command, onDone) {
    const { document } = useEditorStore.getState();
    retireToast();
    try {
        await runSlicedEdit(document, kind, command, { onProgress: showProgress, onDone });
    } catch (error) {
        explain(error);
    } finally {
        useFeedbackStore.setState({ readout: null });
    }
}
