import { useEditorStore } from '../data/store/editorStore.js';

/** The open project, drawing the caller again whenever a layer or object record changes. */
export function useProjectTree() {
    useEditorStore((state) => state.treeRevision);
    return useEditorStore((state) => state.document?.project);
}
