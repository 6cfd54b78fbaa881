import { keysDirtiedBy } from '../../engine/mesh/dirtyChunks.js';

/** Meshes each depth of a push ahead of time, so that the UI thread has only to pick one. */
export function createPreviews(document, { state, uploads, meshRequests }) {
    let session = null;
    let hasEnded = false;
    let current = 0;

    function requestsFor(patch) {
        const renderChunks = new Set();
        for (const part of patch.chunks) {
            const renderObject = state.renderObjects.get(part.objectId);
            for (const key of keysDirtiedBy(state.project, part, renderObject.hasEffects)) {
                if (renderObject.renderChunks.has(key))
                    renderChunks.add(renderObject.renderChunks.get(key));
            }
        }
        return [...renderChunks].map(meshRequests.preview);
    }

    /** What is on screen stays there until `dropEnded`, which follows the meshes of the commit. */
    function end() {
        if (session === null) return;
        session = null;
        hasEnded = true;
        uploads.post({ type: 'holdPreview' });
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
            if (hasEnded) uploads.post({ type: 'dropPreviews' });
            hasEnded = false;
        },
        hasWork: () => session !== null && session.waiting.length > 0,
        dryRunNext() {
            const { waiting, command } = session;
            const number = waiting
                .sort((a, b) => Math.abs(b - current) - Math.abs(a - current))
                .pop();
            const requests = document.dryRun((edit) => command(edit, number), requestsFor);
            return { session, number, requests };
        },
        show(preview, requests) {
            if (preview.session !== session) return;
            const meshes = requests.map(({ renderChunk, bounds, result }) => ({
                slot: renderChunk.slot,
                lod0: result?.lod0 ?? null,
                bounds: bounds && { min: [...bounds.min], max: [...bounds.max] },
            }));
            uploads.post({ type: 'preview', number: preview.number, meshes });
        },
    };
}
