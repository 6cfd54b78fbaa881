import { overItems } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { clamp } from '../../vector.js';
import { firstFilled, floodSurface, T, topBeside, W } from './columns.js';

// Which columns an edge's slope may cut. The edge runs along t, and u runs in from the side face.

// A corner on a 1:3 slope stands this far off its lattice line at most, in sixteenths.
export const MOST_SNAP = 2;

/** The two top corners of a block that stands against the side face, if it slopes along t. */
function slopedCover(frame, t, w) {
    const ends = [t, t + 1].map((at) => frame.position(-1, at, w));
    const isPushedDown = ends.every((end, at) => Math.abs(end[T] - (t + at) * STEPS) <= MOST_SNAP);
    return isPushedDown && ends[0][W] !== ends[1][W] ? ends : null;
}

function columnsPastEnd(frame, end, step) {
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
 * The first column at each t past one end of a crease, for as long as it runs through an earlier
 * slope: that may have cut away the top face, making a hip or a valley, or the side face. `turned` is
 * the edge's other frame, in which those faces change places.
 */
export function creasePastEnd([frame, turned], end, step) {
    const overTop = columnsPastEnd(frame, end, step);
    const overSide = columnsPastEnd(turned, end, step).filter(
        ({ t, top }) => !turned.has(-1, t, top),
    );
    const isTopCut = overTop.length >= overSide.length;
    return isTopCut ? overTop : overSide.map(({ t, top }) => ({ u: top, t, top: 0 }));
}

/**
 * A job that gives the `columns` that a plan's slope crosses at a depth, flooded from its crease.
 * What stands on the side face, or else that face's end, sets each one's floor. `profile` has, for
 * each t at which the floor is an earlier slope, the position of that slope.
 */
export function* edgeColumns(frame, plan, depth, keepFrom) {
    const rows = Math.min(plan.rows, depth + 1);
    const profile = new Map();
    const floors = new Map();
    function columnAt(u, t, top) {
        const column = { u, t, top, floor: floors.get(t), kept: top };
        // These rows are outside however their corners are pushed.
        const outside = Math.floor(depth - (u + 2) / plan.run) - 1;
        keepFrom(column, clamp(outside, top, Math.max(top, column.floor)));
        return column;
    }
    const seeds = [];
    yield* overItems(plan.crease, ({ u, t, top }) => {
        const floor = firstFilled(frame, u - 1, t, top, rows);
        floors.set(t, floor);
        const cover = floor < rows && u === 0 ? slopedCover(frame, t, floor) : null;
        cover?.forEach((end, at) => profile.set(t + at, end));
        // A mirror image of this slope may have cut the crease away.
        seeds.push(columnAt(u, t, firstFilled(frame, u, t, top, floor)));
    });
    const columns = yield* floodSurface(frame, seeds, plan.start > 0, (u, t, top) => {
        const isCrossed = u >= 0 && u < (depth - Math.min(0, top)) * plan.run && floors.has(t);
        return isCrossed ? columnAt(u, t, top) : null;
    });
    return { columns, profile };
}
