import { strFromU8, strToU8 } from 'fflate';

// A container is a checksummed header of 32-bit words, then JSON, then typed arrays. Its jobs yield
// only after much work, so a small one is done in one go.

export const MAGIC = 0x4c584f56;
export const WORD = { magic: 0, sum: 1, mix: 2, length: 3, notLength: 4, version: 5, text: 6 };
export const HEADER_BYTES = 28;
export const SLICE_WORDS = 2 ** 15;
const SLICE_ARRAYS = 2048;

const padded = (length) => (length + 3) & ~3;

/**
 * @typedef {object} Contents
 * @property {*} value
 * @property {(index: number, Type: Function) => ArrayBufferView} arrayAt
 */

function advance({ sum, mix }, words, from, to) {
    for (let at = from; at < to; at++) {
        sum = (sum + words[at]) | 0;
        mix = (((mix << 7) | (mix >>> 25)) + sum) | 0;
    }
    return { sum, mix };
}

/** A Fletcher-style checksum over whole words: a CRC table costs several times as much with no JIT. */
export function* checksumsOf(words) {
    let checksums = { sum: 1, mix: 0 };
    for (let from = WORD.length; from < words.length; from += SLICE_WORDS) {
        if (from > SLICE_WORDS) yield from / words.length;
        checksums = advance(checksums, words, from, Math.min(words.length, from + SLICE_WORDS));
    }
    return checksums;
}

/** A job that gives what `JSON.stringify` does, but writes long lists near the top a part at a time. */
function* jsonOf(value, depth = 3) {
    const parts = [];
    if (Array.isArray(value) && value.length > SLICE_ARRAYS) {
        for (let at = 0; at < value.length; at += SLICE_ARRAYS) {
            parts.push(JSON.stringify(value.slice(at, at + SLICE_ARRAYS)).slice(1, -1));
            yield 0;
        }
        return `[${parts.join()}]`;
    }
    if (depth === 0 || value?.constructor !== Object) return JSON.stringify(value);
    for (const [name, field] of Object.entries(value)) {
        const text = yield* jsonOf(field, depth - 1);
        if (text !== undefined) parts.push(`${JSON.stringify(name)}:${text}`);
    }
    return `{${parts.join()}}`;
}

/** A job that gives the `bytes` of a container, and its `checksum`. */
export function* encodeContainer(value, arrays, version) {
    const sizes = new Array(arrays.length);
    let arrayBytes = 0;
    for (let index = 0; index < arrays.length; index++) {
        sizes[index] = arrays[index].byteLength;
        arrayBytes += padded(sizes[index]);
    }
    const text = strToU8(yield* jsonOf({ value, sizes }));
    let at = HEADER_BYTES + padded(text.length);
    const bytes = new Uint8Array(at + arrayBytes);
    bytes.set(text, HEADER_BYTES);
    for (let index = 0, rested = at; index < arrays.length; index++) {
        const { buffer, byteOffset, byteLength } = arrays[index];
        if (byteLength > 0) bytes.set(new Uint8Array(buffer, byteOffset, byteLength), at);
        at += padded(byteLength);
        if (index % SLICE_ARRAYS < SLICE_ARRAYS - 1 && at - rested < 16 * SLICE_WORDS) continue;
        rested = at;
        yield 0;
    }
    const words = new Int32Array(bytes.buffer);
    words.set([MAGIC, 0, 0, bytes.length, ~bytes.length, version, text.length]);
    const { sum, mix } = yield* checksumsOf(words);
    words[WORD.sum] = sum;
    words[WORD.mix] = mix;
    return { bytes, checksum: mix };
}

/** The bytes must start their buffer. */
export const wordsOf = (bytes) => new Int32Array(bytes.buffer, 0, bytes.length >> 2);

/** A job that gives a container's `{ version, checksum }`, or null if it has any flaw. */
export function* verifyContainer(bytes) {
    if (bytes.length < HEADER_BYTES) return null;
    const words = wordsOf(bytes);
    if (words[WORD.magic] !== MAGIC || words[WORD.length] !== bytes.length) return null;
    const { sum, mix } = yield* checksumsOf(words);
    const isIntact = sum === words[WORD.sum] && mix === words[WORD.mix];
    return isIntact ? { version: words[WORD.version], checksum: mix } : null;
}

/** @returns {Contents} It verifies nothing, and throws if the text cannot be parsed. */
export function readContainer(bytes) {
    const textEnd = HEADER_BYTES + wordsOf(bytes)[WORD.text];
    const { value, sizes } = JSON.parse(strFromU8(bytes.subarray(HEADER_BYTES, textEnd)));
    const starts = [padded(textEnd)];
    for (let at = 0; at < sizes.length; at++) starts.push(starts[at] + padded(sizes[at]));
    return {
        value,
        // A copy, since a view would keep the whole file in memory.
        arrayAt: (index, Type) =>
            new Type(bytes.buffer.slice(starts[index], starts[index] + sizes[index])),
    };
}
