'worklet';

import { add, dot, subtract, times } from '../../engine/vector.js';
import { cameraBasis, HALF_VIEW } from '../../viewport/camera.js';

const FILLED_SHARE = 0.92;
const RIM_POINTS = 48;

/** Points round a box's centre that must stay in frame: its corners, or the rims they sweep. */
function outline([x, y, z], turns, yaw) {
    const radius = Math.hypot(x, z);
    const rim = Array.from({ length: RIM_POINTS }, (_, at) => {
        const angle = yaw + (2 * Math.PI * at) / RIM_POINTS;
        return [radius * Math.sin(angle), radius * Math.cos(angle)];
    });
    const plan = turns
        ? rim
        : [x, -x].flatMap((across) => [
              [across, z],
              [across, -z],
          ]);
    return plan.flatMap(([across, along]) => [
        [across, y, along],
        [across, -y, along],
    ]);
}

/**
 * The camera that shows all of `box` from `yaw` and `pitch` in a `shot`, which is
 * `{ width, height, turns }`. If the shot turns, the same distance suits every yaw.
 */
export function frameShot(box, { yaw, pitch }, { width, height, turns }) {
    const half = times(subtract(box.max, box.min), 0.5);
    const camera = { target: add(box.min, half), yaw, pitch, distance: 0 };
    const { right, up, back } = cameraBasis(camera);
    const distances = outline(half, turns, yaw).map((point) => {
        const across = (Math.abs(dot(point, right)) * height) / width;
        const reach = Math.max(across, Math.abs(dot(point, up)));
        return dot(point, back) + reach / (HALF_VIEW * FILLED_SHARE);
    });
    return { ...camera, distance: Math.max(...distances) };
}
