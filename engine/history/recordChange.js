/**
 * A change to a record. If it exists on both sides, they hold only the fields that differ, and of
 * a layer's `objectOrder` only the stretch that differs, so a step is small however large the layer.
 *
 * @typedef {object} RecordChange
 * @property {'layers' | 'objects' | 'layerOrder'} table
 * @property {string} id
 * @property {?object} before
 * @property {?object} after
 * @property {number} [orderAt] - Where that stretch starts.
 */

function sameValue(a, b) {
    if (a === b) return true;
    if (!Array.isArray(a) || !Array.isArray(b)) return JSON.stringify(a) === JSON.stringify(b);
    return a.length === b.length && a.every((item, at) => sameValue(item, b[at]));
}

/** Cuts off the start and the end that both orders share, and gives the length of that start. */
function trimOrders(before, after) {
    const [a, b] = [before.objectOrder, after.objectOrder];
    const most = Math.min(a.length, b.length);
    let start = 0;
    let end = 0;
    while (start < most && a[start] === b[start]) start++;
    while (start + end < most && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
    before.objectOrder = a.slice(start, a.length - end);
    after.objectOrder = b.slice(start, b.length - end);
    return start;
}

/** @returns {?RecordChange} Null if the two are equal. */
export function recordChange(table, id, from, to) {
    if (table === 'layerOrder' || from === null || to === null) {
        const isSame = from === to || (from !== null && to !== null && sameValue(from, to));
        return isSame ? null : { table, id, before: from, after: to };
    }
    const change = { table, id, before: {}, after: {} };
    let differs = false;
    for (const field in to) {
        if (from[field] === to[field] || sameValue(from[field], to[field])) continue;
        if (from[field] !== undefined) change.before[field] = from[field];
        change.after[field] = to[field];
        differs = true;
    }
    if (change.after.objectOrder) change.orderAt = trimOrders(change.before, change.after);
    return differs ? change : null;
}
