import { LINES, PRELUDE, PROJECTION } from './common.js';

// The ground grid and the overlays.

export const GRID_VERTEX = `${PRELUDE}${PROJECTION}
// The middle of the grid as an offset, and its radius.
uniform vec4 uGridMiddle;
// The directions of its lines.
uniform vec3 uAcross;
uniform vec3 uAlong;
out vec2 vFromMiddle;

void main() {
    vFromMiddle = vec2(gl_VertexID & 1, gl_VertexID >> 1) * 2.0 - 1.0;
    vec3 arm = uAcross * vFromMiddle.x + uAlong * vFromMiddle.y;
    gl_Position = project(uGridMiddle.xyz + arm * uGridMiddle.w);
}
`;

export const GRID_FRAGMENT = `${PRELUDE}${LINES}
// In cells of the finest lines: the middle's position, the radius, and how strong those lines are.
uniform vec4 uCells;
uniform float uDensity;
uniform float uOpacity;
// Where an upright grid crosses the ground, in radii from its middle.
uniform float uGroundLine;
in vec2 vFromMiddle;
out vec4 colour;

float linesEvery(float cells, vec2 position, vec2 perPixel) {
    float crowding = smoothstep(0.06, 0.3, max(perPixel.x, perPixel.y) * uDensity / cells);
    return onLines(position / cells, perPixel / cells, uDensity) * (1.0 - crowding);
}

void main() {
    vec2 position = uCells.xy + vFromMiddle * uCells.z;
    vec2 perPixel = fwidth(position);
    float fine = linesEvery(1.0, position, perPixel) * 0.17 * uCells.w;
    float middling = linesEvery(8.0, position, perPixel) * (0.17 + 0.17 * uCells.w);
    float wide = linesEvery(64.0, position, perPixel) * 0.34;
    float ground = abs(vFromMiddle.y - uGroundLine) * uCells.z / perPixel.y;
    wide = max(wide, 0.38 * clamp(uDensity + 0.5 - ground, 0.0, 1.0));
    float fade = 1.0 - smoothstep(0.1, 1.0, length(vFromMiddle));
    float alpha = (max(fine, max(middling, wide)) + 0.035) * fade * fade * uOpacity;
    colour = vec4(0.68, 0.76, 0.92, 1.0) * alpha;
}
`;

const OVERLAY_POINTS = `${PRELUDE}${PROJECTION}
uniform isampler2D uMemory;
uniform int uFirstTexel;
uniform mat3 uTurn;
uniform vec3 uAnchor;

vec4 pointAt(int index) {
    vec3 point = intBitsToFloat(fetch(uMemory, uFirstTexel + index).xyz);
    vec3 offset = uAnchor + uTurn * point;
    return project(offset - sightThrough(offset) * LIFT);
}
`;

export const FILL_VERTEX = `${OVERLAY_POINTS}
void main() {
    gl_Position = pointAt(gl_VertexID);
}
`;

export const FILL_FRAGMENT = `${PRELUDE}
uniform vec4 uColour;
out vec4 colour;

void main() {
    colour = vec4(uColour.rgb, 1.0) * uColour.a;
}
`;

/** A segment is a quad round its two points; equal points make a dot. */
export const STROKE_VERTEX = `${OVERLAY_POINTS}
uniform vec2 uHalfTarget;
uniform float uNear;
uniform float uRadius;
// Pixels along and across the segment from its start, and its length.
out vec3 vStroke;

vec4 inFront(vec4 point, vec4 other) {
    float limit = 1.01 * uNear;
    return point.w >= limit ? point : mix(point, other, (limit - point.w) / (other.w - point.w));
}

void main() {
    int segment = gl_VertexID / 6;
    // A hex digit each for the corners 0, 1, 2, 2, 1, 3.
    int corner = (0x312210 >> (4 * (gl_VertexID - 6 * segment))) & 3;
    vec4 first = pointAt(2 * segment);
    vec4 second = pointAt(2 * segment + 1);
    vec4 from = inFront(first, second);
    vec4 to = inFront(second, first);
    vec2 run = (to.xy / to.w - from.xy / from.w) * uHalfTarget;
    float span = length(run);
    vec2 along = span > 0.001 ? run / span : vec2(1.0, 0.0);
    vec2 side = (vec2(corner & 1, corner >> 1) * 2.0 - 1.0) * (uRadius + 1.0);
    vec4 end = (corner & 1) == 0 ? from : to;
    vec2 shift = (along * side.x + vec2(-along.y, along.x) * side.y) / uHalfTarget;
    // Wider strokes are lifted further, so that the surface does not cut into their edges.
    float steepness = uDepthMap.x * uDepthMap.w - uDepthMap.y * uDepthMap.z;
    float depth = max((end.z - 2.0 * steepness * uPixel * uRadius) / end.w, -1.0);
    vStroke = vec3(side.x + float(corner & 1) * span, side.y, span);
    gl_Position = vec4(end.xy / end.w + shift, depth, 1.0);
    if (max(first.w, second.w) < 1.01 * uNear) gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
}
`;

export const STROKE_FRAGMENT = `${PRELUDE}
uniform vec4 uColour;
uniform float uRadius;
in vec3 vStroke;
out vec4 colour;

void main() {
    float away = length(vec2(vStroke.x - clamp(vStroke.x, 0.0, vStroke.z), vStroke.y));
    colour = vec4(uColour.rgb, 1.0) * uColour.a * clamp(uRadius + 0.5 - away, 0.0, 1.0);
}
`;
