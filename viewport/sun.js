'worklet';

// In degrees. The azimuth runs as a camera's yaw does, and lights the standard view's left wall.
const AZIMUTH = -30;
const ELEVATION = 52;

/** The unit vector towards the sun, once it is turned this many degrees from where it stands. */
export function sunDirection(turn) {
    const [yaw, pitch] = [AZIMUTH + turn, ELEVATION].map((degrees) => (degrees * Math.PI) / 180);
    return [Math.sin(yaw) * Math.cos(pitch), Math.sin(pitch), Math.cos(yaw) * Math.cos(pitch)];
}
