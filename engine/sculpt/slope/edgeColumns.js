import { SIDE_STEPS } from '../../geometry/plane.js';
import { overItems } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { columnKey, firstFilled, refuseIfTooWide, T, topBeside, U, W } from './columns.js';

// Which columns an edge's slope may cut. The edge runs along t, and u runs in from the side face.

// A corner on a 1:3 slope stands this far off its lattice line at most, in sixteenths.
export const MOST_SNAP = 2;

/** The two top corners of a block that stands against the side face, if it slopes along t. */
function slopedCover(frame, t, w) {
    const ends = [t, t + 1].map((at) => frame.position(-1, at, w));
    const isPushedDown = ends.every((end, at) => Math.abs(end[T] - (t + at) * STEPS) <= MOST_SNAP);
    return isPushedDown && ends[0][W] !== ends[1][W] ? ends : null;
}

/** The columns past one end of a crease where it meets another slope, in a hip or a valley. */
export function columnsPastEnd(frame, end, step) {
    const found = [];
    for (let column = { u: 0, t: end, top: 0 }; ; found.push(column)) {
        const top = topBeside(frame, column, 0, step);
        if (top === null) return found;
        column = { u: 0, t: column.t + step, top };
        const farEdge = column.t + Math.max(0, step);
        const isSloped = frame.has(-1, column.t, top)
            ? slopedCover(frame, column.t, top) !== null
            : [T, W].some((axis) => frame.shift(1, farEdge, top, axis) !== 0);
        if (!isSloped) return found;
    }
}

/**
 * A job that floods the top face from the columns along the `crease`, `width` columns in. It goes
 * round what stands on that face, and down earlier slopes. What stands on the side face, or else
 * `rows`, sets each column's floor. It gives the `columns`, and `profile`: for each t at which the
 * floor is an earlier slope, the position of that slope.
 */
export function* edgeColumns(frame, crease, width, rows) {
    const columns = new Map();
    const profile = new Map();
    const floors = new Map();
    const front = [];

    function addColumn(u, t, top) {
        const column = { u, t, top, floor: floors.get(t), kept: top };
        columns.set(columnKey(u, t), column);
        front.push(column);
        refuseIfTooWide(columns.size);
    }

    yield* overItems(crease, ({ t, top }) => {
        const floor = firstFilled(frame, -1, t, top, rows);
        floors.set(t, floor);
        const cover = floor < rows ? slopedCover(frame, t, floor) : null;
        cover?.forEach((end, at) => profile.set(t + at, end));
        // A mirror image of this slope may have cut the crease away.
        addColumn(0, t, firstFilled(frame, 0, t, top, floor));
    });
    function spreadFrom(column) {
        for (const step of SIDE_STEPS) {
            const [u, t] = [column.u + step[U], column.t + step[T]];
            if (u < 0 || u >= width || !floors.has(t) || columns.has(columnKey(u, t))) continue;
            const top = topBeside(frame, column, step[U], step[T]);
            if (top !== null) addColumn(u, t, top);
        }
    }
    while (front.length > 0) yield* overItems(front.splice(0), spreadFrom);
    return { columns, profile };
}
