import { asPart, inBatches } from '../../jobs.js';
import { chunkJob } from '../../mesh/chunkJob.js';
import {
    PART_WORDS,
    partStart,
    quadCell,
    quadFace,
    quadHeight,
    quadWidth,
    triangleColour,
    triangleQuad,
    VERTEX_WORDS,
    vertexPoint,
    vertexUv,
} from '../../mesh/meshFormat.js';
import { cellAt, FACE_CORNERS, FACE_NORMALS, tileKey, WIDTH_AXES } from '../../project/lattice.js';
import { volumeOf } from '../../project/project.js';
import { cutShape } from '../../project/shape.js';
import { add } from '../../vector.js';
import { createCorners } from './chunkCorners.js';
import { addEffectFace } from './effectFaces.js';
import { countGlassTriangles } from './glassPanes.js';
import { addRectangle, U_AXES, V_AXES } from './rectangles.js';
import { addTriangle } from './unmergedTriangles.js';
import { overMeshBatches } from './meshBatches.js';
import { addPaintedFace } from './paintedFaces.js';
import { flagsOf, GLASS_SHELL, materialKey, regionOf, TWO_SIDED, UNITS } from './meshBuilder.js';
import { shareTriple } from './triples.js';

// Takes the mesher's quads and triangles, and looks up the paint that they show.

const QUAD_WORDS = PART_WORDS[0];
const TRIANGLE_WORDS = PART_WORDS[1];

const CELL_STRIDES = [1, 32, 1024];

const PAINTED_FACES_A_STEP = 128;

function regionAt({ builder, tiles }, index, face, colour) {
    const texels = tiles.get(tileKey(index, face));
    return texels === undefined ? builder.atlas.swatch(colour) : builder.atlas.tile(texels, colour);
}

/** A glass shell's opaque faces are seen from behind, unless a solid block's face covers them. */
function flagsAt({ shape, origin }, index, face, glass) {
    if (!glass) return 0;
    const isCovered = shape.has(...add(cellAt(origin, index), FACE_NORMALS[face]));
    return isCovered ? GLASS_SHELL : GLASS_SHELL | TWO_SIDED;
}

function keyAt(source, index, face, colour, glass) {
    const region = regionAt(source, index, face, colour);
    return materialKey(region, flagsAt(source, index, face, glass));
}

function addSquares({ builder, corners }, index, face, width, key) {
    const region = regionOf(builder, key);
    if (region.texels === null) addRectangle(builder, corners, face, index, width, 1, key);
    else addPaintedFace(builder, corners, index, face, region, flagsOf(key));
}

/** One row of a quad: its tiles stand alone, and the runs between them stay plain. */
function addRow(source, first, face, width, colour, glass) {
    const stride = CELL_STRIDES[U_AXES[face]];
    let key = keyAt(source, first, face, colour, glass);
    for (let start = 0, stop = 1; start < width; stop++) {
        const next = stop < width ? keyAt(source, first + stop * stride, face, colour, glass) : 0;
        if (next === key && regionOf(source.builder, key).texels === null) continue;
        addSquares(source, first + start * stride, face, stop - start, key);
        start = stop;
        key = next;
    }
}

/** The width of a quad along u if `alongU`, else along v. */
const sideOf = (word, face, alongU) =>
    (WIDTH_AXES[face >> 1] === U_AXES[face]) === alongU ? quadWidth(word) : quadHeight(word);

function addPlainQuads({ builder, corners }, mesh, from, to, flags) {
    for (let at = from, colour = 0, key = 0; at < to; at += QUAD_WORDS) {
        const word = mesh[at];
        const face = quadFace(word);
        if (mesh[at + 1] !== colour)
            key = materialKey(builder.atlas.swatch((colour = mesh[at + 1])), flags);
        addRectangle(
            builder,
            corners,
            face,
            quadCell(word),
            sideOf(word, face, true),
            sideOf(word, face, false),
            key,
        );
    }
}

