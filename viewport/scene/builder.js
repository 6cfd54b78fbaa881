import { nextTurn } from '../../engine/jobs.js';
import { clamp } from '../../engine/vector.js';
import { createBacklog } from './backlog.js';

// Decides what the mesh worker does next: edits, then the push preview, then sketches of all that
// has no mesh yet, then the backlog, nearest first, and last the far levels of new paint.

/** An edit of up to this many chunks is shown in one frame; a larger one fills in. */
const MOST_AT_ONCE = 128;
// A chunk with effects counts as this many.
const EFFECT_WEIGHT = 4;
const MOST_RENEWED_AT_ONCE = 8;
// Background batches are sized to take about this long, as an edit has to wait for one.
const BATCH_MS = 40;
const PREPARE_MS = 10;
const MOST_IN_BATCH = 512;
// What each kind of background work counts for in the progress.
const SHARES = { sketch: 0.125, background: 1, repaint: 0 };

export function createBuilder({ stock, outbox, paint, residency, tasks, previews }, options) {
    const { mesh, log, onChange } = options;
    const edits = new Set();
    const sketches = new Set();
    const repaints = new Set();
    const backlog = createBacklog(stock);
    const batchSizes = { sketch: 64, background: 1, repaint: 1 };
    const counts = { builds: 0, rebuilds: 0, repaints: 0 };
    let workDone = 0;
    let running = null;
    let isStopped = false;

    async function run(cause, orders) {
        record(cause, orders);
        const sent = orders.filter(({ task }) => task !== null);
        const results = sent.length > 0 ? await mesh(sent.map(({ task }) => task)) : [];
        sent.forEach((order, at) => (order.result = results[at]));
        return isStopped ? [] : orders;
    }

    /** A chunk's first mesh is a build, and any later one a rebuild. */
    function record(cause, orders) {
        const again = orders.filter(({ piece }) => piece.isMeshed).length;
        const first = orders.length - again;
        if (first > 0) log('mesh build', cause, first);
        if (again > 0)
            log(cause === 'repaint' ? 'far levels repainted' : 'mesh rebuild', cause, again);
        counts.builds += first;
        counts[cause === 'repaint' ? 'repaints' : 'rebuilds'] += again;
    }

    function defer(pieces) {
        for (const piece of pieces) {
            edits.delete(piece);
            backlog.add(piece);
            if (piece.bounds === null) sketches.add(piece);
        }
    }

    async function runEdits() {
        const pieces = [...edits];
        edits.clear();
        for (const piece of pieces) forget(piece);
        (await run('edit', pieces.map(tasks.edit))).forEach(tasks.accept);
    }

    async function runPaint() {
        await nextTurn();
        paint.catchUp();
    }

    async function runPreview() {
        const preview = previews.dryRunNext();
        previews.show(preview, await run('preview', preview.orders));
    }

    async function runBatch(kind, take, remaining) {
        const start = Date.now();
        const orders = [];
        do orders.push(tasks[kind](take()));
        while (
            remaining() > 0 &&
            orders.length < batchSizes[kind] &&
            Date.now() < start + PREPARE_MS
        );
        const done = await run(kind, orders);
        outbox.lazily(() => done.forEach(tasks.accept));
        const fitting = (orders.length * BATCH_MS) / Math.max(1, Date.now() - start);
        batchSizes[kind] = clamp(
            Math.floor(fitting),
            1,
            Math.min(MOST_IN_BATCH, 2 * orders.length),
        );
        workDone += orders.length * SHARES[kind];
        if (remaining() === 0) outbox.flush();
    }

    function runFrom(kind, set) {
        const pieces = set.values();
        const take = () => {
            const { value } = pieces.next();
            set.delete(value);
            return value;
        };
        return runBatch(kind, take, () => set.size);
    }

    function nextStep() {
        const weigh = (sum, { model }) => sum + (model.hasEffects ? EFFECT_WEIGHT : 1);
        if ([...edits].reduce(weigh, 0) > MOST_AT_ONCE) defer([...edits]);
        if (edits.size > 0) return ['edit', runEdits];
        previews.dropEnded();
        if (paint.isBehind()) return ['edit', runPaint];
        if (previews.hasWork()) return ['preview', runPreview];
        if (sketches.size > 0) return ['sketch', () => runFrom('sketch', sketches)];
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

    function forget(piece) {
        for (const queue of [edits, sketches, repaints, backlog]) queue.delete(piece);
    }

    function edited(pieces) {
        for (const piece of pieces) edits.add(piece);
        if (pieces.length > 0) wake();
    }

    return {
        counts,
        wake,
        edited,
        /** For all the pieces of a model that is new, or has to be meshed another way. */
        renew(pieces) {
            pieces.forEach(tasks.forgetEffects);
            if (pieces.length > MOST_RENEWED_AT_ONCE) defer(pieces);
            else edited(pieces);
            wake();
        },
        repainted(piece) {
            if (!backlog.has(piece)) repaints.add(piece);
            wake();
        },
        drop(piece) {
            forget(piece);
            tasks.drop(piece);
        },
        isIdle: () => running === null,
        /** Whether everything has some mesh, if only a sketch, and every edit is shown. */
        hasWholeView: () =>
            edits.size + sketches.size === 0 && !['edit', 'sketch'].includes(running),
        progress() {
            const left = backlog.size() + sketches.size * SHARES.sketch;
            return left === 0 ? 1 : workDone / (workDone + left);
        },
        stop: () => (isStopped = true),
    };
}
