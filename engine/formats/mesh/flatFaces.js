import { asPart, inBatches, inTurn } from '../../jobs.js';
import { AT_00, AT_01, AT_10, AT_11, AT_FINISH, STRIDE, U_AXES, V_AXES } from './rectangles.js';
import { gridPoints, sortAlong } from './sortPoints.js';
import { FINE_BITS, STEP_BITS } from './surface.js';
import { createSweep, sweepPoint } from './sweep.js';

// Rectangles are joined into regions, over chunk borders too, and only the points where some region
// really turns become vertices.

function weighCorners(rectangles, sums, squares, from, to) {
    for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
        const finish = rectangles[at + AT_FINISH];
        for (let corner = AT_00; corner <= AT_11; corner++) {
            const signed = corner === AT_10 || corner === AT_01 ? -finish : finish;
            sums[rectangles[at + corner]] += signed;
            squares[rectangles[at + corner]] += signed * finish;
        }
    }
}

function settleCorners(needed, sums, squares, from, to) {
    for (let point = from; point < to; point++) {
        if (sums[point] === 0 && squares[point] === 0) continue;
        needed[point] = 1;
        sums[point] = squares[point] = 0;
    }
}

/**
 * A job that sets `needed` for each point where a region turns. None turns where the finishes on
 * one diagonal round the point are those on the other: when their sums and their squares cancel.
 */
export function* markTurns(surface, needed) {
    const sums = new Int32Array(needed.length);
    const squares = new Float64Array(needed.length);
    yield* inTurn(surface.rectangles, function* ({ values, count }) {
        const weigh = (from, to) => weighCorners(values, sums, squares, from, to);
        const settle = (from, to) => settleCorners(needed, sums, squares, from, to);
        yield* asPart(inBatches(count / 2, weigh), 0, 0.5);
        yield* asPart(inBatches(needed.length, settle), 0.5, 1);
    });
}

// `startingAt` and `latestInColumn` hold the place of a rectangle's AT_11, which is never 0.

function noteStarts(rectangles, startingAt, from, to) {
    for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
        startingAt[rectangles[at + AT_00]] = at + AT_11;
    }
}

/** Hands points to the sweep, each with the finish of the rectangle to its north-east. */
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
        const column = (u >> FINE_BITS) - firstColumn;
        if (starting !== 0) {
            const end = (points[rectangles[starting] * 3 + uAxis] >> FINE_BITS) - firstColumn;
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
        const northEast = covers ? rectangles[latest - AT_11 + AT_FINISH] : 0;
        sweepPoint(sweep, point, u >> STEP_BITS, v >> STEP_BITS, northEast);
    }
}

/** Sweeps every plane that has faces in one direction. `order` is by plane, then v, then u. */
function* sweepPlanes(surface, face, order, needed, grid) {
    const { values: rectangles, count } = surface.rectangles[face];
    const low = grid.low[U_AXES[face]];
    const high = grid.high[U_AXES[face]];
    const scan = {
        order,
        needed,
        points: surface.points.values,
        rectangles,
        startingAt: new Int32Array(needed.length),
        firstColumn: low >> FINE_BITS,
        latestInColumn: new Int32Array((high >> FINE_BITS) - (low >> FINE_BITS) + 1),
    };
    const sweep = createSweep(surface, face);
    const note = (from, to) => noteStarts(rectangles, scan.startingAt, from, to);
    const sweepSome = (from, to) => sweepPoints(sweep, scan, from, to);
    yield* asPart(inBatches(count / 2, note), 0, 0.05);
    yield* asPart(inBatches(order.length, sweepSome), 0.05, 1);
}

/** A job that triangulates the regions, with a vertex at each `needed` point that lies on one. */
export function* triangulateRegions(surface, needed) {
    if (surface.rectangles.every(({ count }) => count === 0)) return;
    const grid = yield* asPart(gridPoints(surface.points), 0, 0);
    let order = grid.ids;
    for (const axis of [1, 2]) {
        order = yield* asPart(sortAlong(order, grid, surface.points, axis), 0, 0);
    }
    // Each sort keeps the last two as its tie-breaks, which are just the plane's v and u.
    yield* inTurn([0, 1, 2], function* (axis) {
        order = yield* asPart(sortAlong(order, grid, surface.points, axis), 0, 0);
        const faces = [2 * axis, 2 * axis + 1];
        yield* inTurn(faces, (face) => sweepPlanes(surface, face, order, needed, grid));
    });
}
