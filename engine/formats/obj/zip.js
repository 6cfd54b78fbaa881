import { strToU8, Zip, ZipDeflate } from 'fflate';

import { inBatches } from '../../jobs.js';
import { crc32 } from '../crc32.js';
import { createBlock, drain, DRAIN_BYTES, putBytes } from '../deflateBlock.js';

const DEFLATED = 8;

// How common each character is in an OBJ file.
const COMMON = { '0123456789': 500, '/': 850, ' ': 550, '\n.': 170, 'fv-': 90, nt: 30 };
const OBJ_WEIGHTS = Array.from({ length: 256 }, (_, byte) => {
    const group = Object.keys(COMMON).find((letters) =>
        letters.includes(String.fromCharCode(byte)),
    );
    return COMMON[group] ?? 1;
});

/** A zip file written as it goes, so that only its compressed form is ever held. */
export function createZip() {
    const output = [];
    const zip = new Zip((error, part) => {
        if (error) throw error;
        // fflate hands over views of much larger buffers, which a copy lets go.
        output.push(part.length < part.buffer.byteLength ? new Uint8Array(part) : part);
    });

    /** A job that adds a file at fflate's compression `level`. */
    function* add(name, bytes, level) {
        // Not fflate's ZipPassThrough: streaming unzippers cannot find the end of such an entry.
        const entry = new ZipDeflate(name, { level });
        zip.add(entry);
        const push = (from, to) => entry.push(bytes.subarray(from, to), to === bytes.length);
        yield* inBatches(bytes.length, push, DRAIN_BYTES);
    }

    /** Starts an OBJ file, which is only Huffman coded. Add no other until `end` is called. */
    function openObj(filename) {
        const entry = { filename, compression: DEFLATED, size: 0, crc: 0 };
        const block = createBlock(OBJ_WEIGHTS);
        zip.add(entry);
        function write(text) {
            const bytes = strToU8(text);
            entry.size += bytes.length;
            entry.crc = crc32(bytes, entry.crc);
            for (let at = 0; at < bytes.length; at += DRAIN_BYTES) {
                putBytes(block, bytes.subarray(at, at + DRAIN_BYTES));
                entry.ondata(null, drain(block), false);
            }
        }
        return { write, end: () => entry.ondata(null, drain(block, true), true) };
    }

    /** A job giving the zip's bytes. */
    function* finish() {
        zip.end();
        const bytes = new Uint8Array(output.reduce((sum, part) => sum + part.length, 0));
        let length = 0;
        const copy = (from, to) => {
            for (const part of output.slice(from, to)) {
                bytes.set(part, length);
                length += part.length;
            }
        };
        yield* inBatches(output.length, copy, 64);
        return bytes;
    }

    return { add, openObj, finish };
}
