import { Zlib } from 'fflate';

import { joinBytes } from '../../arrays.js';
import { asPart } from '../../jobs.js';
import { compress, BATCH_BYTES } from '../compress.js';
import { pixelsOf } from './pixelRuns.js';
import { chunk, closingChunk, openingChunks } from './pngChunks.js';
import { chooseLayout } from './pngLayout.js';

// Each row starts with the filter byte 0: flat colours deflate well as they are.
function* scanlines(pixels, width, height, stride, packRow) {
    const words = new Int32Array(width + 2);
    const packed = new Uint8Array(words.buffer, 0, stride);
    const rowsAtOnce = Math.max(1, Math.floor(BATCH_BYTES / (stride + 1)));
    for (let top = 0; top < height; top += rowsAtOnce) {
        const rows = Math.min(rowsAtOnce, height - top);
        const buffer = new Uint8Array(rows * (stride + 1));
        for (let row = 0; row < rows; row++) {
            const start = (top + row) * width;
            packRow(words, pixels.subarray(start, start + width));
            buffer.set(packed, row * (stride + 1) + 1);
        }
        yield buffer;
    }
}

/** A job that turns top-down, straight-alpha RGBA bytes into a PNG file. */
export function* encodePng(rgba, width, height) {
    const layout = yield* asPart(chooseLayout(rgba), 0, 0.05);
    const stride = Math.ceil((width * layout.bitsAPixel) / 8);
    const rows = scanlines(pixelsOf(rgba), width, height, stride, layout.packRow);
    const parts = yield* asPart(compress(Zlib, rows, (stride + 1) * height), 0.05, 1);
    const chunks = openingChunks(width, height, layout);
    for (const part of parts) {
        if (part.length > 0) chunks.push(chunk('IDAT', part));
        yield 1;
    }
    return joinBytes([...chunks, closingChunk()]);
}
