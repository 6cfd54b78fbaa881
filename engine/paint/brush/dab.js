import { gatesOf } from '../surface/edgeMap.js';
import { fanAt } from '../surface/fan.js';
import { addTexel, bitsAhead, bitsBetween } from '../surface/rows.js';
import { bitsInWindow, EDGE_SLACK, isInWindow, sweep } from '../surface/sweep.js';

function distanceIn({ cos, sin }, square, x, y) {
    if (!square) return Math.sqrt(x * x + y * y);
    return Math.max(Math.abs(cos * x + sin * y), Math.abs(cos * y - sin * x));
}

const bitsInBand = (atFirst, perTexel, radius) =>
    bitsAhead(radius + atFirst, perTexel) & bitsAhead(radius - atFirst, -perTexel);

/** Marks the texels of a window that are within `radius` of its start. */
function markWithin(rows, window, square, radius) {
    const { x, y, cos, sin, all } = window;
    const { wide, lean, tall, centred, offCentre } = window.facet.plate;
    const span = square ? radius * Math.SQRT2 : radius;
    const first = y - span <= 0 ? 0 : ((y - span) / tall + 0.5) | 0;
    const last = (y + span) / tall - 0.5;
    for (let row = first; row <= last && row < 16; row++) {
        let bits = centred[row] & ~rows[row];
        if (bits === 0) continue;
        const firstX = wide / 2 + (row + 0.5) * lean - x;
        const rowY = (row + 0.5) * tall - y;
        if (square) {
            bits &= bitsInBand(cos * firstX + sin * rowY, cos * wide, radius);
            bits &= bitsInBand(cos * rowY - sin * firstX, -sin * wide, radius);
        } else {
            const half = Math.sqrt(radius * radius - rowY * rowY);
            if (!(half >= 0)) continue;
            bits &= bitsBetween((-half - firstX) / wide, (half - firstX) / wide);
        }
        if (bits !== 0) rows[row] |= all ? bits : bits & bitsInWindow(window, firstX, rowY, wide);
    }
    for (let at = 0; at < offCentre.length; at++) {
        const { texel, u, v } = offCentre[at];
        if ((rows[texel >> 4] >> (texel & 15)) & 1) continue;
        const toX = u * wide + v * lean - x;
        const toY = v * tall - y;
        if (distanceIn(window, square, toX, toY) > radius) continue;
        if (isInWindow(window, toX, toY)) addTexel(rows, texel);
    }
}

const isReached = (saddles, fan, way) =>
    saddles.some((known) => known.fan === fan && known.way <= way + EDGE_SLACK);

/**
 * Marks every texel whose shortest way from a place is within the tip. Such a way is straight but
 * where it bends at a saddle, so each saddle in reach starts a sweep of its own with what is left.
 */
export function sweepDab(marks, tip, { facet, u, v }) {
    const { radii } = tip;
    const outer = radii[radii.length - 1];
    const reach = tip.square ? outer * Math.SQRT2 : outer;
    const saddles = [];
    let square = tip.square;
    let spent = 0;

    function noteSaddles(window) {
        const gates = gatesOf(window.facet);
        const { fans } = window.facet;
        for (let at = 0; at < gates.length; at++) {
            if (fans !== null && fans[at]?.saddle === false) continue;
            const x = gates[at].byLength.ax - window.x;
            const y = gates[at].byLength.ay - window.y;
            if (x * x + y * y > reach * reach) continue;
            const way = spent + distanceIn(window, square, x, y);
            if (way >= outer || way < spent + EDGE_SLACK || !isInWindow(window, x, y)) continue;
            const fan = fanAt(window.facet, at);
            if (fan.saddle && !isReached(saddles, fan, way)) saddles.push({ fan, way });
        }
    }

    function visit(window) {
        const { rings } = marks.coatOn(window.facet.face);
        for (let ring = 0; ring < radii.length; ring++) {
            const left = radii[ring] - spent + EDGE_SLACK;
            if (left > 0) markWithin(rings[ring], window, square, left);
        }
        noteSaddles(window);
    }

    const { wide, lean, tall } = facet.plate;
    sweep(facet, u * wide + v * lean, v * tall, 1, 0, 'byLength', reach, visit);
    square = false;
    for (let at = 0; at < saddles.length; at++) {
        const { fan, way } = saddles[at];
        const { ax, ay } = fan.facet.gates[fan.index].byLength;
        spent = way;
        sweep(fan.facet, ax, ay, 1, 0, 'byLength', outer - spent, visit);
    }
}
