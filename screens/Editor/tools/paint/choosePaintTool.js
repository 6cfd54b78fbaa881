import { usePaintStore } from '../../../../data/store/paintStore.js';
import { applyPlacement } from './placement.js';

export function choosePaintTool(tool) {
    // After the eyedropper, a placement can still be adjusted.
    if (!tool.picks && tool.places !== usePaintStore.getState().placement?.begin) applyPlacement();
    usePaintStore.setState({
        paintTool: tool.id,
        ...(!tool.picks && { colouringTool: tool.erases ? null : tool }),
    });
    tool.enter?.();
}
