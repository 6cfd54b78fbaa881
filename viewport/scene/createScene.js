import { createMeshScheduler } from './meshScheduler.js';
import { createCapturer } from './capture.js';
import { watchDepthRanks } from './depthRanks.js';
import { syncWithDocument } from './documentSync.js';
import { createUploadQueue } from './uploadQueue.js';
import { startPacker } from '../../engine/project/chunkPacker.js';
import { createPaintAtlas } from './paintAtlas.js';
import { createSceneState } from './sceneState.js';
import { createResidency } from './residency.js';
import { createMeshRequests } from './meshRequests.js';
import { createPreviews } from './previews.js';

const MEGABYTE = 2 ** 20;

const BUDGETS = {
    // LOD 0 meshes in memory.
    lod0Bytes: 64 * MEGABYTE,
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
    const { lod0Bytes, effectBytes, atlasTiles } = { ...BUDGETS, ...budgets };
    const waiters = new Set();
    const progressListeners = new Set();
    let progress = 1;
    let lastFrame = { draws: 0, triangles: 0, bytes: 0 };
    let connection = null;
    let isRestoring = false;

    const state = createSceneState(document.project);
    const uploads = createUploadQueue(state, onChange);
    const paint = createPaintAtlas(state, uploads, atlasTiles);
    const onLost = (renderChunk) => scheduler.edited([renderChunk]);
    const residency = createResidency(state, uploads, { files, lock, lod0Bytes, onLost });
    const meshRequests = createMeshRequests(
        { state, uploads, paint, residency },
        { effectBytes, onNotice },
    );
    const previews = createPreviews(document, { state, uploads, meshRequests });
    const scheduler = createMeshScheduler(
        { state, uploads, paint, residency, meshRequests, previews },
        { mesh, log, onChange },
    );
    const stopSync = syncWithDocument(document, { state, uploads, paint, scheduler });
    const ranks = watchDepthRanks(document, { state, uploads }, onChange);
    const capturer = createCapturer({ state, uploads, scheduler, ranks }, { until, fullMeshes });
    const chunkPacker = startPacker(document);

    function onChange() {
        [...waiters].forEach((check) => check());
        if (scheduler.progress() === progress) return;
        progress = scheduler.progress();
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

    /** For a still: `{ slot, lod0 }` with every effect, read back or made anew, and not kept. */
    async function fullMeshes(renderChunks) {
        const meshes = [];
        for (const renderChunk of renderChunks) {
            const isStored = !renderChunk.lacksEffects && residency.isEvicted(renderChunk);
            let lod0 = isStored ? await residency.readBack(renderChunk) : null;
            const task = lod0 === null ? meshRequests.preview(renderChunk).task : null;
            if (task !== null) [{ lod0 }] = await mesh([task]);
            if (lod0 !== null) meshes.push({ slot: renderChunk.slot, lod0 });
        }
        return meshes;
    }

    async function followFrame(frame) {
        lastFrame = frame;
        if (frame.eye.some((value, axis) => value !== state.eye[axis])) state.eye = frame.eye;
        previews.follow(frame.previewStep);
        paint.balance();
        const evicted = frame.missing.map(state.atSlot).filter(residency.isEvicted);
        if (isRestoring || evicted.length === 0) return;
        isRestoring = true;
        await residency.bringBack(evicted);
        isRestoring = false;
        onChange();
    }

    function disconnect() {
        if (connection !== null) capturer.loseRenderer();
        connection = null;
        uploads.connect(null);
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
            uploads.connect(send);
            return own;
        },
        /** Merges changes into the Display (see display.js), and gives the old one. */
        setDisplay(changes) {
            const before = state.display;
            state.display = { ...before, ...changes };
            uploads.display();
            return before;
        },
        /** `overlay` is `{ objectId?, lines?, triangles?, points?, colour, width?, onTop? }`. */
        setOverlay(name, overlay) {
            if (overlay !== null) state.overlays.set(name, overlay);
            if (overlay !== null || state.overlays.delete(name)) uploads.overlay(name);
        },
        /** Meshes `command(edit, n)` for each n of `{ first, last, start }`, changing nothing. */
        preparePreviews(range, command) {
            previews.begin(range, command);
            scheduler.wake();
        },
        clearPreviews() {
            previews.end();
            scheduler.wake();
        },
        capture: capturer.capture,
        onProgress(listener) {
            progressListeners.add(listener);
            return () => progressListeners.delete(listener);
        },
        /** Resolves once the renderer has been sent every mesh. */
        idle: () => until(() => scheduler.isIdle() && uploads.isEmpty() && !isRestoring),
        /** Resolves once it has been sent something, if only a proxy mesh, for every chunk. */
        firstView: () => until(() => scheduler.hasWholeView() && uploads.isEmpty()),
        stats: () => ({
            ...scheduler.counts,
            draws: lastFrame.draws,
            triangles: lastFrame.triangles,
            bytes: residency.bytes(),
            gpuBytes: lastFrame.bytes,
        }),
        /** For a low-memory warning. The renderer starts again, as a texture cannot shrink. */
        async shedMemory() {
            const before = residency.bytes();
            await residency.shed();
            if (residency.bytes() < before) uploads.resendAll();
        },
        dispose() {
            stopSync();
            ranks.stop();
            scheduler.stop();
            chunkPacker.stop();
            disconnect();
            capturer.loseRenderer();
            residency.close();
        },
    };
}
