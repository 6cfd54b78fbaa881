import { closePopover, useEditorStore } from '../../data/store/editorStore.js';
import { hideCanvas, usePaintStore } from '../../data/store/paintStore.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';
import { leaveTool, useToolInHand } from './tools/index.js';

/** Android's back button closes a popover, then the flat canvas, then a phone's Paint controls. */
export function useStepBack(isOnTop) {
    const { isPhone } = useWindowSize();
    const hasPopover = useEditorStore((state) => state.popover !== null);
    const { layout } = useToolInHand();
    const canvasShown = usePaintStore((state) => state.canvasShown);
    const leave = canvasShown ? hideCanvas : isPhone && layout ? leaveTool : null;
    const step = hasPopover ? closePopover : leave;
    useBackButton(isOnTop ? step : null);
}
