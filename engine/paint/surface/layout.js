import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { QUARTER_TURNS } from './halfEdge.js';
import { bitsBetween } from './rows.js';
import { bitsInWindow, propagateWindows } from './windowPropagation.js';

/** Blanks every cell but the nearest of those that show one texel; the first of equals stays. */
function keepNearest({ width, windows, texels }, startColumn, startRow) {
    const distanceTo = (cell) =>
        ((cell % width) + 0.5 - startColumn) ** 2 +
        (Math.floor(cell / width) + 0.5 - startRow) ** 2;
    const cellsByFace = new Map();
    let face = null;
    let cells = null;
    for (let cell = 0; cell < windows.length; cell++) {
        if (windows[cell] === null) continue;
        if (windows[cell].faceChart.face !== face) {
            face = windows[cell].faceChart.face;
            cells = cellsByFace.get(face);
            if (cells === undefined) cellsByFace.set(face, (cells = new Int32Array(TILE_TEXELS)));
        }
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
 * Lays the surface round a surface point out flat, a texel to a cell, in a grid centred on that
 * surface point and turned by `turn` quarters. Each texel appears once, at its shortest straight
 * path. Cells run from the top left; `windows` holds the window for each, or null if blank, and
 * `texels` its texel.
 */
export function layOut({ faceChart, u, v }, turn, width, height) {
    const [cos, sin] = QUARTER_TURNS[turn & 3];
    // Cell borders must fall on texel borders.
    const [right, up] = [cos * u + sin * v, cos * v - sin * u];
    const startColumn = right - Math.round(right - width / 2);
    const startRow = Math.round(up + height / 2) - up;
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
        const us = perU !== 0 ? columns(0) : rows(0);
        const vs = perU !== 0 ? rows(0) : columns(0);
        const cellsPerU = (perU + perV * width) | 0;
        const { touched } = window.faceChart.chart;
        for (let row = 0; row < STEPS; row++) {
            if (((vs >> row) & 1) === 0) continue;
            const first = (firstColumn + perV * row + (firstRow - perU * row) * width) | 0;
            let bits = touched[row] & us & bitsInWindow(window, 0.5 - x, row + 0.5 - y, 1);
            for (let at = 0, cell = first; bits !== 0; at++, bits >>= 1, cell += cellsPerU) {
                if ((bits & 1) === 0 || windows[cell] !== null) continue;
                windows[cell] = window;
                texels[cell] = (row << 4) | at;
            }
        }
        return true;
    }

    propagateWindows(
        faceChart,
        u,
        v,
        cos,
        sin,
        'byTexel',
        Math.hypot(width, height) / 2 + 2,
        assignCells,
    );
    const layout = { width, height, windows, texels };
    keepNearest(layout, startColumn, startRow);
    return layout;
}
