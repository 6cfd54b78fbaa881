import { chunkJob } from '../../engine/mesh/chunkJob.js';
import { paintTints, slotTints } from '../../engine/mesh/lod/tint.js';
import { chunkBounds } from '../../engine/project/bounds.js';
import { chunkRuns } from '../../engine/project/chunk.js';
import { subtract } from '../../engine/vector.js';
import { byNearness } from './sceneState.js';

const NEAR_BLOCKS = 128;

// Makes the mesh worker's tasks for render chunks, and takes in their results. A request is
// `{ renderChunk, task, bounds }`; it has no task when the chunk has no blocks left.

export function createMeshRequests(
    { state, uploads, paint, residency },
    { effectBytes, onNotice },
) {
    const { project } = state;
    let effectsHeld = 0;
    let hasWarned = false;

    function request(renderChunk, makeTask) {
        const chunk = state.chunkOf(renderChunk);
        if (renderChunk.isDropped || !chunk?.count) return { renderChunk, task: null };
        return { renderChunk, task: makeTask(chunk), bounds: chunkBounds(chunk) };
    }

    const jobFor = ({ renderObject, key }, withEffects) =>
        chunkJob(project, renderObject.id, key, {
            effects: withEffects ? null : [],
            plain: renderObject.isCutter,
        });

    function basicsOf(chunk) {
        const { min, max } = chunkBounds(chunk);
        return {
            tints: slotTints(project.palette, chunk),
            bounds: { min: subtract(min, chunk.origin), max: subtract(max, chunk.origin) },
        };
    }

    const lodSourceOf = (chunk) => ({
        ...basicsOf(chunk),
        paint: paintTints(project.palette, chunk),
    });

    /** Effects multiply a mesh many times over, so the background work has a limit on them. */
    function hasRoomForEffects({ renderObject }) {
        if (!renderObject.hasEffects || (effectsHeld < effectBytes && !residency.isFull()))
            return true;
        if (!hasWarned) onNotice('viewport.effectsLimited');
        hasWarned = true;
        return false;
    }

    function countEffects(renderChunk, bytes) {
        effectsHeld += bytes - renderChunk.effectBytes;
        renderChunk.effectBytes = bytes;
    }

    function drop(renderChunk) {
        countEffects(renderChunk, 0);
        residency.replace(renderChunk, null);
        paint.unload(renderChunk);
        state.removeRenderChunk(renderChunk);
        uploads.droppedRenderChunk(renderChunk);
    }

    const whole = (renderChunk, withEffects) =>
        request(renderChunk, (chunk) => ({
            job: jobFor(renderChunk, withEffects),
            wantsLod0: true,
            outline: lodSourceOf(chunk),
        }));

    const lod0Only = (renderChunk) =>
        request(renderChunk, () => ({ job: jobFor(renderChunk, true), wantsLod0: true }));

    return {
        drop,
        forgetEffects: (renderChunk) => countEffects(renderChunk, 0),
        /** Near the eye only LOD 0 shows, so an edit there leaves the coarse LODs for `repaint`. */
        edit(renderChunk) {
            byNearness(state, [renderChunk]);
            return renderChunk.isMeshed && renderChunk.range < NEAR_BLOCKS
                ? lod0Only(renderChunk)
                : whole(renderChunk, true);
        },
        background: (renderChunk) => whole(renderChunk, hasRoomForEffects(renderChunk)),
        preview: lod0Only,
        repaint: (renderChunk) =>
            request(renderChunk, (chunk) => ({
                job: jobFor(renderChunk, false),
                outline: lodSourceOf(chunk),
            })),
        proxy: (renderChunk) =>
            request(renderChunk, (chunk) => ({
                proxy: { ...basicsOf(chunk), runs: new Uint16Array(chunkRuns(chunk)) },
            })),

        /** A job to run before `accept`, so that no chunk's first mesh shows without its paint. */
        *loadPaint(requests) {
            for (const { renderChunk, result } of requests) {
                if (result?.lod0 && !renderChunk.followsPaint) yield* paint.loading(renderChunk);
            }
        },
        accept({ renderChunk, task, bounds, result }) {
            if (renderChunk.isDropped) return;
            if (task === null) {
                // Blocks that have come back since are already waiting to be meshed.
                if (!state.chunkOf(renderChunk)?.count) drop(renderChunk);
                return;
            }
            renderChunk.bounds = bounds;
            if (result.coarseLods !== null) {
                renderChunk.coarseLods = result.coarseLods;
                uploads.renderChunk(renderChunk, 'coarseLods');
            }
            if (result.lod0 === null) return;
            residency.replace(renderChunk, result.lod0);
            renderChunk.lacksEffects =
                renderChunk.renderObject.hasEffects && task.job.effects.length === 0;
            countEffects(renderChunk, task.job.effects.length > 0 ? result.lod0.byteLength : 0);
            if (!renderChunk.isMeshed && renderChunk.paint)
                uploads.renderChunk(renderChunk, 'paint');
            renderChunk.isMeshed = true;
        },
    };
}
