import { createId } from '../../engine/project/project.js';
import { byNearness } from './sceneState.js';

// Keeps LOD 0 meshes within a byte budget. Far ones go to the cache folder, and come back from
// it when the camera wants them, so that moving never rebuilds.

const FOLDER = 'meshes';
const EVICT_TO_SHARE = 0.85;
// A returning mesh pushes out only those that are this much further off.
const SWAP_MARGIN = 1.3;
const FAR_BLOCKS = 256;

export function createResidency(state, uploads, { files, lock, lod0Bytes, onLost }) {
    const id = createId();
    const folder = `${FOLDER}/${id}`;
    let budget = lod0Bytes;
    let bytes = 0;
    let serial = 0;
    let isFull = false;
    // The cache is only an aid: a failed removal leaves a file for the next opening to clear.
    const remove = (path) => files.remove(path).catch(() => {});
    // Every tab has a folder, and holds its lock from before the first write.
    const locked = lock(id);
    let queue = Promise.all([locked, clearAbandoned()]);
    const inTurn = (work) => (queue = queue.then(work));

    async function clearAbandoned() {
        const names = await files.list(FOLDER).catch(() => []);
        const clear = async (name) => {
            const unlock = await lock(name);
            if (unlock === null) return;
            await remove(`${FOLDER}/${name}`);
            unlock();
        };
        await Promise.all(names.map(clear));
    }

    const resident = () =>
        byNearness(
            state,
            state.all().filter(({ lod0 }) => lod0 !== null),
        );

    function keep(renderChunk, lod0) {
        bytes += (lod0?.byteLength ?? 0) - (renderChunk.lod0?.byteLength ?? 0);
        renderChunk.lod0 = lod0;
        uploads.renderChunk(renderChunk, 'lod0');
    }

    async function evict(renderChunk) {
        const { lod0 } = renderChunk;
        if (lod0 === null) return;
        if (renderChunk.cachePath === null) {
            const path = `${folder}/${serial++}`;
            const stored = new Uint8Array(lod0.buffer, lod0.byteOffset, lod0.byteLength);
            isFull = await files.write(path, stored).then(
                () => false,
                () => true,
            );
            if (isFull || renderChunk.lod0 !== lod0) return remove(path);
            renderChunk.cachePath = path;
        }
        return keep(renderChunk, null);
    }

    async function evictFurthest(renderChunks, shouldGo) {
        while (renderChunks.length > 0 && shouldGo(renderChunks[renderChunks.length - 1])) {
            await evict(renderChunks.pop());
            if (isFull) return;
        }
    }

    /** An evicted mesh, or null if the cache has lost it. */
    async function readBack({ cachePath, lod0Bytes: length }) {
        const stored = await files.read(cachePath).catch(() => null);
        return stored?.length === length ? new Int32Array(new Uint8Array(stored).buffer) : null;
    }

    async function restore(renderChunk) {
        const { cachePath } = renderChunk;
        const lod0 = await readBack(renderChunk);
        if (renderChunk.cachePath !== cachePath) return;
        if (lod0 !== null) {
            keep(renderChunk, lod0);
        } else {
            renderChunk.cachePath = null;
            onLost(renderChunk);
        }
    }

    const isEvicted = (renderChunk) => Boolean(renderChunk?.cachePath) && renderChunk.lod0 === null;

    return {
        bytes: () => bytes,
        /** Whether the cache refused its last write. */
        isFull: () => isFull,
        isEvicted,
        readBack,
        /** Gives a render chunk a new LOD 0, or null as it goes. */
        replace(renderChunk, lod0) {
            if (renderChunk.cachePath !== null) remove(renderChunk.cachePath);
            renderChunk.cachePath = null;
            renderChunk.lod0Bytes = lod0?.byteLength ?? 0;
            keep(renderChunk, lod0);
        },
        trim: () =>
            bytes <= budget
                ? null
                : inTurn(() => evictFurthest(resident(), () => bytes > budget * EVICT_TO_SHARE)),
        /** Brings evicted render chunks back, as far as there is room. */
        bringBack: (renderChunks) =>
            inTurn(async () => {
                const others = resident();
                for (const renderChunk of byNearness(state, renderChunks.filter(isEvicted))) {
                    const lacksRoom = () => bytes + renderChunk.lod0Bytes > budget;
                    const yields = ({ range }) => range > renderChunk.range * SWAP_MARGIN;
                    await evictFurthest(others, (other) => lacksRoom() && yields(other));
                    if (!lacksRoom() && isEvicted(renderChunk)) await restore(renderChunk);
                }
            }),
        /** For a low-memory warning: evicts all that is far, and halves the budget. */
        shed: () =>
            inTurn(async () => {
                await evictFurthest(resident(), ({ range }) => range > FAR_BLOCKS);
                budget = Math.max(budget / 2, lod0Bytes / 4);
                await evictFurthest(resident(), () => bytes > budget);
            }),
        close: () =>
            inTurn(async () => {
                await remove(folder);
                (await locked)?.();
            }),
    };
}
