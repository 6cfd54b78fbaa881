import { enlarged } from '../../arrays.js';

/**
 * A growing list of integer triples: a mesh's points, normals, vertices or triangles.
 *
 * @typedef {object} Triples
 * @property {Int32Array} values - Triple `id` is at `3 * id`. It is replaced when the list grows.
 * @property {number} count
 * @property {?object[]} shards - Hash tables of the shared triples' ids, with linear probing.
 */

const FIRST_SLOTS = 256;

// Rehashing millions of ids at once would hold the thread for seconds. So a table that outgrows
// this many slots becomes many, which then grow one at a time.
const UNSHARDED_SLOTS = 2 ** 14;
const SHARDS = 256;

export const createTriples = () => ({
    values: new Int32Array(48),
    count: 0,
    shards: null,
    lastShard: null,
});

/** Makes room for this many more triples, and gives `values`. */
export function reserveTriples(list, more) {
    const needed = (list.count + more) * 3;
    if (needed > list.values.length) {
        list.values = enlarged(list.values, Math.ceil(needed * (needed < 2 ** 20 ? 2 : 1.4)));
    }
    return list.values;
}

/** Adds a triple with no look for an equal one, and gives its id. */
export function appendTriple(list, a, b, c) {
    const at = list.count * 3;
    const values = at + 3 > list.values.length ? reserveTriples(list, 1) : list.values;
    values[at] = a;
    values[at + 1] = b;
    values[at + 2] = c;
    return list.count++;
}

/** Adds each of the triples in `source`, plus `a`, `b` and `c`. */
export function stampTriples(list, source, a, b, c) {
    const end = source.length;
    const values = reserveTriples(list, end / 3);
    for (let at = 0, next = list.count * 3; at < end; at += 3, next += 3) {
        values[next] = source[at] + a;
        values[next + 1] = source[at + 1] + b;
        values[next + 2] = source[at + 2] + c;
    }
    list.count += end / 3;
}

/** Each shard fills to a different load, so that they do not all grow in the same moment. */
const createShard = (slots, number) => ({
    slots: new Int32Array(slots),
    number,
    room: Math.floor(slots * (0.4 + (0.3 * number) / SHARDS)),
});

/** The id of a shared triple. If there is none, `~slot` for the free slot in `lastShard`. */
export function findTriple(list, a, b, c) {
    const { values, shards } = list;
    const sum = Math.imul(a, 0x9e3779b1) + Math.imul(b, 0x85ebca77) + Math.imul(c, 0xc2b2ae3d);
    const hash = Math.imul(sum ^ (sum >>> 15), 0x27d4eb2f);
    const { slots } = (list.lastShard = shards[(hash >>> 24) & (shards.length - 1)]);
    const mask = slots.length - 1;
    let slot = (hash >> 8) & mask;
    // Slots hold ids plus one.
    for (let at = slots[slot] * 3; at !== 0; at = slots[slot] * 3) {
        if (values[at - 3] === a && values[at - 2] === b && values[at - 1] === c) {
            return slots[slot] - 1;
        }
        slot = (slot + 1) & mask;
    }
    return ~slot;
}

function growShard(list, { slots, number }) {
    const { values, shards } = list;
    if (shards.length > 1)
        shards[number] = createShard(slots.length * (slots.length < 2 ** 12 ? 4 : 2), number);
    else if (slots.length < UNSHARDED_SLOTS) shards[0] = createShard(slots.length * 4, 0);
    else list.shards = Array.from({ length: SHARDS }, (_, at) => createShard(2 ** 10, at));
    for (let old = 0; old < slots.length; old++) {
        const at = slots[old] * 3;
        if (at === 0) continue;
        const slot = ~findTriple(list, values[at - 3], values[at - 2], values[at - 1]);
        list.lastShard.slots[slot] = slots[old];
        list.lastShard.room--;
    }
}

/** The id of a triple, which is added if this function has not met it before. */
export function shareTriple(list, a, b, c) {
    list.shards ??= [createShard(FIRST_SLOTS, 0)];
    const found = findTriple(list, a, b, c);
    if (found >= 0) return found;
    const id = appendTriple(list, a, b, c);
    const shard = list.lastShard;
    shard.slots[~found] = id + 1;
    if (--shard.room <= 0) growShard(list, shard);
    return id;
}

export const usedValues = ({ values, count }) => values.subarray(0, count * 3);

/**
 * Trims a list that is complete, to an array of this `Type`. It gives an empty list that has the old
 * array, as lists that grew afresh each time would leave more garbage than data.
 */
export function retireTriples(list, Type = Int32Array) {
    const next = { ...createTriples(), values: list.values };
    list.values = new Type(usedValues(list));
    list.shards = list.lastShard = null;
    return next;
}
