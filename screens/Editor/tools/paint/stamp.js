import { usePaintStore } from '../../../../data/store/paintStore.js';
import { beginStamp, markArea } from '../../../../engine/paint/index.js';
import StampOptions from '../../Paint/StampOptions.js';
import { clearHighlight } from '../highlight.js';
import { showSize } from './draw.js';
import { placingGesture } from './placement.js';
import { MASKING_STENCIL, OPACITY } from './reminders.js';
import { takeUp } from './tray.js';

function markingGesture({ stage, view, sample }, firstPointer) {
    const marking = markArea(view, sample(firstPointer));

    function move(pointer) {
        const { width, height, region } = marking.move(sample(pointer));
        usePaintStore.setState({ outlined: region });
        showSize({ width, height });
    }

    function cancel() {
        usePaintStore.setState({ outlined: null });
        clearHighlight(stage);
    }

    function release(pointer) {
        marking.move(sample(pointer));
        cancel();
        const { picture, anchor, region, source } = marking.take();
        takeUp(stage.document, { picture });
        const placement = { begin: beginStamp, picture, anchor, turns: 0, source, moves: false };
        usePaintStore.setState({ placement, outlined: region });
    }

    return marking && { drags: 'now', move, release, cancel };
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
