import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const KINDS = { [PointerType.STYLUS]: 'pen', [PointerType.MOUSE]: 'mouse' };

/** Sends raw pointer events (see hooks/gestures/recognise.js) to the worklet `onPointer`. */
export default function PointerSurface({ onPointer, onHover, onWheel, ...viewProps }) {
    const pressure = useSharedValue(1);

    const gesture = useMemo(() => {
        const forward =
            (type) =>
            ({ changedTouches, pointerType }) => {
                'worklet';
                const kind = KINDS[pointerType] ?? 'touch';
                const shared = { type, kind, time: Date.now(), pressure: pressure.get() };
                for (const { id, x, y } of changedTouches) onPointer({ ...shared, id, x, y });
            };
        // Touch events carry no pressure; only a pan's own events do.
        const notePressure = ({ stylusData }) => {
            'worklet';
            pressure.set(stylusData?.pressure >= 0 ? stylusData.pressure : 1);
        };
        return Gesture.Pan()
            .minDistance(0)
            .onBegin(notePressure)
            .onUpdate(notePressure)
            .onTouchesDown(forward('down'))
            .onTouchesMove(forward('move'))
            .onTouchesUp(forward('up'))
            .onTouchesCancelled(forward('cancel'));
    }, [onPointer, pressure]);

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} {...viewProps} />
        </GestureDetector>
    );
}
