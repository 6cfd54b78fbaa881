import { MIXED_COLOURS } from '../../history/colourSlots.js';
import { mixColours } from '../../project/colour.js';
import { SOFT_RINGS } from '../brush/tip.js';
import { shaded } from './shade.js';

/** Whether the result depends on what is already there. */
export const mixes = ({ opacity, shade, hardness }) =>
    opacity < 1 || shade !== null || hardness < 1;

/**
 * Gives `mix(before, block, ink, ring)`: what a texel becomes under a palette index of ink, at a
 * ring of coverage. 0 stands for the bare block, whose colour is `block`. Make it before the ink.
 */
export function createMixer(edit, settings) {
    const { opacity, shade } = settings;
    const { entries } = edit.project.palette;
    const knownByRing = Array.from({ length: SOFT_RINGS }, () => new Map());
    const isOpaque = opacity === 1 && shade === null;
    if (mixes(settings)) edit.reserveColours(MIXED_COLOURS);

    function blend(under, over, ring) {
        const share = opacity * (1 - ring / SOFT_RINGS);
        const below = entries[under];
        const above = shade === null ? entries[over] : { ...below, rgb: shaded(below.rgb, shade) };
        const { material, emissiveStrength } = share >= 0.5 ? above : below;
        const rgb = mixColours(below.rgb, above.rgb, share);
        return edit.colourIndex({ rgb, material, emissiveStrength });
    }

    return (before, block, ink, ring) => {
        if (isOpaque && ring === 0) return ink;
        if (shade !== null && ink === 0) return before;
        const under = before || block;
        const over = ink || block;
        const key = under * 65536 + over;
        let mixed = knownByRing[ring].get(key);
        if (mixed === undefined) knownByRing[ring].set(key, (mixed = blend(under, over, ring)));
        if (ink === 0 && mixed === block) return 0;
        return mixed === under ? before : mixed;
    };
}
