import { boxCentre, boxCorners, worldBounds } from '../../../engine/project/bounds.js';
import { frame, pan, toScreen, zoom } from '../../../viewport/camera.js';

// The points that a phone's status and hint take at the top, and its bar at the bottom.
const [TOP_ROOM, BOTTOM_ROOM] = [72, 66];
// Perspective makes each correction a little out.
const CORRECTIONS = 3;

/** Draws back and slides, if it must, until the box lies between the hint and the bar. */
function clearOfBars(camera, box, size) {
    const heights = boxCorners(box).map((corner) => toScreen(camera, size, corner).y);
    const [top, bottom] = [Math.min(...heights), Math.max(...heights)];
    const floor = Math.max(size.height - BOTTOM_ROOM, TOP_ROOM + size.height / 4);
    if (top >= TOP_ROOM && bottom <= floor) return camera;
    const centred = pan(camera, size, 0, (TOP_ROOM + floor - top - bottom) / 2);
    const middle = { x: size.width / 2, y: (TOP_ROOM + floor) / 2 };
    return zoom(centred, size, middle, Math.min(1, (floor - TOP_ROOM) / (bottom - top)));
}

/** Frames a box in what is left of the view when `covered` points of its right are hidden. */
export function frameBox(box, size, { covered = 0, blockSize, ...from } = {}) {
    const free = { width: Math.max(size.width - covered, size.width / 4), height: size.height };
    let camera = frame(box, free, from, blockSize);
    for (let round = 0; box !== null && round < CORRECTIONS; round++)
        camera = clearOfBars(camera, box, size);
    return pan(camera, size, (free.width - size.width) / 2, 0);
}

export function frameObjects(project, objects, size, options) {
    const blockSize = objects.reduce((least, { scale }) => Math.min(least, scale), 1);
    return frameBox(worldBounds(project, objects), size, { ...options, blockSize });
}

/** Frames objects from the side that is showing, unless their middle is in sight already. */
export function reveal(stage, objects, covered) {
    const { project } = stage.document;
    const [box, camera, size] = [worldBounds(project, objects), stage.camera(), stage.size()];
    if (box === null) return;
    const { x, y, depth } = toScreen(camera, size, boxCentre(box));
    if (depth > 0 && x >= 0 && x <= size.width - covered && y >= 0 && y <= size.height) return;
    stage.look(frameObjects(project, objects, size, { ...camera, covered }));
}
