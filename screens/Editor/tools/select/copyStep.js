import { boxCentre } from '../../../../engine/project/bounds.js';
import { subtract } from '../../../../engine/vector.js';

// Duplicate repeats the move that the last copy has made, and turning that copy is no move.

const SLACK = 1e-6;

/** The middle of a box's base, which turning and scaling leave within half a block. */
export const footOf = (box) => boxCentre(box).map((at, axis) => (axis === 1 ? box.min[1] : at));

/** The whole blocks from an original's foot to its copy's, or null if that has not moved. */
export function stepFrom(foot, box) {
    const step = subtract(footOf(box), foot).map(
        (blocks) => Math.sign(blocks) * Math.floor(Math.abs(blocks) + SLACK) + 0,
    );
    return step.some((blocks) => blocks !== 0) ? step : null;
}
