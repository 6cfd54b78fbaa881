import { usePaintStore } from '../../../../data/store/paintStore.js';
import { explain } from '../../../../data/store/toastStore.js';
import { beginRedrawnEdit } from '../../../../engine/history/redrawnEdit.js';
import { beginStamp, markArea } from '../../../../engine/paint/index.js';
import StampOptions from '../../Paint/StampOptions.js';
import { clearHighlight } from '../highlight.js';
import { showSize } from './draw.js';
import { placingGesture } from './placement.js';
import { MASKING_STENCIL, OPACITY } from './reminders.js';
import { takeUp } from './tray.js';

function markingGesture({ stage, view, sample }, firstPointer) {
    const marking = markArea(view, sample(firstPointer));
    if (marking === null) return null;
    // It writes nothing, but keeps the model still while a large area is read between frames.
    const handle = beginRedrawnEdit(stage.document, 'paint', {
        onError(error) {
            stop();
            explain(error);
        },
    });

    // The reading can outlast the drag, and must not put a stamp down once the tool is put away.
    const stopWatching = usePaintStore.subscribe((now, before) => {
        if (now.paintTool !== before.paintTool || (before.outlined && !now.outlined)) stop();
    });

    function stop() {
        stopWatching();
        handle.cancel();
        usePaintStore.setState({ outlined: null });
        clearHighlight(stage);
    }

    function* moving(pointer) {
        const { width, height, region } = yield* marking.moving(sample(pointer));
        usePaintStore.setState({ outlined: region });
        showSize({ width, height });
    }

    function* taking(pointer) {
        yield* marking.moving(sample(pointer));
        const { picture, anchor, region, source } = yield* marking.taking();
        stop();
        takeUp(stage.document, { picture });
        const placement = { begin: beginStamp, picture, anchor, turns: 0, source, moves: false };
        usePaintStore.setState({ placement, outlined: region });
    }

    return {
        drags: 'now',
        move: (pointer) => handle.redraw(moving(pointer)),
        release: (pointer) => handle.redraw(taking(pointer)),
        cancel: stop,
    };
}

function gesture(target, pointer) {
    const picture = usePaintStore.getState().stamp;
    if (picture === null) return markingGesture(target, pointer);
    return placingGesture(target, pointer, { begin: beginStamp, picture });
}

export default {
    id: 'stamp',
    name: 'paint.tools.stamp',
    icon: 'stamp',
    hint: () => [usePaintStore.getState().stamp === null ? 'paint.hints.mark' : 'paint.hints.text'],
    bringsColours: true,
    places: beginStamp,
    gesture,
    reminders: [OPACITY, MASKING_STENCIL],
    Options: StampOptions,
};
