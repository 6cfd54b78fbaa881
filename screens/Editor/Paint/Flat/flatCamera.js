'worklet';

/**
 * The flat canvas is a plane of texels, with y down, under a camera.
 *
 * @typedef {object} FlatCamera
 * @property {number} x - With `y`, the point of the plane in the middle of the view.
 * @property {number} scale - Points to a texel.
 */

// What can be unfolded without a felt pause: 128 faces.
export const MOST_TEXELS = 2 ** 15;
export const LARGEST_SCALE = 40;
const SMALLEST_SCALE = 2;

export const leastScale = ({ width, height }) =>
    Math.max(SMALLEST_SCALE, Math.sqrt((width * height) / MOST_TEXELS));

/** The point of the plane under a point of the view. */
export const planePoint = (camera, { width, height }, { x, y }) => ({
    x: camera.x + (x - width / 2) / camera.scale,
    y: camera.y + (y - height / 2) / camera.scale,
});

/** Slides the plane by `dx` and `dy` points, then zooms by `factor` about `focus`, or the middle. */
export function moveFlatCamera(camera, size, { dx = 0, dy = 0, factor = 1, focus }) {
    const scale = Math.max(leastScale(size), Math.min(camera.scale * factor, LARGEST_SCALE));
    const right = focus ? focus.x - size.width / 2 : 0;
    const down = focus ? focus.y - size.height / 2 : 0;
    return {
        x: camera.x + (right - dx) / camera.scale - right / scale,
        y: camera.y + (down - dy) / camera.scale - down / scale,
        scale,
    };
}
