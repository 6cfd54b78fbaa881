'worklet';

import { toWorld, transformOf } from '../../engine/project/transform.js';
import { alongAxis, clamp, subtract, times } from '../../engine/vector.js';
import { drawVertices } from './drawSurfaces.js';
import { chooseProgram, setUniforms } from './programs.js';

// The finest lines give way to those eight times as far apart from about this camera distance.
const FINEST_GRID_DISTANCE = 200;
const WIDEST_LINES = 64;
const RIM_POINTS = 1;
const HEAD_ON = 0.995;

/**
 * The grid's `middle`, and the axes `across` and `along` it. It lies on the ground, but where a
 * side view would see that edge on, it stands behind the model like graph paper.
 */
function gridPlane({ camera, back, reach }) {
    const middle = [...camera.target];
    const facing = [0, 2].find((axis) => camera.orthographic && Math.abs(back[axis]) > HEAD_ON);
    if (facing === undefined) return { middle: [middle[0], 0, middle[2]], across: 0, along: 2 };
    const behind = subtract(middle, times(back, 0.85 * reach));
    return { middle: behind, across: 2 - facing, along: 1 };
}

export function drawGrid(renderer, view) {
    const { gl } = renderer;
    const { distance, orthographic } = view.camera;
    const { middle, across, along } = gridPlane(view);
    const range = orthographic ? distance : Math.max(distance, Math.abs(view.eye[1]));
    const octave = Math.log(range / FINEST_GRID_DISTANCE) / Math.log(8) + 1;
    const spacing = 8 ** Math.max(0, Math.floor(octave));
    const fineness = clamp(3 * (Math.max(0, Math.floor(octave)) + 1 - octave), 0, 1);
    const radius = Math.max(12, range);
    const cellsAlong = (axis) => (middle[axis] / spacing) % WIDEST_LINES;
    chooseProgram(renderer, 'grid', {
        ...view.uniforms,
        uGridMiddle: [...subtract(middle, view.eye), radius],
        uAcross: alongAxis(across, 1),
        uAlong: alongAxis(along, 1),
        uGroundLine: along === 1 ? -middle[1] / radius : 2,
        uCells: [cellsAlong(across), cellsAlong(along), radius / spacing, fineness],
        uOpacity: along === 2 && view.eye[1] < 0 ? 0.5 : 1,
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
