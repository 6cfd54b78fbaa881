import { inTurn } from '../../jobs.js';
import { chunkJob, effectsOn } from '../../mesh/chunkJob.js';
import { effectType } from '../../mesh/effects/index.js';
import { hasCuts } from '../../cuts/cuts.js';
import { findFaces, meshChunk } from '../../mesh/meshChunk.js';
import {
    forEachQuad,
    POSITION_STEPS,
    quadCell,
    quadFace,
    VERTEX_WORDS,
    vertexPoint,
} from '../../mesh/meshFormat.js';
import { boxToWorld, chunkBounds, joinBoxes, worldBox } from '../../project/bounds.js';
import { cellAt } from '../../project/lattice.js';
import { transformOf } from '../../project/transform.js';
import { add, subtract } from '../../vector.js';
import { overSingleFaces } from './singleFaces.js';
import { isUnshaped, overChunks, someChunkHas } from '../overChunks.js';

/** No push or effect moves a point farther than this from its block. */
const STRAY = [1.5, 1.5, 1.5];

/** Rounding an edge, like cutting, takes nothing outside the box round the blocks. */
const canStray = (project, object) =>
    someChunkHas(project, object, 'offsets') ||
    effectsOn(project, object.id).some(({ type }) => effectType(type).createWarp);

const holds = (outer, inner) =>
    outer !== null &&
    [0, 1, 2].every(
        (axis) => outer.min[axis] <= inner.min[axis] && outer.max[axis] >= inner.max[axis],
    );

/** A job giving the box round a MeshJob's surface, from the chunk's origin, or null. */
function* surfaceBounds(job) {
    const [solidQuads, solidSingles, glassQuads, glassSingles] = findFaces(job);
    yield 0;
    const min = [Infinity, Infinity, Infinity];
    const max = [-Infinity, -Infinity, -Infinity];
    const reach = (axis, low, high) => {
        if (low < min[axis]) min[axis] = low;
        if (high > max[axis]) max[axis] = high;
    };
    forEachQuad(meshChunk(job, [solidQuads, [], glassQuads, []]), ({ cell, size, face }) => {
        for (let axis = 0; axis < 3; axis++) {
            const low = face === 2 * axis ? cell[axis] + 1 : cell[axis];
            reach(axis, low, axis === face >> 1 ? low : low + size[axis]);
        }
    });
    const point = [0, 0, 0];
    const reachFace = (words, quad) => {
        const cell = cellAt([0, 0, 0], quadCell(quad));
        for (let at = 0; at < words.length; at += VERTEX_WORDS) {
            vertexPoint(words, at, quadFace(quad), point);
            for (let axis = 0; axis < 3; axis++) {
                const value = cell[axis] + point[axis] / POSITION_STEPS;
                reach(axis, value, value);
            }
        }
    };
    const singles = solidSingles.concat(glassSingles);
    if (singles.length > 0) yield* overSingleFaces(job, singles, reachFace);
    return min[0] === Infinity ? null : { min, max };
}

/**
 * A job giving the size in blocks, along the world's axes, of the surface that an export would
 * hold, or null if there is none. It meshes only chunks that could widen what it has found so far.
 * With `wholeBlocks`, pushes and effects do not count.
 */
export function* surfaceSize(project, objects, wholeBlocks = false) {
    const isPlain = (object) =>
        (wholeBlocks || isUnshaped(project, object)) && !hasCuts(project, object.id);
    const shaped = [];
    let found = null;
    for (const object of objects) {
        if (isPlain(object)) found = joinBoxes(found, worldBox(project, object));
        else shaped.push(object);
        yield 0;
    }
    yield* inTurn(shaped, (object) => {
        const transform = transformOf(object);
        const stray = !wholeBlocks && canStray(project, object) ? STRAY : [0, 0, 0];
        const inWorld = (min, max) => boxToWorld(transform, { min, max });
        return overChunks(project, object, function* (chunk) {
            const { min, max } = chunkBounds(chunk);
            yield 0;
            if (holds(found, inWorld(subtract(min, stray), add(max, stray)))) return;
            const job = chunkJob(project, object.id, chunk.key, { plain: wholeBlocks });
            const box = yield* surfaceBounds(job);
            const placed = box && inWorld(add(job.origin, box.min), add(job.origin, box.max));
            found = joinBoxes(found, placed);
        });
    });
    return found && subtract(found.max, found.min);
}
