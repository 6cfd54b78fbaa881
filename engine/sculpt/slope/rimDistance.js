import { SIDE_STEPS, SQUARE } from '../../geometry/plane.js';
import { overEntries, overItems } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { T, U } from './columns.js';
import { isSquare, runOf, turnOf } from './rimOutline.js';

// A roof's height is the distance from its rim. The taxicab distance gives each side of the rim one
// plane, whose pitch is measured along the lattice. Square inner corners are mitred, which makes it
// the chessboard distance for a square outline. All of it is in plan, and in sixteenths.

/**
 * @typedef {{ du: number, dt: number, level: number }} Facet The distance `du * u + dt * t - level`.
 * @typedef {Facet[]} Site A side or corner of the rim. The distance from it is its facets' greatest.
 */

export const EPSILON = 1e-6;

const DIAGONALS = SQUARE.map(([u, t]) => [2 * u - 1, 2 * t - 1]);
const LEAST_TILE = 2 * STEPS;

export const facetValue = ({ du, dt, level }, u, t) => du * u + dt * t - level;

const facetOff = (points, [du, dt]) => ({
    du,
    dt,
    level: Math.max(...points.map((point) => du * point[U] + dt * point[T])),
});

function sideFacet(side) {
    const [u, t] = runOf(side);
    const longer = Math.max(Math.abs(u), Math.abs(t));
    return facetOff([side.from], [-t / longer, u / longer]);
}

function sideSite(side) {
    const own = sideFacet(side);
    const behind = { du: -own.du, dt: -own.dt, level: -own.level };
    return [own, behind, ...DIAGONALS.map((way) => facetOff([side.from, side.to], way))];
}

const mitreSite = (corner) => SIDE_STEPS.map((way) => facetOff([corner], way));

const isMitre = (site) => site.length === SIDE_STEPS.length;

function valueOf(site, u, t) {
    let most = 0;
    for (let at = 0; at < site.length; at++) {
        const value = site[at].du * u + site[at].dt * t - site[at].level;
        if (value > most) most = value;
    }
    return most;
}

function leastOf(sites, u, t) {
    let least = Infinity;
    for (let at = 0; at < sites.length; at++) least = Math.min(least, valueOf(sites[at], u, t));
    return least;
}

/** A job that gives a quadtree whose leaves hold the sites that may be nearest, within `radius`. */
function* tileOf(sites, u, t, half, radius) {
    if (sites.length < 2) return { sites };
    let [nearest, least] = [null, Infinity];
    yield* overItems(sites, (site) => {
        const value = valueOf(site, u, t);
        if (value < least) [nearest, least] = [site, value];
    });
    if (least - 2 * half > radius) return { sites: [nearest] };
    const corners = DIAGONALS.map(([du, dt]) => [u + du * half, t + dt * half]);
    const bounds = corners.map((corner) => valueOf(nearest, corner[U], corner[T]) + EPSILON);
    const isBeyond = (facet) =>
        corners.every((corner, at) => facetValue(facet, corner[U], corner[T]) > bounds[at]);
    const near = [];
    yield* overItems(sites, (site) => site.some(isBeyond) || near.push(site));
    if (2 * half <= LEAST_TILE || near.length === 1) return { sites: near };
    const quarters = [];
    for (const [du, dt] of DIAGONALS)
        quarters.push(
            yield* tileOf(near, u + (du * half) / 2, t + (dt * half) / 2, half / 2, radius),
        );
    return { u, t, quarters };
}

/**
 * A job that gives `distanceAt(u, t)`, true as far as `radius`, and `spotAt(u, t)`, which adds
 * the one facet there or those that meet there.
 */
export function* rimDistance(sides, radius) {
    const sites = [];
    let half = LEAST_TILE;
    function addSide(side) {
        const { from, to, next, previous } = side;
        sites.push(sideSite(side));
        if (isSquare(side) && !previous) sites.push(mitreSite(from));
        if (isSquare(side) && (!next || (isSquare(next) && turnOf(side, next) < 0)))
            sites.push(mitreSite(to));
        while ([...from, ...to].some((at) => Math.abs(at) + radius > half)) half *= 2;
    }
    yield* overEntries(sides, addSide, 32);
    const root = yield* tileOf(sites, 0, 0, half, radius);

    function sitesAt(u, t) {
        let tile = root;
        while (tile.quarters) tile = tile.quarters[(u < tile.u ? 0 : 1) + (t < tile.t ? 0 : 2)];
        return tile.sites;
    }

    const distanceAt = (u, t) => leastOf(sitesAt(u, t), u, t);

    function spotAt(u, t) {
        const near = sitesAt(u, t);
        const distance = leastOf(near, u, t);
        const found = [];
        for (const site of near) {
            if (near.length > 1 && valueOf(site, u, t) > distance + EPSILON) continue;
            // On the rim itself all of a site's facets meet, and only a side's own is on the roof.
            for (const facet of distance < EPSILON ? site.slice(0, isMitre(site) ? 0 : 1) : site) {
                if (facetValue(facet, u, t) < distance - EPSILON) continue;
                if (!found.some(({ du, dt }) => du === facet.du && dt === facet.dt))
                    found.push(facet);
            }
        }
        return { u, t, distance, facets: found };
    }

    return { distanceAt, spotAt };
}
