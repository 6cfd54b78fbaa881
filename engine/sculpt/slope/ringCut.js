import { createLatticeMap } from '../../geometry/latticeMap.js';
import { SQUARE } from '../../geometry/plane.js';
import { overEntries, overItems } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { clamp } from '../../vector.js';
import { chamferAt, chamferTarget, cornerDistance, withCornersWhole } from './chamfers.js';
import { columnKey, floodSurface, freedomTest, refuseIfTooDeep, T, U, W } from './columns.js';
import { cornerReader, distanceField } from './distanceField.js';

// Distances and depths here are in sixteenths. A pitch gives the depth at each distance from the
// rim, and `aim`: how far `uphill` a corner of row w goes, and to what depth. Both round so that a
// corner of a 1:3 slope lies exactly on it.

const HALF = STEPS / 2;

/** Corners go straight down. */
function shallowPitch(depth, run) {
    const depthAt = (distance) => depth * STEPS - distance / run;
    function aim(distance, isRidge) {
        const down = Math.ceil(depthAt(distance + (isRidge ? HALF : 0)));
        return { down, uphill: isRidge ? HALF : (depth * STEPS - down) * run - distance };
    }
    return { radius: depth * run, rows: depth, depthAt, aim };
}

/** Corners go in, away from the rim. */
function steepPitch(inset, run) {
    const depthAt = (distance) => (inset * STEPS - distance) * run;
    function aim(distance, isRidge, w) {
        const wanted = Math.round((depthAt(distance) - w * STEPS) / run);
        const uphill = isRidge ? Math.min(HALF, wanted) : wanted;
        return { uphill, down: Math.min((w + 1) * STEPS, depthAt(distance + uphill)) };
    }
    return { radius: inset, rows: inset * run, depthAt, aim, isSteep: true };
}

/** Where a corner of the distance field goes at row w, given the pushes that it has already. */
function targetOf(frame, isFree, corner, w, { uphill, down }, isSteep) {
    const { u, t } = corner;
    const target = frame.position(u, t, w);
    if (!isSteep && (target[W] > down || !isFree(u, t, w, W))) return target;
    for (const axis of [U, T]) {
        const way = corner.uphill[axis];
        if (way === 0 || uphill === 0 || !isFree(u, t, w, axis)) continue;
        const own = frame.shift(u, t, w, axis) * way;
        // An inner corner that a neighbour has met lies on a diagonal wall, and keeps to it.
        const behind = frame.shift(u - (axis === U ? way : 0), t - (axis === T ? way : 0), w, axis);
        if (corner.isInner && behind * way === STEPS) continue;
        if (own === 0 || uphill > own) target[axis] += (uphill - own) * way;
    }
    if (isFree(u, t, w, W) && (target[W] === w * STEPS || down > target[W])) target[W] = down;
    return target;
}

/** A job that gives the field's columns that the plan may cut: its face, and any slope it deepens. */
function* ringColumns(frame, { ring, start }, field) {
    const inFace = new Map();
    const sort = (column, key) => ring.isInFace(column.u, column.t) && inFace.set(key, column);
    yield* overEntries(field, sort, 256);
    if (start === 0) return inFace;
    return yield* floodSurface(frame, [...inFace.values()], true, (u, t, top) => {
        const column = field.get(columnKey(u, t));
        return column?.distance >= 0 ? { ...column, top } : null;
    });
}

/** A job that gives the Cut of a slope all round a face, at a depth. */
export function* ringCut(frame, plan, depth) {
    const { ring, run, rows, isSteep, headroom } = plan;
    const pitch = (isSteep ? steepPitch : shallowPitch)(depth, run);
    const { chamfers } = ring;
    // A chamfer's plane begins further in than the rim that the field measures from.
    const radius = Math.max(pitch.radius + headroom * run, ...chamfers.map(({ size }) => size));
    const whole = withCornersWhole(frame, ring);
    const field = yield* distanceField(
        whole.frame,
        whole.gaps,
        radius,
        Math.min(rows, pitch.rows + 1),
    );
    const cornerAt = cornerReader(field);
    const cornersOf = ({ u, t }) => SQUARE.map((step) => cornerAt(u + step[0], t + step[1]));
    const columns = yield* ringColumns(frame, plan, field);

    yield* overItems([...columns.values()], (column) => {
        const rises = cornersOf(column).some(({ distance }) => distance > column.distance);
        const { u, t } = column;
        const chamfer = chamferAt(chamfers, u + 0.5, t + 0.5);
        const highest = chamfer
            ? cornerDistance(chamfer, u + 0.5, t + 0.5) + STEPS
            : column.distance * STEPS + (rises ? STEPS : HALF);
        column.kept = clamp(Math.floor(pitch.depthAt(highest) / STEPS), column.top, column.floor);
    });
    refuseIfTooDeep(columns);

    const isFree = freedomTest(frame, columns);
    const known = createLatticeMap();
    const targets = [];
    function addTarget(u, t, w, position) {
        known.set(u, t, w, position);
        targets.push([u, t, w, position]);
        return position;
    }

    const innerCorners = [];
    yield* overItems([...columns.values()], (column) => {
        if (column.kept === column.floor) return;
        for (const corner of cornersOf(column)) {
            const { u, t, isRidge } = corner;
            const chamfer = chamferAt(chamfers, u, t);
            const distance = chamfer ? cornerDistance(chamfer, u, t) : corner.distance * STEPS;
            const end = Math.min(column.floor + 1, pitch.depthAt(distance) / STEPS);
            for (let w = column.kept; w < end; w++) {
                if (known.get(u, t, w) !== undefined) continue;
                if (chamfer) {
                    const from = frame.position(u, t, w);
                    // Below the eave, the wall's own corners stay.
                    const isWall = w * STEPS >= pitch.depthAt(0);
                    addTarget(
                        u,
                        t,
                        w,
                        isWall ? from : chamferTarget(chamfer, [u, t, w], from, pitch),
                    );
                    continue;
                }
                const aim = pitch.aim(distance, isRidge, w);
                addTarget(u, t, w, targetOf(frame, isFree, corner, w, aim, isSteep));
                if (corner.isInner) innerCorners.push([corner, w]);
            }
        }
    });

    // An inner corner that goes in along the diagonal would dent the block behind it, so it takes
    // that block's next two corners along.
    yield* overItems(innerCorners, ([{ u, t, uphill }, w]) => {
        for (const axis of [U, T]) {
            const next = axis === U ? [u, t + uphill[T], w] : [u + uphill[U], t, w];
            // It may slide only along its own contour.
            const head = cornerAt(u + uphill[U], t + uphill[T]);
            if (head.distance < cornerAt(next[U], next[T]).distance) continue;
            const reached = known.get(u, t, w)[axis];
            const isAhead = (of) => (reached - of) * uphill[axis] > 0;
            if (!isAhead(next[axis] * STEPS) || !isFree(...next, axis)) continue;
            const position = known.get(...next) ?? addTarget(...next, frame.position(...next));
            if (isAhead(position[axis])) position[axis] = reached;
        }
    });

    const moves = [];
    yield* overItems(targets, (target) => {
        const move = frame.moveTo(...target);
        if (move !== null) moves.push(move);
    });
    return { columns: [...columns.values()], moves };
}
