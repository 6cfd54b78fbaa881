import { fromHsv, toHsv } from '../../project/colour.js';
import { clamp } from '../../vector.js';

// Hue shifting, as pixel artists build a ramp: shadows lean to blue and lights to yellow. A step
// scales the value and never clips it, so colours that differ still do afterwards.

const COOL_HUE = 245 / 360;
const WARM_HUE = 55 / 360;
const HUE_STEP = 5 / 360;

function hueTowards({ hue, saturation }, target) {
    if (saturation === 0) return target;
    const gap = ((target - hue + 1.5) % 1) - 0.5;
    return (hue + clamp(gap, -HUE_STEP, HUE_STEP) + 1) % 1;
}

const STEPS = {
    darken: (hsv) => ({
        hue: hueTowards(hsv, COOL_HUE),
        saturation: hsv.saturation + (1 - hsv.saturation) * 0.05,
        value: hsv.value * 0.78,
    }),
    lighten: (hsv) => ({
        hue: hueTowards(hsv, WARM_HUE),
        saturation: hsv.saturation * 0.78,
        value: hsv.value + (1 - hsv.value) * 0.28,
    }),
};

export const SHADES = Object.keys(STEPS);

/** The next colour along the ramp. `shade` is one of SHADES. */
export const shaded = (rgb, shade) => fromHsv(STEPS[shade](toHsv(rgb)));
