import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useRef } from 'react';

import { worldBounds } from '../../engine/project/bounds.js';
import { Refusal } from '../../engine/Refusal.js';
import { frame } from '../../viewport/camera.js';
import { solidObjects } from './tools/targets.js';

const SIZE = { width: 480, height: 360 };
const BACKGROUND = 0x2b3045;
// A card has no toolbars to leave room for.
const NEARER = 0.85;
const IDLE_MS = 4000;

function encode(rgba) {
    const data = Skia.Data.fromBytes(rgba);
    const format = { ...SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const image = Skia.Image.MakeImage(format, data, SIZE.width * 4);
    const png = image.encodeToBytes();
    image.dispose();
    return png;
}

/** Redraws the project's card whenever work pauses, and gives a function that does it now. */
export function useThumbnail({ document, scene }, saveThumbnail, isShowing) {
    const isStale = useRef(true);

    const refresh = useCallback(async () => {
        if (!isStale.current || document.openEdit() !== null) return;
        isStale.current = false;
        const { project } = document;
        const framed = frame(worldBounds(project, solidObjects(project)), SIZE);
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
