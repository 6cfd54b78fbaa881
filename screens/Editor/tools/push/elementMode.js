import { checkBlocksLock } from '../../../../engine/history/locks.js';
import { pickElement } from '../../../../engine/picking/pickElement.js';
import { shownSolids } from '../../../../engine/project/project.js';
import { directionToWorld, transformOf } from '../../../../engine/project/transform.js';
import { Refusal } from '../../../../engine/Refusal.js';
import { reachOutline } from '../../../../engine/sculpt/reachOutline.js';
import { alongAxis } from '../../../../engine/vector.js';
import { HOLD_MS } from '../../../../hooks/gestures/recognise.js';
import { CLEAR_DRAG, constrain, screenDirection } from '../dragConstraint.js';
import { dragEdit } from '../dragEdit.js';
import { clearHighlight, highlight } from '../highlight.js';
import { isMarked, markGesture } from './mark.js';
import { clearMark, usePushSettings } from './settings.js';

/**
 * What sets one of Nudge, Slope and Extrude apart.
 *
 * @typedef {object} ElementRules
 * @property {string[]} kinds - The kinds of element that it takes.
 * @property {Function} pick - From `(project, hit)` to an Element, or null.
 * @property {(kind: string) => string} ownReach - The reach until one is chosen.
 * @property {Function} axesOf - From an element to each `{ axis, sign }` along which steps count up.
 * @property {Function} plan - From `(stage, element, reach, { axis, sign })` to a DragEdit, with the
 *   `start`, `least` and `most` of its steps and `pointsPerStep(pointsPerBlock)`.
 */

// Dragging down also drives a head-on axis, but an axis that really runs down the screen wins.
const HEAD_ON_HANDICAP = 0.8;
// A pointer that has crept this far is being dragged, not held.
const STILL = 5;

/** Shows what will move, `shift` blocks from where it stands. */
export function showOutline(stage, objectId, { lines, points }, shift = [0, 0, 0]) {
    const isStill = shift.every((value) => value === 0);
    const shifted = (values) => (isStill ? values : values.map((at, n) => at + shift[n % 3]));
    highlight(stage, {
        objectId,
        lines: shifted(lines),
        points: shifted(points),
        width: 4,
        onTop: true,
    });
}

/** Shows and gives the `element` and `reach` that a press at a hit would take, or null. */
function touch(stage, rules, hit) {
    const { project } = stage.document;
    const { mark, reach } = usePushSettings.getState();
    const kind = mark?.element.kind;
    const isOnMark =
        mark !== null &&
        (isMarked(mark, pickElement(project, hit, kind)) ||
            (kind === 'edge' && isMarked(mark, rules.pick(project, hit))));
    const element = isOnMark ? mark.element : rules.pick(project, hit);
    if (element === null) return null;
    const touched = isOnMark ? mark : { element, reach: reach ?? rules.ownReach(element.kind) };
    showOutline(stage, hit.objectId, reachOutline(project, element, touched.reach));
    return { ...touched, isOnMark };
}

/** How one block along an axis of the hit's object runs on screen. */
function onScreen(stage, hit, { axis, sign }) {
    const transform = transformOf(stage.document.project.objects.get(hit.objectId));
    const step = directionToWorld(transform, alongAxis(axis, sign * transform.scale));
    return screenDirection(stage.camera(), stage.size(), hit.world, step);
}

const travelAlong = ({ x, y, headOn }, dx, dy) =>
    (dx * x + dy * y) * (headOn ? HEAD_ON_HANDICAP : 1);

