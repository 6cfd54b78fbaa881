import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { useTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { usePaintStore } from '../../../data/store/paintStore.js';
import { letterMask, missingLetters } from './letterMask.js';

/** The typed words as a `mask`, which is null while there is nothing to draw or any is `missing`. */
export function useLettering() {
    const typeface = useTypeface(PressStart2P_400Regular);
    const typed = usePaintStore((state) => state.words);
    const size = usePaintStore((state) => state.textSize);
    return useMemo(() => {
        if (typeface === null) return { mask: null, missing: [] };
        // Some keyboards send an accent apart from its letter; the font has them only joined.
        const words = typed.normalize('NFC');
        const missing = missingLetters(typeface, words);
        return { mask: missing.length === 0 ? letterMask(typeface, words, size) : null, missing };
    }, [typeface, typed, size]);
}
