import { AXIS_NAMES, i18n } from '../../../../constants/index.js';
import { useFeedbackStore } from '../../../../data/store/feedbackStore.js';
import { useSelectStore } from '../../../../data/store/selectStore.js';
import { frustumOf } from '../../../../engine/picking/frustum.js';
import { boxCentre } from '../../../../engine/project/bounds.js';
import { stepAlong } from '../dragConstraint.js';
import { clearHighlight } from '../highlight.js';
import { grabbedArm } from './gizmo.js';

// Without this, one point of drag would jump several blocks in a distant view.
const LEAST_POINTS_PER_STEP = 2;

/**
 * What one of Select's modes does with the pointer.
 *
 * @typedef {object} Selector
 * @property {(project) => ?object} box - Round its selection, in the world.
 * @property {(stage, hit) => void} tap
 * @property {(stage, frustum, centre) => void} enclose - `centre` is the marquee's, on screen.
 * @property {(stage, axis) => object} beginMove - Gives `{ stepSize, show(steps), finish(steps),
 *   cancel() }` for a drag along one of the world's axes, with the length of a step in the world.
 */

function dragGesture(stage, origin, { axis, direction }, selector, tap) {
    let move = null;
    let steps = 0;
    function end() {
        useSelectStore.setState({ shift: null });
        clearHighlight(stage);
    }
    return {
        drags: 'now',
        move(pointer) {
            // A job that is still running will change the selection.
            if (move === null) stage.document.overtake();
            move ??= selector.beginMove(stage, axis);
            const pointsPerStep = Math.max(LEAST_POINTS_PER_STEP, direction.points * move.stepSize);
            const range = { start: 0, least: -Infinity, most: Infinity };
            const blocks = stepAlong({ origin, direction, pointsPerStep, ...range }, pointer);
            if (blocks === steps) return;
            move.show((steps = blocks));
            const key = `editor.readouts.${blocks > 0 ? 'forward' : 'backward'}`;
            useFeedbackStore.setState({ readout: i18n.t(key, { axis: AXIS_NAMES[axis], blocks }) });
        },
        release() {
            end();
            if (move === null) tap();
            else move.finish(steps);
        },
        cancel() {
            end();
            move?.cancel();
        },
    };
}

function enclose(stage, from, to, selector) {
    // A marquee with no width would have no inside.
    const [left, right] = [Math.min(from.x, to.x) - 0.5, Math.max(from.x, to.x) + 0.5];
    const [top, bottom] = [Math.min(from.y, to.y) - 0.5, Math.max(from.y, to.y) + 0.5];
    const corners = [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
    ];
    const centre = { x: (left + right) / 2, y: (top + bottom) / 2 };
    selector.enclose(stage, frustumOf(corners.map(stage.ray)), centre);
}

function marqueeGesture(stage, origin, selector, tap) {
    let corner = null;
    const showMarquee = (to) => useFeedbackStore.setState({ marquee: [origin, to] });
    return {
        drags: 'held',
        hold: () => showMarquee(corner ?? origin),
        move: (pointer) => showMarquee((corner = pointer)),
        release() {
            clearHighlight(stage);
            if (corner) enclose(stage, origin, corner, selector);
            else tap();
        },
        cancel: () => clearHighlight(stage),
    };
}

/** A drag on an arrow moves the selection. Any tap selects, and a held drag draws a marquee. */
export const selectGesture = (selector) => (stage, pointer, hit) => {
    const box = selector.box(stage.document.project);
    const arm = box && grabbedArm(stage.camera(), stage.size(), boxCentre(box), pointer);
    const tap = () => selector.tap(stage, hit);
    return arm
        ? dragGesture(stage, pointer, arm, selector, tap)
        : marqueeGesture(stage, pointer, selector, tap);
};
