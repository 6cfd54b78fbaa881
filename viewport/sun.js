'worklet';

/** In degrees from +z towards +x, as a camera's yaw runs. It lights the standard view's left wall. */
export const STANDARD_SUN_AZIMUTH = 330;

const ELEVATION = (52 * Math.PI) / 180;

/** The unit vector towards the sun. */
export function sunDirection(azimuth) {
    const turn = (azimuth * Math.PI) / 180;
    const level = Math.cos(ELEVATION);
    return [Math.sin(turn) * level, Math.sin(ELEVATION), Math.cos(turn) * level];
}
