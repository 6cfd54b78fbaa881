import { usePaintStore } from '../../../../data/store/paintStore.js';

export function choosePaintTool(tool) {
    usePaintStore.setState({
        paintTool: tool.id,
        textAnchor: null,
        ...(!tool.picks && { colouringTool: tool.erases ? null : tool }),
    });
    tool.enter?.();
}
