import { AXIS_NAMES, i18n } from '../../../../constants/index.js';
import { activateObject, useEditorStore } from '../../../../data/store/editorStore.js';
import { useFeedbackStore } from '../../../../data/store/feedbackStore.js';
import { boxCentre, boxCorners, worldBounds } from '../../../../engine/project/bounds.js';
import { isShown, shownObjects } from '../../../../engine/project/project.js';
import { moveObjects } from '../../../../engine/tree/placement.js';
import { alongAxis } from '../../../../engine/vector.js';
import { toScreen } from '../../../../viewport/camera.js';
import { grabbedArm } from './gizmo.js';
import { clearHighlight } from '../highlight.js';
import { stepAlong } from '../dragConstraint.js';

// Without this, one point of drag would jump several blocks in a distant view.
const LEAST_POINTS_PER_BLOCK = 2;

export const shownSelection = (project, selection) =>
    selection.map((id) => project.objects.get(id)).filter((object) => isShown(project, object));

function select(ids) {
    useEditorStore.setState({ selection: ids });
    if (ids.length > 0) activateObject(ids[0]);
}

function moveGesture(stage, origin, objects, { axis, direction }) {
    const pointsPerStep = Math.max(LEAST_POINTS_PER_BLOCK, direction.points);
    const constraint = {
        origin,
        direction,
        pointsPerStep,
        start: 0,
        least: -Infinity,
        most: Infinity,
    };
    const ids = objects.map(({ id }) => id);
    const drag = stage.document.begin('move');
    let moved = 0;
    const ending = (end) => () => {
        end();
        clearHighlight(stage);
    };
    return {
        drags: 'now',
        move(pointer) {
            const blocks = stepAlong(constraint, pointer);
            if (blocks === moved) return;
            moveObjects(drag.edit, ids, alongAxis(axis, blocks - moved));
            moved = blocks;
            drag.show();
            useFeedbackStore.setState({
                readout: i18n.t(`editor.readouts.${blocks > 0 ? 'forward' : 'backward'}`, {
                    axis: AXIS_NAMES[axis],
                    blocks,
                }),
            });
        },
        release: ending(drag.finish),
        cancel: ending(drag.cancel),
    };
}

/** The objects whose outline on screen meets the rectangle between two points. */
function objectsUnder(stage, from, to) {
    const { project } = stage.document;
    const [camera, size] = [stage.camera(), stage.size()];
    return shownObjects(project).filter((object) => {
        const box = worldBounds(project, [object]);
        if (box === null) return false;
        const corners = boxCorners(box)
            .map((corner) => toScreen(camera, size, corner))
            .filter(({ depth }) => depth > 0);
        return ['x', 'y'].every(
            (side) =>
                corners.some((corner) => corner[side] >= Math.min(from[side], to[side])) &&
                corners.some((corner) => corner[side] <= Math.max(from[side], to[side])),
        );
    });
}

function choosingGesture(stage, origin, hit) {
    let corner = null;
    const showMarquee = (to) => useFeedbackStore.setState({ marquee: [origin, to] });
    return {
        drags: 'held',
        hold: () => showMarquee(corner ?? origin),
        move: (pointer) => showMarquee((corner = pointer)),
        release() {
            clearHighlight(stage);
            if (corner) select(objectsUnder(stage, origin, corner).map(({ id }) => id));
            else select(hit ? [hit.objectId] : []);
        },
        cancel: () => clearHighlight(stage),
    };
}

export function selectGesture(stage, pointer, hit) {
    const { project } = stage.document;
    const objects = shownSelection(project, useEditorStore.getState().selection);
    const box = worldBounds(project, objects);
    const arm = box && grabbedArm(stage.camera(), stage.size(), boxCentre(box), pointer);
    if (arm) return moveGesture(stage, pointer, objects, arm);
    return choosingGesture(stage, pointer, hit);
}
