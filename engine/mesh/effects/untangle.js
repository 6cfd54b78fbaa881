'worklet';

import { add, cross, dot, length, subtract, times } from '../../vector.js';
import { POSITION_STEPS } from '../meshFormat.js';
import { VERTEX_SIZE } from './faceMesh.js';

// A warp bends the long side of a sliver, but the triangle's side stays straight, so its apex can
// cross that and roll it over. Mesh untangling puts that right, by edge flips and by moving vertices.
// It changes only the inside of a face, so neighbours still meet.

// No wider triangle rolls over under one Roughen.
const SLIVER_WIDTH = POSITION_STEPS / 8;
// With more than this in one face, the warp itself has folded it.
const MOST_ROLLED = 3;
// A vertex is moved alone, or with the facets of the bevel round it.
const PULL_RADII = [1, POSITION_STEPS / 4];

const pointsIn = (values, stride) =>
    Array.from({ length: values.length / stride }, (_, at) =>
        values.slice(at * stride, at * stride + 3),
    );

const triplesIn = (values) => pointsIn(values, 3);

const normalOf = (points, [a, b, c]) =>
    cross(subtract(points[b], points[a]), subtract(points[c], points[a]));

/** A triangle three times, starting from each of its vertices. */
const turnsOf = ([a, b, c]) => [
    [a, b, c],
    [b, c, a],
    [c, a, b],
];

/** The thin triangles of a FaceMesh, as a flat list of three places in a list of points and a normal. */
export function findSlivers({ vertices, triangles }) {
    const points = pointsIn(vertices, VERTEX_SIZE);
    return triplesIn(triangles).flatMap((triangle) => {
        const normal = normalOf(points, triangle);
        const sides = turnsOf(triangle).map(([a, b]) => length(subtract(points[a], points[b])));
        const isThin = length(normal) > 0 && length(normal) < SLIVER_WIDTH * Math.max(...sides);
        return isThin ? [...times(triangle, 3), ...normal] : [];
    });
}

function hasRolled(slivers, warped) {
    for (let at = 0, end = slivers.length; at < end; at += 6) {
        const a = slivers[at];
        const b = slivers[at + 1];
        const c = slivers[at + 2];
        const ux = warped[b] - warped[a];
        const uy = warped[b + 1] - warped[a + 1];
        const uz = warped[b + 2] - warped[a + 2];
        const vx = warped[c] - warped[a];
        const vy = warped[c + 1] - warped[a + 1];
        const vz = warped[c + 2] - warped[a + 2];
        const facing =
            (uy * vz - uz * vy) * slivers[at + 3] +
            (uz * vx - ux * vz) * slivers[at + 4] +
            (ux * vy - uy * vx) * slivers[at + 5];
        if (facing <= 0) return true;
    }
    return false;
}

/** The ways to mend one triangle, each a `{ points, triangles }`. `before` are the unwarped points. */
function repairsOf(rolled, { points, triangles }, before) {
    // A point can stand in the list more than once.
    const names = before.map(String);
    const sides = new Map();
    for (const triangle of triangles) {
        for (const [a, b, apex] of turnsOf(triangle))
            sides.set(`${names[a]} ${names[b]}`, { a, b, apex, triangle });
    }
    const sideOf = (a, b) => sides.get(`${names[a]} ${names[b]}`);
    const border = new Set();
    sides.forEach(({ a, b }) => sideOf(b, a) || border.add(names[a]));

    /** A vertex moves as the point opposite it on the line of the far side does. */
    function moveApex([a, b, apex]) {
        if (border.has(names[apex])) return [];
        const side = subtract(before[b], before[a]);
        const share = dot(subtract(before[apex], before[a]), side) / dot(side, side);
        const [first, second, own] = [a, b, apex].map((at) => subtract(points[at], before[at]));
        const change = subtract(add(times(first, 1 - share), times(second, share)), own);
        return PULL_RADII.map((radius) => {
            const pulled = (point, at) => {
                const pull = 1 - length(subtract(before[at], before[apex])) / radius;
                if (pull <= 0 || border.has(names[at])) return point;
                return add(point, times(change, pull).map(Math.round));
            };
            return { points: points.map(pulled), triangles };
        });
    }

    function flipSide([a, b, apex]) {
        const other = sideOf(b, a);
        if (!other || sideOf(apex, other.apex) || sideOf(other.apex, apex)) return [];
        const pair = [
            [a, other.apex, apex],
            [other.apex, b, apex],
        ];
        const outward = add(normalOf(before, rolled), normalOf(before, other.triangle));
        if (pair.some((triangle) => dot(normalOf(before, triangle), outward) <= 0)) return [];
        const rest = triangles.filter((at) => at !== rolled && at !== other.triangle);
        return [{ points, triangles: [...rest, ...pair] }];
    }

    return [...turnsOf(rolled).flatMap(flipSide), ...turnsOf(rolled).flatMap(moveApex)];
}

/** Gives null if no sliver of a FaceMesh has rolled over, or else better `points` and `triangles`. */
export function untangle(mesh, warped) {
    if (!hasRolled(mesh.slivers, warped)) return null;
    const before = pointsIn(mesh.vertices, VERTEX_SIZE);
    const rolledIn = ({ points, triangles }) =>
        triangles.filter((triangle) => {
            const normal = normalOf(before, triangle);
            return length(normal) > 0 && dot(normal, normalOf(points, triangle)) <= 0;
        });
    const repairs = (state) => {
        const rolled = rolledIn(state);
        return rolled.length > MOST_ROLLED
            ? []
            : rolled.flatMap((at) => repairsOf(at, state, before));
    };
    const improve = (state) => {
        const count = rolledIn(state).length;
        const isBetter = (repair) => rolledIn(repair).length < count;
        const firsts = repairs(state);
        // Among several slivers, mending one can roll the next.
        return firsts.find(isBetter) ?? firsts.flatMap(repairs).find(isBetter);
    };
    let best = { points: triplesIn(warped), triangles: triplesIn(mesh.triangles) };
    for (let next = improve(best); next !== undefined; next = improve(best)) best = next;
    return { points: best.points.flat(), triangles: best.triangles.flat() };
}
