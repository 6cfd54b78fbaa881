import { nextTurn, SLICE_MS } from '../../engine/jobs.js';
import { Refusal } from '../../engine/Refusal.js';

/**
 * Slices work that also waits on files, and so cannot be a job (engine/jobs.js). Waiting on a file
 * is no rest in itself, since a device writes synchronously.
 * Call as `if (pacer.isDue()) await pacer.rest(progress)`.
 */
export function createPacer({ signal, onProgress } = {}) {
    let deadline = Date.now() + SLICE_MS;
    return {
        isDue: () => Date.now() >= deadline || signal?.aborted === true,
        async rest(progress) {
            if (progress !== undefined) onProgress?.(progress);
            await nextTurn();
            if (signal?.aborted) throw new Refusal('common.cancelled');
            deadline = Date.now() + SLICE_MS;
        },
    };
}
