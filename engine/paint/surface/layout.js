import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { QUARTER_TURNS } from './halfEdge.js';
import { bitsBetween, noRows } from './rows.js';
import { bitsInWindow, propagateWindows } from './windowPropagation.js';

// A window that reaches a face from this much further than another has wound round the model, and
// is the shortest path to nothing. It is twice a face's diagonal.
const PAST_CUT_LOCUS = 46;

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
 * Lays an Area of the surface (drag.js) out flat, a texel to a cell, turned by `turn` quarters.
 * With no `origin` it is centred on its surface point. Each texel appears once, at its shortest
 * straight path. Cells run from the top left; `windows` holds the Window for each, or null if it is
 * blank, and `texels` its texel. `region` is all of those, as a Map from face to rows.
 */
export function layOut({ surfacePoint: { faceChart, u, v }, turn, width, height, origin }) {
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
        for (let row = 0; row < STEPS; row++) {
            if (((vs >> row) & 1) === 0) continue;
            const first = (firstColumn + perV * row + (firstRow - perU * row) * width) | 0;
            let bits = touched[row] & us & bitsInWindow(window, 0.5 - x, row + 0.5 - y, 1);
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
    propagateWindows(faceChart, u, v, cos, sin, 'byTexel', reach + 2, assignCells);
    const layout = { width, height, windows, texels, region };
    if (contested.size > 0) keepNearest(layout, contested, startColumn, startRow);
    return layout;
}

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
        if (windows[cell] === null) {
            blanks++;
            continue;
        }
        if (windows[cell] !== window) rows = rowsOn((window = windows[cell]).faceChart.face);
        rows[texels[cell] >> 4] |= 1 << (texels[cell] & 15);
    }
    return blanks;
}
