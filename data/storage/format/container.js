import { strFromU8, strToU8 } from 'fflate';

import { Refusal } from '../../../engine/Refusal.js';
import { createPacer } from '../pacer.js';
import { FORMAT_VERSION, upgrade } from './version.js';

// Every project file is a header of 32-bit words, then JSON, then typed arrays.

const MAGIC = 0x4c584f56;
const WORD = { magic: 0, sum: 1, mix: 2, length: 3, notLength: 4, version: 5, textLength: 6 };
const HEADER_BYTES = 28;
const SLICE_WORDS = 2 ** 18;

const padded = (length) => (length + 3) & ~3;

export const damaged = () => new Refusal('projects.damaged');

const startChecksums = () => ({ sum: 1, mix: 0, at: WORD.length });

// Works a word at a time: a CRC table costs several times as much with no JIT.
function advance(checksums, words, end) {
    let { sum, mix, at } = checksums;
    for (; at < end; at++) {
        sum = (sum + words[at]) | 0;
        mix = (((mix << 7) | (mix >>> 25)) + sum) | 0;
    }
    return { sum, mix, at };
}

async function checksumsInSlices(words) {
    const pacer = createPacer();
    let checksums = startChecksums();
    while (checksums.at < words.length) {
        if (pacer.isDue()) await pacer.rest();
        checksums = advance(checksums, words, Math.min(words.length, checksums.at + SLICE_WORDS));
    }
    return checksums;
}

/** Gives the `bytes` of a file holding a JSON `value` and typed `arrays`, and its `checksum`. */
export function encodeContainer(value, arrays = [], version = FORMAT_VERSION) {
    const sizes = arrays.map((array) => array.byteLength);
    const text = strToU8(JSON.stringify({ value, sizes }));
    let at = HEADER_BYTES + padded(text.length);
    const bytes = new Uint8Array(sizes.reduce((total, size) => total + padded(size), at));
    bytes.set(text, HEADER_BYTES);
    arrays.forEach(({ buffer, byteOffset, byteLength }) => {
        if (byteLength > 0) bytes.set(new Uint8Array(buffer, byteOffset, byteLength), at);
        at += padded(byteLength);
    });
    const words = new Int32Array(bytes.buffer);
    words.set([MAGIC, 0, 0, bytes.length, ~bytes.length, version, text.length]);
    // Never sliced, since timers can stop in the background, just when a step must get out.
    const { sum, mix } = advance(startChecksums(), words, words.length);
    words[WORD.sum] = sum;
    words[WORD.mix] = mix;
    return { bytes, checksum: mix };
}

/**
 * Gives a file's `{ value, arrayAt(index, Type), checksum }`, or null if its writing never
 * finished. Any other flaw is refused.
 */
export async function decodeContainer(stored) {
    if (stored.length < HEADER_BYTES) return null;
    const bytes = stored.byteOffset === 0 ? stored : new Uint8Array(stored);
    const words = new Int32Array(bytes.buffer, 0, bytes.length >> 2);
    // After a power cut a file can have its length but none of its contents.
    if (words.every((word) => word === 0)) return null;
    const length = words[WORD.length];
    if (words[WORD.magic] !== MAGIC || words[WORD.notLength] !== ~length) throw damaged();
    if (bytes.length < length) return null;
    const { sum, mix } = await checksumsInSlices(words);
    if (bytes.length > length || sum !== words[WORD.sum] || mix !== words[WORD.mix])
        throw damaged();

    const textEnd = HEADER_BYTES + words[WORD.textLength];
    const version = words[WORD.version];
    // Only the header is sure to be laid out the same in a later version.
    const file = version > FORMAT_VERSION ? null : readBody(bytes, textEnd);
    return { ...upgrade(file, version), checksum: mix };
}

function readBody(bytes, textEnd) {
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
