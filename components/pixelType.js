import { Platform } from 'react-native';

import { PIXEL_FONT, TYPE_SCALE } from '../constants/index.js';

// The font squeezes "fi" into one cell. React Native has no switch for ligatures, but devices drop
// them from spaced text, Android past 0.03 em. A browser's are off in public/index.html.
const SPACING_EM = Platform.OS === 'web' ? 0 : -0.04;

/** The text style of the pixel font at `size`, a key of TYPE_SCALE. */
export const pixelType = (size) => ({
    fontFamily: PIXEL_FONT,
    fontSize: TYPE_SCALE[size],
    letterSpacing: SPACING_EM * TYPE_SCALE[size],
});
