import { useFeedbackStore } from '../../../data/store/feedbackStore.js';
import { mirrorAxes, useMirrorStore } from '../../../data/store/mirrorStore.js';
import { explain, showToast } from '../../../data/store/toastStore.js';
import { beginLiveEdit } from '../../../engine/history/liveEdit.js';
import { runToEnd } from '../../../engine/jobs.js';
import { mirrorStep } from '../../../engine/mirror/mirrorEdit.js';
import { CLEAR_DRAG, stepAlong, travelAlong } from './dragConstraint.js';
import { clearHighlight } from './highlight.js';

/**
 * An edit whose size a drag sets, in whole steps.
 *
 * @typedef {object} DragEdit
 * @property {string} kind - Names its undo step.
 * @property {string} objectId
 * @property {Function} command - The job `(edit, step)`.
 * @property {(step: number) => string | null} readout
 * @property {boolean} [isPrepared] - Whether it is small and moves only corners, so that every step
 *   can be meshed ahead, and the UI thread can follow the pointer alone.
 * @property {(step: number) => void} [onStep]
 */

/** The same interface as a live edit's, from meshes made ahead. */
function beginPrepared(stage, kind, command, constraint) {
    const { start, least, most } = constraint;
    const atOnce = (edit, step) => runToEnd(command(edit, step));
    let wanted = start;
    stage.scene.preparePreviews({ first: least, last: most, start }, atOnce);
    stage.followConstraint(constraint);

    function cancel() {
        stage.followConstraint(null);
        stage.scene.clearPreviews();
    }

    return {
        show: async (step) => void (wanted = step),
        async commit() {
            try {
                stage.document.run(kind, (edit) => atOnce(edit, wanted));
                return true;
            } finally {
                cancel();
            }
        },
        cancel,
    };
}

/** Says why a drag never left its first step. */
function explainStandstill(constraint, pointer) {
    const { origin, start, least, most } = constraint;
    if (Math.hypot(pointer.x - origin.x, pointer.y - origin.y) < CLEAR_DRAG) return;
    const isAtLimit = start === (travelAlong(constraint, pointer) > 0 ? most : least);
    showToast(isAtLimit ? 'sculpt.wrongWay' : 'sculpt.tooShort');
}

/** The rest of a gesture that previews a DragEdit along a drag constraint, and commits it. */
export function dragEdit(stage, drag, constraint) {
    const { kind, objectId, command, readout, isPrepared, onStep } = drag;
    const { start } = constraint;
    const axes = mirrorAxes();
    // For each step tried, the `step` that Mirror or a limit let it reach, and Mirror's `notice`.
    const outcomes = new Map();
    let step = null;
    let isOver = false;
    let wasRefused = false;
    let hasStepped = false;

    function* mirrored(edit, wanted) {
        const range = { step: wanted, start };
        outcomes.set(wanted, yield* mirrorStep(edit, objectId, axes, command, range));
    }

    function onRefusal(refusal, refused, shown) {
        wasRefused = true;
        outcomes.set(refused, { step: shown });
        explain(refusal);
    }

    function showFeedback() {
        if (isOver) return;
        const reached = outcomes.get(step)?.step ?? step;
        useFeedbackStore.setState({ readout: readout(reached) });
        onStep?.(reached);
    }

    useMirrorStore.setState({ objectId });
    const preview = isPrepared
        ? beginPrepared(stage, kind, mirrored, constraint)
        : beginLiveEdit(stage.document, kind, mirrored, { start, onRefusal });

    function move(pointer) {
        if (stepAlong(constraint, pointer) === step) return;
        step = stepAlong(constraint, pointer);
        hasStepped ||= step !== start;
        preview.show(step).then(showFeedback);
        showFeedback();
    }

    function tellOutcome(hasChanged, pointer) {
        const notice = outcomes.get(step)?.notice;
        if (notice) showToast(notice);
        else if (!hasChanged && step !== start && !wasRefused) showToast('sculpt.noChange');
        else if (!hasStepped) explainStandstill(constraint, pointer);
    }

    function end() {
        isOver = true;
        clearHighlight(stage);
    }

    return {
        move,
        release(pointer) {
            move(pointer);
            end();
            preview.commit().then((hasChanged) => tellOutcome(hasChanged, pointer), explain);
        },
        cancel() {
            end();
            preview.cancel();
        },
    };
}
