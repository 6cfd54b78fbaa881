import { useMemo } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { useOutline } from './useOutline.js';

const LOOK = { colour: [1, 1, 1, 0.55], width: 1.5 };

/** Among several objects, a faint box marks the one that Place adds to. It draws no view. */
export default function ActiveOutline({ stage }) {
    const { objects } = stage.document.project;
    const id = useEditorStore((state) => (objects.size > 1 ? state.activeObjectId : null));
    const ids = useMemo(() => (id === null ? [] : [id]), [id]);
    useOutline(stage, ids, LOOK);
    return null;
}
