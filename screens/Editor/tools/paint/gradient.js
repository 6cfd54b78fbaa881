import { paintSettings, usePaintStore } from '../../../../data/store/paintStore.js';
import { explain } from '../../../../data/store/toastStore.js';
import { beginRedrawnEdit } from '../../../../engine/history/redrawnEdit.js';
import { beginGradient, dragGuide, FILL_AREAS } from '../../../../engine/paint/index.js';
import GradientOptions from '../../Paint/GradientOptions.js';
import { clearHighlight, highlight } from '../highlight.js';
import { fillAt } from './fill.js';
import { MASKING_STENCIL, OPACITY } from './reminders.js';

/** Over a large area the drag shows as a line, and the fill follows on release. */
function guidedGesture(target, settings, first) {
    const { stage, view, sample, showGuide } = target;
    function hideGuide() {
        clearHighlight(stage);
        showGuide?.(null);
    }
    return {
        drags: 'now',
        move(pointer) {
            const last = sample(pointer);
            const guide = dragGuide(view, first, last);
            showGuide?.([first.x, first.y, last.x, last.y]);
            if (guide !== null) highlight(stage, { ...guide, onTop: true });
        },
        release(pointer) {
            hideGuide();
            fillAt(target, settings, first, sample(pointer));
        },
        cancel: hideGuide,
    };
}

function gesture(target, firstPointer) {
    const { stage, view, sample } = target;
    const settings = { ...paintSettings(), fillMode: usePaintStore.getState().gradientArea };
    const handle = beginRedrawnEdit(stage.document, 'fill', { onError: explain });
    let gradient = null;
    try {
        gradient = beginGradient(handle.edit, view, settings, sample(firstPointer));
    } finally {
        if (gradient === null) handle.cancel();
    }
    if (gradient === null) return guidedGesture(target, settings, sample(firstPointer));
    const move = (pointer) => handle.redraw(gradient.moving(sample(pointer)));
    return {
        drags: 'now',
        move,
        release(pointer) {
            move(pointer);
            handle.whenDrawn(() => {
                gradient.end();
                handle.finish();
            });
        },
        cancel: handle.cancel,
    };
}

export default {
    id: 'gradient',
    name: 'paint.tools.gradient',
    icon: 'gradient',
    hint: 'paint.hints.gradient',
    settings: usePaintStore,
    modes: FILL_AREAS.map((id) => ({ id, name: `paint.fillModes.${id}` })),
    modeKey: 'gradientArea',
    gesture,
    reminders: [OPACITY, MASKING_STENCIL],
    Options: GradientOptions,
};
