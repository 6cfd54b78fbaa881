import { i18n } from '../../../../constants/index.js';
import { pickCrease } from '../../../../engine/picking/pickCrease.js';
import { pickElement } from '../../../../engine/picking/pickElement.js';
import { STEPS } from '../../../../engine/project/lattice.js';
import {
    planningPush,
    planPush,
    pushAxes,
    pushing,
    shownDepth,
} from '../../../../engine/sculpt/push.js';
import { reachOutline } from '../../../../engine/sculpt/reachOutline.js';
import { alongAxis, clamp } from '../../../../engine/vector.js';
import { elementMode, showOutline } from './elementMode.js';
import NudgeOptions from './NudgeOptions.js';
import { nudgeReach, usePushSettings } from './settings.js';

const LEAST_POINTS_PER_STEP = 6;
const MOST_POINTS_PER_STEP = 14;
// A push of more faces or edges than this is previewed one depth at a time.
const MOST_PREPARED = 256;

function pick(project, hit) {
    const { kind, reach } = usePushSettings.getState();
    return reach === 'ring' && (kind ?? 'edge') === 'edge'
        ? pickCrease(project, hit)
        : pickElement(project, hit, kind ?? undefined);
}

/** A small push is planned at once, and its steps are depths. */
function preparedPush(project, element, reach, axis) {
    const push = planPush(project, element, reach, axis);
    return {
        isPrepared: true,
        start: push.start,
        least: push.least,
        most: push.most,
        command: (edit, depth) => pushing(edit, push, depth),
        planned: () => push,
        depthAt: (step) => step,
    };
}

/** A wide one is planned in slices by its first step, so its steps count from wherever it starts. */
function widePush(project, element, reach, axis) {
    let push = null;
    const depthAt = (step) => clamp(push.start + step, push.least, push.most);
    function* command(edit, step) {
        push ??= yield* planningPush(project, element, reach, axis);
        yield* pushing(edit, push, depthAt(step));
    }
    return { start: 0, least: -2 * STEPS, most: 2 * STEPS, command, planned: () => push, depthAt };
}

function plan(stage, element, reach, { axis, sign }) {
    const { project } = stage.document;
    const { objectId } = element;
    const outline = reachOutline(project, element, reach);
    const begin = outline.count <= MOST_PREPARED ? preparedPush : widePush;
    const { planned, depthAt, ...drag } = begin(project, element, reach, axis);
    return {
        ...drag,
        kind: 'push',
        objectId,
        pointsPerStep: (block) => clamp(block / STEPS, LEAST_POINTS_PER_STEP, MOST_POINTS_PER_STEP),
        readout: (step) =>
            planned() &&
            i18n.t('push.depth', { depth: shownDepth(planned(), depthAt(step)), most: STEPS }),
        onStep(step) {
            const push = planned();
            const shift = push?.sets.length === 1 ? (depthAt(step) - push.start) / STEPS : 0;
            showOutline(stage, objectId, outline, alongAxis(axis, sign * shift));
        },
    };
}

const RULES = {
    kinds: ['face', 'edge', 'corner'],
    pick,
    ownReach: nudgeReach,
    axesOf: pushAxes,
    plan,
};

export default {
    id: 'nudge',
    name: 'push.modes.nudge',
    ...elementMode(RULES, 'push.hints.nudge'),
    Options: NudgeOptions,
};
