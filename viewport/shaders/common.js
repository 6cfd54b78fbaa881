// Positions in shaders are world offsets from the eye, so they stay precise far from the origin.
// Some mobile compilers lose the default precision in structs and array constructors, so members
// state theirs, and there are no arrays.

/** Texels in a row of a word texture, as a power of two. */
export const ROW_BITS = 11;

/** Depth ranks from this one on are set back alike, so faces of theirs that coincide tie in depth. */
export const TIED_RANK = 15;

export const PRELUDE = `#version 300 es
precision highp float;
precision highp int;
precision highp sampler2D;
precision highp isampler2D;
precision highp sampler2DShadow;

ivec4 fetch(isampler2D words, int texel) {
    return texelFetch(words, ivec2(texel & ${2 ** ROW_BITS - 1}, texel >> ${ROW_BITS}), 0);
}
`;

/** Perspective and orthographic alike: they differ only in uDepthMap. */
export const PROJECTION = `
uniform mat3 uToCamera;
// The scale and shift from tangents to the target's -1..1.
uniform vec4 uLens;
// From a depth in front of the eye, clip z is depth * x + y, and clip w is depth * z + w.
uniform vec4 uDepthMap;
// The tangent that one pixel spans.
uniform float uPixel;

vec4 project(vec3 offset) {
    vec3 seen = uToCamera * offset;
    vec2 zw = uDepthMap.yw - seen.z * uDepthMap.xz;
    return vec4(seen.xy * uLens.xy + uLens.zw * zw.y, zw);
}

// The line of sight through a point, scaled to its clip w. Moving along it changes only depth.
vec3 sightThrough(vec3 offset) {
    return offset * uDepthMap.z - vec3(0.0, 0.0, uDepthMap.w) * uToCamera;
}

// What lies on the surface is drawn this share of the way nearer.
const float LIFT = 0.004;
`;

export const LINES = `
// How much of this pixel is on a line at whole values of position, of this width in pixels.
float onLines(vec2 position, vec2 perPixel, float width) {
    vec2 pixels = abs(fract(position + 0.5) - 0.5) / max(perPixel, 1e-6);
    return clamp(0.5 * width + 0.5 - min(pixels.x, pixels.y), 0.0, 1.0);
}
`;
