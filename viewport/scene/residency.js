import { createId } from '../../engine/project/project.js';
import { byNearness } from './stock.js';

// Keeps level-0 meshes within a byte budget. Far ones go to the cache folder, and come back from
// it when the camera wants them, so that moving never rebuilds.

const FOLDER = 'meshes';
const EVICT_TO_SHARE = 0.85;
// A returning mesh pushes out only those that are this much further off.
const SWAP_MARGIN = 1.3;
const FAR_BLOCKS = 256;

export function createResidency(stock, outbox, { files, lock, fineBytes, onLost }) {
    const id = createId();
    const folder = `${FOLDER}/${id}`;
    let budget = fineBytes;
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
            stock,
            stock.all().filter(({ fine }) => fine !== null),
        );

    function keep(piece, fine) {
        bytes += (fine?.byteLength ?? 0) - (piece.fine?.byteLength ?? 0);
        piece.fine = fine;
        outbox.piece(piece, 'fine');
    }

    async function evict(piece) {
        const { fine } = piece;
        if (fine === null) return;
        if (piece.cachePath === null) {
            const path = `${folder}/${serial++}`;
            const stored = new Uint8Array(fine.buffer, fine.byteOffset, fine.byteLength);
            isFull = await files.write(path, stored).then(
                () => false,
                () => true,
            );
            if (isFull || piece.fine !== fine) return remove(path);
            piece.cachePath = path;
        }
        return keep(piece, null);
    }

    async function evictFurthest(pieces, shouldGo) {
        while (pieces.length > 0 && shouldGo(pieces[pieces.length - 1])) {
            await evict(pieces.pop());
            if (isFull) return;
        }
    }

    async function restore(piece) {
        const { cachePath } = piece;
        const stored = await files.read(cachePath).catch(() => null);
        if (piece.cachePath !== cachePath) return;
        if (stored?.length === piece.fineBytes) {
            keep(piece, new Int32Array(new Uint8Array(stored).buffer));
        } else {
            piece.cachePath = null;
            onLost(piece);
        }
    }

    const isEvicted = (piece) => Boolean(piece?.cachePath) && piece.fine === null;

    return {
        bytes: () => bytes,
        /** Whether the cache refused its last write. */
        isFull: () => isFull,
        isEvicted,
        /** Gives a piece a new level 0, or null as it goes. */
        replace(piece, fine) {
            if (piece.cachePath !== null) remove(piece.cachePath);
            piece.cachePath = null;
            piece.fineBytes = fine?.byteLength ?? 0;
            keep(piece, fine);
        },
        trim: () =>
            bytes <= budget
                ? null
                : inTurn(() => evictFurthest(resident(), () => bytes > budget * EVICT_TO_SHARE)),
        /** Brings evicted pieces back, as far as there is room. `atAnyRange` makes more room. */
        bringBack: (pieces, { atAnyRange = false } = {}) =>
            inTurn(async () => {
                const others = resident();
                for (const piece of byNearness(stock, pieces.filter(isEvicted))) {
                    const lacksRoom = () => bytes + piece.fineBytes > budget;
                    const yields = ({ range }) => atAnyRange || range > piece.range * SWAP_MARGIN;
                    await evictFurthest(others, (other) => lacksRoom() && yields(other));
                    if (!lacksRoom() && isEvicted(piece)) await restore(piece);
                }
            }),
        /** For a low-memory warning: evicts all that is far, and halves the budget. */
        shed: () =>
            inTurn(async () => {
                await evictFurthest(resident(), ({ range }) => range > FAR_BLOCKS);
                budget = Math.max(budget / 2, fineBytes / 4);
                await evictFurthest(resident(), () => bytes > budget);
            }),
        close: () =>
            inTurn(async () => {
                await remove(folder);
                (await locked)?.();
            }),
    };
}
