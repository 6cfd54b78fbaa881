import { chunkBounds } from '../project/bounds.js';
import { chunkRuns, createChunk, packChunk } from '../project/chunk.js';

// A stored chunk is the value `[count, [min, max] or null, table]` and three arrays: its runs, its
// offsets as pairs of corner index and offset, and its tiles as pairs of tile key and tile id.

const NO_PAIRS = new Int32Array(0);
const SLICE_TILES = 256;

function pairsOf(map) {
    if (map.size === 0) return NO_PAIRS;
    const pairs = new Int32Array(map.size * 2);
    let at = 0;
    map.forEach((value, key) => {
        pairs[at++] = key;
        pairs[at++] = value;
    });
    return pairs;
}

/** A copy of a chunk that later edits leave alone. It is cheap, as runs and texels never change. */
export function snapshotChunk(chunk) {
    const wasPacked = chunk.rows === null;
    const runs = chunkRuns(chunk);
    const bounds = chunkBounds(chunk);
    if (wasPacked && chunk.rows !== null) packChunk(chunk);
    return {
        value: [chunk.count, bounds && [bounds.min, bounds.max], [...chunk.table]],
        runs,
        offsets: pairsOf(chunk.offsets),
        tileKeys: [...chunk.tiles.keys()],
        tiles: [...chunk.tiles.values()],
    };
}

/** A job that gives a snapshot's three arrays. `idOf(texels)` numbers its tiles. */
export function* chunkArrays({ runs, offsets, tileKeys, tiles }, idOf) {
    const pairs = tiles.length === 0 ? NO_PAIRS : new Int32Array(tiles.length * 2);
    for (let at = 0; at < tiles.length; at++) {
        pairs[at * 2] = tileKeys[at];
        pairs[at * 2 + 1] = idOf(tiles[at]);
        if (at % SLICE_TILES === SLICE_TILES - 1) yield at / tiles.length;
    }
    return [runs, offsets, pairs];
}

/** A stored chunk's three arrays, which start at index `first` of a container. */
export const readChunkArrays = (arrayAt, first) => ({
    runs: arrayAt(first, Uint16Array),
    offsets: arrayAt(first + 1, Int32Array),
    tilePairs: arrayAt(first + 2, Int32Array),
});

/** A packed chunk, with no tiles yet. */
export function restoreChunk(key, [count, bounds, table], { runs, offsets }) {
    const chunk = createChunk(key);
    chunk.count = count;
    chunk.bounds = bounds && { min: bounds[0], max: bounds[1] };
    chunk.table = table;
    chunk.runs = runs;
    for (let at = 0; at < offsets.length; at += 2) chunk.offsets.set(offsets[at], offsets[at + 1]);
    return chunk;
}

/** A job that gives a restored chunk its tiles. One that `texelsOf(id)` lacks is left bare. */
export function* restoreTiles(chunk, { tilePairs }, texelsOf) {
    for (let at = 0; at < tilePairs.length; at += 2) {
        const texels = texelsOf(tilePairs[at + 1]);
        if (texels) chunk.tiles.set(tilePairs[at], texels);
        if (at > 0 && at % (2 * SLICE_TILES) === 0) yield at / tilePairs.length;
    }
}