function* addQuads(source, mesh, start, count, glass) {
    const end = start + count * QUAD_WORDS;
    if (source.tiles.size === 0) {
        const addSome = (from, to) =>
            addPlainQuads(source, mesh, start + from, start + to, glass ? GLASS_SHELL : 0);
        yield* inBatches(end - start, addSome, 2048 * QUAD_WORDS);
        return;
    }
    for (let at = start, faces = 0; at < end; at += QUAD_WORDS) {
        const word = mesh[at];
        const face = quadFace(word);
        const width = sideOf(word, face, true);
        for (let row = 0, rows = sideOf(word, face, false); row < rows; row++) {
            addRow(
                source,
                quadCell(word) + row * CELL_STRIDES[V_AXES[face]],
                face,
                width,
                mesh[at + 1],
                glass,
            );
            if ((faces += width) < PAINTED_FACES_A_STEP) continue;
            faces = 0;
            yield 0;
        }
    }
}

const point = [0, 0, 0];

/** Whether a face's triangles, from `at` to `end`, are just its square, as inside a bevelled wall. */
function isWholeSquare(mesh, at, end, face) {
    if (end - at !== 2 * TRIANGLE_WORDS) return false;
    let found = 0;
    for (let vertex = at; vertex < end; vertex += VERTEX_WORDS) {
        vertexPoint(mesh, vertex, face, point);
        if (((point[0] | point[1] | point[2]) & ~UNITS) !== 0) return false;
        found |= 1 << ((point[0] + 2 * point[1] + 4 * point[2]) / UNITS);
    }
    return FACE_CORNERS[face].reduce((bits, corner) => bits | (1 << corner), 0) === found;
}

/** Its cell's low corner is at `x`, `y` and `z`. */
function addPushedFace(builder, mesh, from, to, key, x, y, z) {
    const face = quadFace(triangleQuad(mesh, from));
    function pointAt(at) {
        vertexPoint(mesh, at, face, point);
        return shareTriple(builder.points, x + point[0], y + point[1], z + point[2]);
    }
    for (let a = from; a < to; a += TRIANGLE_WORDS) {
        const b = a + VERTEX_WORDS;
        const c = b + VERTEX_WORDS;
        addTriangle(
            builder,
            pointAt(a),
            pointAt(b),
            pointAt(c),
            vertexUv(mesh, a),
            vertexUv(mesh, b),
            vertexUv(mesh, c),
            key,
        );
    }
}

/** A face's triangles stand together, and have the same quad word. */
function addShapedFaces(source, mesh, start, count, glass) {
    const { builder, origin } = source;
    const last = start + count * TRIANGLE_WORDS;
    for (let at = start, end = start; at < last; at = end) {
        const word = triangleQuad(mesh, at);
        while (end < last && triangleQuad(mesh, end) === word) end += TRIANGLE_WORDS;
        const index = quadCell(word);
        const face = quadFace(word);
        const key = keyAt(source, index, face, triangleColour(mesh, at), glass);
        if (isWholeSquare(mesh, at, end, face)) {
            addSquares(source, index, face, 1, key);
            continue;
        }
        if (glass) countGlassTriangles(builder, regionOf(builder, key));
        const x = (origin[0] + (index & 31)) * UNITS;
        const y = (origin[1] + ((index >> 5) & 31)) * UNITS;
        const z = (origin[2] + (index >> 10)) * UNITS;
        (builder.hasEffects ? addEffectFace : addPushedFace)(builder, mesh, at, end, key, x, y, z);
    }
}

/** What a chunk's meshes are read with. */
export const createSource = (builder, project, objectId, { origin, tiles }) => ({
    builder,
    origin,
    tiles,
    shape: cutShape(project, objectId),
    corners: createCorners(builder, volumeOf(project, objectId).chunks, origin),
});

/** A job that adds a mesh of some of the source's faces to its builder. */
export function* gatherMesh(source, mesh) {
    for (let part = 0; part < PART_WORDS.length; part++) {
        const count = mesh[part];
        if (count === 0) continue;
        const start = partStart(mesh, part);
        const glass = part >= 2;
        if (PART_WORDS[part] === QUAD_WORDS) {
            yield* asPart(addQuads(source, mesh, start, count, glass), 0, 0);
        } else {
            addShapedFaces(source, mesh, start, count, glass);
            yield 0;
        }
    }
}

/** A job that adds one chunk's faces to its object's builder. */
export function gatherChunk(builder, project, objectId, chunk) {
    const source = createSource(builder, project, objectId, chunk);
    const job = chunkJob(project, objectId, chunk.key);
    return overMeshBatches(job, (mesh) => gatherMesh(source, mesh));
}
