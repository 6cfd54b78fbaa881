import { closePopover, useEditorStore } from '../../data/store/editorStore.js';
import { usePaintStore } from '../../data/store/paintStore.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';
import { leaveTool, useToolInHand } from './tools/index.js';

const hideCanvas = () => usePaintStore.setState({ canvasShown: false });

/** Android's back button closes a popover, then a phone's flat canvas, then its Paint controls. */
export function useStepBack(isOnTop) {
    const { isPhone } = useWindowSize();
    const hasPopover = useEditorStore((state) => state.popover !== null);
    const { layout } = useToolInHand();
    const canvasShown = usePaintStore((state) => state.canvasShown);
    const leave = canvasShown ? hideCanvas : leaveTool;
    const step = hasPopover ? closePopover : isPhone && layout ? leave : null;
    useBackButton(isOnTop ? step : null);
}
