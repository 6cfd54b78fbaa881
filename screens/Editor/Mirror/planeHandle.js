'worklet';

import { toScreen } from '../../../viewport/camera.js';

export const HANDLE_SIZE = 44;

// The controls stand this far in from the screen's edges.
const SIDE_MARGIN = 110;
const END_MARGIN = 95;
// A corner above the model is less in the way than one on the ground.
const HEIGHT_PREFERENCE = 0.6;

/** The corner of a plane's frame that stands clearest of the model on screen: `{ x, y, point }`, or null. */
export function planeHandle(camera, size, frame) {
    const spots = frame.map((point) => ({ ...toScreen(camera, size, point), point }));
    const middleX = (spots[0].x + spots[2].x) / 2;
    const middleY = (spots[0].y + spots[2].y) / 2;
    const clearance = ({ x, y }) =>
        Math.hypot(x - middleX, y - middleY) + HEIGHT_PREFERENCE * (middleY - y);
    const shown = spots
        .filter(({ depth }) => depth > 0)
        .sort((a, b) => clearance(b) - clearance(a));
    const within = (at, margin, length) => Math.min(length - margin, Math.max(margin, at));
    const placed = shown.map(({ x, y, point }) => ({
        x: within(x, SIDE_MARGIN, size.width),
        y: within(y, END_MARGIN, size.height),
        point,
    }));
    // With every corner under the controls or off the screen, the handle waits at the edge.
    return (
        placed.find(({ x, y }, at) => x === shown[at].x && y === shown[at].y) ?? placed[0] ?? null
    );
}
