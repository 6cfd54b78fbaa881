import { chunkJob } from '../../engine/mesh/chunkJob.js';
import { paintTints, slotTints } from '../../engine/mesh/far/tint.js';
import { chunkBounds } from '../../engine/project/bounds.js';
import { chunkRuns } from '../../engine/project/chunk.js';
import { subtract } from '../../engine/vector.js';

// Makes the mesh worker's tasks for pieces, and takes in their results. An order is
// `{ piece, task, bounds }`; it has no task when the chunk has no blocks left.

export function createTasks({ stock, outbox, paint, residency }, { effectBytes, onNotice }) {
    const { project } = stock;
    let effectsHeld = 0;
    let hasWarned = false;

    function order(piece, makeTask) {
        const chunk = stock.chunkOf(piece);
        if (piece.isDropped || !chunk?.count) return { piece, task: null };
        return { piece, task: makeTask(chunk), bounds: chunkBounds(chunk) };
    }

    const jobFor = ({ model, key }, withEffects) =>
        chunkJob(project, model.id, key, {
            effects: withEffects ? null : [],
            plain: model.isCutter,
        });

    function basicsOf(chunk) {
        const { min, max } = chunkBounds(chunk);
        return {
            tints: slotTints(project.palette, chunk),
            bounds: { min: subtract(min, chunk.origin), max: subtract(max, chunk.origin) },
        };
    }

    const outlineOf = (chunk) => ({
        ...basicsOf(chunk),
        paint: paintTints(project.palette, chunk),
    });

    /** Effects multiply a mesh many times over, so the background work has a limit on them. */
    function hasRoomForEffects({ model }) {
        if (!model.hasEffects || (effectsHeld < effectBytes && !residency.isFull())) return true;
        if (!hasWarned) onNotice('viewport.effectsLimited');
        hasWarned = true;
        return false;
    }

    function countEffects(piece, bytes) {
        effectsHeld += bytes - piece.effectBytes;
        piece.effectBytes = bytes;
    }

    function drop(piece) {
        countEffects(piece, 0);
        residency.replace(piece, null);
        paint.unload(piece);
        stock.removePiece(piece);
        outbox.droppedPiece(piece);
    }

    const whole = (piece, withEffects) =>
        order(piece, (chunk) => ({
            job: jobFor(piece, withEffects),
            wantsFine: true,
            outline: outlineOf(chunk),
        }));

    return {
        drop,
        forgetEffects: (piece) => countEffects(piece, 0),
        edit: (piece) => whole(piece, true),
        background: (piece) => whole(piece, hasRoomForEffects(piece)),
        preview: (piece) => order(piece, () => ({ job: jobFor(piece, true), wantsFine: true })),
        repaint: (piece) =>
            order(piece, (chunk) => ({ job: jobFor(piece, false), outline: outlineOf(chunk) })),
        sketch: (piece) =>
            order(piece, (chunk) => ({
                sketch: { ...basicsOf(chunk), runs: new Uint16Array(chunkRuns(chunk)) },
            })),

        accept({ piece, task, bounds, result }) {
            if (piece.isDropped) return;
            if (task === null) {
                // Blocks that have come back since are already waiting to be meshed.
                if (!stock.chunkOf(piece)?.count) drop(piece);
                return;
            }
            piece.bounds = bounds;
            piece.far = result.far;
            outbox.piece(piece, 'far');
            if (result.fine === null) return;
            residency.replace(piece, result.fine);
            countEffects(piece, task.job.effects.length > 0 ? result.fine.byteLength : 0);
            if (!piece.isMeshed) paint.load(piece);
            piece.isMeshed = true;
        },
    };
}
