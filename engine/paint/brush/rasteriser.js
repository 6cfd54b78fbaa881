import { surfacePointOn } from '../surface/surfacePoint.js';
import { addTexel, bitsBetween, hasTexel, texelAt } from '../surface/rows.js';
import { geodesicDab } from './dab.js';
import { blitDab } from './blit.js';
import { createPixelPerfectLine } from './pixelPerfect.js';
import { snap } from './tip.js';

/** Covers every texel that a segment passes over, since dabs can miss a stretched one. */
function coverUnder(rows, u, v, toU, toV) {
    const low = Math.min(v, toV);
    const high = Math.max(v, toV);
    const perRow = high - low < 1e-9 ? 0 : (toU - u) / (toV - v);
    for (let row = texelAt(0, low) >> 4; row <= texelAt(0, high) >> 4; row++) {
        const a = u + (Math.max(low, row) - v) * perRow;
        const b = perRow === 0 ? toU : u + (Math.min(high, row + 1) - v) * perRow;
        rows[row] |= bitsBetween(Math.floor(Math.min(a, b)), Math.max(a, b));
    }
}

/** Turns surface points and segments into dabs on `coverage`. */
export function createRasteriser(coverage, { isPixelPerfect = false } = {}) {
    const thinLine = isPixelPerfect ? createPixelPerfectLine(coverage) : null;
    let lastFaceChart = null;
    let lastTip, lastU, lastV;

    function dab(tip, faceChart, u, v) {
        const { face } = faceChart;
        if (thinLine !== null) {
            if (tip.size === 1) return thinLine.add(face, texelAt(u, v));
            thinLine.lift();
        }
        // A stretched texel's centre can be out of a small tip's reach even when it is right under
        // it.
        if (tip.size === 1 || !face.geometry.plain)
            addTexel(coverage.maskOn(face).rings[0], texelAt(u, v));
        if (tip.size === 1) return;
        const centreU = snap(tip, u);
        const centreV = snap(tip, v);
        if (
            faceChart === lastFaceChart &&
            tip === lastTip &&
            centreU === lastU &&
            centreV === lastV
        )
            return;
        lastFaceChart = faceChart;
        lastTip = tip;
        lastU = centreU;
        lastV = centreV;
        if (face.geometry.plain && blitDab(coverage, tip, faceChart, centreU, centreV)) return;
        geodesicDab(coverage, tip, surfacePointOn(face, centreU, centreV));
    }

    function dabIfCut(tip, faceChart, u, v) {
        const { centred, interior } = faceChart.chart;
        const insideU = u + (interior[0] - u) * 1e-6;
        const insideV = v + (interior[1] - v) * 1e-6;
        if (!hasTexel(centred, texelAt(insideU, insideV))) dab(tip, faceChart, insideU, insideV);
    }

    /**
     * The diamond rule of line rasterisation: dabs at each centre whose diamond the segment enters.
     * Diamonds touch only at their tips, so the dabs form an unbroken line one texel thin, however
     * the path is cut into segments.
     */
    function follow(tip, { faceChart, u, v, toU, toV }) {
        const byU = Math.abs(toU - u) >= Math.abs(toV - v);
        const from = byU ? u : v;
        const to = byU ? toU : toV;
        const aside = byU ? v : u;
        const slope = from === to ? 0 : ((byU ? toV : toU) - aside) / (to - from);
        const low = Math.min(from, to);
        const high = Math.max(from, to);
        const isPushed = !faceChart.face.geometry.plain;
        // A texel that an edge cuts may have no diamond to enter.
        if (isPushed) dabIfCut(tip, faceChart, u, v);
        const step = from <= to ? 1 : -1;
        const end = snap(tip, to) + step;
        for (let centre = snap(tip, from); centre !== end; centre += step) {
            const along = centre < low ? low : centre > high ? high : centre;
            const across = aside + (along - from) * slope;
            if (Math.abs(along - centre) + Math.abs(across - snap(tip, across)) >= 0.5) continue;
            dab(tip, faceChart, byU ? along : across, byU ? across : along);
        }
        if (!isPushed) return;
        if (tip.size > 1) coverUnder(coverage.maskOn(faceChart.face).rings[0], u, v, toU, toV);
        dabIfCut(tip, faceChart, toU, toV);
    }

    return { dab: (tip, { faceChart, u, v }) => dab(tip, faceChart, u, v), follow };
}
