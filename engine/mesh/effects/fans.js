'worklet';

import { length, subtract } from '../../vector.js';
import { liesBetween, sameDirection, samePoint } from './polygons.js';

/*
 * How the polygons that touch one point join up round it.
 *
 *   corner   { polygon, passing, out, back }: a polygon's part there, between two spokes. It is
 *            `passing` if the point is in the middle of one of its edges.
 *   spoke    { vector, sides }: an edge that leaves the point, and the corners that share it.
 *   fan      the corners that are joined through spokes. Blocks that only touch have a fan each.
 */

/** The polygon's points after and before `point`, or null if its outline misses it. */
function neighboursOf({ points }, point) {
    const count = points.length;
    for (let at = 0; at < count; at++) {
        const next = points[(at + 1) % count];
        if (samePoint(points[at], point)) {
            return { next, previous: points[(at + count - 1) % count], passing: false };
        }
        if (liesBetween(point, points[at], next)) {
            return { next, previous: points[at], passing: true };
        }
    }
    return null;
}

const onOneBlock = ({ corner: { polygon: a } }, { corner: { polygon: b } }) =>
    !a.inner && !b.inner && samePoint(a.cell, b.cell);

const endToEnd = (a, b) => samePoint(a.start, b.start) && samePoint(a.vector, b.vector);

/** Whether, in each shell, as many of these edges leave the point as come back to it. */
function closeUp(edges) {
    const balance = [0, 0, 0];
    for (const { corner, end } of edges) balance[corner.polygon.kind] += end === 'out' ? 1 : -1;
    return balance.every((sum) => sum === 0);
}

const closedGroup = (edges, belongTogether) =>
    edges
        .map((edge) => edges.filter((other) => belongTogether(edge, other)))
        .find((group) => group.length > 0 && closeUp(group));

/**
 * Makes spokes of the edges that run one way. A block's own two go together, then those that
 * match from end to end, then all the rest.
 */
function joinEdges(edges) {
    let left = edges;
    while (left.length > 0) {
        const along = left.filter(({ vector }) => sameDirection(vector, left[0].vector));
        const joined =
            along.length === 2
                ? along
                : (closedGroup(along, onOneBlock) ?? closedGroup(along, endToEnd) ?? along);
        const spoke = { vector: joined[0].vector, sides: [] };
        for (const { corner, end, vector } of joined) {
            if (length(vector) < length(spoke.vector)) spoke.vector = vector;
            spoke.sides.push(corner);
            corner[end] = spoke;
        }
        left = left.filter((edge) => !joined.includes(edge));
    }
}

/** A block with a face collapsed to a line can have a corner part of the way along its own edge. */
function endAtOwnCorner(spoke, point, { cell }, polygons) {
    for (const polygon of polygons) {
        if (!samePoint(polygon.cell, cell)) continue;
        for (const other of polygon.points) {
            const vector = subtract(other, point);
            if (sameDirection(vector, spoke.vector) && length(vector) < length(spoke.vector))
                spoke.vector = vector;
        }
    }
}

export function fansAt(point, polygons) {
    const corners = [];
    const edges = [];
    for (const polygon of polygons) {
        const found = neighboursOf(polygon, point);
        if (found === null) continue;
        const { next, previous, passing } = found;
        const corner = { polygon, passing, out: null, back: null };
        corners.push(corner);
        edges.push({
            corner,
            end: 'out',
            start: passing ? previous : point,
            vector: subtract(next, point),
        });
        edges.push({
            corner,
            end: 'back',
            start: passing ? next : point,
            vector: subtract(previous, point),
        });
    }
    joinEdges(edges);
    for (const { corner, end } of edges)
        endAtOwnCorner(corner[end], point, corner.polygon, polygons);
    const fans = [];
    for (const first of corners) {
        if (fans.some((fan) => fan.includes(first))) continue;
        const fan = [first];
        for (let at = 0; at < fan.length; at++) {
            for (const other of fan[at].out.sides.concat(fan[at].back.sides)) {
                if (!fan.includes(other)) fan.push(other);
            }
        }
        fans.push(fan);
    }
    return fans;
}

/** A fan's outside corners in anticlockwise order, or null unless they make exactly one ring. */
export function ringOf(fan) {
    const outside = fan.filter(({ polygon }) => !polygon.inner);
    const ring = [];
    for (let corner = outside[0]; corner !== undefined && !ring.includes(corner);) {
        ring.push(corner);
        const spoke = corner.back;
        const others = spoke.sides.filter((other) => other !== corner && !other.polygon.inner);
        if (others.length !== 1 || others[0].out !== spoke) return null;
        corner = others[0];
    }
    return ring.length > 0 && ring.length === outside.length ? ring : null;
}
