import { strToU8, Zip, ZipDeflate } from 'fflate';

import { joinBytes } from '../../arrays.js';

/** A zip file written as it goes, so that only its compressed form is ever held. */
export function createZip() {
    const output = [];
    const zip = new Zip((error, part) => {
        if (error) throw error;
        // fflate hands over views of much larger buffers, which a copy lets go.
        output.push(new Uint8Array(part));
    });

    /** Adds bytes that are compressed already. */
    function store(name, bytes) {
        // Not fflate's ZipPassThrough: streaming unzippers cannot find the end of such an entry.
        const entry = new ZipDeflate(name, { level: 0 });
        zip.add(entry);
        entry.push(bytes, true);
    }

    /** Starts a text file. No other file may be added until `end` is called. */
    function openText(name) {
        const entry = new ZipDeflate(name, { level: 1 });
        zip.add(entry);
        return {
            write: (text) => entry.push(strToU8(text)),
            end: () => entry.push(new Uint8Array(0), true),
        };
    }

    function finish() {
        zip.end();
        return joinBytes(output);
    }

    return { store, openText, finish };
}