/** The `drag` and its `direction` that a movement follows best, forward or back, with its `fit`. */
function bestDrag(stage, rules, hit, { element, reach }, dx, dy) {
    const ways = rules.axesOf(element).map((way) => {
        const direction = onScreen(stage, hit, way);
        return { way, direction, along: travelAlong(direction, dx, dy) };
    });
    let best = null;
    // A plan can take a while, so those that cannot win are not made.
    for (const { way, direction, along } of ways.sort(
        (a, b) => Math.abs(b.along) - Math.abs(a.along),
    )) {
        if (best !== null && best.fit >= Math.abs(along)) break;
        const drag = rules.plan(stage, element, reach, way);
        const fit = drag.least < drag.start ? Math.abs(along) : along;
        if (best === null || fit > best.fit) best = { drag, direction, fit };
    }
    return best;
}

/** A held edge is marked by a drag along it, and still pushed by a drag across it. */
function runsAlongEdge(stage, rules, hit, element, dx, dy) {
    const fitOf = (way) => Math.abs(travelAlong(onScreen(stage, hit, way), dx, dy));
    const along = fitOf({ axis: element.sides.indexOf(0), sign: 1 });
    return rules.axesOf(element).every((way) => fitOf(way) < along);
}

function elementGesture(stage, rules, origin, hit) {
    const { project } = stage.document;
    checkBlocksLock(project, project.objects.get(hit.objectId));
    const touched = touch(stage, rules, hit);
    if (touched === null) throw new Refusal('sculpt.noEdge');
    const { element, isOnMark } = touched;
    if (!isOnMark) clearMark();
    let mayMark = !isOnMark && element.kind !== 'corner';
    let marking = null;
    let rest = null;

    function begin(pointer, dx, dy) {
        // The hold's timer can fire first when this thread is busy, so the event's own time counts.
        const isHeld = marking !== null && !(pointer.time - origin.time < HOLD_MS);
        if (
            isHeld &&
            (element.kind === 'face' || runsAlongEdge(stage, rules, hit, element, dx, dy))
        ) {
            return marking;
        }
        if (marking !== null) touch(stage, rules, hit);
        const { drag, direction } = bestDrag(stage, rules, hit, touched, dx, dy);
        const pointsPerStep = drag.pointsPerStep(direction.points);
        return dragEdit(stage, drag, constrain(origin, direction, pointsPerStep, drag));
    }

    function move(pointer) {
        const [dx, dy] = [pointer.x - origin.x, pointer.y - origin.y];
        mayMark &&= Math.hypot(dx, dy) < STILL;
        if (rest === null && Math.hypot(dx, dy) >= CLEAR_DRAG) rest = begin(pointer, dx, dy);
        rest?.move(pointer);
    }

    const end = (step) =>
        (rest ?? marking) === null ? clearHighlight(stage) : step(rest ?? marking);

    return {
        drags: 'now',
        hold() {
            if (mayMark) marking = markGesture(stage, hit, element);
        },
        move,
        release(pointer) {
            move(pointer);
            const wasTap = rest === null && pointer.time - origin.time < HOLD_MS;
            end((gesture) => (wasTap ? gesture.cancel() : gesture.release(pointer)));
        },
        cancel: () => end((gesture) => gesture.cancel()),
    };
}

/** The fields of a Push mode that drags a face, edge or corner by its ElementRules. */
export const elementMode = (rules, hint) => ({
    hint: () => [usePushSettings.getState().mark === null ? hint : 'push.hints.marked'],
    enter() {
        const { mark } = usePushSettings.getState();
        const suits = rules.kinds.includes(mark?.element.kind);
        usePushSettings.setState({ reach: null, mark: suits ? mark : null });
    },
    hover(stage, pointer, hit) {
        if (hit && stage.document.openEdit() === null) touch(stage, rules, hit);
    },
    gesture(stage, origin, hit) {
        const { document } = stage;
        if (hit === null) return null;
        if (document.openEdit() === null) return elementGesture(stage, rules, origin, hit);
        // The last drag is still being worked out, so the hit was on a half-made shape.
        document.overtake();
        const again = stage.pick(origin, shownSolids(document.project));
        return again && elementGesture(stage, rules, origin, again);
    },
});
