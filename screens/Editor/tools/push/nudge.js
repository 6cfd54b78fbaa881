import { i18n } from '../../../../constants/index.js';
import { useFeedbackStore } from '../../../../data/store/feedbackStore.js';
import { checkObjectLock } from '../../../../engine/history/locks.js';
import { pickElement } from '../../../../engine/picking/pickElement.js';
import { STEPS } from '../../../../engine/project/lattice.js';
import { directionToWorld, transformOf } from '../../../../engine/project/transform.js';
import { reachOutline } from '../../../../engine/sculpt/reachOutline.js';
import { applyPush, planPush, pushAxes, shownDepth } from '../../../../engine/sculpt/push.js';
import { alongAxis } from '../../../../engine/vector.js';
import { clearHighlight, highlight } from '../highlight.js';
import { screenDirection, stepAlong } from '../dragConstraint.js';
import ElementOptions from './ElementOptions.js';
import { reachFor, usePushSettings } from './settings.js';

const LEAST_POINTS_PER_STEP = 6;
const MOST_POINTS_PER_STEP = 14;
// A drag this long shows which way it is going.
const CLEAR_DRAG = 10;
// Dragging down also drives a head-on axis, but an axis that really runs down the screen wins.
const HEAD_ON_HANDICAP = 0.8;

function touchedElement(stage, hit) {
    const { project } = stage.document;
    const element = pickElement(project, hit, usePushSettings.getState().kind ?? undefined);
    const reach = reachFor(element.kind);
    return { element, reach, outline: reachOutline(project, element, reach) };
}

/** Shows what will move, `shift` blocks from where it stands. */
function showElement(stage, { element, outline }, shift = [0, 0, 0]) {
    const isStill = shift.every((value) => value === 0);
    const shifted = (values) =>
        isStill ? values : values.map((value, at) => value + shift[at % 3]);
    const [lines, points] = [shifted(outline.lines), shifted(outline.points)];
    highlight(stage, { objectId: element.objectId, lines, points, width: 4, onTop: true });
}

/** The plan for the axis that a drag of `dx`, `dy` follows best, inward or back out. */
function followDrag(stage, hit, { element, reach }, dx, dy) {
    const { project } = stage.document;
    const transform = transformOf(project.objects.get(hit.objectId));
    const choices = pushAxes(element).map(({ axis, sign }) => {
        const step = directionToWorld(transform, alongAxis(axis, sign * transform.scale));
        const direction = screenDirection(stage.camera(), stage.size(), hit.world, step);
        const plan = planPush(project, element, reach, axis);
        const along = dx * direction.x + dy * direction.y;
        const canGo = along > 0 || plan.start > plan.least;
        const fit = canGo ? Math.abs(along) * (direction.headOn ? HEAD_ON_HANDICAP : 1) : along;
        return { plan, direction, fit };
    });
    return choices.reduce((best, choice) => (choice.fit > best.fit ? choice : best));
}

function gesture(stage, origin, hit) {
    if (hit === null) return null;
    const { document, scene } = stage;
    checkObjectLock(document.project, document.project.objects.get(hit.objectId));
    const touched = touchedElement(stage, hit);
    showElement(stage, touched);
    usePushSettings.setState({ lastKind: touched.element.kind });
    let plan = null;
    let constraint = null;
    let depth = null;

    function start(dx, dy) {
        const choice = followDrag(stage, hit, touched, dx, dy);
        plan = choice.plan;
        const natural = Math.min(choice.direction.points / STEPS, MOST_POINTS_PER_STEP);
        const pointsPerStep = Math.max(LEAST_POINTS_PER_STEP, natural);
        const { least, most } = plan;
        constraint = {
            origin,
            direction: choice.direction,
            pointsPerStep,
            start: plan.start,
            least,
            most,
        };
        scene.preparePreviews({ first: least, last: most, start: plan.start }, (edit, depth) =>
            applyPush(edit, plan, depth),
        );
        stage.followConstraint(constraint);
    }

    function move(pointer) {
        const [dx, dy] = [pointer.x - origin.x, pointer.y - origin.y];
        if (constraint === null && Math.hypot(dx, dy) >= CLEAR_DRAG) start(dx, dy);
        if (constraint === null || stepAlong(constraint, pointer) === depth) return;
        depth = stepAlong(constraint, pointer);
        showElement(
            stage,
            touched,
            alongAxis(plan.axis, (plan.sign * (depth - plan.start)) / STEPS),
        );
        useFeedbackStore.setState({
            readout: i18n.t('editor.readouts.depth', {
                depth: shownDepth(plan, depth),
                most: STEPS,
            }),
        });
    }

    function finish() {
        stage.followConstraint(null);
        scene.clearPreviews();
        clearHighlight(stage);
    }

    return {
        drags: 'now',
        move,
        release(pointer) {
            move(pointer);
            if (constraint) document.run('push', (edit) => applyPush(edit, plan, depth));
            finish();
        },
        cancel: finish,
    };
}

export default {
    id: 'nudge',
    name: 'editor.pushModes.nudge',
    hint: 'editor.hints.push',
    gesture,
    hover(stage, pointer, hit) {
        if (hit) showElement(stage, touchedElement(stage, hit));
    },
    Options: ElementOptions,
};
