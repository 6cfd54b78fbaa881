import { STEPS } from '../../project/lattice.js';
import { halfEdgesOf } from './edgeMap.js';
import { pointAlong } from './halfEdge.js';
import { chartPoint } from './chart.js';

// A path over the surface is a list of segments, `{ faceChart, u, v, toU, toV }`, each straight on
// its face chart.

/** How many segments a job walks between yields. */
export const SEGMENTS_A_TURN = 16;

function segmentLength({ faceChart: { chart }, u, v, toU, toV }) {
    const x = (toU - u) * chart.scaleU + (toV - v) * chart.shear;
    const y = (toV - v) * chart.scaleV;
    return Math.sqrt(x * x + y * y);
}

/**
 * A job that gives the path from one surface point to another along the line where a plane through
 * both cuts the surface, with the plane's `normal` on the walker's right. From a surface point to
 * itself it goes right round. It gives null if that is longer than `limit` sixteenths.
 */
export function* sectionBetween(from, to, normal, limit) {
    const home = from.faceChart.face;
    const through = chartPoint(from.faceChart.chart, from.u, from.v);
    // A vertex gets the very same height from every face chart round it, so the walk cannot slip
    // through.
    const heightOf = ({ x, y, z }, point) =>
        normal[0] * ((x - home.x) * STEPS + point[0] - through[0]) +
        normal[1] * ((y - home.y) * STEPS + point[1] - through[1]) +
        normal[2] * ((z - home.z) * STEPS + point[2] - through[2]);

    const segments = [];
    let { faceChart, u, v } = from;
    for (let length = 0; length <= limit && segments.length <= limit + 64;) {
        if (faceChart === to.faceChart && (from !== to || segments.length > 0)) {
            const last = { faceChart, u, v, toU: to.u, toV: to.v };
            return length + segmentLength(last) <= limit ? [...segments, last] : null;
        }
        const { face } = faceChart;
        const exit = halfEdgesOf(faceChart).findIndex(
            ({ start, end }) => heightOf(face, start) > 0 && heightOf(face, end) <= 0,
        );
        if (exit < 0) return null;
        const { start, end, near, far } = faceChart.halfEdges[exit];
        const share = heightOf(face, start) / (heightOf(face, start) - heightOf(face, end));
        const [toU, toV] = pointAlong(near, share);
        if (segments.push({ faceChart, u, v, toU, toV, exit }) % SEGMENTS_A_TURN === 0) yield 0;
        length += segmentLength(segments[segments.length - 1]);
        [u, v] = pointAlong(far, share);
        faceChart = faceChart.neighbours[exit];
        if (faceChart === from.faceChart && faceChart !== to.faceChart) return null;
    }
    return null;
}

/** How far such a path leads once it is unfolded, in the texels of its first tile: `[du, dv]`. */
export function unfoldedRun(path) {
    let [du, dv, cos, sin] = [0, 0, 1, 0];
    for (const { faceChart, u, v, toU, toV, exit } of path) {
        du += cos * (toU - u) + sin * (toV - v);
        dv += cos * (toV - v) - sin * (toU - u);
        if (exit === undefined) break;
        const over = faceChart.halfEdges[exit].byTexel;
        [cos, sin] = [over.cos * cos - over.sin * sin, over.sin * cos + over.cos * sin];
    }
    return [du, dv];
}
