import { tileEntryKey } from './format/entries.js';
import { createTileSet } from '../../engine/project/tileSet.js';

/**
 * The tiles that stored chunks use, each different one once, as `{ id, key, texels, uses }`.
 * `onUnused(key)` hears of one that no chunk uses any more.
 */
export function createTileStore(onUnused) {
    const distinct = createTileSet();
    const byKey = new Map();
    const byChunk = new Map();
    let nextId = 0;

    function add(texels, id = nextId) {
        const tile = distinct.add({ id, key: tileEntryKey(id), texels, uses: 0 });
        nextId = Math.max(nextId, id + 1);
        byKey.set(tile.key, tile);
        return tile;
    }

    function drop(tile) {
        distinct.remove(tile);
        byKey.delete(tile.key);
        onUnused(tile.key);
    }

    return {
        add,
        find: distinct.find,
        withKey: (key) => byKey.get(key),
        /** Makes `tiles` the ones that a chunk uses, in place of those it did. */
        assign(chunkKey, tiles) {
            tiles.forEach((tile) => tile.uses++);
            byChunk.get(chunkKey)?.forEach((tile) => --tile.uses === 0 && drop(tile));
            if (tiles.length > 0) byChunk.set(chunkKey, tiles);
            else byChunk.delete(chunkKey);
        },
        dropUnused: () => byKey.forEach((tile) => tile.uses === 0 && drop(tile)),
    };
}
