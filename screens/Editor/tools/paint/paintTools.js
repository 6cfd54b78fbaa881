import { usePaintStore } from '../../../../data/store/paintStore.js';
import { modeOf } from '../descriptor.js';
import brush from './brush.js';
import eraser from './eraser.js';
import eyedropper from './eyedropper.js';
import fill from './fill.js';
import line from './line.js';
import text from './text.js';
import tile from './tile.js';

/**
 * A mode of Paint. Its `gesture` and `hover` take `(target, pointer)`, so that they serve both the
 * viewport and the flat canvas.
 *
 * @typedef {import('../descriptor.js').Tool} PaintTool
 * @property {boolean} [picks] - It takes from the model, and then hands over to another tool.
 * @property {boolean} [erases] - It has no use for a colour.
 * @property {Function} [Popover] - Opens when its button is pressed.
 */

export const MAIN_TOOLS = [brush, eraser, line, fill, eyedropper, text];
/** These stand apart, on a phone's second rail. */
export const EXTRA_TOOLS = [tile];

export const PAINT_MODES = {
    settings: usePaintStore,
    modes: [...MAIN_TOOLS, ...EXTRA_TOOLS],
    modeKey: 'paintTool',
};

export const activePaintTool = () => modeOf(PAINT_MODES);
