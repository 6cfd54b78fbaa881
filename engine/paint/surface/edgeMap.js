import { FACE_NORMALS, FACE_U, FACE_V, STEPS } from '../../project/lattice.js';
import { add, dot, subtract } from '../../vector.js';
import { createHalfEdge } from './halfEdge.js';

// The one edge map: a half-edge mesh that is built only where it is walked. Side s of a face runs
// from its corner s to the next.

const SIDE_DIRECTIONS = FACE_NORMALS.map((_, direction) => {
    const right = FACE_NORMALS.indexOf(FACE_U[direction]);
    const up = FACE_NORMALS.indexOf(FACE_V[direction]);
    return [up ^ 1, right, up, right ^ 1];
});

/** The face over one side: level with it, else round an outer edge, else up an inner one. */
function faceBeside({ surface, x, y, z, direction }, side) {
    const sideways = SIDE_DIRECTIONS[direction][side];
    const step = FACE_NORMALS[sideways];
    const out = FACE_NORMALS[direction];
    return (
        surface.faceAt(x + step[0], y + step[1], z + step[2], direction) ??
        // This comes before the inner edge, so blocks that share only an edge are never joined.
        surface.faceAt(x, y, z, sideways) ??
        surface.faceAt(
            x + step[0] + out[0],
            y + step[1] + out[1],
            z + step[2] + out[2],
            sideways ^ 1,
        )
    );
}

/** The side by which the face beside is entered. */
function sideEntered({ direction }, side, next) {
    if (next.direction === direction) return side ^ 2;
    const isOuter = next.direction === SIDE_DIRECTIONS[direction][side];
    return SIDE_DIRECTIONS[next.direction].indexOf(isOuter ? direction : direction ^ 1);
}

/** What takes a point from one face's cell to another's. */
export const shiftBetween = (from, to) => [
    (from.x - to.x) * STEPS,
    (from.y - to.y) * STEPS,
    (from.z - to.z) * STEPS,
];

function addHalfEdge(faceChart, other, key, start, end) {
    let known = faceChart.chart.halfEdges.get(other.chart);
    if (known === undefined) faceChart.chart.halfEdges.set(other.chart, (known = new Map()));
    let halfEdge = known.get(key);
    if (halfEdge === undefined) {
        const shift = shiftBetween(faceChart.face, other.face);
        known.set(
            key,
            (halfEdge = createHalfEdge(faceChart.chart, other.chart, start, end, shift)),
        );
    }
    faceChart.halfEdges.push(halfEdge);
    faceChart.neighbours.push(other);
}

const cornerAfter = ({ corners }, at) => corners[(at + 1) % corners.length];

/** The face and polygon that lie over the edge leaving corner number `at` of a polygon. */
function polygonBeyond(face, polygon, at) {
    const corner = polygon.corners[at];
    if (cornerAfter(polygon, at) !== ((corner + 1) & 3)) {
        return { face, polygon: face.geometry.polygons.find((other) => other !== polygon) };
    }
    const next = faceBeside(face, corner);
    const entered = sideEntered(face, corner, next);
    const hasSide = ({ corners }) =>
        corners.includes(entered) && corners.includes((entered + 1) & 3);
    return { face: next, polygon: next.geometry.polygons.find(hasSide) };
}

// Points lie within a block of their cell, and faces that meet within three blocks of each other.
const pointKey = (point) => ((point[0] + 32) << 14) | ((point[1] + 32) << 7) | (point[2] + 32);
const stretchKey = (start, end, shift) =>
    (pointKey(start) * 2 ** 21 + pointKey(end)) * 512 +
    (shift[0] * 64 + shift[1] * 8 + shift[2]) / STEPS;

/** Follows the stretch of border from `start` to `end` through any polygons that have no area. */
function addHalfEdgesOnto(faceChart, { face, polygon }, start, end) {
    if (polygon.chart >= 0) {
        const key = stretchKey(start, end, shiftBetween(faceChart.face, face));
        addHalfEdge(faceChart, face.faceCharts[polygon.chart], key, start, end);
        return;
    }
    const shift = shiftBetween(face, faceChart.face);
    const heading = subtract(end, start);
    const reach = (point) => dot(point, heading);
    const exits = polygon.corners.map((corner, at) => {
        const from = add(face.geometry.points[corner], shift);
        const to = add(face.geometry.points[cornerAfter(polygon, at)], shift);
        return {
            at,
            from: reach(from) > reach(start) ? from : start,
            to: reach(to) < reach(end) ? to : end,
        };
    });
    exits
        .filter(({ from, to }) => reach(from) < reach(to))
        .sort((a, b) => reach(a.from) - reach(b.from))
        .forEach(({ at, from, to }) =>
            addHalfEdgesOnto(faceChart, polygonBeyond(face, polygon, at), from, to),
        );
}

// Between plain faces, a half-edge depends only on their two directions and the side.
const plainHalfEdges = new Array(6 * 4 * 6).fill(null);

function plainHalfEdge(face, side, next) {
    const { charts, points } = face.geometry;
    return (plainHalfEdges[(face.direction * 4 + side) * 6 + next.direction] ??= createHalfEdge(
        charts[0],
        next.geometry.charts[0],
        points[side],
        points[(side + 1) & 3],
        shiftBetween(face, next),
    ));
}

/** The usual case, made quick: a plain face chart among plain ones. Gives false for any other. */
function linkPlain(faceChart) {
    const { face } = faceChart;
    const a = faceBeside(face, 0);
    const b = faceBeside(face, 1);
    const c = faceBeside(face, 2);
    const d = faceBeside(face, 3);
    if (!(a.geometry.plain && b.geometry.plain && c.geometry.plain && d.geometry.plain))
        return false;
    faceChart.neighbours = [a.faceCharts[0], b.faceCharts[0], c.faceCharts[0], d.faceCharts[0]];
    faceChart.halfEdges = [
        plainHalfEdge(face, 0, a),
        plainHalfEdge(face, 1, b),
        plainHalfEdge(face, 2, c),
        plainHalfEdge(face, 3, d),
    ];
    return true;
}

/**
 * A face chart's half-edges, anticlockwise round its whole border. `faceChart.neighbours` then
 * holds the face chart that each leads to.
 */
export function halfEdgesOf(faceChart) {
    if (faceChart.halfEdges !== null || (faceChart.face.geometry.plain && linkPlain(faceChart)))
        return faceChart.halfEdges;
    faceChart.halfEdges = [];
    faceChart.neighbours = [];
    const { face } = faceChart;
    const { points, polygons } = face.geometry;
    const polygon = polygons[face.faceCharts.indexOf(faceChart)];
    for (let at = 0; at < polygon.corners.length; at++) {
        const start = points[polygon.corners[at]];
        const end = points[cornerAfter(polygon, at)];
        const next = polygons.length === 1 ? faceBeside(face, at) : null;
        if (next !== null && next.geometry.polygons.length === 1 && next.faceCharts.length === 1) {
            addHalfEdge(faceChart, next.faceCharts[0], at * 6 + next.direction, start, end);
        } else {
            addHalfEdgesOnto(faceChart, polygonBeyond(face, polygon, at), start, end);
        }
    }
    return faceChart.halfEdges;
}
