import { useCallback, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useEditorStore } from '../../data/store/editorStore.js';
import { attempt } from '../../data/store/toastStore.js';
import { IDLE, recognise } from './recognise.js';
import { createToolDriver } from './toolDriver.js';

/**
 * The worklet that takes a PointerSurface's events. `startGesture(pointer)` answers each press on
 * the JavaScript thread (see toolDriver.js); the worklet `onAction` sees every action first.
 */
export function useGestures(startGesture, onAction) {
    const state = useSharedValue(IDLE);
    const claim = useSharedValue({ press: 0, drags: 'never' });
    const driver = useMemo(() => createToolDriver(startGesture, attempt), [startGesture]);
    const document = useEditorStore((editor) => editor.document);
    useEffect(() => driver.cancel, [driver]);
    useEffect(() => document?.subscribe(driver.onDocumentChange), [document, driver]);

    const perform = useCallback(
        (action) => {
            if (action.type === 'press') {
                claim.set({ press: action.press, drags: driver.press(action.pointer) });
            } else if (action.type === 'undo' || action.type === 'redo') {
                document?.[action.type]();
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
