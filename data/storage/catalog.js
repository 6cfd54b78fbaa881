// Which pack holds each entry's current value, and which packs are worth rewriting.

export const PACK_BYTES = 512 * 1024;
const SMALL_PACK_BYTES = PACK_BYTES / 4;
const SMALL_PACK_LIMIT = 8;

/**
 * A pack is `{ number, checksum, keys, bytes, liveBytes }`. A place is
 * `{ pack, bytes, isDeletion, copies }`, where `copies` counts the packs that have the key, with a
 * current value or an old one.
 */
export const createCatalog = (nextPack) => ({ packs: new Set(), places: new Map(), nextPack });

export function addPack(catalog, number = catalog.nextPack++) {
    const pack = { number, checksum: 0, keys: [], bytes: 0, liveBytes: 0, isDoomed: false };
    catalog.packs.add(pack);
    return pack;
}

/** Notes an entry in a pack, and tells whether it is current: it is unless another pack's is. */
export function addEntry(catalog, pack, key, value, bytes) {
    let place = catalog.places.get(key);
    if (place === undefined) {
        place = { pack: null, bytes: 0, isDeletion: false, copies: 0 };
        catalog.places.set(key, place);
    }
    place.copies++;
    pack.keys.push(key);
    pack.bytes += bytes;
    if (place.pack !== null) return false;
    place.pack = pack;
    place.bytes = bytes;
    place.isDeletion = value === null;
    pack.liveBytes += bytes;
    return true;
}

/** Notes that a key's stored value is out of date. */
export function outdate(catalog, key) {
    const place = catalog.places.get(key);
    if (!place?.pack) return;
    place.pack.liveBytes -= place.bytes;
    place.pack = null;
}

/** A deletion that hides no older value any more need not be kept. */
export function outdateIfSpent(catalog, place, key) {
    if (place.isDeletion && place.copies === 1) outdate(catalog, key);
}

/** Has the pack that holds a key retired at the next chance, however full it is. */
export function doomPackOf(catalog, key) {
    const pack = catalog.places.get(key)?.pack;
    if (pack) pack.isDoomed = true;
}

// Merging packs of like size means that an entry is moved only a few times in its life.
function smallestOfLikeSize(packs) {
    packs.sort((a, b) => a.liveBytes - b.liveBytes);
    let total = packs[0].liveBytes + packs[1].liveBytes;
    let count = 2;
    while (count < packs.length && packs[count].liveBytes <= 2 * total) {
        total += packs[count++].liveBytes;
    }
    return packs.slice(0, count);
}

/**
 * Drops the packs that are mostly out of date, and small ones once there are many. Gives the keys
 * whose current values went with them, and so must be written again.
 */
export function retirePacks(catalog) {
    const retiring = [];
    const small = [];
    catalog.packs.forEach((pack) => {
        if (pack.isDoomed || pack.liveBytes * 2 <= pack.bytes) retiring.push(pack);
        else if (pack.liveBytes < SMALL_PACK_BYTES) small.push(pack);
    });
    if (small.length > SMALL_PACK_LIMIT) retiring.push(...smallestOfLikeSize(small));
    const homeless = [];
    for (const pack of retiring) {
        catalog.packs.delete(pack);
        pack.keys.forEach((key) => {
            const place = catalog.places.get(key);
            if (place.pack === pack) {
                homeless.push(key);
                place.pack = null;
            }
            if (--place.copies === 0) catalog.places.delete(key);
            else outdateIfSpent(catalog, place, key);
        });
    }
    return homeless;
}
