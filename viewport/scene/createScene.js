import { createBuilder } from './builder.js';
import { createCapturer } from './capture.js';
import { followDocument } from './follow.js';
import { createOutbox } from './outbox.js';
import { startPacker } from '../../engine/project/chunkPacker.js';
import { createPaint } from './paint.js';
import { createStock } from './stock.js';
import { createResidency } from './residency.js';
import { createTasks } from './tasks.js';
import { createPreviews } from './previews.js';

const MEGABYTE = 2 ** 20;

const BUDGETS = {
    // Level-0 meshes in memory.
    fineBytes: 64 * MEGABYTE,
    // Meshes with effects, in memory and in the cache folder together.
    effectBytes: 512 * MEGABYTE,
    atlasTiles: 2 ** 17,
};

const lockAlone = async () => () => null;

/**
 * The meshes and paint of an open document, kept up to date for whichever renderer is attached.
 * `mesh(tasks)` is the mesh worker, `files` the cache folder, and `onNotice` gets a string key.
 * `lock(id)` gives a function that unlocks, or null if another tab holds that id.
 */
export function createScene(document, options) {
    const { mesh, files, lock = lockAlone, onNotice, log = console.debug, budgets } = options;
    const { fineBytes, effectBytes, atlasTiles } = { ...BUDGETS, ...budgets };
    const waiters = new Set();
    const progressListeners = new Set();
    let progress = 1;
    let lastFrame = { draws: 0, triangles: 0, bytes: 0 };
    let connection = null;
    let isRestoring = false;

    const stock = createStock(document.project);
    const outbox = createOutbox(stock, onChange);
    const paint = createPaint(stock, outbox, atlasTiles);
    const onLost = (piece) => builder.edited([piece]);
    const residency = createResidency(stock, outbox, { files, lock, fineBytes, onLost });
    const tasks = createTasks({ stock, outbox, paint, residency }, { effectBytes, onNotice });
    const previews = createPreviews(document, { stock, outbox, tasks });
    const builder = createBuilder(
        { stock, outbox, paint, residency, tasks, previews },
        { mesh, log, onChange },
    );
    const capturer = createCapturer({ stock, outbox, residency, builder }, until);
    const unfollow = followDocument(document, { stock, outbox, paint, builder });
    const packer = startPacker(document);

    function onChange() {
        [...waiters].forEach((check) => check());
        if (builder.progress() === progress) return;
        progress = builder.progress();
        progressListeners.forEach((listener) => listener(progress));
    }

    function until(test, signal) {
        return new Promise((resolve) => {
            const check = () => {
                if (!test()) return;
                waiters.delete(check);
                signal?.removeEventListener('abort', check);
                resolve();
            };
            waiters.add(check);
            signal?.addEventListener('abort', check);
            check();
        });
    }

    async function followFrame(frame) {
        lastFrame = frame;
        if (frame.eye.some((value, axis) => value !== stock.eye[axis])) stock.eye = frame.eye;
        previews.follow(frame.previewStep);
        paint.balance();
        const evicted = frame.missing.map(stock.atSlot).filter(residency.isEvicted);
        if (isRestoring || evicted.length === 0) return;
        isRestoring = true;
        await residency.bringBack(evicted);
        isRestoring = false;
        onChange();
    }

    function disconnect() {
        if (connection !== null) capturer.loseRenderer();
        connection = null;
        outbox.connect(null);
    }

    return {
        /** Sends everything to a new renderer. Gives `{ onReport, detach }` for its side. */
        attach(send) {
            disconnect();
            const own = {
                onReport(report) {
                    if (connection !== own) return;
                    if (report.type === 'frame') followFrame(report);
                    else capturer.answer(report);
                    onChange();
                },
                detach: () => connection === own && disconnect(),
            };
            connection = own;
            capturer.gainRenderer();
            outbox.connect(send);
            return own;
        },
        /** Merges in any of `{ grid, blockLines, texelGrid, cutters, background }`; gives the old. */
        setDisplay(changes) {
            const before = stock.display;
            stock.display = { ...before, ...changes };
            outbox.display();
            return before;
        },
        /** `overlay` is `{ objectId?, lines?, triangles?, points?, colour, width?, onTop? }`. */
        setOverlay(name, overlay) {
            if (overlay !== null) stock.overlays.set(name, overlay);
            if (overlay !== null || stock.overlays.delete(name)) outbox.overlay(name);
        },
        /** Meshes `command(edit, n)` for each n of `{ first, last, start }`, changing nothing. */
        preparePreviews(range, command) {
            previews.begin(range, command);
            builder.wake();
        },
        clearPreviews() {
            previews.end();
            builder.wake();
        },
        capture: capturer.capture,
        onProgress(listener) {
            progressListeners.add(listener);
            return () => progressListeners.delete(listener);
        },
        /** Resolves once the renderer has been sent every mesh. */
        idle: () => until(() => builder.isIdle() && outbox.isEmpty() && !isRestoring),
        /** Resolves once it has been sent something, if only a sketch, for every chunk. */
        sketched: () => until(() => builder.hasWholeView() && outbox.isEmpty()),
        stats: () => ({
            ...builder.counts,
            draws: lastFrame.draws,
            triangles: lastFrame.triangles,
            bytes: residency.bytes(),
            gpuBytes: lastFrame.bytes,
        }),
        /** For a low-memory warning. The renderer starts again, as a texture cannot shrink. */
        async shedMemory() {
            const before = residency.bytes();
            await residency.shed();
            if (residency.bytes() < before) outbox.resendAll();
        },
        dispose() {
            unfollow();
            builder.stop();
            packer.stop();
            disconnect();
            capturer.loseRenderer();
            residency.close();
        },
    };
}
