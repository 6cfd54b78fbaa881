import { PRELUDE, PROJECTION } from './common.js';
import { SUNLIGHT } from './sunlight.js';

// The passes between the opaque surfaces and the glass: screen-space ambient occlusion, bloom, and
// the one that applies both and shades the ground.

/** How far the bloom's blur reaches, in its own texels. */
export const BLOOM_REACH = 5;

/** A fan over the eight corners of renderer/litRegion.js, which come two to a column. */
export const REGION_VERTEX = `${PRELUDE}
uniform mat4 uCorners;

void main() {
    int column = gl_VertexID >> 1;
    vec4 pair = uCorners * vec4(equal(ivec4(column), ivec4(0, 1, 2, 3)));
    gl_Position = vec4((gl_VertexID & 1) == 0 ? pair.xy : pair.zw, 0.0, 1.0);
}
`;

/** An opaque pixel has no use for alpha, which tells these passes about its light instead. */
export const LIGHT_CODE = `
// Up to a half, the share of its light that is the sky's; above that, its glow. 0 is no surface.
float lightCode(float skyShare, float glow) {
    return glow > 0.01 ? 0.52 + 0.48 * glow : 0.02 + 0.47 * skyShare;
}

float skyShareOf(float code) {
    return (code - 0.02) / 0.47;
}

float glowOf(float code) {
    return max(code - 0.52, 0.0) / 0.48;
}
`;

/** Finds the point, in camera space, that a pixel shows: on a surface, or else on the ground. */
const UNPROJECT = `${PRELUDE}${PROJECTION}
uniform sampler2D uDepth;
uniform vec2 uHalfTarget;
// The ground's height above the eye, and whether it is there.
uniform vec2 uGround;
// Pixels along the side of a texel of the occlusion.
uniform int uCell;
out vec4 colour;

const float FAR_OFF = 1e9;

vec2 tangentsAt(ivec2 pixel) {
    return ((vec2(pixel) + 0.5) / uHalfTarget - 1.0 - uLens.zw) / uLens.xy;
}

vec3 pointAt(vec2 tangents, float depth) {
    return vec3(tangents * (depth * uDepthMap.z + uDepthMap.w), -depth);
}

float groundDepth(vec2 tangents) {
    float rise = dot(uToCamera[1].xy, tangents);
    float fall = uDepthMap.z * rise - uToCamera[1].z;
    return fall < -0.001 && uGround.y > 0.0 ? (uGround.x - uDepthMap.w * rise) / fall : FAR_OFF;
}

vec3 seenAt(ivec2 pixel) {
    pixel = clamp(pixel, ivec2(0), ivec2(2.0 * uHalfTarget - 0.5));
    float z = 2.0 * texelFetch(uDepth, pixel, 0).r - 1.0;
    vec2 tangents = tangentsAt(pixel);
    float depth = (uDepthMap.y - uDepthMap.w * z) / (uDepthMap.z * z - uDepthMap.x);
    return pointAt(tangents, z < 1.0 ? depth : groundDepth(tangents));
}
`;

// Depth is stored in widths of an occlusion texel, and wraps, so that it fits two bytes at any scale.
const KEY_RANGE = '2048.0';

/**
 * Ambient obscurance in the manner of McGuire's Alchemy estimator: taps on a spiral, closer together
 * near its middle, each darken by how high they stand over the surface. The spiral is interleaved
 * over 3x3 texels. Gives the open share of the sky, and a depth key.
 */
