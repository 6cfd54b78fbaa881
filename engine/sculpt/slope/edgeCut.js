import { createLatticeMap } from '../../geometry/latticeMap.js';
import { SQUARE } from '../../geometry/plane.js';
import { overItems } from '../../jobs.js';
import { CORNER_STEPS, STEPS } from '../../project/lattice.js';
import { add, cross, length, subtract, times } from '../../vector.js';
import { freedomTest, rowCutter, T, U, W } from './columns.js';
import { edgeColumns, MOST_SNAP } from './edgeColumns.js';

// Half-space clipping that keeps eight corners to a block. A corner outside the plane slides along
// one of its own edges until it meets the plane, so the faces round that edge stay in their planes.
// That is what makes a clean ridge or hip where this slope meets an earlier one.

const ROUNDING = 1e-6;

function createClipper(frame, { columns, profile }, depth, run) {
    const isFree = freedomTest(frame, columns);
    const tolerance = STEPS % run === 0 ? 0 : MOST_SNAP;
    const width = depth * run * STEPS;
    /** How far outside the plane a position is. */
    const excess = (position) => width - position[U] - run * position[W];
    const moves = [];

    /** A corner of a 1:3 slope that crosses this one counts as on its lattice line, or it leaves a sliver. */
    function positionOf(u, t, w) {
        const position = frame.position(u, t, w);
        if (position[T] % STEPS === 0) return position;
        const unsnapped = (at, line) => (Math.abs(at - line) <= MOST_SNAP ? line : at);
        return [unsnapped(position[U], u * STEPS), position[T], unsnapped(position[W], w * STEPS)];
    }

    function crossing(from, to) {
        const share = excess(from) / (excess(from) - excess(to));
        const [u, t, w] = add(from, times(subtract(to, from), share));
        return [Math.round(u), Math.round(t), Math.ceil(w - ROUNDING)];
    }

    // Sixteen does not divide by three, so at 1:3 a corner also steps aside, to be on the plane.
    const snapped = (u, t, w, position) =>
        tolerance > 0 && isFree(u, t, w, U)
            ? [position[U] + excess(position), position[T], position[W]]
            : position;

    function moveTo(u, t, w, position) {
        const move = position && frame.moveTo(u, t, w, position);
        if (move) moves.push(move);
    }

    /** At an odd width both top corners of the middle block go to the ridge, for symmetry. */
    function joinRidge(u, t, w, ridge) {
        const own = positionOf(u, t, w);
        const inSlope = [positionOf(u, t, w + 1), positionOf(u + 1, t, w)].some(
            (next) => length(cross(subtract(own, next), subtract(ridge, own))) <= tolerance * STEPS,
        );
        if (inSlope && isFree(u, t, w, U)) moveTo(u, t, w, ridge);
    }

    /** The next corner down an earlier slope that runs along t, if the plane passes above it. */
    function downhill(u, t, w, from) {
        const found = [-1, 1]
            .filter((step) => [u - 1, u].some((at) => frame.has(at, t + Math.min(0, step), w)))
            .map((step) => positionOf(u, t + step, w))
            .filter((next) => next[U] === from[U] && excess(next) < -tolerance);
        return found.length === 1 && isFree(u, t, w, T) ? found[0] : null;
    }

    function slid(u, t, w, from) {
        const inner = positionOf(u + 1, t, w);
        const isCrossed = excess(inner) < -tolerance;
        const canLower = isFree(u, t, w, W);
        const lower = positionOf(u, t, w + 1);
        // On an upright wall, however it slants in plan, the way down stays in that wall.
        const isOnWall = lower[U] === from[U] && lower[T] === from[T];
        const isNear = !isOnWall && inner[U] - from[U] < STEPS - tolerance;
        const goesIn = isCrossed || !canLower || isNear;
        if (goesIn && excess(inner) <= 0 && isFree(u, t, w, U)) {
            if (!isCrossed) return inner;
            const ridge = crossing(from, inner);
            if (inner[W] > from[W]) joinRidge(u + 1, t, w, ridge);
            return ridge;
        }
        if (!canLower) return null;
        const below = downhill(u, t, w, from) ?? lower;
        if (excess(below) <= 0) return snapped(u, t, w, crossing(from, below));
        return lower[W] - from[W] < STEPS ? slid(u, t, w + 1, lower) : null;
    }

    /** In a valley the corner goes down to this plane or the earlier slope, whichever is higher. */
    function lowered(u, t, w, floor) {
        const own = snapped(u, t, w, [u * STEPS, t * STEPS, Math.ceil((width - u * STEPS) / run)]);
        if (own[W] < floor[W]) return own;
        return [own[W] === floor[W] ? own[U] : u * STEPS, floor[T], floor[W]];
    }

    /** Plans a corner's move, and tells whether it was outside the plane. */
    function clipCorner(u, t, w) {
        const from = positionOf(u, t, w);
        if (excess(from) > 0) {
            const floor = profile.get(t);
            moveTo(
                u,
                t,
                w,
                floor?.[W] >= w * STEPS ? lowered(u, t, w, floor) : slid(u, t, w, from),
            );
        } else if (excess(from) >= -tolerance && from[W] % STEPS !== 0) {
            const isRidge = positionOf(u + 1, t, w)[W] > from[W];
            moveTo(u, t, w, isRidge ? [u * STEPS, from[T], from[W]] : snapped(u, t, w, from));
        } else if (excess(from) === 0) {
            moveTo(u, t, w, from);
        }
        return excess(from) > 0;
    }

    const isOutside = (u, t, w) =>
        frame.has(u, t, w)
            ? CORNER_STEPS.every(
                  (step) =>
                      excess(positionOf(u + 1 - step[0], t + step[1], w + 1 - step[2])) >=
                      -tolerance,
              )
            : excess([(u + 1) * STEPS, 0, (w + 1) * STEPS]) >= 0;

    return { moves, clipCorner, isOutside };
}

/** A job that gives the Cut of an edge's slope at a depth. */
export function* edgeCut(frame, plan, depth) {
    const { run } = plan;
    const keepFrom = rowCutter();
    const found = yield* edgeColumns(frame, plan, depth, keepFrom);
    const columns = [...found.columns.values()];
    const { moves, clipCorner, isOutside } = createClipper(frame, found, depth, run);

    yield* overItems(columns, (column) => {
        const { u, t, floor } = column;
        while (column.kept < floor && isOutside(u, t, column.kept))
            keepFrom(column, column.kept + 1);
    });

    const clipped = createLatticeMap();
    function clipOnce(u, t, w) {
        if (clipped.get(u, t, w) === undefined) clipped.set(u, t, w, clipCorner(u, t, w));
        return clipped.get(u, t, w);
    }
    yield* overItems(columns, ({ u, t, kept, floor }) => {
        const isValley = found.profile.has(t) && found.profile.has(t + 1);
        if (kept >= floor && !(isValley && kept === floor)) return;
        for (let w = kept, isCut = true; isCut && w <= floor; w++) {
            isCut = false;
            for (const step of SQUARE) isCut = clipOnce(u + step[0], t + step[1], w) || isCut;
        }
    });
    return { columns, moves };
}
