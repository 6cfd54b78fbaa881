import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { touchGuard } from '../hooks/gestures/touchGuard.js';
import { pencilPressure } from '../hooks/gestures/trackTouches.js';

const BUTTONS = [undefined, 'middle', 'right'];
const ZOOM_PER_WHEEL_PIXEL = 0.0015;
const PIXELS_PER_WHEEL_LINE = 32;
// Every browser on an iPad names this vendor.
const HAS_APPLE_PENCIL = navigator.vendor.startsWith('Apple') && navigator.maxTouchPoints > 0;

function pressureOf({ pointerType, pressure }) {
    if (pointerType !== 'pen') return 1;
    return HAS_APPLE_PENCIL ? pencilPressure(pressure) : pressure;
}

/** The browser's own events also tell mouse buttons, hovering and the wheel. */
export default function PointerSurface({ onPointer, onHover, onWheel, style, ...viewProps }) {
    const view = useRef(null);

    useEffect(() => {
        const element = view.current;
        const pointOf = ({ clientX, clientY }) => {
            const { left, top } = element.getBoundingClientRect();
            return { x: clientX - left, y: clientY - top };
        };
        const forward = (type, event) =>
            onPointer({
                ...pointOf(event),
                type,
                id: event.pointerId,
                time: event.timeStamp,
                kind: event.pointerType || 'mouse',
                button: BUTTONS[event.button],
                pressure: pressureOf(event),
                size: Math.max(event.width, event.height),
            });
        const listeners = {
            pointerdown(event) {
                // Quick taps on a surface all count, whatever it shows after the first.
                touchGuard.forget(event.pointerId);
                element.setPointerCapture(event.pointerId);
                forward('down', event);
            },
            pointermove(event) {
                if (event.buttons === 0) return onHover?.(pointOf(event));
                // A busy frame merges moves, and a fast curve would lose its shape.
                const merged = event.getCoalescedEvents?.() ?? [];
                for (const each of merged.length > 0 ? merged : [event]) forward('move', each);
            },
            pointerup: (event) => forward('up', event),
            pointercancel: (event) => forward('cancel', event),
            pointerleave: ({ pointerType }) => pointerType !== 'touch' && onHover?.(null),
            // Otherwise Chrome takes a quick drag for a fling, and swallows the tap that follows.
            touchmove: (event) => event.preventDefault(),
            contextmenu: (event) => event.preventDefault(),
            wheel(event) {
                event.preventDefault();
                const pixels = event.deltaY * (event.deltaMode === 0 ? 1 : PIXELS_PER_WHEEL_LINE);
                onWheel?.(pointOf(event), Math.exp(-pixels * ZOOM_PER_WHEEL_PIXEL));
            },
        };
        const mounted = new AbortController();
        for (const [name, listener] of Object.entries(listeners)) {
            element.addEventListener(name, listener, { passive: false, signal: mounted.signal });
        }
        return () => mounted.abort();
    }, [onPointer, onHover, onWheel]);

    return <View ref={view} style={[styles.surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    surface: { touchAction: 'none', userSelect: 'none' },
});
