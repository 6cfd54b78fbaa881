import { useEditorStore } from '../../../data/store/editorStore.js';
import { YELLOW } from '../tools/highlight.js';
import { useOutline } from './useOutline.js';

const LOOK = { colour: YELLOW, width: 2, onTop: true };

/** A yellow box round each selected object. It draws no view. */
export default function SelectionOutline({ stage }) {
    useOutline(stage, useEditorStore().selection, LOOK);
    return null;
}
