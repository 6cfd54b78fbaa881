import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, GAP, INK, TOUCH_SIZE } from '../constants/index.js';
import { clamp } from '../engine/vector.js';
import { useSidewaysResponder } from '../hooks/useDragResponder.js';
import Caption from './Caption.js';

const KNOB_WIDTH = 16;
const INLINE_CAPTION_WIDTH = 108;
const STEPS_BY_KEY = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };
const STEPS_BY_ACTION = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS_BY_ACTION).map((name) => ({ name }));

/**
 * Every drag, tap or key press calls `onStart()`, then `onChange(value)` for each new value, then
 * `onEnd(value)`. `valueText` is how the value reads in the caption, which `inline` puts
 * beside the track. An inline slider's `style` may narrow it.
 */
export default function Slider({
    label,
    value,
    valueText = String(value),
    min,
    max,
    step = 1,
    inline,
    disabled,
    onStart,
    onChange,
    onEnd,
    style,
}) {
    const width = useRef(0);
    const dragged = useRef(value);
    const share = `${(100 * (value - min)) / (max - min)}%`;

    function snap(raw) {
        const stepped = min + Math.round((raw - min) / step) * step;
        return Number(clamp(stepped, min, max).toFixed(6));
    }

    const responder = useSidewaysResponder({
        onStart() {
            dragged.current = value;
            onStart?.();
        },
        onMove({ x }) {
            const along = (x - KNOB_WIDTH / 2) / (width.current - KNOB_WIDTH);
            const next = snap(min + along * (max - min));
            if (next === dragged.current) return;
            dragged.current = next;
            onChange(next);
        },
        onEnd: () => onEnd?.(dragged.current),
    });

    function nudge(steps) {
        if (steps === undefined || disabled) return;
        const next = snap(value + steps * step);
        onStart?.();
        onChange(next);
        onEnd?.(next);
    }

    return (
        <View
            style={[inline && styles.inline, disabled && styles.disabled, style]}
            {...responder.parent}
        >
            <Caption label={label} value={valueText} />
            <View
                accessible
                role="slider"
                tabIndex={0}
                aria-label={label}
                aria-disabled={disabled}
                aria-valuetext={valueText}
                // Devices take only whole numbers here, and read the text instead.
                {...Platform.select({
                    web: { 'aria-valuemin': min, 'aria-valuemax': max, 'aria-valuenow': value },
                })}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={(event) =>
                    nudge(STEPS_BY_ACTION[event.nativeEvent.actionName])
                }
                onKeyDown={(event) => nudge(STEPS_BY_KEY[event.nativeEvent.key])}
                onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
                {...responder.track}
                style={[styles.touchArea, inline && styles.inlineTrack]}
            >
                <View style={styles.track}>
                    <View style={[styles.filled, { width: share }]} />
                    <View style={[styles.knob, { left: share }]} />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    inline: { width: 236, height: TOUCH_SIZE, justifyContent: 'center', paddingLeft: GAP.tiny },
    // The track keeps its place as the caption grows.
    inlineTrack: { position: 'absolute', left: INLINE_CAPTION_WIDTH, right: 0 },
    disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
    touchArea: {
        height: TOUCH_SIZE,
        minWidth: 2 * TOUCH_SIZE,
        paddingHorizontal: KNOB_WIDTH / 2,
        justifyContent: 'center',
        ...Platform.select({
            web: { cursor: 'pointer', touchAction: 'pan-y', userSelect: 'none' },
        }),
    },
    track: { height: 8, backgroundColor: INK.track, pointerEvents: 'none' },
    filled: { height: '100%', backgroundColor: INK.yellow },
    knob: {
        position: 'absolute',
        top: -10,
        width: KNOB_WIDTH,
        height: 28,
        marginLeft: -KNOB_WIDTH / 2,
        backgroundColor: INK.white,
        borderColor: INK.black,
        borderWidth: 2,
    },
});
