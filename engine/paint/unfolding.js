import { STEPS } from '../project/lattice.js';
import { anchorOf, isPaintable, surfacePointOfAnchor } from './anchor.js';
import { QUARTER_TURNS, quartersOf } from './surface/halfEdge.js';
import { layOut } from './surface/layout.js';
import { march } from './surface/march.js';
import { surfacePointInside } from './surface/surfacePoint.js';
import { blockColourOf, createSurface, tileOf } from './surface/surface.js';

const MIDDLE = [STEPS / 2, STEPS / 2];
const GLASS_ALPHA = 150;
const ARROWS = ['right', 'up', 'left', 'down'];

/** Blanks the scraps that tearing leaves with no cells joining them to the middle face. */
function dropScraps({ width: size, windows }, face) {
    const joined = new Uint8Array(windows.length);
    const queue = [];
    function join(cell) {
        if (joined[cell] !== 0 || windows[cell] === null) return;
        joined[cell] = 1;
        queue.push(cell);
    }
    for (let cell = 0; cell < windows.length; cell++)
        if (windows[cell]?.faceChart.face === face) join(cell);
    for (let next = 0; next < queue.length; next++) {
        const cell = queue[next];
        if (cell % size > 0) join(cell - 1);
        if (cell % size < size - 1) join(cell + 1);
        if (cell >= size) join(cell - size);
        if (cell < windows.length - size) join(cell + size);
    }
    for (let cell = 0; cell < windows.length; cell++) if (joined[cell] === 0) windows[cell] = null;
}

function bordersOf({ width: size, windows }) {
    const faceAt = (x, y) =>
        x < 0 || y < 0 || x >= size || y >= size
            ? null
            : (windows[x + y * size]?.faceChart.face ?? null);
    const borders = [];
    for (let line = 0; line <= size; line++) {
        for (let at = 0, acrossFrom = -1, downFrom = -1; at <= size; at++) {
            const across = faceAt(at, line - 1) !== faceAt(at, line);
            const down = faceAt(line - 1, at) !== faceAt(line, at);
            if (!across && acrossFrom >= 0) borders.push(acrossFrom, line, at, line);
            if (!down && downFrom >= 0) borders.push(line, downFrom, line, at);
            acrossFrom = !across ? -1 : acrossFrom < 0 ? at : acrossFrom;
            downFrom = !down ? -1 : downFrom < 0 ? at : downFrom;
        }
    }
    return borders;
}

function readPixels({ entries }, { windows, texels }) {
    const pixels = new Uint8Array(windows.length * 4);
    let face = null;
    let tile, block;
    for (let cell = 0; cell < windows.length; cell++) {
        if (windows[cell] === null) continue;
        if (windows[cell].faceChart.face !== face) {
            face = windows[cell].faceChart.face;
            tile = tileOf(face);
            block = blockColourOf(face);
        }
        const entry = entries[(tile !== null && tile[texels[cell]]) || block];
        if (entry === null) continue;
        pixels[cell * 4] = entry.rgb >> 16;
        pixels[cell * 4 + 1] = entry.rgb >> 8;
        pixels[cell * 4 + 2] = entry.rgb;
        pixels[cell * 4 + 3] = entry.material === 'glass' ? GLASS_ALPHA : 255;
    }
    return pixels;
}

function anchorBeside(surfacePoint, turn, arrow) {
    const { face } = surfacePoint.faceChart;
    const quarter = ARROWS.indexOf(arrow);
    const [du, dv] = QUARTER_TURNS[(turn + quarter) & 3];
    for (const segment of march(surfacePointInside(face, surfacePoint.u, surfacePoint.v), du, dv)) {
        const span = Math.abs(segment.toU - segment.u) + Math.abs(segment.toV - segment.v);
        if (segment.faceChart.face === face || span < 0.01) continue;
        const heading = quartersOf(segment.du, segment.dv);
        return anchorOf(segment, (heading - quarter) & 3);
    }
}

/**
 * The flat canvas: an anchor's face, upright in the middle of a `size` by `size` grid, with its
 * neighbours unfolded round it. Gives null if that face is gone or hidden. It follows paint by
 * itself, but must be made again after blocks, pushes or cuts change.
 *
 *   pixels()        fresh RGBA bytes from the top left, straight alpha; blank cells are clear
 *   borders         the faces' borders, as a flat list of x1, y1, x2, y2 in cells
 *   beside(arrow)   the anchor of the next face 'left', 'right', 'up' or 'down', the same way up
 */
export function unfold(project, anchor, size = 3 * STEPS) {
    if (!isPaintable(project, anchor)) return null;
    const surfacePoint = surfacePointOfAnchor(
        createSurface(project, anchor.objectId),
        anchor,
        MIDDLE,
    );
    if (surfacePoint === null) return null;
    const layout = layOut(surfacePoint, anchor.turn, size, size);
    dropScraps(layout, surfacePoint.faceChart.face);
    return {
        project,
        anchor,
        size,
        layout,
        borders: bordersOf(layout),
        pixels: () => readPixels(project.palette, layout),
        beside: (arrow) => anchorBeside(surfacePoint, anchor.turn, arrow),
    };
}
