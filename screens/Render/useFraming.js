import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { moveCamera } from '../../hooks/gestures/moveCamera.js';
import { IDLE, recognise } from '../../hooks/gestures/recognise.js';
import { cameraFor } from './framing.js';

/**
 * The `onPointer` and `onWheel` that move `view` as in the Editor, for a picture `shownHeight` high
 * in the middle of a `room`. A turn keeps the subject fitted, and a pinch or a pan frames it by hand.
 */
export function useFraming(view, subject, shot, room, shownHeight, disabled) {
    const recognised = useSharedValue(IDLE);
    const { width, height, turns, orthographic } = shot;

    const move = useCallback(
        (action) => {
            'worklet';
            if (disabled || (action.type !== 'orbit' && action.type !== 'panZoom')) return;
            const from = cameraFor(subject, view.get(), { width, height, turns, orthographic }, 0);
            const fits = view.get().fits && action.type === 'orbit';
            const size = { width: room.width, height: shownHeight };
            const focus = action.focus && {
                x: action.focus.x,
                y: action.focus.y - (room.height - shownHeight) / 2,
            };
            view.set({ ...moveCamera(from, size, subject.centre, { ...action, focus }), fits });
        },
        [view, subject, width, height, turns, orthographic, room, shownHeight, disabled],
    );

    const onPointer = useCallback(
        (event) => {
            'worklet';
            const last = recognised.get();
            const { state, actions } = recognise(last, event, {
                press: last.press,
                drags: 'never',
            });
            recognised.set(state);
            for (const action of actions) move(action);
        },
        [recognised, move],
    );

    const onWheel = useCallback(
        (focus, factor) => move({ type: 'panZoom', dx: 0, dy: 0, focus, factor }),
        [move],
    );
    return { onPointer, onWheel };
}
