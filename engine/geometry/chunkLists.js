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

export const countListed = (lists) =>
    [...lists.values()].reduce((count, list) => count + list.length, 0);
