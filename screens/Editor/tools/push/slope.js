import { i18n } from '../../../../constants/index.js';
import { mirrorAxes } from '../../../../data/store/mirrorStore.js';
import { pickCrease } from '../../../../engine/picking/pickCrease.js';
import { pushAxes } from '../../../../engine/sculpt/push.js';
import { crestOf } from '../../../../engine/sculpt/slope/crest.js';
import { eaveOf } from '../../../../engine/sculpt/slope/edgeFrame.js';
import { cutSlope, planSlope } from '../../../../engine/sculpt/slope/slope.js';
import { pointsPerBlockStep } from '../dragConstraint.js';
import { elementMode } from './elementMode.js';
import { usePushSettings } from './settings.js';
import SlopeOptions from './SlopeOptions.js';

function pick(project, hit) {
    const crease = pickCrease(project, hit);
    if (crease === null) return null;
    const takesAll = (usePushSettings.getState().reach ?? 'all') === 'all';
    return eaveOf(project, takesAll ? crestOf(project, crease) : crease);
}

function plan(stage, element, reach, { axis }) {
    const { run } = usePushSettings.getState();
    const options = { reach, dragged: axis, run, mirrorAxes: mirrorAxes() };
    const slope = planSlope(stage.document.project, element, options);
    return {
        kind: 'slope',
        objectId: element.objectId,
        start: slope.start,
        least: slope.start,
        most: slope.most,
        pointsPerStep: pointsPerBlockStep,
        command: (edit, depth) => cutSlope(edit, slope, depth),
        readout: (depth) =>
            slope.start > 0
                ? i18n.t('push.deeper', { blocks: depth - slope.start })
                : i18n.t('push.slopeSize', { depth, run: depth * run }),
    };
}

const RULES = { kinds: ['edge'], pick, ownReach: () => 'all', axesOf: pushAxes, plan };

export default {
    id: 'slope',
    name: 'push.modes.slope',
    ...elementMode(RULES, 'push.hints.slope'),
    Options: SlopeOptions,
};
