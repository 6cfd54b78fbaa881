import { usePaintStore } from '../../../../data/store/paintStore.js';
import { chooseColour } from '../../../../data/store/toolStore.js';
import { pickColour } from '../../../../engine/paint/index.js';
import brush from './brush.js';
import { choosePaintTool } from './choosePaintTool.js';

/** It can be dragged, so that a finger can find one texel under the loupe. */
const gesture = ({ view, sample }) => ({
    drags: 'now',
    move() {},
    release(pointer) {
        const colour = pickColour(view, sample(pointer));
        if (colour === null) return;
        const { rgb, material, emissiveStrength } = colour;
        chooseColour({
            rgb,
            material,
            ...(material === 'emissive' && { emissiveStrength }),
        });
        choosePaintTool(usePaintStore.getState().colouringTool ?? brush);
    },
});

export default {
    id: 'eyedropper',
    name: 'paint.tools.eyedropper',
    icon: 'eyedropper',
    hint: 'paint.hints.eyedropper',
    picks: true,
    mirrors: false,
    gesture,
};
