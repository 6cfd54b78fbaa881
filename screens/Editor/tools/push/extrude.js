import { i18n } from '../../../../constants/index.js';
import { pickElement } from '../../../../engine/picking/pickElement.js';
import { extrude, planExtrude } from '../../../../engine/sculpt/extrude.js';
import { pushAxes } from '../../../../engine/sculpt/push.js';
import { reachOutline } from '../../../../engine/sculpt/reachOutline.js';
import { alongAxis } from '../../../../engine/vector.js';
import { MOST_BLOCKS_DRAGGED, pointsPerBlockStep } from '../dragConstraint.js';
import { elementMode, showOutline } from './elementMode.js';
import ReachChoice from './ReachChoice.js';

// Steps count inward, as in the other modes, so that dragging down takes a head-on face in.

function plan(stage, element, reach, { axis, sign }) {
    const { project } = stage.document;
    const { objectId } = element;
    const outline = reachOutline(project, element, reach);
    const extrusion = planExtrude(project, element, reach);
    return {
        kind: 'extrude',
        objectId,
        start: 0,
        least: -MOST_BLOCKS_DRAGGED,
        most: -extrusion.least,
        pointsPerStep: pointsPerBlockStep,
        command: (edit, step) => extrude(edit, extrusion, -step),
        readout: (step) => i18n.t(step > 0 ? 'push.in' : 'push.out', { blocks: Math.abs(step) }),
        onStep: (step) => showOutline(stage, objectId, outline, alongAxis(axis, sign * step)),
    };
}

const RULES = {
    kinds: ['face'],
    pick: (project, hit) => pickElement(project, hit, 'face'),
    ownReach: () => 'all',
    axesOf: pushAxes,
    plan,
};

export default {
    id: 'extrude',
    name: 'push.modes.extrude',
    ...elementMode(RULES, 'push.hints.extrude'),
    Options: ReachChoice,
};