export const OCCLUSION_FRAGMENT = `${UNPROJECT}
// In pixels.
uniform float uRadius;
uniform int uTaps;

const float GOLDEN_ANGLE = 2.399963;
// Of a turn.
const float TWO_NINTHS = 1.396263;

// The step to whichever neighbour is on the same surface.
vec3 alongSurface(vec3 point, ivec2 pixel, ivec2 stride) {
    vec3 ahead = seenAt(pixel + stride) - point;
    vec3 behind = point - seenAt(pixel - stride);
    bool isAhead = behind == vec3(0.0) || (ahead != vec3(0.0) && abs(ahead.z) < abs(behind.z));
    return isAhead ? ahead : behind;
}

float depthKey(vec3 seen) {
    float share = uDepthMap.z > 0.0 ? log(-seen.z) : -seen.z / uDepthMap.w;
    return fract(share / (uPixel * float(uCell) * ${KEY_RANGE}));
}

void main() {
    ivec2 texel = ivec2(gl_FragCoord.xy);
    ivec2 pixel = texel * uCell + uCell / 2;
    vec3 point = seenAt(pixel);
    float key = floor(depthKey(point) * 65025.0);
    colour = vec4(1.0, floor(key / 255.0) / 255.0, mod(key, 255.0) / 255.0, 0.0);
    if (point.z == -FAR_OFF) return;
    vec3 across = alongSurface(point, pixel, ivec2(1, 0));
    vec3 normal = normalize(cross(across, alongSurface(point, pixel, ivec2(0, 1))));
    float pixelWidth = uPixel * (uDepthMap.w - point.z * uDepthMap.z);
    float reach = 2.4 * uRadius * pixelWidth;
    float phase = dot(floor(mod(gl_FragCoord.xy, 3.0)), vec2(1.0, 3.0));
    vec2 arm = vec2(cos(phase * TWO_NINTHS), sin(phase * TWO_NINTHS));
    vec2 next = vec2(cos(GOLDEN_ANGLE), sin(GOLDEN_ANGLE));
    mat2 spin = mat2(next, -next.y, next.x);
    float hidden = 0.0;
    for (int tap = 0; tap < uTaps; tap++) {
        float share = (float(tap) + (phase + 0.5) / 9.0) / float(uTaps);
        float radius = 1.0 + uRadius * share * (0.45 + 0.55 * share);
        vec3 toTap = seenAt(pixel + ivec2(round(arm * radius))) - point;
        float range = length(toTap) + 1e-3 * pixelWidth;
        float height = (dot(toTap, normal) - 0.5 * pixelWidth) / range;
        hidden += smoothstep(0.05, 0.6, height) * (1.0 - smoothstep(0.4, 1.0, range / reach));
        arm = spin * arm;
    }
    colour.r = 1.0 - hidden / float(uTaps);
}
`;

/**
 * A bilateral blur over the 3x3 that the spiral is spread across. Gives the open share of the sky,
 * and how dark the ground is there: it is unseen but for the light that it loses.
 */
export const SHADE_FRAGMENT = `${UNPROJECT}${SUNLIGHT}
uniform sampler2D uOcclusion;

const float GROUND_SUN_SHARE = 0.5;

void main() {
    ivec2 middle = ivec2(gl_FragCoord.xy);
    ivec2 last = textureSize(uOcclusion, 0) - 1;
    vec4 own = texelFetch(uOcclusion, middle, 0);
    vec2 sum = vec2(own.r, 1.0);
    ivec2 arm = ivec2(1, 0);
    for (int tap = 0; tap < 8; tap++) {
        vec4 near = texelFetch(uOcclusion, clamp(middle + arm, ivec2(0), last), 0);
        float gap = fract(near.g - own.g + (near.b - own.b) / 255.0 + 0.5) - 0.5;
        sum += vec2(near.r, 1.0) * step(abs(gap), 7.0 / ${KEY_RANGE});
        arm = sign(ivec2(arm.x - arm.y, arm.x + arm.y));
    }
    // Taps find at most half the sky hidden in a corner, where more of the light is lost.
    float open = sum.x * sum.x / (sum.y * sum.y);
    colour = vec4(open, 0.0, 0.0, 0.0);
    vec2 tangents = tangentsAt(middle * uCell + uCell / 2);
    float depth = groundDepth(tangents);
    if (depth == FAR_OFF) return;
    float sun = sunSeen(pointAt(tangents, depth) * uToCamera, vec3(0.0, 1.0, 0.0));
    colour.g = 1.0 - sqrt(mix(open, sun, GROUND_SUN_SHARE));
}
`;

