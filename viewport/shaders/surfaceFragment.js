import { MAX_EMISSIVE_STRENGTH } from '../../engine/project/palette.js';
import { PAINT_HASH } from '../scene/paintTable.js';
import { LINES, PRELUDE, PROJECTION, TIED_RANK } from './common.js';
import { LIGHT_CODE } from './lighting.js';
import { SUNLIGHT } from './sunlight.js';
import { SURFACE_VARYINGS } from './surfaceVertex.js';

const HEAD = `${PRELUDE}${LINES}${SURFACE_VARYINGS('in')}
// Pixels to a point.
uniform float uDensity;
out vec4 colour;
`;

const PAINT = `
uniform isampler2D uMemory;
uniform isampler2D uAtlas;
uniform isampler2D uPalette;

// A colour with its glow, and its shares of glass and metal.
struct Material { highp vec4 tint; highp vec2 shares; };

Material unpack(ivec2 words) {
    vec4 tint = vec4((ivec4(words.x) >> ivec4(16, 8, 0, 24)) & 255);
    return Material(tint / 255.0, vec2(ivec2(words.y, words.y >> 8) & 255) / 255.0);
}

Material blend(Material from, Material to, float amount) {
    return Material(mix(from.tint, to.tint, amount), mix(from.shares, to.shares, amount));
}

// The face's entry in its chunk's paint table, or zeros.
ivec4 paintEntry(int key) {
    int product = key * ${PAINT_HASH.multiplier};
    int at = (product >> ${PAINT_HASH.lowShift}) ^ (product >> ${PAINT_HASH.highShift});
    ivec4 entry;
    do {
        entry = fetch(uMemory, vMaterial.z + (at++ & vMaterial.w));
    } while (entry.x != 0 && entry.x != key + 1);
    return entry;
}

Material texelAt(int tile, vec2 uv) {
    ivec2 texel = ivec2(clamp(uv * 16.0, 0.0, 15.5));
    ivec4 eight = fetch(uAtlas, tile * 32 + texel.y * 2 + (texel.x >> 3));
    ivec2 four = (texel.x & 4) == 0 ? eight.xy : eight.zw;
    int index = (((texel.x & 2) == 0 ? four.x : four.y) >> (16 * (texel.x & 1))) & 0xffff;
    return unpack(index == 0 ? vMaterial.xy : fetch(uPalette, index).xy);
}

// One texel up close, four across the pixel as texels shrink, and at last the tile's mean.
Material surfaceMaterial(vec2 across, vec2 down, float texelsPerPixel) {
    Material material = unpack(vMaterial.xy);
    if (vMaterial.w == 0) return material;
    ivec2 cell = clamp(ivec2(vUv), ivec2(0), ivec2(vTiles.w & 31, vTiles.w >> 5));
    ivec4 entry = paintEntry(vTiles.x + cell.x * vTiles.y + cell.y * vTiles.z);
    Material mean = blend(material, unpack(entry.zw), float(entry.w >> 16) / 256.0);
    float blur = smoothstep(2.0, 5.0, texelsPerPixel);
    if (entry.y == 0 || blur == 1.0) return mean;
    int taps = texelsPerPixel > 0.4 ? 4 : 1;
    vec2 arm = taps == 1 ? vec2(0.0) : vec2(0.375, 0.125);
    for (int tap = 1; tap <= taps; tap++) {
        vec2 uv = vUv - vec2(cell) + across * arm.x + down * arm.y;
        material = blend(material, texelAt(entry.y, uv), 1.0 / float(tap));
        arm = vec2(-arm.y, arm.x);
    }
    return blend(material, mean, blur);
}
`;

