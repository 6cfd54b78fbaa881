import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { useTypeface } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import { usePaintStore } from '../../../data/store/paintStore.js';
import { letterMask, missingLetters } from './letterMask.js';

// A browser never frees a typeface, so the first one loaded serves from then on.
let kept = null;

function usePixelTypeface() {
    const loaded = useTypeface(kept === null ? PressStart2P_400Regular : null);
    useEffect(() => {
        kept ??= loaded;
    }, [loaded]);
    return kept ?? loaded;
}

/**
 * `{ words, size, mask, missing }`, or null until the font is ready. The mask is null while there
 * is nothing to draw or any letter is missing.
 */
export function useLettering() {
    const typeface = usePixelTypeface();
    const typed = usePaintStore((state) => state.words);
    const size = usePaintStore((state) => state.textSize);
    return useMemo(() => {
        if (typeface === null) return null;
        // Some keyboards send an accent apart from its letter; the font has them only joined.
        const words = typed.normalize('NFC');
        const missing = missingLetters(typeface, words);
        const mask = missing.length === 0 ? letterMask(typeface, words, size) : null;
        return { words, size, mask, missing };
    }, [typeface, typed, size]);
}
