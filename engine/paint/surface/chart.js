import { add, cross, dot, length, normalise, subtract, times } from '../../vector.js';

/**
 * A flat, convex piece of a face, on which texels form one even grid. It has three sets of
 * coordinates: the tile's (u, v); sixteenths from the cell's low corner; and true lengths in its
 * own plane, x = u * scaleU + v * shear and y = v * scaleV.
 *
 * @typedef {object} Chart
 * @property {number[][]} outline - Its corners in the tile, anticlockwise.
 * @property {number[]} interior - A (u, v) well inside it.
 * @property {number[]} origin - With `alongU`, `alongV` and `normal`, its frame in the cell.
 * @property {number[]} touched - With `centred` and `offCentre`, its texels: see texelCover.js.
 */

// Uneven, so that no row, column or diagonal of texels runs through the chart's interior point.
const INTERIOR_WEIGHTS = [1, Math.SQRT2, Math.sqrt(3), Math.sqrt(1.3)];

/** Twice the signed area of a triangle in a tile; positive when it runs anticlockwise. */
export const doubleArea = (a, b, c) =>
    (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

function interiorOf(outline) {
    const total = outline.reduce((sum, _, at) => sum + INTERIOR_WEIGHTS[at], 0);
    const mean = (axis) =>
        outline.reduce((sum, uv, at) => sum + uv[axis] * INTERIOR_WEIGHTS[at], 0);
    return [mean(0) / total, mean(1) / total];
}

/** The chart of a triangle, given its three `points` and their uvs, that extends over `outline`. */
export function createChart(points, uvs, outline = uvs) {
    const area = doubleArea(uvs[0], uvs[1], uvs[2]);
    const first = subtract(points[1], points[0]);
    const second = subtract(points[2], points[0]);
    const rate = (ofFirst, ofSecond) =>
        first.map((value, axis) => (value * ofFirst + second[axis] * ofSecond) / area);
    const alongU = rate(uvs[2][1] - uvs[0][1], uvs[0][1] - uvs[1][1]);
    const alongV = rate(uvs[0][0] - uvs[2][0], uvs[1][0] - uvs[0][0]);
    const across = cross(alongU, alongV);
    const scaleU = length(alongU);
    return {
        outline,
        interior: interiorOf(outline),
        origin: subtract(points[0], add(times(alongU, uvs[0][0]), times(alongV, uvs[0][1]))),
        alongU,
        alongV,
        normal: normalise(across),
        scaleU,
        shear: dot(alongU, alongV) / scaleU,
        scaleV: length(across) / scaleU,
        // Filled in by texelCover.js.
        touched: null,
        centred: null,
        offCentre: null,
        // The half-edges that lead from here, by the chart they lead to.
        halfEdges: new WeakMap(),
    };
}

export const chartPoint = ({ origin, alongU, alongV }, u, v) => [
    origin[0] + alongU[0] * u + alongV[0] * v,
    origin[1] + alongU[1] * u + alongV[1] * v,
    origin[2] + alongU[2] * u + alongV[2] * v,
];

/** The (u, v) of the point in the chart's plane that is nearest a point. */
export function chartUv({ origin, alongU, alongV, scaleU, shear, scaleV }, point) {
    const offset = subtract(point, origin);
    const x = dot(offset, alongU) / scaleU;
    const v = (dot(offset, alongV) - x * shear) / (scaleV * scaleV);
    return [(x - v * shear) / scaleU, v];
}

/**
 * How much of the way from the chart's interior point to (u, v) lies on the chart: 1 if it all
 * does.
 */
export function shareInside({ outline, interior }, u, v) {
    let share = 1;
    for (let at = 0, from = outline[outline.length - 1]; at < outline.length; at++) {
        const to = outline[at];
        const side = (to[0] - from[0]) * (v - from[1]) - (to[1] - from[1]) * (u - from[0]);
        if (side < -1e-9) {
            const interiorSide = doubleArea(from, to, interior);
            share = Math.min(share, interiorSide / (interiorSide - side));
        }
        from = to;
    }
    return share;
}

/** What lies left of a line, of a polygon or segment given by its corners. */
function clipToLine(corners, from, to) {
    const alongU = to[0] - from[0];
    const alongV = to[1] - from[1];
    const kept = [];
    let corner = corners[0];
    let side = alongU * (corner[1] - from[1]) - alongV * (corner[0] - from[0]);
    for (let at = 1; at <= corners.length; at++) {
        const next = corners[at % corners.length];
        const nextSide = alongU * (next[1] - from[1]) - alongV * (next[0] - from[0]);
        if (side >= 0) kept.push(corner);
        if (side * nextSide < 0) {
            const share = side / (side - nextSide);
            const u = corner[0] + (next[0] - corner[0]) * share;
            kept.push([u, corner[1] + (next[1] - corner[1]) * share]);
        }
        corner = next;
        side = nextSide;
    }
    return kept;
}

/** Sutherland–Hodgman clipping: the part of a polygon or segment in the tile that is on the chart. */
export function clipToChart({ outline }, corners) {
    let kept = corners;
    for (let at = 0; at < outline.length && kept.length > 0; at++) {
        kept = clipToLine(kept, outline[at], outline[(at + 1) % outline.length]);
    }
    return kept;
}
