import { STEPS } from '../../project/lattice.js';
import { directionToLocal } from '../../project/transform.js';
import { add, dot, normalise, times } from '../../vector.js';
import { chartPoint, shareInside } from './chart.js';
import { QUARTER_TURNS } from './halfEdge.js';
import { texelAt } from './rows.js';

/** @typedef {{ faceChart: import('./surface.js').FaceChart, u: number, v: number }} SurfacePoint */

const JUST_INSIDE = 1 - 1e-5;

export const WORLD_UP = [0, 1, 0];

function towardsInterior(faceChart, u, v, share) {
    const { interior } = faceChart.chart;
    return {
        faceChart,
        u: interior[0] + (u - interior[0]) * share,
        v: interior[1] + (v - interior[1]) * share,
    };
}

/**
 * The surface point at a point of a face's tile, drawn onto the face if a push hides that point.
 */
export function surfacePointOn(face, u, v) {
    let faceChart = face.faceCharts[0];
    let share = shareInside(faceChart.chart, u, v);
    if (share < 1 && face.faceCharts.length > 1) {
        const second = shareInside(face.faceCharts[1].chart, u, v);
        if (second > share) [faceChart, share] = [face.faceCharts[1], second];
    }
    return share === 1 ? { faceChart, u, v } : towardsInterior(faceChart, u, v, share);
}

/** The centre of what shows of a texel that an edge cuts, if this is one. */
function centreOfCut(face, texel) {
    for (const faceChart of face.faceCharts) {
        const centre = faceChart.chart.offCentre.find((cut) => cut.texel === texel);
        if (centre !== undefined) return { faceChart, u: centre.u, v: centre.v };
    }
    return null;
}

/**
 * The same, but still in that point's texel if any of it shows, and a hair clear of every edge and
 * texel line, so that a walk from it meets no ties.
 */
export function surfacePointInside(face, u, v) {
    let surfacePoint = surfacePointOn(face, u, v);
    if (surfacePoint.u !== u || surfacePoint.v !== v)
        surfacePoint = centreOfCut(face, texelAt(u, v)) ?? surfacePoint;
    return towardsInterior(surfacePoint.faceChart, surfacePoint.u, surfacePoint.v, JUST_INSIDE);
}

/** The middle of what shows of the texel at a point of a face's tile. */
export function texelCentre(face, u, v) {
    const texel = texelAt(u, v);
    return surfacePointInside(face, (texel & 15) + 0.5, (texel >> 4) + 0.5);
}

/** The direction, in the object, that is so many quarter turns anticlockwise from a chart's u. */
export function directionOn({ chart }, turn) {
    const [cos, sin] = QUARTER_TURNS[turn & 3];
    return normalise(add(times(chart.alongU, cos), times(chart.alongV, sin)));
}

/** Where a surface point is in its object, in sixteenths. */
export function positionOf({ face, chart }, u, v) {
    const point = chartPoint(chart, u, v);
    point[0] += face.x * STEPS;
    point[1] += face.y * STEPS;
    point[2] += face.z * STEPS;
    return point;
}

/**
 * The quarter turns, anticlockwise, that stand a picture upright on a face chart: up a wall or a
 * slope, and on a level face chart towards `screenUp`, a direction in the world, if there is one.
 */
export function uprightTurn({ face, chart }, screenUp = null) {
    let up = directionToLocal(face.surface.transform, WORLD_UP);
    if (Math.abs(dot(up, chart.normal)) > 1 - 1e-9) {
        if (screenUp === null) return 0;
        up = directionToLocal(face.surface.transform, screenUp);
    }
    const byU = dot(up, normalise(chart.alongU));
    const byV = dot(up, normalise(chart.alongV));
    if (Math.abs(byV) >= Math.abs(byU) - 1e-9) return byV >= 0 ? 0 : 2;
    return byU < 0 ? 1 : 3;
}
