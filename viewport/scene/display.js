/**
 * How a scene is shown.
 *
 * @typedef {object} Display
 * @property {boolean} grid
 * @property {boolean} blockLines
 * @property {boolean} texelGrid
 * @property {boolean} cutters - Whether their wireframes show.
 * @property {?string} solo - The id of the one object to draw.
 * @property {boolean} fullDetail - Whether to draw LOD 0 at any distance, as a still does.
 * @property {?number} background - A colour, or null for the dusk backdrop or a clear capture.
 * @property {boolean} chequerboard - In place of that backdrop.
 * @property {boolean} flatLight - Every face in its exact colour.
 * @property {number} sunTurn - In degrees; see sun.js.
 * @property {boolean} groundShadow
 * @property {?number} groundHeight - Null for 0, or the model's lowest point if that is lower.
 * @property {boolean} hardAlpha - Every pixel clear or solid, as in a GIF.
 */

/** The model alone, as a capture shows it. */
export const PLAIN_DISPLAY = {
    grid: false,
    blockLines: false,
    texelGrid: false,
    cutters: false,
    solo: null,
    fullDetail: false,
    background: null,
    chequerboard: false,
    flatLight: false,
    sunTurn: 0,
    groundShadow: true,
    groundHeight: null,
    hardAlpha: false,
};

export const EDITOR_DISPLAY = { ...PLAIN_DISPLAY, grid: true, blockLines: true, cutters: true };
