import { keysReachedBy } from '../../engine/mesh/reach.js';

/** Meshes each depth of a push ahead of time, so that the UI thread has only to pick one. */
export function createPreviews(document, { stock, outbox, tasks }) {
    let session = null;
    let hasEnded = false;
    let current = 0;

    function ordersFor(patch) {
        const pieces = new Set();
        for (const part of patch.chunks) {
            const model = stock.models.get(part.objectId);
            for (const key of keysReachedBy(stock.project, part, model.hasEffects)) {
                if (model.pieces.has(key)) pieces.add(model.pieces.get(key));
            }
        }
        return [...pieces].map(tasks.preview);
    }

    /** What is on screen stays there until `dropEnded`, which follows the meshes of the commit. */
    function end() {
        if (session === null) return;
        session = null;
        hasEnded = true;
        outbox.post({ type: 'holdPreview' });
    }

    return {
        end,
        begin({ first, last, start }, command) {
            end();
            const waiting = Array.from({ length: last - first + 1 }, (_, at) => first + at);
            session = { waiting, command };
            current = start;
        },
        follow: (number) => (current = number),
        dropEnded() {
            if (hasEnded) outbox.post({ type: 'dropPreviews' });
            hasEnded = false;
        },
        hasWork: () => session !== null && session.waiting.length > 0,
        dryRunNext() {
            const { waiting, command } = session;
            const number = waiting
                .sort((a, b) => Math.abs(b - current) - Math.abs(a - current))
                .pop();
            const orders = document.dryRun((edit) => command(edit, number), ordersFor);
            return { session, number, orders };
        },
        show(preview, orders) {
            if (preview.session !== session) return;
            const meshes = orders.map(({ piece, result }) => ({
                slot: piece.slot,
                fine: result?.fine ?? null,
            }));
            outbox.post({ type: 'preview', number: preview.number, meshes });
        },
    };
}
