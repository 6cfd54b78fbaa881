import { STEPS } from '../../project/lattice.js';
import { T, U } from './columns.js';
import { EPSILON, facetValue } from './rimDistance.js';

// Corners reach a roof along the lattice, and once on a hip, ridge or valley they keep to it. That
// makes every crease a run of edges. A `roof` is what rimDistance gives.

/**
 * @typedef {object} Spot A point of a roof's plan, in sixteenths.
 * @property {number} u
 * @property {number} t
 * @property {number} distance - From the rim.
 * @property {import('./rimDistance.js').Facet[]} facets
 *
 * @typedef {object} Heading
 * @property {number[]} way - A step in u and t, whose larger part is 1.
 * @property {number} rate - The distance from the rim that it gains.
 * @property {boolean} isValley
 */

const PROBE = 1 / 64;
const MOST_LEGS = 4;

const rateOf = ({ du, dt }, way) => du * way[U] + dt * way[T];

/** The Heading along the lattice axis on which a facet rises fastest. */
export const straightUp = ({ du, dt }) => ({
    way: Math.abs(du) >= Math.abs(dt) ? [Math.sign(du), 0] : [0, Math.sign(dt)],
    rate: 1,
    isValley: false,
});

/** The Heading up the line where two facets meet, or null if it is level or not on the roof. */
function upCrease({ distanceAt }, { u, t, distance }, a, b) {
    const along = [b.dt - a.dt, a.du - b.du];
    const scale = Math.sign(rateOf(a, along)) / Math.max(Math.abs(along[U]), Math.abs(along[T]));
    const way = [along[U] * scale, along[T] * scale];
    const rate = rateOf(a, way);
    const rateAlong = (du, dt) => (distanceAt(u + du * PROBE, t + dt * PROBE) - distance) / PROBE;
    if (rate < EPSILON || Math.abs(rateAlong(way[U], way[T]) - rate) > EPSILON) return null;
    const isValley = rateAlong(way[U], 0) + rateAlong(0, way[T]) > rate + EPSILON;
    return { way, rate, isValley };
}

/** The Heading uphill from a Spot, by its steepest crease if it is on any; or null at a top. */
export function headingAt(roof, spot) {
    const { facets } = spot;
    if (facets.length === 1) return straightUp(facets[0]);
    const steepness = ({ way, rate }) => rate / Math.hypot(way[U], way[T]);
    return facets
        .flatMap((a, at) => facets.slice(0, at).flatMap((b) => upCrease(roof, spot, a, b) ?? []))
        .reduce((best, next) => (best && steepness(best) >= steepness(next) ? best : next), null);
}

export const walked = (roof, { u, t }, { way }, run) =>
    roof.spotAt(u + way[U] * run, t + way[T] * run);

/** How far a Heading runs from a Spot before the next crease, or `most`. */
function runToCrease(roof, spot, { way, rate, isValley }, most) {
    const { u, t, distance } = spot;
    // A valley ends where either of its sides does, though the other may rise on as before.
    const sides = isValley
        ? [
              [way[U], 0],
              [0, way[T]],
          ]
        : [];
    let run = Math.min(
        most,
        ...sides.map((side) => runToCrease(roof, spot, { way: side, rate }, most)),
    );
    for (let tries = 0; tries < MOST_LEGS; tries++) {
        const [endU, endT] = [u + way[U] * run, t + way[T] * run];
        if (Math.abs(roof.distanceAt(endU, endT) - distance - rate * run) < EPSILON) break;
        const meetings = roof
            .spotAt(endU, endT)
            .facets.map(
                (facet) => (facetValue(facet, u, t) - distance) / (rate - rateOf(facet, way)),
            )
            .filter((at) => at > EPSILON && at < run);
        run = meetings.length > 0 ? Math.min(...meetings) : run / 2;
    }
    return run;
}

/** Goes uphill for as long as `runFor(spot, heading)` gives a way to go, and no valley has ended. */
function climb(roof, start, runFor) {
    let spot = start;
    for (let leg = 0; leg < MOST_LEGS; leg++) {
        const heading = headingAt(roof, spot);
        const run = heading === null ? 0 : runFor(spot, heading);
        if (run < EPSILON) break;
        spot = walked(roof, spot, heading, run);
        if (heading.isValley) break;
    }
    return spot;
}

/** The Spot uphill at the distance `goal`, or the top that comes first. */
export const climbToContour = (roof, start, goal) =>
    climb(roof, start, (spot, heading) => {
        const toGoal = (goal - spot.distance) / heading.rate;
        return toGoal < EPSILON ? 0 : runToCrease(roof, spot, heading, toGoal);
    });

/** The Spot on the last crease that is less than a block uphill, but not past the distance `goal`. */
export function climbToCrease(roof, start, goal = Infinity) {
    let left = STEPS;
    return climb(roof, start, (spot, heading) => {
        const run = runToCrease(roof, spot, heading, left);
        if (run > left - EPSILON) return 0;
        left -= run;
        return Math.min(run, (goal - spot.distance) / heading.rate);
    });
}
