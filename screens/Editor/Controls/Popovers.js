import { createElement } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';

/** Whichever popover is open. */
export default function Popovers({ stage }) {
    const popover = useEditorStore((state) => state.popover);
    return popover && createElement(popover, { stage });
}
