import { PRELUDE } from './common.js';

// The scene is drawn, premultiplied, on nothing. These put it on the screen or in a capture.

export const SCREEN_VERTEX = `${PRELUDE}
out vec2 vUv;

void main() {
    vUv = vec2(gl_VertexID & 1, gl_VertexID >> 1) * 2.0;
    gl_Position = vec4(vUv * 2.0 - 1.0, 0.0, 1.0);
}
`;

const HEAD = `${PRELUDE}
uniform sampler2D uFrame;
// A plain background, or alpha 0 for none.
uniform vec4 uBackground;
in vec2 vUv;
out vec4 colour;
`;

const HARD_ALPHA = `
// Whether the picture is for a GIF, whose pixels are either clear or solid.
uniform bool uHardAlpha;

// Glass turns solid, and the ground's shadow becomes an ordered (Bayer) dither.
vec4 hardened(vec4 scene) {
    if (!uHardAlpha) return scene;
    ivec2 pixel = ivec2(gl_FragCoord.xy);
    ivec2 mixed = ivec2(pixel.x ^ pixel.y, pixel.y);
    ivec2 order = 4 * (mixed & 1) + ((mixed >> 1) & 1);
    bool isShadow = scene.r + scene.g + scene.b < 0.004;
    float least = isShadow ? (float(2 * order.x + order.y) + 1.5) / 17.0 : 0.37;
    return scene.a > least ? scene / scene.a : vec4(0.0);
}
`;

const BACKDROP = `
vec4 overBackdrop(vec4 scene, vec2 uv) {
    vec2 fromGlow = (uv - vec2(0.5, 0.6)) * vec2(1.15, 1.3);
    vec3 dusk = mix(vec3(0.216, 0.255, 0.337), vec3(0.106, 0.125, 0.18), dot(fromGlow, fromGlow));
    // Half a step of noise hides the gradient's bands.
    dusk += (fract(dot(gl_FragCoord.xy, vec2(0.7549, 0.5698))) - 0.5) / 255.0;
    return vec4(scene.rgb + mix(dusk, uBackground.rgb, uBackground.a) * (1.0 - scene.a), 1.0);
}
`;

/** Stands for transparency. */
const CHEQUERBOARD = `${HARD_ALPHA}
// Pixels along a square.
uniform float uChequer;

vec4 overBackdrop(vec4 soft, vec2 uv) {
    vec4 scene = hardened(soft);
    ivec2 square = ivec2(gl_FragCoord.xy / uChequer);
    return vec4(scene.rgb + (((square.x ^ square.y) & 1) == 0 ? 0.6 : 0.75) * (1.0 - scene.a), 1.0);
}
`;

export const COPY_FRAGMENT = `${HEAD}
void main() {
    colour = texelFetch(uFrame, ivec2(gl_FragCoord.xy), 0);
}
`;

/** For a frame of reduced quality, which is smaller than the screen. */
export const ENLARGE_FRAGMENT = `${HEAD}${BACKDROP}
void main() {
    colour = overBackdrop(textureLod(uFrame, vUv, 0.0), vUv);
}
`;

const SMOOTH_EDGES = `
uniform vec2 uTexel;

const vec4 WEIGHTS = vec4(0.35, 0.5, 0.15, -0.2);
// Only the ground grid is fainter, and it is smooth already.
const float LEAST_SURFACE_ALPHA = 0.39;

vec4 sceneAt(vec2 pixels) {
    return textureLod(uFrame, vUv + pixels * uTexel, 0.0);
}

// After FXAA: blends along the edge that the four corners of the pixel show.
vec4 smoothed() {
    float rising = dot(sceneAt(vec2(0.5)) - sceneAt(vec2(-0.5)), WEIGHTS);
    float falling = dot(sceneAt(vec2(0.5, -0.5)) - sceneAt(vec2(-0.5, 0.5)), WEIGHTS);
    vec2 edge = vec2(falling - rising, rising + falling);
    vec2 reach = 0.4 * clamp(edge / (min(abs(edge.x), abs(edge.y)) + 0.012), -2.0, 2.0);
    return 0.5 * (sceneAt(reach) + sceneAt(-reach));
}

// Derivatives find edges inside each 2x2 of pixels, and one more read those between them.
void main() {
    ivec2 pixel = ivec2(gl_FragCoord.xy);
    ivec2 last = textureSize(uFrame, 0) - 1;
    vec4 scene = texelFetch(uFrame, min(pixel, last), 0);
    vec4 outer = texelFetch(uFrame, clamp(pixel + 2 * (pixel & 1) - 1, ivec2(0), last), 0);
    float contrast = max(fwidth(dot(scene, WEIGHTS)), abs(dot(scene - outer, WEIGHTS)));
    float alpha = max(max(scene.a, outer.a), fwidth(scene.a) * 0.5);
    if (contrast > 0.03 && alpha > LEAST_SURFACE_ALPHA) scene = smoothed();
    colour = overBackdrop(scene, vUv);
}
`;

export const PRESENT_FRAGMENT = `${HEAD}${BACKDROP}${SMOOTH_EDGES}`;
export const CHEQUER_FRAGMENT = `${HEAD}${CHEQUERBOARD}${SMOOTH_EDGES}`;

export const LOUPE_FRAGMENT = `${HEAD}${BACKDROP}
// The magnified point in the frame, and how far the loupe's radius reaches from it.
uniform vec4 uFocus;
// In points.
uniform float uRadius;

void main() {
    vec2 arm = vUv * 2.0 - 1.0;
    vec2 uv = uFocus.xy + arm * uFocus.zw;
    float away = length(arm) * uRadius;
    vec4 shown = overBackdrop(textureLod(uFrame, uv, 0.0), uv);
    shown.rgb = mix(shown.rgb, vec3(1.0), smoothstep(uRadius - 5.5, uRadius - 4.5, away));
    shown.rgb *= 1.0 - smoothstep(uRadius - 2.5, uRadius - 1.5, away);
    colour = shown * (1.0 - smoothstep(uRadius - 1.0, uRadius, away));
}
`;

/** Averages four samples into each pixel, turns the rows top-down and makes alpha straight. */
export const CAPTURE_FRAGMENT = `${HEAD}${HARD_ALPHA}
// The tile's lower left corner and its size, in the frame that also holds its apron.
uniform vec4 uCrop;

void main() {
    vec4 scene = textureLod(uFrame, uCrop.xy + vec2(vUv.x, 1.0 - vUv.y) * uCrop.zw, 0.0);
    scene = hardened(scene);
    scene += vec4(uBackground.rgb, 1.0) * uBackground.a * (1.0 - scene.a);
    colour = vec4(scene.rgb / max(scene.a, 0.001), scene.a);
}
`;
