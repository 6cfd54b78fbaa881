import { SOFT_RINGS } from '../brush/tip.js';

function mixChannel(under, over, shift, share) {
    const from = (under >> shift) & 255;
    return Math.round(from + (((over >> shift) & 255) - from) * share) << shift;
}

/** Gives `blend(under, over, ring)`: the palette index of one colour thinly over another. */
export function createBlender(edit) {
    const { palette } = edit.project;
    const known = new Map();
    return (under, over, ring) => {
        if (under === over) return over;
        const key = (under * 65536 + over) * SOFT_RINGS + ring;
        if (!known.has(key)) {
            const share = 1 - ring / SOFT_RINGS;
            const [below, above] = [palette.entries[under], palette.entries[over]];
            const channel = (shift) => mixChannel(below.rgb, above.rgb, shift, share);
            const rgb = channel(16) | channel(8) | channel(0);
            known.set(key, edit.colourIndex({ ...(share >= 0.5 ? above : below), rgb }));
        }
        return known.get(key);
    };
}
