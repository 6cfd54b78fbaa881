import { add, dot, length, subtract, times } from '../../engine/vector.js';
import { greatestDivisor } from './triangles.js';

// A slow reference for the brush that shares nothing with the edge map. Points are strung closely
// along every triangle edge, triangles are joined wherever they have a point in common, and
// Dijkstra's search finds the shortest path through those points. It errs long, by a little.

const POINTS_PER_SIXTEENTH = 6;

const sideOf = (a, b, c) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
const distance = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);

/** The point of a triangle at a tile position, or null if that is outside it. */
export function pointAtUv({ points, uvs }, uv) {
    const weights = [0, 1, 2].map(
        (at) => sideOf(uvs[(at + 1) % 3], uvs[(at + 2) % 3], uv) / sideOf(...uvs),
    );
    if (weights.some((weight) => weight < -1e-9)) return null;
    return points.map((point, at) => times(point, weights[at])).reduce(add);
}

/** The part of a tile triangle inside one texel. */
function clipToTexel(uvs, texel) {
    const low = [texel & 15, texel >> 4];
    const limits = [0, 1].flatMap((axis) => [
        (uv) => uv[axis] - low[axis],
        (uv) => low[axis] + 1 - uv[axis],
    ]);
    return limits.reduce(
        (corners, room) =>
            corners.flatMap((from, at) => {
                const to = corners[(at + 1) % corners.length];
                const share = room(from) / (room(from) - room(to));
                const cut = from.map((value, axis) => value + (to[axis] - value) * share);
                return [
                    ...(room(from) >= 0 ? [from] : []),
                    ...(share > 0 && share < 1 ? [cut] : []),
                ];
            }),
        uvs,
    );
}

/**
 * `{ name, triangle, point }` for the centre of each texel's visible part, on one face's triangles.
 */
export function visibleCentres(triangles) {
    return Array.from({ length: 256 }, (_, texel) => texel).flatMap((texel) => {
        let [area, u, v] = [0, 0, 0];
        for (const corners of triangles.map(({ uvs }) => clipToTexel(uvs, texel))) {
            corners.forEach((from, at) => {
                const to = corners[(at + 1) % corners.length];
                const twice = from[0] * to[1] - to[0] * from[1];
                area += twice / 2;
                u += ((from[0] + to[0]) * twice) / 6;
                v += ((from[1] + to[1]) * twice) / 6;
            });
        }
        if (area < 1e-7) return [];
        const uv = [u / area, v / area];
        const triangle = triangles.find((candidate) => pointAtUv(candidate, uv) !== null);
        const name = `${triangle.cell} ${triangle.face} ${texel}`;
        return [{ name, triangle, point: pointAtUv(triangle, uv) }];
    });
}

function edgePoints({ points }) {
    return points.flatMap((from, at) => {
        const along = subtract(points[(at + 1) % 3], from);
        const pieces = along.reduce(greatestDivisor);
        const count = pieces * Math.ceil((length(along) / pieces) * POINTS_PER_SIXTEENTH);
        return Array.from({ length: count }, (_, step) => add(from, times(along, step / count)));
    });
}

const keyOf = (point) => point.map((value) => Math.round(value * 1e5 + 0.123)).join();

/** False only if the triangle is surely out of reach. */
export function comesWithin({ points, normal }, point, reach) {
    const outside = (axis) =>
        points.every((corner) => corner[axis] > point[axis] + reach) ||
        points.every((corner) => corner[axis] < point[axis] - reach);
    const height = Math.abs(dot(subtract(point, points[0]), normal)) / length(normal);
    return height <= reach && ![0, 1, 2].some(outside);
}

/**
 * Whether the surface within `reach` of a point is a manifold. Where blocks touch or overlap by
 * position alone, this reference would step between them, and paint must not.
 */
export function isManifoldNear(triangles, point, reach) {
    const near = triangles.filter((triangle) => comesWithin(triangle, point, reach));
    const edgesAt = new Map();
    for (const triangle of near) {
        const corners = triangle.points;
        corners.forEach((from, at) => {
            const along = subtract(corners[(at + 1) % 3], from);
            const pieces = along.reduce(greatestDivisor);
            const step = times(along, 1 / pieces);
            const back = subtract(corners[(at + 2) % 3], from);
            const backStep = times(back, 1 / back.reduce(greatestDivisor));
            for (let piece = 0; piece < pieces; piece++) {
                const spot = add(from, times(step, piece));
                if (distance(spot, point) > reach + 1) continue;
                if (!edgesAt.has(keyOf(spot))) edgesAt.set(keyOf(spot), []);
                const into = piece === 0 ? backStep : times(step, -1);
                edgesAt.get(keyOf(spot)).push([keyOf(step), keyOf(into)]);
            }
        });
    }
    // Round each point the triangles must form a single ring, with no edge used twice.
    return [...edgesAt.values()].every((wedges) => {
        const next = new Map(wedges);
        let ring = 1;
        for (let edge = wedges[0][1]; edge !== wedges[0][0] && ring <= wedges.length; ring++) {
            edge = next.get(edge);
        }
        return next.size === wedges.length && ring === wedges.length;
    });
}

/** Gives the function from `{ triangle, point }` to its distance from `start`, up to `reach`. */
export function shortestPaths(triangles, start, reach) {
    const nodes = new Map();
    const nodesOn = new Map();
    for (const triangle of triangles.filter((at) => comesWithin(at, start.point, reach))) {
        const near = edgePoints(triangle).filter((point) => distance(point, start.point) <= reach);
        const own = near.map((point) => {
            if (!nodes.has(keyOf(point)))
                nodes.set(keyOf(point), { point, path: Infinity, on: [] });
            nodes.get(keyOf(point)).on.push(triangle);
            return nodes.get(keyOf(point));
        });
        nodesOn.set(triangle, own);
    }
    const waiting = new Set(nodes.values());
    for (let node = { point: start.point, path: 0, on: [start.triangle] }; node.path <= reach;) {
        for (const triangle of node.on) {
            for (const other of nodesOn.get(triangle)) {
                other.path = Math.min(other.path, node.path + distance(node.point, other.point));
            }
        }
        node = { path: Infinity };
        for (const candidate of waiting) if (candidate.path < node.path) node = candidate;
        waiting.delete(node);
    }
    return ({ triangle, point }) =>
        (nodesOn.get(triangle) ?? []).reduce(
            (least, node) => Math.min(least, node.path + distance(node.point, point)),
            triangle === start.triangle ? distance(start.point, point) : Infinity,
        );
}
