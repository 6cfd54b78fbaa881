import { overItems, runToEnd } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { clamp, cross, dot, length, normalise, subtract } from '../../vector.js';
import { halfEdgesOf } from './edgeMap.js';
import { affineOf, flatPoint, flattening, PATCHES_A_TURN } from './flatten.js';
import { QUARTER_TURNS } from './halfEdge.js';
import { layingOut } from './layout.js';
import { forEachTexel, noRows } from './rows.js';
import { positionOf } from './surfacePoint.js';

// On a smoothed surface hardly any two texel grids fit, and a picture that is laid a cell to a texel
// falls into shards. There it is a decal: each texel takes the cell that lies over it.

const GENTLE_BEND = (30 * Math.PI) / 180;
// A roof and its gables have fewer.
const FACETS_OF_A_CURVE = 4;
const HEADING_REACH = 1.5 * STEPS;
// Cells count as reached in squares of 2 to this power, which are wider than any texel.
const SQUARE_BITS = 2;

const tiltOf = ({ chart }) => chart.normal.map((at) => Math.round(at * 100)).join();

/** Whether some faces have several facets, differently tilted, that run gently into grids that do not fit. */
export function isCurved(faces) {
    const tilts = new Set();
    const isGentleMisfit = ({ bend, byTexel }) => !byTexel.fits && Math.abs(bend) < GENTLE_BEND;
    for (const { geometry, faceCharts } of faces) {
        if (geometry.plain) continue;
        for (const faceChart of faceCharts) {
            halfEdgesOf(faceChart).forEach((halfEdge, at) => {
                if (!isGentleMisfit(halfEdge)) return;
                tilts.add(tiltOf(faceChart)).add(tiltOf(faceChart.neighbours[at]));
            });
            if (tilts.size >= FACETS_OF_A_CURVE) return true;
        }
    }
    return false;
}

/** The turn of an Area's first chart that stands it upright on screen, over the bumps round it. */
function headingAt({ surfacePoint, screenRight, turns = 0 }) {
    const isNear = ({ corners }) =>
        corners.every(({ vertex }) => Math.hypot(vertex.x, vertex.y) < HEADING_REACH);
    let [x, y] = [0, 0];
    const patches = runToEnd(flattening(surfacePoint, [1, 0], isNear));
    for (const { faceChart: near, cos, sin } of patches.values()) {
        const up = cross(near.chart.normal, screenRight);
        const across = normalise(near.chart.alongU);
        const [byX, byY] = [dot(up, across), dot(up, cross(near.chart.normal, across))];
        x += cos * byX - sin * byY;
        y += sin * byX + cos * byY;
    }
    const [toX, toY] = QUARTER_TURNS[(1 - turns) & 3];
    const angle = Math.atan2(toY, toX) - Math.atan2(y, x);
    return [Math.cos(angle), Math.sin(angle)];
}

/** A job: how far right of and above an Area's surface point another lies, or null if out of reach. */
export function* decalOffset(area, end) {
    const pointOf = ({ faceChart, u, v }) => positionOf(faceChart, u, v);
    const ends = [pointOf(area.surfacePoint), pointOf(end)];
    const longest = 1.5 * length(subtract(...ends)) + 2 * STEPS;
    function isBetween({ faceChart, corners: [{ u, v }] }) {
        const point = positionOf(faceChart, u, v);
        return length(subtract(point, ends[0])) + length(subtract(point, ends[1])) < longest;
    }
    const patches = yield* flattening(area.surfacePoint, headingAt(area), isBetween);
    const patch = patches.get(end.faceChart);
    return patch === undefined ? null : flatPoint(patch, end.u, end.v);
}

/** Adds a null window for each cell of the squares that no texel of a decal has reached. */
function addUnreached({ width, height, windows, texels, cells }, reached) {
    const side = 1 << SQUARE_BITS;
    for (let row = 0; row < height; row++) {
        for (let left = 0; left < width; left += side) {
            if (reached[(left >> SQUARE_BITS) + (row >> SQUARE_BITS) * width] === 1) continue;
            for (let column = left; column < left + side && column < width; column++) {
                windows.push(null);
                texels.push(0);
                cells.push(column + row * width);
            }
        }
    }
}

