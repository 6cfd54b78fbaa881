'worklet';

// Watches the camera and the pace of frames. If frames come slowly while the camera moves, they are
// drawn at reduced quality until it rests. A rough frame is followed by a final one, once no other
// has been drawn for as long.

const SLOW_FRAME_MS = 40;
const SLOW_FRAMES_IN_A_ROW = 2;
const REST_MS = 150;

export const createMotion = () => ({
    camera: null,
    isMoving: false,
    isReduced: false,
    slowFrames: 0,
    // When the last frame of a moving camera was begun, until the next animation frame.
    drawnAt: null,
    stillSince: 0,
    // Whether the frame on screen is rough, and the first animation frame after it.
    isRough: false,
    shownAt: null,
});

export function noteFrame(motion, { isRough }) {
    Object.assign(motion, { isRough, shownAt: null });
}

/** To be called in every animation frame that has nothing else to draw, while `isRough`. */
export function isFinalDue(motion, now) {
    motion.shownAt ??= now;
    return motion.isRough && !motion.isMoving && now - motion.shownAt >= REST_MS;
}

const isSameCamera = (a, b) =>
    a.yaw === b.yaw &&
    a.pitch === b.pitch &&
    a.distance === b.distance &&
    a.target.every((value, axis) => value === b.target[axis]);

/**
 * To be called in every animation frame while `isMoving`, and in any other that draws. Gives whether
 * the camera has just come to rest with a reduced frame on screen.
 */
export function followMotion(motion, camera, now) {
    if (motion.drawnAt !== null) {
        motion.slowFrames = now - motion.drawnAt > SLOW_FRAME_MS ? motion.slowFrames + 1 : 0;
        motion.stillSince = now;
    }
    const hasMoved = motion.camera !== null && !isSameCamera(motion.camera, camera);
    motion.camera = camera;
    motion.drawnAt = hasMoved ? now : null;
    if (hasMoved) {
        motion.isMoving = true;
        motion.isReduced ||= motion.slowFrames >= SLOW_FRAMES_IN_A_ROW;
    }
    if (hasMoved || now - motion.stillSince < REST_MS) return false;
    const wasReduced = motion.isReduced;
    Object.assign(motion, { isMoving: false, isReduced: false, slowFrames: 0 });
    return wasReduced;
}
