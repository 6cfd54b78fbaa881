import { spanMask } from '../../bits.js';
import { asPart, inBatches, inTurn } from '../../jobs.js';
import { UV_STEPS } from '../../mesh/meshFormat.js';
import { STEPS } from '../../project/lattice.js';
import { clamp } from '../../vector.js';
import { createEdgeSplits, splitEdge, triangulateConvex, withSplits } from './edgeSplits.js';
import { isPartGlass, materialKey, submeshOf } from './meshBuilder.js';
import { appendTriple, shareTriple } from './triples.js';

// Engines draw blended triangles without depth or shadows. So those that show a part-glass tile are
// cut along its texels' edges, as a binary space partition, and each piece is all glass or all not.
// Corners have their u and v in the page's pixels.

/** A corner this near a cut, in texels, counts as on it. */
const SNAP = 1 / 32;

function triangleAt({ atlas }, points, { vertices, triangles }, index) {
    return [0, 1, 2].map((corner) => {
        const vertex = triangles.values[index * 3 + corner];
        const [point, normal, uv] = vertices.values.subarray(vertex * 3, vertex * 3 + 3);
        const position = [points[point * 3], points[point * 3 + 1], points[point * 3 + 2]];
        const u = atlas.uvs.values[uv * 3 + 1] / UV_STEPS;
        return { point, position, u, v: atlas.uvs.values[uv * 3 + 2] / UV_STEPS, normal, vertex };
    });
}

/** The two halves of a convex polygon that has corners on both sides of `corner[axis] = line`. */
function cutInTwo(splits, polygon, axis, line) {
    const corners = withSplits(splits, polygon);
    const sideOf = (corner) =>
        Math.abs(corner[axis] - line) <= SNAP ? 0 : Math.sign(corner[axis] - line);
    const start = corners.findIndex((corner) => sideOf(corner) !== 0);
    const ring = [];
    const crossings = [];
    let side = sideOf(corners[start]);
    for (let step = 1; step <= corners.length; step++) {
        const from = corners[(start + step - 1) % corners.length];
        const to = corners[(start + step) % corners.length];
        if (sideOf(to) === -side) {
            const share = (line - from[axis]) / (to[axis] - from[axis]);
            if (sideOf(from) !== 0) ring.push(splitEdge(splits, from, to, share));
            crossings.push(ring.length - 1);
            side = -side;
        }
        ring.push(to);
    }
    const [first, second] = crossings;
    return [ring.slice(first, second + 1), [...ring.slice(second), ...ring.slice(0, first + 1)]];
}

/** Calls `keep(polygon, isGlass)` for each piece. `left` and `bottom` are the tile's edges. */
function partition(splits, polygon, masks, left, bottom, keep) {
    const rangeOf = (values) => {
        const low = clamp(Math.floor(Math.min(...values) + 2 * SNAP), 0, STEPS - 1);
        return [low, clamp(Math.ceil(Math.max(...values) - 2 * SNAP), low + 1, STEPS)];
    };
    const [firstU, endU] = rangeOf(polygon.map(({ u }) => u - left));
    const [firstV, endV] = rangeOf(polygon.map(({ v }) => bottom - v));
    const span = spanMask(firstU, endU);
    const row = masks[firstV] & span;
    const bit = (row >> firstU) & 1;
    let v = firstV + 1;
    while (v < endV && (masks[v] & span) === row) v++;
    let u = firstU + 1;
    while (u < endU && ((row >> u) & 1) === bit) u++;
    if (v === endV && u === endU) {
        keep(polygon, bit === 1);
        return;
    }
    const halves =
        v < endV
            ? cutInTwo(splits, polygon, 'v', bottom - v)
            : cutInTwo(splits, polygon, 'u', left + u);
    for (const half of halves) partition(splits, half, masks, left, bottom, keep);
}

