import { STEPS } from '../project/lattice.js';
import { createCoverage, keptToFace } from './brush/coverage.js';
import { tipsFor } from './brush/tip.js';
import { createRasteriser } from './brush/rasteriser.js';
import { withDefaults } from './settings.js';
import { halfEdgesOf } from './surface/edgeMap.js';
import { pointAlong, texelPairs } from './surface/halfEdge.js';
import { positionOf } from './surface/surfacePoint.js';
import { clipToChart } from './surface/chart.js';
import { forEachTexel, hasTexel, isWhole } from './surface/rows.js';

/** Calls `draw(from, to)` for each texel side on a face chart that parts covered from bare. */
function traceWithin({ face, chart }, rows, draw) {
    const { visible, plain } = face.geometry;
    const drawClipped = (...ends) => {
        const kept = plain ? ends : clipToChart(chart, ends);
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

/** The same along the face chart's border, where the texel beyond is bare. */
function traceBorder(faceChart, rows, rowsOn, draw) {
    halfEdgesOf(faceChart).forEach((halfEdge, at) => {
        const beyond = rowsOn(faceChart.neighbours[at].face);
        if (beyond !== null && isWhole(beyond)) return;
        for (const { near, far, from, to } of texelPairs(halfEdge)) {
            if (!hasTexel(rows, near) || (beyond !== null && hasTexel(beyond, far))) continue;
            draw(pointAlong(halfEdge.near, from), pointAlong(halfEdge.near, to));
        }
    });
}

/** The edge of some texels, a Map from face to rows, as a flat list of x, y, z pairs in blocks. */
export function outlineOf(region) {
    const rowsOn = (face) => region.get(face) ?? null;
    const lines = [];
    for (const [face, rows] of region) {
        for (const faceChart of face.faceCharts) {
            const draw = (from, to) => {
                const a = positionOf(faceChart, from[0], from[1]);
                const b = positionOf(faceChart, to[0], to[1]);
                lines.push(a[0], a[1], a[2], b[0], b[1], b[2]);
            };
            if (!isWhole(rows)) traceWithin(faceChart, rows, draw);
            traceBorder(faceChart, rows, rowsOn, draw);
        }
    }
    return lines.map((at) => at / STEPS);
}

/** The edge of exactly what a tap at this sample would cover, as `{ objectId, lines }`, or null. */
export function brushOutline(view, chosenSettings, sample) {
    const settings = withDefaults(chosenSettings, { hardness: 1 });
    const surfacePoint = view.locate(sample);
    if (surfacePoint === null) return null;
    const { face } = surfacePoint.faceChart;
    const coverage = createCoverage(1);
    const rasteriser = createRasteriser(
        settings.keepToFace ? keptToFace(coverage, face) : coverage,
    );
    rasteriser.dab(tipsFor(settings)(sample.pressure), surfacePoint);
    const region = new Map(coverage.changed.map((mask) => [mask.face, mask.rings[0]]));
    return { objectId: face.surface.objectId, lines: outlineOf(region) };
}
