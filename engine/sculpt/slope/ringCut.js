import { overEntries } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { clamp } from '../../vector.js';
import { columnKey, floodSurface, rowCutter } from './columns.js';
import { distanceField } from './distanceField.js';
import { EPSILON, rimDistance } from './rimDistance.js';
import { rimOutline } from './rimOutline.js';
import { ringCorners } from './ringCorners.js';
import { ringMoves } from './ringMoves.js';

/** A ring's `rows` and `radius` in blocks, and in sixteenths its depth at a distance and back. */
function profileOf({ run, isSteep, headroom }, depth) {
    const rise = isSteep ? run : 1 / run;
    const rows = isSteep ? depth * run : depth;
    return {
        isSteep,
        rise,
        rows,
        radius: (isSteep ? depth : depth * run) + headroom * run,
        top: -headroom * STEPS,
        depthAt: (distance) => rows * STEPS - distance * rise,
        contourAt: (down) => (rows * STEPS - down) / rise,
    };
}

/** A job that gives the field's columns that the plan may cut: its face, and any slope it deepens. */
function* ringColumns(frame, { ring, start }, field) {
    const inFace = new Map();
    const sort = (column, key) => ring.isInFace(column.u, column.t) && inFace.set(key, column);
    yield* overEntries(field, sort, 256);
    if (start === 0) return inFace;
    return yield* floodSurface(frame, [...inFace.values()], true, (u, t, top) => {
        const column = field.get(columnKey(u, t));
        return column?.distance >= 0 ? { ...column, top, kept: top } : null;
    });
}

/**
 * A job that drops the columns that the roof misses, and sets how many rows the rest lose. A block
 * goes if it is outside the roof, or if so little is inside that a corner cannot reach. It gives
 * those slivers, each a column and a row.
 */
function* cutColumns(frame, columns, { linesOf, cutBack }, { radius, depthAt }) {
    const slivers = [];
    const keepFrom = rowCutter();
    function cutColumn(column, key) {
        const { u, t, top, floor } = column;
        const lines = linesOf(column);
        if (lines.every(({ spot }) => spot.distance >= radius * STEPS)) return columns.delete(key);
        const spans = (low, at) => at >= low * STEPS && at <= (low + 1) * STEPS;
        const highest = ({ spot, crest }) =>
            (spans(u, crest.u) && spans(t, crest.t) ? crest : spot).distance;
        const depth = depthAt(Math.max(...lines.map(highest)));
        keepFrom(column, clamp(Math.floor(depth / STEPS + EPSILON), top, floor));
        const isTooFar = (line) =>
            !frame.moveTo(line.u, line.t, column.kept, cutBack(line.u, line.t, column.kept)[0]);
        while (column.kept < floor && lines.some(isTooFar)) {
            slivers.push([column, column.kept]);
            keepFrom(column, column.kept + 1);
        }
    }
    yield* overEntries(columns, cutColumn, 2);
    return slivers;
}

/** A job that gives the Cut of a slope all round a face, at a depth. */
export function* ringCut(frame, plan, depth) {
    const { ring } = plan;
    const profile = profileOf(plan, depth);
    const { rows, radius } = profile;
    // A slanted wall stands up to a block in from the gaps that the field measures from.
    const field = yield* distanceField(frame, ring.gaps, radius + 1, Math.min(plan.rows, rows + 1));
    const columns = yield* ringColumns(frame, plan, field);
    const roof = yield* rimDistance(yield* rimOutline(frame, ring.gaps), (radius + 3) * STEPS);
    const corners = ringCorners(frame, field, roof, profile);
    const slivers = yield* cutColumns(frame, columns, corners, profile);
    const moves = yield* ringMoves(frame, { columns, slivers }, corners, profile);
    return { columns: [...columns.values()], moves };
}
