// JSON that holds typed arrays. Each is taken out, and leaves `{ $array: its type, at: its index }`.

const TYPES = {
    Uint8Array,
    Uint8ClampedArray,
    Uint16Array,
    Uint32Array,
    Int8Array,
    Int16Array,
    Int32Array,
    Float32Array,
    Float64Array,
};

function mapMembers(value, change) {
    if (Array.isArray(value)) return value.map(change);
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(Object.entries(value).map(([key, member]) => [key, change(member)]));
}

/** Gives `value` as plain JSON, and adds its typed arrays to `arrays`. */
export function splitArrays(value, arrays) {
    if (!ArrayBuffer.isView(value)) return mapMembers(value, (at) => splitArrays(at, arrays));
    const $array = Object.keys(TYPES).find((name) => value instanceof TYPES[name]);
    return { $array, at: arrays.push(value) - 1 };
}

/** The reverse, where the arrays start at index `first` of a container. */
export function restoreArrays(json, arrayAt, first = 0) {
    if (json?.$array) return arrayAt(first + json.at, TYPES[json.$array]);
    return mapMembers(json, (member) => restoreArrays(member, arrayAt, first));
}
