import { Refusal } from '../Refusal.js';
import { IMPORT_FORMATS } from './index.js';

const startsWith = (bytes, magic) =>
    [...magic].every((letter, at) => bytes[at] === letter.charCodeAt(0));

/** Refuses a file that none of `formats` could take. Call it before reading a file into memory. */
export function checkFileSize(length, formats = IMPORT_FORMATS) {
    const limit = Math.max(...formats.map(({ byteLimit }) => byteLimit));
    if (length > limit) throw new Refusal('importing.fileTooLarge', { limit: limit / 2 ** 20 });
}

/**
 * A job that reads a file by its magic bytes, whatever it is called, and gives `{ project, warnings }`.
 * `names` holds a `name`, `layerName` and `objectName` for whatever the file leaves unnamed.
 */
export function* importProject(bytes, names) {
    if (bytes.length === 0) throw new Refusal('importing.emptyFile');
    const format = IMPORT_FORMATS.find(({ magic }) => startsWith(bytes, magic));
    if (format === undefined) throw new Refusal('importing.wrongType');
    checkFileSize(bytes.length, [format]);
    return yield* format.read(bytes, names);
}
