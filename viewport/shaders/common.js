// Positions in shaders are world offsets from the eye, so they stay precise far from the origin.
// Some mobile compilers lose the default precision in structs and array constructors, so members
// state theirs, and there are no arrays.

/** Texels in a row of a word texture, as a power of two. */
export const ROW_BITS = 11;

export const PRELUDE = `#version 300 es
precision highp float;
precision highp int;
precision highp sampler2D;
precision highp isampler2D;

ivec4 fetch(isampler2D words, int texel) {
    return texelFetch(words, ivec2(texel & ${2 ** ROW_BITS - 1}, texel >> ${ROW_BITS}), 0);
}
`;

export const PROJECTION = `
uniform mat3 uToCamera;
// The scale and shift from tangents to the target's -1..1.
uniform vec4 uLens;
uniform float uNear;
// The tangent that one pixel spans.
uniform float uPixel;

// There is no far plane.
vec4 project(vec3 offset) {
    vec3 seen = uToCamera * offset;
    float depth = -seen.z;
    return vec4(seen.xy * uLens.xy + uLens.zw * depth, depth * 0.999999 - 2.0 * uNear, depth);
}

// What lies on the surface is drawn this much nearer, which keeps its place on screen.
const float LIFT = 0.996;
`;

export const LINES = `
// How much of this pixel is on a line at whole values of place, of this width in pixels.
float onLines(vec2 place, vec2 perPixel, float width) {
    vec2 pixels = abs(fract(place + 0.5) - 0.5) / max(perPixel, 1e-6);
    return clamp(0.5 * width + 0.5 - min(pixels.x, pixels.y), 0.0, 1.0);
}
`;
