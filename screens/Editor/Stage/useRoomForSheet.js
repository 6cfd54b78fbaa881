import { useEffect } from 'react';

import { SHEET_WIDTH } from '../../../constants/index.js';
import { pan } from '../../../viewport/camera.js';

// From the middle of a phone's screen to the middle of what a sheet leaves free.
const SHIFT = SHEET_WIDTH.phone / 2;

/** Slides the model aside while a sheet would cover it. */
export function useRoomForSheet(stage, isCovered) {
    useEffect(() => {
        if (!isCovered) return undefined;
        const slide = (dx) => stage.shared.camera.set(pan(stage.camera(), stage.size(), dx, 0));
        slide(-SHIFT);
        return () => slide(SHIFT);
    }, [stage, isCovered]);
}
