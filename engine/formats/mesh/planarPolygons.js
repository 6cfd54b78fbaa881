import { asPart, inBatches, inTurn } from '../../jobs.js';
import { AT_00, AT_01, AT_10, AT_11, AT_KEY, STRIDE, U_AXES, V_AXES } from './rectangles.js';
import { gridPoints, sortAlong } from './radixSort.js';
import { UNIT_BITS, STEP_BITS } from './meshBuilder.js';
import { createSweep, sweepPoint } from './sweepLine.js';

// Coplanar rectangles of one material key are joined into polygons, over chunk borders too, and
// only the corners of those polygons become vertices.

function weighCorners(rectangles, sums, squares, from, to) {
    for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
        const key = rectangles[at + AT_KEY];
        for (let corner = AT_00; corner <= AT_11; corner++) {
            const signed = corner === AT_10 || corner === AT_01 ? -key : key;
            sums[rectangles[at + corner]] += signed;
            squares[rectangles[at + corner]] += signed * key;
        }
    }
}

function markUnbalanced(needed, sums, squares, from, to) {
    for (let point = from; point < to; point++) {
        if (sums[point] === 0 && squares[point] === 0) continue;
        needed[point] = 1;
        sums[point] = squares[point] = 0;
    }
}

/**
 * A job that sets `needed` for each polygon's corners. A point is none if the material keys on
 * one diagonal round it are those on the other: when their sums and their squares cancel.
 */
export function* markPolygonCorners(builder, needed) {
    const sums = new Int32Array(needed.length);
    const squares = new Float64Array(needed.length);
    yield* inTurn(builder.rectangles, function* ({ values, count }) {
        const weigh = (from, to) => weighCorners(values, sums, squares, from, to);
        const mark = (from, to) => markUnbalanced(needed, sums, squares, from, to);
        yield* asPart(inBatches(count / 2, weigh), 0, 0.5);
        yield* asPart(inBatches(needed.length, mark), 0.5, 1);
    });
}

// `startingAt` and `latestInColumn` hold the index of a rectangle's AT_11, which is never 0.

function noteStarts(rectangles, startingAt, from, to) {
    for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
        startingAt[rectangles[at + AT_00]] = at + AT_11;
    }
}

/** Hands points to the sweep, each with the material key of the rectangle to its north-east. */
function sweepPoints(sweep, scan, from, to) {
    const { order, needed, points, rectangles, startingAt, latestInColumn, firstColumn } = scan;
    const { face, first } = sweep;
    const axis = face >> 1;
    const uAxis = U_AXES[face];
    const vAxis = V_AXES[face];
    for (let at = from; at < to; at++) {
        const point = order[at];
        const starting = startingAt[point];
        if (starting === 0 && first.next === null) continue;
        const u = points[point * 3 + uAxis];
        const column = (u >> UNIT_BITS) - firstColumn;
        if (starting !== 0) {
            const end = (points[rectangles[starting] * 3 + uAxis] >> UNIT_BITS) - firstColumn;
            for (let next = column; next < end; next++) latestInColumn[next] = starting;
        }
        if (needed[point] === 0) continue;
        const v = points[point * 3 + vAxis];
        const latest = latestInColumn[column];
        const far = rectangles[latest] * 3;
        const covers =
            latest !== 0 &&
            points[far + axis] === points[point * 3 + axis] &&
            points[far + vAxis] > v;
        const northEast = covers ? rectangles[latest - AT_11 + AT_KEY] : 0;
        sweepPoint(sweep, point, u >> STEP_BITS, v >> STEP_BITS, northEast);
    }
}

/** Sweeps every plane that has faces in one direction. `order` is by plane, then v, then u. */
function* sweepPlanes(builder, face, order, needed, grid, startingAt) {
    const { values: rectangles, count } = builder.rectangles[face];
    const low = grid.low[U_AXES[face]];
    const high = grid.high[U_AXES[face]];
    const scan = {
        order,
        needed,
        points: builder.points.values,
        rectangles,
        startingAt: startingAt.fill(0),
        firstColumn: low >> UNIT_BITS,
        latestInColumn: new Int32Array((high >> UNIT_BITS) - (low >> UNIT_BITS) + 1),
    };
    const sweep = createSweep(builder, face);
    const note = (from, to) => noteStarts(rectangles, startingAt, from, to);
    const sweepSome = (from, to) => sweepPoints(sweep, scan, from, to);
    yield* asPart(inBatches(count / 2, note), 0, 0.05);
    yield* asPart(inBatches(order.length, sweepSome), 0.05, 1);
}

/** A job that triangulates the polygons, with a vertex at each `needed` point that lies on one. */
export function* triangulatePolygons(builder, needed) {
    if (builder.rectangles.every(({ count }) => count === 0)) return;
    const grid = yield* asPart(gridPoints(builder.points), 0, 0);
    const startingAt = new Int32Array(needed.length);
    let order = grid.ids;
    for (const axis of [1, 2]) {
        order = yield* asPart(sortAlong(order, grid, builder.points, axis), 0, 0);
    }
    // Each sort keeps the last two as its tie-breaks, which are just the plane's v and u.
    yield* inTurn([0, 1, 2], function* (axis) {
        order = yield* asPart(sortAlong(order, grid, builder.points, axis), 0, 0);
        const faces = [2 * axis, 2 * axis + 1];
        yield* inTurn(faces, (face) => sweepPlanes(builder, face, order, needed, grid, startingAt));
    });
}
