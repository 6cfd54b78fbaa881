// A chunk's painted faces, as the hash table that the shaders search. An entry is four words:
// the tile key plus one, the tile's slot in the atlas (0 for none), its mean tint, and its
// shares with the count of painted texels above them. It uses open addressing with linear probing.

// Small enough that no product overflows, which shaders need not survive.
export const PAINT_HASH = { multiplier: 5779, lowShift: 7, highShift: 17 };

const LEAST_ENTRIES = 16;

export const createPaintTable = () => ({
    words: new Int32Array(4 * LEAST_ENTRIES),
    count: 0,
    // The entries written since the table was last sent, or null to send it whole.
    stale: null,
});

function indexOf(words, key) {
    const mask = words.length / 4 - 1;
    const product = key * PAINT_HASH.multiplier;
    let index = ((product >> PAINT_HASH.lowShift) ^ (product >> PAINT_HASH.highShift)) & mask;
    while (words[4 * index] !== 0 && words[4 * index] !== key + 1) index = (index + 1) & mask;
    return index;
}

function grow(table) {
    const old = table.words;
    const words = new Int32Array(2 * old.length);
    for (let from = 0; from < old.length; from += 4) {
        if (old[from] === 0) continue;
        const to = 4 * indexOf(words, old[from] - 1);
        for (let word = 0; word < 4; word++) words[to + word] = old[from + word];
    }
    table.words = words;
    table.stale = null;
}

export function setPaintEntry(table, key, atlasSlot, { tint, shares, painted }) {
    if (table.words[4 * indexOf(table.words, key)] === 0) {
        table.count++;
        if (2 * table.count > table.words.length / 4) grow(table);
    }
    const index = indexOf(table.words, key);
    table.words[4 * index] = key + 1;
    table.words[4 * index + 1] = atlasSlot;
    table.words[4 * index + 2] = tint;
    table.words[4 * index + 3] = shares | (painted << 16);
    table.stale?.add(index);
}