function* layDecal(area, cellSize) {
    const { surfacePoint, width, height, origin } = area;
    const [windows, texels, cells, region] = [[], [], [], new Map()];
    const reached = new Uint8Array(width * ((height >> SQUARE_BITS) + 1));
    const columnAt = (x) => origin[0] + 0.5 + x / cellSize;
    const rowAt = (y) => origin[1] + 0.5 - y / cellSize;
    const isWithin = (column, row, margin) =>
        column >= -margin && column < width + margin && row >= -margin && row < height + margin;
    const isWanted = ({ corners }) =>
        corners.some(({ vertex }) => isWithin(columnAt(vertex.x), rowAt(vertex.y), STEPS));

    function addTexelsOf(patch) {
        const { face, chart } = patch.faceChart;
        const { x, xPerU, xPerV, y, yPerU, yPerV } = affineOf(patch);
        const [firstColumn, firstRow] = [columnAt(x), rowAt(y)];
        let rows = null;
        function add(texel, u = (texel & 15) + 0.5, v = (texel >> 4) + 0.5) {
            const column = firstColumn + (xPerU * u + xPerV * v) / cellSize;
            const row = firstRow - (yPerU * u + yPerV * v) / cellSize;
            if (column >= 0 && column < width && row >= 0 && row < height) {
                reached[(column >> SQUARE_BITS) + (row >> SQUARE_BITS) * width] = 1;
                windows.push(patch);
                texels.push(texel);
                cells.push((column | 0) + (row | 0) * width);
                (rows ??= remembered(region, face, noRows))[texel >> 4] |= 1 << (texel & 15);
            } else if (isWithin(column, row, 1 << SQUARE_BITS)) {
                // The last square of a row may be too thin to hold a texel's centre.
                const [across, down] = [clamp(column, 0, width - 1), clamp(row, 0, height - 1)];
                reached[(across >> SQUARE_BITS) + (down >> SQUARE_BITS) * width] = 1;
            }
        }
        forEachTexel(chart.centred, add);
        for (const { texel, u, v } of chart.offCentre) add(texel, u, v);
    }

    const patches = yield* flattening(surfacePoint, headingAt(area), isWanted);
    yield* overItems([...patches.values()], addTexelsOf, PATCHES_A_TURN);
    const decal = { width, height, windows, texels, cells, region };
    addUnreached(decal, reached);
    return decal;
}

/**
 * A job that lays an Area on the surface, as layOut does. On a curve it gives a decal, whose cells
 * are `cellSize` sixteenths long: `windows` and `texels` then list the texels under it, and `cells` the
 * cell over each, with a null window for each cell that found no surface.
 */
export function* layingOn(area, cellSize = 1) {
    const layout = yield* layingOut(area);
    return isCurved(layout.region.keys()) ? yield* layDecal(area, cellSize) : layout;
}

/** A picture's `values`, one a cell, in the order of the texels of what layingOn gave. */
export const valuesOver = ({ cells }, values) => cells?.map((cell) => values[cell]) ?? values;

/** A job for the other way, on a decal. A cell that lies between texels takes a neighbour's value. */
export function* valuesByCell({ width, height, windows, cells }, values) {
    const known = new Int32Array(width * height).fill(-1);
    cells.forEach((cell, at) => (known[cell] = windows[at] === null ? 0 : values[at]));
    for (let round = 0; round < 1 << SQUARE_BITS; round++) {
        yield 0;
        const before = known.slice();
        for (let cell = 0; cell < known.length; cell++) {
            if (before[cell] >= 0) continue;
            const column = cell % width;
            const beside = [column > 0 ? cell - 1 : -1, column < width - 1 ? cell + 1 : -1];
            const from = [...beside, cell - width, cell + width].find((at) => before[at] >= 0);
            if (from !== undefined) known[cell] = before[from];
        }
    }
    return new Uint16Array(known.map((value) => Math.max(0, value)));
}
