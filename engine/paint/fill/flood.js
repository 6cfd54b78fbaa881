import { STEPS } from '../../project/lattice.js';
import { dot } from '../../vector.js';
import { halfEdgesOf } from '../surface/edgeMap.js';
import { texelPairs } from '../surface/halfEdge.js';
import { addTexel, forEachTexel, hasTexel, joinRows, noRows, texelAt } from '../surface/rows.js';
import { blockColourOf, tileOf } from '../surface/surface.js';

/** Spreads `rows` through `open`, sideways and up and down. */
function spread(rows, open) {
    for (let step = 1, grew = true; grew; step = -step) {
        grew = false;
        for (let row = step > 0 ? 0 : 15; row >= 0 && row < STEPS; row += step) {
            const room = open[row];
            let bits =
                (rows[row] | (row > 0 ? rows[row - 1] : 0) | (row < 15 ? rows[row + 1] : 0)) & room;
            for (let last = 0; bits !== last;) {
                last = bits;
                bits |= ((bits << 1) | (bits >> 1)) & room;
            }
            grew ||= bits !== rows[row];
            rows[row] = bits;
        }
    }
    return rows;
}

/**
 * Gives the function from a face chart to its texels that show one of `colours` (any, if that is
 * null), or to null.
 */
export function matcherFor(colours) {
    if (colours === null) return ({ chart }) => chart.touched;
    const byChart = new Map();
    return ({ face, chart }) => {
        const tile = tileOf(face);
        const bare = colours.has(blockColourOf(face));
        if (tile === null) return bare ? chart.touched : null;
        if (!byChart.has(chart)) byChart.set(chart, [new Map(), new Map()]);
        const known = byChart.get(chart)[bare ? 1 : 0];
        if (!known.has(tile)) {
            const rows = noRows();
            let all = true;
            forEachTexel(chart.touched, (texel) => {
                if (tile[texel] === 0 ? bare : colours.has(tile[texel])) addTexel(rows, texel);
                else all = false;
            });
            known.set(tile, all ? chart.touched : rows);
        }
        return known.get(tile);
    };
}

/**
 * A flood fill, as a job. It gives a region, a Map from face to rows: the texels joined to a
 * surface point that show one of `colours` (any, if that is null), over the face charts that
 * `admits` lets in. It gives null as soon as there are more than `limit`. A face chart that is
 * filled whole shares its chart's rows, so that a large wall costs little.
 */
export function* flood({ faceChart: first, u, v }, colours, admits, limit) {
    const texel = texelAt(u, v);
    const openOn = matcherFor(colours);
    const filled = new Map();
    const queue = [];

    /** Fills on from the far texel of each pair whose near one is in `from`. */
    function enter(faceChart, pairs, from) {
        const before = filled.get(faceChart);
        const { touched } = faceChart.chart;
        if (before === touched || !admits(faceChart)) return;
        const open = openOn(faceChart);
        if (open === null) return;
        let rows = null;
        for (let at = 0; at < pairs.length && rows !== touched; at++) {
            const { near, far } = pairs[at];
            if (!hasTexel(from, near) || !hasTexel(open, far)) continue;
            if (before !== undefined && hasTexel(before, far)) continue;
            rows ??= open === touched ? touched : (before ?? noRows());
            if (rows !== touched) addTexel(rows, far);
        }
        if (rows === null) return;
        filled.set(faceChart, rows === touched ? rows : spread(rows, open));
        queue.push(faceChart);
    }

    enter(first, [{ near: texel, far: texel }], first.chart.touched);
    for (let next = 0; next < queue.length; next++) {
        if (filled.size > limit) return null;
        if (next % 256 === 255) yield next / (next + 20000);
        const faceChart = queue[next];
        const halfEdges = halfEdgesOf(faceChart);
        const rows = filled.get(faceChart);
        for (let at = 0; at < halfEdges.length; at++)
            enter(faceChart.neighbours[at], texelPairs(halfEdges[at]), rows);
    }
    const region = new Map();
    for (let at = 0; at < queue.length; at++) {
        if (at % 4096 === 4095) yield 1;
        addToRegion(region, queue[at].face, filled.get(queue[at]));
    }
    return region;
}

export function addToRegion(region, face, rows) {
    const known = region.get(face);
    region.set(face, known === undefined || known === rows ? rows : joinRows(known, rows));
}

/** Joined face charts that face the same way lie in one plane. */
export const inPlaneOf = (first) => (faceChart) =>
    faceChart.chart === first.chart || dot(faceChart.chart.normal, first.chart.normal) > 1 - 1e-9;
