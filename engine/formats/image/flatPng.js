import { joinBytes } from '../../arrays.js';
import { asPart, inBatches } from '../../jobs.js';
import {
    createBlock,
    drain,
    DRAIN_BYTES,
    LONGEST_MATCH,
    put,
    putMatch,
    SHORTEST_MATCH,
} from '../deflateBlock.js';
import { chunk, closingChunk, COLOUR_TYPES, INDEXED_LIMIT, openingChunks } from './pngChunks.js';

// PNG for flat colour, such as an atlas. A pixel is only ever matched with the one above it or the
// one to its left, so the cost is by the pixel and small.

const ZLIB_HEADER = [0x78, 0x01];
const NO_FILTER = 0;
const [ABOVE, LEFT] = [0, 1];
const ADLER_MODULUS = 65521;

function layoutFor(rgbas) {
    if (rgbas.length <= INDEXED_LIMIT) {
        return { colourType: COLOUR_TYPES.indexed, size: 1, palette: rgbas.flat() };
    }
    const isOpaque = rgbas.every((rgba) => rgba[3] === 255);
    return isOpaque
        ? { colourType: COLOUR_TYPES.rgb, size: 3 }
        : { colourType: COLOUR_TYPES.rgba, size: 4 };
}

/** A job giving each colour's `bytes`, and what they add to the two sums of an Adler-32. */
function* tabulate(rgbas, size) {
    const bytes = new Uint8Array(rgbas.length * size);
    const lows = new Int32Array(rgbas.length);
    const highs = new Int32Array(rgbas.length);
    const weights = new Array(256).fill(0);
    yield* inBatches(rgbas.length, (from, to) => {
        for (let id = from; id < to; id++) {
            for (let at = 0; at < size; at++) {
                const byte = (bytes[id * size + at] = size === 1 ? id : rgbas[id][at]);
                highs[id] += lows[id] += byte;
                weights[byte] = at === 3 && byte === 255 ? 64 : weights[byte] || 1;
            }
        }
    });
    weights[NO_FILTER] ||= 1;
    return { bytes, lows, highs, weights };
}

/** Adds the pixels from `start` to `end` to the stream, and to its checksum. */
function putRow(stream, pixels, start, end) {
    const { block, size, bytes, lows, highs } = stream;
    const { codes } = block;
    const width = end - start;
    const longest = Math.floor(LONGEST_MATCH / size);
    let { low, high } = stream;
    put(block, codes[NO_FILTER]);
    high += low;
    for (let at = start; at < end;) {
        const from = at;
        const id = pixels[at];
        const stop = at + longest < end ? at + longest : end;
        let source = ABOVE;
        let lowsBefore = 0;
        if (from > start && pixels[at - 1] === id) {
            while (at < stop && pixels[at] === id) at++;
            const run = at - from;
            lowsBefore = run * low + ((run * (run - 1)) >> 1) * lows[id];
            low += run * lows[id];
            high += run * highs[id];
            source = LEFT;
        } else {
            const isMatch = start > 0 && pixels[at - width] === id;
            let next = id;
            do {
                lowsBefore += low;
                low += lows[next];
                high += highs[next];
            } while (++at < stop && isMatch && (next = pixels[at]) === pixels[at - width]);
            if (!isMatch) source = -1;
        }
        high = (high + size * lowsBefore) % ADLER_MODULUS;
        low %= ADLER_MODULUS;
        const length = (at - from) * size;
        if (source >= 0 && length >= SHORTEST_MATCH) putMatch(block, length, source);
        else if (size === 1)
            for (let each = from; each < at; each++) put(block, codes[pixels[each]]);
        else for (let each = 0; each < size; each++) put(block, codes[bytes[id * size + each]]);
    }
    stream.low = low;
    stream.high = high;
}

/** A job giving a PNG file. `pixels` run top down, and each is an index into `rgbas`. */
export function* encodeFlatPng(pixels, width, height, rgbas) {
    const layout = layoutFor(rgbas);
    const { size } = layout;
    const { weights, ...tables } = yield* asPart(tabulate(rgbas, size), 0, 0);
    const stride = width * size + 1;
    const matchWeight = weights.reduce((sum, weight) => sum + weight) / size;
    const block = createBlock(weights, matchWeight, [stride, size]);
    const stream = { block, size, ...tables, low: 1, high: 0 };
    const chunks = [
        ...openingChunks(width, height, { ...layout, depth: 8 }),
        chunk('IDAT', ZLIB_HEADER),
    ];
    const putRows = (from, to) => {
        for (let row = from; row < to; row++)
            putRow(stream, pixels, row * width, (row + 1) * width);
        chunks.push(chunk('IDAT', drain(block)));
    };
    yield* inBatches(height, putRows, Math.floor(DRAIN_BYTES / stride));
    const { low, high } = stream;
    const ending = [...drain(block, true), high >> 8, high & 255, low >> 8, low & 255];
    return joinBytes([...chunks, chunk('IDAT', ending), closingChunk()]);
}
