import { paintSettings, stencilInUse, usePaintStore } from '../../../../data/store/paintStore.js';
import { noteColourUsed } from '../../../../data/store/toolStore.js';
import { fill, FILL_MODES } from '../../../../engine/paint/index.js';
import FillOptions from '../../Paint/FillOptions.js';
import { runJob } from '../../runJob.js';
import { INK } from './reminders.js';

/** Fills between frames. With an `endPoint` it lays a gradient. */
export const fillAt = ({ view }, settings, point, endPoint) =>
    runJob(
        'fill',
        (edit) => fill(edit, view, settings, point, endPoint),
        (wasOnModel) => wasOnModel && settings.shade === null && noteColourUsed(),
    );

function hintOf(mode) {
    const state = usePaintStore.getState();
    const shadesAll = mode === 'everywhere' && state.shade !== null && stencilInUse(state) !== null;
    return [`paint.hints.${shadesAll ? 'shadeAll' : mode}`];
}

export default {
    id: 'fill',
    name: 'paint.tools.fill',
    icon: 'fill',
    settings: usePaintStore,
    modes: FILL_MODES.map((id) => ({
        id,
        name: `paint.fillModes.${id}`,
        hint: () => hintOf(id),
    })),
    modeKey: 'fillMode',
    gesture: (target, pointer) => ({
        drags: 'never',
        release: () => fillAt(target, paintSettings(), target.sample(pointer)),
    }),
    reminders: INK,
    Options: FillOptions,
};
