import { useEditorStore } from '../../../data/store/editorStore.js';
import { mirrorAxes, useMirrorStore } from '../../../data/store/mirrorStore.js';
import { planeFrame } from '../../../engine/mirror/planeOutline.js';
import { boundsForPlanes, mirrorSpans } from '../../../engine/mirror/planes.js';
import { boxCorners, boxToWorld } from '../../../engine/project/bounds.js';
import { isInView } from '../../../engine/project/project.js';
import { toWorld, transformOf } from '../../../engine/project/transform.js';

/** The object that was last touched, or else the active one; undefined if there is none in view. */
export function touchedObject(project) {
    return [useMirrorStore.getState().objectId, useEditorStore.getState().activeObjectId]
        .map((id) => project.objects.get(id))
        .find((object) => object !== undefined && isInView(project, object));
}

/**
 * That object's planes in use, each `{ object, axis, span, frame, outline }`. The last two are the
 * corners of the plane and of the object's box, in the world.
 */
export function shownPlanes(project) {
    const object = touchedObject(project);
    if (object === undefined) return [];
    const spans = mirrorSpans(project, object.id);
    const transform = transformOf(object);
    const bounds = boundsForPlanes(project, object.id);
    return mirrorAxes().map((axis) => ({
        object,
        axis,
        span: spans[axis],
        outline: bounds === null ? [] : boxCorners(boxToWorld(transform, bounds)),
        frame: planeFrame(project, object.id, axis, spans[axis]).map((point) =>
            toWorld(transform, point),
        ),
    }));
}

/** Draws its component again whenever `shownPlanes` may have changed. */
export function useShownPlanes(project) {
    useMirrorStore();
    useEditorStore(({ treeRevision, undoCursor, blockCount, activeObjectId }) =>
        [treeRevision, undoCursor, blockCount, activeObjectId, project.revision].join(),
    );
    return shownPlanes(project);
}
