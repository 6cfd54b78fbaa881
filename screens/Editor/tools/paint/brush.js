import { beginStroke } from '../../../../engine/paint/index.js';
import SizeOptions from '../../Paint/SizeOptions.js';
import { drawGesture, showOutline } from './draw.js';
import { INK, TIP } from './reminders.js';

export default {
    id: 'brush',
    name: 'paint.tools.brush',
    icon: 'brush',
    hint: 'paint.hints.brush',
    gesture: drawGesture(beginStroke),
    hover: showOutline,
    reminders: [...INK, ...TIP],
    Options: SizeOptions,
};
