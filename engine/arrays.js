'worklet';

/** One typed array of this `Type` with the `parts` end to end. */
export function joinArrays(Type, parts) {
    const joined = new Type(parts.reduce((sum, part) => sum + part.length, 0));
    let at = 0;
    for (const part of parts) {
        joined.set(part, at);
        at += part.length;
    }
    return joined;
}

export const joinBytes = (parts) => joinArrays(Uint8Array, parts);

/** A longer copy of an Int32Array. */
export function enlarged(words, length) {
    const larger = new Int32Array(length);
    larger.set(words);
    return larger;
}
