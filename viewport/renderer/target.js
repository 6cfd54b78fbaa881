'worklet';

import { UNITS } from './programs.js';
import { createFramebuffer, createTexture } from './wordTexture.js';

// We draw into framebuffers of our own, as Android's has only 16 bits of depth.

function createTarget(gl, width, height) {
    const texture = createTexture(gl, UNITS.uFrame, gl.RGBA8, width, height, gl.LINEAR);
    const framebuffer = createFramebuffer(gl, texture);
    const depth = gl.createRenderbuffer();
    gl.bindRenderbuffer(gl.RENDERBUFFER, depth);
    gl.renderbufferStorage(gl.RENDERBUFFER, gl.DEPTH_COMPONENT24, width, height);
    gl.framebufferRenderbuffer(gl.FRAMEBUFFER, gl.DEPTH_ATTACHMENT, gl.RENDERBUFFER, depth);
    return { width, height, texture, framebuffer, depth };
}

/** Draws from now on into the named target, which is made anew if its size has changed. */
export function bindTarget({ gl, targets }, name, width, height) {
    const old = targets[name];
    if (old === undefined || old.width !== width || old.height !== height) {
        targets[name] = createTarget(gl, width, height);
        if (old !== undefined) {
            gl.deleteFramebuffer(old.framebuffer);
            gl.deleteRenderbuffer(old.depth);
            gl.deleteTexture(old.texture);
        }
    }
    gl.bindFramebuffer(gl.FRAMEBUFFER, targets[name].framebuffer);
    gl.viewport(0, 0, width, height);
}

/** Makes the named target the picture that the next full-screen pass reads. */
export function readFromTarget({ gl, targets }, name) {
    gl.activeTexture(gl.TEXTURE0 + UNITS.uFrame);
    gl.bindTexture(gl.TEXTURE_2D, targets[name].texture);
    gl.disable(gl.DEPTH_TEST);
    gl.disable(gl.BLEND);
}

export const backgroundUniform = (rgb) =>
    rgb === null
        ? [0, 0, 0, 0]
        : [(rgb >> 16) / 255, ((rgb >> 8) & 255) / 255, (rgb & 255) / 255, 1];
