import { PALETTE_LIMIT, paletteIndex } from '../../project/palette.js';
import { SOFT_RINGS } from '../brush/tip.js';

// Soft strokes over one another make new colours without end. Once half the palette is taken they
// keep to 16 levels a channel, so that there is always room for a colour that the user chooses.
const COARSE_STEP = 17;

function mixChannel(under, over, shift, share, step) {
    const from = (under >> shift) & 255;
    return (Math.round((from + (((over >> shift) & 255) - from) * share) / step) * step) << shift;
}

/** Gives `blend(under, over, ring)`: the palette index of one colour thinly over another. */
export function createBlender(palette) {
    const known = new Map();
    return (under, over, ring) => {
        if (under === over) return over;
        const key = (under * 65536 + over) * SOFT_RINGS + ring;
        if (!known.has(key)) {
            const share = 1 - ring / SOFT_RINGS;
            const [below, above] = [palette.entries[under], palette.entries[over]];
            const step = palette.entries.length < PALETTE_LIMIT / 2 ? 1 : COARSE_STEP;
            const channel = (shift) => mixChannel(below.rgb, above.rgb, shift, share, step);
            const rgb = channel(16) | channel(8) | channel(0);
            known.set(key, paletteIndex(palette, { ...(share >= 0.5 ? above : below), rgb }));
        }
        return known.get(key);
    };
}
