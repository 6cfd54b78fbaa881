import { UV_STEPS } from '../../mesh/meshFormat.js';
import { isGlassColour } from '../../project/glass.js';
import { cellAt, FACE_CORNERS, FACE_U, FACE_V, STEPS } from '../../project/lattice.js';
import { CORNER_STRIDES, cornerAt, cornerOfCell } from './chunkCorners.js';
import { addTriangle } from './looseFaces.js';
import { FINE, FINE_PER_STEP, finishOf } from './surface.js';
import { shareTriple } from './triples.js';

// Square faces that show a tile. Engines draw blended faces without depth or shadows, so a face
// that is only partly glass is cut into panes, and its other paint stays in the opaque material.

/** Glass scattered more finely than this is not worth its triangles. */
const PANE_LIMIT = 24;

const CORNER_PLACES = FACE_CORNERS.map((corners) =>
    corners.map((corner) =>
        CORNER_STRIDES.reduce((sum, stride, axis) => sum + ((corner >> axis) & 1) * stride, 0),
    ),
);

const WHOLE_FACE = { left: 0, right: STEPS, bottom: 0, top: STEPS };

/** Rectangles that are all glass or all not: each row's runs, grown upward while they repeat. */
function findPanes(palette, texels) {
    const isGlassAt = (u, v) => isGlassColour(palette, texels[u + STEPS * v]);
    const panes = [];
    for (let v = 0; v < STEPS; v++) {
        for (let left = 0, right = 0; left < STEPS; left = right) {
            const glass = isGlassAt(left, v);
            while (right < STEPS && isGlassAt(right, v) === glass) right++;
            const below = panes.find(
                (at) =>
                    at.top === v && at.left === left && at.right === right && at.glass === glass,
            );
            if (below) below.top++;
            else if (panes.push({ left, right, bottom: v, top: v + 1, glass }) > PANE_LIMIT)
                return [];
        }
    }
    return panes;
}

/** `a` to `d` are the points at the pane's corners, anticlockwise from its bottom left. */
function addPane(surface, a, b, c, d, { left, right, bottom, top }, finish) {
    const low = (bottom * UV_STEPS) << 16;
    const high = (top * UV_STEPS) << 16;
    const uvA = (left * UV_STEPS) | low;
    const uvC = (right * UV_STEPS) | high;
    addTriangle(surface, a, b, c, uvA, (right * UV_STEPS) | low, uvC, finish);
    addTriangle(surface, a, c, d, uvA, uvC, (left * UV_STEPS) | high, finish);
}

function addPanes(surface, corners, index, face, spot, glassShell) {
    const cell = cellAt([corners.x, corners.y, corners.z], index);
    const along = (axis, u, v) =>
        (cell[axis] + ((FACE_CORNERS[face][0] >> axis) & 1)) * FINE +
        (u * FACE_U[face][axis] + v * FACE_V[face][axis]) * FINE_PER_STEP;
    const at = (u, v) =>
        shareTriple(surface.points, along(0, u, v), along(1, u, v), along(2, u, v));
    for (const pane of spot.panes) {
        const { left, right, bottom, top, glass } = pane;
        const finish = finishOf(glass ? spot : surface.atlas.opaqueTwin(spot), glassShell);
        addPane(
            surface,
            at(left, bottom),
            at(right, bottom),
            at(right, top),
            at(left, top),
            pane,
            finish,
        );
    }
}

/** Adds the face of the cell with this index, in the chunk of `corners`. */
export function addPaintedFace(surface, corners, index, face, spot, glassShell) {
    spot.panes ??= spot.material.glass ? findPanes(surface.atlas.palette, spot.texels) : [];
    if (spot.panes.length > 1) {
        addPanes(surface, corners, index, face, spot, glassShell);
        return;
    }
    const low = cornerOfCell(index);
    const places = CORNER_PLACES[face];
    const a = cornerAt(corners, low + places[0]);
    const b = cornerAt(corners, low + places[1]);
    const c = cornerAt(corners, low + places[2]);
    const d = cornerAt(corners, low + places[3]);
    addPane(surface, a, b, c, d, WHOLE_FACE, finishOf(spot, glassShell));
}
