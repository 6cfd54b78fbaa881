'worklet';

import { toScreen } from '../../../viewport/camera.js';

export const HANDLE_SIZE = 44;

// The controls stand this far in from the screen's edges.
const SIDE_MARGIN = 110;
const END_MARGIN = 95;
// A corner above the model is less in the way than one on the ground.
const HEIGHT_PREFERENCE = 0.6;
// It is better on its corner than short of it, but not at the cost of covering the model.
const GAP_PENALTY = 0.5;

/** The corner of a plane's frame that stands clearest of the model on screen: `{ x, y, point }`, or null. */
export function planeHandle(camera, size, frame) {
    const spots = frame.map((point) => ({ ...toScreen(camera, size, point), point }));
    const middleX = (spots[0].x + spots[2].x) / 2;
    const middleY = (spots[0].y + spots[2].y) / 2;
    const clearance = ({ x, y }) =>
        Math.hypot(x - middleX, y - middleY) + HEIGHT_PREFERENCE * (middleY - y);
    const within = (at, margin, length) => Math.min(length - margin, Math.max(margin, at));
    // For a corner under the controls or off the screen, the handle waits at the edge.
    const placed = spots
        .filter(({ depth }) => depth > 0)
        .map((spot) => {
            const x = within(spot.x, SIDE_MARGIN, size.width);
            const y = within(spot.y, END_MARGIN, size.height);
            const gap = Math.hypot(x - spot.x, y - spot.y);
            return { x, y, point: spot.point, score: clearance({ x, y }) - GAP_PENALTY * gap };
        });
    return placed.sort((a, b) => b.score - a.score)[0] ?? null;
}
