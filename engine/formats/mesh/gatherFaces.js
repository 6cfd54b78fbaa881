import { asPart } from '../../jobs.js';
import { chunkJob } from '../../mesh/chunkJob.js';
import { meshChunk } from '../../mesh/meshChunk.js';
import { forEachQuad, forEachTriangle } from '../../mesh/meshFormat.js';
import { cellIndex, FACE_CORNERS, STEPS, tileKey } from '../../project/lattice.js';
import { inBatches } from './batches.js';
import { addRectangle, uAxisOf, vAxisOf } from './flatFaces.js';
import { addTriangle, packUv } from './looseFaces.js';
import { FINE, finishOf } from './surface.js';
import { shareTriple } from './triples.js';

// Takes the mesher's quads and triangles, and looks up the paint that they show.

const TILE_UVS = [packUv(0, 0), packUv(STEPS, 0), packUv(STEPS, STEPS), packUv(0, STEPS)];

function spotAt({ atlas }, { tiles }, cell, face, colour) {
    const texels = tiles.get(tileKey(cellIndex(cell[0], cell[1], cell[2]), face));
    return texels === undefined ? atlas.swatch(colour) : atlas.tile(texels, colour);
}

function addPlain(surface, { origin }, face, cell, width, height, finish) {
    const x = origin[0] + cell[0];
    addRectangle(surface, face, x, origin[1] + cell[1], origin[2] + cell[2], width, height, finish);
}

function addPainted(surface, { origin }, face, cell, finish) {
    const ids = FACE_CORNERS[face].map((corner) =>
        shareTriple(
            surface.points,
            (origin[0] + cell[0] + (corner & 1)) * FINE,
            (origin[1] + cell[1] + ((corner >> 1) & 1)) * FINE,
            (origin[2] + cell[2] + (corner >> 2)) * FINE,
        ),
    );
    addTriangle(surface, ids[0], ids[1], ids[2], TILE_UVS[0], TILE_UVS[1], TILE_UVS[2], finish);
    addTriangle(surface, ids[0], ids[2], ids[3], TILE_UVS[0], TILE_UVS[2], TILE_UVS[3], finish);
}

/** Goes through a quad row by row: tiles stand alone, and the runs between them stay plain. */
function addQuadWithTiles(surface, chunk, { cell, size, face, colour, glass }) {
    const uAxis = uAxisOf(face);
    const vAxis = vAxisOf(face);
    const end = cell[uAxis] + size[uAxis];
    const at = [cell[0], cell[1], cell[2]];
    for (; at[vAxis] < cell[vAxis] + size[vAxis]; at[vAxis]++) {
        for (let start = cell[uAxis], stop; start < end; start = stop) {
            at[uAxis] = start;
            const spot = spotAt(surface, chunk, at, face, colour);
            const isPlain = spot.texels === null;
            for (stop = start + 1; isPlain && stop < end; stop++) {
                at[uAxis] = stop;
                if (spotAt(surface, chunk, at, face, colour) !== spot) break;
            }
            at[uAxis] = start;
            if (isPlain) addPlain(surface, chunk, face, at, stop - start, 1, finishOf(spot, glass));
            else addPainted(surface, chunk, face, at, finishOf(spot, glass));
        }
    }
}

function addQuad(surface, chunk, quad) {
    if (chunk.tiles.size > 0) {
        addQuadWithTiles(surface, chunk, quad);
        return;
    }
    const { cell, size, face } = quad;
    const finish = finishOf(surface.atlas.swatch(quad.colour), quad.glass);
    addPlain(surface, chunk, face, cell, size[uAxisOf(face)], size[vAxisOf(face)], finish);
}

const pointAt = ({ points }, { origin }, point) =>
    shareTriple(
        points,
        (origin[0] + point[0]) * FINE,
        (origin[1] + point[1]) * FINE,
        (origin[2] + point[2]) * FINE,
    );

function addShaped(surface, chunk, { points, uvs, cell, face, colour, glass }) {
    addTriangle(
        surface,
        pointAt(surface, chunk, points[0]),
        pointAt(surface, chunk, points[1]),
        pointAt(surface, chunk, points[2]),
        packUv(uvs[0][0], uvs[0][1]),
        packUv(uvs[1][0], uvs[1][1]),
        packUv(uvs[2][0], uvs[2][1]),
        finishOf(spotAt(surface, chunk, cell, face, colour), glass),
    );
}

/** A job that adds one chunk's faces to its object's surface. `spend(triangles)` may refuse. */
export function* gatherChunk(surface, project, objectId, chunk, spend) {
    const mesh = meshChunk(chunkJob(project, objectId, chunk.key));
    yield 0;
    for (const [forEach, add, triangles] of [
        [forEachQuad, addQuad, 2],
        [forEachTriangle, addShaped, 1],
    ]) {
        const items = [];
        forEach(mesh, (item) => items.push(item));
        spend(items.length * triangles);
        const addSome = (from, to) => {
            for (let at = from; at < to; at++) add(surface, chunk, items[at]);
        };
        yield* asPart(inBatches(items.length, addSome, chunk.tiles.size > 0 ? 16 : 512), 0, 0);
    }
}
