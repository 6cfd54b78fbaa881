import { asPart, inBatches } from '../jobs.js';
import { exposeFaces } from '../mesh/exposedFaces.js';
import { forEachBit, openChunk } from '../project/chunk.js';
import { cellAt, CHUNK_ROWS, chunkKeyAt, CORNER_STEPS, FACE_NORMALS } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { Refusal } from '../Refusal.js';
import { createSurfaceFitter } from './fitSurface.js';
import { moveCorners } from './moveCorners.js';
import { createSurfaceGraph } from './surfaceGraph.js';

/** The most blocks on outer edges that Smooth all takes: those of a ball about 150 across. */
export const EDGE_BLOCK_LIMIT = 40000;

/** The rows of a chunk's blocks that show faces on two axes. */
function edgeRows(chunks, chunk) {
    const { rows } = openChunk(chunk);
    const shown = FACE_NORMALS.map(([x, y, z], face) => {
        const next = chunks.get(chunk.key + chunkKeyAt(x << 5, y << 5, z << 5));
        const exposed = { masks: new Int32Array(CHUNK_ROWS), firstRow: 0, endRow: CHUNK_ROWS };
        exposeFaces(exposed, rows, next?.count ? openChunk(next).rows : null, face);
        return exposed.masks;
    });
    return rows.map((_, row) => {
        const y = shown[2][row] | shown[3][row];
        const z = shown[4][row] | shown[5][row];
        return ((shown[0][row] | shown[1][row]) & (y | z)) | (y & z);
    });
}

function* findEdgeBlocks({ chunks }) {
    const cells = [];
    let done = 0;
    for (const chunk of chunks.values()) {
        if (chunk.count > 0)
            forEachBit(edgeRows(chunks, chunk), (index) => cells.push(cellAt(chunk.origin, index)));
        if (cells.length > EDGE_BLOCK_LIMIT)
            throw new Refusal('smooth.tooLarge', { limit: EDGE_BLOCK_LIMIT });
        yield ++done / chunks.size;
    }
    return cells;
}

/** Every step has an outer edge, so the free vertices are flooded from the blocks on those. */
function* findFreeVertices({ vertexAt, cornersOf }, cells) {
    const found = new Set();
    const note = (vertex) => vertex.isFree && found.add(vertex);
    const fromCells = (from, to) =>
        cells.slice(from, to).forEach(([x, y, z]) => {
            for (const step of CORNER_STEPS) note(vertexAt(x + step[0], y + step[1], z + step[2]));
        });
    yield* inBatches(cells.length, fromCells, 1);
    for (const { faces } of found) {
        for (const face of faces) if (face.slope !== null) cornersOf(face).forEach(note);
        yield 1;
    }
    return [...found];
}

/** A job that turns all an object's stair steps into slopes, and gives how many corners it moved. */
export function* smoothAll(edit, objectId) {
    edit.claim(objectId);
    const cells = yield* asPart(findEdgeBlocks(volumeOf(edit.project, objectId)), 0, 0.02);
    const graph = createSurfaceGraph(storedShape(edit.project, objectId));
    const vertices = yield* asPart(findFreeVertices(graph, cells), 0.02, 0.3);
    const fit = createSurfaceFitter(graph);
    const corners = [];
    for (const vertex of vertices) {
        const done = 0.3 + (0.3 * corners.length) / vertices.length;
        const goal = yield* asPart(fit(vertex), done, done);
        corners.push({ x: vertex.x, y: vertex.y, z: vertex.z, goal });
    }
    return yield* asPart(moveCorners(edit, objectId, corners), 0.6, 1);
}
