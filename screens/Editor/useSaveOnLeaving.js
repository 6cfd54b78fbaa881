import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { slicedEditEnded } from '../../engine/history/slicedEdit.js';

// A large scene that is still being drawn keeps its old picture rather than hold the user up.
const THUMBNAIL_PATIENCE_MS = 1500;

/** Back, on screen or Android's own, first brings the thumbnail and the files up to date. */
export function useSaveOnLeaving(document, refreshThumbnail, save) {
    const navigation = useNavigation();
    const isLeaving = useRef(false);
    usePreventRemove(true, async ({ data }) => {
        if (isLeaving.current) return;
        isLeaving.current = true;
        // A field commits its text as it loses the focus.
        Keyboard.dismiss();
        await slicedEditEnded(document);
        document.flush();
        const patience = new Promise((resolve) => setTimeout(resolve, THUMBNAIL_PATIENCE_MS));
        await Promise.race([refreshThumbnail(), patience]);
        // Work that could not be written stays in memory and is retried, so leaving is safe.
        await save();
        isLeaving.current = false;
        // If Export or Render was opened meanwhile, the action would close that instead.
        if (navigation.isFocused()) navigation.dispatch(data.action);
    });
}
