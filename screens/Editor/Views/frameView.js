import { useEditorStore } from '../../../data/store/editorStore.js';
import { hideCanvas } from '../../../data/store/paintStore.js';
import { useSelectStore } from '../../../data/store/selectStore.js';
import { useViewStore } from '../../../data/store/viewStore.js';
import { blocksBox } from '../../../engine/blocks/blockSelection.js';
import { worldBounds } from '../../../engine/project/bounds.js';
import { objectsInView, shownObjects } from '../../../engine/project/project.js';
import { frameBox, frameObjects } from '../Stage/framing.js';

const isSameView = (a, b) =>
    ['yaw', 'pitch', 'distance', 'target'].every((key) => String(a[key]) === String(b[key]));

/**
 * Frames what is outlined, or the whole model if that is framed already or there is none. `options`
 * may give a `yaw` and `pitch` in place of the standard view's, and the points that are `covered`.
 */
export function frameView(stage, options) {
    const { project } = stage.document;
    const { orthographic } = useViewStore.getState();
    const { blocks, outlines } = useSelectStore.getState();
    const viewOf = (objects) =>
        frameObjects(project, objects, stage.size(), { ...options, orthographic });

    function closeView() {
        if (blocks !== null) {
            const blockSize = Math.min(1, project.objects.get(blocks.objectId).scale);
            return frameBox(blocksBox(project, blocks), stage.size(), {
                ...options,
                orthographic,
                blockSize,
            });
        }
        const selected =
            outlines > 0 ? objectsInView(project, useEditorStore.getState().selection) : [];
        return worldBounds(project, selected) && viewOf(selected);
    }

    hideCanvas();
    const close = closeView();
    stage.look(close && !isSameView(close, stage.camera()) ? close : viewOf(shownObjects(project)));
}
