import { GAP } from '../../../constants/index.js';
import { useSafePadding } from '../../../hooks/useSafePadding.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';

/** The room for a tool's bar: the window less its notches, Back, Export and a tablet's Render. */
export function useBarWidth() {
    const { width, isPhone, icon } = useWindowSize();
    const { paddingLeft, paddingRight } = useSafePadding(isPhone ? GAP.tiny : GAP.medium);
    return width - paddingLeft - paddingRight - (isPhone ? 2 : 3) * icon.cell - 2 * GAP.tiny;
}
