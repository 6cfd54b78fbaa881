import { useEditorStore } from '../../../data/store/editorStore.js';
import { useViewStore } from '../../../data/store/viewStore.js';
import { worldBounds } from '../../../engine/project/bounds.js';
import { shownObjects } from '../../../engine/project/project.js';
import { frameObjects } from '../Stage/framing.js';

const isSameView = (a, b) =>
    ['yaw', 'pitch', 'distance', 'target'].every((key) => String(a[key]) === String(b[key]));

/**
 * Frames the selection, or the whole model if that is framed already or there is none. `options`
 * may give a `yaw` and `pitch` in place of the standard view's, and the points that are `covered`.
 */
export function frameView(stage, options) {
    const { project } = stage.document;
    const { orthographic } = useViewStore.getState();
    const selection = new Set(useEditorStore.getState().selection);
    const viewOf = (objects) =>
        frameObjects(project, objects, stage.size(), { ...options, orthographic });

    const all = shownObjects(project);
    const selected = all.filter(({ id }) => selection.has(id));
    const close = worldBounds(project, selected) && viewOf(selected);
    stage.look(close && !isSameView(close, stage.camera()) ? close : viewOf(all));
}
