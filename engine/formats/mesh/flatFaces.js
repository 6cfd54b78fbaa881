import { asPart } from '../../jobs.js';
import { inBatches, inTurn } from './batches.js';
import { rangesOf, sortAlong } from './sortPoints.js';
import { FINE, FINE_BITS, FINE_PER_STEP } from './surface.js';
import { createSweep } from './sweep.js';
import { appendTriple, shareTriple } from './triples.js';

// Plain faces of one colour. The mesher's rectangles are joined into regions, over chunk borders
// too, and only the points where some region really turns become vertices.
//
// In a plane across `axis`, u is the next axis and v the one after. A rectangle takes two triples:
// the points at its uv corners 00, 10 and 01, then that at 11, its finish and a spare.

const STRIDE = 6;
const [AT_00, AT_10, AT_01, AT_11, AT_FINISH] = [0, 1, 2, 3, 4];

export const uAxisOf = (face) => ((face >> 1) + 1) % 3;
export const vAxisOf = (face) => ((face >> 1) + 2) % 3;

/** Adds `width` by `height` faces, along u and v, from that of the cell at x, y, z. */
export function addRectangle(surface, face, cellX, cellY, cellZ, width, height, finish) {
    const { points } = surface;
    const axis = face >> 1;
    const x = (face === 0 ? cellX + 1 : cellX) * FINE;
    const y = (face === 2 ? cellY + 1 : cellY) * FINE;
    const z = (face === 4 ? cellZ + 1 : cellZ) * FINE;
    const ux = axis === 2 ? width * FINE : 0;
    const uy = axis === 0 ? width * FINE : 0;
    const uz = axis === 1 ? width * FINE : 0;
    const vx = axis === 1 ? height * FINE : 0;
    const vy = axis === 2 ? height * FINE : 0;
    const vz = axis === 0 ? height * FINE : 0;
    const list = surface.rectangles[face];
    const low = shareTriple(points, x, y, z);
    const alongU = shareTriple(points, x + ux, y + uy, z + uz);
    appendTriple(list, low, alongU, shareTriple(points, x + vx, y + vy, z + vz));
    appendTriple(list, shareTriple(points, x + ux + vx, y + uy + vy, z + uz + vz), finish, 0);
}

/**
 * A job that sets `needed` for each point where a region turns. None turns where the finishes on
 * one diagonal round the point are those on the other: when their sums and their squares cancel.
 */
export function* markTurns(surface, needed) {
    const sums = new Int32Array(needed.length);
    const squares = new Float64Array(needed.length);
    yield* inTurn(surface.rectangles, function* ({ values, count }) {
        const weigh = (from, to) => {
            for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
                const finish = values[at + AT_FINISH];
                for (let corner = AT_00; corner <= AT_11; corner++) {
                    const signed = corner === AT_10 || corner === AT_01 ? -finish : finish;
                    sums[values[at + corner]] += signed;
                    squares[values[at + corner]] += signed * finish;
                }
            }
        };
        const settle = (from, to) => {
            for (let point = from; point < to; point++) {
                if (sums[point] === 0 && squares[point] === 0) continue;
                needed[point] = 1;
                sums[point] = squares[point] = 0;
            }
        };
        yield* asPart(inBatches(count / 2, weigh), 0, 0.5);
        yield* asPart(inBatches(needed.length, settle), 0.5, 1);
    });
}

/** Sweeps every plane that has faces in one direction. `order` is by plane, then v, then u. */
function* sweepPlanes(surface, face, order, needed, ranges) {
    const { values: rectangles, count } = surface.rectangles[face];
    const points = surface.points.values;
    const [axis, uAxis, vAxis] = [face >> 1, uAxisOf(face), vAxisOf(face)];
    // Both hold the place of a rectangle's AT_11, which is never 0.
    const startingAt = new Int32Array(needed.length);
    const firstColumn = ranges[uAxis].low >> FINE_BITS;
    const latestInColumn = new Int32Array((ranges[uAxis].high >> FINE_BITS) - firstColumn + 1);
    let plane = NaN;
    let visit = null;

    const noteStarts = (from, to) => {
        for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
            startingAt[rectangles[at + AT_00]] = at + AT_11;
        }
    };
    const sweep = (from, to) => {
        for (let at = from; at < to; at++) {
            const point = order[at];
            const starting = startingAt[point];
            if (points[point * 3 + axis] !== plane) {
                if (starting === 0) continue;
                plane = points[point * 3 + axis];
                visit = createSweep(surface, face);
            }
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
            const covers = latest !== 0 && points[far + axis] === plane && points[far + vAxis] > v;
            visit(point, u, v, covers ? rectangles[latest - AT_11 + AT_FINISH] : 0);
        }
    };
    yield* asPart(inBatches(count / 2, noteStarts), 0, 0.05);
    yield* asPart(inBatches(order.length, sweep), 0.05, 1);
}

/** A job giving the points on the grid of push steps. Others never lie on a plain face's edge. */
function* gridPoints({ values, count }) {
    const ids = new Int32Array(count);
    let found = 0;
    yield* inBatches(count, (from, to) => {
        for (let point = from; point < to; point++) {
            const bits = values[point * 3] | values[point * 3 + 1] | values[point * 3 + 2];
            if ((bits & (FINE_PER_STEP - 1)) === 0) ids[found++] = point;
        }
    });
    return ids.subarray(0, found);
}

/** A job that triangulates the regions, with a vertex at each `needed` point that lies on one. */
export function* triangulateRegions(surface, needed) {
    if (surface.rectangles.every(({ count }) => count === 0)) return;
    const { values } = surface.points;
    let order = yield* asPart(gridPoints(surface.points), 0, 0);
    const ranges = yield* asPart(rangesOf(order, values), 0, 0);
    for (const axis of [1, 2]) {
        order = yield* asPart(sortAlong(order, values, axis, ranges[axis]), 0, 0);
    }
    // Each sort keeps the last two as its tie-breaks, which are just the plane's v and u.
    yield* inTurn([0, 1, 2], function* (axis) {
        order = yield* asPart(sortAlong(order, values, axis, ranges[axis]), 0, 0);
        const faces = [2 * axis, 2 * axis + 1];
        yield* inTurn(faces, (face) => sweepPlanes(surface, face, order, needed, ranges));
    });
}
