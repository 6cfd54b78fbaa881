import { Refusal } from '../../../engine/Refusal.js';
import {
    encodeContainer,
    readContainer,
    verifyContainer,
} from '../../../engine/serialise/container.js';
import { correctOneByte } from './repair.js';
import { FORMAT_VERSION, upgrade } from './version.js';

/**
 * A file of a project's folder, in today's format.
 *
 * @typedef {object} StoredFile
 * @property {*} value
 * @property {Function} arrayAt - See engine/serialise/container.js.
 * @property {number} checksum
 * @property {number} size - In bytes.
 * @property {boolean} wasCorrected
 */

// A file under another's name has a good checksum too.
const IS_OF_KIND = {
    manifest: (value, number) => value?.step === number && Array.isArray(value.packs),
    pack: (value) => Array.isArray(value),
    step: (value, number) => value?.number === number,
    thumbnail: () => true,
};

export const encodeFile = (value, arrays = []) => encodeContainer(value, arrays, FORMAT_VERSION);

const atStartOfBuffer = (bytes) => (bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes));

/** A job that gives a StoredFile, or null if it is damaged. One of a later version is refused. */
export function* decodeFile(stored, kind, number) {
    let bytes = atStartOfBuffer(stored);
    let header = yield* verifyContainer(bytes);
    const wasCorrected = header === null;
    if (wasCorrected) {
        bytes = yield* correctOneByte(bytes);
        header = bytes && (yield* verifyContainer(bytes));
    }
    if (header === null) return null;
    // Only the header is sure to be laid out the same in a later version.
    if (header.version > FORMAT_VERSION) throw new Refusal('projects.newerFormat');
    const { value, arrayAt } = readContainer(bytes);
    if (!IS_OF_KIND[kind](value, number)) return null;
    const { version, checksum } = header;
    const size = bytes.length;
    return { value: upgrade(kind, value, version), arrayAt, checksum, size, wasCorrected };
}

/** The `{ value, arrayAt }` of a damaged file, none of it to be trusted, or null. */
export function decodeRemains(stored) {
    try {
        return readContainer(atStartOfBuffer(stored));
    } catch {
        return null;
    }
}