const SHADING = `${PROJECTION}${SUNLIGHT}${LIGHT_CODE}
uniform bool uFlatLight;
// The strength of the block lines and the texel grid.
uniform vec2 uLines;

// 0 to 1, in bands that slide over the surface as the camera turns.
float streak(vec3 view, float blocksPerPixel) {
    float slide = dot(reflect(view, vNormal), vec3(1.3, 0.9, -0.8));
    float wave = abs(fract(vStreak + slide) * 2.0 - 1.0);
    return mix(wave, abs(fract(slide) * 2.0 - 1.0) * 0.8, smoothstep(0.03, 0.15, blocksPerPixel));
}

// The lit colour, with a light code in place of its alpha.
vec4 opaqueColour(Material material, float shine) {
    vec3 base = material.tint.rgb;
    if (uFlatLight) return vec4(base, 1.0);
    float light = vLight.x;
    if (vLight.y > 0.0) light += vLight.y * sunSeen(vOffset, vNormal);
    float shade = sqrt(light);
    float glint = smoothstep(0.68, 1.0, shine);
    vec3 metal = base * shade * (0.62 + 0.45 * shine) + (0.2 + 0.14 * base) * glint * light;
    vec3 lit = mix(base * shade, metal, material.shares.y);
    float strength = material.tint.a * ${MAX_EMISSIVE_STRENGTH}.0;
    float peak = max(base.r, max(base.g, base.b));
    vec3 glowing = base * (1.13 + 0.03 * strength) + peak * (0.09 + 0.025 * strength);
    // Metal mirrors what stands near it, so all of its light can be hidden.
    float skyShare = mix(vLight.x / light, 1.0, material.shares.y);
    return vec4(mix(lit, glowing, min(strength, 1.0)), lightCode(skyShare, material.tint.a));
}

// Premultiplied.
vec4 glassColour(Material material, vec3 view, float shine) {
    if (uFlatLight) return vec4(material.tint.rgb, 1.0) * 0.5;
    float graze = 1.0 - abs(dot(view, vNormal));
    float alpha = 0.4 + 0.3 * graze * graze * graze;
    float shade = 0.6 + 0.4 * (vLight.x + vLight.y);
    vec4 pane = vec4(mix(material.tint.rgb, vec3(1.0), 0.12) * shade, 1.0) * alpha;
    return mix(pane, vec4(1.0), 0.16 * smoothstep(0.87, 0.93, shine));
}

// Lines darken light colours and lighten dark ones, and fade before they crowd.
vec4 withLines(vec4 shown, vec2 perPixel) {
    float blocksPerPoint = max(perPixel.x, perPixel.y) * uDensity;
    float blocks = onLines(vUv, perPixel, uDensity) * (1.0 - smoothstep(0.05, 0.2, blocksPerPoint));
    float texels = onLines(vUv * 16.0, perPixel * 16.0, uDensity);
    texels *= 1.0 - smoothstep(0.008, 0.014, blocksPerPoint);
    float ink = dot(shown.rgb, vec3(0.3, 0.5, 0.2)) < 0.13 * shown.a ? 0.55 : 0.0;
    return mix(shown, vec4(vec3(ink), 1.0), max(blocks * uLines.x, texels * uLines.y));
}
`;

// `cull` comes after the derivatives, which need every fragment, and before the costly look-ups.
const findMaterial = (cull = '') => `
    vec2 across = dFdx(vUv);
    vec2 down = dFdy(vUv);
    vec2 perPixel = sqrt(across * across + down * down);
    ${cull}
    Material material = surfaceMaterial(across, down, 16.0 * sqrt(perPixel.x * perPixel.y));
    bool isGlass = material.shares.x >= 0.5;
`;

const surface = (ending, declarations = '', cull = '') => `${HEAD}${PAINT}${SHADING}${declarations}
void main() {
    ${findMaterial(cull)}
    vec3 view = normalize(sightThrough(vOffset));
    float shine = streak(view, max(perPixel.x, perPixel.y));
    ${ending}
}
`;

const opaque = (retouch = '') => `
    vec4 lit = clamp(opaqueColour(material, shine), 0.0, 1.0);
    ${retouch}
    colour = vec4(withLines(vec4(lit.rgb, 1.0), perPixel).rgb, lit.a);
`;

const FROST = 'lit.rgb = mix(lit.rgb, vec3(0.6 + 0.3 * shine), 0.3 * material.shares.x);';

