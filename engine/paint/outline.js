import { STEPS } from '../project/lattice.js';
import { createMarks } from './brush/marks.js';
import { tipsFor } from './brush/tip.js';
import { createTrail } from './brush/trail.js';
import { withDefaults } from './settings.js';
import { gatesOf } from './surface/edgeMap.js';
import { pointAlong, texelPairs } from './surface/gate.js';
import { positionOf } from './surface/place.js';
import { clipToPlate } from './surface/plate.js';
import { forEachTexel, hasTexel } from './surface/rows.js';

/** Calls `draw(from, to)` for each texel side on a facet that parts covered from bare. */
function traceWithin({ face, plate }, rows, draw) {
    const { visible, plain } = face.form;
    const drawClipped = (...ends) => {
        const kept = plain ? ends : clipToPlate(plate, ends);
        if (kept.length > 1) draw(kept[0], kept[1]);
    };
    const parting = (row, bits, shown) => (rows[row] ^ bits) & visible[row] & shown;
    const toRight = rows.map((bits, row) => parting(row, bits >> 1, visible[row] >> 1));
    const above = rows.map((_, row) => parting(row, rows[row + 1] ?? 0, visible[row + 1] ?? 0));
    forEachTexel(toRight, (at) =>
        drawClipped([(at & 15) + 1, at >> 4], [(at & 15) + 1, (at >> 4) + 1]),
    );
    forEachTexel(above, (at) =>
        drawClipped([at & 15, (at >> 4) + 1], [(at & 15) + 1, (at >> 4) + 1]),
    );
}

/** The same along the facet's border, where the texel beyond is bare. */
function traceBorder(facet, rows, rowsOn, draw) {
    gatesOf(facet).forEach((gate, at) => {
        const beyond = rowsOn(facet.beyond[at].face);
        for (const { near, far, from, to } of texelPairs(gate)) {
            if (!hasTexel(rows, near) || (beyond !== null && hasTexel(beyond, far))) continue;
            draw(pointAlong(gate.near, from), pointAlong(gate.near, to));
        }
    });
}

/**
 * The edge of exactly what a tap at this sample would cover, bent over the surface, or null:
 * `{ objectId, lines }`, a flat list of x, y, z pairs in the object's blocks.
 */
export function brushOutline(view, chosenSettings, sample) {
    const settings = { ...withDefaults(chosenSettings), hardness: 1 };
    const place = view.locate(sample);
    if (place === null) return null;
    const marks = createMarks(1);
    createTrail(marks).dab(tipsFor(settings)(sample.pressure), place);
    const rowsOn = (face) =>
        settings.keepToFace && face !== place.facet.face
            ? null
            : (marks.coats.get(face)?.rings[0] ?? null);
    const lines = [];
    for (const face of marks.coats.keys()) {
        const rows = rowsOn(face);
        for (const facet of rows === null ? [] : face.facets) {
            const draw = (from, to) => {
                const a = positionOf(facet, from[0], from[1]);
                const b = positionOf(facet, to[0], to[1]);
                lines.push(a[0], a[1], a[2], b[0], b[1], b[2]);
            };
            traceWithin(facet, rows, draw);
            traceBorder(facet, rows, rowsOn, draw);
        }
    }
    return { objectId: place.facet.face.surface.objectId, lines: lines.map((at) => at / STEPS) };
}
