import { shownSolids } from '../../../../engine/project/project.js';
import extrude from './extrude.js';
import MarkOutline from './MarkOutline.js';
import nudge from './nudge.js';
import { chooseReach, usePushSettings } from './settings.js';
import slope from './slope.js';
import smooth from './smooth.js';

export default {
    id: 'push',
    name: 'editor.tools.push',
    icon: 'push',
    settings: usePushSettings,
    modes: [nudge, slope, extrude, smooth],
    modeKey: 'mode',
    hasModeBar: true,
    targets: shownSolids,
    mirrors: true,
    enter: () => chooseReach(null),
    Overlay: MarkOutline,
};
