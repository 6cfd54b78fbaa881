import { AROUND, SQUARE } from '../../geometry/plane.js';
import { overItems } from '../../jobs.js';
import { columnKey, firstFilled, refuseIfTooWide } from './columns.js';

// A hip roof's height is the distance from its rim. For an outline of square corners that is the
// chessboard distance, and its ridges, hips and valleys are the outline's straight skeleton.

/**
 * A job: the chessboard distance transform of the top row, breadth first from the `gaps`, a list
 * of `[u, t]` just outside the rim, as far as `radius`. It gives Columns by key, with a `distance`
 * that is 0 at the rim. Each has the floor of the rim nearest to it.
 */
export function* distanceField(frame, gaps, radius, rows) {
    const field = new Map();
    const front = [];

    function addColumn(u, t, distance, floor) {
        const column = { u, t, top: 0, floor, kept: 0, distance };
        field.set(columnKey(u, t), column);
        front.push(column);
    }

    yield* overItems(gaps, ([u, t]) => addColumn(u, t, -1, firstFilled(frame, u, t, 0, rows)));
    for (let distance = 0; distance < radius && front.length > 0; distance++) {
        const last = front.splice(0);
        // Square neighbours first, so that a floor runs straight in.
        for (const [du, dt] of AROUND) {
            yield* overItems(last, ({ u, t, floor }) => {
                if (field.has(columnKey(u + du, t + dt)) || !frame.has(u + du, t + dt, 0)) return;
                addColumn(u + du, t + dt, distance, floor);
            });
        }
        refuseIfTooWide(field.size - gaps.length);
    }
    return field;
}

/**
 * Gives the function from a corner's u and t to its `distance` from the rim, its `uphill` step, and
 * `isRidge` if a ridge lies half way along that step, as it does at odd widths.
 */
export function cornerReader(field) {
    const known = new Map();
    const cellsRound = (u, t) =>
        SQUARE.map(
            ([du, dt]) => field.get(columnKey(u + du - 1, t + dt - 1))?.distance ?? Infinity,
        );
    const distanceAt = (u, t) => Math.min(...cellsRound(u, t)) + 1;

    function read(u, t) {
        const cells = cellsRound(u, t);
        const distance = Math.min(...cells) + 1;
        const [a, b, c, d] = cells.map((own) => (own >= distance ? 1 : 0));
        const uphill = [Math.sign(b + d - a - c), Math.sign(c + d - a - b)];
        const [du, dt] = uphill;
        const isLevel = (toU, toT) => distanceAt(u + toU, t + toT) === distance;
        const isInner = a + b + c + d === 3;
        const isRidge =
            (du !== 0 || dt !== 0) &&
            (isLevel(du, dt) || (isInner && (isLevel(du, 0) || isLevel(0, dt))));
        return { u, t, distance, uphill, isRidge, isInner };
    }

    return (u, t) => {
        const key = columnKey(u, t);
        if (!known.has(key)) known.set(key, read(u, t));
        return known.get(key);
    };
}
