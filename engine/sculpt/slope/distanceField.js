import { AROUND } from '../../geometry/plane.js';
import { overItems } from '../../jobs.js';
import { columnKey, firstFilled, refuseIfTooWide } from './columns.js';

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
