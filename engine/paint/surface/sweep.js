import { gatesOf } from './edgeMap.js';
import { bitsAhead } from './rows.js';

const SLACK = 1e-9;
export const EDGE_SLACK = 1e-7;

// Only a solid a few texels across, wrapped many times over, comes near this.
const MOST_WINDOWS = 20000;

// A walk can lose ground where two grids do not fit, so it crosses only so many such edges.
const MOST_SLIPS = 5;

/**
 * Follows every straight walk of up to `reach` from a point, unfolding the surface as it goes with
 * each gate's `chart` crossing ('byLength' or 'byTexel'). `visit(window)` hears of each facet once
 * for each bundle of walks that enters it, nearest the start first, and may give false to end that
 * bundle. In that facet's coordinates, a window holds the start (x, y), the direction (cos, sin)
 * of the start's own x axis, and the bundle's right and left rays, which are zero if it is all.
 */
export function sweep(facet, x, y, cos, sin, chart, reach, visit) {
    const windows = [
        { facet, x, y, cos, sin, rightX: 0, rightY: 0, leftX: 0, leftY: 0, all: true, slips: 0 },
    ];
    const holdingStart = [facet];
    const reachSquared = reach * reach;
    for (let next = 0; next < windows.length && next < MOST_WINDOWS; next++) {
        const window = windows[next];
        if (visit(window) === false) continue;
        const gates = gatesOf(window.facet);
        ({ x, y, cos, sin } = window);
        for (let at = 0; at < gates.length; at++) {
            const over = gates[at][chart];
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

            const beyond = window.facet.beyond[at];
            const all = facing <= EDGE_SLACK;
            let from = 0;
            let to = 1;
            if (all) {
                const touches = window.all && ax * bx + ay * by <= EDGE_SLACK;
                if (!touches || holdingStart.includes(beyond)) continue;
                holdingStart.push(beyond);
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
            windows.push({
                facet: beyond,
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
            });
        }
    }
}

/** Whether a window's walks reach the point that is (x, y) from their start. */
export const isInWindow = (window, x, y) =>
    window.rightX * y - window.rightY * x >= -EDGE_SLACK &&
    x * window.leftY - y * window.leftX >= -EDGE_SLACK;

/** The same for a row of texels, the first at (x, y) and each `pitch` further along x. */
export const bitsInWindow = ({ rightX, rightY, leftX, leftY }, x, y, pitch) =>
    bitsAhead(rightX * y - rightY * x + EDGE_SLACK, -rightY * pitch) &
    bitsAhead(x * leftY - y * leftX + EDGE_SLACK, leftY * pitch);
