'worklet';

import { focusAt, orbit, pan, toScreen, zoom } from '../../viewport/camera.js';

/** The last point touched while it is in sight, since turning about anything else disorients. */
function pivotInSight(camera, size, touched) {
    if (touched === null) return camera.target;
    const { x, y, depth } = toScreen(camera, size, touched);
    const inSight = depth > 0 && x >= 0 && y >= 0 && x <= size.width && y <= size.height;
    return inSight ? touched : camera.target;
}

/** The camera after an 'orbit' or 'panZoom' action. */
export function moveCamera(camera, size, touched, action) {
    const pivot = pivotInSight(camera, size, touched);
    if (action.type === 'orbit') return orbit(camera, pivot, action.dx, action.dy);
    const panned = pan(focusAt(camera, pivot), size, action.dx, action.dy);
    return zoom(panned, size, action.focus, action.factor);
}
