import { useEffect } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { useSelectStore } from '../../../data/store/selectStore.js';
import { YELLOW } from '../tools/highlight.js';
import { useOutline } from './useOutline.js';

const LOOK = { colour: YELLOW, width: 2, onTop: true };

const countOutlines = (change) =>
    useSelectStore.setState(({ outlines }) => ({ outlines: outlines + change }));

/** A yellow box round each selected object. It draws no view. */
export default function SelectionOutline({ stage }) {
    const selection = useEditorStore((state) => state.selection);
    const shift = useSelectStore((state) => (state.blocks === null ? state.shift : null));
    useOutline(stage, selection, LOOK, shift);
    useEffect(() => {
        countOutlines(1);
        return () => countOutlines(-1);
    }, []);
    return null;
}
