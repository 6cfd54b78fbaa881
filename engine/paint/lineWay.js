import { objectSummary } from '../project/bounds.js';
import { STEPS } from '../project/lattice.js';
import { add, clamp, dot, length, subtract, times } from '../vector.js';
import { march } from './surface/march.js';
import { positionOf } from './surface/place.js';
import { plateUv } from './surface/plate.js';

// Which of the eight texel lines from a place a pointer means, as a way over the surface.

const HEADINGS = [-1, 0, 1]
    .flatMap((du) => [-1, 0, 1].map((dv) => [du, dv]))
    .filter(([du, dv]) => du !== 0 || dv !== 0);

const MOST_LEGS = 4096;

// What each texel of a line's length counts against it, so that it winds round the model only if
// that brings it clearly nearer the pointer.
const WINDING_COST = 0.2;

const shortened = (leg, share) => ({
    ...leg,
    toU: leg.u + (leg.toU - leg.u) * share,
    toV: leg.v + (leg.toV - leg.v) * share,
});

/** The headings, best first, and how far `target` is along each in the plane of `start`. */
function headingsTo({ facet, u, v }, target) {
    const { x, y, z } = facet.face;
    const [toU, toV] = plateUv(facet.plate, subtract(target, times([x, y, z], STEPS)));
    return HEADINGS.map(([du, dv]) => {
        const ahead = (du * (toU - u) + dv * (toV - v)) / Math.hypot(du, dv);
        return { du, dv, ahead };
    }).sort((a, b) => b.ahead - a.ahead);
}

/** For a target in the unfolded plane of `start`. */
export function lineInPlane(start, target) {
    const [{ du, dv, ahead }] = headingsTo(start, target);
    const legs = [];
    let left = ahead;
    for (const leg of march(start, du, dv)) {
        const span = Math.hypot(leg.toU - leg.u, leg.toV - leg.v);
        if (span > left) return [...legs, shortened(leg, left / span)];
        if (legs.push(leg) === MOST_LEGS) return legs;
        left -= span;
    }
}

/** How far a target is outside the object, even allowing for pushes. No line can end nearer. */
function leastMiss({ project, objectId }, target) {
    const { min, max } = objectSummary(project, objectId).bounds;
    return length(
        target.map((at, axis) => at - clamp(at, (min[axis] - 1) * STEPS, (max[axis] + 1) * STEPS)),
    );
}

/** The line along one heading that stops nearest `target`, if it costs less than `bound`. */
function nearestPass(start, { du, dv }, target, bound) {
    const legs = [];
    let best = null;
    let walked = 0;
    let nearing = false;
    const outside = leastMiss(start.facet.face.surface, target);
    for (const leg of march(start, du, dv)) {
        if (legs.push(leg) > MOST_LEGS) break;
        const from = positionOf(leg.facet, leg.u, leg.v);
        const run = subtract(positionOf(leg.facet, leg.toU, leg.toV), from);
        const span = length(run);
        if (span < 0.01) continue;
        const toTarget = subtract(target, from);
        const toCome = outside + (length(toTarget) - outside) * WINDING_COST;
        if (walked * WINDING_COST + toCome > bound) break;
        const foot = dot(toTarget, run) / (span * span);
        const share = clamp(foot, 0, 1);
        const miss = length(add(toTarget, times(run, -share)));
        const cost = miss + (walked + span * share) * WINDING_COST;
        if (foot < 1 && (foot > 0 || nearing) && cost < bound) {
            best = { cost, count: legs.length - 1, last: shortened(leg, share) };
            bound = cost;
        }
        nearing = foot >= 1;
        walked += span;
    }
    return best && { cost: best.cost, way: [...legs.slice(0, best.count), best.last] };
}

/** For a target in the object, in sixteenths: the line that comes nearest it, as far as it does. */
export function lineTowards(start, target) {
    const gap = length(subtract(target, positionOf(start.facet, start.u, start.v)));
    return headingsTo(start, target).reduce(
        (best, heading) => nearestPass(start, heading, target, best.cost) ?? best,
        { cost: gap, way: [] },
    ).way;
}
