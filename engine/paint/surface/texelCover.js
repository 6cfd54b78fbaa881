import { STEPS } from '../../project/lattice.js';
import { clipToChart, shareInside, doubleArea } from './chart.js';
import {
    addTexel,
    bitsAhead,
    forEachTexel,
    hasTexel,
    joinRows,
    noRows,
    WHOLE_ROW,
} from './rows.js';

const SLACK = 1e-7;

/** The texels that lie wholly on a chart, and those that have some area on it. */
function rowsOn({ outline }) {
    const whole = noRows().fill(WHOLE_ROW);
    const touched = noRows().fill(WHOLE_ROW);
    outline.forEach((from, at) => {
        const to = outline[(at + 1) % outline.length];
        const spread = (Math.abs(to[0] - from[0]) + Math.abs(to[1] - from[1])) / 2;
        for (let row = 0; row < STEPS; row++) {
            const side = doubleArea(from, to, [0.5, row + 0.5]);
            whole[row] &= bitsAhead(side - spread + SLACK, from[1] - to[1]);
            touched[row] &= bitsAhead(side + spread - SLACK, from[1] - to[1]);
        }
    });
    return { whole, touched };
}

function pieceOf(chart, texel) {
    const u = texel & 15;
    const v = texel >> 4;
    const corners = clipToChart(chart, [
        [u, v],
        [u + 1, v],
        [u + 1, v + 1],
        [u, v + 1],
    ]);
    const piece = { chart, area: 0, u: 0, v: 0 };
    for (let at = 2; at < corners.length; at++) {
        const area = doubleArea(corners[0], corners[at - 1], corners[at]) / 2;
        piece.area += area;
        piece.u += (area * (corners[0][0] + corners[at - 1][0] + corners[at][0])) / 3;
        piece.v += (area * (corners[0][1] + corners[at - 1][1] + corners[at][1])) / 3;
    }
    return piece;
}

/** The centre of a texel's pieces, and the chart that it lies on. */
function centreOf(pieces) {
    const sum = { area: 0, u: 0, v: 0 };
    for (let at = 0; at < pieces.length; at++) {
        sum.area += pieces[at].area;
        sum.u += pieces[at].u;
        sum.v += pieces[at].v;
    }
    const u = sum.u / sum.area;
    const v = sum.v / sum.area;
    const holder = pieces.find(({ chart }) => shareInside(chart, u, v) === 1);
    return holder ? { chart: holder.chart, u, v } : centreOf(pieces.slice(1));
}

/**
 * Works out which texels show on a face's charts, and gives them as rows. Each chart gets the
 * texels that it `touched`, and those whose visible part has its centre there: `centred` rows for
 * whole texels, and an `offCentre` list of `{ texel, u, v }` for the ones that an edge cuts.
 */
export function coverCharts(charts) {
    let cut = noRows();
    const reached = charts.map((chart) => {
        const { whole, touched } = rowsOn(chart);
        Object.assign(chart, { centred: whole, touched: [...whole], offCentre: [] });
        cut = cut.map((bits, row) => bits | (touched[row] & ~whole[row]));
        return touched;
    });
    forEachTexel(cut, (texel) => {
        const pieces = [];
        for (let at = 0; at < charts.length; at++) {
            const piece = hasTexel(reached[at], texel) ? pieceOf(charts[at], texel) : null;
            if (piece === null || piece.area <= SLACK) continue;
            pieces.push(piece);
            addTexel(piece.chart.touched, texel);
        }
        if (pieces.length === 0) return;
        const { chart, u, v } = centreOf(pieces);
        chart.offCentre.push({ texel, u, v });
    });
    return charts.reduce((rows, chart) => joinRows(rows, chart.touched), noRows());
}

/** Calls `visit(texel, chart, u, v)` with the centre of each visible texel of a face's geometry. */
export function forEachCentre({ charts }, visit) {
    for (const chart of charts) {
        forEachTexel(chart.centred, (at) => visit(at, chart, (at & 15) + 0.5, (at >> 4) + 0.5));
        for (const { texel, u, v } of chart.offCentre) visit(texel, chart, u, v);
    }
}
