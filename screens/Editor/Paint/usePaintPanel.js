import { useEditorStore } from '../../../data/store/editorStore.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';

const TALL_WINDOW = 800;

/** Whether the tablet's paint panel shows, and whether it has room for materials. */
export function usePaintPanel() {
    const { isPhone, height } = useWindowSize();
    const isShown = useEditorStore((state) => Boolean(state.tool?.layout)) && !isPhone;
    return { isShown, isTall: isShown && height >= TALL_WINDOW };
}
