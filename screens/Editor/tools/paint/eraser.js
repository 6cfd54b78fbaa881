import { beginStroke } from '../../../../engine/paint/index.js';
import SizeOptions from '../../Paint/SizeOptions.js';
import { drawGesture, showOutline } from './draw.js';
import { OPACITY, TIP } from './reminders.js';

export default {
    id: 'eraser',
    name: 'paint.tools.eraser',
    icon: 'eraser',
    hint: 'paint.hints.eraser',
    erases: true,
    gesture: drawGesture(beginStroke, { colour: null }),
    hover: showOutline,
    reminders: [OPACITY, ...TIP],
    Options: SizeOptions,
};
