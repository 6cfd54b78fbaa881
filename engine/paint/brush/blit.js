import { halfEdgesOf } from '../surface/edgeMap.js';
import { WHOLE_ROW } from '../surface/rows.js';

// The quick way to make a dab, where every face under it is plain and they unfold without a tear.
// Positions here are doubled, so that they are whole numbers.

function blit(coverage, { size, bitmaps }, faceChart, x, y) {
    const { rings } = coverage.maskOn(faceChart.face);
    const left = (x - size) >> 1;
    const bottom = (y - size) >> 1;
    const from = bottom < 0 ? 0 : bottom;
    const to = bottom + size > 16 ? 16 : bottom + size;
    const up = left > 0 ? left : 0;
    const down = left < 0 ? -left : 0;
    for (let ring = 0; ring < bitmaps.length; ring++) {
        const rows = rings[ring];
        const bitmap = bitmaps[ring];
        for (let row = from; row < to; row++) {
            rows[row] |= ((bitmap[row - bottom] << up) >> down) & WHOLE_ROW;
        }
    }
}

const overX = (over, x, y) => (over.cos * x - over.sin * y + 2 * over.x) | 0;
const overY = (over, x, y) => (over.sin * x + over.cos * y + 2 * over.y) | 0;

const hasPlainSides = (faceChart) =>
    faceChart.face.geometry.plain && halfEdgesOf(faceChart).length === 4;

/** The side of the next face chart that faces the way that `side` does on this one. */
const sideOver = ({ cos, sin }, side) => (side + (sin === 0 ? 1 - cos : 2 - sin)) & 3;

/**
 * Blits a tip at a snapped point of a plain face chart, or gives false if it takes a geodesic dab.
 */
export function blitDab(coverage, tip, faceChart, u, v) {
    const x = (2 * u) | 0;
    const y = (2 * v) | 0;
    const sideU = x < tip.size ? 3 : x > 32 - tip.size ? 1 : -1;
    const sideV = y < tip.size ? 0 : y > 32 - tip.size ? 2 : -1;
    if (sideU >= 0 || sideV >= 0) {
        if (!hasPlainSides(faceChart)) return false;
        const byU = sideU < 0 ? faceChart : faceChart.neighbours[sideU];
        const byV = sideV < 0 ? faceChart : faceChart.neighbours[sideV];
        if (!byU.face.geometry.plain || !byV.face.geometry.plain) return false;
        const overU = sideU < 0 ? null : faceChart.halfEdges[sideU].byTexel;
        const overV = sideV < 0 ? null : faceChart.halfEdges[sideV].byTexel;
        if ((overU !== null && !overU.fits) || (overV !== null && !overV.fits)) return false;
        if (overU !== null && overV !== null) {
            if (!hasPlainSides(byU) || !hasPlainSides(byV)) return false;
            const onward = sideOver(overU, sideV);
            const corner = byU.neighbours[onward];
            if (corner !== byV.neighbours[sideOver(overV, sideU)] || !corner.face.geometry.plain)
                return false;
            const over = byU.halfEdges[onward].byTexel;
            const nextX = overX(overU, x, y);
            const nextY = overY(overU, x, y);
            blit(coverage, tip, corner, overX(over, nextX, nextY), overY(over, nextX, nextY));
        }
        if (overU !== null) blit(coverage, tip, byU, overX(overU, x, y), overY(overU, x, y));
        if (overV !== null) blit(coverage, tip, byV, overX(overV, x, y), overY(overV, x, y));
    }
    blit(coverage, tip, faceChart, x, y);
    return true;
}
