import { createTileSet } from '../../engine/project/tileSet.js';
import { sharedChunkKey, tileEntryKey } from './format/entries.js';

/**
 * The reference-counted entries, which are stored once however many others use them: each
 * different tile as `{ id, key, texels }`, and each shared chunk as `{ id, key, chunk }`.
 * `onUnused(key)` hears of one that nothing uses any more.
 */
export function createSharedEntries(onUnused) {
    const tiles = createTileSet();
    const byChunk = new Map();
    const byKey = new Map();
    const byUser = new Map();
    let nextId = 0;

    function add(entry) {
        nextId = Math.max(nextId, entry.id + 1);
        byKey.set(entry.key, entry);
        return entry;
    }

    function drop(entry) {
        if (entry.texels) tiles.remove(entry);
        else byChunk.delete(entry.chunk);
        byKey.delete(entry.key);
        onUnused(entry.key);
    }

    /** A job that makes `entries` the ones that the entry `userKey` uses, in place of any others. */
    function* assign(userKey, entries) {
        const former = byUser.get(userKey) ?? [];
        entries.forEach((entry) => entry.uses++);
        if (entries.length > 0) byUser.set(userKey, entries);
        else byUser.delete(userKey);
        for (const entry of former) if (--entry.uses === 0) yield* release(entry);
    }

    function* release(entry) {
        drop(entry);
        if (entry.chunk) yield* assign(entry.key, []);
        yield 0;
    }

    return {
        addTile: (texels, id = nextId) =>
            add(tiles.add({ id, key: tileEntryKey(id), texels, uses: 0 })),
        addChunk(chunk, id = nextId) {
            byChunk.set(chunk, { id, key: sharedChunkKey(id, chunk.key), chunk, uses: 0 });
            return add(byChunk.get(chunk));
        },
        findTile: tiles.find,
        findChunk: (chunk) => byChunk.get(chunk),
        withKey: (key) => byKey.get(key),
        assign,
        *releaseUnused() {
            for (const entry of byKey.values()) if (entry.uses === 0) yield* release(entry);
        },
    };
}
