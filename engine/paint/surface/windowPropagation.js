import { halfEdgesOf } from './edgeMap.js';
import { bitsAhead } from './rows.js';

const SLACK = 1e-9;
export const EDGE_SLACK = 1e-7;

// Only a solid a few texels across, wrapped many times over, comes near this.
const MOST_WINDOWS = 20000;
const WINDOWS_A_STEP = 8;

// A path can lose ground where two grids do not fit, so it crosses only so many such edges.
const MOST_SLIPS = 5;

/**
 * A bundle of straight paths from one source that enters a face chart, in that chart's coordinates.
 *
 * @typedef {object} Window
 * @property {import('./surface.js').FaceChart} faceChart
 * @property {number} x - With `y`, the unfolded source.
 * @property {number} cos - With `sin`, the direction of the source's own x axis.
 * @property {number} rightX - With `rightY`, `leftX` and `leftY`, the rays that bound the bundle.
 * @property {boolean} all - The source lies on this chart, so the bundle has no bounds.
 * @property {number} slips - How many edges it has crossed where two texel grids do not fit.
 */

const areOneRay = (ax, ay, bx, by) =>
    Math.abs(ax * by - ay * bx) < EDGE_SLACK && ax * bx + ay * by > 0;

/**
 * Merges a window into one beside it that has the same source, as both have after passing either
 * side of a flat vertex. It keeps a wall to one window a face. Gives whether it could.
 */
function widen(window, other) {
    if (window.faceChart !== other.faceChart || window.slips !== other.slips) return false;
    const gap =
        Math.abs(window.x - other.x) +
        Math.abs(window.y - other.y) +
        Math.abs(window.cos - other.cos) +
        Math.abs(window.sin - other.sin);
    if (gap > SLACK) return false;
    if (areOneRay(window.leftX, window.leftY, other.rightX, other.rightY)) {
        window.leftX = other.leftX;
        window.leftY = other.leftY;
        return true;
    }
    if (!areOneRay(window.rightX, window.rightY, other.leftX, other.leftY)) return false;
    window.rightX = other.rightX;
    window.rightY = other.rightY;
    return true;
}

const sourceWindow = (faceChart, x, y, cos, sin) => ({
    faceChart,
    x,
    y,
    cos,
    sin,
    rightX: 0,
    rightY: 0,
    leftX: 0,
    leftY: 0,
    all: true,
    slips: 0,
});

/** Visits the queue's windows from `first` up to `end`, and queues those that they lead to. */
function spread(windows, holdingStart, first, end, metric, reach, visit) {
    const reachSquared = reach * reach;
    for (let next = first; next < windows.length && next < end; next++) {
        const window = windows[next];
        if (visit(window) === false) continue;
        const halfEdges = halfEdgesOf(window.faceChart);
        const { x, y, cos, sin } = window;
        for (let at = 0; at < halfEdges.length; at++) {
            const over = halfEdges[at][metric];
            let ax = over.ax - x;
            let ay = over.ay - y;
            let bx = over.bx - x;
            let by = over.by - y;
            const facing = ax * by - ay * bx;
            if (facing < -EDGE_SLACK || (!over.fits && window.slips === MOST_SLIPS)) continue;
            const runX = bx - ax;
            const runY = by - ay;
            const runSquared = runX * runX + runY * runY;
            if (facing * facing > reachSquared * runSquared) continue;

            const neighbour = window.faceChart.neighbours[at];
            const all = facing <= EDGE_SLACK;
            let from = 0;
            let to = 1;
            if (all) {
                const touches = window.all && ax * bx + ay * by <= EDGE_SLACK;
                if (!touches || holdingStart.includes(neighbour)) continue;
                holdingStart.push(neighbour);
            } else if (!window.all) {
                const endPastRight = window.rightX * by - window.rightY * bx;
                const startBeforeLeft = ax * window.leftY - ay * window.leftX;
                if (endPastRight <= SLACK || startBeforeLeft <= SLACK) continue;
                const startPastRight = window.rightX * ay - window.rightY * ax;
                const endBeforeLeft = bx * window.leftY - by * window.leftX;
                if (startPastRight < 0) from = startPastRight / (startPastRight - endPastRight);
                if (endBeforeLeft < 0) to = startBeforeLeft / (startBeforeLeft - endBeforeLeft);
                if (to - from <= SLACK) continue;
            }

            const foot = -(ax * runX + ay * runY) / runSquared;
            const nearest = foot < from ? from : foot > to ? to : foot;
            const nearX = ax + runX * nearest;
            const nearY = ay + runY * nearest;
            if (nearX * nearX + nearY * nearY > reachSquared) continue;

            bx = all ? 0 : ax + runX * to;
            by = all ? 0 : ay + runY * to;
            ax = all ? 0 : ax + runX * from;
            ay = all ? 0 : ay + runY * from;
            const turnCos = over.cos;
            const turnSin = over.sin;
            const shiftX = over.fits ? over.x : Math.round(over.x + over.slipX * nearest);
            const shiftY = over.fits ? over.y : Math.round(over.y + over.slipY * nearest);
            const entering = {
                faceChart: neighbour,
                x: turnCos * x - turnSin * y + shiftX,
                y: turnSin * x + turnCos * y + shiftY,
                cos: turnCos * cos - turnSin * sin,
                sin: turnSin * cos + turnCos * sin,
                rightX: turnCos * ax - turnSin * ay,
                rightY: turnSin * ax + turnCos * ay,
                leftX: turnCos * bx - turnSin * by,
                leftY: turnSin * bx + turnCos * by,
                all,
                slips: over.fits ? window.slips : window.slips + 1,
            };
            const waiting = neighbour.queuedAt > next ? windows[neighbour.queuedAt] : undefined;
            if (waiting !== undefined && widen(waiting, entering)) continue;
            neighbour.queuedAt = windows.push(entering) - 1;
        }
    }
}

/**
 * Geodesic window propagation (Mitchell, Mount and Papadimitriou), breadth first and with no
 * trimming of windows against each other. It follows every straight path of up to `reach` from a
 * point, unfolding the surface with each half-edge's transition for `metric`, 'byLength' or
 * 'byTexel'. `visit(window)` may give false to end that window.
 */
export function propagateWindows(faceChart, x, y, cos, sin, metric, reach, visit) {
    const windows = [sourceWindow(faceChart, x, y, cos, sin)];
    spread(windows, [faceChart], 0, MOST_WINDOWS, metric, reach, visit);
}

/** The same as a job. */
export function* propagatingWindows(faceChart, x, y, cos, sin, metric, reach, visit) {
    const [windows, holdingStart] = [[sourceWindow(faceChart, x, y, cos, sin)], [faceChart]];
    for (let first = 0; first < Math.min(windows.length, MOST_WINDOWS); first += WINDOWS_A_STEP) {
        spread(windows, holdingStart, first, first + WINDOWS_A_STEP, metric, reach, visit);
        yield 0;
    }
}

/** Whether a window's paths reach the point that is (x, y) from their start. */
export const isInWindow = (window, x, y) =>
    window.rightX * y - window.rightY * x >= -EDGE_SLACK &&
    x * window.leftY - y * window.leftX >= -EDGE_SLACK;

/** The same for a row of texels, the first at (x, y) and each `step` further along x. */
export const bitsInWindow = ({ rightX, rightY, leftX, leftY }, x, y, step) =>
    bitsAhead(rightX * y - rightY * x + EDGE_SLACK, -rightY * step) &
    bitsAhead(x * leftY - y * leftX + EDGE_SLACK, leftY * step);
