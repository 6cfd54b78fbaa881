import { useEditorStore } from '../../../../data/store/editorStore.js';
import { combineObjects, tapObject, useSelectStore } from '../../../../data/store/selectStore.js';
import { showToast } from '../../../../data/store/toastStore.js';
import { isLocked } from '../../../../engine/history/locks.js';
import { objectsInside } from '../../../../engine/picking/frustum.js';
import { objectSummary, worldBounds } from '../../../../engine/project/bounds.js';
import { objectsInView, shownObjects } from '../../../../engine/project/project.js';
import { moveObjects } from '../../../../engine/tree/placement.js';
import { alongAxis } from '../../../../engine/vector.js';
import { runJob } from '../../runJob.js';
import { selectGesture } from './gesture.js';
import { chosenIds, moveAll, OBJECT_ACTIONS } from './objectActions.js';
import ObjectsOverlay from './ObjectsOverlay.js';

/** More objects than this stay where they are until the drag ends, and only their box moves. */
const MOST_MOVED_LIVE = 256;

const selected = () => useEditorStore.getState().selection;

function tap(stage, hit) {
    if (hit !== null) tapObject(hit.objectId);
    else combineObjects([]);
}

function enclose({ document: { project } }, frustum) {
    const { combine } = useSelectStore.getState();
    const objects = shownObjects(project).filter(
        (object) => combine === 'take' || !isLocked(project, object),
    );
    runJob(
        'objects',
        () => objectsInside(project, objects, frustum),
        (inside) => {
            if (inside.length === 0) showToast('select.nothingInBox');
            combineObjects(inside.map(({ id }) => id));
        },
    );
}

function moveLive(document, ids, axis) {
    const drag = document.begin('move');
    let moved = 0;
    function show(steps) {
        moveObjects(drag.edit, ids, alongAxis(axis, steps - moved));
        moved = steps;
        drag.show();
    }
    return { stepSize: 1, show, finish: drag.finish, cancel: drag.cancel };
}

function beginMove({ document }, axis) {
    const ids = chosenIds(document.project);
    if (ids.length <= MOST_MOVED_LIVE) return moveLive(document, ids, axis);
    return {
        stepSize: 1,
        show: (steps) => useSelectStore.setState({ shift: alongAxis(axis, steps) }),
        finish: (steps) => steps !== 0 && moveAll(ids, alongAxis(axis, steps)),
        cancel() {},
    };
}

const box = (project) => worldBounds(project, objectsInView(project, selected()));

export default {
    id: 'objects',
    name: 'select.modes.objects',
    hint(project) {
        const { combine } = useSelectStore.getState();
        if (combine !== 'replace') return [`select.hints.${combine}`];
        const canMove = selected().some(
            (id) => project.objects.has(id) && objectSummary(project, id).count > 0,
        );
        return [canMove ? 'select.hints.move' : 'select.hints.objects'];
    },
    targets: shownObjects,
    gesture: selectGesture({ box, tap, enclose, beginMove }),
    actions: OBJECT_ACTIONS,
    canAct: (id) => selected().length >= (id === 'merge' ? 2 : 1),
    Overlay: ObjectsOverlay,
};
