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
import { PRELUDE, PROJECTION, TIED_RANK } from './common.js';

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
${way} vec2 vUv;
${way} vec3 vOffset;
// Where streaks of light lie on metal and glass.
${way} float vStreak;
flat ${way} vec3 vNormal;
// The light that it gets from the sky, and from the sun if nothing is in the way.
flat ${way} vec2 vLight;
// The block's tint and shares, and the first texel and index mask of the chunk's paint table.
flat ${way} ivec4 vMaterial;
// The tile key at the quad's corner, its steps along u and v, and the quad's size less one.
flat ${way} ivec4 vTiles;
flat ${way} float vRank;
`;

const SHARED = `${PRELUDE}${PROJECTION}${SURFACE_VARYINGS('out')}
uniform isampler2D uPages;
uniform isampler2D uMemory;
uniform isampler2D uRecords;
uniform isampler2D uPalette;
uniform int uFirstPage;
uniform ivec3 uEyeCell;
uniform vec3 uEyeRest;
uniform vec3 uSun;
// 1 for the fronts of faces, and -1 for their backs.
uniform float uSide;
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
    highp float rank;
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
    return Chunk(mat3(x, y, cross(x, y)), rest.w, cell, rest.xyz - uEyeRest, more.zw, float(whole.w));
}

vec3 offsetOf(Chunk chunk, vec3 local) {
    return (chunk.cell + chunk.turn * local * chunk.scale) + chunk.rest;
}

// The overlap in blocks, which grows as a face turns edge on.
float overlapAt(Chunk chunk, vec3 local, vec3 normal) {
    vec3 sight = sightThrough(offsetOf(chunk, local));
    float range = length(sight);
    float facing = abs(dot(sight, chunk.turn * normal)) / range;
    // What is set back overlaps less, so that its edges stay behind too.
    float pixels = uOverlap * max(1.0 - 0.5 * chunk.rank, 0.45);
    return pixels * uPixel * range / (max(facing, 0.2) * chunk.scale);
}

// In linear light, where a sunlit top gets exactly 1 and so shows its own colour. The sun's part
// falls evenly with tilt, as by Lambert's law alone a slope can match the top beside it. The sky
// is bright enough to keep white white, and uneven, so that two shaded walls differ.
vec2 lightOn(vec3 normal) {
    float tilt = acos(clamp(normal.y, -1.0, 1.0)) / 1.5708;
    float sky = 0.5 + 0.065 * min(tilt, 2.0 - tilt) + 0.04 * normal.x;
    return vec2(sky, 0.5 * (1.0 - 0.45 * tilt) * clamp(2.0 * dot(normal, uSun), 0.0, 1.0));
}

// Pixels by which each rank lies behind the one before: just more than rasterising can shift it.
const float RANK_PIXELS = 0.1;

// Of faces that coincide, the lowest rank wins. A back yields to the block that it touches.
float setBack(Chunk chunk) {
    // Tied ranks keep a step further off, so that the tolerance of a tie takes in no other rank.
    float steps = chunk.rank < ${TIED_RANK}.0 ? chunk.rank : ${TIED_RANK + 1}.0;
    float pixels = (steps + 1.0 - uSide) * RANK_PIXELS;
    // This keeps its sign behind the eye, or a face that reaches there would be bent.
    float w = project(vOffset).w;
    float facing = abs(dot(sightThrough(vOffset), vNormal));
    return pixels * uPixel * w / max(facing, 0.02 * abs(w) + 1e-6);
}

void emit(Chunk chunk, vec3 local, vec3 normal, ivec2 material) {
    vNormal = chunk.turn * normal * uSide;
    vOffset = offsetOf(chunk, local);
    vStreak = (local.x + local.y + local.z) * 0.5;
    vLight = lightOn(vNormal);
    vMaterial = ivec4(material, chunk.paint);
    vRank = chunk.rank;
    gl_Position = project(vOffset + sightThrough(vOffset) * (setBack(chunk) - LIFT * uLift));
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
    vec2 uv = corner * (size + 1.0);
    float overlap = overlapAt(chunk, start + u * uv.x + v * uv.y, normal);
    // A skirt that overlapped would poke through the surface that buries it.
    uv += (2.0 * corner - 1.0) * ((words.x & ${SKIRT_QUAD}) == 0 ? overlap : -0.5 * overlap);

    bool isCoarse = (words.x & ${LOD_QUAD}) != 0;
    ivec2 material = isCoarse ? ivec2(words.y, 0) : fetch(uPalette, words.y).xy;
    if (isCoarse) chunk.paint = ivec2(0);
    vUv = uv;
    vTiles = ivec4(
        int(dot(firstCell, KEY_STEPS)) + face,
        dot(u, KEY_STEPS),
        dot(v, KEY_STEPS),
        size.x + 32.0 * size.y);
    emit(chunk, start + u * uv.x + v * uv.y, normal, material);
    // A tread does not know which way its slope faces, so it takes the mean of them all.
    if ((words.x & ${SLOPE_QUAD}) != 0) {
        vec3 tilted = normalize(vNormal + chunk.turn[1]);
        vLight = face == 2 ? vLight * vec2(1.0, 0.6) : lightOn(tilted);
    }
    if (words == ivec2(0)) gl_Position = NOWHERE;
}
`;

export const TRIANGLE_VERTEX = `${SHARED}
// The frame holds the face's u, v and normal.
vec3 pointOf(ivec4 words, mat3 frame, vec3 middle) {
    ivec3 stored = ivec3(words.x, words.x >> 16, words.y) & 0xffff;
    return middle + frame * (vec3(stored - ${POSITION_BIAS}) / ${POSITION_STEPS}.0);
}

void main() {
    int triangle = gl_VertexID / 3;
    int corner = gl_VertexID - 3 * triangle;
    ivec2 page = pageOf(triangle);
    int first = page.x + 3 * (triangle % ${PAGE_SIZE});
    ivec4 words = fetch(uMemory, first + corner);
    ivec4 nextWords = fetch(uMemory, first + (corner + 1) % 3);
    ivec4 lastWords = fetch(uMemory, first + (corner + 2) % 3);
    // The quad word and the colour: the tags of the triangle's first and second vertices.
    ivec2 tags = corner == 0 ? ivec2(words.w, nextWords.w)
        : corner == 1 ? ivec2(lastWords.w, words.w) : ivec2(nextWords.w, lastWords.w);
    int face = tags.x >> ${FACE_SHIFT};
    mat3 frame = mat3(${directionFor(FACE_U)}, ${directionFor(FACE_V)}, directionOf(face));
    vec3 middle = vec3((ivec3(tags.x) >> ivec3(0, 5, 10)) & 31) + 0.5;
    Chunk chunk = chunkAt(page.y);
    vec3 local = pointOf(words, frame, middle);
    vec3 next = pointOf(nextWords, frame, middle) - local;
    vec3 last = pointOf(lastWords, frame, middle) - local;
    vec3 area = cross(next, last);
    vec3 normal = normalize(area);
    float sine = length(area) / (length(next) * length(last));
    vec3 outward = -(normalize(next) + normalize(last)) / max(sine, 0.25);

    vUv = vec2(ivec2(words.z, words.z >> 16) & 0xffff) / ${UV_STEPS * STEPS}.0;
    vTiles = ivec4(((tags.x & ${CELL_MASK}) << 3) | face, 0, 0, 0);
    local += outward * overlapAt(chunk, local, normal);
    emit(chunk, local, normal, fetch(uPalette, tags.y).xy);
    if (area == vec3(0.0)) gl_Position = NOWHERE;
}
`;
