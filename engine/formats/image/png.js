import { strToU8, Zlib } from 'fflate';

import { compress, joinBytes, PIECE_BYTES } from '../compress.js';

const SIGNATURE = new Uint8Array([137, 80, 78, 71, 13, 10, 26, 10]);
const BIT_DEPTH = 8;
const COLOUR_TYPE_RGBA = 6;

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

function header(width, height) {
    const data = new Uint8Array(13);
    const view = new DataView(data.buffer);
    view.setUint32(0, width);
    view.setUint32(4, height);
    data.set([BIT_DEPTH, COLOUR_TYPE_RGBA], 8);
    return chunk('IHDR', data);
}

// Each row starts with the filter byte 0: flat colours deflate well as they are.
function* scanlines(rgba, stride, height) {
    const rowsAtOnce = Math.max(1, Math.floor(PIECE_BYTES / (stride + 1)));
    for (let top = 0; top < height; top += rowsAtOnce) {
        const rows = Math.min(rowsAtOnce, height - top);
        const piece = new Uint8Array(rows * (stride + 1));
        for (let row = 0; row < rows; row++) {
            const start = (top + row) * stride;
            piece.set(rgba.subarray(start, start + stride), row * (stride + 1) + 1);
        }
        yield piece;
    }
}

/** A job that turns top-down, straight-alpha RGBA bytes into a PNG file. */
export function* encodePng(rgba, width, height) {
    const stride = width * 4;
    const parts = yield* compress(Zlib, scanlines(rgba, stride, height), (stride + 1) * height);
    const chunks = [SIGNATURE, header(width, height)];
    for (const part of parts) {
        if (part.length > 0) chunks.push(chunk('IDAT', part));
        yield 1;
    }
    return joinBytes([...chunks, chunk('IEND', new Uint8Array(0))]);
}
