/** The value under `key` in a Map or WeakMap, which `make()` gives the first time. */
export function remembered(map, key, make) {
    let value = map.get(key);
    if (value === undefined) map.set(key, (value = make()));
    return value;
}
