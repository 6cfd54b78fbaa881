import { useMemo } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import {
    pencilPressure,
    trackPressure,
    trackTouches,
    NO_TOUCHES,
} from '../hooks/gestures/trackTouches.js';

const KINDS = { [PointerType.STYLUS]: 'pen', [PointerType.MOUSE]: 'mouse' };
const HAS_APPLE_PENCIL = Platform.OS === 'ios';

// Quick taps on a surface all count, so GuardedRoot is not told of them.
const keepFromRoot = (event) => event.stopPropagation();

/** Sends raw pointer events (see hooks/gestures/recognise.js) to the worklet `onPointer`. */
export default function PointerSurface({ onPointer, onHover, onWheel, ...viewProps }) {
    const tracked = useSharedValue(NO_TOUCHES);

    const gesture = useMemo(() => {
        const dispatch = ({ state, events }) => {
            'worklet';
            tracked.set(state);
            for (const event of events) onPointer(event);
        };
        const onTouches =
            (type) =>
            ({ changedTouches, allTouches, pointerType }) => {
                'worklet';
                const kind = KINDS[pointerType] ?? 'touch';
                const report = { type, kind, time: Date.now(), changedTouches, allTouches };
                dispatch(trackTouches(tracked.get(), report));
            };
        const onPressure = ({ stylusData }) => {
            'worklet';
            const share = stylusData?.pressure;
            const pressure = HAS_APPLE_PENCIL && stylusData ? pencilPressure(share) : share;
            dispatch(trackPressure(tracked.get(), pressure));
        };
        const touches = Gesture.Pan()
            .onBegin(onPressure)
            .onTouchesDown(onTouches('down'))
            .onTouchesMove(onTouches('move'))
            .onTouchesUp(onTouches('up'))
            .onTouchesCancelled(onTouches('cancel'));
        // Pressure comes only from an active pan. It is a second one since on iOS a least distance
        // works by raising the number of fingers needed, again as each lands, and the first must
        // last until they have all lifted.
        const pressure = Gesture.Pan().minDistance(0).onUpdate(onPressure);
        return Gesture.Simultaneous(touches, pressure);
    }, [onPointer, tracked]);

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} onTouchEnd={keepFromRoot} {...viewProps} />
        </GestureDetector>
    );
}
