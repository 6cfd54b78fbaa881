import { usePaintStore } from '../../../../data/store/paintStore.js';
import { beginLine } from '../../../../engine/paint/index.js';
import LineOptions from '../../Paint/LineOptions.js';
import { drawGesture, showOutline } from './draw.js';

export default {
    id: 'line',
    name: 'paint.tools.line',
    icon: 'line',
    hint: () => [usePaintStore.getState().wrap ? 'paint.hints.wrap' : 'paint.hints.line'],
    gesture: drawGesture(beginLine),
    hover: showOutline,
    Options: LineOptions,
};
