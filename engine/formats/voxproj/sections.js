import { Deflate, Inflate, strToU8 } from 'fflate';

import { joinBytes } from '../../arrays.js';
import { asPart } from '../../jobs.js';
import { Refusal } from '../../Refusal.js';
import { encodeContainer, readContainer, verifyContainer } from '../../serialise/container.js';
import { compress } from '../compress.js';
import { checkLimits, FILE_BYTES_LIMIT, MAGIC, MEGABYTE } from './limits.js';

// A project file is its magic and its version, then sections: two lengths, packed and unpacked,
// and a deflated container whose value lists `[kind, value, index of its first array]`.

export const VERSION = 1;

const HEADER_BYTES = MAGIC.length + 4;
const SECTION_BYTES = MEGABYTE / 4;
const SECTION_BYTES_LIMIT = 32 * MEGABYTE;
const SECTION_LIMIT = 2 ** 16;
// Deflate packs at most a thousand to one, so this bounds the work between two yields.
const INFLATE_BYTES = 2048;

export const damaged = () => new Refusal('projects.file.damaged');

const wordBytes = (...words) => new Uint8Array(new Uint32Array(words).buffer);

/** Gathers entries into a file. `add` and `finish` are jobs, and `finish` gives the bytes. */
export function createSectionWriter() {
    const parts = [strToU8(MAGIC), wordBytes(VERSION)];
    const written = { packed: HEADER_BYTES, unpacked: 0 };
    let open = { entries: [], arrays: [], size: 0 };

    function* flush() {
        const { bytes } = yield* encodeContainer(open.entries, open.arrays, VERSION);
        open = { entries: [], arrays: [], size: 0 };
        const packed = joinBytes(yield* compress(Deflate, [bytes], bytes.length));
        parts.push(wordBytes(packed.length, bytes.length), packed);
        written.packed += 8 + packed.length;
        written.unpacked += bytes.length;
        checkLimits({ megabytes: written.unpacked / MEGABYTE });
        if (written.packed > FILE_BYTES_LIMIT || bytes.length > SECTION_BYTES_LIMIT) {
            throw new Refusal('projects.file.fileTooLarge', { limit: FILE_BYTES_LIMIT / MEGABYTE });
        }
    }

    return {
        *add(kind, value, arrays = []) {
            if (open.size >= SECTION_BYTES) yield* flush();
            open.entries.push([kind, value, open.arrays.length]);
            open.arrays.push(...arrays);
            open.size += JSON.stringify(value).length;
            for (const { byteLength } of arrays) open.size += byteLength;
            yield 1;
        },
        *finish() {
            yield* flush();
            return joinBytes(parts);
        },
    };
}

/** The sections' places, which show at once if the file is cut off or too large. */
function listSections(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    if (view.getUint32(MAGIC.length, true) > VERSION) throw new Refusal('projects.file.newer');
    if (view.getUint32(MAGIC.length, true) < 1) throw damaged();
    const sections = [];
    for (let at = HEADER_BYTES; at < bytes.length;) {
        const size = view.getUint32(at + 4, true);
        const end = at + 8 + view.getUint32(at, true);
        if (end > bytes.length || size > SECTION_BYTES_LIMIT) throw damaged();
        if (sections.push({ packed: bytes.subarray(at + 8, end), size }) > SECTION_LIMIT)
            throw damaged();
        at = end;
    }
    checkLimits({ megabytes: sections.reduce((sum, { size }) => sum + size, 0) / MEGABYTE });
    return sections;
}

function* unpack({ packed, size }) {
    const bytes = new Uint8Array(size);
    let filled = 0;
    const stream = new Inflate((part) => {
        if (filled + part.length > size) throw damaged();
        bytes.set(part, filled);
        filled += part.length;
    });
    for (let at = 0; at < packed.length; at += INFLATE_BYTES) {
        stream.push(packed.subarray(at, at + INFLATE_BYTES), at + INFLATE_BYTES >= packed.length);
        yield 0;
    }
    if ((yield* verifyContainer(bytes)) === null) throw damaged();
    return readContainer(bytes);
}

/** A job that runs the job `read(kind, value, arrayAt, first)` for each of a file's entries. */
export function* readEntries(bytes, read) {
    function* readSection(section) {
        const { value: entries, arrayAt } = yield* unpack(section);
        // Entries that claimed the same array could unpack to far more than the file's limit.
        let claimed = 0;
        const claim = (index, Type) => {
            const array = arrayAt(index, Type);
            if ((claimed += array.byteLength) > section.size) throw damaged();
            return array;
        };
        for (const [kind, value, first] of entries) {
            yield* read(kind, value, claim, first);
            yield 0;
        }
    }
    const sections = listSections(bytes);
    for (const [done, section] of sections.entries()) {
        yield* asPart(readSection(section), done / sections.length, done / sections.length);
    }
}
