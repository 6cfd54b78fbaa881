import { usePaintStore } from '../../../../data/store/paintStore.js';
import { modeOf } from '../descriptor.js';
import brush from './brush.js';
import eraser from './eraser.js';
import eyedropper from './eyedropper.js';
import fill from './fill.js';
import gradient from './gradient.js';
import line from './line.js';
import { box, oval } from './shapes.js';
import stamp from './stamp.js';
import text from './text.js';
import tile from './tile.js';

/**
 * A mode of Paint. Its `gesture` and `hover` take `(target, pointer)`, so that they serve both the
 * viewport and the flat canvas.
 *
 * @typedef {import('../descriptor.js').Tool} PaintTool
 * @property {boolean} [picks] - It takes from the model, and then hands over to another tool.
 * @property {boolean} [erases] - It has no use for a colour.
 * @property {boolean} [bringsColours] - It paints with its own, so its bar has no swatches.
 * @property {Function} [places] - The `begin` of the placements that it makes.
 * @property {import('./reminders.js').Reminder[]} [reminders] - The settings that change its result.
 * @property {Function} [Popover] - Opens when its button is pressed.
 */

/** As a tablet's panel shows them. */
export const PAINT_TOOLS = [
    brush,
    eraser,
    line,
    box,
    oval,
    fill,
    gradient,
    eyedropper,
    text,
    stamp,
    tile,
];

/** A phone has room for these on its two rails, and keeps the rest under More tools. */
export const RAIL_TOOLS = [brush, eraser, line, fill, eyedropper, text];
export const SECOND_RAIL_TOOLS = [tile];
export const MORE_TOOLS = PAINT_TOOLS.filter(
    (tool) => ![...RAIL_TOOLS, ...SECOND_RAIL_TOOLS].includes(tool),
);

export const PAINT_MODES = {
    settings: usePaintStore,
    modes: PAINT_TOOLS,
    modeKey: 'paintTool',
};

export const activePaintTool = () => modeOf(PAINT_MODES);
