import { STEPS } from '../../project/lattice.js';
import { roundFromZero } from '../../vector.js';
import { climbToContour, climbToCrease, headingAt, straightUp, walked } from './climb.js';
import { T, U, W } from './columns.js';
import { MOST_SNAP } from './edgeColumns.js';
import { EPSILON } from './rimDistance.js';

// Where a ring puts each corner. Blocks whose corners all move along one axis are prisms, which stay
// convex however they are rounded. So a shallow roof moves corners down and a steep one moves them
// in, and only those near a crease go another way. All lengths are in sixteenths.

/**
 * @typedef {object} RingCorner
 * @property {number[]} at - Its u, t and w.
 * @property {number[]} from - Where it stands.
 * @property {import('./climb.js').Spot} spot - The same in plan.
 * @property {boolean} isPlain - Whether it is known to have no crease to slide onto.
 * @property {?number[]} foot - If it is on a wall, the next corner down it that is inside the roof.
 *
 * @typedef {object} Pitch Each function gives a RingCorner's positions on the roof, the best first.
 * @property {Function} cutBack - For one that is outside it.
 * @property {Function} drawOut - For one that is inside it, and has lost the block over it.
 */

const isSquare = ({ facets }) => facets.every(({ du, dt }) => du * dt === 0);

const isWhole = ({ facets }) => facets.every(({ du, dt }) => du % 1 === 0 && dt % 1 === 0);

/** Rounds alike on both sides of a symmetric roof. */
const inPlan = (from, { u, t }) => [
    from[U] + roundFromZero(u - from[U]),
    from[T] + roundFromZero(t - from[T]),
];

/** Gives the function from a Spot to a corner's position on the roof there, no higher than `top`. */
const placer =
    (roof, depthAt) =>
    (from, spot, top = from[W]) => {
        const [u, t] = inPlan(from, spot);
        return [u, t, Math.max(top, Math.round(depthAt(roof.distanceAt(u, t))))];
    };

/** The Pitch that moves corners down. The flat top that it leaves is at the depth `top`. */
export function shallowPitch(roof, { depthAt, contourAt, top }) {
    const onRoof = placer(roof, depthAt);

    /** Sixteen does not divide by three, so at 1:3 a corner steps downhill, to be on the plane. */
    function steppedAside(spot) {
        const back = spot.distance - contourAt(Math.ceil(depthAt(spot.distance) - EPSILON));
        if (back < EPSILON || back > MOST_SNAP + EPSILON || !isWhole(spot)) return spot;
        const heading = headingAt(roof, spot);
        return heading === null ? spot : walked(roof, spot, heading, -back / heading.rate);
    }

    function slid({ from, spot, isPlain }) {
        const goal = contourAt(from[W]);
        // The edge of the flat top is a crease too.
        const edge = from[W] === top ? climbToContour(roof, spot, goal) : null;
        const isNear =
            edge &&
            Math.max(Math.abs(edge.u - spot.u), Math.abs(edge.t - spot.t)) < STEPS - EPSILON;
        return steppedAside(isNear ? edge : isPlain ? spot : climbToCrease(roof, spot, goal));
    }

    // A wall may lean, and where it rises above the eave its corners must keep to it.
    function positions({ from, spot, foot }, spotOf, least) {
        const best = foot && spot.distance > EPSILON ? spot : spotOf();
        const plain = foot ? roof.spotAt(foot[U], foot[T]) : spot;
        return (best === plain ? [best] : [best, plain]).map((to) => onRoof(from, to, least));
    }
    return {
        cutBack: (corner) => positions(corner, () => slid(corner)),
        drawOut: (corner, least) =>
            positions(corner, () => climbToCrease(roof, corner.spot, contourAt(least)), least),
    };
}

/** The Pitch that moves corners in. `wallAt(u, t, w)` is where a wall's corner goes, or null. */
export function steepPitch(roof, { rise, depthAt, contourAt }, wallAt) {
    const onRoof = placer(roof, depthAt);
    const onLevel = (from, spot) => [...inPlan(from, spot), from[W]];

    /** A wall at 1:3 has corners a little off their lattice line, which would leave slivers. */
    function backOnLine({ at, from }, spot) {
        const [{ du, dt }] = spot.facets;
        const axis = straightUp(spot.facets[0]).way[U] === 0 ? U : T;
        const way = axis === U ? [1, -du / dt] : [-dt / du, 1];
        const aside = from[axis] - at[axis] * STEPS;
        const isAside = aside !== 0 && Math.abs(aside) <= MOST_SNAP && spot.facets.length === 1;
        return isAside ? walked(roof, spot, { way }, -aside) : spot;
    }

    function cutBack(corner) {
        const { from } = corner;
        const goal = contourAt(from[W]);
        const spot = climbToContour(roof, corner.spot, goal);
        const goesDown = isSquare(spot) || spot.distance < goal - EPSILON;
        const level = goesDown
            ? onRoof(from, spot, from[W] - MOST_SNAP)
            : onLevel(from, backOnLine(corner, spot));
        // On a ridge that is not steep itself, the roof is nearer below than along it.
        const crest = corner.isPlain ? corner.spot : climbToCrease(roof, corner.spot, goal);
        const isOnRidge = crest.facets.length > 1 && headingAt(roof, crest)?.rate * rise <= 1;
        return isOnRidge ? [onRoof(from, crest), level] : [level];
    }

    function drawOut({ at, from, spot, foot }) {
        const goal = contourAt(from[W]);
        const slanted = spot.facets.find(({ du, dt }) => du * dt !== 0) ?? spot.facets[0];
        if (foot || slanted === undefined) return [from];
        const plain = straightUp(slanted);
        return [headingAt(roof, spot) ?? plain, plain].map((heading) => {
            const [du, dt] = heading.way.map(roundFromZero);
            const out = walked(roof, spot, heading, (goal - spot.distance) / heading.rate);
            return (
                wallAt(at[U] - du, at[T] - dt, at[W]) ??
                onLevel(from, climbToContour(roof, out, goal))
            );
        });
    }

    return { cutBack, drawOut };
}
