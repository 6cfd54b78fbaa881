import { inBatches, inTurn } from '../../jobs.js';
import { FACE_NORMALS, NEXT_AXIS } from '../../project/lattice.js';
import { CORNER_STRIDES, cornerAt, cornerOfCell } from './chunkCorners.js';
import { submeshOf, regionOf } from './meshBuilder.js';
import { appendTriple } from './triples.js';

// Plain faces of one colour, as the mesher merges them.
//
// In a plane across `axis`, u is the next axis and v the one after. A rectangle takes two triples:
// the points at its uv corners 00, 10 and 01, then that at 11, its material key and its area.

export const STRIDE = 6;
export const [AT_00, AT_10, AT_01, AT_11, AT_KEY] = [0, 1, 2, 3, 4];
const AT_AREA = 5;

export const U_AXES = FACE_NORMALS.map((_, face) => NEXT_AXIS[face >> 1]);
export const V_AXES = U_AXES.map((axis) => NEXT_AXIS[axis]);

/** Adds `width` by `height` faces, along u and v, from that of a cell in the chunk of `corners`. */
export function addRectangle(builder, corners, face, index, width, height, key) {
    const low = cornerOfCell(index) + (face & 1 ? 0 : CORNER_STRIDES[face >> 1]);
    const alongU = width * CORNER_STRIDES[U_AXES[face]];
    const alongV = height * CORNER_STRIDES[V_AXES[face]];
    const list = builder.rectangles[face];
    const first = cornerAt(corners, low);
    appendTriple(list, first, cornerAt(corners, low + alongU), cornerAt(corners, low + alongV));
    appendTriple(list, cornerAt(corners, low + alongU + alongV), key, width * height);
}

function takeSquares(builder, face, needed, { values }, rest, from, to) {
    for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
        const a = values[at + AT_00];
        const b = values[at + AT_10];
        const c = values[at + AT_01];
        const d = values[at + AT_11];
        const key = values[at + AT_KEY];
        if (values[at + AT_AREA] > 1 || (needed[a] & needed[b] & needed[c] & needed[d]) === 0) {
            appendTriple(rest, a, b, c);
            appendTriple(rest, d, key, values[at + AT_AREA]);
            continue;
        }
        const { vertices, triangles } = submeshOf(builder, key);
        const { uv } = regionOf(builder, key);
        const first = appendTriple(vertices, a, face, uv);
        appendTriple(vertices, face & 1 ? c : b, face, uv);
        appendTriple(vertices, d, face, uv);
        appendTriple(vertices, face & 1 ? b : c, face, uv);
        appendTriple(triangles, first, first + 1, first + 2);
        appendTriple(triangles, first, first + 2, first + 3);
    }
}

/**
 * A job that takes out each single face whose corners are all `needed`, as two triangles. The sweep
 * would make as many, more slowly. No needed point may lie off the blocks' corners.
 */
export function emitSquares(builder, needed) {
    return inTurn(builder.rectangles, function* (list, face) {
        // Those that stay are written over those already read.
        const rest = { ...list, count: 0 };
        yield* inBatches(list.count / 2, (from, to) =>
            takeSquares(builder, face, needed, list, rest, from, to),
        );
        list.count = rest.count;
    });
}
