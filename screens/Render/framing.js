'worklet';

import { add, dot, times } from '../../engine/vector.js';
import { cameraBasis, HALF_VIEW, turnAbout } from '../../viewport/camera.js';

const FILLED_SHARE = 0.92;
const RIM_POINTS = 24;

/** The points that must stay in frame: each tier's corners, or the rims that they trace. */
function outline(tiers, turns, yaw) {
    const points = [];
    for (const { min, max } of tiers) {
        const radius = Math.hypot(Math.max(-min[0], max[0]), Math.max(-min[2], max[2]));
        for (let at = 0; at < (turns ? RIM_POINTS : 4); at++) {
            const angle = yaw + (2 * Math.PI * at) / RIM_POINTS;
            const x = turns ? radius * Math.sin(angle) : (at & 1 ? max : min)[0];
            const z = turns ? radius * Math.cos(angle) : (at & 2 ? max : min)[2];
            points.push([x, min[1], z], [x, max[1], z]);
        }
    }
    return points;
}

/** The nearest `distance` from which the points fit along `side`, and the `shift` that centres them. */
function fit(points, back, side, slope, orthographic) {
    let high = -Infinity;
    let low = Infinity;
    for (const point of points) {
        const along = dot(point, side);
        const nearness = orthographic ? 0 : slope * dot(point, back);
        high = Math.max(high, along + nearness);
        low = Math.min(low, along - nearness);
    }
    return { distance: (high - low) / (2 * slope), shift: times(side, (high + low) / 2) };
}

/**
 * The camera that shows all of a subject from `yaw` and `pitch` in a `shot`, which is
 * `{ width, height, turns, orthographic }`. If the shot turns, the subject's axis holds still as the yaw changes.
 */
export function frameShot(
    { centre, tiers },
    { yaw, pitch },
    { width, height, turns, orthographic },
) {
    const { right, up, back } = cameraBasis({ target: centre, yaw, pitch, distance: 0 });
    const points = outline(tiers, turns, yaw);
    const slope = HALF_VIEW * FILLED_SHARE;
    const across = fit(points, back, right, (slope * width) / height, orthographic);
    const upward = fit(points, back, up, slope, orthographic);
    const target = add(centre, add(across.shift, upward.shift));
    const distance = Math.max(across.distance, upward.distance);
    return { target, yaw, pitch, distance, orthographic: Boolean(orthographic) };
}

/**
 * The camera for a `view`, which is a camera that either `fits` the subject, whatever its own
 * target and distance, or has been framed by hand. `turn` is how far round a turntable has come.
 */
export function cameraFor(subject, { fits, ...camera }, shot, turn) {
    const yaw = camera.yaw - turn;
    if (fits) return frameShot(subject, { yaw, pitch: camera.pitch }, shot);
    return turnAbout(
        { ...camera, orthographic: shot.orthographic },
        subject.centre,
        yaw,
        camera.pitch,
    );
}
