import { useCallback, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { i18n } from '../../constants/index.js';
import { useEditorStore } from '../../data/store/editorStore.js';
import { attempt, retireToast, showToast } from '../../data/store/toastStore.js';
import { commitTypedText } from '../useCommittedText.js';
import { IDLE, recognise } from './recognise.js';
import { createToolDriver } from './toolDriver.js';
import { touchGuard } from './touchGuard.js';

/** Undoes or redoes, and says what, since a gesture can be made unawares. */
async function stepThroughHistory(document, direction) {
    let kind = null;
    const unsubscribe = document.subscribe(({ type, patch }) => {
        // Undo may take back an unfinished edit instead of a step.
        if (type === direction || type === 'cancel') kind = patch.kind;
    });
    try {
        if (!(await document[direction]())) return showToast(`edits.${direction}.nothing`);
        const edit = i18n.t([`edits.kinds.${kind}`, 'edits.otherKind']);
        return showToast(`edits.${direction}.done`, { edit });
    } finally {
        unsubscribe();
    }
}

/** Gives what a drag from this press would mean. */
function press(driver, pointer) {
    const { pageX, pageY, time } = pointer;
    // A browser's stray touches never come this far, but a device's gestures pass GuardedRoot by.
    if (touchGuard.isPenDown(driver) || touchGuard.isSecondTap({ x: pageX, y: pageY, time })) {
        return 'never';
    }
    if (pointer.kind === 'pen') touchGuard.penDown(driver);
    retireToast();
    // A finger touches the model to put the keyboard away, and a number pad offers no other way.
    if (commitTypedText() && pointer.kind === 'touch') return 'never';
    return driver.press(pointer);
}

/**
 * The worklet that takes a PointerSurface's events. `startGesture(pointer)` answers each press on
 * the JavaScript thread (see toolDriver.js); the worklet `onAction` sees every action first.
 */
export function useGestures(startGesture, onAction) {
    const state = useSharedValue(IDLE);
    const claim = useSharedValue({ press: 0, drags: 'never' });
    const driver = useMemo(() => createToolDriver(startGesture, attempt), [startGesture]);
    const document = useEditorStore((editor) => editor.document);
    useEffect(
        () => () => {
            driver.cancel();
            touchGuard.penUp(driver, -Infinity);
        },
        [driver],
    );
    useEffect(() => document?.subscribe(driver.onDocumentChange), [document, driver]);

    const perform = useCallback(
        (action) => {
            if (action.type === 'press') {
                claim.set({ press: action.press, drags: press(driver, action.pointer) });
            } else if (action.type === 'penUp') {
                touchGuard.penUp(driver, action.time);
            } else if (action.type === 'undo' || action.type === 'redo') {
                if (document && !touchGuard.mayBeHand(action)) {
                    stepThroughHistory(document, action.type);
                }
            } else {
                driver[action.type](action);
            }
        },
        [claim, document, driver],
    );

    return useCallback(
        (event) => {
            'worklet';
            const next = recognise(state.get(), event, claim.get());
            state.set(next.state);
            for (const action of next.actions) {
                onAction?.(action);
                const movesCamera = action.type === 'orbit' || action.type === 'panZoom';
                if (!movesCamera) scheduleOnRN(perform, action);
            }
        },
        [state, claim, onAction, perform],
    );
}
