import { useCallback, useEffect, useRef } from 'react';

import { withImage } from '../../components/skiaPixels.js';
import { worldBounds } from '../../engine/project/bounds.js';
import { renderedObjects } from '../../engine/project/project.js';
import { Refusal } from '../../engine/Refusal.js';
import { frame } from '../../viewport/camera.js';

const SIZE = { width: 480, height: 360 };
const BACKGROUND = 0x2b3045;
// A card has no toolbars to leave room for.
const NEARER = 0.85;
const IDLE_MS = 4000;

const encode = (rgba) => withImage(rgba, SIZE.width, SIZE.height, (image) => image.encodeToBytes());

/** Redraws the project's card whenever work pauses, and gives a function that does it now. */
export function useThumbnailRefresh({ document, scene }, saveThumbnail, isShowing) {
    const isStale = useRef(true);

    const refresh = useCallback(async () => {
        if (!isStale.current || document.openEdit() !== null) return;
        isStale.current = false;
        const { project } = document;
        const framed = frame(worldBounds(project, renderedObjects(project)), SIZE);
        const camera = { ...framed, distance: framed.distance * NEARER };
        try {
            const rgba = await scene.capture({
                ...SIZE,
                camera,
                background: BACKGROUND,
                draft: true,
            });
            await saveThumbnail(encode(rgba));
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
