import { STEPS } from '../../project/lattice.js';
import { add, cross, dot, length, subtract } from '../../vector.js';
import { chartUv } from './chart.js';
import { texelAt } from './rows.js';

/**
 * A stretch of a chart's border that leads onto one other chart. It is shared by all the faces that
 * meet in the same way.
 *
 * @typedef {object} HalfEdge
 * @property {number[]} start - With `end`, anticlockwise, in sixteenths from the cell's low corner.
 * @property {number[]} near - Those two points as u, v, u, v in this tile.
 * @property {number[]} far - The same in the next tile.
 * @property {number} bend - The dihedral angle off flat: positive outward, negative in a corner.
 * @property {Transition} byLength - Unfolds the next chart in true lengths.
 * @property {Transition} byTexel - Unfolds it in whole texels and quarter turns.
 */

/**
 * A transition map, which takes a point into the next chart's coordinates.
 *
 * @typedef {object} Transition
 * @property {number} ax - With `ay`, `bx` and `by`, the half-edge's ends.
 * @property {number} cos - With `sin`, the turn.
 * @property {number} x - With `y`, the shift.
 * @property {boolean} fits - False where two grids do not fit, as from a roof onto its gable. The
 *   shift then holds at the start, and grows by (`slipX`, `slipY`) towards the end.
 */

export const QUARTER_TURNS = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
];

function transition([ax, ay, bx, by], far, cos, sin) {
    const x = far[0] - (cos * ax - sin * ay);
    const y = far[1] - (sin * ax + cos * ay);
    const slipX = far[2] - (cos * bx - sin * by) - x;
    const slipY = far[3] - (sin * bx + cos * by) - y;
    const fits = Math.abs(slipX) + Math.abs(slipY) < 1e-6;
    return { ax, ay, bx, by, cos, sin, x, y, slipX, slipY, fits };
}

/** The cosine and sine, scaled alike, of the turn from one segment's direction to another's. */
function turnBetween(near, far) {
    const [nearX, nearY] = [near[2] - near[0], near[3] - near[1]];
    const [farX, farY] = [far[2] - far[0], far[3] - far[1]];
    return [nearX * farX + nearY * farY, nearX * farY - nearY * farX];
}

function transitionByLength(chart, other, near, far) {
    const inLengths = ({ scaleU, shear, scaleV }, [au, av, bu, bv]) => [
        au * scaleU + av * shear,
        av * scaleV,
        bu * scaleU + bv * shear,
        bv * scaleV,
    ];
    const [here, there] = [inLengths(chart, near), inLengths(other, far)];
    const [cos, sin] = turnBetween(here, there);
    const size = Math.hypot(cos, sin);
    return transition(here, there, cos / size, sin / size);
}

/** The index in QUARTER_TURNS that is nearest a direction. */
export const quartersOf = (cos, sin) => Math.round(Math.atan2(sin, cos) / (Math.PI / 2)) & 3;

const nearestQuarter = ([cos, sin]) => QUARTER_TURNS[quartersOf(cos, sin)];

/** The quarter turn that lines the edge up. If none does, one that keeps level rows level. */
function texelTurn(chart, other, near, far) {
    const along = turnBetween(near, far);
    const fit = ([cos, sin]) => (cos * along[0] + sin * along[1]) / Math.hypot(...along);
    const uphill = ({ alongU, alongV }) => [0, 0, alongU[1], alongV[1]];
    const level = turnBetween(uphill(chart), uphill(other));
    const keepsLevel =
        fit(nearestQuarter(along)) < 1 - 1e-9 &&
        Math.hypot(...level) > 1e-9 &&
        fit(nearestQuarter(level)) > 0.5;
    return nearestQuarter(keepsLevel ? level : along);
}

function transitionByTexel(chart, other, near, far) {
    const [cos, sin] = texelTurn(chart, other, near, far);
    const over = transition(near, far, cos, sin);
    over.fits &&= Number.isInteger(over.x) && Number.isInteger(over.y);
    return over;
}

function bendBetween(normal, next, heading) {
    const sine = dot(cross(normal, next), heading) / length(heading);
    // A knife edge has a sine of about 0, and is an outer one.
    return Math.atan2(sine + 1e-9, dot(normal, next));
}

// Whole numbers are kept whole, as arithmetic on them is exact and, with no JIT, far quicker.
const tidy = (value) =>
    Math.abs(value - Math.round(value)) < 1e-9 ? Math.round(value) | 0 : value;

/** `shift` takes a point from the first chart's cell to the other's. */
export function createHalfEdge(chart, other, start, end, shift) {
    const near = [...chartUv(chart, start), ...chartUv(chart, end)].map(tidy);
    const far = [...chartUv(other, add(start, shift)), ...chartUv(other, add(end, shift))].map(
        tidy,
    );
    return {
        start,
        end,
        near,
        far,
        bend: bendBetween(chart.normal, other.normal, subtract(end, start)),
        byLength: transitionByLength(chart, other, near, far),
        byTexel: transitionByTexel(chart, other, near, far),
        pairs: null,
    };
}

/** The point `share` of the way along a half-edge's `near` or `far` ends. */
export const pointAlong = (ends, share) => [
    ends[0] + (ends[2] - ends[0]) * share,
    ends[1] + (ends[3] - ends[1]) * share,
];

function pairUp({ near, far }) {
    const shares = [0, 1];
    for (const [u, v, endU, endV] of [near, far]) {
        for (let line = 1; line < STEPS; line++) {
            shares.push((line - u) / (endU - u), (line - v) / (endV - v));
        }
    }
    const cuts = shares.filter((share) => share >= 0 && share <= 1).sort((a, b) => a - b);
    const texelBeside = (ends, share, left) => {
        const [u, v] = pointAlong(ends, share);
        return texelAt(u - left * (ends[3] - ends[1]), v + left * (ends[2] - ends[0]));
    };
    return cuts
        .slice(1)
        .map((to, at) => ({ from: cuts[at], to }))
        .filter(({ from, to }) => to - from > 1e-6)
        .map(({ from, to }) => ({
            from,
            to,
            near: texelBeside(near, (from + to) / 2, 1e-8),
            far: texelBeside(far, (from + to) / 2, -1e-8),
        }));
}

/**
 * The `near` and `far` texels that meet along a half-edge, each pair `from` one share of it `to`
 * another.
 */
export const texelPairs = (halfEdge) => (halfEdge.pairs ??= pairUp(halfEdge));
