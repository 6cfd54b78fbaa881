import {
    CELL_MASK,
    FACE_MASK,
    FACE_SHIFT,
    HEIGHT_SHIFT,
    LOD_QUAD,
    PAGE_SIZE,
    SKIRT_QUAD,
    POSITION_BIAS,
    POSITION_STEPS,
    SLOPE_QUAD,
    SIZE_MASK,
    UV_STEPS,
    WIDTH_SHIFT,
} from '../../engine/mesh/meshFormat.js';
import { FACE_NORMALS, FACE_U, FACE_V, STEPS } from '../../engine/project/lattice.js';
import { dot } from '../../engine/vector.js';
import { PRELUDE, PROJECTION } from './common.js';

// Vertex pulling: there are no vertex buffers. From its number, a vertex finds its page in the
// frame's page list, and through that its words in the mesh memory and its chunk's RenderRecord.
// So one draw covers any number of chunks.

/** GLSL for the one of these six axis directions that `face` picks, from a hex digit each. */
function directionFor(list) {
    const digits = list.map((vector) => FACE_NORMALS.findIndex((at) => dot(at, vector) === 1));
    return `directionOf((0x${digits.reverse().join('')} >> (4 * face)) & 7)`;
}

export const SURFACE_VARYINGS = (way) => `
// Blocks along the face's u and v, from the corner of the quad.
${way} vec2 vPlace;
${way} vec3 vOffset;
// Where streaks of light lie on metal and glass.
${way} float vStreak;
// The normal, and the light that falls on it.
flat ${way} vec4 vFacing;
// The block's tint and shares, and the first texel and index mask of the chunk's paint table.
flat ${way} ivec4 vLook;
// The tile key at the quad's corner, its steps along u and v, and the quad's size less one.
flat ${way} ivec4 vTiles;
`;

const SHARED = `${PRELUDE}${PROJECTION}${SURFACE_VARYINGS('out')}
uniform isampler2D uPages;
uniform isampler2D uMemory;
uniform isampler2D uRecords;
uniform isampler2D uPalette;
uniform int uFirstPage;
uniform ivec3 uEyeCell;
uniform vec3 uEyeRest;
uniform vec3 uKeyLight;
// Pixels by which faces overlap their neighbours, which closes the cracks of T-junctions.
uniform float uOverlap;
uniform float uLift;

// Faces run +x, -x, +y, -y, +z, -z.
vec3 directionOf(int face) {
    return vec3(equal(ivec3(face >> 1), ivec3(0, 1, 2))) * float(1 - 2 * (face & 1));
}

struct Chunk {
    highp mat3 turn;
    highp float scale;
    highp vec3 cell;
    highp vec3 rest;
    highp ivec2 paint;
};

// The first texel of this item's page, and its chunk's slot.
ivec2 pageOf(int item) {
    int page = uFirstPage + item / ${PAGE_SIZE};
    ivec4 pair = fetch(uPages, page >> 1);
    return (page & 1) == 0 ? pair.xy : pair.zw;
}

Chunk chunkAt(int slot) {
    ivec4 whole = fetch(uRecords, 3 * slot);
    vec4 rest = intBitsToFloat(fetch(uRecords, 3 * slot + 1));
    ivec4 more = fetch(uRecords, 3 * slot + 2);
    vec3 x = directionOf(more.x);
    vec3 y = directionOf(more.y);
    vec3 cell = vec3(whole.xyz - uEyeCell);
    return Chunk(mat3(x, y, cross(x, y)), rest.w, cell, rest.xyz - uEyeRest, more.zw);
}

vec3 offsetOf(Chunk chunk, vec3 local) {
    return (chunk.cell + chunk.turn * local * chunk.scale) + chunk.rest;
}

// The overlap in blocks, which grows as a face turns edge on.
float overlapAt(Chunk chunk, vec3 local, vec3 normal) {
    vec3 offset = offsetOf(chunk, local);
    float range = length(offset);
    float facing = abs(dot(offset, chunk.turn * normal)) / range;
    return uOverlap * uPixel * range / (max(facing, 0.2) * chunk.scale);
}

// Light grows evenly with the angle of tilt, so every slope differs from both wall and top.
float lightOn(vec3 normal) {
    float tilt = asin(clamp(normal.y, -1.0, 1.0)) / 1.5708;
    float wall = 0.65 + 0.15 * dot(normal, uKeyLight) / max(length(normal.xz), 0.001);
    return mix(wall, tilt > 0.0 ? 1.0 : 0.55, abs(tilt));
}

void emit(Chunk chunk, vec3 local, vec3 normal, ivec2 look) {
    vec3 facing = chunk.turn * normal;
    vOffset = offsetOf(chunk, local);
    vStreak = (local.x + local.y + local.z) * 0.5;
    vFacing = vec4(facing, lightOn(facing));
    vLook = ivec4(look, chunk.paint);
    gl_Position = project(vOffset * mix(1.0, LIFT, uLift));
}

const vec4 NOWHERE = vec4(2.0, 2.0, 2.0, 1.0);
`;

