import { usePaintStore } from '../../../../data/store/paintStore.js';
import LetteringPopover from '../../Paint/LetteringPopover.js';
import TextOptions from '../../Paint/TextOptions.js';
import { textGesture } from './lettering.js';

export default {
    id: 'text',
    name: 'paint.tools.text',
    icon: 'text',
    hint: 'paint.hints.text',
    gesture: textGesture,
    // Lettering shows as it is typed, on the face last touched.
    enter: () => usePaintStore.setState(({ anchor }) => ({ textAnchor: anchor })),
    Options: TextOptions,
    Popover: LetteringPopover,
};
