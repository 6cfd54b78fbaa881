import { asPart, inBatches, inTurn } from '../../jobs.js';
import { effectsOn } from '../../mesh/chunkJob.js';
import { volumeOf } from '../../project/project.js';
import { Refusal } from '../../Refusal.js';
import { remembered } from '../../remembered.js';
import { createAtlas } from './atlas.js';
import { createScratch } from './chunkCorners.js';
import { cutGlass } from './cutGlass.js';
import { weldPoints } from './effectFaces.js';
import { groupEqualObjects } from './equalObjects.js';
import { gatherChunk } from './gatherFaces.js';
import { costOf, createBudget, TILE_BYTES } from './memoryBudget.js';
import { createMeshBuilder, isPartGlass } from './meshBuilder.js';
import { isUnshaped, overChunks, someChunkHas } from '../overChunks.js';
import { placeInFile } from './placement.js';
import { markPolygonCorners, triangulatePolygons } from './planarPolygons.js';
import { planExport } from './planExport.js';
import { emitSquares } from './rectangles.js';
import { usedValues } from './triples.js';
import { emitUnmerged, markTrianglePoints } from './unmergedTriangles.js';

/**
 * An object's closed surface, in its own coordinates.
 *
 * @typedef {object} ExportMesh
 * @property {Int32Array | Float64Array} points - x, y and z, in UNITS to a block.
 * @property {?Int32Array} normals - Of length NORMAL_SCALE; null if readers are to work them out.
 * @property {object[]} submeshes - As in meshBuilder.js, with each list as its plain values.
 *   Where one has `ownPoints`, its vertices index those in place of `points`.
 */

/**
 * What a format asks of its meshes.
 *
 * @typedef {object} MeshTraits
 * @property {number} padding - Pixels round each tile in the atlas.
 * @property {boolean} hasInstances - Whether equal objects are written once, however they are turned.
 * @property {boolean} weldsPoints - Whether faces that meet must have the same point ids there.
 * @property {object} fileBytes - The memory that its file takes for each kind of triangle.
 */

function* meshObject(project, object, shared, costNow) {
    const { atlas, scratch, budget, hasNormals, weldsPoints } = shared;
    const hasEffects = effectsOn(project, object.id).length > 0;
    const builder = createMeshBuilder({
        atlas,
        scratch,
        onlyPlain: isUnshaped(project, object) && !someChunkHas(project, object, 'tiles'),
        hasEffects,
        hasNormals: hasNormals || !hasEffects,
    });
    const spent = () => costNow(builder) + TILE_BYTES * atlas.regions.length;
    function* gather(chunk) {
        const before = spent();
        yield* gatherChunk(builder, project, object.id, chunk);
        budget.spend(spent() - before);
    }
    const gathered = hasEffects ? 0.9 : 0.4;
    const stage = (job, from, to) =>
        asPart(job, gathered + from * (1 - gathered), gathered + to * (1 - gathered));
    yield* asPart(overChunks(project, object, gather), 0, gathered);

    const needed = new Uint8Array(builder.points.count);
    yield* stage(markPolygonCorners(builder, needed), 0, 0.1);
    const offsets = yield* stage(markTrianglePoints(builder, needed), 0.1, 0.15);
    yield* stage(emitUnmerged(builder, needed, offsets), 0.15, 0.35);
    if (offsets.onlyCorners) yield* stage(emitSquares(builder, needed), 0.35, 0.45);
    yield* stage(triangulatePolygons(builder, needed), 0.45, 0.9);
    const hasPartGlass = builder.submeshes.some(isPartGlass);
    if (hasEffects) yield* stage(weldPoints(builder, weldsPoints || hasPartGlass), 0.9, 0.95);
    const uncut = usedValues(builder.points);
    const points = hasPartGlass ? yield* stage(cutGlass(builder, uncut), 0.95, 1) : uncut;
    const submeshes = builder.submeshes.filter(({ triangles }) => triangles.count > 0);
    if (submeshes.length === 0) return null;
    return {
        points,
        normals: builder.hasNormals ? usedValues(builder.normals) : null,
        submeshes: submeshes.map(({ material, flags, vertices, triangles, ownPoints }) => ({
            material,
            flags,
            vertices: usedValues(vertices),
            triangles: usedValues(triangles),
            ownPoints: ownPoints && usedValues(ownPoints),
        })),
    };
}

/** A job that gives a group of equal objects their nodes. */
function* placeGroup(project, objects, options, nodes) {
    const originals = new Map();
    const placeSome = (from, to) => {
        for (const object of objects.slice(from, to)) {
            const node = {
                name: object.name,
                mesh: null,
                ...placeInFile(project, object, options),
            };
            const { unit, pivot } = node.placement;
            node.original = remembered(originals, `${unit} ${pivot}`, () => node);
            nodes.set(object, node);
        }
    };
    yield* inBatches(objects.length, placeSome, 64);
    return { objects, meshCount: originals.size };
}

/**
 * A job giving `{ atlas, nodes, budget, warnings }`, with a node for each object that has a surface:
 * `{ name, mesh, origin, fromPivot, placement, original }` (see placement.js). Equal objects have the
 * very same `mesh`. A node's `original` is the first whose vertices differ from its own only by a turn.
 */
export function* exportMeshes(project, objects, options, traits) {
    const byObject = new Map();
    const equals = yield* groupEqualObjects(project, objects);
    const placing = inTurn(equals, (group) => placeGroup(project, group, options, byObject));
    const groups = yield* asPart(placing, 0, 0);
    const { hasNormals } = yield* planExport(project, groups, traits);
    const atlas = createAtlas(project.palette, traits.padding);
    const shared = {
        atlas,
        scratch: createScratch(),
        budget: createBudget(),
        hasNormals,
        weldsPoints: traits.weldsPoints,
    };

    function* meshGroup({ objects: group, meshCount }) {
        const copies = traits.hasInstances ? meshCount : group.length;
        const costNow = (builder) => costOf(builder, traits.fileBytes, copies);
        const mesh = yield* meshObject(project, group[0], shared, costNow);
        for (const object of group) byObject.get(object).mesh = mesh;
    }
    yield* inTurn(groups, meshGroup, (group) => volumeOf(project, group.objects[0].id).chunks.size);
    const nodes = objects.map((object) => byObject.get(object)).filter(({ mesh }) => mesh !== null);
    if (nodes.length === 0) throw new Refusal('exporting.allCutAway');
    const lacksNormals = nodes.some(({ mesh }) => mesh.normals === null);
    const warnings = lacksNormals ? [{ code: 'exporting.withoutNormals', values: {} }] : [];
    return { atlas, nodes, budget: shared.budget, warnings };
}
