import { AXIS_NAMES, i18n } from '../../../constants/index.js';
import { useFeedbackStore } from '../../../data/store/feedbackStore.js';
import { movePlane } from '../../../engine/mirror/planes.js';
import { directionToWorld, transformOf } from '../../../engine/project/transform.js';
import { alongAxis } from '../../../engine/vector.js';
import { screenDirection, stepAlong } from '../tools/dragConstraint.js';
import { clearHighlight } from '../tools/highlight.js';
import { HANDLE_SIZE, planeHandle } from './planeHandle.js';
import { shownPlanes } from './shownPlanes.js';

const LEAST_POINTS_PER_STEP = 6;

function grabbedPlane(stage, pointer) {
    const reached = shownPlanes(stage.document.project).flatMap((plane) => {
        const handle = planeHandle(stage.camera(), stage.size(), plane.frame, plane.outline);
        const distance = handle ? Math.hypot(handle.x - pointer.x, handle.y - pointer.y) : Infinity;
        return distance <= HANDLE_SIZE / 2 ? [{ ...plane, handle, distance }] : [];
    });
    return reached.sort((a, b) => a.distance - b.distance)[0];
}

/** The gesture that drags a mirror plane by half blocks, or null if the press is on no handle. */
export function dragPlane(stage, origin) {
    const plane = grabbedPlane(stage, origin);
    if (plane === undefined) return null;
    const { object, axis, span, handle } = plane;
    const transform = transformOf(object);
    const halfBlock = directionToWorld(transform, alongAxis(axis, transform.scale / 2));
    const direction = screenDirection(stage.camera(), stage.size(), handle.point, halfBlock);
    const pointsPerStep = Math.max(LEAST_POINTS_PER_STEP, direction.points);
    const constraint = {
        origin,
        direction,
        pointsPerStep,
        start: span,
        least: -Infinity,
        most: Infinity,
    };
    const drag = stage.document.begin('mirrorPlane');
    let reached = span;
    const report = () =>
        useFeedbackStore.setState({
            readout: i18n.t('mirror.planeAt', { axis: AXIS_NAMES[axis], place: reached / 2 }),
        });
    const ending = (end) => () => {
        end();
        clearHighlight(stage);
    };
    report();
    return {
        drags: 'now',
        move(pointer) {
            if (stepAlong(constraint, pointer) === reached) return;
            reached = stepAlong(constraint, pointer);
            movePlane(drag.edit, object.id, axis, reached);
            drag.show();
            report();
        },
        release: ending(() => (reached === span ? drag.cancel() : drag.finish())),
        cancel: ending(drag.cancel),
    };
}
