import { partOf, spotOf } from './surface.js';
import { appendTriple } from './triples.js';

// Triangulates the regions of equal finish in a plane, holes and all, with no vertex but those it
// is given. Points arrive in reading order, by v and then u; north is +v and east is +u.
//
// The sweep's front is a list of spans, west to east, one for each region or gap it crosses.
// A span keeps the vertices that still lack triangles as two chains, which hang west and east from
// its latest vertex. A new point cuts off every ear that it can see, so no triangle is flat, and no
// point is left in the middle of an edge.

const WEST = 1;
const EAST = -1;

/** Gives `visit(point, u, v, northEast)`, where `northEast` is the finish there, or 0. */
export function createSweep(surface, face) {
    const first = {
        finish: 0,
        part: null,
        uv: 0,
        endU: Infinity,
        west: null,
        east: null,
        next: null,
    };
    const winding = face & 1 ? EAST : WEST;
    let span = first;
    let lastV = NaN;
    // Whether an edge runs east from the last point, and so reaches the next.
    let edgeArrives = false;

    /** Cuts ears from one chain of a span, and gives what is left of the chain. */
    function cutEars(part, chain, side, vertex, u, v) {
        let near = chain;
        for (let far = near.next; far !== null; near = far, far = far.next) {
            const turn = (near.u - far.u) * (v - far.v) - (near.v - far.v) * (u - far.u);
            if (turn * side <= 0) break;
            if (side === winding) appendTriple(part.triangles, far.vertex, near.vertex, vertex);
            else appendTriple(part.triangles, near.vertex, far.vertex, vertex);
        }
        return near;
    }

    /** Makes a point the top of both chains of a span. `shared` is its vertex, if it has one yet. */
    function join(region, point, u, v, shared) {
        const part = region.part;
        const vertex = shared < 0 ? appendTriple(part.vertices, point, face, region.uv) : shared;
        region.west = { u, v, vertex, next: cutEars(part, region.west, WEST, vertex, u, v) };
        region.east = { u, v, vertex, next: cutEars(part, region.east, EAST, vertex, u, v) };
    }

    function open(finish, point, u, v, next) {
        const region = { finish, part: null, uv: 0, endU: Infinity, west: null, east: null, next };
        if (finish !== 0) {
            region.part = partOf(surface, finish);
            region.uv = spotOf(surface, finish).uv;
            const vertex = appendTriple(region.part.vertices, point, face, region.uv);
            region.west = region.east = { u, v, vertex, next: null };
        }
        return region;
    }

    return function visit(point, u, v, northEast) {
        if (v !== lastV) span = first;
        lastV = v;
        if (!edgeArrives) while (span.endU < u) span = span.next;
        const left = span;
        const southWest = edgeArrives ? left.next : left;
        let right = southWest.endU === u ? southWest.next : southWest;

        if (left.finish !== 0) join(left, point, u, v, -1);
        if (southWest !== left && southWest.finish !== 0) join(southWest, point, u, v, -1);
        if (right !== southWest && right.finish !== 0) {
            join(right, point, u, v, right.finish === left.finish ? left.west.vertex : -1);
        }

        const edgeNorth = left.finish !== northEast;
        edgeArrives = right.finish !== northEast;
        if (!edgeNorth && !edgeArrives) {
            left.east = right.east;
            left.endU = right.endU;
            left.next = right.next;
            return;
        }
        if (right === left) right = { ...left };
        if (left.finish !== 0) left.east = { u, v, vertex: left.west.vertex, next: null };
        if (right.finish !== 0) right.west = { u, v, vertex: right.east.vertex, next: null };
        if (edgeNorth) left.endU = u;
        left.next = right;
        if (edgeNorth && edgeArrives) span = left.next = open(northEast, point, u, v, right);
    };
}
