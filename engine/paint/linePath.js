import { objectSummary } from '../project/bounds.js';
import { STEPS } from '../project/lattice.js';
import { add, clamp, dot, length, subtract, times } from '../vector.js';
import { march } from './surface/march.js';
import { SEGMENTS_A_TURN } from './surface/planeSection.js';
import { positionOf } from './surface/surfacePoint.js';
import { chartUv } from './surface/chart.js';

// Jobs that give the path that a Line takes: at any angle, or along one of the eight texel lines.

const HEADINGS = [-1, 0, 1]
    .flatMap((du) => [-1, 0, 1].map((dv) => [du, dv]))
    .filter(([du, dv]) => du !== 0 || dv !== 0);

const MOST_SEGMENTS = 4096;
const FARTHEST_MISS = 2;

// What each texel of a line's length counts against it, so that it winds round the model only if
// that brings it clearly nearer the pointer.
const WINDING_COST = 0.2;

const shortened = (segment, share) => ({
    ...segment,
    toU: segment.u + (segment.toU - segment.u) * share,
    toV: segment.v + (segment.toV - segment.v) * share,
});

/** The headings, best first, and how far `target` is along each in the plane of `start`. */
function headingsTo({ faceChart, u, v }, target) {
    const { x, y, z } = faceChart.face;
    const [toU, toV] = chartUv(faceChart.chart, subtract(target, times([x, y, z], STEPS)));
    return HEADINGS.map(([du, dv]) => {
        const ahead = (du * (toU - u) + dv * (toV - v)) / Math.hypot(du, dv);
        return { du, dv, ahead };
    }).sort((a, b) => b.ahead - a.ahead);
}

/** The straight path of `left` texels along a heading, over whatever edges it meets. */
function* straightPath(start, du, dv, left) {
    const segments = [];
    if (left <= 0) return segments;
    for (const segment of march(start, du, dv)) {
        const span = Math.hypot(segment.toU - segment.u, segment.toV - segment.v);
        if (span > left) return [...segments, shortened(segment, left / span)];
        if (segments.push(segment) === MOST_SEGMENTS) return segments;
        left -= span;
        if (segments.length % SEGMENTS_A_TURN === 0) yield 0;
    }
}

/** For a target in the unfolded plane of `start`. */
export function lineInPlane(start, target) {
    const [{ du, dv, ahead }] = headingsTo(start, target);
    return straightPath(start, du, dv, ahead);
}

const endOf = (path) => {
    const { faceChart, toU, toV } = path[path.length - 1];
    return positionOf(faceChart, toU, toV);
};

/**
 * At any angle, by whole texels: the geodesic that a drag measures. Where that passes the other
 * side of a vertex and so misses the pointer, it is the path that the drag was measured along.
 */
export function* freeLine(start, du, dv, seenPath) {
    const span = Math.hypot(du, dv);
    const path = yield* straightPath(start, du / span, dv / span, span);
    if (path.length === 0 || seenPath === null) return path;
    return length(subtract(endOf(path), endOf(seenPath))) <= FARTHEST_MISS ? path : seenPath;
}

/** How far a target is outside the object, even allowing for pushes. No line can end nearer. */
function leastMiss({ project, objectId }, target) {
    const { min, max } = objectSummary(project, objectId).bounds;
    return length(
        target.map((at, axis) => at - clamp(at, (min[axis] - 1) * STEPS, (max[axis] + 1) * STEPS)),
    );
}

/** The line along one heading that stops nearest `target`, if it costs less than `bound`. */
function* nearestPass(start, { du, dv }, target, bound) {
    const segments = [];
    let best = null;
    let walked = 0;
    let nearing = false;
    const outside = leastMiss(start.faceChart.face.surface, target);
    for (const segment of march(start, du, dv)) {
        if (segments.push(segment) > MOST_SEGMENTS) break;
        if (segments.length % SEGMENTS_A_TURN === 0) yield 0;
        const from = positionOf(segment.faceChart, segment.u, segment.v);
        const run = subtract(positionOf(segment.faceChart, segment.toU, segment.toV), from);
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
            best = { cost, count: segments.length - 1, last: shortened(segment, share) };
            bound = cost;
        }
        nearing = foot >= 1;
        walked += span;
    }
    return best && { cost: best.cost, path: [...segments.slice(0, best.count), best.last] };
}

/** For a target in the object, in sixteenths: the line that comes nearest it, as far as it does. */
export function* lineTowards(start, target) {
    const gap = length(subtract(target, positionOf(start.faceChart, start.u, start.v)));
    let best = { cost: gap, path: [] };
    for (const heading of headingsTo(start, target)) {
        best = (yield* nearestPass(start, heading, target, best.cost)) ?? best;
    }
    return best.path;
}
