import { addEntry, addPack, PACK_BYTES } from './packIndex.js';
import { encodeFile } from './format/storedFile.js';
import { runPaced } from './pacing.js';

// A pack's value lists `[key, value, index of its first array, size]` for each entry.

const sizeOf = (key, value, arrays) =>
    arrays.reduce((total, array) => total + array.byteLength, key.length) +
    JSON.stringify(value).length;

/** Gathers entries into new packs, which go to `write(kind, number, bytes)`. */
export function createPackWriter(packIndex, write, pacer) {
    let open = null;
    return {
        add(key, value, arrays) {
            open ??= { pack: addPack(packIndex), entries: [], arrays: [] };
            const size = sizeOf(key, value, arrays);
            open.entries.push([key, value, open.arrays.length, size]);
            open.arrays.push(...arrays);
            addEntry(packIndex, open.pack, key, value, size);
        },
        isFull: () => open !== null && open.pack.bytes >= PACK_BYTES,
        async flush() {
            if (open === null) return;
            const { pack, entries, arrays } = open;
            open = null;
            const { bytes, checksum } = await runPaced(encodeFile(entries, arrays), pacer);
            pack.checksum = checksum;
            await write('pack', pack.number, bytes);
        },
    };
}
