import { useCallback } from 'react';

import { moveCamera } from '../../../hooks/gestures/moveCamera.js';
import { stepAlong } from '../tools/dragConstraint.js';

/** The worklet that moves the camera and the push preview without waiting for JavaScript. */
export function useStageActions(stage) {
    const { size, camera, touched, constraint, previewStep } = stage.shared;
    return useCallback(
        (action) => {
            'worklet';
            if (action.type === 'orbit' || action.type === 'panZoom') {
                camera.set(moveCamera(camera.get(), size.get(), touched.get(), action));
            } else if (action.type === 'drag' && constraint.get() !== null) {
                previewStep.set(stepAlong(constraint.get(), action.pointer));
            }
        },
        [size, camera, touched, constraint, previewStep],
    );
}
