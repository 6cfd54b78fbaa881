import { UV_STEPS } from '../../mesh/meshFormat.js';
import {
    cellAt,
    CORNER_STEPS,
    FACE_CORNERS,
    FACE_U,
    FACE_V,
    STEPS,
} from '../../project/lattice.js';
import { CORNER_STRIDES, cornerAt, cornerOfCell } from './chunkCorners.js';
import { countGlassTriangles, findPanes } from './glassPanes.js';
import { addTriangle } from './unmergedTriangles.js';
import { UNITS, UNITS_PER_STEP, materialKey } from './meshBuilder.js';
import { shareTriple } from './triples.js';

// Square faces that show a tile. One that is partly glass is laid out as panes where it can be,
// which is quicker than cutGlass.js and makes fewer triangles.

const PANE_LIMIT = 24;

const CORNER_INDEX_STEPS = FACE_CORNERS.map((corners) =>
    corners.map((corner) =>
        CORNER_STRIDES.reduce((sum, stride, axis) => sum + CORNER_STEPS[corner][axis] * stride, 0),
    ),
);

const WHOLE_FACE = { left: 0, right: STEPS, bottom: 0, top: STEPS };

/** `a` to `d` are the points at the pane's corners, anticlockwise from its bottom left. */
function addPane(builder, a, b, c, d, { left, right, bottom, top }, key) {
    const low = (bottom * UV_STEPS) << 16;
    const high = (top * UV_STEPS) << 16;
    const uvA = (left * UV_STEPS) | low;
    const uvC = (right * UV_STEPS) | high;
    addTriangle(builder, a, b, c, uvA, (right * UV_STEPS) | low, uvC, key);
    addTriangle(builder, a, c, d, uvA, uvC, (left * UV_STEPS) | high, key);
}

function addPanes(builder, corners, index, face, parts, flags) {
    const cell = cellAt([corners.x, corners.y, corners.z], index);
    const along = (axis, u, v) =>
        (cell[axis] + CORNER_STEPS[FACE_CORNERS[face][0]][axis]) * UNITS +
        (u * FACE_U[face][axis] + v * FACE_V[face][axis]) * UNITS_PER_STEP;
    const at = (u, v) =>
        shareTriple(builder.points, along(0, u, v), along(1, u, v), along(2, u, v));
    for (const pane of (parts.panes ??= findPanes(parts.masks))) {
        const { left, right, bottom, top, glass } = pane;
        const key = materialKey(glass ? parts.glass : parts.opaque, flags);
        addPane(
            builder,
            at(left, bottom),
            at(right, bottom),
            at(right, top),
            at(left, top),
            pane,
            key,
        );
    }
}

/** Adds the face of the cell with this index, in the chunk of `corners`. */
export function addPaintedFace(builder, corners, index, face, region, flags) {
    // An effect's triangles would not take up the panes' corners.
    if (region.glass?.paneCount <= PANE_LIMIT && !builder.hasEffects) {
        addPanes(builder, corners, index, face, region.glass, flags);
        return;
    }
    countGlassTriangles(builder, region);
    const low = cornerOfCell(index);
    const steps = CORNER_INDEX_STEPS[face];
    const a = cornerAt(corners, low + steps[0]);
    const b = cornerAt(corners, low + steps[1]);
    const c = cornerAt(corners, low + steps[2]);
    const d = cornerAt(corners, low + steps[3]);
    addPane(builder, a, b, c, d, WHOLE_FACE, materialKey(region, flags));
}
