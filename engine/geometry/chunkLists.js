import { cellIndex, chunkKeyAt } from '../project/lattice.js';

// Many cells or corners are kept as a Map from a chunk's key to their indexes in that chunk,
// which is how an edit writes them quickly.

/** Adds the points of a word, whose bit n is at `index + (n << shift)`. */
export function listBits(lists, chunkKey, index, bits, shift = 0) {
    if (bits === 0) return;
    if (!lists.has(chunkKey)) lists.set(chunkKey, []);
    const list = lists.get(chunkKey);
    for (let bit = 0, left = bits; left !== 0; bit++, left >>>= 1) {
        if (left & 1) list.push(index + (bit << shift));
    }
}

export function listCell(lists, x, y, z) {
    const chunkKey = chunkKeyAt(x, y, z);
    const list = lists.get(chunkKey);
    if (list === undefined) lists.set(chunkKey, [cellIndex(x, y, z)]);
    else list.push(cellIndex(x, y, z));
}

export const countListed = (lists) =>
    [...lists.values()].reduce((count, list) => count + list.length, 0);
