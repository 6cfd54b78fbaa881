import { viewportView } from '../../../../engine/paint/index.js';
import { cameraBasis, rayThrough } from '../../../../viewport/camera.js';

/**
 * What is being painted on: the viewport or the flat canvas.
 *
 * @typedef {object} PaintTarget
 * @property {object} stage
 * @property {object} view - From engine/paint/views.js.
 * @property {(pointer) => object} sample - Gives a pointer in the view's terms.
 * @property {(ends: ?number[]) => void} [showGuide] - Draws a line between two samples, or none.
 */

export function viewportTarget(stage) {
    const [camera, size] = [stage.camera(), stage.size()];
    const rayAt = (point) => rayThrough(camera, size, point);
    const view = viewportView(stage.document.project, rayAt, cameraBasis(camera).up);
    return { stage, view, sample: ({ x, y, pressure = 1 }) => ({ x, y, pressure }) };
}
