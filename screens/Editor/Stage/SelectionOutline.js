import { useEffect } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { useSelectStore } from '../../../data/store/selectStore.js';
import { YELLOW } from '../tools/highlight.js';
import { useOutline } from './useOutline.js';

const LOOK = { colour: YELLOW, width: 2, onTop: true };
const NONE = [];

const countOutlines = (change) =>
    useSelectStore.setState(({ outlines }) => ({ outlines: outlines + change }));

/** A yellow box round each selected object, unless blocks are selected. It draws no view. */
export default function SelectionOutline({ stage }) {
    const selection = useEditorStore((state) => state.selection);
    const hasBlocks = useSelectStore((state) => state.blocks !== null);
    const shift = useSelectStore((state) => state.shift);
    useOutline(stage, hasBlocks ? NONE : selection, LOOK, shift);
    useEffect(() => {
        countOutlines(1);
        return () => countOutlines(-1);
    }, []);
    return null;
}
