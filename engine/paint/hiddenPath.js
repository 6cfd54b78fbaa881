import { runToEnd } from '../jobs.js';
import { STEPS } from '../project/lattice.js';
import { cross, dot, length, subtract } from '../vector.js';
import { sectionBetween } from './surface/planeSection.js';
import { positionOf } from './surface/surfacePoint.js';

// In sixteenths. A low camera hides far more floor than the riser is high.
const HIGHEST_RISER = 3 * STEPS + 0.25;
const LONGEST_FLOOR = 256 * STEPS;

const positionAt = ({ faceChart, u, v }) => positionOf(faceChart, u, v);

/** A job that gives the plane section between two surface points, seen along `sight`, or null. */
export const pathSeenAlong = (sight, from, to, limit) =>
    sectionBetween(from, to, cross(sight, subtract(positionAt(to), positionAt(from))), limit);

/** How far a path climbs along `up` on faces that look away. An overhang counts in full. */
function riserHeight(path, sight, up) {
    let height = 0;
    for (const { faceChart, u, v, toU, toV } of path) {
        const { normal } = faceChart.chart;
        if (dot(normal, sight) < -1e-6) continue;
        const run = subtract(positionOf(faceChart, toU, toV), positionOf(faceChart, u, v));
        height += dot(normal, up) < -0.9 ? length(run) : Math.abs(dot(run, up));
    }
    return height;
}

/**
 * Where the pointer jumps from a tread to what lies behind it: the path straight down the riser and
 * over the floor that it hides, or null if the riser is over three blocks high.
 */
export function pathOverStep(sight, from, to) {
    const move = subtract(positionAt(to), positionAt(from));
    const [tread, floor] = (dot(move, sight) > 0 ? [from, to] : [to, from]).map(
        ({ faceChart }) => faceChart.chart.normal,
    );
    const up = dot(tread, floor) > 0.5 ? floor : tread;
    const limit = Math.min(LONGEST_FLOOR, 1.5 * length(move) + 2 * HIGHEST_RISER);
    const path = runToEnd(sectionBetween(from, to, cross(move, up), limit));
    return path !== null && riserHeight(path, sight, up) <= HIGHEST_RISER ? path : null;
}
