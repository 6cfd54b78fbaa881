import { MAX_EMISSIVE_STRENGTH } from '../../engine/project/palette.js';
import { PAINT_HASH } from '../scene/paintTable.js';
import { LINES, PRELUDE } from './common.js';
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
struct Look { highp vec4 tint; highp vec2 shares; };

Look unpack(ivec2 words) {
    vec4 tint = vec4((ivec4(words.x) >> ivec4(16, 8, 0, 24)) & 255);
    return Look(tint / 255.0, vec2(ivec2(words.y, words.y >> 8) & 255) / 255.0);
}

Look blend(Look from, Look to, float amount) {
    return Look(mix(from.tint, to.tint, amount), mix(from.shares, to.shares, amount));
}

// The face's entry in its chunk's paint table, or zeros.
ivec4 paintEntry(int key) {
    int product = key * ${PAINT_HASH.multiplier};
    int at = (product >> ${PAINT_HASH.lowShift}) ^ (product >> ${PAINT_HASH.highShift});
    ivec4 entry;
    do {
        entry = fetch(uMemory, vLook.z + (at++ & vLook.w));
    } while (entry.x != 0 && entry.x != key + 1);
    return entry;
}

Look texelAt(int tile, vec2 place) {
    ivec2 texel = ivec2(clamp(place * 16.0, 0.0, 15.5));
    ivec4 eight = fetch(uAtlas, tile * 32 + texel.y * 2 + (texel.x >> 3));
    ivec2 four = (texel.x & 4) == 0 ? eight.xy : eight.zw;
    int index = (((texel.x & 2) == 0 ? four.x : four.y) >> (16 * (texel.x & 1))) & 0xffff;
    return unpack(index == 0 ? vLook.xy : fetch(uPalette, index).xy);
}

// One texel up close, four across the pixel as texels shrink, and at last the tile's mean.
Look surfaceLook(vec2 across, vec2 down, float texelsPerPixel) {
    Look look = unpack(vLook.xy);
    if (vLook.w == 0) return look;
    ivec2 cell = clamp(ivec2(vPlace), ivec2(0), ivec2(vTiles.w & 31, vTiles.w >> 5));
    ivec4 entry = paintEntry(vTiles.x + cell.x * vTiles.y + cell.y * vTiles.z);
    Look mean = blend(look, unpack(entry.zw), float(entry.w >> 16) / 256.0);
    float blur = smoothstep(2.0, 5.0, texelsPerPixel);
    if (entry.y == 0 || blur == 1.0) return mean;
    int taps = texelsPerPixel > 0.4 ? 4 : 1;
    vec2 arm = taps == 1 ? vec2(0.0) : vec2(0.375, 0.125);
    for (int tap = 1; tap <= taps; tap++) {
        vec2 place = vPlace - vec2(cell) + across * arm.x + down * arm.y;
        look = blend(look, texelAt(entry.y, place), 1.0 / float(tap));
        arm = vec2(-arm.y, arm.x);
    }
    return blend(look, mean, blur);
}
`;

const LIGHT = `
// The strength of the block lines and the texel grid.
uniform vec2 uLines;

// 0 to 1, in bands that slide over the surface as the camera turns.
float streak(vec3 view, float blocksPerPixel) {
    float slide = dot(reflect(view, vFacing.xyz), vec3(1.3, 0.9, -0.8));
    float wave = abs(fract(vStreak + slide) * 2.0 - 1.0);
    return mix(wave, abs(fract(slide) * 2.0 - 1.0) * 0.8, smoothstep(0.03, 0.15, blocksPerPixel));
}

vec3 opaqueColour(Look look, float shine) {
    vec3 base = look.tint.rgb;
    float glint = smoothstep(0.68, 1.0, shine);
    vec3 metal = base * vFacing.w * (0.62 + 0.45 * shine) + (0.2 + 0.14 * base) * glint;
    vec3 lit = mix(base * vFacing.w, metal, look.shares.y);
    float strength = look.tint.a * ${MAX_EMISSIVE_STRENGTH}.0;
    float peak = max(base.r, max(base.g, base.b));
    vec3 glowing = base * (1.13 + 0.03 * strength) + peak * (0.09 + 0.025 * strength);
    return mix(lit, glowing, min(strength, 1.0));
}

// Premultiplied.
vec4 glassColour(Look look, vec3 view, float shine) {
    float graze = 1.0 - abs(dot(view, vFacing.xyz));
    float alpha = 0.4 + 0.3 * graze * graze * graze;
    vec4 pane = vec4(mix(look.tint.rgb, vec3(1.0), 0.12) * (0.6 + 0.4 * vFacing.w), 1.0) * alpha;
    return mix(pane, vec4(1.0), 0.16 * smoothstep(0.87, 0.93, shine));
}

// Lines darken light colours and lighten dark ones, and fade before they crowd.
vec4 withLines(vec4 shown, vec2 perPixel) {
    float blocksPerPoint = max(perPixel.x, perPixel.y) * uDensity;
    float blocks = onLines(vPlace, perPixel, uDensity) * (1.0 - smoothstep(0.05, 0.2, blocksPerPoint));
    float texels = onLines(vPlace * 16.0, perPixel * 16.0, uDensity);
    texels *= 1.0 - smoothstep(0.008, 0.014, blocksPerPoint);
    float ink = dot(shown.rgb, vec3(0.3, 0.5, 0.2)) < 0.13 * shown.a ? 0.55 : 0.0;
    return mix(shown, vec4(vec3(ink), 1.0), max(blocks * uLines.x, texels * uLines.y));
}
`;

const surface = (ending) => `${HEAD}${PAINT}${LIGHT}
void main() {
    vec2 across = dFdx(vPlace);
    vec2 down = dFdy(vPlace);
    vec2 perPixel = sqrt(across * across + down * down);
    float blocksPerPixel = max(perPixel.x, perPixel.y);
    Look look = surfaceLook(across, down, 16.0 * sqrt(perPixel.x * perPixel.y));
    vec3 view = normalize(vOffset);
    float shine = streak(view, blocksPerPixel);
    ${ending}
    colour = withLines(clamp(shown, 0.0, 1.0), perPixel);
}
`;

const OPAQUE = 'vec4 shown = vec4(opaqueColour(look, shine), 1.0);';

/** Solid blocks. Glass on them is a stroke still being drawn, which shows frosted until it ends. */
export const SOLID_FRAGMENT = surface(
    `${OPAQUE} shown.rgb = mix(shown.rgb, vec3(0.6 + 0.3 * shine), 0.3 * look.shares.x);`,
);

/** The opaque texels of blocks that have glass on them. */
export const FRAME_FRAGMENT = surface(`if (look.shares.x >= 0.5) discard; ${OPAQUE}`);

export const GLASS_FRAGMENT = surface(
    'if (look.shares.x < 0.5) discard; vec4 shown = glassColour(look, view, shine);',
);

export const CUTTER_FRAGMENT = `${HEAD}
uniform float uOpacity;

void main() {
    vec2 perPixel = fwidth(vPlace);
    vec2 size = vec2(vTiles.w & 31, vTiles.w >> 5) + 1.0;
    float rim = onLines(vPlace / size, perPixel / size, 2.0 * uDensity);
    float crowding = smoothstep(0.05, 0.2, max(perPixel.x, perPixel.y) * uDensity);
    float cells = 0.45 * onLines(vPlace, perPixel, uDensity) * (1.0 - crowding);
    colour = vec4(1.0, 0.38, 0.3, 1.0) * max(rim, cells) * uOpacity;
}
`;