export const QUAD_VERTEX = `${SHARED}
const vec3 KEY_STEPS = vec3(8, 256, 8192);

void main() {
    int quad = gl_VertexID >> 2;
    ivec2 page = pageOf(quad);
    ivec4 pair = fetch(uMemory, page.x + (quad % ${PAGE_SIZE}) / 2);
    ivec2 words = (quad & 1) == 0 ? pair.xy : pair.zw;
    Chunk chunk = chunkAt(page.y);
    int face = (words.x >> ${FACE_SHIFT}) & ${FACE_MASK};
    vec3 cell = vec3((ivec3(words.x) >> ivec3(0, 5, 10)) & 31);
    vec2 extra = vec2((ivec2(words.x) >> ivec2(${WIDTH_SHIFT}, ${HEIGHT_SHIFT})) & ${SIZE_MASK});
    vec3 more = face < 2 ? vec3(0, extra) : face < 4 ? vec3(extra.x, 0, extra.y) : vec3(extra, 0);
    vec3 normal = directionOf(face);
    vec3 u = ${directionFor(FACE_U)};
    vec3 v = ${directionFor(FACE_V)};
    vec3 backward = max(-u, 0.0) + max(-v, 0.0);
    vec3 firstCell = cell + backward * more;
    vec3 start = firstCell + backward + max(normal, 0.0);
    vec2 size = vec2(dot(abs(u), more), dot(abs(v), more));
    vec2 corner = vec2(gl_VertexID & 1, (gl_VertexID >> 1) & 1);
    vec2 place = corner * (size + 1.0);
    float overlap = overlapAt(chunk, start + u * place.x + v * place.y, normal);
    // A plug that overlapped would poke through the surface that buries it.
    place += (2.0 * corner - 1.0) * ((words.x & ${SKIRT_QUAD}) == 0 ? overlap : -0.5 * overlap);

    bool isFar = (words.x & ${LOD_QUAD}) != 0;
    ivec2 look = isFar ? ivec2(words.y, 0) : fetch(uPalette, words.y).xy;
    if (isFar) chunk.paint = ivec2(0);
    vPlace = place;
    vTiles = ivec4(
        int(dot(firstCell, KEY_STEPS)) + face,
        dot(u, KEY_STEPS),
        dot(v, KEY_STEPS),
        size.x + 32.0 * size.y);
    emit(chunk, start + u * place.x + v * place.y, normal, look);
    // A tread does not know which way its slope faces, so it takes the mean of them all.
    if ((words.x & ${SLOPE_QUAD}) != 0) {
        vec3 tilted = normalize(vFacing.xyz + chunk.turn[1]);
        vFacing.w = face == 2 ? 0.5 * (vFacing.w + 0.65) : lightOn(tilted);
    }
    if (words == ivec2(0)) gl_Position = NOWHERE;
}
`;

export const TRIANGLE_VERTEX = `${SHARED}
vec3 pointOf(ivec4 words) {
    ivec3 stored = ivec3(words.x, words.x >> 16, words.y) & 0xffff;
    return vec3(stored) / ${POSITION_STEPS}.0 - ${POSITION_BIAS}.0;
}

void main() {
    int triangle = gl_VertexID / 3;
    int corner = gl_VertexID - 3 * triangle;
    ivec2 page = pageOf(triangle);
    int first = page.x + 3 * (triangle % ${PAGE_SIZE});
    ivec4 words = fetch(uMemory, first + corner);
    Chunk chunk = chunkAt(page.y);
    vec3 local = pointOf(words);
    vec3 next = pointOf(fetch(uMemory, first + (corner + 1) % 3)) - local;
    vec3 last = pointOf(fetch(uMemory, first + (corner + 2) % 3)) - local;
    vec3 area = cross(next, last);
    vec3 normal = normalize(area);
    float sine = length(area) / (length(next) * length(last));
    vec3 outward = -(normalize(next) + normalize(last)) / max(sine, 0.25);

    vPlace = vec2(ivec2(words.z, words.z >> 16) & 0xffff) / ${UV_STEPS * STEPS}.0;
    vTiles = ivec4(((words.w & ${CELL_MASK}) << 3) | (words.w >> ${FACE_SHIFT}), 0, 0, 0);
    local += outward * overlapAt(chunk, local, normal);
    emit(chunk, local, normal, fetch(uPalette, (words.y >> 16) & 0xffff).xy);
    if (area == vec3(0.0)) gl_Position = NOWHERE;
}
`;
