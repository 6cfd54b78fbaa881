import { objectSummary } from '../project/bounds.js';
import { STEPS } from '../project/lattice.js';
import { add, clamp, length, subtract, times } from '../vector.js';
import { screenRightAt } from './anchor.js';
import { isUsable } from './brush/resample.js';
import { pathSeenAlong } from './hiddenPath.js';
import { chartUv } from './surface/chart.js';
import { decalOffset, isCurved } from './surface/decal.js';
import { QUARTER_TURNS } from './surface/halfEdge.js';
import { unfoldedRun } from './surface/planeSection.js';
import { positionOf, texelCentre } from './surface/surfacePoint.js';

// What a drag from a surface point measures, on the surface unfolded about that point.

const LONGEST_DRAG = 4096 * STEPS;

/** A point off the object, drawn back into its box: straight, or along each axis. */
function withinObject({ project, objectId }, from, to, keepsHeading) {
    const { min, max } = objectSummary(project, objectId).bounds;
    const within = to.map((at, axis) =>
        clamp(at, min[axis] * STEPS + 0.01, max[axis] * STEPS - 0.01),
    );
    if (!keepsHeading) return within;
    const run = subtract(to, from);
    const shares = run.map((at, axis) => (Math.abs(at) < 1 ? 1 : (within[axis] - from[axis]) / at));
    return add(from, times(run, clamp(Math.min(...shares), 0, 1)));
}

/**
 * A job that gives `{ du, dv, path }`, in the texels of the start's tile, or null if the sample
 * points nowhere. `path` leads over the surface to the sample, if one was seen.
 */
export function* measureDrag(view, start, sample, { keepsHeading = false } = {}) {
    if (!isUsable(sample)) return null;
    const { faceChart, u, v } = start;
    const { surface, x, y, z } = faceChart.face;
    const from = positionOf(faceChart, u, v);
    const end = view.unfolded ? null : view.locate(sample);
    if (end?.faceChart.face.surface === surface) {
        const gap = length(subtract(positionOf(end.faceChart, end.u, end.v), from));
        const limit = Math.min(LONGEST_DRAG, 3 * gap + 2 * STEPS);
        const path = yield* pathSeenAlong(view.sight(start, end), start, end, limit);
        if (path !== null) {
            const [du, dv] = unfoldedRun(path);
            return { du, dv, path };
        }
    }
    const aim = view.aim(start, sample);
    if (aim === null) return null;
    const to = view.unfolded ? aim : withinObject(surface, from, aim, keepsHeading);
    const [toU, toV] = chartUv(faceChart.chart, subtract(to, times([x, y, z], STEPS)));
    return { du: toU - u, dv: toV - v, path: null };
}

/**
 * A rectangle of the unfolded surface, in the terms of layOut.
 *
 * @typedef {object} Area
 * @property {import('./surface/surfacePoint.js').SurfacePoint} surfacePoint
 * @property {number} turn
 * @property {number} width
 * @property {number} height
 * @property {number[]} origin - The column and row, from the top left, that hold the surface point.
 * @property {number[]} screenRight - In the object. A decal goes by this and `turns`, not by `turn`.
 * @property {number} [turns] - Quarters from upright, anticlockwise.
 */

/** Over a curve, where texels are no measure, the cells of a decal to a path's end; else null. */
function* offsetOverCurve(area, path, limit) {
    const isTooLong = path?.length > limit / 2;
    if (!path || isTooLong || !isCurved(path.map(({ faceChart }) => faceChart.face))) return null;
    const { faceChart, toU, toV } = path[path.length - 1];
    return (yield* decalOffset(area, { faceChart, u: toU, v: toV }))?.map(Math.round) ?? null;
}

/** A job that gives the Area from the texel where a drag began to a sample's, up to `limit` a side. */
export function* draggedArea(view, start, sample, limit) {
    const drag = sample === null ? { du: 0, dv: 0 } : yield* measureDrag(view, start, sample);
    if (drag === null) return null;
    const du = Math.floor(start.u + drag.du) - Math.floor(start.u);
    const dv = Math.floor(start.v + drag.dv) - Math.floor(start.v);
    const turn = view.turnAt(start);
    const [cos, sin] = QUARTER_TURNS[turn];
    const surfacePoint = texelCentre(start.faceChart.face, start.u, start.v);
    const screenRight = screenRightAt(view, start);
    const offset = yield* offsetOverCurve({ surfacePoint, screenRight }, drag.path, limit);
    const [right, up] = (offset ?? [cos * du + sin * dv, cos * dv - sin * du]).map((at) =>
        clamp(at, 1 - limit, limit - 1),
    );
    return {
        surfacePoint,
        screenRight,
        turn,
        width: Math.abs(right) + 1,
        height: Math.abs(up) + 1,
        origin: [Math.max(0, -right), Math.max(0, up)],
    };
}

export const isSameArea = (a, b) =>
    a.width === b.width && a.height === b.height && `${a.origin}` === `${b.origin}`;

/** A straight line from one sample to another, as `{ objectId, lines }` in blocks, or null. */
export function dragGuide(view, firstSample, sample) {
    const start = view.locate(firstSample);
    const end = start && isUsable(sample) ? view.aim(start, sample) : null;
    if (end === null) return null;
    const lines = [...positionOf(start.faceChart, start.u, start.v), ...end].map(
        (at) => at / STEPS,
    );
    return { objectId: start.faceChart.face.surface.objectId, lines };
}
