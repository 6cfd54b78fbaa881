import { usePaintStore } from '../../../../data/store/paintStore.js';
import { beginText } from '../../../../engine/paint/index.js';
import { Refusal } from '../../../../engine/Refusal.js';
import LetteringPopover from '../../Paint/LetteringPopover.js';
import TextOptions from '../../Paint/TextOptions.js';
import { placingGesture } from './placement.js';
import { OPACITY, SHADE } from './reminders.js';

function gesture(target, pointer) {
    const picture = usePaintStore.getState().lettering?.mask ?? null;
    if (picture === null) throw new Refusal('paint.noWords');
    return placingGesture(target, pointer, { begin: beginText, picture });
}

export default {
    id: 'text',
    name: 'paint.tools.text',
    icon: 'text',
    hint: 'paint.hints.text',
    places: beginText,
    gesture,
    reminders: [SHADE, OPACITY],
    Options: TextOptions,
    Popover: LetteringPopover,
};
