import { asPart, inBatches } from '../../jobs.js';
import { chunkJob } from '../../mesh/chunkJob.js';
import {
    PART_WORDS,
    partStart,
    POSITION_BIAS,
    quadCell,
    quadFace,
    quadHeight,
    quadWidth,
    VERTEX_WORDS,
    vertexColour,
    vertexQuad,
    vertexUv,
    vertexX,
    vertexY,
    vertexZ,
} from '../../mesh/meshFormat.js';
import { FACE_CORNERS, tileKey, WIDTH_AXES } from '../../project/lattice.js';
import { createCorners } from './chunkCorners.js';
import { addRectangle, U_AXES, V_AXES } from './rectangles.js';
import { addTriangle } from './unmergedTriangles.js';
import { overMeshBatches } from './meshBatches.js';
import { addPaintedFace } from './paintedFaces.js';
import { UNITS, materialKey, triangleCount } from './meshBuilder.js';
import { shareTriple } from './triples.js';

// Takes the mesher's quads and triangles, and looks up the paint that they show.

const QUAD_WORDS = PART_WORDS[0];
const TRIANGLE_WORDS = PART_WORDS[1];

const CELL_STRIDES = [1, 32, 1024];

function regionAt({ builder, tiles }, index, face, colour) {
    const texels = tiles.get(tileKey(index, face));
    return texels === undefined ? builder.atlas.swatch(colour) : builder.atlas.tile(texels, colour);
}

/** One row of a quad: its tiles stand alone, and the runs between them stay plain. */
function addRow(source, first, face, width, colour, glass) {
    const stride = CELL_STRIDES[U_AXES[face]];
    for (let start = 0, stop = 0; start < width; start = stop) {
        const index = first + start * stride;
        const region = regionAt(source, index, face, colour);
        stop = start + 1;
        if (region.texels !== null) {
            addPaintedFace(source.builder, source.corners, index, face, region, glass);
            continue;
        }
        while (stop < width && regionAt(source, first + stop * stride, face, colour) === region)
            stop++;
        const key = materialKey(region, glass);
        addRectangle(source.builder, source.corners, face, index, stop - start, 1, key);
    }
}

function addQuads(source, start, glass, from, to) {
    const { builder, corners, mesh, tiles } = source;
    for (let at = start + from * QUAD_WORDS; at < start + to * QUAD_WORDS; at += QUAD_WORDS) {
        const word = mesh[at];
        const index = quadCell(word);
        const face = quadFace(word);
        const widthIsU = WIDTH_AXES[face >> 1] === U_AXES[face];
        const alongU = widthIsU ? quadWidth(word) : quadHeight(word);
        const alongV = widthIsU ? quadHeight(word) : quadWidth(word);
        if (tiles.size === 0) {
            const key = materialKey(builder.atlas.swatch(mesh[at + 1]), glass);
            addRectangle(builder, corners, face, index, alongU, alongV, key);
            continue;
        }
        for (let row = 0; row < alongV; row++) {
            const first = index + row * CELL_STRIDES[V_AXES[face]];
            addRow(source, first, face, alongU, mesh[at + 1], glass);
        }
    }
}

const pointAt = ({ builder, corners, mesh }, at) =>
    shareTriple(
        builder.points,
        (corners.x - POSITION_BIAS) * UNITS + vertexX(mesh, at),
        (corners.y - POSITION_BIAS) * UNITS + vertexY(mesh, at),
        (corners.z - POSITION_BIAS) * UNITS + vertexZ(mesh, at),
    );

/** Whether a face's triangles, from `at` to `end`, are just its square, as inside a bevelled wall. */
function isWholeSquare(mesh, at, end, index, face) {
    if (end - at !== 2 * TRIANGLE_WORDS) return false;
    let found = 0;
    for (let vertex = at; vertex < end; vertex += VERTEX_WORDS) {
        const x = vertexX(mesh, vertex) / UNITS - POSITION_BIAS - (index & 31);
        const y = vertexY(mesh, vertex) / UNITS - POSITION_BIAS - ((index >> 5) & 31);
        const z = vertexZ(mesh, vertex) / UNITS - POSITION_BIAS - (index >> 10);
        if (x !== (x & 1) || y !== (y & 1) || z !== (z & 1)) return false;
        found |= 1 << (x + 2 * y + 4 * z);
    }
    return FACE_CORNERS[face].reduce((bits, corner) => bits | (1 << corner), 0) === found;
}

/** A face's triangles stand together, and end in the same word. */
function addShapedFaces(source, start, count, glass) {
    const { builder, corners, mesh } = source;
    const last = start + count * TRIANGLE_WORDS;
    for (let at = start, end = start; at < last; at = end) {
        const word = vertexQuad(mesh, at);
        while (end < last && vertexQuad(mesh, end) === word) end += TRIANGLE_WORDS;
        const index = quadCell(word);
        const face = quadFace(word);
        const region = regionAt(source, index, face, vertexColour(mesh, at));
        const key = materialKey(region, glass);
        if (isWholeSquare(mesh, at, end, index, face)) {
            if (region.texels === null) addRectangle(builder, corners, face, index, 1, 1, key);
            else addPaintedFace(builder, corners, index, face, region, glass);
            continue;
        }
        for (let a = at; a < end; a += TRIANGLE_WORDS) {
            const b = a + VERTEX_WORDS;
            const c = b + VERTEX_WORDS;
            addTriangle(
                builder,
                pointAt(source, a),
                pointAt(source, b),
                pointAt(source, c),
                vertexUv(mesh, a),
                vertexUv(mesh, b),
                vertexUv(mesh, c),
                key,
            );
        }
    }
}

function* addMesh(source, spend) {
    const { builder, mesh, tiles } = source;
    const before = triangleCount(builder);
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
    spend(triangleCount(builder) - before);
}

/** A job that adds one chunk's faces to its object's surface. `spend(triangles)` may refuse. */
export function gatherChunk(builder, project, objectId, { key, origin, tiles }, spend) {
    const corners = createCorners(builder, origin);
    return overMeshBatches(chunkJob(project, objectId, key), (mesh) =>
        addMesh({ builder, corners, mesh, tiles }, spend),
    );
}
