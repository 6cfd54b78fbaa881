import { atOnce } from '../../jobs.js';
import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { QUARTER_TURNS, quartersOf } from './halfEdge.js';
import { bitsBetween, isWhole, noRows } from './rows.js';
import { bitsInWindow, isInWindow, propagatingWindows } from './windowPropagation.js';

// A window that reaches a face from this much further than another has wound round the model, and
// is the shortest path to nothing. It is twice a face's diagonal.
const PAST_CUT_LOCUS = 46;

const TILE_CORNERS = [0, STEPS].flatMap((u) => [0, STEPS].map((v) => [u, v]));

/** By quarter turns, the texels of a whole tile as sixteen rows of cells from the top. */
const TURNED_ROWS = QUARTER_TURNS.map(([cos, sin]) =>
    Array.from({ length: STEPS }, (_, row) =>
        Uint8Array.from({ length: STEPS }, (_, column) => {
            const [right, up] = [column - 7.5, 7.5 - row];
            return 7.5 + cos * right - sin * up + STEPS * (7.5 + sin * right + cos * up);
        }),
    ),
);

/** Blanks every cell but the nearest of those that show one texel; the first of equals stays. */
function keepNearest({ width, windows, texels }, contested, startColumn, startRow) {
    const distanceTo = (cell) =>
        ((cell % width) + 0.5 - startColumn) ** 2 +
        (Math.floor(cell / width) + 0.5 - startRow) ** 2;
    let face = null;
    let cells = null;
    for (let cell = 0; cell < windows.length; cell++) {
        if (windows[cell] === null) continue;
        if (windows[cell].faceChart.face !== face) {
            face = windows[cell].faceChart.face;
            cells = contested.get(face) ?? null;
        }
        if (cells === null) continue;
        const rival = cells[texels[cell]] - 1;
        if (rival >= 0 && distanceTo(rival) <= distanceTo(cell) + 1e-9) {
            windows[cell] = null;
        } else {
            if (rival >= 0) windows[rival] = null;
            cells[texels[cell]] = cell + 1;
        }
    }
}

/**
 * A job that lays an Area (drag.js) out flat, a texel to a cell, turned by `turn` quarters.
 * With no `origin` it is centred on its surface point. Each texel appears once, at its shortest
 * straight path. Cells run from the top left; `windows` holds the Window for each, or null if it is
 * blank, and `texels` its texel. `region` is all of those, as a Map from face to rows.
 */
export function* layingOut({ surfacePoint: { faceChart, u, v }, turn, width, height, origin }) {
    const [cos, sin] = QUARTER_TURNS[turn & 3];
    // Cell borders must fall on texel borders.
    const [right, up] = [cos * u + sin * v, cos * v - sin * u];
    const startColumn =
        right - (origin ? Math.floor(right) - origin[0] : Math.round(right - width / 2));
    const startRow = (origin ? Math.ceil(up) + origin[1] : Math.round(up + height / 2)) - up;
    const region = new Map();
    const nearestByFace = new Map();
    // The faces that are reached more than once, each with the cell that shows each texel, plus
    // one.
    const contested = new Map();
    const windows = new Array(width * height).fill(null);
    const texels = new Uint8Array(width * height);

    // While every tile lies on one grid of 16 cells, a tile on a new square of it overlaps none.
    const squares = new Set();
    let phase = null;
    let isOnGrid = true;

    function isClear(left, top) {
        isOnGrid &&=
            (phase ??= (left & 15) | ((top & 15) << 4)) === ((left & 15) | ((top & 15) << 4));
        return isOnGrid && squares.size < squares.add(left + top * 2 ** 15).size;
    }

    function assignTile(window, left, top) {
        const turned = TURNED_ROWS[quartersOf(window.cos, window.sin)];
        for (let row = 0, cell = left + top * width; row < STEPS; row++, cell += width) {
            windows.fill(window, cell, cell + STEPS);
            texels.set(turned[row], cell);
        }
    }

    function assignCells(window) {
        const { x, y, cos: perU, sin: perV } = window;
        const firstColumn = Math.floor(startColumn + perU * (0.5 - x) + perV * (0.5 - y));
        const firstRow = Math.floor(startRow + perV * (0.5 - x) - perU * (0.5 - y));
        const within = (first, step, count, margin) =>
            step > 0
                ? bitsBetween(-first - margin, count - 1 - first + margin)
                : bitsBetween(first - count + 1 - margin, first + margin);
        const columns = (margin) => within(firstColumn, perU + perV, width, margin);
        const rows = (margin) => within(firstRow, perV - perU, height, margin);
        if (columns(1) === 0 || rows(1) === 0) return false;
        const { face } = window.faceChart;
        const distance = Math.hypot(x - STEPS / 2, y - STEPS / 2);
        const nearest = nearestByFace.get(face) ?? Infinity;
        if (distance > nearest + PAST_CUT_LOCUS) return false;
        nearestByFace.set(face, Math.min(nearest, distance));
        if (nearest < Infinity && !contested.has(face))
            contested.set(face, new Int32Array(TILE_TEXELS));
        const us = perU !== 0 ? columns(0) : rows(0);
        const vs = perU !== 0 ? rows(0) : columns(0);
        const cellsPerU = (perU + perV * width) | 0;
        const shown = remembered(region, face, noRows);
        const { touched } = window.faceChart.chart;
        const isOpen = TILE_CORNERS.every(([u, v]) => isInWindow(window, u - x, v - y));
        const seen = touched.map((bits, row) => {
            if (((vs >> row) & 1) === 0) return 0;
            return bits & us & (isOpen ? bits : bitsInWindow(window, 0.5 - x, row + 0.5 - y, 1));
        });
        const left = (firstColumn + Math.min(0, 15 * (perU + perV))) | 0;
        const top = (firstRow + Math.min(0, 15 * (perV - perU))) | 0;
        if (isClear(left, top) && isWhole(seen)) {
            assignTile(window, left, top);
            region.set(face, seen);
            return true;
        }
        for (let row = 0; row < STEPS; row++) {
            const first = (firstColumn + perV * row + (firstRow - perU * row) * width) | 0;
            let bits = seen[row];
            let assigned = bits;
            for (let at = 0, cell = first; bits !== 0; at++, bits >>= 1, cell += cellsPerU) {
                if ((bits & 1) === 0) continue;
                if (windows[cell] === null) {
                    windows[cell] = window;
                    texels[cell] = (row << 4) | at;
                } else {
                    assigned ^= 1 << at;
                }
            }
            shown[row] |= assigned;
        }
        return true;
    }

    const reach = Math.hypot(
        Math.max(startColumn, width - startColumn),
        Math.max(startRow, height - startRow),
    );
    yield* propagatingWindows(faceChart, u, v, cos, sin, 'byTexel', reach + 2, assignCells);
    const layout = { width, height, windows, texels, region };
    if (contested.size > 0) keepNearest(layout, contested, startColumn, startRow);
    return layout;
}

export const layOut = atOnce(layingOut);

/**
 * Adds the texels under the cells whose `bits` are not 0 to `rowsOn(face)`. Gives how many were
 * blank.
 */
export function coverCells({ windows, texels }, bits, rowsOn) {
    let blanks = 0;
    let window = null;
    let rows = null;
    for (let cell = 0, end = windows.length; cell < end; cell++) {
        if (bits[cell] === 0) continue;
        if (windows[cell] !== window) {
            window = windows[cell];
            rows = window && rowsOn(window.faceChart.face);
        }
        const texel = texels[cell];
        if (rows === null) blanks++;
        else rows[texel >> 4] |= 1 << (texel & 15);
    }
    return blanks;
}
