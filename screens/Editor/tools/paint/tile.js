import { changeStencil, usePaintStore } from '../../../../data/store/paintStore.js';
import { pickTile } from '../../../../engine/paint/index.js';
import { choosePaintTool } from './choosePaintTool.js';
import fill from './fill.js';

/** Makes a face the stencil and turns to Fill, so that one more tap covers a wall with it. */
const gesture = ({ view, sample }, pointer) => ({
    drags: 'never',
    release() {
        const tile = pickTile(view, sample(pointer));
        if (tile === null) return;
        changeStencil('tile', tile);
        choosePaintTool(fill);
        // Whole blocks take no tiles.
        if (usePaintStore.getState().fillMode === 'blocks')
            usePaintStore.setState({ fillMode: 'plane' });
    },
});

export default {
    id: 'tile',
    name: 'paint.tools.tile',
    icon: 'duplicate',
    hint: 'paint.hints.tile',
    picks: true,
    gesture,
};
