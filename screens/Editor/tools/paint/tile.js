import { pickTile } from '../../../../engine/paint/index.js';
import { takeUp } from './tray.js';

const gesture = ({ stage, view, sample }, pointer) => ({
    drags: 'never',
    release() {
        const tile = pickTile(view, sample(pointer));
        if (tile !== null) takeUp(stage.document, { tile });
    },
});

export default {
    id: 'tile',
    name: 'paint.tools.tile',
    icon: 'tile',
    hint: 'paint.hints.tile',
    picks: true,
    mirrors: false,
    gesture,
};