/** A job giving the pieces of a part-glass submesh, each `{ polygon, normal, key }`. */
function* piecesOf(builder, points, splits, submesh) {
    const { cellSize, padding } = builder.atlas;
    const { size, regions } = submesh.material.page;
    const byCorner = new Map(
        regions.filter(({ glass }) => glass).map((at) => [at.x + size * at.y, at]),
    );
    const pieces = [];
    const cutOne = (index) => {
        const triangle = triangleAt(builder, points, submesh, index);
        const [{ u, v, normal }] = triangle;
        const { x, y, glass } = byCorner.get(u - (u % cellSize) + size * (v - (v % cellSize)));
        partition(
            splits,
            triangle,
            glass.masks,
            x + padding,
            y + padding + STEPS,
            (polygon, isGlass) => {
                const key = materialKey(isGlass ? glass.glass : glass.opaque, submesh.flags);
                pieces.push({ polygon, normal, key });
            },
        );
    };
    yield* inBatches(submesh.triangles.count, cutOne, 1);
    return pieces;
}

/** Adds a convex polygon's triangles to a submesh. With `isOwn`, its old corners are vertices there. */
function addPolygon({ atlas }, { material, vertices, triangles }, polygon, normal, isOwn) {
    const vertexOf = ({ point, u, v, vertex }) => {
        if (isOwn && vertex !== undefined) return vertex;
        const uv = shareTriple(
            atlas.uvs,
            material.page.id,
            Math.round(u * UV_STEPS),
            Math.round(v * UV_STEPS),
        );
        return shareTriple(vertices, point, normal, uv);
    };
    for (const [a, b, c] of triangulateConvex(polygon)) {
        appendTriple(triangles, vertexOf(a), vertexOf(b), vertexOf(c));
    }
}

/** A job that replaces each of a submesh's triangles whose edges have gained points. */
function mendSubmesh(builder, points, splits, submesh) {
    const { vertices, triangles } = submesh;
    const isEnd = (at) => splits.isEnd[vertices.values[triangles.values[at] * 3]];
    const mendSome = (from, to) => {
        for (let index = from; index < to; index++) {
            if (isEnd(index * 3) + isEnd(index * 3 + 1) + isEnd(index * 3 + 2) < 2) continue;
            const triangle = triangleAt(builder, points, submesh, index);
            const polygon = withSplits(splits, triangle);
            if (polygon.length === 3) continue;
            addPolygon(builder, submesh, polygon, triangle[0].normal, true);
            // The last of the new triangles takes the old one's index.
            const last = --triangles.count * 3;
            triangles.values.copyWithin(index * 3, last, last + 3);
        }
    };
    return inBatches(triangles.count, mendSome, 64);
}

/** A job that does away with a builder's part-glass submeshes, and gives its `points` with the new ones. */
export function* cutGlass(builder, points) {
    const partGlass = builder.submeshes.filter(isPartGlass);
    builder.submeshes = builder.submeshes.filter((submesh) => !isPartGlass(submesh));
    const splits = createEdgeSplits(points.length / 3);
    const cutting = inTurn(partGlass, (submesh) => piecesOf(builder, points, splits, submesh));
    const pieces = (yield* asPart(cutting, 0, 0.4)).flat();
    const mending = inTurn(builder.submeshes, (submesh) =>
        mendSubmesh(builder, points, splits, submesh),
    );
    yield* asPart(mending, 0.4, 0.6);
    const addSome = (from, to) => {
        for (const { polygon, normal, key } of pieces.slice(from, to)) {
            addPolygon(
                builder,
                submeshOf(builder, key),
                withSplits(splits, polygon),
                normal,
                false,
            );
        }
    };
    yield* asPart(inBatches(pieces.length, addSome, 32), 0.6, 1);
    // The new points lie between whole units.
    const all = new Float64Array(points.length + splits.positions.length);
    all.set(points);
    all.set(splits.positions, points.length);
    return all;
}
