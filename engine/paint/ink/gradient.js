import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { directionToLocal } from '../../project/transform.js';
import { length, subtract } from '../../vector.js';
import { isUsable } from '../brush/resample.js';
import { positionOf, WORLD_UP } from '../surface/surfacePoint.js';
import { sampleSolidTexture } from './solidTexture.js';

/** @typedef {{ axis: number, from: number, to: number }} Gradient - In the object's sixteenths. */

// Ordered dithering, with Bayer's 4x4 matrix.
const THRESHOLDS = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5].map(
    (at) => (at + 0.5) / 16,
);
const NEVER_REPEATS = 2 ** 26;

// A drag that climbs by this much of its length means a level gradient.
const LEAST_CLIMB = 0.45;

/** The gradient of a drag from a surface point, or null while it is under a texel long. */
export function gradientOf(view, start, sample) {
    const { faceChart, u, v } = start;
    const { surface } = faceChart.face;
    const from = positionOf(faceChart, u, v);
    if (!isUsable(sample)) return null;
    const end = view.locate(sample);
    const isOnObject = end?.faceChart.face.surface === surface;
    const to = isOnObject ? positionOf(end.faceChart, end.u, end.v) : view.aim(start, sample);
    if (to === null) return null;
    const drag = subtract(to, from).map(Math.abs);
    const upright = directionToLocal(surface.transform, WORLD_UP).findIndex(Boolean);
    const isLevel = drag[upright] >= LEAST_CLIMB * length(drag);
    const axis = isLevel ? upright : drag.indexOf(Math.max(...drag));
    if (drag[axis] < 1) return null;
    return { axis, from: Math.round(from[axis]), to: Math.round(to[axis]) };
}

/**
 * Gives the function from a face to its texels: the palette index `first`, dithered into `last`.
 */
export function gradientColours({ axis, from, to }, first, last, mirror) {
    const periods = [0, 1, 2].map((at) => (at === axis ? NEVER_REPEATS : 4));
    return sampleSolidTexture(periods, mirror, ({ surface, direction }, forEachCell) => {
        // A mirror folds cells onto the low side of its plane, so the drag must lie there too.
        const isMirrored = mirror?.axes.includes(axis);
        const span = isMirrored ? mirror.spansOf(surface.objectId)[axis] * STEPS : Infinity;
        const [start, end] = from + to > span ? [span - from, span - to] : [from, to];
        const facing = direction >> 1;
        const [across, up] = [facing === 0 ? 2 : 0, facing === 1 ? 2 : 1];
        const colours = new Int32Array(TILE_TEXELS);
        forEachCell((texel, cell) => {
            const threshold = THRESHOLDS[(cell[across] & 3) | ((cell[up] & 3) << 2)];
            colours[texel] = (cell[axis] + 0.5 - start) / (end - start) > threshold ? last : first;
        });
        return colours;
    });
}
