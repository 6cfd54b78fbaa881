import { useEditorStore } from '../../../../data/store/editorStore.js';
import SelectionOutline from '../../Stage/SelectionOutline.js';
import { useBoxes } from '../../Stage/useOutline.js';
import MoveGizmo from './MoveGizmo.js';

export default function ObjectsOverlay({ stage }) {
    const boxes = useBoxes(
        stage,
        useEditorStore((state) => state.selection),
    );
    return (
        <>
            <SelectionOutline stage={stage} />
            <MoveGizmo stage={stage} box={boxes?.all ?? null} />
        </>
    );
}
