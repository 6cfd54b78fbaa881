import { useCallback, useEffect, useRef } from 'react';

import { Refusal } from '../../engine/Refusal.js';
import { captureThumbnail } from '../Projects/captureThumbnail.js';

// Sooner than the status turns to "Saved".
const IDLE_MS = 1500;

/** Redraws the project's card whenever work pauses, and gives a function that does it now. */
export function useThumbnailRefresh({ document, scene }, saveThumbnail, isShowing) {
    const isStale = useRef(true);

    const refresh = useCallback(async () => {
        if (!isStale.current || document.openEdit() !== null) return;
        isStale.current = false;
        const { project } = document;
        const { updatedAt, revision } = project;
        try {
            const png = await captureThumbnail(project, scene);
            // It may show part of a gesture that began meanwhile.
            if (project.revision !== revision) isStale.current = true;
            else await saveThumbnail({ png, updatedAt });
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            isStale.current = true;
        }
    }, [document, scene, saveThumbnail]);

    useEffect(() => {
        if (!isShowing) return undefined;
        let timer = setTimeout(refresh, IDLE_MS);
        const unsubscribe = document.subscribe(() => {
            isStale.current = true;
            clearTimeout(timer);
            timer = setTimeout(refresh, IDLE_MS);
        });
        return () => {
            unsubscribe();
            clearTimeout(timer);
        };
    }, [document, refresh, isShowing]);

    return refresh;
}
