import { strToU8, Zlib } from 'fflate';

import { joinBytes } from '../../arrays.js';
import { asPart } from '../../jobs.js';
import { compress, BATCH_BYTES } from '../compress.js';
import { pixelsOf } from './pixelRuns.js';
import { chooseLayout } from './pngLayout.js';

const SIGNATURE = new Uint8Array([137, 80, 78, 71, 13, 10, 26, 10]);

const CRC_TABLE = new Int32Array(256).map((_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
    return crc;
});

function chunk(type, data) {
    const bytes = new Uint8Array(data.length + 12);
    const end = bytes.length - 4;
    bytes.set(strToU8(type), 4);
    bytes.set(data, 8);
    let crc = -1;
    for (let at = 4; at < end; at++) crc = CRC_TABLE[(crc ^ bytes[at]) & 255] ^ (crc >>> 8);
    const view = new DataView(bytes.buffer);
    view.setUint32(0, data.length);
    view.setInt32(end, ~crc);
    return bytes;
}

function header(width, height, { depth, colourType }) {
    const data = new Uint8Array(13);
    const view = new DataView(data.buffer);
    view.setUint32(0, width);
    view.setUint32(4, height);
    data.set([depth, colourType], 8);
    return chunk('IHDR', data);
}

function paletteChunks(pixels) {
    const rgba = new Uint8Array(new Int32Array(pixels).buffer);
    const alphas = rgba.filter((_, at) => at % 4 === 3);
    const colours = rgba.filter((_, at) => at % 4 !== 3);
    const isOpaque = alphas.every((alpha) => alpha === 255);
    return [chunk('PLTE', colours), ...(isOpaque ? [] : [chunk('tRNS', alphas)])];
}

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
    const chunks = [SIGNATURE, header(width, height, layout)];
    if (layout.palette) chunks.push(...paletteChunks(layout.palette));
    for (const part of parts) {
        if (part.length > 0) chunks.push(chunk('IDAT', part));
        yield 1;
    }
    return joinBytes([...chunks, chunk('IEND', new Uint8Array(0))]);
}
