import { readRecord } from '../../../engine/history/patch.js';
import { chunkBounds } from '../../../engine/project/bounds.js';
import { chunkRuns, createChunk, packChunk } from '../../../engine/project/chunk.js';

// A project is stored as entries, each with a key, a JSON value and perhaps typed arrays.
// The value null says that what older packs hold under the key is gone.

const COLOURS_PER_PAGE = 256;
const NO_PAIRS = new Int32Array(0);

export const recordKey = (table, id) => `${table}/${id}`;
export const chunkEntryKey = (objectId, key) => `chunk/${objectId}/${key}`;
export const tileEntryKey = (id) => `tile/${id}`;
const paletteKey = (page) => `palette/${page}`;

/** The keys of the palette pages that hold the entries from `from` up to `to`. */
export function paletteKeys(from, to) {
    const keys = new Set();
    for (let index = from; index < to; index++) {
        keys.add(paletteKey(Math.floor(index / COLOURS_PER_PAGE)));
    }
    return keys;
}

/** The chunk that a key names, if it names one and the project has it. */
export function chunkNamed(project, key) {
    const [kind, objectId, chunkKey] = key.split('/');
    if (kind !== 'chunk') return undefined;
    return project.volumes.get(objectId)?.chunks.get(Number(chunkKey));
}

/** Does the slow part of capturing a chunk, whose results the chunk keeps. */
export function prepareChunk(chunk) {
    const wasPacked = chunk.rows === null;
    chunkRuns(chunk);
    chunkBounds(chunk);
    if (wasPacked && chunk.rows !== null) packChunk(chunk);
}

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

function captureChunk(chunk) {
    prepareChunk(chunk);
    const { count, bounds, table, runs, offsets, tiles } = chunk;
    return {
        value: [count, bounds && [bounds.min, bounds.max], [...table]],
        arrays: [runs, pairsOf(offsets)],
        tiles: { keys: [...tiles.keys()], texels: [...tiles.values()] },
    };
}

/**
 * What the project now holds under a key, as `{ value, arrays }` that later edits leave alone.
 * A chunk also has its `tiles`, whose ids become its last array.
 */
export function captureEntry(project, key) {
    const [kind, id] = key.split('/');
    if (kind === 'chunk') {
        const chunk = chunkNamed(project, key);
        return chunk ? captureChunk(chunk) : { value: null, arrays: [] };
    }
    if (kind === 'palette') {
        const start = Number(id) * COLOURS_PER_PAGE;
        return {
            value: project.palette.entries.slice(start, start + COLOURS_PER_PAGE),
            arrays: [],
        };
    }
    return { value: readRecord(project, kind, id), arrays: [] };
}

/** Gives a packed `chunk` with no tiles yet, and `tilePairs` of tile key and tile id. */
export function restoreChunk(key, [count, bounds, table], arrayAt, first) {
    const chunk = createChunk(key);
    chunk.count = count;
    chunk.bounds = bounds && { min: bounds[0], max: bounds[1] };
    chunk.table = table;
    chunk.runs = arrayAt(first, Uint16Array);
    const offsets = arrayAt(first + 1, Int32Array);
    for (let at = 0; at < offsets.length; at += 2) chunk.offsets.set(offsets[at], offsets[at + 1]);
    return { chunk, tilePairs: arrayAt(first + 2, Int32Array) };
}
