import { createLatticeMap } from '../../geometry/latticeMap.js';
import { overEntries, overItems } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { clamp } from '../../vector.js';
import { freedomTest, T, U, W } from './columns.js';
import { EPSILON } from './rimDistance.js';

/** A job that gives the Moves that put the corners of the cut columns on the roof. */
export function* ringMoves(frame, { columns, slivers }, corners, { depthAt, isSteep }) {
    const { lineAt, linesOf, cutBack, drawOut } = corners;
    const isFree = freedomTest(frame, columns);
    const known = createLatticeMap();
    const targets = [];
    const innerCorners = [];

    function addTarget(at, positions) {
        known.set(...at, positions);
        targets.push({ at, positions });
        return positions;
    }

    function aim(u, t, w, positionsOf, top) {
        if (known.get(u, t, w) !== undefined) return;
        const [at, from] = [[u, t, w], frame.position(u, t, w)];
        const allowed = (to, axis) =>
            to === from[axis] || !isFree(u, t, w, axis)
                ? from[axis]
                : clamp(to, (at[axis] - 1) * STEPS, (at[axis] + 1) * STEPS);
        const isHeld = !isSteep && !isFree(u, t, w, W);
        addTarget(at, isHeld ? [from] : positionsOf(u, t, w, top).map((to) => to.map(allowed)));
        const { heading } = lineAt(u, t);
        if (heading?.isValley) innerCorners.push([at, heading.way.map(Math.sign)]);
    }

    function aimSliver([column, w]) {
        for (const { u, t } of linesOf(column)) {
            for (const row of [w, w + 1]) aim(u, t, row, drawOut, column.top);
        }
    }

    function aimColumn(column) {
        for (const { u, t, spot } of column.kept < column.floor ? linesOf(column) : []) {
            const end = Math.min(column.floor + 1, depthAt(spot.distance) / STEPS - EPSILON);
            for (let w = column.kept; w < end; w++) aim(u, t, w, cutBack);
        }
    }

    // An inner corner that goes in along the diagonal would dent the block behind it, so it takes
    // that block's next two corners along.
    function takeAlong([[u, t, w], uphill]) {
        for (const axis of [U, T]) {
            const next = axis === U ? [u, t + uphill[T], w] : [u + uphill[U], t, w];
            // It may slide only along its own contour.
            const head = lineAt(u + uphill[U], t + uphill[T]).spot;
            if (head.distance < lineAt(next[U], next[T]).spot.distance) continue;
            const reached = known.get(u, t, w)[0][axis];
            const isAhead = (of) => (reached - of) * uphill[axis] > 0;
            if (!isAhead(next[axis] * STEPS) || !isFree(...next, axis)) continue;
            const [position] = known.get(...next) ?? addTarget(next, [frame.position(...next)]);
            if (isAhead(position[axis])) position[axis] = reached;
        }
    }

    yield* overItems(slivers, aimSliver, 4);
    yield* overEntries(columns, aimColumn, 4);
    yield* overItems(innerCorners, takeAlong);
    const moves = [];
    yield* overItems(targets, ({ at, positions }) => {
        const [move, plain] = positions.map((position) => frame.moveTo(...at, position));
        if (move !== null) moves.push({ ...move, fallback: plain?.offset });
    });
    return moves;
}
