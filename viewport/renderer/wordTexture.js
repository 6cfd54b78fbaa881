'worklet';

import { ROW_BITS } from '../shaders/common.js';

// All that the shaders read is kept in textures of four 32-bit words a texel, used as flat
// arrays. Each stays bound to its own texture unit and grows as it is written.

const ROW = 2 ** ROW_BITS;
const MOST_ROWS = 4096;
export const MOST_TEXELS = ROW * MOST_ROWS;

export function createTexture(gl, unit, format, width, height, filter) {
    const texture = gl.createTexture();
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.bindTexture(gl.TEXTURE_2D, texture);
    gl.texStorage2D(gl.TEXTURE_2D, 1, format, width, height);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, filter);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, filter);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    return texture;
}

/** A framebuffer on these textures, either of which may be null. It is left bound. */
export function createFramebuffer(gl, colour, depth) {
    const framebuffer = gl.createFramebuffer();
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    if (colour)
        gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, colour, 0);
    if (depth)
        gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.DEPTH_ATTACHMENT, gl.TEXTURE_2D, depth, 0);
    return framebuffer;
}

export const createWordTexture = (gl, unit) => ({
    unit,
    rows: 1,
    texture: createTexture(gl, unit, gl.RGBA32I, ROW, 1, gl.NEAREST),
});

function grow(gl, store, texels) {
    const rows = Math.min(MOST_ROWS, Math.ceil((texels * 1.5) / ROW));
    const source = createFramebuffer(gl, store.texture, null);
    const larger = createTexture(gl, store.unit, gl.RGBA32I, ROW, rows, gl.NEAREST);
    gl.copyTexSubImage2D(gl.TEXTURE_2D, 0, 0, 0, 0, 0, ROW, store.rows);
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    gl.deleteFramebuffer(source);
    gl.deleteTexture(store.texture);
    store.texture = larger;
    store.rows = rows;
}

/** Writes an Int32Array of whole texels, starting at texel `first`. */
export function writeWords(gl, store, first, words) {
    const end = first + words.length / 4;
    if (end > store.rows * ROW) grow(gl, store, end);
    gl.activeTexture(gl.TEXTURE0 + store.unit);
    for (let at = first; at < end;) {
        const x = at % ROW;
        const width = Math.min(ROW - x, end - at);
        const height = width === ROW ? Math.floor((end - at) / ROW) : 1;
        const part = words.subarray(4 * (at - first), 4 * (at - first + width * height));
        const y = at >> ROW_BITS;
        gl.texSubImage2D(gl.TEXTURE_2D, 0, x, y, width, height, gl.RGBA_INTEGER, gl.INT, part);
        at += width * height;
    }
}

export const textureBytes = (store) => store.rows * ROW * 16;
