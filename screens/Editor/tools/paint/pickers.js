import {
    changeStencil,
    choosePaintTool,
    usePaintStore,
} from '../../../../data/store/paintStore.js';
import { useToolStore } from '../../../../data/store/toolStore.js';
import { pickColour, pickTile } from '../../../../engine/paint/index.js';

/** It can be dragged, so that a finger can find one texel under the loupe. */
export const eyedropperGesture = ({ view, sample }) => ({
    drags: 'now',
    move() {},
    release(pointer) {
        const colour = pickColour(view, sample(pointer));
        if (colour === null) return;
        const { rgb, material, emissiveStrength } = colour;
        useToolStore.setState({
            rgb,
            material,
            ...(material === 'emissive' && { emissiveStrength }),
        });
        const { lastTool } = usePaintStore.getState();
        choosePaintTool(lastTool === 'eraser' ? 'brush' : lastTool);
    },
});

/** Makes a face the stencil and turns to Fill, so that one more tap covers a wall with it. */
export const tileGesture = ({ view, sample }, pointer) => ({
    drags: 'never',
    release() {
        const tile = pickTile(view, sample(pointer));
        if (tile === null) return;
        changeStencil('tile', tile);
        choosePaintTool('fill');
        // Whole blocks take no tiles.
        if (usePaintStore.getState().fillMode === 'blocks')
            usePaintStore.setState({ fillMode: 'plane' });
    },
});
