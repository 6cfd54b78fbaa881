import { usePaintStore } from '../../../../data/store/paintStore.js';
import { beginLine } from '../../../../engine/paint/index.js';
import LineOptions from '../../Paint/LineOptions.js';
import { drawGesture, showOutline } from './draw.js';
import { HARDNESS, INK, SQUARE } from './reminders.js';

const AS_LINE = { keepToFace: false, pressure: false };

export default {
    id: 'line',
    name: 'paint.tools.line',
    icon: 'line',
    hint: () => [usePaintStore.getState().wrap ? 'paint.hints.wrap' : 'paint.hints.line'],
    gesture: drawGesture(beginLine, AS_LINE),
    hover: (target, pointer) => showOutline(target, pointer, AS_LINE),
    reminders: [...INK, HARDNESS, SQUARE],
    Options: LineOptions,
};
