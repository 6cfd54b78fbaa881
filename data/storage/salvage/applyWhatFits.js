import { applyPatch } from '../../../engine/history/patch.js';

/** Applies each part of a patch on its own, and skips one that builds on something lost. */
export function applyWhatFits(project, { records, chunks, copies = [], colours }, side) {
    // A copy that the packs have is older than its source is now.
    const isLost = ({ objectId }) => !project.volumes.get(objectId)?.chunks.size;
    const parts = [
        ...records.map((record) => ({ records: [record] })),
        { colours },
        { copies: side === 'after' ? copies.filter(isLost) : [], chunks },
    ];
    for (const part of parts) {
        try {
            applyPatch(project, { records: [], chunks: [], ...part }, side);
        } catch {
            // The mending makes up for it.
        }
    }
}

/** The objects that a patch adds or deletes. If one has no record, that is not for damage. */
export const addedOrDeleted = ({ records }) =>
    records
        .filter(({ table, before, after }) => table === 'objects' && !(before && after))
        .map(({ id }) => id);
