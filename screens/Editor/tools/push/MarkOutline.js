import { useEffect } from 'react';

import { reachOutline } from '../../../../engine/sculpt/reachOutline.js';
import { MARK_LOOK } from './mark.js';
import { clearMark, usePushSettings } from './settings.js';

/** Outlines what is marked, until the model or the tool changes. It draws no view. */
export default function MarkOutline({ stage: { scene, document } }) {
    const mark = usePushSettings((settings) => settings.mark);
    useEffect(() => clearMark, []);
    useEffect(() => {
        if (mark === null) return undefined;
        const outline = reachOutline(document.project, mark.element, mark.reach);
        scene.setOverlay('mark', { objectId: mark.element.objectId, ...outline, ...MARK_LOOK });
        const unsubscribe = document.subscribe(({ type }) => type !== 'cancel' && clearMark());
        return () => {
            unsubscribe();
            scene.setOverlay('mark', null);
        };
    }, [scene, document, mark]);
    return null;
}
