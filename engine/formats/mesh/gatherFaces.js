import { asPart, inBatches } from '../../jobs.js';
import { chunkJob } from '../../mesh/chunkJob.js';
import { PART_WORDS, partStart, POSITION_BIAS, WIDTH_AXES } from '../../mesh/meshFormat.js';
import { FACE_CORNERS, tileKey } from '../../project/lattice.js';
import { createCorners } from './chunkCorners.js';
import { addRectangle, U_AXES, V_AXES } from './rectangles.js';
import { addTriangle } from './looseFaces.js';
import { overMeshPieces } from './meshPieces.js';
import { addPaintedFace } from './paintedFaces.js';
import { FINE, finishOf, triangleCount } from './surface.js';
import { shareTriple } from './triples.js';

// Takes the mesher's quads and triangles, and looks up the paint that they show. It reads their
// words as meshFormat.js lays them out: an object for each would cost more than all the rest.

const QUAD_WORDS = PART_WORDS[0];
const TRIANGLE_WORDS = PART_WORDS[1];
const VERTEX_WORDS = TRIANGLE_WORDS / 3;

const CELL_STRIDES = [1, 32, 1024];

function spotAt({ surface, tiles }, index, face, colour) {
    const texels = tiles.get(tileKey(index, face));
    return texels === undefined ? surface.atlas.swatch(colour) : surface.atlas.tile(texels, colour);
}

/** One row of a quad: its tiles stand alone, and the runs between them stay plain. */
function addRow(source, first, face, width, colour, glass) {
    const stride = CELL_STRIDES[U_AXES[face]];
    for (let start = 0, stop = 0; start < width; start = stop) {
        const index = first + start * stride;
        const spot = spotAt(source, index, face, colour);
        stop = start + 1;
        if (spot.texels !== null) {
            addPaintedFace(source.surface, source.corners, index, face, spot, glass);
            continue;
        }
        while (stop < width && spotAt(source, first + stop * stride, face, colour) === spot) stop++;
        const finish = finishOf(spot, glass);
        addRectangle(source.surface, source.corners, face, index, stop - start, 1, finish);
    }
}

function addQuads(source, start, glass, from, to) {
    const { surface, corners, mesh, tiles } = source;
    for (let at = start + from * QUAD_WORDS; at < start + to * QUAD_WORDS; at += QUAD_WORDS) {
        const word = mesh[at];
        const index = word & 0x7fff;
        const face = (word >> 25) & 7;
        const widthIsU = WIDTH_AXES[face >> 1] === U_AXES[face];
        const alongU = ((word >> (widthIsU ? 15 : 20)) & 31) + 1;
        const alongV = ((word >> (widthIsU ? 20 : 15)) & 31) + 1;
        if (tiles.size === 0) {
            const finish = finishOf(surface.atlas.swatch(mesh[at + 1]), glass);
            addRectangle(surface, corners, face, index, alongU, alongV, finish);
            continue;
        }
        for (let row = 0; row < alongV; row++) {
            const first = index + row * CELL_STRIDES[V_AXES[face]];
            addRow(source, first, face, alongU, mesh[at + 1], glass);
        }
    }
}

const pointAt = ({ surface, corners, mesh }, at) =>
    shareTriple(
        surface.points,
        (corners.x - POSITION_BIAS) * FINE + (mesh[at] & 0xffff),
        (corners.y - POSITION_BIAS) * FINE + (mesh[at] >>> 16),
        (corners.z - POSITION_BIAS) * FINE + (mesh[at + 1] & 0xffff),
    );

/** Whether a face's triangles, from `at` to `end`, are just its square, as inside a bevelled wall. */
function isWholeSquare(mesh, at, end, index, face) {
    if (end - at !== 2 * TRIANGLE_WORDS) return false;
    let found = 0;
    for (let vertex = at; vertex < end; vertex += VERTEX_WORDS) {
        const x = (mesh[vertex] & 0xffff) / FINE - POSITION_BIAS - (index & 31);
        const y = (mesh[vertex] >>> 16) / FINE - POSITION_BIAS - ((index >> 5) & 31);
        const z = (mesh[vertex + 1] & 0xffff) / FINE - POSITION_BIAS - (index >> 10);
        if (x !== (x & 1) || y !== (y & 1) || z !== (z & 1)) return false;
        found |= 1 << (x + 2 * y + 4 * z);
    }
    return FACE_CORNERS[face].reduce((bits, corner) => bits | (1 << corner), 0) === found;
}

/** A face's triangles stand together, and end in the same word. */
function addShapedFaces(source, start, count, glass) {
    const { surface, corners, mesh } = source;
    const last = start + count * TRIANGLE_WORDS;
    for (let at = start, end = start; at < last; at = end) {
        const word = mesh[at + 3];
        while (end < last && mesh[end + 3] === word) end += TRIANGLE_WORDS;
        const index = word & 0x7fff;
        const face = (word >> 25) & 7;
        const spot = spotAt(source, index, face, mesh[at + 1] >>> 16);
        const finish = finishOf(spot, glass);
        if (isWholeSquare(mesh, at, end, index, face)) {
            if (spot.texels === null) addRectangle(surface, corners, face, index, 1, 1, finish);
            else addPaintedFace(surface, corners, index, face, spot, glass);
            continue;
        }
        for (let a = at; a < end; a += TRIANGLE_WORDS) {
            const b = a + VERTEX_WORDS;
            const c = b + VERTEX_WORDS;
            addTriangle(
                surface,
                pointAt(source, a),
                pointAt(source, b),
                pointAt(source, c),
                mesh[a + 2],
                mesh[b + 2],
                mesh[c + 2],
                finish,
            );
        }
    }
}

function* addMesh(source, spend) {
    const { surface, mesh, tiles } = source;
    const before = triangleCount(surface);
    for (let part = 0; part < PART_WORDS.length; part++) {
        const count = mesh[part];
        if (count === 0) continue;
        const start = partStart(mesh, part);
        const glass = part >= 2;
        if (PART_WORDS[part] === QUAD_WORDS) {
            const addSome = (from, to) => addQuads(source, start, glass, from, to);
            // One painted quad can hold a thousand tiles.
            yield* asPart(inBatches(count, addSome, tiles.size > 0 ? 4 : 2048), 0, 0);
        } else {
            addShapedFaces(source, start, count, glass);
            yield 0;
        }
    }
    spend(triangleCount(surface) - before);
}

/** A job that adds one chunk's faces to its object's surface. `spend(triangles)` may refuse. */
export function gatherChunk(surface, project, objectId, { key, origin, tiles }, spend) {
    const corners = createCorners(surface, origin);
    return overMeshPieces(chunkJob(project, objectId, key), (mesh) =>
        addMesh({ surface, corners, mesh, tiles }, spend),
    );
}
