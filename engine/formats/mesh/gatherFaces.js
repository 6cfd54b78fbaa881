import { asPart, inBatches } from '../../jobs.js';
import { chunkJob } from '../../mesh/chunkJob.js';
import { findFaces } from '../../mesh/meshChunk.js';
import {
    PART_WORDS,
    quadCell,
    quadFace,
    quadHeight,
    quadWidth,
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
import { addPaintedFace } from './paintedFaces.js';
import { flagsOf, GLASS_SHELL, materialKey, regionOf, TWO_SIDED, UNITS } from './meshBuilder.js';
import { overSingleFaces } from './singleFaces.js';
import { shareTriple } from './triples.js';

// Takes the mesher's quads and triangles, and looks up the paint that they show.

const QUAD_WORDS = PART_WORDS[0];
const TRIANGLE_WORDS = PART_WORDS[1];

const CELL_STRIDES = [1, 32, 1024];

const FACES_A_STEP = { plain: 2048, painted: 128 };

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

function addPlainQuads({ builder, corners }, quads, from, to, flags) {
    for (let at = from, colour = 0, key = 0; at < to; at += QUAD_WORDS) {
        const word = quads[at];
        const face = quadFace(word);
        if (quads[at + 1] !== colour)
            key = materialKey(builder.atlas.swatch((colour = quads[at + 1])), flags);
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

function* addQuads(source, quads, glass) {
    if (source.tiles.size === 0) {
        const addSome = (from, to) =>
            addPlainQuads(source, quads, from, to, glass ? GLASS_SHELL : 0);
        yield* inBatches(quads.length, addSome, FACES_A_STEP.plain * QUAD_WORDS);
        return;
    }
    for (let at = 0, faces = 0; at < quads.length; at += QUAD_WORDS) {
        const word = quads[at];
        const face = quadFace(word);
        const width = sideOf(word, face, true);
        for (let row = 0, rows = sideOf(word, face, false); row < rows; row++) {
            addRow(
                source,
                quadCell(word) + row * CELL_STRIDES[V_AXES[face]],
                face,
                width,
                quads[at + 1],
                glass,
            );
            if ((faces += width) < FACES_A_STEP.painted) continue;
            faces = 0;
            yield at / quads.length;
        }
    }
}

const point = [0, 0, 0];

/** Whether a face's `shapeWords` are just its square, as inside a bevelled wall. */
function isWholeSquare(words, face) {
    if (words.length !== 2 * TRIANGLE_WORDS) return false;
    let found = 0;
    for (let vertex = 0; vertex < words.length; vertex += VERTEX_WORDS) {
        vertexPoint(words, vertex, face, point);
        if (((point[0] | point[1] | point[2]) & ~UNITS) !== 0) return false;
        found |= 1 << ((point[0] + 2 * point[1] + 4 * point[2]) / UNITS);
    }
    return FACE_CORNERS[face].reduce((bits, corner) => bits | (1 << corner), 0) === found;
}

/** Its cell's low corner is at `x`, `y` and `z`. */
function addPushedFace(builder, words, face, key, x, y, z) {
    function pointAt(at) {
        vertexPoint(words, at, face, point);
        return shareTriple(builder.points, x + point[0], y + point[1], z + point[2]);
    }
    for (let a = 0; a < words.length; a += TRIANGLE_WORDS) {
        const b = a + VERTEX_WORDS;
        const c = b + VERTEX_WORDS;
        addTriangle(
            builder,
            pointAt(a),
            pointAt(b),
            pointAt(c),
            vertexUv(words, a),
            vertexUv(words, b),
            vertexUv(words, c),
            key,
        );
    }
}

function addSingleFaces(source, faces, glass) {
    const { builder, origin, job } = source;
    const addFace = builder.hasEffects ? addEffectFace : addPushedFace;
    return overSingleFaces(job, faces, (words, quad, colour) => {
        const index = quadCell(quad);
        const face = quadFace(quad);
        const key = keyAt(source, index, face, colour, glass);
        if (isWholeSquare(words, face)) {
            addSquares(source, index, face, 1, key);
            return;
        }
        if (glass) countGlassTriangles(builder, regionOf(builder, key));
        const x = (origin[0] + (index & 31)) * UNITS;
        const y = (origin[1] + ((index >> 5) & 31)) * UNITS;
        const z = (origin[2] + (index >> 10)) * UNITS;
        addFace(builder, words, face, key, x, y, z);
    });
}

/** What a chunk's faces are read with. `job` is its MeshJob. */
export const createSource = (builder, project, objectId, { origin, tiles }, job) => ({
    builder,
    job,
    origin,
    tiles,
    shape: cutShape(project, objectId),
    corners: createCorners(builder, volumeOf(project, objectId).chunks, origin),
});

/** A job that adds some of the source's faces to its builder, as the `lists` of `findFaces`. */
export function* gatherFaces(source, lists) {
    for (let part = 0; part < lists.length; part++) {
        const list = lists[part];
        if (list.length === 0) continue;
        const addFaces = PART_WORDS[part] === QUAD_WORDS ? addQuads : addSingleFaces;
        const adding = addFaces(source, list, part >= 2);
        yield* asPart(adding, part / lists.length, (part + 1) / lists.length);
    }
}

/** A job that adds one chunk's faces to its object's builder. */
export function* gatherChunk(builder, project, objectId, chunk) {
    const job = chunkJob(project, objectId, chunk.key, { borrows: true });
    const lists = findFaces(job);
    yield 0;
    yield* gatherFaces(createSource(builder, project, objectId, chunk, job), lists);
}
