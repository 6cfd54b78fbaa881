// Which pack holds each entry's current value, and which packs are worth compacting, as in any
// log-structured store.

export const PACK_BYTES = 512 * 1024;
const SMALL_PACK_BYTES = PACK_BYTES / 4;
const SMALL_PACK_LIMIT = 8;

/**
 * A pack is `{ number, checksum, keys, bytes, liveBytes }`. A location is
 * `{ pack, bytes, isTombstone, copies }`, where `copies` counts the packs that have the key, with a
 * current value or an old one.
 */
export const createPackIndex = (nextPack) => ({ packs: new Set(), locations: new Map(), nextPack });

export function addPack(packIndex, number = packIndex.nextPack++) {
    const pack = { number, checksum: 0, keys: [], bytes: 0, liveBytes: 0, mustRewrite: false };
    packIndex.packs.add(pack);
    return pack;
}

/** Notes an entry in a pack, and tells whether it is current: it is unless another pack's is. */
export function addEntry(packIndex, pack, key, value, bytes) {
    let location = packIndex.locations.get(key);
    if (location === undefined) {
        location = { pack: null, bytes: 0, isTombstone: false, copies: 0 };
        packIndex.locations.set(key, location);
    }
    location.copies++;
    pack.keys.push(key);
    pack.bytes += bytes;
    if (location.pack !== null) return false;
    location.pack = pack;
    location.bytes = bytes;
    location.isTombstone = value === null;
    pack.liveBytes += bytes;
    return true;
}

/** Notes that a key's stored value is out of date. */
export function outdate(packIndex, key) {
    const location = packIndex.locations.get(key);
    if (!location?.pack) return;
    location.pack.liveBytes -= location.bytes;
    location.pack = null;
}

/** A tombstone that hides no older value any more need not be kept. */
export function outdateIfSpent(packIndex, location, key) {
    if (location.isTombstone && location.copies === 1) outdate(packIndex, key);
}

/** Has the pack that holds a key retired at the next chance, however full it is. */
export function markPackForRewrite(packIndex, key) {
    const pack = packIndex.locations.get(key)?.pack;
    if (pack) pack.mustRewrite = true;
}

// Size-tiered compaction: by merging packs of like size, an entry is moved only a few times in its life.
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
 * A job that drops the packs that are mostly out of date, and small ones once there are many. It gives
 * the keys whose current values went with them, and so must be written again.
 */
export function* retirePacks(packIndex) {
    const retiring = [];
    const small = [];
    packIndex.packs.forEach((pack) => {
        if (pack.mustRewrite || pack.liveBytes * 2 <= pack.bytes) retiring.push(pack);
        else if (pack.liveBytes < SMALL_PACK_BYTES) small.push(pack);
    });
    if (small.length > SMALL_PACK_LIMIT) retiring.push(...smallestOfLikeSize(small));
    const displaced = [];
    for (const pack of retiring) {
        packIndex.packs.delete(pack);
        pack.keys.forEach((key) => {
            const location = packIndex.locations.get(key);
            if (location.pack === pack) {
                displaced.push(key);
                location.pack = null;
            }
            if (--location.copies === 0) packIndex.locations.delete(key);
            else outdateIfSpent(packIndex, location, key);
        });
        yield 0;
    }
    return displaced;
}
