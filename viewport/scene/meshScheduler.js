import { nextTurn, startSlice } from '../../engine/jobs.js';
import { clamp } from '../../engine/vector.js';
import { createBacklog } from './backlog.js';

// Decides what the mesh worker does next: edits, then the push preview, then proxy meshes of all that
// has no mesh yet, then the backlog, nearest first, and last the coarse LODs of edits and paint.

/** An edit of up to this many chunks is shown in one frame; a larger one fills in. */
const MOST_AT_ONCE = 128;
// A chunk with effects counts as this many.
const EFFECT_WEIGHT = 4;
// So many painted faces count as one more.
const TILES_A_WEIGHT = 64;
const MOST_RENEWED_AT_ONCE = 8;
// Sorting more than this into the backlog gets a turn of its own.
const MOST_SORTED_AT_ONCE = 4096;
// Background batches are sized to take about this long, as an edit has to wait for one.
const BATCH_MS = 40;
const PREPARE_MS = 10;
// However quick the worker is, this thread has to copy each task for it.
const MOST_IN_BATCH = { proxy: 512, background: 48, repaint: 48 };
// What each kind of background work counts for in the progress.
const SHARES = { proxy: 0.125, background: 1, repaint: 0 };

export function createMeshScheduler(
    { state, uploads, paint, residency, meshRequests, previews },
    options,
) {
    const { mesh, log, onChange } = options;
    // Jobs that bring the scene state up to date, oldest first. Nothing is meshed until they end.
    const updates = [];
    const edits = new Set();
    // The requests of an edit that is shown in one frame but takes several to copy.
    const prepared = new Map();
    const proxies = new Set();
    const repaints = new Set();
    const backlog = createBacklog(state);
    const batchSizes = { proxy: 64, background: 1, repaint: 1 };
    const counts = { builds: 0, rebuilds: 0, repaints: 0 };
    let workDone = 0;
    let running = null;
    let isStopped = false;

    async function run(cause, requests) {
        record(cause, requests);
        const sent = requests.filter(({ task }) => task !== null);
        const results = sent.length > 0 ? await mesh(sent.map(({ task }) => task)) : [];
        sent.forEach((request, at) => (request.result = results[at]));
        return isStopped ? [] : requests;
    }

    /** Takes in the worker's results, in slices if they bring much paint. Each goes through `noting`. */
    async function takeIn(requests, noting = (note) => note()) {
        const job = meshRequests.loadPaint(requests);
        for (let isLoaded = false; !isLoaded && !isStopped;) {
            const isOver = startSlice();
            noting(() => {
                while (!isLoaded && !isOver()) isLoaded = job.next().done;
                if (isLoaded) requests.forEach(meshRequests.accept);
            });
            if (!isLoaded) await nextTurn();
        }
    }

    /** A chunk's first mesh is a build, and any later one a rebuild. */
    function record(cause, requests) {
        const again = requests.filter(({ renderChunk }) => renderChunk.isMeshed).length;
        const first = requests.length - again;
        if (first > 0) log('mesh build', cause, first);
        if (again > 0)
            log(cause === 'repaint' ? 'coarse LODs repainted' : 'mesh rebuild', cause, again);
        counts.builds += first;
        counts[cause === 'repaint' ? 'repaints' : 'rebuilds'] += again;
    }

    function defer(renderChunks) {
        for (const renderChunk of renderChunks) {
            edits.delete(renderChunk);
            backlog.add(renderChunk);
            if (renderChunk.bounds === null) proxies.add(renderChunk);
        }
    }

    async function runEdits() {
        const isOver = startSlice();
        for (const renderChunk of edits) {
            forget(renderChunk);
            prepared.set(renderChunk, meshRequests.edit(renderChunk));
            if (edits.size > 0 && isOver()) return nextTurn();
        }
        const requests = [...prepared.values()];
        prepared.clear();
        for (const { renderChunk, task } of requests)
            if (task && !task.outline) repaints.add(renderChunk);
        return takeIn(await run('edit', requests));
    }

    function advanceUpdates() {
        const isOver = startSlice();
        while (updates.length > 0 && !isOver()) if (updates[0].next().done) updates.shift();
    }

    async function runUpdates() {
        await nextTurn();
        if (!isStopped) advanceUpdates();
    }

    async function runPaint() {
        await nextTurn();
        paint.catchUp();
    }

    async function runPreview() {
        const preview = previews.dryRunNext();
        previews.show(preview, await run('preview', preview.requests));
    }

    async function runBatch(kind, take, remaining) {
        const start = Date.now();
        const isOver = startSlice(PREPARE_MS);
        const requests = [];
        do requests.push(meshRequests[kind](take()));
        while (remaining() > 0 && requests.length < batchSizes[kind] && !isOver());
        await takeIn(await run(kind, requests), uploads.lazily);
        const fitting = (requests.length * BATCH_MS) / Math.max(1, Date.now() - start);
        batchSizes[kind] = clamp(
            Math.floor(fitting),
            1,
            Math.min(MOST_IN_BATCH[kind], 2 * requests.length),
        );
        workDone += requests.length * SHARES[kind];
        if (remaining() === 0) uploads.flush();
    }

    function runFrom(kind, set) {
        const renderChunks = set.values();
        const take = () => {
            const { value } = renderChunks.next();
            set.delete(value);
            return value;
        };
        return runBatch(kind, take, () => set.size);
    }

    function weightOf(renderChunk) {
        const tiles = Math.max(renderChunk.held.size, state.chunkOf(renderChunk)?.tiles.size ?? 0);
        return (renderChunk.renderObject.hasEffects ? EFFECT_WEIGHT : 1) + tiles / TILES_A_WEIGHT;
    }

    function nextStep() {
        if (updates.length > 0) return ['edit', runUpdates];
        const weight = () =>
            [...edits].reduce((sum, renderChunk) => sum + weightOf(renderChunk), 0);
        const { size } = edits;
        if (size > MOST_AT_ONCE || weight() > MOST_AT_ONCE) defer([...edits]);
        if (size > MOST_SORTED_AT_ONCE) return ['edit', nextTurn];
        if (edits.size + prepared.size > 0) return ['edit', runEdits];
        previews.dropEnded();
        if (paint.isBehind()) return ['edit', runPaint];
        if (previews.hasWork()) return ['preview', runPreview];
        if (proxies.size > 0) return ['proxy', () => runFrom('proxy', proxies)];
        if (backlog.size() > 0)
            return ['background', () => runBatch('background', backlog.take, backlog.size)];
        return repaints.size > 0 ? ['repaint', () => runFrom('repaint', repaints)] : null;
    }

    async function work() {
        try {
            for (let step = nextStep(); step !== null && !isStopped; step = nextStep()) {
                running = step[0];
                await step[1]();
                await residency.trim();
                onChange();
            }
        } finally {
            running = null;
            workDone = 0;
            onChange();
        }
    }

    function wake() {
        if (running !== null) return;
        running = 'edit';
        Promise.resolve().then(work);
    }

    function forget(renderChunk) {
        for (const queue of [edits, prepared, proxies, repaints, backlog])
            queue.delete(renderChunk);
    }

    function edited(renderChunks) {
        for (const renderChunk of renderChunks) edits.add(renderChunk);
        if (renderChunks.length > 0) wake();
    }

    return {
        counts,
        wake,
        edited,
        /** Runs a job that updates the scene state: in slices, the first at once unless it `isLong`. */
        beforeMeshing(job, isLong) {
            if (updates.push(job) === 1 && !isLong) advanceUpdates();
            if (updates.length > 0) wake();
        },
        /** For all the render chunks of an object that is new, or has to be meshed another way. */
        renew(renderChunks) {
            renderChunks.forEach(meshRequests.forgetEffects);
            if (renderChunks.length > MOST_RENEWED_AT_ONCE) defer(renderChunks);
            else edited(renderChunks);
            wake();
        },
        repainted(renderChunk) {
            if (!backlog.has(renderChunk)) repaints.add(renderChunk);
            wake();
        },
        drop(renderChunk) {
            forget(renderChunk);
            meshRequests.drop(renderChunk);
        },
        isIdle: () => running === null,
        /** Whether everything has some mesh, if only a proxy mesh, and every edit is shown. */
        hasWholeView: () =>
            updates.length + edits.size + proxies.size === 0 &&
            !['edit', 'proxy'].includes(running),
        progress() {
            const left = backlog.size() + proxies.size * SHARES.proxy;
            return left === 0 ? 1 : workDone / (workDone + left);
        },
        stop: () => (isStopped = true),
    };
}
