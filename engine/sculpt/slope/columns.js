import { SIDE_STEPS } from '../../geometry/plane.js';
import { overItems } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { Refusal } from '../../Refusal.js';
import { BOX_CELL_LIMIT } from '../boxCells.js';
import { bendsSparedFace } from '../moveWhereValid.js';

// A slope is worked out as a height field, in a local frame whose w runs down from the top face.

export const [U, T, W] = [0, 1, 2];

/** The most columns that one slope crosses. */
export const COLUMN_LIMIT = 256 * 256;

// The steepest slope drops this many rows from one column to the next.
const MOST_DROP = 4;
const KEY_STRIDE = 2 ** 19;

/**
 * The stack of cells at one u and t.
 *
 * @typedef {object} Column
 * @property {number} u
 * @property {number} t
 * @property {number} top - The row of its highest block.
 * @property {number} floor - The first row that is spared.
 * @property {number} kept - The first row that the slope does not remove.
 */

export const columnKey = (u, t) => u + t * KEY_STRIDE;

export function refuseIfTooWide(count) {
    if (count > COLUMN_LIMIT) throw new Refusal('sculpt.slopeTooWide', { limit: COLUMN_LIMIT });
}

/** Gives `keepFrom(column, row)`, which sets `kept` and refuses as soon as too many rows have gone. */
export function rowCutter() {
    let count = 0;
    return (column, row) => {
        count += row - column.kept;
        column.kept = row;
        if (count > BOX_CELL_LIMIT)
            throw new Refusal('sculpt.slopeTooDeep', { limit: BOX_CELL_LIMIT });
    };
}

/** Whether the upright edge under a corner has closed up: its top pushed down, or its foot up. */
export const isClosedUp = (frame, u, t, w) =>
    frame.shift(u, t, w, W) - Math.min(0, frame.shift(u, t, w + 1, W)) === STEPS;

/** Whether a column's top edge toward a step is the foot of a slope, and not a square step. */
function slopesToward(frame, { u, t, top }, du, dt) {
    return [0, 1].every((end) => {
        const corner = [
            u + (du === 0 ? end : Math.max(0, du)),
            t + (dt === 0 ? end : Math.max(0, dt)),
        ];
        const pushedIn = -(du + dt) * frame.shift(...corner, top, du === 0 ? T : U);
        return pushedIn > 0 || isClosedUp(frame, ...corner, top);
    });
}

/** The top row of the next column, if the surface runs on to it, level or down a slope; or null. */
export function topBeside(frame, column, du, dt) {
    const [u, t, { top }] = [column.u + du, column.t + dt, column];
    if (frame.has(u, t, top)) return frame.has(u, t, top - 1) ? null : top;
    if (!slopesToward(frame, column, du, dt)) return null;
    for (let w = top + 1; w <= top + MOST_DROP; w++) if (frame.has(u, t, w)) return w;
    return null;
}

/** The same for a next column that is higher, if it slopes down to this one. */
function topUphill(frame, column, du, dt) {
    const next = { u: column.u + du, t: column.t + dt, top: column.top - 1 };
    if (!frame.has(next.u, next.t, next.top)) return null;
    while (next.top > column.top - MOST_DROP && frame.has(next.u, next.t, next.top - 1)) next.top--;
    const isOpen = !frame.has(next.u, next.t, next.top - 1);
    return isOpen && slopesToward(frame, next, -du, -dt) ? next.top : null;
}

/**
 * A job that floods the surface breadth first from the `seeds`: round what stands on it, down earlier
 * slopes, and up them if it `climbs`. `admit(u, t, top)` gives a Column, or null to stop there. It
 * gives the Columns by key.
 */
export function* floodSurface(frame, seeds, climbs, admit) {
    const columns = new Map();
    const front = [];

    function addColumn(column) {
        columns.set(columnKey(column.u, column.t), column);
        front.push(column);
        refuseIfTooWide(columns.size);
    }

    function spreadFrom(column) {
        for (const [du, dt] of SIDE_STEPS) {
            if (columns.has(columnKey(column.u + du, column.t + dt))) continue;
            const top =
                topBeside(frame, column, du, dt) ??
                (climbs ? topUphill(frame, column, du, dt) : null);
            const next = top === null ? null : admit(column.u + du, column.t + dt, top);
            if (next !== null) addColumn(next);
        }
    }

    yield* overItems(seeds, addColumn, 1024);
    while (front.length > 0) yield* overItems(front.splice(0), spreadFrom);
    return columns;
}

/** The first row from `top` at which the column holds a block, or `end`. */
export function firstFilled(frame, u, t, top, end) {
    let w = top;
    while (w < end && !frame.has(u, t, w)) w++;
    return w;
}

/** Gives the test of whether a corner can move along an axis and leave the spared faces flat. */
export function freedomTest(frame, columns) {
    const at = (u, t) => columns.get(columnKey(u, t));
    const isSpared = (u, t, w) => !(w < at(u, t)?.floor);
    const isLeft = (u, t, w) => !(w >= at(u, t)?.top && w < at(u, t).kept) && frame.has(u, t, w);
    return (u, t, w, axis) =>
        !(
            isSpared(u, t, w) ||
            isSpared(u - 1, t, w) ||
            isSpared(u, t - 1, w) ||
            isSpared(u - 1, t - 1, w)
        ) || !bendsSparedFace(isLeft, isSpared, [u, t, w], axis);
}
