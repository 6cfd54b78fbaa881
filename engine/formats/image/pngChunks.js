import { strToU8 } from 'fflate';

import { crc32 } from '../crc32.js';

const SIGNATURE = new Uint8Array([137, 80, 78, 71, 13, 10, 26, 10]);

export const COLOUR_TYPES = { rgb: 2, indexed: 3, rgba: 6 };
export const INDEXED_LIMIT = 256;

export function chunk(type, data) {
    const bytes = new Uint8Array(data.length + 12);
    const end = bytes.length - 4;
    bytes.set(strToU8(type), 4);
    bytes.set(data, 8);
    const view = new DataView(bytes.buffer);
    view.setUint32(0, data.length);
    view.setInt32(end, crc32(bytes.subarray(4, end)));
    return bytes;
}

/** All that comes before the pixels. An indexed picture has a `palette` of RGBA bytes. */
export function openingChunks(width, height, { depth, colourType, palette }) {
    const header = new Uint8Array(13);
    const view = new DataView(header.buffer);
    view.setUint32(0, width);
    view.setUint32(4, height);
    header.set([depth, colourType], 8);
    const chunks = [SIGNATURE, chunk('IHDR', header)];
    if (colourType !== COLOUR_TYPES.indexed) return chunks;
    const alphas = palette.filter((_, at) => at % 4 === 3);
    const colours = palette.filter((_, at) => at % 4 !== 3);
    const isOpaque = alphas.every((alpha) => alpha === 255);
    return [...chunks, chunk('PLTE', colours), ...(isOpaque ? [] : [chunk('tRNS', alphas)])];
}

export const closingChunk = () => chunk('IEND', []);
