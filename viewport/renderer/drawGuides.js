'worklet';

import { toWorld, transformOf } from '../../engine/project/transform.js';
import { clamp, subtract, times } from '../../engine/vector.js';
import { drawVertices } from './drawSurfaces.js';
import { chooseProgram, setUniforms } from './programs.js';

// The finest lines give way to those eight times as far apart from about this camera distance.
const FINEST_GRID_DISTANCE = 200;
const WIDEST_LINES = 64;
const RIM_POINTS = 1;

export function drawGrid(renderer, view) {
    const { gl } = renderer;
    const { target, distance } = view.camera;
    const range = Math.max(distance, Math.abs(view.eye[1]));
    const octave = Math.log(range / FINEST_GRID_DISTANCE) / Math.log(8) + 1;
    const spacing = 8 ** Math.max(0, Math.floor(octave));
    const fineness = clamp(3 * (Math.max(0, Math.floor(octave)) + 1 - octave), 0, 1);
    const radius = Math.max(12, range);
    const cellsAlong = (axis) => (target[axis] / spacing) % WIDEST_LINES;
    chooseProgram(renderer, 'grid', {
        ...view.uniforms,
        uGround: [...subtract([target[0], 0, target[2]], view.eye), radius],
        uCells: [cellsAlong(0), cellsAlong(2), radius / spacing, fineness],
        uOpacity: view.eye[1] < 0 ? 0.5 : 1,
    });
    // Faces that lie on the ground win over the grid.
    gl.enable(gl.POLYGON_OFFSET_FILL);
    gl.polygonOffset(1, 8);
    drawVertices(renderer, gl.TRIANGLE_STRIP, 4);
    gl.disable(gl.POLYGON_OFFSET_FILL);
}

/** Strokes have a dark rim, so that any colour shows on any block. */
function drawStrokes(renderer, view, uniforms, first, points, width) {
    if (points === 0) return;
    chooseProgram(renderer, 'stroke', {
        ...uniforms,
        uFirstTexel: first,
        uColour: [0, 0, 0, 0.45 * uniforms.uColour[3]],
        uRadius: (width / 2 + RIM_POINTS) * view.density,
    });
    drawVertices(renderer, renderer.gl.TRIANGLES, 3 * points);
    setUniforms(renderer, { uColour: uniforms.uColour, uRadius: (width / 2) * view.density });
    drawVertices(renderer, renderer.gl.TRIANGLES, 3 * points);
}

function drawOverlay(renderer, view, { object, span, anchor, counts, colour, width }) {
    const transform =
        object === null
            ? transformOf({ position: [0, 0, 0], rotation: [0, 0, 0], scale: 1 })
            : renderer.objects.get(object)?.transform;
    if (span === null || transform === undefined) return;
    const uniforms = {
        ...view.uniforms,
        uTurn: transform.axes.flatMap((axis) => times(axis, transform.scale)),
        uAnchor: subtract(toWorld(transform, anchor), view.eye),
        uColour: colour,
    };
    const [fills, lines, dots] = counts;
    if (fills > 0) {
        chooseProgram(renderer, 'fill', { ...uniforms, uFirstTexel: span.start });
        drawVertices(renderer, renderer.gl.TRIANGLES, fills);
    }
    drawStrokes(renderer, view, uniforms, span.start + fills, lines, width);
    drawStrokes(
        renderer,
        view,
        uniforms,
        span.start + fills + lines,
        dots,
        Math.max(10, 3 * width),
    );
}

/** Leaves the depth test off. */
export function drawOverlays(renderer, view) {
    const overlays = Array.from(renderer.overlays.values());
    for (const overlay of overlays) if (!overlay.onTop) drawOverlay(renderer, view, overlay);
    renderer.gl.disable(renderer.gl.DEPTH_TEST);
    for (const overlay of overlays) if (overlay.onTop) drawOverlay(renderer, view, overlay);
}
