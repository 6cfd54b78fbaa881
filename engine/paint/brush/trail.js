import { placeOn } from '../surface/place.js';
import { addTexel, bitsBetween, hasTexel, texelAt } from '../surface/rows.js';
import { sweepDab } from './dab.js';
import { stampPlain } from './stamp.js';
import { snap } from './tip.js';

/** Marks every texel that a leg passes over, since dabs can miss a stretched one. */
function markUnder(rows, u, v, toU, toV) {
    const low = Math.min(v, toV);
    const high = Math.max(v, toV);
    const perRow = high - low < 1e-9 ? 0 : (toU - u) / (toV - v);
    for (let row = texelAt(0, low) >> 4; row <= texelAt(0, high) >> 4; row++) {
        const a = u + (Math.max(low, row) - v) * perRow;
        const b = perRow === 0 ? toU : u + (Math.min(high, row + 1) - v) * perRow;
        rows[row] |= bitsBetween(Math.floor(Math.min(a, b)), Math.max(a, b));
    }
}

/** Turns places and legs into dabs on `marks`. */
export function createTrail(marks) {
    let lastFacet = null;
    let lastTip, lastU, lastV;

    function dab(tip, facet, u, v) {
        const { face } = facet;
        // A stretched texel's centre can be out of a small tip's reach even when it is right under it.
        if (tip.size === 1 || !face.form.plain)
            addTexel(marks.coatOn(face).rings[0], texelAt(u, v));
        if (tip.size === 1) return;
        const centreU = snap(tip, u);
        const centreV = snap(tip, v);
        if (facet === lastFacet && tip === lastTip && centreU === lastU && centreV === lastV)
            return;
        lastFacet = facet;
        lastTip = tip;
        lastU = centreU;
        lastV = centreV;
        if (face.form.plain && stampPlain(marks, tip, facet, centreU, centreV)) return;
        sweepDab(marks, tip, placeOn(face, centreU, centreV));
    }

    function dabIfCut(tip, facet, u, v) {
        const { centred, heart } = facet.plate;
        const insideU = u + (heart[0] - u) * 1e-6;
        const insideV = v + (heart[1] - v) * 1e-6;
        if (!hasTexel(centred, texelAt(insideU, insideV))) dab(tip, facet, insideU, insideV);
    }

    /**
     * Dabs at each centre whose diamond the leg enters. Diamonds touch only at their tips, so the
     * dabs form an unbroken line one texel thin, however the path is cut into legs.
     */
    function follow(tip, { facet, u, v, toU, toV }) {
        const byU = Math.abs(toU - u) >= Math.abs(toV - v);
        const from = byU ? u : v;
        const to = byU ? toU : toV;
        const aside = byU ? v : u;
        const slope = from === to ? 0 : ((byU ? toV : toU) - aside) / (to - from);
        const low = Math.min(from, to);
        const high = Math.max(from, to);
        for (let centre = snap(tip, low), last = snap(tip, high); centre <= last; centre++) {
            const along = centre < low ? low : centre > high ? high : centre;
            const across = aside + (along - from) * slope;
            if (Math.abs(along - centre) + Math.abs(across - snap(tip, across)) >= 0.5) continue;
            dab(tip, facet, byU ? along : across, byU ? across : along);
        }
        if (facet.face.form.plain) return;
        if (tip.size > 1) markUnder(marks.coatOn(facet.face).rings[0], u, v, toU, toV);
        // A texel that an edge cuts may have no diamond to enter.
        dabIfCut(tip, facet, u, v);
        dabIfCut(tip, facet, toU, toV);
    }

    return { dab: (tip, { facet, u, v }) => dab(tip, facet, u, v), follow };
}
