import { beginBox, beginOval } from '../../../../engine/paint/index.js';
import ShapeOptions from '../../Paint/ShapeOptions.js';
import { drawGesture } from './draw.js';
import { INK } from './reminders.js';

const shapeTool = (id, begin) => ({
    id,
    name: `paint.tools.${id}`,
    icon: id,
    hint: 'paint.hints.shape',
    gesture: drawGesture(begin),
    reminders: INK,
    Options: ShapeOptions,
});

export const box = shapeTool('box', beginBox);
export const oval = shapeTool('oval', beginOval);
