import { runToEnd } from '../jobs.js';
import { STEPS } from '../project/lattice.js';
import { createCoverage, keptToFace } from './brush/coverage.js';
import { tipsFor } from './brush/tip.js';
import { createRasteriser } from './brush/rasteriser.js';
import { withDefaults } from './settings.js';
import { halfEdgesOf } from './surface/edgeMap.js';
import { pointAlong, texelPairs } from './surface/halfEdge.js';
import { positionOf } from './surface/surfacePoint.js';
import { clipToChart } from './surface/chart.js';
import { hasTexel, isWhole } from './surface/rows.js';

/** Calls `visit(from, to)` for each run of the numbers up to `count` for which `isSet` holds. */
function forEachRun(count, isSet, visit) {
    for (let at = 0, from = -1; at <= count; at++) {
        const isInRun = at < count && isSet(at);
        if (!isInRun && from >= 0) visit(from, at);
        from = !isInRun ? -1 : from < 0 ? at : from;
    }
}

/**
 * Calls `draw(from, to)` for each run of texel sides on a face chart that parts covered from bare.
 */
function traceWithin({ face, chart }, rows, draw) {
    const { visible, plain } = face.geometry;
    const drawClipped = (...ends) => {
        const kept = plain ? ends : clipToChart(chart, ends);
        if (kept.length > 1) draw(kept[0], kept[1]);
    };
    const parting = (row, bits, shown) => (rows[row] ^ bits) & visible[row] & shown;
    const toRight = rows.map((bits, row) => parting(row, bits >> 1, visible[row] >> 1));
    const above = rows.map((_, row) => parting(row, rows[row + 1] ?? 0, visible[row + 1] ?? 0));
    const columns = toRight.reduce((all, bits) => all | bits);
    for (let line = 1; line < STEPS; line++) {
        const bit = 1 << (line - 1);
        if (columns & bit) {
            forEachRun(
                STEPS,
                (row) => toRight[row] & bit,
                (from, to) => drawClipped([line, from], [line, to]),
            );
        }
        if (above[line - 1] !== 0) {
            forEachRun(
                STEPS,
                (at) => (above[line - 1] >> at) & 1,
                (from, to) => drawClipped([from, line], [to, line]),
            );
        }
    }
}

/** The same along the face chart's border, where the texel beyond is bare. */
function traceBorder(faceChart, rows, rowsOn, draw) {
    halfEdgesOf(faceChart).forEach((halfEdge, at) => {
        const beyond = rowsOn(faceChart.neighbours[at].face);
        if (beyond !== null && isWhole(beyond)) return;
        const pairs = texelPairs(halfEdge);
        const isParting = (pair) =>
            hasTexel(rows, pairs[pair].near) &&
            (beyond === null || !hasTexel(beyond, pairs[pair].far));
        forEachRun(pairs.length, isParting, (from, to) =>
            draw(
                pointAlong(halfEdge.near, pairs[from].from),
                pointAlong(halfEdge.near, pairs[to - 1].to),
            ),
        );
    });
}

/** A job that gives the edge of a region, a Map from face to rows, as flat x, y, z pairs in blocks. */
export function* outlining(region) {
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
        yield 0;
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
    return { objectId: face.surface.objectId, lines: runToEnd(outlining(region)) };
}
