'worklet';

import { UNITS } from './programs.js';
import { createFramebuffer, createTexture } from './wordTexture.js';

// We draw into framebuffers of our own, as Android's has only 16 bits of depth.

/**
 * Textures of one size, each made when it is first named, and framebuffers on them. A texture holds
 * depth if its name ends in "Depth", and otherwise colour.
 *
 * @typedef {{ width: number, height: number, textures: object, framebuffers: object }} Target
 */

// New textures are made on a unit that no shader reads.
const SPARE_UNIT = Object.keys(UNITS).length;

function dropTarget({ gl, targets }, name) {
    if (targets[name] === undefined) return;
    const { textures, framebuffers } = targets[name];
    for (const key in framebuffers) gl.deleteFramebuffer(framebuffers[key]);
    for (const key in textures) gl.deleteTexture(textures[key]);
    delete targets[name];
}

/** Gives back the memory of every target whose name starts so. */
export function dropTargets(renderer, prefix) {
    for (const name of Object.keys(renderer.targets)) {
        if (name.startsWith(prefix)) dropTarget(renderer, name);
    }
}

/** The named target, which is made anew if its size has changed. */
export function targetOf(renderer, name, width, height) {
    const old = renderer.targets[name];
    if (old?.width === width && old.height === height) return old;
    dropTarget(renderer, name);
    return (renderer.targets[name] = { width, height, textures: {}, framebuffers: {} });
}

function textureOf(gl, { width, height, textures }, name) {
    if (name === null) return null;
    const isDepth = name.endsWith('Depth');
    const format = isDepth ? gl.DEPTH_COMPONENT24 : gl.RGBA8;
    textures[name] ??= createTexture(
        gl,
        SPARE_UNIT,
        format,
        width,
        height,
        isDepth ? gl.NEAREST : gl.LINEAR,
    );
    return textures[name];
}

/** Draws from now on into a target's `colour` and `depth` textures, either of which may be null. */
export function drawInto({ gl }, target, colour, depth) {
    const { framebuffers } = target;
    const key = `${colour} ${depth}`;
    framebuffers[key] ??= createFramebuffer(
        gl,
        textureOf(gl, target, colour),
        textureOf(gl, target, depth),
    );
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffers[key]);
    gl.viewport(0, 0, target.width, target.height);
}

/** Gives one of a target's textures to a sampler, whose unit is left active. */
export function readFrom({ gl }, target, name, sampler) {
    const texture = textureOf(gl, target, name);
    gl.activeTexture(gl.TEXTURE0 + UNITS[sampler]);
    gl.bindTexture(gl.TEXTURE_2D, texture);
}

export const targetBytes = ({ width, height, textures }) =>
    4 * width * height * Object.keys(textures).length;

export const backgroundUniform = (rgb) =>
    rgb === null
        ? [0, 0, 0, 0]
        : [(rgb >> 16) / 255, ((rgb >> 8) & 255) / 255, (rgb & 255) / 255, 1];
