import { asPart, inTurn } from '../../jobs.js';
import { chunkJob } from '../../mesh/chunkJob.js';
import { findFaces } from '../../mesh/meshChunk.js';
import { PART_WORDS } from '../../mesh/meshFormat.js';
import { objectSummary } from '../../project/bounds.js';
import { volumeOf } from '../../project/project.js';
import { Refusal } from '../../Refusal.js';
import { times } from '../../vector.js';
import { createAtlas } from './atlas.js';
import { createScratch } from './chunkCorners.js';
import { markPolygonCorners, triangulatePolygons } from './planarPolygons.js';
import { gatherChunk } from './gatherFaces.js';
import { emitUnmerged, markTrianglePoints } from './unmergedTriangles.js';
import { isUnshaped, overChunks, someChunkHas } from './overChunks.js';
import { placementInFile, turnTriples } from './placement.js';
import { emitSquares } from './rectangles.js';
import { createMeshBuilder, UNITS, NORMAL_SCALE } from './meshBuilder.js';
import { usedValues } from './triples.js';

/** Counted as the mesher makes them, before rectangles are joined. */
const TRIANGLE_LIMIT = 8000000;

/** A scope with more blocks than this has its faces counted first, for a quick refusal. */
const LARGE_SCOPE = 1500000;

const blocksIn = (project, object) => objectSummary(project, object.id).count;

function createBudget() {
    let left = TRIANGLE_LIMIT;
    return (triangles) => {
        left -= triangles;
        if (left < 0) throw new Refusal('exporting.tooManyTriangles', { limit: TRIANGLE_LIMIT });
    };
}

function* refuseIfTooLarge(project, objects) {
    if (objects.reduce((sum, object) => sum + blocksIn(project, object), 0) <= LARGE_SCOPE) return;
    const spend = createBudget();
    yield* inTurn(objects, (object) =>
        overChunks(project, object, function* ({ key }) {
            const lists = findFaces(chunkJob(project, object.id, key));
            for (const quads of lists) spend((2 * quads.length) / PART_WORDS[0]);
            yield 1;
        }),
    );
}

function* meshObject(project, object, options, { atlas, scratch, spend }) {
    const onlyPlain = isUnshaped(project, object) && !someChunkHas(project, object, 'tiles');
    const builder = createMeshBuilder(atlas, scratch, onlyPlain);
    const gather = (chunk) => gatherChunk(builder, project, object.id, chunk, spend);
    yield* asPart(overChunks(project, object, gather), 0, 0.5);

    const needed = new Uint8Array(builder.points.count);
    yield* asPart(markPolygonCorners(builder, needed), 0.5, 0.55);
    const offsets = yield* asPart(markTrianglePoints(builder, needed), 0.55, 0.57);
    yield* asPart(emitUnmerged(builder, needed, offsets), 0.57, 0.7);
    if (offsets.onlyCorners) yield* asPart(emitSquares(builder, needed), 0.7, 0.75);
    yield* asPart(triangulatePolygons(builder, needed), 0.75, 0.97);
    if (builder.submeshes.length === 0) return null;

    const { pivot, origin, axes, unit } = placementInFile(project, object, options);
    const points = turnTriples(builder.points, axes, times(pivot, UNITS), unit);
    const normals = turnTriples(builder.normals, axes, [0, 0, 0], 1 / NORMAL_SCALE);
    return {
        name: object.name,
        origin,
        unit,
        points: yield* asPart(points, 0.97, 0.99),
        normals: yield* asPart(normals, 0.99, 1),
        submeshes: builder.submeshes
            .filter(Boolean)
            .map(({ material, glassShell, vertices, triangles }) => ({
                material,
                glassShell,
                vertices: usedValues(vertices),
                triangles: usedValues(triangles),
            })),
    };
}

/**
 * A job giving `{ atlas, meshes }`, a closed mesh for each object that has a surface:
 *
 *   { name, origin, unit, points, normals, submeshes: [{ material, glassShell, vertices, triangles }] }
 *
 * `points` are in metres from `origin`, on a grid of `unit`. Each vertex is three ids, into
 * `points`, `normals` and the atlas's `uvs`. Each triangle is three vertices, anticlockwise.
 */
export function* exportMeshes(project, objects, options) {
    yield* asPart(refuseIfTooLarge(project, objects), 0, 0);
    const atlas = createAtlas(project.palette);
    const shared = { atlas, scratch: createScratch(), spend: createBudget() };
    const all = yield* inTurn(
        objects,
        (object) => meshObject(project, object, options, shared),
        (object) => volumeOf(project, object.id).chunks.size,
    );
    const meshes = all.filter((mesh) => mesh !== null);
    if (meshes.length === 0) throw new Refusal('exporting.allCutAway');
    return { atlas, meshes };
}