// The bloom is summed as linear light and stored as its root, which keeps a faint halo smooth.

export const BLOOM_GATHER_FRAGMENT = `${PRELUDE}${LIGHT_CODE}
uniform sampler2D uFrame;
uniform int uCell;
out vec4 colour;

void main() {
    ivec2 first = ivec2(gl_FragCoord.xy) * uCell;
    ivec2 last = textureSize(uFrame, 0) - 1;
    vec3 sum = vec3(0.0);
    for (int tap = 0; tap < 16; tap++) {
        ivec2 pixel = first + ((2 * ivec2(tap & 3, tap >> 2) + 1) * uCell) / 8;
        vec4 shown = texelFetch(uFrame, min(pixel, last), 0);
        // A glowing surface is drawn paler than its paint, whose hue the halo should have.
        vec3 light = shown.rgb * shown.rgb;
        sum += light * shown.rgb * glowOf(shown.a);
    }
    colour = vec4(sqrt(sum / 16.0), 1.0);
}
`;

/** One direction of a separable Gaussian. */
export const BLOOM_BLUR_FRAGMENT = `${PRELUDE}
uniform sampler2D uBloom;
uniform vec2 uStride;
out vec4 colour;

void main() {
    ivec2 last = textureSize(uBloom, 0) - 1;
    vec4 sum = vec4(0.0);
    for (int tap = ${-BLOOM_REACH}; tap <= ${BLOOM_REACH}; tap++) {
        ivec2 texel = clamp(ivec2(gl_FragCoord.xy) + tap * ivec2(uStride), ivec2(0), last);
        vec3 root = texelFetch(uBloom, texel, 0).rgb;
        sum += vec4(root * root, 1.0) * exp(float(tap * tap) / -4.2);
    }
    colour = vec4(sqrt(sum.rgb / sum.a), 1.0);
}
`;

/**
 * Turns the opaque surfaces and their light codes into a premultiplied picture. This runs for every
 * pixel, so all that can be is worked out beforehand, at lower resolution.
 */
export const LIGHT_FRAGMENT = `${PRELUDE}${LIGHT_CODE}
uniform sampler2D uFrame;
uniform sampler2D uOcclusion;
uniform sampler2D uBloom;
// From pixels to the coordinates of the occlusion, and of the bloom; 0 if there is no bloom.
uniform vec4 uToTexture;
// The strength of a halo with nothing behind it.
uniform float uHalo;
out vec4 colour;

void main() {
    vec4 surface = texelFetch(uFrame, ivec2(gl_FragCoord.xy), 0);
    vec2 shade = textureLod(uOcclusion, gl_FragCoord.xy * uToTexture.xy, 0.0).rg;
    vec3 bloom = vec3(0.0);
    if (uToTexture.z > 0.0) bloom = textureLod(uBloom, gl_FragCoord.xy * uToTexture.zw, 0.0).rgb;
    float isLit = step(surface.a, 0.5);
    float lost = (1.0 - shade.r) * isLit * (0.25 + 0.7 * skyShareOf(surface.a));
    // Light paint gets back by bouncing some of what is hidden from it, in its own colour.
    vec3 kept = sqrt(1.0 - lost * (1.0 - 0.3 * surface.rgb * surface.rgb));
    // Bloom lights the paint nearby, and hangs in the air in front of everything.
    colour.rgb = min(surface.rgb * (kept + 0.9 * isLit * bloom), 1.0);
    colour.a = surface.a > 0.0 ? 1.0 : shade.g;
    vec3 halo = bloom * (surface.a > 0.0 ? 0.15 + 0.45 * isLit : uHalo);
    colour += vec4(halo, max(halo.r, max(halo.g, halo.b))) * (1.0 - colour);
}
`;
