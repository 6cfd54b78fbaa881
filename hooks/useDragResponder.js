import { useRef } from 'react';
import { Platform } from 'react-native';

/** The style that keeps a browser from scrolling or selecting under a drag. */
export const DRAG_STYLE = Platform.select({ web: { touchAction: 'none', userSelect: 'none' } });

/**
 * The props of a view that keeps every drag that starts on it. `onMove({ x, y })` hears of the
 * press too, in points from the view's top left. Its children must take no pointer events.
 */
export function useDragResponder({ onStart, onMove, onEnd }) {
    const corner = useRef(null);
    const follow = ({ nativeEvent: { pageX, pageY } }) =>
        onMove({ x: pageX - corner.current.x, y: pageY - corner.current.y });

    function grab(event) {
        const { pageX, pageY, locationX, locationY } = event.nativeEvent;
        corner.current = { x: pageX - locationX, y: pageY - locationY };
        onStart?.();
        follow(event);
        // Keeps an Android scroll view from taking the drag.
        return true;
    }

    return {
        onStartShouldSetResponder: () => true,
        onResponderTerminationRequest: () => false,
        onResponderGrant: grab,
        onResponderMove: follow,
        onResponderRelease: onEnd,
        onResponderTerminate: onEnd,
    };
}
