import { STEPS } from '../../project/lattice.js';
import { anchorOf, isPaintable, surfacePointOfAnchor } from '../anchor.js';
import { QUARTER_TURNS, quartersOf } from '../surface/halfEdge.js';
import { layOut } from '../surface/layout.js';
import { march } from '../surface/march.js';
import { hasTexel } from '../surface/rows.js';
import { createSurface } from '../surface/surface.js';
import { surfacePointInside } from '../surface/surfacePoint.js';
import { bordersOf, joinedCells } from './labels.js';
import { createPixelReader } from './pixels.js';

const HALF = STEPS / 2;
const MIDDLE = [HALF, HALF];
const ARROWS = ['right', 'up', 'left', 'down'];
const THREE_FACES = { width: 3 * STEPS, height: 3 * STEPS, x: 3 * HALF, y: 3 * HALF };

/** Labels each cell of a layout by its face, and gives that grid with each face's cells. */
function labelFaces({ width, height, windows }) {
    const labels = new Int32Array(windows.length);
    const labelled = new Map();
    let [window, face] = [null, null];
    for (let cell = 0, count = windows.length; cell < count; cell++) {
        if (windows[cell] === null) continue;
        if (windows[cell] !== window) {
            window = windows[cell];
            face = labelled.get(window.faceChart.face) ?? { label: labelled.size + 1, cells: [] };
            labelled.set(window.faceChart.face, face);
        }
        labels[cell] = face.label;
        face.cells.push(cell);
    }
    const cellsByFace = new Map([...labelled].map(([key, { cells }]) => [key, cells]));
    return { grid: { labels, width, height }, cellsByFace };
}

/** Blanks the scraps that tearing leaves with no cells joining them to the anchor's face. */
function dropScraps({ windows }, grid, cellsByFace, anchorFace) {
    const joined = joinedCells(grid, cellsByFace.get(anchorFace) ?? []);
    cellsByFace.forEach((cells, face) => {
        let kept = 0;
        for (let at = 0, count = cells.length; at < count; at++) {
            const cell = cells[at];
            if (joined[cell] === 1) {
                cells[kept++] = cell;
            } else {
                windows[cell] = null;
                grid.labels[cell] = 0;
            }
        }
        cells.length = kept;
        if (kept === 0) cellsByFace.delete(face);
    });
}

const faceName = ({ surface, x, y, z, direction }) =>
    `${surface.objectId} ${x} ${y} ${z} ${direction}`;

/** A region may come from another reading of the surface, so its faces are matched by name. */
function regionBorders({ width, height, texels }, cellsByFace, region) {
    const byName = new Map([...region].map(([face, rows]) => [faceName(face), rows]));
    const labels = new Uint8Array(texels.length);
    cellsByFace.forEach((cells, face) => {
        const rows = byName.get(faceName(face));
        if (rows) for (const cell of cells) labels[cell] = hasTexel(rows, texels[cell]);
    });
    return bordersOf({ labels, width, height });
}

/** How far a point of a tile lies right of and below its middle, when the tile is so turned. */
function offsetFromMiddle(u, v, turn) {
    const [cos, sin] = QUARTER_TURNS[turn & 3];
    return [cos * (u - HALF) + sin * (v - HALF), sin * (u - HALF) - cos * (v - HALF)];
}

/** The face that a cell shows: its anchor, and the `x` and `y` of its middle. */
function pinAt({ width, windows, texels }, cell) {
    const { faceChart, cos, sin } = windows[cell];
    const turn = quartersOf(cos, sin);
    const texel = texels[cell];
    const [right, down] = offsetFromMiddle((texel & 15) + 0.5, (texel >> 4) + 0.5, turn);
    return {
        anchor: anchorOf({ faceChart, u: HALF, v: HALF }, turn),
        x: (cell % width) + 0.5 - right,
        y: Math.floor(cell / width) + 0.5 - down,
    };
}

function anchorBeside(surface, anchor, arrow) {
    const { faceChart, u, v } = surfacePointOfAnchor(surface, anchor, MIDDLE);
    const { face } = faceChart;
    const quarter = ARROWS.indexOf(arrow);
    const [du, dv] = QUARTER_TURNS[(anchor.turn + quarter) & 3];
    for (const segment of march(surfacePointInside(face, u, v), du, dv)) {
        const span = Math.abs(segment.toU - segment.u) + Math.abs(segment.toV - segment.v);
        if (segment.faceChart.face === face || span < 0.01) continue;
        const heading = quartersOf(segment.du, segment.dv);
        return anchorOf(segment, (heading - quarter) & 3);
    }
}

/**
 * The flat canvas: a grid of `width` by `height` cells, with an anchor's face upright about the
 * grid point `x`, `y` and its neighbours unfolded round it. Gives null if that face is gone or
 * hidden. It follows paint by itself, but must be made again after blocks, pushes or cuts change.
 *
 *   pixels()             fresh RGBA bytes from the top left, straight alpha; blank cells are clear
 *   borders              the faces' borders, as a flat list of x1, y1, x2, y2 in cells
 *   outlineOf(region)    the same for the edge of a marked region
 *   pins()               each face as `{ anchor, x, y }`, from which to unfold it in the same place
 *   beside(arrow, from)  the anchor of the next face 'left', 'right', 'up' or 'down', as upright
 */
export function unfold(project, anchor, { width, height, x, y } = THREE_FACES) {
    if (!isPaintable(project, anchor)) return null;
    const surface = createSurface(project, anchor.objectId);
    const surfacePoint = surfacePointOfAnchor(surface, anchor, MIDDLE);
    if (surfacePoint === null) return null;
    const [right, down] = offsetFromMiddle(surfacePoint.u, surfacePoint.v, anchor.turn);
    const origin = [x + Math.floor(right), y + Math.floor(down)];
    const layout = layOut({ surfacePoint, turn: anchor.turn, width, height, origin });
    const { grid, cellsByFace } = labelFaces(layout);
    dropScraps(layout, grid, cellsByFace, surfacePoint.faceChart.face);
    return {
        project,
        anchor,
        width,
        height,
        layout,
        middle: surfacePoint.faceChart,
        borders: bordersOf(grid),
        outlineOf: (region) => regionBorders(layout, cellsByFace, region),
        pixels: createPixelReader(project.palette, layout, cellsByFace),
        pins: () =>
            Array.from(cellsByFace.values(), (cells) => pinAt(layout, cells[cells.length >> 1])),
        beside: (arrow, from = anchor) => anchorBeside(surface, from, arrow),
    };
}
