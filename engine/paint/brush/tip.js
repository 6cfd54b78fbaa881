import { clamp } from '../../vector.js';

export const LARGEST_SIZE = 16;

/** A soft tip has this many rings of coverage, whole in the middle and a step fainter each. */
export const SOFT_RINGS = 4;

// The middle ring always holds the texels that touch the tip's centre.
const LEAST_RADIUS = 0.75;

export const ringCount = ({ hardness }) => (hardness < 1 ? SOFT_RINGS : 1);

function bitmapOf(size, square, radius) {
    const offsets = Array.from({ length: size }, (_, at) => at + 0.5 - size / 2);
    const covers = (x, y) =>
        (square ? Math.max(Math.abs(x), Math.abs(y)) : Math.sqrt(x * x + y * y)) <= radius + 1e-7;
    return offsets.map((y) => offsets.reduce((bits, x, at) => bits | (covers(x, y) << at), 0));
}

function createTip(size, settings) {
    const square = settings.shape === 'square';
    const rings = ringCount(settings);
    const outer = size / 2;
    const inner = Math.min(outer, Math.max(LEAST_RADIUS, outer * settings.hardness));
    const radii = Array.from({ length: rings }, (_, ring) =>
        ring === rings - 1 ? outer : inner + ((outer - inner) * ring) / (rings - 1),
    );
    // A bitmap is a ring as it falls on flat, plain faces: `size` row masks.
    return { size, square, radii, bitmaps: radii.map((radius) => bitmapOf(size, square, radius)) };
}

/** Gives the function from stylus pressure, 0 to 1, to the brush's tip. */
export function tipsFor(settings) {
    const tips = [];
    return (pressure = 1) => {
        const share = settings.pressure && pressure >= 0 ? Math.min(1, pressure) : 1;
        const size = clamp(Math.round(settings.size * share), 1, LARGEST_SIZE);
        return (tips[size] ??= createTip(size, settings));
    };
}

/** The centre of a tip put down near a texel coordinate: mid-texel if odd, a corner if even. */
export const snap = ({ size }, value) =>
    size & 1 ? clamp(Math.floor(value), 0, 15) + 0.5 : Math.round(value);
