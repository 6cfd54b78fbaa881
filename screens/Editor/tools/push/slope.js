import { i18n } from '../../../../constants/index.js';
import { mirrorAxes } from '../../../../data/store/mirrorStore.js';
import { pickCrease } from '../../../../engine/picking/pickCrease.js';
import { pushAxes } from '../../../../engine/sculpt/push.js';
import { cutSlope, planSlope } from '../../../../engine/sculpt/slope/slope.js';
import { pointsPerBlockStep } from '../dragConstraint.js';
import { elementMode } from './elementMode.js';
import { usePushSettings } from './settings.js';
import SlopeOptions from './SlopeOptions.js';

function plan(stage, element, reach, { axis }) {
    const { run } = usePushSettings.getState();
    const options = { reach, dragged: axis, run, mirrorAxes: mirrorAxes() };
    const slope = planSlope(stage.document.project, element, options);
    return {
        kind: 'slope',
        objectId: element.objectId,
        start: 0,
        least: 0,
        most: slope.most,
        pointsPerStep: pointsPerBlockStep,
        command: (edit, depth) => cutSlope(edit, slope, depth),
        readout: (depth) => i18n.t('push.slopeSize', { depth, run: depth * run }),
    };
}

const RULES = { kinds: ['edge'], pick: pickCrease, ownReach: () => 'all', axesOf: pushAxes, plan };

export default {
    id: 'slope',
    name: 'push.modes.slope',
    ...elementMode(RULES, 'push.hints.slope'),
    Options: SlopeOptions,
};
