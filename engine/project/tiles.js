import { TILE_TEXELS } from './lattice.js';

// A tile is a Uint16Array of 256 palette indexes, where 0 shows the block's colour.

const POOL_LIMIT = 8192;
const WORDS = TILE_TEXELS / 2;

// Sharded by a few texels, since one table of 100,000 tiles takes 100 ms to rehash.
const SHARDS = Array.from({ length: 32 }, () => new WeakMap());
const pool = new Map();

const wordsOf = (texels) => new Int32Array(texels.buffer, texels.byteOffset, WORDS);

/** A hash of a finished tile's texels. Only a blank tile has the hash 0. */
export function tileHash(texels) {
    const hashes = SHARDS[(texels[0] + 3 * texels[85] + 5 * texels[136] + 7 * texels[255]) & 31];
    let hash = hashes.get(texels);
    if (hash === undefined) {
        const words = wordsOf(texels);
        let painted = 0;
        hash = 1;
        for (let at = 0; at < WORDS; at++) {
            painted |= words[at];
            hash = ((hash << 5) - hash + (hash >>> 23) + words[at]) | 0;
        }
        hash = painted === 0 ? 0 : (hash & 0x3fffffff) | 1;
        hashes.set(texels, hash);
    }
    return hash;
}

export function sameTile(a, b) {
    if (a === b) return true;
    if (a === null || b === null || tileHash(a) !== tileHash(b)) return false;
    const first = wordsOf(a);
    const second = wordsOf(b);
    for (let at = 0; at < WORDS; at++) if (first[at] !== second[at]) return false;
    return true;
}

/** Finishes a tile: gives null if it is blank, else one array for it and its recent equals. */
export function shareTile(texels) {
    const hash = tileHash(texels);
    if (hash === 0) return null;
    const known = pool.get(hash) ?? null;
    if (sameTile(known, texels)) return known;
    if (pool.size >= POOL_LIMIT) pool.clear();
    pool.set(hash, texels);
    return texels;
}
