import { useRef } from 'react';
import { Platform } from 'react-native';

import { touchGuard } from './gestures/touchGuard.js';
import { commitTypedText } from './useCommittedText.js';

/** The style that keeps a browser from scrolling or selecting under a drag. */
export const DRAG_STYLE = Platform.select({ web: { touchAction: 'none', userSelect: 'none' } });

const SIDEWAYS_SLOP = 6;

const preventDefault = (event) => event.preventDefault();

// Otherwise Chrome takes a quick drag for a fling, and swallows the tap that follows.
const NO_FLING = Platform.select({
    web: { ref: (element) => element?.addEventListener('touchmove', preventDefault) },
});

const isMeant = () => !touchGuard.isPenDown();

/** The `handlers` that keep a drag to its end, once `measure(event)` has seen where it began. */
function useDrag({ onStart, onMove, onEnd }) {
    const corner = useRef(null);
    const follow = ({ nativeEvent: { pageX, pageY } }) =>
        onMove({ x: pageX - corner.current.x, y: pageY - corner.current.y });
    return {
        measure({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
            corner.current = { x: pageX - locationX, y: pageY - locationY };
        },
        handlers: {
            onResponderGrant(event) {
                commitTypedText();
                onStart?.();
                follow(event);
                // Keeps an Android scroll view from taking the drag.
                return true;
            },
            onResponderTerminationRequest: () => false,
            onResponderMove: follow,
            onResponderRelease: onEnd,
            onResponderTerminate: onEnd,
        },
    };
}

/**
 * The props of a view that keeps every drag that starts on it. `onMove({ x, y })` hears of the
 * press too, in points from the view's top left. Its children must take no pointer events.
 */
export function useDragResponder(callbacks) {
    const { measure, handlers } = useDrag(callbacks);
    return {
        ...handlers,
        ...NO_FLING,
        onStartShouldSetResponder: isMeant,
        onResponderGrant(event) {
            measure(event);
            return handlers.onResponderGrant(event);
        },
    };
}

/**
 * The same for taps and sideways drags alone, so that a scroll may start on the `track`. Only a new
 * responder can stop a scroll view, so its `parent` takes over once the drag has shown its way.
 */
export function useSidewaysResponder(callbacks) {
    const { measure, handlers } = useDrag(callbacks);
    // Where a touch began, for as long as it may still be a tap.
    const press = useRef(null);

    function goesSideways({ nativeEvent: { pageX, pageY, type } }) {
        if (press.current === null) return false;
        const across = Math.abs(pageX - press.current.pageX);
        const down = Math.abs(pageY - press.current.pageY);
        const isMouse = type === 'mousemove';
        if (!isMouse && Math.max(across, down) <= SIDEWAYS_SLOP) return false;
        press.current = null;
        return isMouse || across > down;
    }

    return {
        parent: { ...handlers, onMoveShouldSetResponder: goesSideways },
        track: {
            onStartShouldSetResponder: isMeant,
            onResponderGrant(event) {
                measure(event);
                press.current = { pageX: event.nativeEvent.pageX, pageY: event.nativeEvent.pageY };
            },
            onResponderTerminate: () => (press.current = null),
            onResponderRelease(event) {
                if (press.current === null) return;
                press.current = null;
                handlers.onResponderGrant(event);
                handlers.onResponderRelease?.();
            },
        },
    };
}
