import { useEditorStore } from '../../../data/store/editorStore.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';

export function useHasPaintPanel() {
    const { isPhone } = useWindowSize();
    return useEditorStore((state) => state.tool === 'paint') && !isPhone;
}
