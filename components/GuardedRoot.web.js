import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { touchGuard } from '../hooks/gestures/touchGuard.js';

// Touch and mouse events, and then the click, follow the pointer event that they repeat.
let isLatestStray = false;

const contactOf = ({ clientX, clientY, timeStamp, pointerType, width, height, target }) => ({
    x: clientX,
    y: clientY,
    time: timeStamp,
    kind: pointerType,
    size: Math.max(width, height),
    target,
});

function dropIfStray(event) {
    if (!isLatestStray) return;
    event.preventDefault();
    event.stopPropagation();
}

const LISTENERS = {
    pointerdown(event) {
        isLatestStray = touchGuard.down(event.pointerId, contactOf(event));
        dropIfStray(event);
    },
    pointerup: (event) => (isLatestStray = touchGuard.up(event.pointerId, contactOf(event))),
    pointercancel: (event) => touchGuard.forget(event.pointerId),
    mousedown: dropIfStray,
    // A key or a screen reader clicks with no detail.
    click: (event) => event.detail > 0 && dropIfStray(event),
};

const takesTouch = ({ nativeEvent }) => isLatestStray && nativeEvent.type === 'touchstart';

/** As GuardedRoot.js. In a browser, a button answers to clicks and not to the responder system. */
export default function GuardedRoot({ children }) {
    useEffect(() => {
        const mounted = new AbortController();
        for (const [name, listener] of Object.entries(LISTENERS)) {
            window.addEventListener(name, listener, { capture: true, signal: mounted.signal });
        }
        return () => mounted.abort();
    }, []);
    return (
        <View style={styles.root} onStartShouldSetResponderCapture={takesTouch}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
