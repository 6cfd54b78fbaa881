import { FACE_CORNERS } from '../../project/lattice.js';
import { faceShapeOfOffsets } from '../../geometry/faceShape.js';
import { length, subtract } from '../../vector.js';
import { createChart, chartPoint, doubleArea } from './chart.js';
import { coverCharts } from './texelCover.js';

/**
 * All that paint needs to know of a face's shape, shared by the faces that have the same pushes.
 *
 * @typedef {object} FaceGeometry
 * @property {boolean} plain - No corner is pushed.
 * @property {number[][]} points - Its four corners, in sixteenths from the cell's low corner.
 * @property {import('./chart.js').Chart[]} charts - Two if it is folded, none if it is collapsed.
 * @property {{ corners: number[], chart: number }[]} polygons - Anticlockwise indexes into
 *   `points`, and an index into `charts` that is -1 where the polygon has no area.
 * @property {number[]} visible - Row masks of the texels that show.
 */

const QUAD = [0, 1, 2, 3];
const REMEMBERED_GEOMETRIES = 4096;

const spareCorner = (corners) => QUAD.find((corner) => !corners.includes(corner));

function chartsOf({ points, uvs, triangles }) {
    const chartOf = ({ corners }, outline) =>
        createChart(
            corners.map((corner) => points[corner]),
            corners.map((corner) => uvs[corner]),
            outline,
        );
    const charts = triangles.map((triangle) => chartOf(triangle));
    if (charts.length < 2) return charts;
    const spare = spareCorner(triangles[0].corners);
    const even = length(subtract(chartPoint(charts[0], ...uvs[spare]), points[spare])) < 1e-9;
    const convex = QUAD.every(
        (at) => doubleArea(uvs[at], uvs[(at + 1) & 3], uvs[(at + 2) & 3]) >= 0,
    );
    return even && convex ? [chartOf(triangles[0], uvs)] : charts;
}

function polygonsOf(triangles, charts) {
    if (charts.length === 0) return [{ corners: QUAD, chart: -1 }];
    if (charts.length < triangles.length) return [{ corners: QUAD, chart: 0 }];
    const polygons = triangles.map(({ corners }, chart) => ({ corners, chart }));
    if (polygons.length === 2) return polygons;
    const spare = spareCorner(polygons[0].corners);
    return [polygons[0], { corners: [(spare + 3) & 3, spare, (spare + 1) & 3], chart: -1 }];
}

function createGeometry(direction, offsets) {
    const shape = faceShapeOfOffsets(direction, offsets);
    const charts = chartsOf(shape);
    return {
        plain: offsets.every((offset) => offset === 0),
        points: shape.points,
        charts,
        polygons: polygonsOf(shape.triangles, charts),
        visible: coverCharts(charts),
    };
}

export const PLAIN_GEOMETRIES = FACE_CORNERS.map((_, direction) =>
    createGeometry(direction, [0, 0, 0, 0]),
);
const pushedGeometries = new Map();

/** The geometry of a face whose four corners have these packed offsets. */
export function geometryOf(direction, a, b, c, d) {
    if ((a | b | c | d) === 0) return PLAIN_GEOMETRIES[direction];
    const key = `${direction} ${a} ${b} ${c} ${d}`;
    if (!pushedGeometries.has(key)) {
        if (pushedGeometries.size >= REMEMBERED_GEOMETRIES) pushedGeometries.clear();
        pushedGeometries.set(key, createGeometry(direction, [a, b, c, d]));
    }
    return pushedGeometries.get(key);
}
