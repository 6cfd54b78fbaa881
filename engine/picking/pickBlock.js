import { boxToWorld, objectSummary } from '../project/bounds.js';
import { CHUNK_SIZE, chunkKeyAt } from '../project/lattice.js';
import { isShownSolid, volumeOf } from '../project/project.js';
import { cutShape } from '../project/shape.js';
import { directionToWorld, rayToLocal, transformOf } from '../project/transform.js';
import { add, normalise, times } from '../vector.js';
import { castChunk } from './castChunk.js';
import { rayBox } from './rayBox.js';

// A push can stretch a block by a block, and rounding needs a little more.
const PAD = 1.001;
const LOOKUPS_PER_BLOCK = 1 / 4;
// Faces this close coincide. It is above rounding, and below a texel at the least scale.
const TIE = 1e-5;

const placements = new WeakMap();

/** An object's transform and its box in the world, kept until either changes. */
export function placedObject(project, object) {
    const { bounds } = objectSummary(project, object.id);
    if (bounds === null) return null;
    let placement = placements.get(object);
    if (placement?.bounds !== bounds) {
        const transform = placement?.transform ?? transformOf(object);
        placement = { object, transform, bounds, box: boxToWorld(transform, bounds) };
        placements.set(object, placement);
    }
    return placement;
}

const byEntry = (a, b) => a.enter - b.enter;

/** The chunks near a stretch of the ray, found by key. */
function chunksAlong(chunks, { origin, direction }, enter, exit) {
    const found = new Set();
    const low = [0, 0, 0];
    const high = [0, 0, 0];
    for (let from = enter; from <= exit; from += CHUNK_SIZE) {
        for (let axis = 0; axis < 3; axis++) {
            const start = origin[axis] + direction[axis] * from;
            const end = start + direction[axis] * Math.min(CHUNK_SIZE, exit - from);
            low[axis] = Math.floor(Math.min(start, end) - PAD) & ~31;
            high[axis] = Math.max(start, end) + PAD;
        }
        for (let z = low[2]; z <= high[2]; z += CHUNK_SIZE) {
            for (let y = low[1]; y <= high[1]; y += CHUNK_SIZE) {
                for (let x = low[0]; x <= high[0]; x += CHUNK_SIZE) {
                    const chunk = chunks.get(chunkKeyAt(x, y, z));
                    if (chunk !== undefined) found.add(chunk);
                }
            }
        }
    }
    return found;
}

function pickInObject(project, { object, transform }, worldRay, enter, exit, limit) {
    const { scale } = transform;
    const ray = rayToLocal(transform, worldRay);
    const { chunks } = volumeOf(project, object.id);
    const isSparse = chunks.size <= 8 + ((exit - enter) / scale) * LOOKUPS_PER_BLOCK;
    const crossed = [];
    (isSparse ? chunks : chunksAlong(chunks, ray, enter / scale, exit / scale)).forEach((chunk) => {
        // The summary has worked out the bounds of every chunk that has blocks.
        const span = chunk.count > 0 ? rayBox(ray, chunk.bounds.min, chunk.bounds.max, PAD) : null;
        if (span !== null) crossed.push({ chunk, enter: span.enter });
    });
    const cast = {
        ray,
        shape: cutShape(project, object.id),
        chunks,
        nearest: { distance: limit / scale },
    };
    crossed.sort(byEntry);
    for (let at = 0; at < crossed.length && crossed[at].enter < cast.nearest.distance; at++) {
        castChunk(cast, project, crossed[at].chunk);
    }
    const { distance, cell, face, uv, normal } = cast.nearest;
    if (cell === undefined) return null;
    return {
        objectId: object.id,
        cell,
        face,
        uv,
        local: add(ray.origin, times(ray.direction, distance)),
        world: add(worldRay.origin, times(worldRay.direction, distance * scale)),
        normal: directionToWorld(transform, normalise(normal)),
        distance: distance * scale,
    };
}

function isHigherInLayers({ layerOrder, layers }, a, b) {
    if (a.layerId !== b.layerId)
        return layerOrder.indexOf(a.layerId) < layerOrder.indexOf(b.layerId);
    const { objectOrder } = layers.get(a.layerId);
    return objectOrder.indexOf(a.id) < objectOrder.indexOf(b.id);
}

/**
 * The first surface that a world ray `{ origin, direction }` meets from outside, with cuts and
 * pushes made but no effects, or null. The direction has length 1. The hit is `{ objectId, cell,
 * face, uv, local, world, normal, distance }`, where `uv` is in texels, 0 to 16 inclusive, and
 * `local` is the point in the object's coordinates. `objects` defaults to the shown non-cutters.
 * Of faces that coincide it is the one that is drawn: that of the object higher in Layers.
 */
export function pickBlock(project, ray, { objects } = {}) {
    const crossed = [];
    (objects ?? project.objects).forEach((object) => {
        if (!objects && !isShownSolid(project, object)) return;
        const placement = placedObject(project, object);
        if (placement === null) return;
        const span = rayBox(ray, placement.box.min, placement.box.max, PAD * object.scale);
        if (span !== null) crossed.push({ placement, enter: span.enter, exit: span.exit });
    });
    let nearest = null;
    for (const { placement, enter, exit } of crossed.sort(byEntry)) {
        const limit = (nearest?.distance ?? Infinity) + TIE;
        if (enter >= limit) break;
        const hit = pickInObject(project, placement, ray, enter, exit, limit);
        if (hit === null) continue;
        const rival = hit.distance > limit - 2 * TIE && project.objects.get(nearest.objectId);
        if (!rival || isHigherInLayers(project, placement.object, rival)) nearest = hit;
    }
    return nearest;
}
