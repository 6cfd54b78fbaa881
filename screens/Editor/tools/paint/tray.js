import { changeStencil, usePaintStore } from '../../../../data/store/paintStore.js';
import { trayOf, withItem } from '../../../../engine/paint/index.js';
import { choosePaintTool } from './choosePaintTool.js';
import fill from './fill.js';
import { applyPlacement } from './placement.js';

/** Takes a stamp or a tile in hand, and keeps it at the front of the project's tray. */
export function takeUp(document, item) {
    document.setExtra('tray', withItem(trayOf(document.project), item));
    applyPlacement();
    if (item.picture) {
        usePaintStore.setState({ stamp: item.picture });
        return;
    }
    changeStencil('tile', item.tile);
    // One more tap then covers a wall. Whole blocks take no tiles.
    choosePaintTool(fill);
    usePaintStore.setState(({ fillMode }) => ({
        shade: null,
        fillMode: fillMode === 'blocks' ? 'plane' : fillMode,
    }));
}
