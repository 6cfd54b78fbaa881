import { mixColours } from '../project/colour.js';
import { STEPS } from '../project/lattice.js';
import { remembered } from '../remembered.js';
import { anchorOf, isPaintable, surfacePointOfAnchor } from './anchor.js';
import { QUARTER_TURNS, quartersOf } from './surface/halfEdge.js';
import { layOut } from './surface/layout.js';
import { march } from './surface/march.js';
import { hasTexel } from './surface/rows.js';
import { surfacePointInside } from './surface/surfacePoint.js';
import { blockColourOf, createSurface, tileOf } from './surface/surface.js';

const MIDDLE = [STEPS / 2, STEPS / 2];
const GLASS_ALPHA = 150;
// Across a band of sheen: the colour that each texel leans to, and how far.
const SHEEN = [
    0.1, 0.24, 0.32, 0.24, 0.1, 0, -0.05, -0.1, -0.14, -0.16, -0.16, -0.16, -0.14, -0.1, -0.05, 0,
].map((light) => [light > 0 ? 0xffffff : 0, Math.abs(light)]);
const SPARK = 0xfff6b0;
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

/**
 * The lines between cells for which `labelOf(window, texel)` differs. Blank cells count as null.
 */
function bordersOf({ width: size, windows, texels }, labelOf) {
    const labels = windows.map((window, cell) => window && labelOf(window, texels[cell]));
    const labelAt = (x, y) =>
        x < 0 || y < 0 || x >= size || y >= size ? null : labels[x + y * size];
    const borders = [];
    for (let line = 0; line <= size; line++) {
        for (let at = 0, acrossFrom = -1, downFrom = -1; at <= size; at++) {
            const across = labelAt(at, line - 1) !== labelAt(at, line);
            const down = labelAt(line - 1, at) !== labelAt(line, at);
            if (!across && acrossFrom >= 0) borders.push(acrossFrom, line, at, line);
            if (!down && downFrom >= 0) borders.push(line, downFrom, line, at);
            acrossFrom = !across ? -1 : acrossFrom < 0 ? at : acrossFrom;
            downFrom = !down ? -1 : downFrom < 0 ? at : downFrom;
        }
    }
    return borders;
}

const faceName = ({ surface, x, y, z, direction }) =>
    `${surface.objectId} ${x} ${y} ${z} ${direction}`;

/** A region may come from another reading of the surface, so its faces are matched by name. */
function regionBorders(layout, region) {
    const byName = new Map([...region].map(([face, rows]) => [faceName(face), rows]));
    const known = new Map();
    return bordersOf(layout, ({ faceChart: { face } }, texel) => {
        const rows = remembered(known, face, () => byName.get(faceName(face)) ?? null);
        return (rows !== null && hasTexel(rows, texel)) || null;
    });
}

/**
 * Matte paint shows true. Metal has a slanting sheen, and emissive paint is lifted, with sparks.
 */
function lookOf({ rgb, material }, column, row) {
    if (material === 'metal') return mixColours(rgb, ...SHEEN[(column + row) % SHEEN.length]);
    if (material !== 'emissive') return rgb;
    const isSpark = row % 2 === 0 && (column + row) % 4 === 0;
    return isSpark ? mixColours(rgb, SPARK, 0.6) : mixColours(rgb, 0xffffff, 0.22);
}

function readPixels({ entries }, { width, windows, texels }) {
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
        const rgb =
            entry.material === 'matte'
                ? entry.rgb
                : lookOf(entry, cell % width, Math.floor(cell / width));
        pixels[cell * 4] = rgb >> 16;
        pixels[cell * 4 + 1] = rgb >> 8;
        pixels[cell * 4 + 2] = rgb;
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
 *   outlineOf(region)   the same for the edge of a marked region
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
    const layout = layOut({ surfacePoint, turn: anchor.turn, width: size, height: size });
    dropScraps(layout, surfacePoint.faceChart.face);
    return {
        project,
        anchor,
        size,
        layout,
        middle: surfacePoint.faceChart,
        borders: bordersOf(layout, ({ faceChart }) => faceChart.face),
        outlineOf: (region) => regionBorders(layout, region),
        pixels: () => readPixels(project.palette, layout),
        beside: (arrow) => anchorBeside(surfacePoint, anchor.turn, arrow),
    };
}
