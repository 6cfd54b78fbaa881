'worklet';

import { clamp } from '../../../engine/vector.js';
import { toScreen } from '../../../viewport/camera.js';

export const HANDLE_SIZE = 44;

// The controls stand this far in from the screen's edges, and a column of modes further.
const SIDE_MARGIN = 110;
const END_MARGIN = 95;
const MODES_MARGIN = 195;
// Costs, in points of distance from the corner. One above the model is less in the way than one on
// the ground.
const COST_PER_POINT_DOWN = 0.15;
const COVERING_COST = 1000;
const SLANTS = [-75, -60, -45, -30, -15, 0, 15, 30, 45, 60, 75].map((at) => (at * Math.PI) / 180);

/** How far a handle must slide, left or right as `way` says, to clear the convex hull of `spots`. */
function slideClear({ x, y }, spots, way) {
    const slides = SLANTS.map((slant) => {
        const [dx, dy] = [way * Math.cos(slant), Math.sin(slant)];
        const furthest = Math.max(...spots.map((at) => (at.x - x) * dx + (at.y - y) * dy));
        return (furthest + HANDLE_SIZE / 2) / Math.cos(slant);
    });
    return Math.max(0, Math.min(...slides));
}

/**
 * Where a plane's handle stands, `{ x, y, point }` or null: near the corner `point` of its frame,
 * clear of the controls and if possible of the `outline`, the corners of the model's box.
 */
export function planeHandle(camera, size, frame, outline) {
    const spots = outline.map((point) => toScreen(camera, size, point));
    const canClear = spots.every(({ depth }) => depth > 0);
    const choices = frame.flatMap((point) => {
        const corner = toScreen(camera, size, point);
        const x = clamp(corner.x, SIDE_MARGIN, size.width - SIDE_MARGIN);
        const y = clamp(corner.y, END_MARGIN, size.height - END_MARGIN);
        return (corner.depth > 0 ? [-1, 1] : []).map((way) => {
            const slid = canClear ? x + way * slideClear({ x, y }, spots, way) : x;
            const fits = slid === x || (slid >= MODES_MARGIN && slid <= size.width - SIDE_MARGIN);
            const place = { x: fits ? slid : x, y, point };
            const gap = Math.hypot(place.x - corner.x, y - corner.y);
            return { ...place, cost: gap + COST_PER_POINT_DOWN * y + (fits ? 0 : COVERING_COST) };
        });
    });
    return choices.sort((a, b) => a.cost - b.cost)[0] ?? null;
}
