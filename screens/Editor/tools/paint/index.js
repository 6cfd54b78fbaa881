import { usePaintStore } from '../../../../data/store/paintStore.js';
import { anchorAt, viewportView } from '../../../../engine/paint/index.js';
import { shownSolids } from '../../../../engine/project/project.js';
import { cameraBasis, rayThrough } from '../../../../viewport/camera.js';
import { drawGesture, showOutline } from './draw.js';
import { fillGesture } from './fill.js';
import { withLoupe } from './loupe.js';
import { eyedropperGesture, tileGesture } from './pickers.js';
import { textGesture } from './text.js';

// A paint target is what is being painted on, the viewport or the flat canvas:
// `{ stage, view, sample(pointer) }`, with a view from engine/paint and the pointer in its terms.

const GESTURES = {
    brush: drawGesture,
    eraser: drawGesture,
    line: drawGesture,
    fill: fillGesture,
    eyedropper: eyedropperGesture,
    text: textGesture,
    tile: tileGesture,
};

const activeGesture = () => GESTURES[usePaintStore.getState().paintTool];

export const pressTarget = (target, pointer) => activeGesture()(target, pointer);

export function viewportTarget(stage) {
    const [camera, size] = [stage.camera(), stage.size()];
    const rayAt = (point) => rayThrough(camera, size, point);
    const view = viewportView(stage.document.project, rayAt, cameraBasis(camera).up);
    return { stage, view, sample: ({ x, y, pressure = 1 }) => ({ x, y, pressure }) };
}

export default {
    targets: shownSolids,
    hover(stage, pointer) {
        if (activeGesture() === drawGesture) showOutline(viewportTarget(stage), pointer);
    },
    press(stage, pointer, hit) {
        if (hit === null) return null;
        const target = viewportTarget(stage);
        const anchor = anchorAt(target.view, pointer);
        if (anchor !== null) usePaintStore.setState({ anchor });
        const gesture = pressTarget(target, pointer);
        const isUnderFinger = pointer.kind === 'touch' && gesture.drags === 'now';
        return isUnderFinger ? withLoupe(stage, pointer, gesture) : gesture;
    },
};
