import { i18n } from '../../../../constants/index.js';
import { countPoints } from '../../../../engine/geometry/planeBitset.js';
import { pickCrease } from '../../../../engine/picking/pickCrease.js';
import { pickElement } from '../../../../engine/picking/pickElement.js';
import { STEPS } from '../../../../engine/project/lattice.js';
import { planPush, pushAxes, pushing, shownDepth } from '../../../../engine/sculpt/push.js';
import { reachOutline } from '../../../../engine/sculpt/reachOutline.js';
import { alongAxis, clamp } from '../../../../engine/vector.js';
import { elementMode, showOutline } from './elementMode.js';
import NudgeOptions from './NudgeOptions.js';
import { nudgeReach, usePushSettings } from './settings.js';

const LEAST_POINTS_PER_STEP = 6;
const MOST_POINTS_PER_STEP = 14;
// A push of more corners than this is previewed one depth at a time.
const MOST_PREPARED = 2048;

function pick(project, hit) {
    const { kind, reach } = usePushSettings.getState();
    return reach === 'ring' && (kind ?? 'edge') === 'edge'
        ? pickCrease(project, hit)
        : pickElement(project, hit, kind ?? undefined);
}

function plan(stage, element, reach, { axis, sign }) {
    const { project } = stage.document;
    const { objectId } = element;
    const outline = reachOutline(project, element, reach);
    const push = planPush(project, element, reach, axis);
    const { start, least, most, sets } = push;
    return {
        kind: 'push',
        objectId,
        start,
        least,
        most,
        isPrepared: sets.reduce((sum, { bitset }) => sum + countPoints(bitset), 0) <= MOST_PREPARED,
        pointsPerStep: (block) => clamp(block / STEPS, LEAST_POINTS_PER_STEP, MOST_POINTS_PER_STEP),
        command: (edit, depth) => pushing(edit, push, depth),
        readout: (depth) => i18n.t('push.depth', { depth: shownDepth(push, depth), most: STEPS }),
        onStep(depth) {
            const shift = sets.length === 1 ? (sign * (depth - start)) / STEPS : 0;
            showOutline(stage, objectId, outline, alongAxis(axis, shift));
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
