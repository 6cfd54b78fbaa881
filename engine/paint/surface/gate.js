import { STEPS } from '../../project/lattice.js';
import { add } from '../../vector.js';
import { plateUv } from './plate.js';
import { texelAt } from './rows.js';

/*
 * A gate is a stretch of a plate's border that leads onto one other plate. It runs anticlockwise
 * from `start` to `end`, in sixteenths from the cell's low corner; `near` and `far` are those two
 * points as u, v, u, v in this tile and in the next. Its two crossings unfold the next plate:
 * `byLength` in true lengths, and `byTexel` in whole texels and quarter turns.
 *
 * A crossing has the gate's ends (ax, ay) and (bx, by), and takes a point over by turning it
 * (cos, sin) and shifting it (x, y). Where the two grids do not fit, as from a roof onto its gable,
 * the shift holds at the gate's start and grows by (slipX, slipY) towards its end.
 */

export const QUARTER_TURNS = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
];

function crossing([ax, ay, bx, by], far, cos, sin) {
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

function crossByLength(plate, other, near, far) {
    const inLengths = ({ wide, lean, tall }, [au, av, bu, bv]) => [
        au * wide + av * lean,
        av * tall,
        bu * wide + bv * lean,
        bv * tall,
    ];
    const [here, there] = [inLengths(plate, near), inLengths(other, far)];
    const [cos, sin] = turnBetween(here, there);
    const size = Math.hypot(cos, sin);
    return crossing(here, there, cos / size, sin / size);
}

/** The index in QUARTER_TURNS that is nearest a direction. */
export const quartersOf = (cos, sin) => Math.round(Math.atan2(sin, cos) / (Math.PI / 2)) & 3;

const nearestQuarter = ([cos, sin]) => QUARTER_TURNS[quartersOf(cos, sin)];

/** The quarter turn that lines the edge up. If none does, one that keeps level rows level. */
function texelTurn(plate, other, near, far) {
    const along = turnBetween(near, far);
    const fit = ([cos, sin]) => (cos * along[0] + sin * along[1]) / Math.hypot(...along);
    const uphill = ({ alongU, alongV }) => [0, 0, alongU[1], alongV[1]];
    const level = turnBetween(uphill(plate), uphill(other));
    const keepsLevel =
        fit(nearestQuarter(along)) < 1 - 1e-9 &&
        Math.hypot(...level) > 1e-9 &&
        fit(nearestQuarter(level)) > 0.5;
    return nearestQuarter(keepsLevel ? level : along);
}

function crossByTexel(plate, other, near, far) {
    const [cos, sin] = texelTurn(plate, other, near, far);
    const over = crossing(near, far, cos, sin);
    over.fits &&= Number.isInteger(over.x) && Number.isInteger(over.y);
    return over;
}

// Whole numbers are kept whole, as arithmetic on them is exact and, with no JIT, far quicker.
const tidy = (value) =>
    Math.abs(value - Math.round(value)) < 1e-9 ? Math.round(value) | 0 : value;

/** `shift` takes a point from the first plate's cell to the other's. */
export function createGate(plate, other, start, end, shift) {
    const near = [...plateUv(plate, start), ...plateUv(plate, end)].map(tidy);
    const far = [...plateUv(other, add(start, shift)), ...plateUv(other, add(end, shift))].map(
        tidy,
    );
    return {
        start,
        end,
        near,
        far,
        byLength: crossByLength(plate, other, near, far),
        byTexel: crossByTexel(plate, other, near, far),
        pairs: null,
    };
}

/** The point `share` of the way along a gate's `near` or `far` ends. */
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

/** The `near` and `far` texels that meet along a gate, each pair `from` one share of it `to` another. */
export const texelPairs = (gate) => (gate.pairs ??= pairUp(gate));
