import { enlarged } from '../../arrays.js';

// Growing lists of integer triples, which hold a mesh's points, normals, vertices and triangles.
// Triple `id` is at `values[3 * id]`. `values` is replaced when the list grows.

const FIRST_SLOTS = 256;

export const createTriples = () => ({
    values: new Int32Array(48),
    count: 0,
    slots: null,
    known: 0,
});

/** Adds a triple with no look for an equal one, and gives its id. */
export function appendTriple(list, a, b, c) {
    const at = list.count * 3;
    let values = list.values;
    if (at === values.length) values = list.values = enlarged(values, at * 2);
    values[at] = a;
    values[at + 1] = b;
    values[at + 2] = c;
    return list.count++;
}

/** Linear probing: the hash slot that holds this triple's id plus one, or the free slot where it belongs. */
function slotOf(values, slots, a, b, c) {
    const mask = slots.length - 1;
    const hash = Math.imul(a, 0x9e3779b1) + Math.imul(b, 0x85ebca77) + Math.imul(c, 0xc2b2ae3d);
    let slot = (Math.imul(hash ^ (hash >>> 15), 0x27d4eb2f) >>> Math.clz32(mask)) & mask;
    while (slots[slot] !== 0) {
        const at = slots[slot] * 3 - 3;
        if (values[at] === a && values[at + 1] === b && values[at + 2] === c) break;
        slot = (slot + 1) & mask;
    }
    return slot;
}

function growSlots(list) {
    const { values, slots: old } = list;
    const slots = new Int32Array(old.length * (old.length < 2 ** 20 ? 4 : 2));
    for (let slot = 0; slot < old.length; slot++) {
        if (old[slot] === 0) continue;
        const at = old[slot] * 3 - 3;
        slots[slotOf(values, slots, values[at], values[at + 1], values[at + 2])] = old[slot];
    }
    list.slots = slots;
}

/** The id of a triple, which is added if this function has not met it before. */
export function shareTriple(list, a, b, c) {
    const slots = (list.slots ??= new Int32Array(FIRST_SLOTS));
    const slot = slotOf(list.values, slots, a, b, c);
    if (slots[slot] !== 0) return slots[slot] - 1;
    const id = appendTriple(list, a, b, c);
    slots[slot] = id + 1;
    if (++list.known * 2 > slots.length) growSlots(list);
    return id;
}

/** The id of a shared triple, or -1. */
export const findTriple = ({ values, slots }, a, b, c) => slots[slotOf(values, slots, a, b, c)] - 1;

export const usedValues = ({ values, count }) => values.subarray(0, count * 3);
