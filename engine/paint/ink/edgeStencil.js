import { STEPS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { add, dot, subtract } from '../../vector.js';
import { chartPoint } from '../surface/chart.js';
import { halfEdgesOf, shiftBetween } from '../surface/edgeMap.js';
import { addTexel, noRows } from '../surface/rows.js';
import { forEachCentre } from '../surface/texelCover.js';

// A crease is an edge where the surface bends by more than this, so that a curve made of gentle
// slopes has none.
const CREASE_ANGLE = (24 * Math.PI) / 180;

export const WIDEST_EDGE = STEPS / 2;

const NO_ROWS = noRows();

function boxAround({ points }, margin) {
    const along = (axis) => points.map((point) => point[axis]);
    return {
        min: [0, 1, 2].map((axis) => Math.min(...along(axis)) - margin),
        max: [0, 1, 2].map((axis) => Math.max(...along(axis)) + margin),
    };
}

function meetsBox({ start, end }, shift, { min, max }) {
    for (let axis = 0; axis < 3; axis++) {
        const from = start[axis] + shift[axis];
        const to = end[axis] + shift[axis];
        if ((from < min[axis] && to < min[axis]) || (from > max[axis] && to > max[axis]))
            return false;
    }
    return true;
}

/**
 * The creases that bend by `sign` and reach into a box, as pairs of ends in the face's cell. The
 * search crosses no crease, so an edge never shows through a wall or on the floor at its foot.
 */
function creasesNear(face, box, sign) {
    const creases = [];
    const reached = [...face.faceCharts];
    for (let next = 0; next < reached.length; next++) {
        const faceChart = reached[next];
        const halfEdges = halfEdgesOf(faceChart);
        const shift = shiftBetween(faceChart.face, face);
        for (let at = 0; at < halfEdges.length; at++) {
            const halfEdge = halfEdges[at];
            if (!meetsBox(halfEdge, shift, box)) continue;
            if (halfEdge.bend * sign > CREASE_ANGLE) {
                creases.push([add(halfEdge.start, shift), add(halfEdge.end, shift)]);
            } else if (halfEdge.bend * sign >= -CREASE_ANGLE) {
                if (!reached.includes(faceChart.neighbours[at]))
                    reached.push(faceChart.neighbours[at]);
            }
        }
    }
    return creases;
}

function rowsWithin(geometry, creases, width) {
    const rows = noRows();
    const runs = creases.map(([start, end]) => subtract(end, start));
    forEachCentre(geometry, (texel, chart, u, v) => {
        const point = chartPoint(chart, u, v);
        for (let at = 0; at < creases.length; at++) {
            const offset = subtract(point, creases[at][0]);
            const ahead = dot(offset, runs[at]);
            const span = dot(runs[at], runs[at]);
            const share = ahead <= 0 ? 0 : ahead >= span ? 1 : ahead / span;
            const gapSquared = dot(offset, offset) - share * (2 * ahead - share * span);
            if (gapSquared <= width * width + 1e-9) return addTexel(rows, texel);
        }
    });
    return rows;
}

/** Gives the function from a face to its texels within `width` of an outer edge or inner corner. */
export function edgeStencil({ side, width }) {
    const byGeometry = new Map();
    return (face) => {
        const { geometry } = face;
        const { box, known } = remembered(byGeometry, geometry, () => ({
            box: boxAround(geometry, width),
            known: new Map(),
        }));
        const creases = creasesNear(face, box, side === 'outer' ? 1 : -1);
        if (creases.length === 0) return NO_ROWS;
        return remembered(known, creases.join(), () => rowsWithin(geometry, creases, width));
    };
}
