import { i18n } from '../../../../constants/index.js';
import { useFeedbackStore } from '../../../../data/store/feedbackStore.js';
import { paintSettings } from '../../../../data/store/paintStore.js';
import { explain } from '../../../../data/store/toastStore.js';
import { noteColourUsed } from '../../../../data/store/toolStore.js';
import { beginRedrawnEdit } from '../../../../engine/history/redrawnEdit.js';
import { brushOutline } from '../../../../engine/paint/index.js';
import { clearHighlight, highlight, WHITE } from '../highlight.js';

export const showSize = (size) =>
    useFeedbackStore.setState({ readout: i18n.t('paint.area', size) });

export function showOutline({ stage, view, sample }, pointer, overrides) {
    const outline = brushOutline(view, { ...paintSettings(), ...overrides }, sample(pointer));
    if (outline === null) clearHighlight(stage);
    else highlight(stage, { ...outline, colour: WHITE, width: 1.5 });
}

/** The gesture of a tool that follows the pointer: `begin` is one of engine/paint's. */
export const drawGesture = (begin, overrides) => (target, firstPointer) => {
    const { stage, view, sample } = target;
    const settings = { ...paintSettings(), ...overrides };
    const handle = beginRedrawnEdit(stage.document, 'paint', {
        onShown: showFeedback,
        onError(error) {
            stop();
            explain(error);
        },
    });
    let last = firstPointer;
    let stroke;
    let frame = null;

    // Samples can come several to a frame, and one outline is all that would be seen.
    function showFeedback() {
        frame ??= requestAnimationFrame(() => {
            frame = null;
            if (stroke.size) showSize(stroke.size());
            else showOutline(target, last, overrides);
        });
    }

    function show() {
        handle.show();
        showFeedback();
    }

    // A brush needs every sample, and a shape only the last.
    function moveTo(pointer) {
        if (stroke.moving) return handle.redraw(stroke.moving(sample(pointer)));
        stroke.move(sample(pointer));
        return show();
    }

    function finish() {
        stroke.end();
        if (handle.finish() && settings.colour && settings.shade === null) noteColourUsed();
        stop();
    }

    function stop() {
        cancelAnimationFrame(frame);
        clearHighlight(stage);
        handle.cancel();
    }

    try {
        stroke = begin(handle.edit, view, settings, sample(firstPointer));
        if (stroke.starting) handle.redraw(stroke.starting());
        else show();
    } catch (error) {
        stop();
        throw error;
    }

    return {
        drags: 'now',
        move(pointer) {
            last = pointer;
            moveTo(pointer);
        },
        release(pointer) {
            // A lifted stylus reports no pressure.
            const hasMoved = pointer.x !== last.x || pointer.y !== last.y;
            if (hasMoved) moveTo({ ...pointer, pressure: last.pressure });
            handle.whenDrawn(finish);
        },
        cancel: stop,
    };
};
