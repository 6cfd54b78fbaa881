/** The bytes that a compressor takes between two yields. */
export const BATCH_BYTES = 16384;

// A higher level can take five times as long over flat colour, for a few per cent of the size.
const SETTINGS = { level: 3, mem: 4, mtime: 0 };

/**
 * A job that compresses `buffers`, an iterable of `total` bytes in all, with one of fflate's
 * stream classes. It gives the output as a list of byte arrays.
 */
export function* compress(Stream, buffers, total) {
    const output = [];
    // fflate hands over views of much larger buffers, which a copy lets go.
    const stream = new Stream(SETTINGS, (part) => output.push(new Uint8Array(part)));
    let done = 0;
    let hasFlushed = false;
    for (const buffer of buffers) {
        for (let at = 0; at < buffer.length; at += BATCH_BYTES) {
            stream.push(buffer.subarray(at, at + BATCH_BYTES));
            // Until its first flush, fflate gathers 96 KB and then compresses them in one go.
            if (!hasFlushed && done + at >= BATCH_BYTES) {
                stream.flush();
                hasFlushed = true;
            }
            yield (done + at) / total;
        }
        done += buffer.length;
    }
    stream.push(new Uint8Array(0), true);
    return output;
}