/** Solid blocks. Glass on them is a stroke still being drawn, which shows frosted until it ends. */
export const SOLID_FRAGMENT = surface(opaque(FROST));

/** The opaque texels of blocks that have glass on them. */
export const CUTOUT_FRAGMENT = surface(`if (isGlass) discard; ${opaque()}`);

const TIES = `
// The depth of the nearest opaque surface.
uniform sampler2D uSurfaceDepth;

// A rank is kept in a depth texture as this share of its range.
const float RANK_DEPTH = 1.0 / 1048576.0;
const float DEPTH_ROUNDING = 3e-7;

float depthIn(sampler2D depths) {
    return texelFetch(depths, ivec2(gl_FragCoord.xy), 0).r;
}

// How far rasterising can part the depths of tied faces that coincide.
float tieTolerance() {
    float slope = fwidth(gl_FragCoord.z);
    return vRank < ${TIED_RANK}.0 ? 0.0 : 0.08 * slope + DEPTH_ROUNDING;
}
`;

/** Draws either shell as above, but only at the nearest depth, and has the depth test compare ranks. */
export const TIE_FRAGMENT = surface(
    `if (uIsCutout && isGlass) discard;
    gl_FragDepth = vRank * RANK_DEPTH;
    ${opaque(`if (!uIsCutout) ${FROST}`)}`,
    `${TIES}uniform bool uIsCutout;`,
    'if (gl_FragCoord.z - tieTolerance() > depthIn(uSurfaceDepth)) discard;',
);

/** For `uPanes`: which glass is drawn, by where it lies from the depth that was peeled. */
export const PANES = { all: 0, at: 1, behind: 2 };

const GLASS = `${TIES}
uniform sampler2D uDepth;
uniform int uPanes;
// If so, uRankDepth has the rank that won each tie.
uniform bool uHasTies;
uniform sampler2D uRankDepth;

bool isHidden(float tolerance) {
    bool isOutranked = uHasTies && vRank > depthIn(uRankDepth) / RANK_DEPTH + 0.5;
    return gl_FragCoord.z - depthIn(uSurfaceDepth) >= (isOutranked ? -tolerance : tolerance);
}

// Tied panes that coincide are peeled together, and blend in the order of their page lists.
bool isChosen(float tolerance) {
    float beyond = gl_FragCoord.z - depthIn(uDepth);
    if (beyond > max(tolerance, DEPTH_ROUNDING)) return uPanes != ${PANES.at};
    return uPanes == ${PANES.all} || (uPanes == ${PANES.at} && beyond > -DEPTH_ROUNDING);
}
`;

export const GLASS_FRAGMENT = surface(
    `if (!isGlass) discard;
    colour = withLines(clamp(glassColour(material, view, shine), 0.0, 1.0), perPixel);`,
    GLASS,
    `float tolerance = tieTolerance();
    if (!isChosen(tolerance) || isHidden(tolerance)) discard;`,
);

export const SOLID_SHADOW_FRAGMENT = `${PRELUDE}void main() {}`;

/** Glass covers one texel in four, which the shadow's filter blends to an even, light shade. */
export const CUTOUT_SHADOW_FRAGMENT = `${HEAD}${PAINT}
void main() {
    ${findMaterial()}
    if (isGlass && (ivec2(gl_FragCoord.xy) & 1) != ivec2(0)) discard;
    colour = vec4(0.0);
}
`;

export const CUTTER_FRAGMENT = `${HEAD}
uniform float uOpacity;

void main() {
    vec2 perPixel = fwidth(vUv);
    vec2 size = vec2(vTiles.w & 31, vTiles.w >> 5) + 1.0;
    float rim = onLines(vUv / size, perPixel / size, 2.0 * uDensity);
    float crowding = smoothstep(0.05, 0.2, max(perPixel.x, perPixel.y) * uDensity);
    float cells = 0.45 * onLines(vUv, perPixel, uDensity) * (1.0 - crowding);
    colour = vec4(1.0, 0.38, 0.3, 1.0) * max(rim, cells) * uOpacity;
}
`;
