import { SQUARE } from '../../geometry/plane.js';
import { STEPS } from '../../project/lattice.js';
import { T, U, W } from './columns.js';

// A face whose corner has been cut off at 45°, as an octagonal tower's has, is a staircase of cells
// there. A ring's distance field takes the corner as whole. In the square that the cut spans, the
// slope is a plane of its own, whose distance from the rim is the taxicab distance from the cut.

/**
 * @typedef {object} Chamfer
 * @property {number[]} tip - The u and t of the corner that was cut off.
 * @property {number[]} inward - 1 or -1 along each.
 * @property {number} size - How many blocks of each side the cut took.
 */

/** How far in from a chamfer's tip a lattice corner lies, along u and t. */
const fromTip = ({ tip, inward }, u, t) => [(u - tip[U]) * inward[U], (t - tip[T]) * inward[T]];

const cellOf = ({ tip, inward }, ...steps) =>
    steps.map((step, axis) => tip[axis] + inward[axis] * step - (inward[axis] < 0 ? 1 : 0));

/** The taxicab distance of a position from the cut, in sixteenths. */
const distanceOf = ({ tip, inward, size }, position) =>
    inward[U] * (position[U] - tip[U] * STEPS) +
    inward[T] * (position[T] - tip[T] * STEPS) -
    size * STEPS;

function isCutThere(frame, chamfer) {
    const { tip, inward, size } = chamfer;
    for (let step = 0; step < size; step++) {
        const rest = size - 1 - step;
        const outer = frame.position(tip[U] + inward[U] * step, tip[T] + inward[T] * rest, 1);
        if (!frame.has(...cellOf(chamfer, step, rest), 0) || distanceOf(chamfer, outer) !== 0)
            return false;
        if (rest > 0 && frame.has(...cellOf(chamfer, step, rest - 1), 0)) return false;
    }
    return true;
}

/** The Chamfers at the corners of the rectangle from `min` to `max` that bounds a face. */
export function findChamfers(frame, min, max) {
    const most = Math.min(max[U] - min[U], max[T] - min[T]) / 2;
    return SQUARE.flatMap((sides) => {
        const tip = sides.map((side, axis) => (side ? max : min)[axis]);
        const chamfer = { tip, inward: sides.map((side) => 1 - 2 * side), size: 1 };
        while (chamfer.size <= most && !frame.has(...cellOf(chamfer, chamfer.size - 1, 0), 0))
            chamfer.size++;
        // A cut of one block leaves its cell there, so the outline is square already.
        return chamfer.size > 1 && chamfer.size <= most && isCutThere(frame, chamfer)
            ? chamfer
            : [];
    });
}

/** The chamfer whose square holds a point, in blocks, short of the square's two inner sides. */
export const chamferAt = (chamfers, u, t) =>
    chamfers.find((chamfer) => fromTip(chamfer, u, t).every((at) => at >= 0 && at < chamfer.size));

/** The `frame` and `gaps` of a ring, as they would be if its chamfers had not been cut. */
export function withCornersWhole(frame, { gaps, chamfers }) {
    if (chamfers.length === 0) return { frame, gaps };
    const isCutOff = (u, t) => chamferAt(chamfers, u + 0.5, t + 0.5) !== undefined;
    const outside = chamfers.flatMap((chamfer) =>
        Array.from({ length: chamfer.size }, (_, step) => [
            cellOf(chamfer, step - 1, -1),
            cellOf(chamfer, -1, step),
        ]).flat(),
    );
    return {
        frame: { has: (u, t, w) => isCutOff(u, t) || frame.has(u, t, w) },
        gaps: [...gaps.filter(([u, t]) => !isCutOff(u, t)), ...outside],
    };
}

/** The same distance for a lattice corner. */
export const cornerDistance = (chamfer, u, t) => distanceOf(chamfer, [u * STEPS, t * STEPS]);

/** Where a corner in a chamfer's square goes, to lie on the slope of a ringCut.js pitch. */
export function chamferTarget(chamfer, [u, t, w], position, { aim, isSteep }) {
    const { inward, size } = chamfer;
    const target = isSteep ? [u * STEPS, t * STEPS, w * STEPS] : [...position];
    const aimed = () => aim(distanceOf(chamfer, target), false, w);
    // The plane falls twice as far across a cell as along it. A corner that would go more than a
    // block first joins its neighbour, and the cell becomes a triangle.
    const isTooFar = isSteep ? aimed().uphill > STEPS : aimed().down > (w + 1) * STEPS;
    const [first, second] = isTooFar && fromTip(chamfer, u, t)[U] === size - 1 ? [U, T] : [T, U];
    if (isTooFar) target[first] += inward[first] * STEPS;
    const { uphill, down } = aimed();
    if (!isSteep && down < position[W]) return position;
    target[second] += inward[second] * uphill;
    target[W] = down;
    return target;
}
