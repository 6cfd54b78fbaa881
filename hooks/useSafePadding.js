import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A padding style that clears notches and the home bar, and is at least `least` on each side. */
export function useSafePadding(least) {
    const { top, right, bottom, left } = useSafeAreaInsets();
    return {
        paddingTop: Math.max(top, least),
        paddingRight: Math.max(right, least),
        paddingBottom: Math.max(bottom, least),
        paddingLeft: Math.max(left, least),
    };
}
