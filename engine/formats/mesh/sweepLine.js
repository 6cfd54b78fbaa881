import { submeshOf, regionOf } from './meshBuilder.js';
import { appendTriple } from './triples.js';

// Sweep-line triangulation of a plane's polygons, holes and all, with no vertex but those it is
// given. Points arrive in reading order, by v and then u; north is +v and east is +u.
//
// The sweep's front is a list of spans, west to east, one for each polygon or gap that it crosses.
// A span keeps its latest vertex, and those that still lack triangles as two chains that hang west
// and east from it. A new point cuts off every ear that it can see, so no triangle is flat and no
// point is left in the middle of an edge.

const WEST = 1;
const EAST = -1;

// Beyond any coordinate, yet a small integer: Infinity would box every span's number.
const FAR = 2 ** 29;

const createSpan = (key, submesh, uv, u, v, vertex, next) => ({
    key,
    submesh,
    uv,
    u,
    v,
    vertex,
    west: null,
    east: null,
    // Where the edge that bounds it to the east stands.
    endU: FAR,
    next,
});

/** A sweep ends each plane as it began, so one serves all the planes of a face direction. */
export function createSweep(builder, face) {
    const first = createSpan(0, null, 0, 0, 0, 0, null);
    return {
        builder,
        face,
        winding: face & 1 ? EAST : WEST,
        first,
        current: first,
        // Whether an edge runs east from the last point, and so reaches the next.
        edgeArrives: false,
        // The point at hand.
        point: 0,
        u: 0,
        v: FAR,
    };
}

/** Cuts ears from one chain of a span. Gives the link at which it stopped, or null for none cut. */
function cutEars({ u, v, winding }, span, chain, side, vertex) {
    let stop = null;
    let nearU = span.u;
    let nearV = span.v;
    let near = span.vertex;
    for (let far = chain; far !== null; far = far.next) {
        const ahead = (nearU - far.u) * (v - far.v);
        const behind = (nearV - far.v) * (u - far.u);
        if (side === WEST ? ahead <= behind : ahead >= behind) break;
        if (side === winding) appendTriple(span.submesh.triangles, far.vertex, near, vertex);
        else appendTriple(span.submesh.triangles, near, far.vertex, vertex);
        stop = far;
        nearU = far.u;
        nearV = far.v;
        near = far.vertex;
    }
    return stop;
}

const linkTo = ({ u, v, vertex }, next) => ({ u, v, vertex, next });

/** Makes the point a span's latest. `shared` is its vertex, or -1 if it has none there yet. */
function join(sweep, span, shared, keepWest, keepEast) {
    const vertex =
        shared < 0 ? appendTriple(span.submesh.vertices, sweep.point, sweep.face, span.uv) : shared;
    const west = span.west && cutEars(sweep, span, span.west, WEST, vertex);
    const east = span.east && cutEars(sweep, span, span.east, EAST, vertex);
    span.west = keepWest ? (west ?? linkTo(span, span.west)) : null;
    span.east = keepEast ? (east ?? linkTo(span, span.east)) : null;
    span.u = sweep.u;
    span.v = sweep.v;
    span.vertex = vertex;
}

function openSpan({ builder, face, point, u, v }, key, next) {
    if (key === 0) return createSpan(0, null, 0, u, v, 0, next);
    const submesh = submeshOf(builder, key);
    const { uv } = regionOf(builder, key);
    return createSpan(
        key,
        submesh,
        uv,
        u,
        v,
        appendTriple(submesh.vertices, point, face, uv),
        next,
    );
}

/** Splits off the part of a span east of its latest vertex. */
function splitSpan(span) {
    const { key, submesh, uv, u, v, vertex, next } = span;
    const east = createSpan(key, submesh, uv, u, v, vertex, next);
    east.east = span.east;
    east.endU = span.endU;
    span.east = null;
    return east;
}

/** Takes the next point. `northEast` is the material key on that side of it, or 0. */
export function sweepPoint(sweep, point, u, v, northEast) {
    let left = v === sweep.v && u > sweep.u ? sweep.current : sweep.first;
    if (!sweep.edgeArrives) while (left.endU < u) left = left.next;
    const southWest = sweep.edgeArrives ? left.next : left;
    let right = southWest.endU === u ? southWest.next : southWest;
    const edgeNorth = left.key !== northEast;
    const edgeEast = right.key !== northEast;
    sweep.point = point;
    sweep.u = u;
    sweep.v = v;
    sweep.current = left;
    sweep.edgeArrives = edgeEast;

    if (left.key !== 0) join(sweep, left, -1, true, right === left);
    if (southWest !== left && southWest !== right && southWest.key !== 0) {
        join(sweep, southWest, -1, false, false);
    }
    if (right !== left && right.key !== 0) {
        join(sweep, right, right.key === left.key ? left.vertex : -1, false, true);
    }

    if (!edgeNorth && !edgeEast) {
        left.east = right.east;
        left.endU = right.endU;
        left.next = right.next;
        return;
    }
    if (right === left) right = splitSpan(left);
    if (edgeNorth) left.endU = u;
    left.next = right;
    if (edgeNorth && edgeEast) sweep.current = left.next = openSpan(sweep, northEast, right);
}
