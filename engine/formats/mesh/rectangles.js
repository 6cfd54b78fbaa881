import { inBatches, inTurn } from '../../jobs.js';
import { FACE_NORMALS, NEXT_AXIS } from '../../project/lattice.js';
import { addCorner, CORNER_STRIDES, cornerOfCell } from './chunkCorners.js';
import { submeshOf, regionOf } from './meshBuilder.js';
import { appendTriple, reserveTriples } from './triples.js';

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
    const { known } = corners;
    const at = list.count * 3;
    const values = at + STRIDE > list.values.length ? reserveTriples(list, 2) : list.values;
    const far = low + alongU + alongV;
    values[at + AT_00] = (known[low] || addCorner(corners, low)) - 1;
    values[at + AT_10] = (known[low + alongU] || addCorner(corners, low + alongU)) - 1;
    values[at + AT_01] = (known[low + alongV] || addCorner(corners, low + alongV)) - 1;
    values[at + AT_11] = (known[far] || addCorner(corners, far)) - 1;
    values[at + AT_KEY] = key;
    values[at + AT_AREA] = width * height;
    list.count += 2;
}

function addSquare({ vertices, triangles }, a, b, c, d, face, uv) {
    const first = vertices.count;
    let values = reserveTriples(vertices, 4);
    let at = first * 3;
    values[at] = a;
    values[at + 3] = b;
    values[at + 6] = c;
    values[at + 9] = d;
    values[at + 1] = values[at + 4] = values[at + 7] = values[at + 10] = face;
    values[at + 2] = values[at + 5] = values[at + 8] = values[at + 11] = uv;
    vertices.count += 4;
    values = reserveTriples(triangles, 2);
    at = triangles.count * 3;
    values[at] = values[at + 3] = first;
    values[at + 1] = first + 1;
    values[at + 2] = values[at + 4] = first + 2;
    values[at + 5] = first + 3;
    triangles.count += 2;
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
        const { uv } = regionOf(builder, key);
        addSquare(submeshOf(builder, key, 4), a, face & 1 ? c : b, d, face & 1 ? b : c, face, uv);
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
