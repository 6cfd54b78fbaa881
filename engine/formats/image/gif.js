import { strToU8 } from 'fflate';

import { joinBytes } from '../../arrays.js';
import { channelsOf } from '../../project/colour.js';
import { CLEAR_INDEX, indexOfPixel } from './gifPalette.js';
import { createLzw, MINIMUM_CODE_SIZE } from './lzw.js';
import { forEachRun } from './pixelRuns.js';

const SUB_BLOCK = 255;

const GLOBAL_TABLE_OF_256 = 0xf7;
const KEEP_FRAME = 1 << 2;
// Without clearing, each frame would show through the next one's transparent pixels.
const CLEAR_FRAME_AND_TRANSPARENT = (2 << 2) | 1;
const TRAILER = [0x3b];

const short = (value) => [value & 255, value >> 8];

function fileHeader(width, height, colours) {
    const table = new Uint8Array(256 * 3);
    colours.forEach((rgb, at) => table.set(channelsOf(rgb), at * 3));
    const screen = [...short(width), ...short(height), GLOBAL_TABLE_OF_256, CLEAR_INDEX, 0];
    const loopForever = [0x21, 0xff, 11, ...strToU8('NETSCAPE2.0'), 3, 1, ...short(0), 0];
    return joinBytes([strToU8('GIF89a'), screen, table, loopForever]);
}

function frameHeader(width, height, delay, transparent) {
    const flags = transparent ? CLEAR_FRAME_AND_TRANSPARENT : KEEP_FRAME;
    const control = [0x21, 0xf9, 4, flags, ...short(delay), CLEAR_INDEX, 0];
    const image = [0x2c, ...short(0), ...short(0), ...short(width), ...short(height), 0];
    return [...control, ...image, MINIMUM_CODE_SIZE];
}

function subBlocks(stream) {
    const bytes = new Uint8Array(stream.length + Math.ceil(stream.length / SUB_BLOCK) + 1);
    for (let from = 0, to = 0; from < stream.length; from += SUB_BLOCK, to += SUB_BLOCK + 1) {
        bytes[to] = Math.min(SUB_BLOCK, stream.length - from);
        bytes.set(stream.subarray(from, from + SUB_BLOCK), to + 1);
    }
    return bytes;
}

/**
 * Writes a looping GIF a frame at a time, keeping only compressed bytes. `palette` comes from
 * `choosePalette`, and `delay` is in hundredths of a second: browsers slow down one under 2.
 */
export function createGifWriter({ width, height, palette, delay, transparent }) {
    const parts = [fileHeader(width, height, palette.colours)];
    const lzw = createLzw(width * height);
    const addRun = (pixel, count) => lzw.pushRun(indexOfPixel(palette, pixel), count);
    return {
        /** A job that adds top-down, straight-alpha RGBA bytes as the next frame. */
        *addFrame(rgba) {
            yield* forEachRun(rgba, addRun);
            parts.push(frameHeader(width, height, delay, transparent), subBlocks(lzw.finish()));
        },
        finish: () => joinBytes([...parts, TRAILER]),
    };
}
