import { halfEdgesOf } from '../surface/edgeMap.js';
import { vertexFanAt } from '../surface/vertexFan.js';
import { addTexel, bitsAhead, bitsBetween } from '../surface/rows.js';
import {
    bitsInWindow,
    EDGE_SLACK,
    isInWindow,
    propagateWindows,
} from '../surface/windowPropagation.js';

function distanceIn({ cos, sin }, square, x, y) {
    if (!square) return Math.sqrt(x * x + y * y);
    return Math.max(Math.abs(cos * x + sin * y), Math.abs(cos * y - sin * x));
}

const bitsInBand = (atFirst, perTexel, radius) =>
    bitsAhead(radius + atFirst, perTexel) & bitsAhead(radius - atFirst, -perTexel);

/** Covers the texels of a window that are within `radius` of its start. */
function coverWithin(rows, window, square, radius) {
    const { x, y, cos, sin, all } = window;
    const { scaleU, shear, scaleV, centred, offCentre } = window.faceChart.chart;
    const span = square ? radius * Math.SQRT2 : radius;
    const first = y - span <= 0 ? 0 : ((y - span) / scaleV + 0.5) | 0;
    const last = (y + span) / scaleV - 0.5;
    for (let row = first; row <= last && row < 16; row++) {
        let bits = centred[row] & ~rows[row];
        if (bits === 0) continue;
        const firstX = scaleU / 2 + (row + 0.5) * shear - x;
        const rowY = (row + 0.5) * scaleV - y;
        if (square) {
            bits &= bitsInBand(cos * firstX + sin * rowY, cos * scaleU, radius);
            bits &= bitsInBand(cos * rowY - sin * firstX, -sin * scaleU, radius);
        } else {
            const half = Math.sqrt(radius * radius - rowY * rowY);
            if (!(half >= 0)) continue;
            bits &= bitsBetween((-half - firstX) / scaleU, (half - firstX) / scaleU);
        }
        if (bits !== 0) rows[row] |= all ? bits : bits & bitsInWindow(window, firstX, rowY, scaleU);
    }
    for (let at = 0; at < offCentre.length; at++) {
        const { texel, u, v } = offCentre[at];
        if ((rows[texel >> 4] >> (texel & 15)) & 1) continue;
        const toX = u * scaleU + v * shear - x;
        const toY = v * scaleV - y;
        if (distanceIn(window, square, toX, toY) > radius) continue;
        if (isInWindow(window, toX, toY)) addTexel(rows, texel);
    }
}

const isReached = (saddles, fan, distance) =>
    saddles.some((known) => known.fan === fan && known.distance <= distance + EDGE_SLACK);

/**
 * Covers every texel whose shortest path from a surface point is within the tip. Such a geodesic is
 * straight but where it bends at a saddle, so each saddle in reach becomes a pseudo-source, with
 * the radius that is left.
 */
export function geodesicDab(coverage, tip, { faceChart, u, v }) {
    const { radii } = tip;
    const outer = radii[radii.length - 1];
    const reach = tip.square ? outer * Math.SQRT2 : outer;
    const saddles = [];
    let square = tip.square;
    let spent = 0;

    function noteSaddles(window) {
        const halfEdges = halfEdgesOf(window.faceChart);
        const { fans } = window.faceChart;
        for (let at = 0; at < halfEdges.length; at++) {
            if (fans !== null && fans[at]?.saddle === false) continue;
            const x = halfEdges[at].byLength.ax - window.x;
            const y = halfEdges[at].byLength.ay - window.y;
            if (x * x + y * y > reach * reach) continue;
            const distance = spent + distanceIn(window, square, x, y);
            if (distance >= outer || distance < spent + EDGE_SLACK || !isInWindow(window, x, y))
                continue;
            const fan = vertexFanAt(window.faceChart, at);
            if (fan.saddle && !isReached(saddles, fan, distance)) saddles.push({ fan, distance });
        }
    }

    function visit(window) {
        const { rings } = coverage.maskOn(window.faceChart.face);
        for (let ring = 0; ring < radii.length; ring++) {
            const left = radii[ring] - spent + EDGE_SLACK;
            if (left > 0) coverWithin(rings[ring], window, square, left);
        }
        noteSaddles(window);
    }

    const { scaleU, shear, scaleV } = faceChart.chart;
    propagateWindows(faceChart, u * scaleU + v * shear, v * scaleV, 1, 0, 'byLength', reach, visit);
    square = false;
    for (let at = 0; at < saddles.length; at++) {
        const { fan, distance } = saddles[at];
        const { ax, ay } = fan.faceChart.halfEdges[fan.index].byLength;
        spent = distance;
        propagateWindows(fan.faceChart, ax, ay, 1, 0, 'byLength', outer - spent, visit);
    }
}
