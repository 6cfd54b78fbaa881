import { useCallback } from 'react';

import { moveCamera } from '../../../hooks/gestures/moveCamera.js';
import { stepAlong } from '../tools/rail.js';

/** The worklet that moves the camera and the push preview without waiting for JavaScript. */
export function useStageActions(stage) {
    const { size, camera, touched, rail, pushDepth } = stage.shared;
    return useCallback(
        (action) => {
            'worklet';
            if (action.type === 'orbit' || action.type === 'slide') {
                camera.set(moveCamera(camera.get(), size.get(), touched.get(), action));
            } else if (action.type === 'drag' && rail.get() !== null) {
                pushDepth.set(stepAlong(rail.get(), action.pointer));
            }
        },
        [size, camera, touched, rail, pushDepth],
    );
}
